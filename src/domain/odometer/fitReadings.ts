import { addDays, compareByDate, countDaysBetween, type CalendarDate } from '../common/calendarDate';
import { convertDistance, type DistanceUnit } from '../common/units';
import {
  MAX_PLAUSIBLE_KM_PER_DAY,
  type EntryReading,
  type OdometerMark,
  type OdometerReading,
} from './odometer';

export interface OdometerFit<Reading> {
  /** The readings that fit together, the earliest first. The last one is the vehicle's current reading. */
  fittingReadings: Reading[];
  /** By reading id. A reading that continues from the previous one has no mark. */
  marks: Map<string, OdometerMark>;
}

/** The best sequence of readings that ends with `reading`, as a list linked backwards. */
interface Sequence<Reading> {
  reading: Reading;
  previous: Sequence<Reading> | null;
  isRestart: boolean;
  score: number;
}

const READING_SCORE = 4;
// A confirmed reading is one that once did not fit, so it loses a tie against an ordinary reading.
const CONFIRMED_READING_SCORE = 3;
// Between the scores of one reading and of two: a restart wins only when a later reading fits nothing but the restart.
const RESTART_PENALTY = 5;
// Limits the search for a reading's predecessor, which keeps the time linear when few readings fit.
const MAX_LOOKBACK_COUNT = 50;

/** Returns whether a vehicle can get from `earlier` to `later`. */
function canFollow(earlier: OdometerReading, later: OdometerReading, maxDailyDistance: number): boolean {
  // Readings are displayed as whole numbers, and the owner may type a displayed one again.
  const distance = Math.round(later.odometer) - Math.round(earlier.odometer);
  if (distance < 0) return false;
  return (
    distance <= maxDailyDistance || distance <= maxDailyDistance * countDaysBetween(earlier.date, later.date)
  );
}

function compareEntryOrder(first: EntryReading, second: EntryReading): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return Number(first.isOdometerConfirmed) - Number(second.isOdometerConfirmed);
}

/**
 * Sorts by date, then by odometer, because one day's readings can be entered in any order. A confirmed reading divides
 * its day: it stays after the readings that were entered before it, and before the others.
 */
export function sortReadings<Reading extends EntryReading>(readings: Reading[]): Reading[] {
  let confirmedCount = 0;
  return [...readings]
    .sort((first, second) => compareByDate(first, second) || compareEntryOrder(first, second))
    .map((reading) => {
      if (reading.isOdometerConfirmed) confirmedCount += 1;
      return { reading, confirmedCount, rank: reading.isOdometerConfirmed ? -1 : reading.odometer };
    })
    .sort(
      (first, second) =>
        compareByDate(first.reading, second.reading) ||
        first.confirmedCount - second.confirmedCount ||
        first.rank - second.rank,
    )
    .map(({ reading }) => reading);
}

/** Of two sequences with the same score it returns `earlier`, so that the older history wins a tie. */
function selectBetter<Reading>(
  earlier: Sequence<Reading> | null,
  later: Sequence<Reading>,
): Sequence<Reading> {
  return earlier && earlier.score >= later.score ? earlier : later;
}

function extendSequence<Reading extends EntryReading>(
  previous: Sequence<Reading> | null,
  reading: Reading,
  isRestart: boolean,
): Sequence<Reading> {
  const readingScore = reading.isOdometerConfirmed ? CONFIRMED_READING_SCORE : READING_SCORE;
  return {
    reading,
    previous,
    isRestart,
    score: (previous?.score ?? 0) + readingScore - (isRestart ? RESTART_PENALTY : 0),
  };
}

