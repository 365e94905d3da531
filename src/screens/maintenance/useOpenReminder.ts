import { useCallback } from 'react';
import type { Reminder } from '../../domain/reminders/reminder';
import type { Vehicle } from '../../domain/vehicle';
import { useAppNavigation } from '../../navigation/routes';

export function useOpenReminder(): (vehicle: Vehicle, reminder: Reminder) => Promise<void> {
  const navigation = useAppNavigation();
  return useCallback(
    async (vehicle, reminder) => navigation.push('ReminderForm', { vehicle, reminder }),
    [navigation],
  );
}
