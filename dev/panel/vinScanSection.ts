import { SAMPLE_LABELS, type FakeTextRecognizer } from '../fakes/FakeTextRecognizer';
import type { PanelSection } from './panelSections';

export function createVinScanSection(textRecognizer: FakeTextRecognizer): PanelSection {
  return {
    title: 'Scan VIN (any photo)',
    actions: [
      { label: 'Read a clear label', runAction: () => textRecognizer.setText(SAMPLE_LABELS.clear) },
      { label: 'Read a blurred label', runAction: () => textRecognizer.setText(SAMPLE_LABELS.blurred) },
      { label: 'Read no VIN', runAction: () => textRecognizer.setText(SAMPLE_LABELS.withoutVin) },
      { label: 'Fail recognition', runAction: () => textRecognizer.setText(null) },
    ],
  };
}
