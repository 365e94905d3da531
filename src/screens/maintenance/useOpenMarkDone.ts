import { findLastReadingDate } from '../../db/odometer/odometerRepository';
import { countDaysBetween } from '../../domain/common/calendarDate';
import type { Reminder } from '../../domain/maintenance/reminder';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';

// An older reading, stored under today's date, would skew the distance forecast.
const MAX_PREFILLED_READING_AGE_DAYS = 7;

/** Returns a function that opens the Mark done form of a reminder. */
export function useOpenMarkDone(): (vehicle: Vehicle, reminder: Reminder) => Promise<void> {
  const navigation = useAppNavigation();
  const { database } = useServices();
  const { runAction } = useFeedback();
  const today = useToday();

  return (vehicle, reminder) =>
    runAction(async () => {
      const readingDate = await database.read((sql) => findLastReadingDate(sql, vehicle.id));
      const hasRecentReading =
        readingDate !== null && countDaysBetween(readingDate, today) <= MAX_PREFILLED_READING_AGE_DAYS;
      navigation.navigate('MarkDone', { vehicle, reminder, hasRecentReading });
    }, 'That reminder couldn’t be opened.');
}
