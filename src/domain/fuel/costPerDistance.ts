import { compareByDate, type DateRange } from '../common/calendarDate';
import type { CurrencyCode } from '../common/money';
import { isFill, listFuels, sortWaypoints, type Fill, type Waypoint } from './fill';
import { findKnownTotal, listSegmentFills, listSegments, trimSegments } from './segments';

/** The distance that a vehicle is known to have covered, and the dates of its first and last waypoint. */
interface DrivenDistance extends DateRange {
  distance: number;
}

function hasDistance(waypoint?: Waypoint): boolean {
  return (
    waypoint !== undefined &&
    (waypoint.odometer !== null || (isFill(waypoint) && waypoint.tripDistance !== null))
  );
}

/** Omits each reading within a trip distance, whose distance would otherwise count twice. */
function omitReadingsWithinTrips(sortedWaypoints: Waypoint[]): Waypoint[] {
  let isWithinTrip = false;
  return sortedWaypoints
    .toReversed()
    .filter((waypoint) => {
      if (isFill(waypoint)) isWithinTrip = waypoint.odometer === null && waypoint.tripDistance !== null;
      return isFill(waypoint) || !isWithinTrip;
    })
    .reverse();
}

/** Returns `fills` and the vehicle's other `readings` in driving order. */
export function mergeWaypoints(fills: Fill[], readings: Waypoint[]): Waypoint[] {
  const waypoints = [...fills, ...readings].sort(
    (first, second) =>
      compareByDate(first, second) ||
      Number(first.createdAt > second.createdAt) - Number(first.createdAt < second.createdAt),
  );
  return omitReadingsWithinTrips(sortWaypoints(waypoints));
}

export function findDrivenDistance(sortedWaypoints: Waypoint[]): DrivenDistance | null {
  const segments = listSegments(sortedWaypoints);
  const [startDate, endDate] = [segments[0]?.date, segments.at(-1)?.date];
  const distance = segments.slice(1).reduce((sum, segment) => sum + (segment.distance ?? 0), 0);
  return startDate && endDate && distance > 0 ? { startDate, endDate, distance } : null;
}

/** Returns the waypoints from the first fill to the last. If one of those has no distance, the reading next to it is used. */
function selectFuelWaypoints(sortedWaypoints: Waypoint[]): Waypoint[] {
  const firstIndex = sortedWaypoints.findIndex(isFill);
  const lastIndex = sortedWaypoints.findLastIndex(isFill);
  return sortedWaypoints.slice(
    hasDistance(sortedWaypoints[firstIndex]) ? firstIndex : Math.max(0, firstIndex - 1),
    hasDistance(sortedWaypoints[lastIndex]) ? lastIndex + 1 : lastIndex + 2,
  );
}

/**
 * Returns the cost of all fuels for one unit of distance, in major units of `currency`. The distance of a missed fill,
 * an unpriced one or one in another currency is left out. Returns null when the cost of one of the fuels is unknown.
 */
export function findFuelCostPerDistance(sortedWaypoints: Waypoint[], currency: CurrencyCode): number | null {
  function getAmount(fill: Fill): number | null {
    return fill.currency === currency || fill.amountHundredths === 0 ? fill.amountHundredths : null;
  }

  const segments = trimSegments(listSegments(selectFuelWaypoints(sortedWaypoints)));
  const fuels = listFuels(listSegmentFills(segments));
  if (fuels.length === 0) return null;

  let cost = 0;
  for (const energyType of fuels) {
    const total = findKnownTotal(segments, energyType, getAmount);
    if (!total) return null;
    cost += total.value / 100 / total.distance;
  }
  return cost;
}
