import {
  getMonthEnd,
  getMonthStart,
  toCalendarMonth,
  type DateRange,
} from '../../domain/common/calendarDate';
import type { CurrencyCode, Money } from '../../domain/common/money';
import { EXPENSE_CATEGORY_LABELS, type Expense, type ExpenseCategory } from '../../domain/expenses/expense';
import type { MonthTotal } from '../../domain/expenses/spendingSummary';
import { ENERGY_DEFINITIONS } from '../../domain/fuel/energyType';
import { listTankIntervals, type TankInterval } from '../../domain/fuel/fuelEconomy';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { listFills } from '../fuel/fillQueries';
import { JOB_TITLES } from '../maintenance/serviceJobRepository';
import { RECORD_SEARCH_TEXT } from '../maintenance/serviceRecordRepository';
import type { Page } from '../paging';
import { selectValue, type SqlCondition, type StoredRow } from '../rows';
import { createSearchCondition } from '../searchPattern';
import { listVehicles } from '../vehicles/vehicleRepository';
import { toExpense } from './expenseRepository';

/** An absent property does not restrict the result. */
export interface ExpenseFilter {
  vehicleId?: string;
  category?: ExpenseCategory;
  /** Matches the category, fuel, note, workshop and jobs. */
  searchText?: string;
}

/** One row of the expense list. The cost of a service record has the description, reading and workshop of the record. */
export interface ExpenseEntry {
  id: string;
  expense: Expense;
  description: string | null;
  odometer: number | null;
  workshop: string | null;
  attachmentCount: number;
  vehicle: Vehicle;
  /** The interval that this fill completes. */
  tankInterval: TankInterval | null;
  /** The filtered totals of the entry's whole month, including rows on other pages. */
  monthTotals: Money[];
}

interface EntryRow
  extends StoredRow<Expense>, Pick<ExpenseEntry, 'description' | 'workshop' | 'attachmentCount'> {
  recordOdometer: number | null;
}

/** Returns an SQL expression for the label of the value in `column`. `labels` must be constants. */
function createLabelExpression(column: string, labels: [value: string, label: string][]): string {
  return `CASE ${column} ${labels.map(([value, label]) => `WHEN '${value}' THEN '${label}'`).join(' ')} END`;
}

// The first matching label applies, so petrol is found by the name of either region.
const ENERGY_LABEL = createLabelExpression('energyType', [
  ['petrol', 'Petrol Gasoline'],
  ...Object.entries(ENERGY_DEFINITIONS).map(([value, { label }]): [string, string] => [value, label]),
]);

const SEARCH_TEXT = `concat_ws(' ', ${createLabelExpression('category', Object.entries(EXPENSE_CATEGORY_LABELS))},
  ${ENERGY_LABEL}, note,
  iif(serviceRecordId IS NULL, NULL,
    (SELECT ${RECORD_SEARCH_TEXT} FROM serviceRecords AS record WHERE record.id = expenses.serviceRecordId)))`;

function createFilterCondition({ vehicleId, category, searchText }: ExpenseFilter): SqlCondition {
  const clauses: SqlCondition[] = [];
  if (vehicleId) clauses.push({ condition: 'vehicleId = ?', parameters: [vehicleId] });
  if (category) clauses.push({ condition: 'category = ?', parameters: [category] });
  if (searchText) clauses.push(createSearchCondition(SEARCH_TEXT, searchText));
  return {
    condition: clauses.map(({ condition }) => condition).join(' AND ') || 'TRUE',
    parameters: clauses.flatMap(({ parameters }) => parameters),
  };
}

export async function hasExpenses(sql: SqlReader, filter: ExpenseFilter): Promise<boolean> {
  const { condition, parameters } = createFilterCondition(filter);
  return (await selectValue(sql, `SELECT 1 FROM expenses WHERE ${condition} LIMIT 1`, parameters)) !== null;
}

