import { useDialogs } from '../components/overlay/DialogProvider';
import { findHighestReading, findLastReadingDate } from '../db/odometerRepository';
import { getVehicle, updateVehicle } from '../db/vehicleRepository';
import type { CalendarDate } from '../domain/calendarDate';
import { isImplausibleJump } from '../domain/odometer';
import type { Vehicle } from '../domain/vehicle';
import { useToday } from './useAppState';
import { useFeedback } from './useFeedback';
import { useFormatter } from './useFormatter';
import { useServices } from './useRuntime';

interface OdometerChecks {
  /** Asks before an expense or a record raises the odometer implausibly. Resolves to whether to save. */
  confirmEntryReading: (
    vehicle: Vehicle,
    entry: { date: CalendarDate; odometer: number | null },
  ) => Promise<boolean>;
  /** Also asks before the odometer decreases. */
  confirmManualReading: (vehicle: Vehicle, odometer: number) => Promise<boolean>;
  /** Offers the previous reading after the entry that set the current one was edited or deleted. */
  offerRollback: (formerEntry: { vehicleId: string; odometer: number | null }) => Promise<void>;
}

export function useOdometerChecks(): OdometerChecks {
  const { database } = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useFeedback();
  const { formatDistance } = useFormatter();
  const today = useToday();

  const confirmEntryReading: OdometerChecks['confirmEntryReading'] = async (vehicle, { date, odometer }) => {
    if (odometer === null) return true;
    const lastReadingDate = await database.read((sql) => findLastReadingDate(sql, vehicle.id));
    if (!lastReadingDate || !isImplausibleJump(vehicle, lastReadingDate, { date, odometer })) return true;
    const increase = formatDistance(odometer - vehicle.odometer, vehicle.odometerUnit);
    return requestConfirmation({
      title: `Is ${formatDistance(odometer, vehicle.odometerUnit)} right?`,
      message: `That is ${increase} more than the last reading, which is a long way in that time.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Correct it',
    });
  };

  const confirmManualReading: OdometerChecks['confirmManualReading'] = (vehicle, odometer) => {
    if (odometer >= vehicle.odometer) return confirmEntryReading(vehicle, { date: today, odometer });
    const [currentText, newText] = [vehicle.odometer, odometer].map((reading) =>
      formatDistance(reading, vehicle.odometerUnit),
    );
    return requestConfirmation({
      title: 'Lower the odometer?',
      message: `It reads ${currentText} now. Reminders will count from ${newText} instead.`,
      confirmLabel: 'Lower it',
    });
  };

  const offerRollback: OdometerChecks['offerRollback'] = async ({ vehicleId, odometer }) => {
    const vehicle = await database.read((sql) => getVehicle(sql, vehicleId));
    if (odometer !== vehicle.odometer) return;
    const previousOdometer =
      (await database.read((sql) => findHighestReading(sql, vehicleId, odometer))) ?? 0;
    if (previousOdometer === odometer) return;

    const isAccepted = await requestConfirmation({
      title: 'Go back to the previous reading?',
      message: `This entry had set the odometer of ${vehicle.nickname} to ${formatDistance(odometer, vehicle.odometerUnit)}.`,
      confirmLabel: `Use ${formatDistance(previousOdometer, vehicle.odometerUnit)}`,
      cancelLabel: `Keep ${formatDistance(odometer, vehicle.odometerUnit)}`,
    });
    if (isAccepted)
      await database.write((sql) => updateVehicle(sql, vehicleId, { odometer: previousOdometer }));
  };

  return {
    confirmEntryReading,
    confirmManualReading,
    // The entry is already saved, so a failure here must not be reported as a failed save.
    offerRollback: (formerEntry) =>
      runAction(() => offerRollback(formerEntry), 'The odometer couldn’t be changed.'),
  };
}
