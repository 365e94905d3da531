import type { CalendarDate } from '../domain/common/calendarDate';
import type { ImportRow } from './rows/importRow';

/** The figures of a file in its own units. The counts include rows without a price. */
interface ImportSummary {
  fuelRowCount: number;
  fuelAmountTotal: number;
  otherRowCount: number;
  otherAmountTotal: number;
  firstDate: CalendarDate | null;
  lastDate: CalendarDate | null;
  maxOdometer: number | null;
}

function sumAmounts(rows: ImportRow[]): number {
  return rows.reduce((sum, { amountHundredths }) => sum + (amountHundredths ?? 0), 0) / 100;
}

/** The totals are checksums of the amount column, which ignore its currencies. */
export function summarizeRows(rows: ImportRow[]): ImportSummary {
  const fuelRows = rows.filter(({ category }) => category === 'fuel');
  const otherRows = rows.filter(({ category }) => category !== 'fuel');
  const dates = [...new Set(rows.map(({ date }) => date))].sort();
  return {
    fuelRowCount: fuelRows.length,
    fuelAmountTotal: sumAmounts(fuelRows),
    otherRowCount: otherRows.length,
    otherAmountTotal: sumAmounts(otherRows),
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    maxOdometer: rows.reduce((highest, { odometer }) => Math.max(highest, odometer ?? 0), 0) || null,
  };
}
