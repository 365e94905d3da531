import { useDialogs } from '../../components/overlay/DialogProvider';
import { countVehicleRows } from '../../db/vehicles/vehicleRepository';
import { formatCount, formatList } from '../../domain/common/text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { deleteVehicle } from '../../services/vehicles/vehicleService';

/** Returns a function that deletes a vehicle after a confirmation that shows the affected counts. */
export function useDeleteVehicle(onDeleted?: () => void): (vehicle: Vehicle) => Promise<void> {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();

  async function confirmAndDelete(vehicle: Vehicle): Promise<void> {
    const counts = await services.database.read((sql) => countVehicleRows(sql, vehicle.id));
    const contents = formatList([
      formatCount(counts.reminderCount, 'reminder'),
      formatCount(counts.serviceRecordCount, 'service record'),
      formatCount(counts.expenseCount, 'expense'),
      formatCount(counts.documentCount, 'document'),
    ]);
    const isConfirmed = await requestConfirmation({
      title: `Delete “${vehicle.nickname}”?`,
      message: `This also deletes ${contents}. It can’t be undone.`,
      confirmLabel: 'Delete vehicle',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteVehicle(services, vehicle.id);
    showSuccess('Vehicle deleted');
    onDeleted?.();
  }

  return (vehicle) => runAction(() => confirmAndDelete(vehicle));
}