/** Returns the totals by category and currency of each month in `range`, the earliest first. */
export function listMonthTotals(
  sql: SqlReader,
  filter: ExpenseFilter,
  range: DateRange,
): Promise<MonthTotal[]> {
  const { condition, parameters } = createFilterCondition(filter);
  // The unary plus keeps the query on the covering index of month totals, instead of an index on `date`.
  return sql.selectRows(
    `SELECT substr(date, 1, 7) AS month, category, currency, sum(amountHundredths) AS amountHundredths
     FROM expenses WHERE ${condition} AND amountHundredths > 0 AND month BETWEEN ? AND ? AND +date BETWEEN ? AND ?
     GROUP BY month, category, currency ORDER BY month, category, currency`,
    [
      ...parameters,
      toCalendarMonth(range.startDate),
      toCalendarMonth(range.endDate),
      range.startDate,
      range.endDate,
    ],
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

function listEntryRows(
  sql: SqlReader,
  filter: ExpenseFilter,
  { rowLimit, previousRowId }: Page,
): Promise<EntryRow[]> {
  const { condition, parameters } = createFilterCondition(filter);
  // Unlike OFFSET, this seeks in the index, so the filter is not evaluated again for the rows of earlier pages.
  const pageCondition = previousRowId
    ? '(date, rowid) < (SELECT date, rowid FROM expenses WHERE id = ?)'
    : '? IS NULL';
  return sql.selectRows(
    `SELECT expense.*, coalesce(expense.note, ${JOB_TITLES}, record.notes) AS description,
       record.odometer AS recordOdometer, record.workshop,
       (SELECT count(*) FROM attachments WHERE expenseId = expense.id OR serviceRecordId = record.id) AS attachmentCount
     FROM expenses AS expense LEFT JOIN serviceRecords AS record ON record.id = expense.serviceRecordId
     WHERE expense.rowid IN (
       SELECT rowid FROM expenses WHERE ${pageCondition} AND ${condition} ORDER BY date DESC, rowid DESC LIMIT ?)
     ORDER BY expense.date DESC, expense.rowid DESC`,
    [previousRowId, ...parameters, rowLimit],
  );
}

/** Returns one page of the expense list, the newest first. */
export async function listExpenseEntries(
  sql: SqlReader,
  filter: ExpenseFilter,
  page: Page,
): Promise<ExpenseEntry[]> {
  const rows = await listEntryRows(sql, filter, page);
  const [startDate, endDate] = [rows.at(-1)?.date, rows[0]?.date];
  if (!startDate || !endDate) return [];

  const vehicles = await listVehicles(sql);
  const intervalsByFillId = new Map<string, TankInterval>();
  for (const vehicle of vehicles) {
    if (!rows.some((row) => row.vehicleId === vehicle.id && row.isFullTank)) continue;
    const intervals = listTankIntervals(await listFills(sql, vehicle, { startDate, endDate }));
    for (const interval of intervals) intervalsByFillId.set(interval.fillId, interval);
  }

  const totalsByMonth = new Map<string, Money[]>();
  const wholeMonths = { startDate: getMonthStart(startDate), endDate: getMonthEnd(endDate) };
  for (const total of await listMonthTotals(sql, filter, wholeMonths)) {
    totalsByMonth.set(total.month, [...(totalsByMonth.get(total.month) ?? []), total]);
  }

  return rows.flatMap(({ description, recordOdometer, workshop, attachmentCount, ...row }) => {
    const vehicle = vehicles.find(({ id }) => id === row.vehicleId);
    if (!vehicle) return [];
    return {
      id: row.id,
      expense: toExpense(row),
      description,
      odometer: row.odometer ?? recordOdometer,
      workshop,
      attachmentCount,
      vehicle,
      tankInterval: intervalsByFillId.get(row.id) ?? null,
      monthTotals: totalsByMonth.get(toCalendarMonth(row.date)) ?? [],
    };
  });
}
