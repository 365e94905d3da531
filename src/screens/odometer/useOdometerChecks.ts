import { useDialogs } from '../../components/overlay/DialogProvider';
import { findHighestReading, findLastReadingDate } from '../../db/odometer/odometerRepository';
import { getVehicle, updateVehicle } from '../../db/vehicles/vehicleRepository';
import { addDays, type CalendarDate } from '../../domain/common/calendarDate';
import { isImplausibleJump, type OdometerReading } from '../../domain/odometer/odometer';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';

interface OdometerChecks {
  /** Asks about an implausible reading on an expense or a record. Resolves to whether to save. */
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

  async function describeImplausibility(vehicle: Vehicle, reading: OdometerReading): Promise<string | null> {
    const lastReadingDate = await database.read((sql) => findLastReadingDate(sql, vehicle.id));
    if (lastReadingDate === null) return null;
    if (isImplausibleJump(vehicle, lastReadingDate, reading)) {
      const increase = formatDistance(reading.odometer - vehicle.odometer, vehicle.odometerUnit);
      return `That is ${increase} more than the last reading, which is a long way in that time.`;
    }

    if (reading.date < lastReadingDate && reading.odometer > vehicle.odometer) {
      return `The odometer read only ${formatDistance(vehicle.odometer, vehicle.odometerUnit)} after that day.`;
    }

    // A back-dated reading is expected to be lower, and the readings of one day can be entered in any order.
    if (reading.date < lastReadingDate || reading.odometer >= vehicle.odometer) return null;
    const earlierOdometer = await database.read((sql) =>
      findHighestReading(sql, vehicle, addDays(reading.date, -1)),
    );
    if (earlierOdometer === null || reading.odometer >= earlierOdometer) return null;
    return `The odometer already read ${formatDistance(earlierOdometer, vehicle.odometerUnit)} before that day.`;
  }

  const confirmEntryReading: OdometerChecks['confirmEntryReading'] = async (vehicle, { date, odometer }) => {
    if (odometer === null) return true;
    const message = await describeImplausibility(vehicle, { date, odometer });
    if (message === null) return true;
    return requestConfirmation({
      title: `Is ${formatDistance(odometer, vehicle.odometerUnit)} right?`,
      message,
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
    const previousOdometer = (await database.read((sql) => findHighestReading(sql, vehicle))) ?? 0;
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
