import { addDays } from '../../src/domain/common/calendarDate';
import type { Clock } from '../../src/platform/adapters';
import { getToday } from '../../src/services/services';
import type { FakeTextRecognizer } from '../fakes/FakeTextRecognizer';
import { createSampleReceipts } from '../fakes/sampleReceipts';
import type { PanelSection } from './panelSections';

const SAMPLES = [
  { name: 'fuel', label: 'Read a fuel receipt' },
  { name: 'fuelWithShopItems', label: 'Read fuel with shop items' },
  { name: 'charging', label: 'Read a charging receipt' },
  { name: 'parking', label: 'Read a parking ticket' },
  { name: 'workshop', label: 'Read a workshop invoice' },
  { name: 'blurred', label: 'Read a blurred receipt' },
] as const;

export function createReceiptScanSection(textRecognizer: FakeTextRecognizer, clock: Clock): PanelSection {
  return {
    title: 'Scan receipt (any photo)',
    actions: SAMPLES.map(({ name, label }) => ({
      label,
      // Yesterday's date differs from a form's default, which makes the filled date visible.
      runAction: () => textRecognizer.setText(createSampleReceipts(addDays(getToday({ clock }), -1))[name]),
    })),
  };
}
