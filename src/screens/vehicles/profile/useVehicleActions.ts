import { useDialogs } from '../../../components/overlay/DialogProvider';
import { useToast } from '../../../components/overlay/ToastProvider';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useSettings } from '../../../hooks/useAppState';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { shareHistory } from '../../../services/history/shareHistory';
import { saveSettings } from '../../../services/settings/settingsService';
import { archiveVehicle, unarchiveVehicle } from '../../../services/vehicles/vehicleService';
import { useDeleteVehicle } from '../useDeleteVehicle';

export interface VehicleActions {
  showOnDashboard: () => Promise<void>;
  shareCsv: () => Promise<void>;
  confirmAndArchive: () => Promise<void>;
  restoreVehicle: () => Promise<void>;
  confirmAndDelete: () => Promise<void>;
}

const ARCHIVE_MESSAGE =
  'Its history stays, and its reminders and recurring expenses stop. Selling it? The service report shows the buyer what was done.';

/** The actions of the vehicle page. Each one reports its own failure. */
export function useVehicleActions(vehicle: Vehicle): VehicleActions {
  const navigation = useAppNavigation();
  const services = useServices();
  const { volumeUnit } = useSettings();
  const { requestChoice } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const showToast = useToast();
  // Android rejects a second share while the first is open.
  const { runExclusively } = useExclusiveAction();
  const confirmAndDeleteVehicle = useDeleteVehicle(() => navigation.goBack());

  async function showOnDashboard(): Promise<void> {
    await saveSettings(services, { activeVehicleId: vehicle.id });
    navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  async function shareCsv(): Promise<void> {
    const hasHistory = await shareHistory(services, vehicle, volumeUnit);
    if (!hasHistory)
      showToast({ kind: 'error', message: 'Nothing to share yet. Log an expense or a service first.' });
  }

  async function confirmAndArchive(): Promise<void> {
    const choice = await requestChoice({
      title: `Archive “${vehicle.nickname}”?`,
      message: ARCHIVE_MESSAGE,
      choices: [
        { label: 'Archive', value: { opensReport: false } },
        { label: 'Archive and open report', value: { opensReport: true }, variant: 'secondary' },
      ],
    });
    if (!choice) return;
    await archiveVehicle(services, vehicle.id);
    showSuccess('Vehicle archived');
    if (choice.opensReport) navigation.navigate('ServiceReport', { vehicleId: vehicle.id });
  }

  async function restoreVehicle(): Promise<void> {
    await unarchiveVehicle(services, vehicle.id);
    showSuccess('Vehicle restored');
  }

  return {
    showOnDashboard: () => runAction(showOnDashboard),
    shareCsv: () => runExclusively(() => runAction(shareCsv, 'The history couldn’t be shared.')),
    confirmAndArchive: () => runAction(confirmAndArchive),
    restoreVehicle: () => runAction(restoreVehicle),
    confirmAndDelete: () => confirmAndDeleteVehicle(vehicle),
  };
}
