import {
  addMonths,
  toCalendarMonth,
  type CalendarDate,
  type DateRange,
} from '../../domain/common/calendarDate';
import type { Money } from '../../domain/common/money';
import { getPeriodRange, getRecentMonthsRange } from '../../domain/expenses/reportPeriod';
import type { FuelReport } from '../../domain/fuel/fuelReport';
import { isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import type { VehicleFact } from '../../domain/vehicles/vehicleFacts';
import type { SqlReader } from '../database';
import { listVehicleTotals } from '../expenses/expenseQueries';
import { findPeriodSpending, type PeriodSpending } from '../expenses/periodSpendingQuery';
import { findCostPerDistance } from '../fuel/costQueries';
import { findFuelReport } from '../fuel/fillQueries';
import { findLastReadingDate, listReadings } from '../odometer/readingQueries';
import { selectValue } from '../rows';
import { listVehicleFacts } from './vehicleFactRepository';
import { countVehicleRows, type VehicleRowCounts } from './vehicleRepository';

// A single month often has only one fill, which gives no cost per distance.
const COST_TREND_INTERVAL_MONTHS = 2;
const COST_TREND_POINT_COUNT = 6;

/** The figures of the 12 months that end with the month of `endDate`. */
export interface VehicleFigures {
  endDate: CalendarDate;
  /** The last reading of each month that has one. */
  odometerTrend: number[];
  fuelReport: FuelReport | null;
  /** Null when the vehicle has no expense. */
  spending: PeriodSpending | null;
  /** In major units of the vehicle's currency. */
  costPerDistance: number | null;
}

export interface HistoryOverview extends VehicleRowCounts {
  totals: Money[];
  lastServiceDate: CalendarDate | null;
  lastExpenseDate: CalendarDate | null;
  lastReadingDate: CalendarDate | null;
}

async function listMonthlyReadings(sql: SqlReader, vehicleId: string, range: DateRange): Promise<number[]> {
  const readings = (await listReadings(sql, vehicleId, range)).filter(({ mark }) => mark !== 'mistyped');
  return [...new Map(readings.map(({ date, odometer }) => [toCalendarMonth(date), odometer])).values()];
}

/** Returns the cost per distance of each two months up to `endDate`. It runs many queries, so the page loads it last. */
export async function listCostTrend(
  sql: SqlReader,
  vehicle: Vehicle,
  endDate: CalendarDate,
): Promise<number[]> {
  const costs: number[] = [];
  for (let index = 0; index < COST_TREND_POINT_COUNT; index += 1) {
    const intervalEndDate = addMonths(endDate, -index * COST_TREND_INTERVAL_MONTHS);
    const cost = await findCostPerDistance(
      sql,
      vehicle,
      getRecentMonthsRange(COST_TREND_INTERVAL_MONTHS, intervalEndDate),
    );
    if (cost !== null) costs.unshift(cost);
  }
  return costs;
}

async function getVehicleFigures(
  sql: SqlReader,
  vehicle: Vehicle,
  endDate: CalendarDate,
): Promise<VehicleFigures> {
  const range = getPeriodRange('twelveMonths', endDate);
  const fuelReport = await findFuelReport(sql, vehicle, range);
  return {
    endDate,
    odometerTrend: await listMonthlyReadings(sql, vehicle.id, range),
    fuelReport: typeof fuelReport === 'object' ? fuelReport : null,
    spending: await findPeriodSpending(sql, vehicle, 'twelveMonths', endDate),
    costPerDistance: await findCostPerDistance(sql, vehicle, range),
  };
}

async function getHistoryOverview(sql: SqlReader, vehicleId: string): Promise<HistoryOverview> {
  function findLastDate(table: string): Promise<CalendarDate | null> {
    return selectValue(sql, `SELECT max(date) FROM ${table} WHERE vehicleId = ?`, [vehicleId]);
  }

  return {
    ...(await countVehicleRows(sql, vehicleId)),
    totals: await listVehicleTotals(sql, vehicleId),
    lastServiceDate: await findLastDate('serviceRecords'),
    lastExpenseDate: await findLastDate('expenses'),
    lastReadingDate: await findLastReadingDate(sql, vehicleId),
  };
}

/** The figures of an archived vehicle end at its last expense, so that they stay the same as time passes. */
export async function getVehicleProfile(
  sql: SqlReader,
  vehicle: Vehicle,
  today: CalendarDate,
): Promise<{ figures: VehicleFigures; facts: VehicleFact[]; overview: HistoryOverview }> {
  const overview = await getHistoryOverview(sql, vehicle.id);
  const endDate = isUnarchived(vehicle) ? today : (overview.lastExpenseDate ?? today);
  return {
    figures: await getVehicleFigures(sql, vehicle, endDate),
    facts: await listVehicleFacts(sql, vehicle.id),
    overview,
  };
}
