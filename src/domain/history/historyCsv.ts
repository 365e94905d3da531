import type { Region } from '../common/region';
import { convertVolume, type VolumeUnit } from '../common/units';
import { EXPENSE_CATEGORY_LABELS } from '../expenses/expense';
import { ENERGY_DEFINITIONS } from '../fuel/energyType';
import type { Vehicle } from '../vehicles/vehicle';
import { escapeFormula } from './csvFormula';
import type { HistoryEntry } from './historyEntry';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_FRACTION_DIGITS = 6;
const VOLUME_UNIT_NAMES: Record<VolumeUnit, string> = { liter: 'L', usGallon: 'US gal', ukGallon: 'UK gal' };

interface CsvContext {
  vehicle: Vehicle;
  volumeUnit: VolumeUnit;
  region: Pick<Region, 'decimalSeparator'>;
}

function formatTextCell(text: string | null): string {
  return text ? `"${escapeFormula(text).replaceAll('"', '""')}"` : '';
}

function formatFillFlags({ energyType, isFullTank, hasMissedFill }: HistoryEntry): string[] {
  if (energyType === null) return ['', '', ''];
  const isSecondaryFuel = energyType === 'secondFuel' || energyType === 'adblue';
  return [isFullTank, hasMissedFill, isSecondaryFuel].map((flag) => (flag ? 'Yes' : 'No'));
}

/** Returns the fills, expenses and service records, with the separators that a spreadsheet in `region` expects. */
export function createHistoryCsv(
  entries: HistoryEntry[],
  { vehicle, volumeUnit, region }: CsvContext,
): string {
  const [decimalSeparator, delimiter] = region.decimalSeparator === ',' ? [',', ';'] : ['.', ','];

  function formatNumberCell(value: number | null): string {
    if (value === null) return '';
    return String(Number(value.toFixed(MAX_FRACTION_DIGITS))).replace('.', decimalSeparator);
  }

  function formatAmountCell(amountHundredths: number | null): string {
    return amountHundredths === null
      ? ''
      : (amountHundredths / 100).toFixed(2).replace('.', decimalSeparator);
  }

  const rows = [
    [
      'Date',
      'Vehicle',
      'Category',
      'Title',
      'Amount',
      'Currency',
      `Odometer (${vehicle.odometerUnit})`,
      `Volume (${VOLUME_UNIT_NAMES[volumeUnit]})`,
      'Energy (kWh)',
      'Fuel weight (kg)',
      'Full tank',
      'Missed fill',
      'Secondary fuel',
      'Note',
    ],
  ];
  for (const entry of entries) {
    if (entry.category === 'reading') continue;
    const { energyType, quantity } = entry;
    const quantities =
      energyType && quantity ? { [ENERGY_DEFINITIONS[energyType].storedUnit]: quantity } : {};
    rows.push([
      entry.date,
      formatTextCell(vehicle.nickname),
      EXPENSE_CATEGORY_LABELS[entry.category],
      formatTextCell(entry.title),
      formatAmountCell(entry.amountHundredths),
      entry.currency,
      formatNumberCell(entry.odometer),
      formatNumberCell(
        quantities.liters === undefined ? null : convertVolume(quantities.liters, 'liter', volumeUnit),
      ),
      formatNumberCell(quantities.kilowattHours ?? null),
      formatNumberCell(quantities.kilograms ?? null),
      ...formatFillFlags(entry),
      formatTextCell(entry.note),
    ]);
  }
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.join(delimiter)}\r\n`).join('');
}
