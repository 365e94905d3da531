import { countDaysBetween } from '../../domain/common/calendarDate';
import { convertDistance, type DistanceUnit } from '../../domain/common/units';
import { MAX_PLAUSIBLE_KM_PER_DAY, type OdometerReading } from '../../domain/odometer/odometer';
import { compareEntries } from './entryOrder';

const MIN_RATE_READING_COUNT = 3;
/** The newest reading may exceed the usual daily distance by this factor, plus the distance of a long trip. */
const MAX_DAILY_DISTANCE_FACTOR = 4;
const LONG_TRIP_DISTANCE = 3000;

/** Returns a longest subsequence of `readings` whose odometer never decreases, in O(n log n). */
function findLongestRisingSequence<Reading extends OdometerReading>(readings: Reading[]): Reading[] {
  interface Node {
    reading: Reading;
    previous: Node | undefined;
  }
  // `tails[n]` ends the sequence of length n + 1 that has the lowest last odometer.
  const tails: Node[] = [];
  for (const reading of readings) {
    let [lowIndex, highIndex] = [0, tails.length];
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if ((tails[middleIndex]?.reading.odometer ?? 0) <= reading.odometer) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    tails[lowIndex] = { reading, previous: tails[lowIndex - 1] };
  }

  const sequence: Reading[] = [];
  for (let node = tails.at(-1); node; node = node.previous) sequence.push(node.reading);
  return sequence.reverse();
}

/** Walks from the middle of `sequence` to both ends, and omits each reading too far from the last accepted one. */
function omitJumps<Reading extends OdometerReading>(
  sequence: Reading[],
  odometerUnit: DistanceUnit,
): Reading[] {
  function acceptReadings(readings: Reading[]): Reading[] {
    const acceptedReadings: Reading[] = [];
    for (const reading of readings) {
      const neighbor = acceptedReadings.at(-1) ?? reading;
      const [earlier, later] =
        neighbor.odometer <= reading.odometer ? [neighbor, reading] : [reading, neighbor];
      if (!isImplausibleJump(earlier, later, odometerUnit)) acceptedReadings.push(reading);
    }
    return acceptedReadings;
  }

  const middleIndex = Math.floor((sequence.length - 1) / 2);
  const olderReadings = acceptReadings(sequence.slice(0, middleIndex + 1).reverse());
  return [...olderReadings.slice(1).reverse(), ...acceptReadings(sequence.slice(middleIndex))];
}

/** No later reading can contradict the highest one, so it is compared with the vehicle's usual daily distance. */
function omitFinalOutlier<Reading extends OdometerReading>(sequence: Reading[]): Reading[] {
  const last = sequence.at(-1);
  const lowerReadings = sequence.filter(({ odometer }) => odometer !== last?.odometer);
  const [first, previous] = [lowerReadings[0], lowerReadings.at(-1)];
  if (!first || !previous || !last || lowerReadings.length < MIN_RATE_READING_COUNT) return sequence;

  const dailyDistance =
    (previous.odometer - first.odometer) / Math.max(1, countDaysBetween(first.date, previous.date));
  const maxDistance =
    LONG_TRIP_DISTANCE +
    MAX_DAILY_DISTANCE_FACTOR * dailyDistance * countDaysBetween(previous.date, last.date);
  return last.odometer - previous.odometer > maxDistance ? lowerReadings : sequence;
}

/** Returns the `readings` of one vehicle that contradict the dates and odometers of the others. */
export function listSuspectReadings<Reading extends OdometerReading>(
  readings: Reading[],
  odometerUnit: DistanceUnit,
): Reading[] {
  const sequence = findLongestRisingSequence([...readings].sort(compareEntries));
  const consistentReadings = new Set(omitFinalOutlier(omitJumps(sequence, odometerUnit)));
  return readings.filter((reading) => !consistentReadings.has(reading));
}

export function isImplausibleJump(
  earlier: OdometerReading,
  later: OdometerReading,
  unit: DistanceUnit,
): boolean {
  const dayCount = Math.max(1, countDaysBetween(earlier.date, later.date));
  return convertDistance(later.odometer - earlier.odometer, unit, 'km') > MAX_PLAUSIBLE_KM_PER_DAY * dayCount;
}
