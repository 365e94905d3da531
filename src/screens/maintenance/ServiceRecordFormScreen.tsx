import { useCallback, type ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { useDialogs } from '../../components/overlay/DialogProvider';
import type { SqlReader } from '../../db/database';
import { findServiceVisit } from '../../db/maintenance/serviceRecordRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { formatVisitTitle, type ServiceVisit } from '../../domain/maintenance/serviceRecord';
import type { RecordDetails } from '../../domain/maintenance/serviceRecordForm';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import {
  createEmptyVisit,
  deleteServiceRecord,
  saveServiceRecord,
} from '../../services/maintenance/serviceRecordService';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { useOdometerChecks } from '../odometer/useOdometerChecks';
import { MarkDoneScreen } from './MarkDoneScreen';
import { RecordDetailFields, useRecordForm } from './RecordDetailFields';

function ServiceRecordForm({ vehicle, record }: { vehicle: Vehicle; record?: ServiceVisit }): ReactNode {
  const services = useServices();
  const { formatMoney } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { showSuccess } = useFeedback();
  const { checkEntryReading } = useOdometerChecks();
  const form = useRecordForm(vehicle, record ? { ...record, title: formatVisitTitle(record) } : {});

  async function submitRecord({ title, ...details }: RecordDetails): Promise<FormOutcome> {
    const check = await checkEntryReading(vehicle, details, record);
    if (!check) return 'cancelled';
    const identity = record ?? createEmptyVisit(services, vehicle.id, details.date);
    const jobs = [{ title, reminderId: record?.jobs[0]?.reminderId ?? null }];
    await saveServiceRecord(services, { ...identity, ...details, ...check, jobs });
    showSuccess('Service record saved');
    return 'done';
  }

  async function deleteRecord(storedRecord: ServiceVisit): Promise<FormOutcome> {
    const { id, cost } = storedRecord;
    const isConfirmed = await requestConfirmation({
      title: `Delete “${formatVisitTitle(storedRecord)}”?`,
      message: cost
        ? `This removes it from the service history, along with its ${formatMoney(cost)} expense.`
        : 'This removes it from the service history.',
      confirmLabel: 'Delete record',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await deleteServiceRecord(services, id);
    showSuccess('Service record deleted');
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
  const { vehicleId, serviceRecordId, reminderId } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const record = serviceRecordId ? await findServiceVisit(sql, serviceRecordId) : undefined;
      return record === null ? null : { vehicle: await getVehicle(sql, vehicleId), record };
    },
    [vehicleId, serviceRecordId],
  );
  if (reminderId) return <MarkDoneScreen vehicleId={vehicleId} reminderId={reminderId} />;
  return <FormLoader loadData={loadData}>{(data) => <ServiceRecordForm {...data} />}</FormLoader>;
}
