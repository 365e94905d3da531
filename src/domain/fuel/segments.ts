import type { CalendarDate } from '../common/calendarDate';
import type { EnergyType } from './energyType';
import { isFill, type Fill, type Waypoint } from './fill';

/** The part of a vehicle's history between two consecutive waypoints that have an odometer or a trip distance. */
export interface Segment {
  /** The date of its end. */
  date: CalendarDate;
  /** Null before the first reading, and across an odometer restart. */
  distance: number | null;
  /** The fills after its start, including `endFills`. */
  fills: Fill[];
  /** The fills at its end. There are several when a pump stopped at a payment limit, or when two fuels were bought. */
  endFills: Fill[];
}

/** A sum over fills, and the distance that those fills were used for. */
export interface DistanceTotal {
  distance: number;
  value: number;
}

// In kilometers or miles. No tank lasts this far, so a longer average means unlogged fills or a mistyped reading.
const MAX_DISTANCE_PER_FILL = 5000;

/** Divides `sortedWaypoints` into segments. Fills after the last odometer or trip distance are in none. */
export function listSegments(sortedWaypoints: Waypoint[]): Segment[] {
  const segments: Segment[] = [];
  let start: { odometer: number; restartCount: number } | null = null;
  let pendingFills: Fill[] = [];

  function addSegment(date: CalendarDate, distance: number | null, endFills: Fill[]): void {
    const fills = pendingFills.concat(endFills);
    pendingFills = [];
    const previousSegment = segments.at(-1);
    if (previousSegment && distance === 0) {
      previousSegment.date = date;
      previousSegment.fills.push(...fills);
      previousSegment.endFills.push(...endFills);
    } else {
      segments.push({ date, distance, fills, endFills });
    }
  }

  function addOdometerPoint(point: Waypoint, odometer: number): void {
    const distance =
      start?.restartCount === point.restartCount ? Math.max(0, odometer - start.odometer) : null;
    addSegment(point.date, distance, isFill(point) ? [point] : []);
    start = { odometer, restartCount: point.restartCount };
  }

  function addTripFill(fill: Fill, tripDistance: number): void {
    // A trip distance counts from the previous fill, also when the distance up to that fill is unknown.
    const previousFill = pendingFills.pop();
    if (previousFill) addSegment(previousFill.date, null, [previousFill]);
    addSegment(fill.date, tripDistance, [fill]);
    start = start && !previousFill ? { ...start, odometer: start.odometer + tripDistance } : null;
  }

  for (const point of sortedWaypoints) {
    if (point.odometer !== null) addOdometerPoint(point, point.odometer);
    else if (isFill(point) && point.tripDistance !== null) addTripFill(point, point.tripDistance);
    else if (isFill(point)) pendingFills.push(point);
  }
  return segments;
}

/** Splits `segments` after each one that satisfies `isBoundary`. The last group can end without a boundary. */
export function splitSegments(segments: Segment[], isBoundary: (segment: Segment) => boolean): Segment[][] {
  const groups: Segment[][] = [];
  let startIndex = 0;
  segments.forEach((segment, index) => {
    if (!isBoundary(segment) && index < segments.length - 1) return;
    groups.push(segments.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return groups;
}

/** Omits the segments before the first known distance. */
export function trimSegments(segments: Segment[]): Segment[] {
  const startIndex = segments.findIndex(({ distance }) => distance !== null);
  return startIndex < 0 ? [] : segments.slice(startIndex);
}

export function listSegmentFills(segments: Segment[]): Fill[] {
  // This runs once for each tank, and `flatMap` is several times slower than the loop.
  const allFills: Fill[] = [];
  for (const { fills } of segments) for (const fill of fills) allFills.push(fill);
  return allFills;
}

/** Sums `getValue` over the fills of `energyType`. Returns null after a missed fill, or if a distance or value is unknown. */
export function findExactTotal(
  segments: Segment[],
  energyType: EnergyType,
  getValue: (fill: Fill) => number | null,
): DistanceTotal | null {
  const total = { distance: 0, value: 0 };
  let fillCount = 0;
  for (const { distance, fills } of segments) {
    if (distance === null) return null;
    total.distance += distance;
    fillCount += fills.length;
    for (const fill of fills) {
      if (fill.energyType !== energyType) continue;
      const value = getValue(fill);
      if (value === null || fill.hasMissedFill) return null;
      total.value += value;
    }
  }
  return total.distance <= MAX_DISTANCE_PER_FILL * fillCount ? total : null;
}

/**
 * Sums `getValue` over the fills of `energyType`. A fill whose value is unknown, or that follows a missed one, is left
 * out together with the distance since the previous fill of that fuel. Returns null when no fill remains.
 */
export function findKnownTotal(
  segments: Segment[],
  energyType: EnergyType,
  getValue: (fill: Fill) => number | null,
): DistanceTotal | null {
  function hasFuel({ fills }: Segment): boolean {
    return fills.some((fill) => fill.energyType === energyType);
  }

  const knownTotal = { distance: 0, value: 0 };
  let hasKnownFill = false;
  for (const group of splitSegments(segments, hasFuel)) {
    const total = findExactTotal(group, energyType, getValue);
    if (!total) continue;
    knownTotal.distance += total.distance;
    knownTotal.value += total.value;
    hasKnownFill ||= group.some(hasFuel);
  }
  return hasKnownFill ? knownTotal : null;
}