function findBestSequence<Reading extends EntryReading>(
  sortedReadings: Reading[],
  maxDailyDistance: number,
): Sequence<Reading> | null {
  const sequences: Sequence<Reading>[] = [];
  let best: Sequence<Reading> | null = null;

  function findPredecessor(reading: Reading): Sequence<Reading> | null {
    if (best && canFollow(best.reading, reading, maxDailyDistance)) return best;
    return sequences
      .slice(-MAX_LOOKBACK_COUNT)
      .filter((sequence) => canFollow(sequence.reading, reading, maxDailyDistance))
      .reduce<Sequence<Reading> | null>(selectBetter, null);
  }

  for (const reading of sortedReadings) {
    const continuation = extendSequence(findPredecessor(reading), reading, false);
    const restart: Sequence<Reading> | null =
      reading.isOdometerConfirmed && continuation.previous !== best
        ? extendSequence(best, reading, true)
        : null;
    // No later reading contradicts the last one, so a confirmed last reading is current whatever its score.
    if (restart && reading === sortedReadings.at(-1)) return restart;
    const sequence: Sequence<Reading> = restart ? selectBetter(continuation, restart) : continuation;
    sequences.push(sequence);
    best = selectBetter(best, sequence);
  }
  return best;
}

/**
 * Finds the largest set of `readings` that fit together: in date order none is lower than the one before it, or more
 * than 2,000 km a day above it. Only a confirmed reading can restart the count. A reading dated after `today` never fits.
 */
export function fitReadings<Reading extends EntryReading>(
  readings: Reading[],
  unit: DistanceUnit,
  today: CalendarDate,
): OdometerFit<Reading> {
  // After travel to an earlier time zone, an entry of the same day is dated one day ahead.
  const maxDate = addDays(today, 1);
  const sortedReadings = sortReadings(readings.filter(({ date }) => date <= maxDate));
  const bestSequence = findBestSequence(
    sortedReadings,
    convertDistance(MAX_PLAUSIBLE_KM_PER_DAY, 'km', unit),
  );

  const fittingReadings: Reading[] = [];
  const marks = new Map<string, OdometerMark>(readings.map(({ id }) => [id, 'mistyped']));
  for (let sequence = bestSequence; sequence; sequence = sequence.previous) {
    fittingReadings.push(sequence.reading);
    if (sequence.isRestart) marks.set(sequence.reading.id, 'restart');
    else marks.delete(sequence.reading.id);
  }
  return { fittingReadings: fittingReadings.reverse(), marks };
}

/** Returns the reading before `candidate` if `candidate`, once confirmed, restarts the count. Otherwise returns null. */
function findReadingBeforeRestart(
  candidate: EntryReading,
  otherReadings: EntryReading[],
  unit: DistanceUnit,
  today: CalendarDate,
): EntryReading | null {
  const confirmedCandidate = { ...candidate, isOdometerConfirmed: true };
  // The readings of the same day are left out, because they fit in any order.
  const readings = [...otherReadings.filter(({ date }) => date !== candidate.date), confirmedCandidate];
  const { fittingReadings, marks } = fitReadings(readings, unit, today);
  const earlierCount = fittingReadings.indexOf(confirmedCandidate);
  // A single earlier reading is more likely mistyped than the history of another odometer.
  if (marks.get(candidate.id) !== 'restart' || earlierCount < 2) return null;
  return fittingReadings[earlierCount - 1] ?? null;
}

/**
 * Returns the reading that the unconfirmed `candidate` contradicts, or null when a form need not ask about it. It must
 * ask when `candidate` would not fit, would fit only in place of the reading after it, or is the first reading of a
 * replaced odometer, which needs a confirmation to keep the readings before it.
 */
export function findContradictedReading(
  candidate: EntryReading,
  otherReadings: EntryReading[],
  unit: DistanceUnit,
  today: CalendarDate,
): EntryReading | null {
  const { marks } = fitReadings([...otherReadings, candidate], unit, today);
  const neighbors = sortReadings([...fitReadings(otherReadings, unit, today).fittingReadings, candidate]);
  const index = neighbors.indexOf(candidate);
  const [previous, next] = [neighbors[index - 1], neighbors[index + 1]];
  const maxDailyDistance = convertDistance(MAX_PLAUSIBLE_KM_PER_DAY, 'km', unit);

  const isMistyped = marks.get(candidate.id) === 'mistyped';
  if (isMistyped && previous && !canFollow(previous, candidate, maxDailyDistance)) return previous;
  if (!next) return null;
  if (canFollow(candidate, next, maxDailyDistance))
    return previous ? null : findReadingBeforeRestart(candidate, otherReadings, unit, today);
  return isMistyped || marks.get(next.id) === 'mistyped' ? next : null;
}
