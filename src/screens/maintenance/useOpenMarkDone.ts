import type { Reminder } from '../../domain/maintenance/reminder';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a function that opens the Mark done form of a reminder. */
export function useOpenMarkDone(): (vehicle: Vehicle, reminder: Reminder) => void {
  const navigation = useAppNavigation();
  return (vehicle, reminder) =>
    navigation.navigate('MarkDone', { vehicleId: vehicle.id, reminderId: reminder.id });
}
