import type { DateRange } from '../common/calendarDate';
import type { CurrencyCode } from '../common/money';
import type { Expense } from '../expenses/expense';
import {
  listTankIntervals,
  sortFills,
  sumConsumption,
  type Consumption,
  type Fill,
  type TankInterval,
} from './fuelEconomy';

// With fewer intervals, the unknown tank levels at both ends dominate an estimate.
const MIN_ESTIMATE_INTERVAL_COUNT = 4;

export type PaidFill = Fill & Pick<Expense, 'amountHundredths' | 'currency'>;

export interface FuelReport {
  /** Empty when `total` is an estimate. */
  intervals: TankInterval[];
  total: Consumption;
  /** Whether `total` is a long-run figure from partial fills. */
  isEstimate: boolean;
  bestInterval: TankInterval | null;
  /** The average price of a liter or kWh, over the fills in the report's currency. */
  unitPrice: number | null;
}

/** Why there is no report. */
export type MissingFuelData = 'needsFirstFullTank' | 'needsSecondFullTank';

function getConsumptionRate({ quantity, distance }: Consumption): number {
  return quantity / distance;
}

function calculateUnitPrice(fills: PaidFill[], currency: CurrencyCode): number | null {
  const pricedFills = fills.filter(
    (fill) => fill.currency === currency && fill.amountHundredths && fill.quantity !== null,
  );
  const quantity = pricedFills.reduce((sum, fill) => sum + (fill.quantity ?? 0), 0);
  const amountHundredths = pricedFills.reduce((sum, fill) => sum + (fill.amountHundredths ?? 0), 0);
  return quantity > 0 ? amountHundredths / 100 / quantity : null;
}

/** Reports on the intervals that end within `range`. */
export function createFuelReport(
  fills: PaidFill[],
  range: DateRange,
  currency: CurrencyCode,
): FuelReport | MissingFuelData {
  function isInRange({ date }: Pick<Fill, 'date'>): boolean {
    return date >= range.startDate && date <= range.endDate;
  }

  const unitPrice = calculateUnitPrice(fills.filter(isInRange), currency);
  const intervals = listTankIntervals(fills).filter(isInRange);
  if (intervals.length > 0) {
    const bestInterval = intervals.reduce((best, interval) =>
      getConsumptionRate(interval) < getConsumptionRate(best) ? interval : best,
    );
    return { intervals, total: sumConsumption(intervals), isEstimate: false, bestInterval, unitPrice };
  }

  const fillToFillIntervals = listTankIntervals(fills.map((fill) => ({ ...fill, isFullTank: true }))).filter(
    isInRange,
  );
  if (fillToFillIntervals.length < MIN_ESTIMATE_INTERVAL_COUNT) {
    const lastFill = sortFills(fills).at(-1);
    return lastFill?.isFullTank && lastFill.odometer !== null ? 'needsSecondFullTank' : 'needsFirstFullTank';
  }
  return {
    intervals,
    total: sumConsumption(fillToFillIntervals),
    isEstimate: true,
    bestInterval: null,
    unitPrice,
  };
}

/** Returns by how many percent the last tank used less than the average; negative when it used more. */
export function findLastTankSavingPercent({ intervals, total }: FuelReport): number | null {
  const lastInterval = intervals.at(-1);
  if (!lastInterval || intervals.length < 2) return null;
  return Math.round((1 - getConsumptionRate(lastInterval) / getConsumptionRate(total)) * 100);
}
