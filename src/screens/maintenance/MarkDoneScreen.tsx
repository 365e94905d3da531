import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import type { SqlReader } from '../../db/database';
import { findDocumentByReminder } from '../../db/documents/documentRepository';
import { findReminder } from '../../db/maintenance/reminderRepository';
import { findLastReadingDate } from '../../db/odometer/readingQueries';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { countDaysBetween, type CalendarDate } from '../../domain/common/calendarDate';
import { odometerSchema } from '../../domain/common/fieldSchemas';
import type { VehicleDocument } from '../../domain/documents/document';
import { describeLimits } from '../../domain/maintenance/dueDescription';
import type { Reminder } from '../../domain/maintenance/reminder';
import { rollReminderForward } from '../../domain/maintenance/rollReminderForward';
import type { RecordDetails } from '../../domain/maintenance/serviceRecordForm';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import {
  createEmptyVisit,
  deleteServiceRecord,
  saveServiceRecord,
} from '../../services/maintenance/serviceRecordService';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { useRenewalOffer } from '../documents/useRenewalOffer';
import { useOdometerChecks } from '../odometer/useOdometerChecks';
import { RecordDetailFields, useRecordForm, type RecordFieldsProps } from './RecordDetailFields';
import { getMaintenanceIcon } from './reminderAppearance';

// An older reading, stored under today's date, would skew the distance forecast.
const MAX_PREFILLED_READING_AGE_DAYS = 7;

function needsReadingToRepeat({ repeatDistance }: Reminder, odometer: number | null): boolean {
  return repeatDistance !== null && odometer === null;
}

function NextDuePreview({
  control,
  vehicle,
  reminder,
}: RecordFieldsProps & { reminder: Reminder }): ReactNode {
  const formatter = useFormatter();
  const [date, odometerText] = useWatch({ control, name: ['date', 'odometer'] });
  const odometer = odometerSchema.safeParse(odometerText).data ?? null;

  function describeNextDue(): string {
    if (needsReadingToRepeat(reminder, odometer)) return 'Enter the odometer to see when it’s next due';
    const nextReminder = rollReminderForward(reminder, { date, odometer });
    if (nextReminder.isDone) return 'Doesn’t repeat';
    return `Next due: ${describeLimits(nextReminder, vehicle.odometerUnit, formatter)}`;
  }

  return (
    <ListGroup>
      <RowContent
        title={reminder.title}
        caption={describeNextDue()}
        icon={getMaintenanceIcon(reminder.title)}
        color="success"
      />
    </ListGroup>
  );
}

function MarkDoneForm({
  vehicle,
  reminder,
  lastReadingDate,
}: {
  vehicle: Vehicle;
  reminder: Reminder;
  lastReadingDate: CalendarDate | null;
}): ReactNode {
  const today = useToday();
  const hasRecentReading =
    lastReadingDate !== null && countDaysBetween(lastReadingDate, today) <= MAX_PREFILLED_READING_AGE_DAYS;
  const services = useServices();
  const { runAction, showSuccess } = useFeedback();
  const { checkEntryReading } = useOdometerChecks();
  const offerRenewal = useRenewalOffer();
  const form = useRecordForm(vehicle, {
    title: reminder.title,
    odometer: hasRecentReading && reminder.kind !== 'date' ? vehicle.odometer : null,
  });

  async function announceCompletion(recordId: string, document: VehicleDocument | null): Promise<void> {
    // A renewal gets no Undo, which would restore a due date that the document no longer has.
    if (document && (await offerRenewal(vehicle, document))) return;
    showSuccess('Marked done', {
      label: 'Undo',
      onPress: () => runAction(() => deleteServiceRecord(services, recordId)),
    });
  }

  async function submitCompletion({ title, ...details }: RecordDetails): Promise<FormOutcome> {
    if (needsReadingToRepeat(reminder, details.odometer)) {
      form.setError('odometer', { message: 'Enter the odometer reading.' }, { shouldFocus: true });
      return 'cancelled';
    }
    const check = await checkEntryReading(vehicle, details);
    if (!check) return 'cancelled';
    const document = await services.database.read((sql) => findDocumentByReminder(sql, reminder.id));
    const visit = {
      ...createEmptyVisit(services, vehicle.id, details.date),
      ...details,
      ...check,
      category: reminder.expenseCategory,
      jobs: [{ title, reminderId: reminder.id }],
    };
    await saveServiceRecord(services, visit);
    // Not awaited, so that this form closes before the document's form opens.
    void announceCompletion(visit.id, document);
    return 'done';
  }

  return (
    <FormScreen
      title="Mark done"
      subtitle={vehicle.nickname}
      form={form}
      submitLabel="Mark done"
      onSubmit={submitCompletion}
    >
      <NextDuePreview control={form.control} vehicle={vehicle} reminder={reminder} />
      <RecordDetailFields control={form.control} vehicle={vehicle} />
    </FormScreen>
  );
}

export function MarkDoneScreen({
  vehicleId,
  reminderId,
}: {
  vehicleId: string;
  reminderId: string;
}): ReactNode {
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const reminder = await findReminder(sql, reminderId);
      const lastReadingDate = await findLastReadingDate(sql, vehicleId);
      return reminder && { vehicle: await getVehicle(sql, vehicleId), reminder, lastReadingDate };
    },
    [vehicleId, reminderId],
  );
  return <FormLoader loadData={loadData}>{(data) => <MarkDoneForm {...data} />}</FormLoader>;
}
