import { useDialogs } from '../../components/overlay/DialogProvider';
import { findReadingConflict } from '../../db/odometer/readingQueries';
import type { DistanceUnit } from '../../domain/common/units';
import type { EntryReading, OdometerReading } from '../../domain/odometer/odometer';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';

/** An entry as its form is about to save it. A new entry has no `id` and no `createdAt` yet. */
type EnteredReading = Pick<EntryReading, 'date'> &
  Partial<Omit<EntryReading, 'odometer'>> & { odometer: number | null };

/** The value to store with the entry, or null when the owner chose to correct the reading instead of saving. */
type ReadingCheck = Pick<EntryReading, 'isOdometerConfirmed'> | null;

interface OdometerChecks {
  /** Asks about a reading that does not fit the history, unless its date and value are those of `storedEntry`. */
  checkEntryReading: (
    vehicle: Vehicle,
    entry: EnteredReading,
    storedEntry?: EnteredReading,
  ) => Promise<ReadingCheck>;
  /** Checks a new current reading. It also asks before any decrease, even below a reading of the same day. */
  checkCurrentReading: (vehicle: Vehicle, odometer: number) => Promise<ReadingCheck>;
}

export function useOdometerChecks(): OdometerChecks {
  const { clock, database, generateId } = useServices();
  const { requestConfirmation } = useDialogs();
  const { formatDate, formatDistance } = useFormatter();
  const today = useToday();

  function describeConflict(reading: OdometerReading, conflict: OdometerReading, unit: DistanceUnit): string {
    const conflictText = `${formatDistance(conflict.odometer, unit)} on ${formatDate(conflict.date)}`;
    const difference = reading.odometer - conflict.odometer;
    if (difference < 0 && conflict.date < reading.date) return `The odometer already read ${conflictText}.`;
    if (difference > 0 && conflict.date > reading.date) return `The odometer read only ${conflictText}.`;
    const differenceText = `${formatDistance(Math.abs(difference), unit)} ${difference > 0 ? 'more' : 'less'}`;
    return `That is ${differenceText} than the ${conflictText}, which is a long way in that time.`;
  }

  const checkEntryReading: OdometerChecks['checkEntryReading'] = async (
    vehicle,
    { date, odometer },
    storedEntry,
  ) => {
    if (odometer === null) return { isOdometerConfirmed: false };
    if (date === storedEntry?.date && odometer.toFixed(1) === storedEntry.odometer?.toFixed(1)) {
      return { isOdometerConfirmed: storedEntry.isOdometerConfirmed ?? false };
    }

    const candidate = {
      id: storedEntry?.id ?? generateId(),
      date,
      odometer,
      isOdometerConfirmed: false,
      createdAt: storedEntry?.createdAt ?? clock.getNow().toISOString(),
    };
    const conflict = await database.read((sql) => findReadingConflict(sql, vehicle, candidate, today));
    if (!conflict) return { isOdometerConfirmed: false };
    const isConfirmed = await requestConfirmation({
      title: `Is ${formatDistance(odometer, vehicle.odometerUnit)} right?`,
      message: describeConflict(candidate, conflict, vehicle.odometerUnit),
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Correct it',
    });
    return isConfirmed ? { isOdometerConfirmed: true } : null;
  };

  const checkCurrentReading: OdometerChecks['checkCurrentReading'] = async (vehicle, odometer) => {
    const { odometer: currentOdometer, odometerUnit } = vehicle;
    if (currentOdometer === null || Math.round(odometer) >= Math.round(currentOdometer))
      return checkEntryReading(vehicle, { date: today, odometer });
    const isConfirmed = await requestConfirmation({
      title: 'Lower the odometer?',
      message: `It reads ${formatDistance(currentOdometer, odometerUnit)} now. Reminders will count from ${formatDistance(odometer, odometerUnit)} instead.`,
      confirmLabel: 'Lower it',
    });
    return isConfirmed ? { isOdometerConfirmed: true } : null;
  };

  return { checkEntryReading, checkCurrentReading };
}
