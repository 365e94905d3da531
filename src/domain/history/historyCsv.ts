import type { Region } from '../common/region';
import { convertVolume, type VolumeUnit } from '../common/units';
import { EXPENSE_CATEGORY_LABELS } from '../expenses/expense';
import { ENERGY_DEFINITIONS, type EnergyType, type StoredUnit } from '../fuel/energyType';
import { getEnergyLabel, getFuelTypeLabel } from '../fuel/fuelLabels';
import type { Vehicle } from '../vehicles/vehicle';
import { escapeFormula } from './csvFormula';
import { JOB_SEPARATOR, type HistoryEntry } from './historyEntry';

// Without a byte order mark, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const MAX_FRACTION_DIGITS = 6;
const VOLUME_UNIT_NAMES: Record<VolumeUnit, string> = { liter: 'L', usGallon: 'US gal', ukGallon: 'UK gal' };

interface CsvContext {
  vehicle: Vehicle;
  volumeUnit: VolumeUnit;
  region: Region;
}

function formatTextCell(text: string | null): string {
  return text ? `"${escapeFormula(text).replaceAll('"', '""')}"` : '';
}

function formatFillFlag({ energyType }: HistoryEntry, flag: boolean): string {
  if (energyType === null) return '';
  return flag ? 'Yes' : 'No';
}

function formatEnergyType(energyType: EnergyType | null, region: Region): string {
  // The label of `other` is "Fuel", which the importer would read as a fill that names no fuel.
  if (energyType === 'other') return 'Other fuel';
  return energyType ? getEnergyLabel(energyType, region) : '';
}

/** Returns the quantity of a fill whose energy type is measured in `storedUnit`, and otherwise null. */
function findQuantity({ energyType, quantity }: HistoryEntry, storedUnit: StoredUnit): number | null {
  return energyType && ENERGY_DEFINITIONS[energyType].storedUnit === storedUnit ? quantity : null;
}

/** Returns one row for each of `entries`, with the separators that a spreadsheet in `region` expects. */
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

  function formatVolumeCell(liters: number | null): string {
    return formatNumberCell(liters && convertVolume(liters, 'liter', volumeUnit));
  }

  const cellFormatters: Record<string, (entry: HistoryEntry) => string> = {
    Date: ({ date }) => date,
    Vehicle: () => formatTextCell(vehicle.nickname),
    Category: ({ category }) =>
      category === 'reading' ? 'Odometer reading' : EXPENSE_CATEGORY_LABELS[category],
    Title: ({ jobs }) => formatTextCell(jobs && jobs.join(JOB_SEPARATOR)),
    Amount: ({ amountHundredths }) => formatAmountCell(amountHundredths),
    Currency: ({ currency }) => currency,
    [`Odometer (${vehicle.odometerUnit})`]: ({ odometer }) => formatNumberCell(odometer),
    [`Volume (${VOLUME_UNIT_NAMES[volumeUnit]})`]: (entry) => formatVolumeCell(findQuantity(entry, 'liters')),
    'Energy (kWh)': (entry) => formatNumberCell(findQuantity(entry, 'kilowattHours')),
    'Fuel weight (kg)': (entry) => formatNumberCell(findQuantity(entry, 'kilograms')),
    'Full tank': (entry) => formatFillFlag(entry, entry.isFullTank),
    'Missed fill': (entry) => formatFillFlag(entry, entry.hasMissedFill),
    'Fuel type': ({ energyType }) => formatEnergyType(energyType, region),
    Note: ({ note }) => formatTextCell(note),
    Workshop: ({ workshop }) => formatTextCell(workshop),
    [`Trip distance (${vehicle.odometerUnit})`]: ({ tripDistance }) => formatNumberCell(tripDistance),
    'Odometer confirmed': ({ isOdometerConfirmed }) => (isOdometerConfirmed ? 'Yes' : ''),
    'Vehicle fuel': () => getFuelTypeLabel(vehicle.fuelType, region),
  };
  const rows = [
    Object.keys(cellFormatters),
    ...entries.map((entry) => Object.values(cellFormatters).map((formatCell) => formatCell(entry))),
  ];
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.join(delimiter)}\r\n`).join('');
}
