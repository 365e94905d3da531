import type { CalendarDate } from '../domain/common/calendarDate';
import type { CurrencyCode } from '../domain/common/money';
import { ENERGY_DEFINITIONS } from '../domain/fuel/energyType';
import type { ImportPreview } from './importPreview';
import type { PlannedEntry } from './rows/importRow';

interface DateSpan {
  firstDate: CalendarDate | null;
  lastDate: CalendarDate | null;
}

/** The figures of a file. Distances are in the file's own unit, and the counts include rows without a price. */
interface ImportSummary extends DateSpan {
  fuelRowCount: number;
  fuelAmountTotal: number;
  otherRowCount: number;
  otherAmountTotal: number;
  maxOdometer: number | null;
  /** The sum of the quantity column, whatever its units. */
  fuelVolumeTotal: number;
  /** The liters of fuel that would be stored. It excludes kWh, kilograms and AdBlue. */
  fuelLitersTotal: number;
  tripDistanceTotal: number;
  currencies: CurrencyCode[];
  /** The fills that follow one that the file marks as missed, or one whose row is skipped. */
  missedFillCount: number;
}

/** Rounds the sum to three decimals, which removes the floating-point error. */
function sumValues(values: (number | null)[]): number {
  return Number(values.reduce<number>((sum, value) => sum + (value ?? 0), 0).toFixed(3));
}

function isLiquidFuel({ energyType }: PlannedEntry): boolean {
  const definition = energyType && ENERGY_DEFINITIONS[energyType];
  return definition?.storedUnit === 'liters' && !definition.isAdditive;
}

export function getDateSpan({ plans }: ImportPreview): DateSpan {
  const dates = plans.flatMap(({ entries }) => [entries[0]?.date, entries.at(-1)?.date]).sort();
  return { firstDate: dates[0] ?? null, lastDate: dates.at(-1) ?? null };
}

/** The amount totals add up all currencies, so they serve only to compare the result with the file. */
export function summarizePreview(preview: ImportPreview): ImportSummary {
  const { rows, plans } = preview;
  const fuelRows = rows.filter(({ category }) => category === 'fuel');
  const otherRows = rows.filter(({ category }) => category !== 'fuel');
  const entries = plans.flatMap((plan) => plan.entries);
  const pricedEntries = entries.filter(({ amountHundredths }) => amountHundredths);
  return {
    fuelRowCount: fuelRows.length,
    fuelAmountTotal: sumValues(fuelRows.map(({ amountHundredths }) => amountHundredths)) / 100,
    otherRowCount: otherRows.length,
    otherAmountTotal: sumValues(otherRows.map(({ amountHundredths }) => amountHundredths)) / 100,
    ...getDateSpan(preview),
    maxOdometer: rows.reduce((highest, { odometer }) => Math.max(highest, odometer ?? 0), 0) || null,
    fuelVolumeTotal: sumValues(fuelRows.map(({ quantity }) => quantity)),
    fuelLitersTotal: sumValues(entries.filter(isLiquidFuel).map(({ quantity }) => quantity)),
    tripDistanceTotal: sumValues(fuelRows.map(({ tripDistance }) => tripDistance)),
    currencies: [...new Set(pricedEntries.map(({ currency }) => currency))].sort(),
    missedFillCount: rows.filter(({ hasMissedFill }) => hasMissedFill).length,
  };
}
