import { getMonthStart, type CalendarDate, type DateRange } from '../../domain/common/calendarDate';
import type { Money } from '../../domain/common/money';
import { findPreviousRange, getPeriodRange, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import type { MonthTotal } from '../../domain/expenses/spendingSummary';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { selectValue } from '../rows';
import { hasExpenses, listMonthTotals } from './expenseQueries';

/** The data of the Summary. */
export interface PeriodSpending {
  period: ReportPeriod;
  monthTotals: MonthTotal[];
  firstEntryDate: CalendarDate;
  /** Null when the history does not cover the previous period. */
  previous: { range: DateRange; totals: Money[] } | null;
}

/** Returns the date of the earliest expense, service record or reading of the vehicle, or of any vehicle. */
function findFirstEntryDate(sql: SqlReader, vehicleId: string | null): Promise<CalendarDate | null> {
  const firstDates = ['expenses', 'serviceRecords', 'odometerReadings'].map(
    (table) =>
      `SELECT (SELECT min(date) FROM ${table} WHERE vehicleId = vehicles.id) AS date
       FROM vehicles WHERE id = coalesce(?1, id)`,
  );
  return selectValue(sql, `SELECT min(date) FROM (${firstDates.join(' UNION ALL ')})`, [vehicleId]);
}

/** A null `vehicle` stands for all vehicles. Returns null when no period has an expense. */
export async function findPeriodSpending(
  sql: SqlReader,
  vehicle: Vehicle | null,
  period: ReportPeriod,
  today: CalendarDate,
): Promise<PeriodSpending | null> {
  const vehicleId = vehicle?.id;
  const firstEntryDate = await findFirstEntryDate(sql, vehicleId ?? null);
  if (!firstEntryDate || !(await hasExpenses(sql, { vehicleId }))) return null;

  const range = getPeriodRange(period, today);
  const previousRange = findPreviousRange(period, today);
  const isComparable = previousRange !== null && getMonthStart(firstEntryDate) <= previousRange.startDate;
  return {
    period,
    monthTotals: await listMonthTotals(sql, { vehicleId }, range),
    firstEntryDate,
    previous: isComparable
      ? { range: previousRange, totals: await listMonthTotals(sql, { vehicleId }, previousRange) }
      : null,
  };
}
