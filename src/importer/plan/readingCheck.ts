import { countDaysBetween, MAX_DATE, type CalendarDate } from '../../domain/common/calendarDate';
import type { DistanceUnit } from '../../domain/common/units';
import type { StoredEntry } from '../../domain/history/historyEntry';
import { fitReadings } from '../../domain/odometer/fitReadings';
import type { EntryReading, OdometerReading } from '../../domain/odometer/odometer';
import type { PlannedEntry } from '../rows/importRow';

// A file that continues a vehicle's history starts within this distance of its current reading, plus this distance for
// each day in between. A larger gap can fit, but more likely belongs to another vehicle.
const USUAL_GAP_DISTANCE = 10_000;
const USUAL_DAILY_DISTANCE = 150;

type WithOdometer<Entry> = Entry & { odometer: number };

/** How the readings of a file fit together with those that its vehicle has. */
export interface ReadingCheck {
  /** The new entries whose reading will be marked as mistyped. */
  mistypedEntries: WithOdometer<PlannedEntry>[];
  /** The vehicle's current reading after the import. */
  odometer: number | null;
  /** Whether the readings suggest that the file belongs to another vehicle. */
  contradictsHistory: boolean;
}

function hasOdometer<Entry extends { odometer: number | null }>(entry: Entry): entry is WithOdometer<Entry> {
  return entry.odometer !== null;
}

function isUnusualGap(earlier: OdometerReading | undefined, later: OdometerReading | undefined): boolean {
  if (!earlier || !later || later.date < earlier.date) return false;
  const maxDistance = USUAL_GAP_DISTANCE + USUAL_DAILY_DISTANCE * countDaysBetween(earlier.date, later.date);
  return later.odometer - earlier.odometer > maxDistance;
}

/** Predicts the marks and the current reading that storing `newEntries` beside `storedEntries` gives. */
export function checkReadings(
  newEntries: PlannedEntry[],
  storedEntries: StoredEntry[],
  odometerUnit: DistanceUnit,
  today: CalendarDate,
): ReadingCheck {
  const storedReadings = storedEntries.filter(hasOdometer);
  const currentReading = storedReadings.findLast(({ mark }) => mark !== 'mistyped');
  const entries = newEntries.filter(hasOdometer);
  const newReadings = entries.map(({ date, odometer, isOdometerConfirmed }, index): EntryReading => ({
    id: String(index),
    date,
    odometer,
    isOdometerConfirmed,
    createdAt: MAX_DATE,
  }));
  const { fittingReadings, marks } = fitReadings([...storedReadings, ...newReadings], odometerUnit, today);

  const mistypedEntries =
    marks.size === 0 ? [] : entries.filter((_, index) => marks.get(String(index)) === 'mistyped');
  const displacesStoredReading = storedReadings.some(({ id, mark }) => mark === null && marks.has(id));
  const firstFittingReading = newReadings.find(({ id }) => !marks.has(id));
  return {
    mistypedEntries,
    odometer: fittingReadings.at(-1)?.odometer ?? null,
    contradictsHistory:
      currentReading !== undefined &&
      entries.length > 0 &&
      (displacesStoredReading ||
        mistypedEntries.length > entries.length / 2 ||
        isUnusualGap(currentReading, firstFittingReading)),
  };
}
