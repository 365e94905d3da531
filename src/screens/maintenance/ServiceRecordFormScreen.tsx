import { useCallback, type ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { useDialogs } from '../../components/overlay/DialogProvider';
import type { SqlReader } from '../../db/database';
import { deleteMaintenanceRecord, findRecordWithCost } from '../../db/maintenance/serviceRecordRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import type { RecordDetails, RecordWithCost } from '../../domain/maintenance/serviceRecord';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { saveMaintenanceRecord } from '../../services/maintenance/serviceRecordService';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { useOdometerChecks } from '../odometer/useOdometerChecks';
import { RecordDetailFields, useRecordForm } from './RecordDetailFields';

function ServiceRecordForm({ vehicle, record }: { vehicle: Vehicle; record?: RecordWithCost }): ReactNode {
  const services = useServices();
  const { formatMoney } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { showSuccess } = useFeedback();
  const { confirmEntryReading, offerRollback } = useOdometerChecks();
  const form = useRecordForm(vehicle, record ?? {});

  async function submitRecord(details: RecordDetails): Promise<FormOutcome> {
    if (!(await confirmEntryReading(vehicle, details))) return 'cancelled';
    const identity = record ?? { id: services.generateId(), vehicleId: vehicle.id, reminderId: null };
    await saveMaintenanceRecord(services, { ...identity, ...details });
    showSuccess('Service record saved');
    if (record) await offerRollback(record);
    return 'done';
  }

  async function deleteRecord(storedRecord: RecordWithCost): Promise<FormOutcome> {
    const { id, title, cost } = storedRecord;
    const isConfirmed = await requestConfirmation({
      title: `Delete “${title}”?`,
      message: cost
        ? `This removes it from the service history, along with its ${formatMoney(cost)} expense.`
        : 'This removes it from the service history.',
      confirmLabel: 'Delete record',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await services.database.write((sql) => deleteMaintenanceRecord(sql, id));
    showSuccess('Service record deleted');
    await offerRollback(storedRecord);
    return 'done';
  }

  return (
    <FormScreen
      title={record ? 'Edit service record' : 'Add service record'}
      subtitle={vehicle.nickname}
      form={form}
      submitLabel="Save record"
      onSubmit={submitRecord}
      onDelete={record && (() => deleteRecord(record))}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What was done?"
        autoFocus={!record}
      />
      <RecordDetailFields control={form.control} vehicle={vehicle} />
    </FormScreen>
  );
}

export function ServiceRecordFormScreen({ route }: ScreenProps<'ServiceRecordForm'>): ReactNode {
  const { vehicleId, serviceRecordId } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const record = serviceRecordId ? await findRecordWithCost(sql, serviceRecordId) : undefined;
      return record === null ? null : { vehicle: await getVehicle(sql, vehicleId), record };
    },
    [vehicleId, serviceRecordId],
  );
  return <FormLoader loadData={loadData}>{(data) => <ServiceRecordForm {...data} />}</FormLoader>;
}
