import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import type { SqlReader } from '../../../db/database';
import { findRecordFormData, type RecordFormData } from '../../../db/maintenance/recordFormQueries';
import type { RecordFields } from '../../../domain/maintenance/serviceRecordForm';
import { isUnarchived } from '../../../domain/vehicles/vehicle';
import { useAppState, useToday } from '../../../hooks/useAppState';
import type { ScreenProps } from '../../../navigation/routes';
import { AttachmentsField } from '../../attachments/AttachmentsField';
import { FormLoader } from '../../common/FormLoader';
import { FormScreen } from '../../common/FormScreen';
import { ReceiptScanBanner } from '../../receipts/ReceiptScanBanner';
import { createVehicleOption } from '../../vehicles/VehicleThumbnail';
import { CostFields } from './CostFields';
import { DateAndReadingFields } from './DateAndReadingFields';
import { JobList } from './JobList';
import { useInvoiceScan } from './useInvoiceScan';
import { getSubmitLabel, useRecordActions } from './useRecordActions';
import { useRecordForm, useSelectedJobs, type RecordEditor } from './useRecordForm';

/** Only a stored Service expense can move: the jobs of any other record belong to its vehicle's reminders. */
function VehicleField({ editor }: { editor: RecordEditor }): ReactNode {
  const { form, data } = editor;
  const jobs = useSelectedJobs(editor);
  const vehicles = useAppState((state) =>
    state.vehicles.filter((vehicle) => isUnarchived(vehicle) || vehicle.id === data.vehicle.id),
  );
  if (vehicles.length < 2 || jobs.length > 0) return null;
  const options = vehicles.map(createVehicleOption);
  return <SelectField control={form.control} name="vehicleId" label="Vehicle" options={options} />;
}

function ServiceRecordForm({ data }: { data: RecordFormData }): ReactNode {
  const editor = useRecordForm(data);
  const { form, vehicle } = editor;
  const { scan, scannedFields, suggestedIds } = useInvoiceScan(editor);
  const { submitRecord, confirmAndDeleteRecord } = useRecordActions(editor);
  const submitLabel = useWatch({
    control: form.control,
    compute: (fields: RecordFields) => getSubmitLabel(fields, data),
  });
  const isStored = data.storedVisit !== null;

  return (
    <FormScreen
      title={isStored ? 'Edit service record' : 'Log service'}
      subtitle={vehicle.nickname}
      form={form}
      submitLabel={submitLabel}
      onSubmit={submitRecord}
      onDelete={isStored ? confirmAndDeleteRecord : undefined}
    >
      <ReceiptScanBanner scan={scan} />
      {vehicle.id === data.vehicle.id && (
        <JobList editor={editor} suggestedIds={suggestedIds} onScan={scan.openSheet} />
      )}
      <DateAndReadingFields editor={editor} scannedFields={scannedFields} />
      <CostFields editor={editor} scannedFields={scannedFields} />
      {isStored && <VehicleField editor={editor} />}
      <AttachmentsField editor={scan.editor} label="Receipt" />
      <TextField control={form.control} name="notes" label="Notes" placeholder="Optional" multiline />
    </FormScreen>
  );
}

export function ServiceRecordFormScreen({ route: { params } }: ScreenProps<'ServiceRecordForm'>): ReactNode {
  const today = useToday();
  const loadData = useCallback((sql: SqlReader) => findRecordFormData(sql, params, today), [params, today]);
  return <FormLoader loadData={loadData}>{(data) => <ServiceRecordForm data={data} />}</FormLoader>;
}
