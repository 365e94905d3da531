import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useAppNavigation } from '../../navigation/routes';

/** The empty reminder list. */
export function PlanInvitation({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const routeParams = { vehicleId: vehicle.id };
  return (
    <ScreenScrollView>
      <EmptyState
        picture="reminders"
        title="No reminders yet"
        message="Say when its last service was, and get the usual reminders in about a minute."
        action={{
          label: 'Set up maintenance plan',
          icon: 'tasks',
          onPress: () => navigation.navigate('MaintenancePlan', routeParams),
        }}
        link={{
          label: 'Add reminder',
          icon: 'plus',
          onPress: () => navigation.navigate('ReminderForm', routeParams),
        }}
      />
    </ScreenScrollView>
  );
}
