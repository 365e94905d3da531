import { toCalendarMonth, type DateRange } from '../../domain/common/calendarDate';
import type { CurrencyCode, Money } from '../../domain/common/money';
import type { Expense, ExpenseCategory } from '../../domain/expenses/expense';
import type { MonthTotal } from '../../domain/expenses/spendingSummary';
import { listTankIntervals, type TankInterval } from '../../domain/fuel/fuelEconomy';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { listFills } from '../fuel/fillQueries';
import { JOB_TITLES } from '../maintenance/serviceJobRepository';
import type { StoredRow } from '../rows';
import { createSearchPattern } from '../searchPattern';
import { listVehicles } from '../vehicles/vehicleRepository';
import { toExpense } from './expenseRepository';

/** An absent property does not restrict the result. */
export interface ExpenseFilter {
  vehicleId?: string;
  category?: ExpenseCategory;
  /** Matches the note. */
  searchText?: string;
}

export interface ExpenseEntry {
  expense: Expense;
  description: string | null;
  vehicle: Vehicle;
  /** The interval that this fill completes. */
  tankInterval: TankInterval | null;
}

export interface ExpensePage {
  /** The newest first. */
  entries: ExpenseEntry[];
  /** The totals of the entries' whole months, including rows beyond the page. */
  monthTotals: MonthTotal[];
}

// The cost of a service record is described by the record's jobs, or else by its notes.
const DESCRIPTION = `iif(serviceRecordId IS NULL, note, (
  SELECT coalesce(${JOB_TITLES}, notes) FROM serviceRecords AS record WHERE record.id = expenses.serviceRecordId
))`;

function createFilterCondition({ vehicleId, category, searchText }: ExpenseFilter): {
  condition: string;
  parameters: string[];
} {
  const clauses = [
    { expression: 'vehicleId = ?', parameter: vehicleId ?? '' },
    { expression: 'category = ?', parameter: category ?? '' },
    {
      expression: `${DESCRIPTION} GLOB ?`,
      parameter: searchText ? createSearchPattern(searchText) : '',
    },
  ].filter(({ parameter }) => parameter !== '');
  return {
    condition: clauses.map(({ expression }) => expression).join(' AND ') || 'TRUE',
    parameters: clauses.map(({ parameter }) => parameter),
  };
}

/** Returns the totals by category and currency of each whole month that overlaps `range`, the earliest first. */
export function listMonthTotals(
  sql: SqlReader,
  filter: ExpenseFilter,
  range: DateRange,
): Promise<MonthTotal[]> {
  const { condition, parameters } = createFilterCondition(filter);
  return sql.selectRows(
    `SELECT substr(date, 1, 7) AS month, category, currency, sum(amountHundredths) AS amountHundredths
     FROM expenses WHERE ${condition} AND amountHundredths > 0 AND month BETWEEN ? AND ?
     GROUP BY month, category, currency ORDER BY month, category, currency`,
    [...parameters, toCalendarMonth(range.startDate), toCalendarMonth(range.endDate)],
  );
}

/** Returns the currencies of the 30 newest expenses. */
export async function listRecentCurrencies(sql: SqlReader): Promise<CurrencyCode[]> {
  const rows = await sql.selectRows<Pick<Money, 'currency'>>(
    'SELECT DISTINCT currency FROM (SELECT currency FROM expenses ORDER BY date DESC LIMIT 30)',
  );
  return rows.map(({ currency }) => currency);
}

export function listVehicleTotals(sql: SqlReader, vehicleId: string): Promise<Money[]> {
  return sql.selectRows(
    `SELECT currency, sum(amountHundredths) AS amountHundredths FROM expenses
     WHERE vehicleId = ? AND amountHundredths > 0 GROUP BY currency`,
    [vehicleId],
  );
}

export async function getExpensePage(
  sql: SqlReader,
  filter: ExpenseFilter,
  rowLimit: number,
): Promise<ExpensePage> {
  const { condition, parameters } = createFilterCondition(filter);
  const rows = await sql.selectRows<StoredRow<Expense> & Pick<ExpenseEntry, 'description'>>(
    `SELECT *, ${DESCRIPTION} AS description FROM expenses WHERE ${condition} ORDER BY date DESC, rowid DESC LIMIT ?`,
    [...parameters, rowLimit],
  );
  const [startDate, endDate] = [rows.at(-1)?.date, rows[0]?.date];
  if (!startDate || !endDate) return { entries: [], monthTotals: [] };

  const vehicles = await listVehicles(sql);
  const intervalsByFillId = new Map<string, TankInterval>();
  for (const vehicle of vehicles) {
    if (!rows.some((row) => row.vehicleId === vehicle.id && row.isFullTank)) continue;
    const intervals = listTankIntervals(await listFills(sql, vehicle, { startDate, endDate }));
    for (const interval of intervals) intervalsByFillId.set(interval.fillId, interval);
  }

  return {
    entries: rows.flatMap(({ description, ...row }) => {
      const vehicle = vehicles.find(({ id }) => id === row.vehicleId);
      return vehicle
        ? {
            expense: toExpense(row),
            description,
            vehicle,
            tankInterval: intervalsByFillId.get(row.id) ?? null,
          }
        : [];
    }),
    monthTotals: await listMonthTotals(sql, filter, { startDate, endDate }),
  };
}
