import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { saveSettings } from '../../services/settings/settingsService';
import { archiveVehicle, unarchiveVehicle } from '../../services/vehicles/vehicleService';
import { ShareHistoryRow } from './ShareHistoryRow';
import { useDeleteVehicle } from './useDeleteVehicle';

export function VehicleActions({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const confirmAndDeleteVehicle = useDeleteVehicle(() => navigation.goBack());

  async function showDashboard(): Promise<void> {
    await saveSettings(services, { activeVehicleId: vehicle.id });
    navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  async function confirmAndArchiveVehicle(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Archive “${vehicle.nickname}”?`,
      message:
        'Its history stays, its reminders stop, and it leaves the vehicle switcher until you restore it.',
      confirmLabel: 'Archive',
    });
    if (!isConfirmed) return;
    await archiveVehicle(services, vehicle.id);
    showSuccess('Vehicle archived');
  }

  async function restoreVehicle(): Promise<void> {
    await unarchiveVehicle(services, vehicle.id);
    showSuccess('Vehicle restored');
  }

  return (
    <ListGroup>
      {isUnarchived(vehicle) && (
        <ListRow title="Show on Dashboard" icon="tachometer-alt" onPress={() => runAction(showDashboard)} />
      )}
      <ShareHistoryRow vehicle={vehicle} />
      {isUnarchived(vehicle) ? (
        <ListRow
          title="Archive vehicle"
          caption="Sold it? Keep its history."
          icon="archive"
          color="textMuted"
          trailing={null}
          onPress={() => runAction(confirmAndArchiveVehicle)}
        />
      ) : (
        <ListRow
          title="Restore vehicle"
          caption="Its reminders start again."
          icon="undo"
          color="success"
          trailing={null}
          onPress={() => runAction(restoreVehicle)}
        />
      )}
      <ListRow
        title="Delete vehicle"
        icon="trash"
        color="danger"
        trailing={null}
        onPress={() => confirmAndDeleteVehicle(vehicle)}
      />
    </ListGroup>
  );
}
