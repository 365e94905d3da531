import type { Formatter } from '../common/formatter';
import { formatCount } from '../common/text';
import type { DistanceUnit } from '../common/units';
import { DEFAULT_INTERVAL, type DueStatus } from './dueStatus';
import type { ReminderDetails } from './reminder';

const AVERAGE_DAYS_PER_MONTH = 30.4375;
const MAX_DAYS_SHOWN_AS_DAYS = 60;
const MAX_MONTHS_SHOWN_AS_MONTHS = 24;

/** The time or distance until a limit, split for a gauge: `400` and `km left`. */
export interface Remainder {
  value: string;
  unit: string;
}

export function formatRemainder({ value, unit }: Remainder): string {
  return `${value} ${unit}`;
}

function describeRemainingDays(remainingDays: number): Remainder {
  if (remainingDays === 0) return { value: 'Due', unit: 'today' };
  const dayCount = Math.abs(remainingDays);
  const direction = remainingDays < 0 ? 'overdue' : 'left';
  const monthCount = Math.round(dayCount / AVERAGE_DAYS_PER_MONTH);
  if (monthCount > MAX_MONTHS_SHOWN_AS_MONTHS)
    return { value: String(Math.floor(monthCount / 12)), unit: `years ${direction}` };
  if (dayCount > MAX_DAYS_SHOWN_AS_DAYS) return { value: String(monthCount), unit: `months ${direction}` };
  return { value: String(dayCount), unit: `${dayCount === 1 ? 'day' : 'days'} ${direction}` };
}

/** Describes what remains until the limit that is reached first. */
export function describeRemainder(status: DueStatus, unit: DistanceUnit, formatter: Formatter): Remainder {
  if (status.remainingDays === null && status.remainingDistance === null)
    return { value: 'No', unit: 'reading yet' };
  if (status.firstLimit === 'date') return describeRemainingDays(status.remainingDays ?? 0);
  if (status.estimatedOverrun !== null)
    return { value: 'Probably', unit: `${formatter.formatDistance(status.estimatedOverrun, unit)} over` };
  const remainingDistance = status.remainingDistance ?? 0;
  if (remainingDistance === 0) return { value: 'Due', unit: 'now' };
  return {
    value: formatter.formatNumber(Math.abs(remainingDistance)),
    unit: `${unit} ${remainingDistance < 0 ? 'over' : 'left'}`,
  };
}

/** Returns `19 Jan or 45,000 km`. */
export function describeLimits(
  { dueDate, dueOdometer }: ReminderDetails,
  unit: DistanceUnit,
  formatter: Formatter,
): string {
  const limits = [
    dueDate !== null && formatter.formatDate(dueDate),
    dueOdometer !== null && formatter.formatDistance(dueOdometer, unit),
  ];
  return limits.filter(Boolean).join(' or ');
}

/** Returns `10,000 km or 12 months`. The reminder must repeat. */
export function describeInterval(
  { repeatMonths, repeatDistance }: Pick<ReminderDetails, 'repeatMonths' | 'repeatDistance'>,
  unit: DistanceUnit,
  formatter: Formatter,
): string {
  const intervals = [
    repeatDistance && formatter.formatDistance(repeatDistance, unit),
    repeatMonths && formatCount(repeatMonths, 'month'),
  ];
  return intervals.filter(Boolean).join(' or ');
}

/** Returns `about 19 Jan` when the distance is reached first and has a forecast; a distant one names only the month. */
export function describeEstimate(
  { firstLimit, estimatedDate, estimatedOverrun, expectedDays }: DueStatus,
  formatter: Formatter,
): string | null {
  if (firstLimit === 'date' || estimatedDate === null || estimatedOverrun !== null) return null;
  if (expectedDays <= 0) return 'about now';
  const isDistant = expectedDays > MAX_DAYS_SHOWN_AS_DAYS;
  return `about ${isDistant ? formatter.formatMonth(estimatedDate, 'shortWithYear') : formatter.formatDate(estimatedDate)}`;
}

/** Returns `20 Jan` or `at 45,000 km`, followed by the other limit unless a forecast shows which is first. */
export function describeDuePoint(status: DueStatus, unit: DistanceUnit, formatter: Formatter): string {
  const { reminder, firstLimit, estimatedDate } = status;
  if (firstLimit === 'date' || reminder.dueOdometer === null)
    return describeLimits(reminder, unit, formatter);
  const odometerText = `at ${formatter.formatDistance(reminder.dueOdometer, unit)}`;
  return reminder.dueDate && !estimatedDate
    ? `${odometerText} or ${formatter.formatDate(reminder.dueDate)}`
    : odometerText;
}

/** Returns the elapsed share, from 0 to 1, of the interval whose limit is reached first. */
export function getElapsedFraction({
  reminder,
  firstLimit,
  remainingDays,
  remainingDistance,
  estimatedOverrun,
}: DueStatus): number {
  if (estimatedOverrun !== null) return 1;
  const intervalDays = (reminder.repeatMonths ?? DEFAULT_INTERVAL.months) * AVERAGE_DAYS_PER_MONTH;
  const intervalDistance = reminder.repeatDistance ?? DEFAULT_INTERVAL.distance;
  const [remaining, interval] =
    firstLimit === 'date' ? [remainingDays, intervalDays] : [remainingDistance, intervalDistance];
  if (remaining === null) return 0;
  if (remaining <= 0) return 1;
  return remaining >= interval ? 0 : 1 - remaining / interval;
}
