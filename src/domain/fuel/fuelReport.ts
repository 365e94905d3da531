import type { CalendarDate, DateRange } from '../common/calendarDate';
import { getPeriodRange } from '../expenses/reportPeriod';
import type { EnergyType } from './energyType';
import { listFuels, sortWaypoints, type Fill } from './fill';
import {
  findTankInterval,
  listTankSpans,
  sumConsumption,
  type Consumption,
  type DatedConsumption,
  type TankInterval,
  type TankSpan,
} from './fuelEconomy';
import {
  findExactTotal,
  findKnownTotal,
  listSegmentFills,
  listSegments,
  trimSegments,
  type Segment,
} from './segments';

// With fewer segments, the unknown tank levels at both ends dominate an estimate.
const MIN_ESTIMATE_SEGMENT_COUNT = 4;
const ROLLING_SEGMENT_COUNT = 10;

export interface FuelReport {
  /** One for each fuel that was bought. */
  totals: [Consumption, ...Consumption[]];
  /** Whether `totals` are long-run figures from partial fills. */
  isEstimate: boolean;
  /** The figure of each tank, or for an estimate the rolling figure at each fill. It is empty for two fuels. */
  trend: DatedConsumption[];
  bestInterval: TankInterval | null;
}

/** Why there is no report. */
export type MissingFuelData = 'needsFirstFullTank' | 'needsSecondFullTank';

function getConsumptionRate({ quantity, distance }: Consumption): number {
  return quantity / distance;
}

function getQuantity({ quantity }: Fill): number | null {
  return quantity;
}

/** Returns each fuel's quantity over the whole distance of `segments`. */
function listFuelTotals(segments: Segment[]): Consumption[] {
  return listFuels(listSegmentFills(segments)).flatMap((energyType) => {
    const total = findKnownTotal(segments, energyType, getQuantity);
    return total ? { energyType, distance: total.distance, quantity: total.value } : [];
  });
}

function findOneFuelReport(spans: TankSpan[]): FuelReport | null {
  const intervals = spans.flatMap((span) => findTankInterval(span) ?? []);
  if (intervals.length === 0) return null;
  const bestInterval = intervals.reduce((best, interval) =>
    getConsumptionRate(interval) < getConsumptionRate(best) ? interval : best,
  );
  const total = { energyType: bestInterval.energyType, ...sumConsumption(intervals) };
  return { totals: [total], isEstimate: false, trend: intervals, bestInterval };
}

/** Reports on the segments that are between two full tanks of any fuel. */
function findMeasuredReport(allSegments: Segment[], spans: TankSpan[]): FuelReport | null {
  const spanSegments = new Set(spans.flatMap(({ segments }) => segments));
  const segments = allSegments.filter((segment) => spanSegments.has(segment));
  if (listFuels(listSegmentFills(segments)).length < 2) return findOneFuelReport(spans);
  const [total, ...otherTotals] = listFuelTotals(segments);
  return total ? { totals: [total, ...otherTotals], isEstimate: false, trend: [], bestInterval: null } : null;
}

function listRollingFigures(completeSegments: Segment[], energyType: EnergyType): DatedConsumption[] {
  return completeSegments.flatMap(({ date }, index) => {
    const window = completeSegments.slice(Math.max(0, index + 1 - ROLLING_SEGMENT_COUNT), index + 1);
    const total =
      window.length >= MIN_ESTIMATE_SEGMENT_COUNT && findExactTotal(window, energyType, getQuantity);
    return total ? { date, energyType, distance: total.distance, quantity: total.value } : [];
  });
}

function isSegmentComplete(segment: Segment): boolean {
  return listFuels(segment.fills).every((energyType) => findExactTotal([segment], energyType, getQuantity));
}

function findEstimate(segments: Segment[]): FuelReport | null {
  const completeSegments = segments.filter(isSegmentComplete);
  const [total, ...otherTotals] = listFuelTotals(segments);
  if (!total || completeSegments.length < MIN_ESTIMATE_SEGMENT_COUNT) return null;
  const trend = otherTotals.length === 0 ? listRollingFigures(completeSegments, total.energyType) : [];
  return { totals: [total, ...otherTotals], isEstimate: true, trend, bestInterval: null };
}

/** Reports on the intervals that end within `range`. `fills` are in entry order. */
export function createFuelReport(fills: Fill[], range: DateRange): FuelReport | MissingFuelData {
  function isInRange({ date }: { date: CalendarDate }): boolean {
    return date >= range.startDate && date <= range.endDate;
  }

  const sortedFills = sortWaypoints(fills);
  const segments = listSegments(sortedFills);
  const spans = listTankSpans(segments).filter(({ endFill }) => isInRange(endFill));
  const report =
    findMeasuredReport(segments, spans) ?? findEstimate(trimSegments(segments.filter(isInRange)));
  if (report) return report;
  const lastFill = sortedFills.at(-1);
  return lastFill?.isFullTank && lastFill.odometer !== null ? 'needsSecondFullTank' : 'needsFirstFullTank';
}

/** Returns by how many percent the last tank used less than the average; negative when it used more. */
export function findLastTankSavingPercent({ trend, totals: [total] }: FuelReport): number | null {
  const lastInterval = trend.at(-1);
  if (!lastInterval || trend.length < 2) return null;
  return Math.round((1 - getConsumptionRate(lastInterval) / getConsumptionRate(total)) * 100);
}

/** Returns the period whose fills give a fill on `date` its figure. */
export function getRecentRange(date: CalendarDate): DateRange {
  return { ...getPeriodRange('sixMonths', date), endDate: date };
}
