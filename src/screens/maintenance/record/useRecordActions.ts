import { useDialogs } from '../../../components/overlay/DialogProvider';
import type { RecordFormData } from '../../../db/maintenance/recordFormQueries';
import type { Formatter } from '../../../domain/common/formatter';
import { formatCount, formatList } from '../../../domain/common/text';
import { EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '../../../domain/expenses/expense';
import {
  listJobCategories,
  listSelectedJobs,
  sortByStoredOrder,
  type JobSelection,
} from '../../../domain/maintenance/jobSelection';
import { listSelectedChoices, planJobs } from '../../../domain/maintenance/planJobs';
import type { Reminder } from '../../../domain/maintenance/reminder';
import {
  formatVisitTitle,
  isPlainExpense,
  type ServiceJob,
  type ServiceVisit,
} from '../../../domain/maintenance/serviceRecord';
import type { RecordDetails } from '../../../domain/maintenance/serviceRecordForm';
import { findJobOdometer } from '../../../domain/maintenance/visitReading';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useRuntime';
import { deleteServiceRecord, saveServiceRecord } from '../../../services/maintenance/serviceRecordService';
import type { FormOutcome } from '../../common/FormScreen';
import { useRenewalOffer } from '../../documents/useRenewalOffer';
import { useOdometerChecks } from '../../odometer/useOdometerChecks';
import type { RecordEditor } from './useRecordForm';

interface RecordActions {
  submitRecord: (details: RecordDetails) => Promise<FormOutcome>;
  confirmAndDeleteRecord: () => Promise<FormOutcome>;
}

/** Returns whether the only one of `jobs` is the reminder that the form was opened for. */
function isMarkDone(jobs: ServiceJob[], { initialReminder }: RecordFormData): boolean {
  return initialReminder !== null && jobs.length === 1 && jobs[0]?.reminderId === initialReminder.id;
}

export function getSubmitLabel(selection: JobSelection, data: RecordFormData): string {
  const jobs = listSelectedJobs(selection, data.reminders);
  if (data.storedVisit || jobs.length === 0) return 'Save record';
  return isMarkDone(jobs, data) ? 'Mark done' : `Save ${formatCount(jobs.length, 'job')}`;
}

function describeDeletion(
  { cost, jobs }: ServiceVisit,
  attachmentCount: number,
  { formatMoney }: Formatter,
): string {
  const parts = [
    ...(cost ? [`its ${formatMoney(cost)} expense`] : []),
    ...(attachmentCount > 0 ? [formatCount(attachmentCount, 'attachment')] : []),
  ];
  const removal = `This removes it from the service history${parts.length > 0 ? `, along with ${formatList(parts)}` : ''}.`;
  const hasReminder = jobs.some(({ reminderId }) => reminderId !== null);
  return hasReminder ? `${removal} Reminders no longer count from it.` : removal;
}

export function useRecordActions({
  form,
  data,
  initialVisit,
  vehicle,
  readings,
}: RecordEditor): RecordActions {
  const { storedVisit } = data;
  const services = useServices();
  const formatter = useFormatter();
  const { requestChoice, requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const { checkEntryReading } = useOdometerChecks();
  const offerRenewal = useRenewalOffer();

  async function announceNewVisit(visit: ServiceVisit, newReminders: Reminder[]): Promise<void> {
    const documents = listSelectedChoices(visit.jobs, data.choices).flatMap(({ document }) => document ?? []);
    for (const document of documents) {
      // A renewal gets no Undo, which could not restore the document's previous expiry date.
      if (await offerRenewal(vehicle, document)) return;
    }
    const savedText = isMarkDone(visit.jobs, data) ? 'Marked done' : 'Service record saved';
    const reminderIds = newReminders.map(({ id }) => id);
    showSuccess(documents.length > 0 ? 'Saved. It stays due until you enter the new date.' : savedText, {
      label: 'Undo',
      onPress: () => runAction(() => deleteServiceRecord(services, visit.id, reminderIds)),
    });
  }

  /** Resolves to null when the owner cancels the question about a total for jobs of different categories. */
  async function resolveCategory({
    category,
    cost,
    jobs,
  }: Omit<RecordDetails, 'attachments'>): Promise<ExpenseCategory | null> {
    if (category !== null) return category;
    if (cost === null) return 'service';
    return requestChoice({
      title: `What does ${formatter.formatMoney(cost)} count under?`,
      message: 'A total counts under one category. To split it, log these jobs separately.',
      choices: listJobCategories(jobs, data.reminders).map((value) => ({
        value,
        label: EXPENSE_CATEGORY_LABELS[value],
      })),
    });
  }

  async function submitRecord({ attachments, ...details }: RecordDetails): Promise<FormOutcome> {
    const completion = {
      serviceRecordId: initialVisit.id,
      date: details.date,
      odometer: findJobOdometer(details.odometer, readings),
    };
    const plan = planJobs(details, data.choices, completion, services.generateId);
    if (plan === 'needsReading') {
      form.setError('odometer', { message: 'Enter the odometer reading.' }, { shouldFocus: true });
      return 'cancelled';
    }
    const category = await resolveCategory(details);
    if (!category) return 'cancelled';
    const storedEntry = storedVisit?.vehicleId === vehicle.id ? storedVisit : undefined;
    const check = await checkEntryReading(vehicle, details, storedEntry);
    if (!check) return 'cancelled';

    const visit = {
      ...initialVisit,
      ...details,
      ...check,
      category,
      jobs: sortByStoredOrder(plan.jobs, initialVisit.jobs),
    };
    await saveServiceRecord(services, visit, attachments, plan.newReminders);
    // `announceNewVisit` is not awaited, so that this form closes before a document's form opens.
    if (!storedVisit) void announceNewVisit(visit, plan.newReminders);
    else
      showSuccess(
        isPlainExpense(visit)
          ? `Moved to ${EXPENSE_CATEGORY_LABELS[visit.category]}`
          : 'Service record saved',
      );
    return 'done';
  }

  async function confirmAndDeleteRecord(): Promise<FormOutcome> {
    const isConfirmed = await requestConfirmation({
      title:
        initialVisit.jobs.length === 1
          ? `Delete “${formatVisitTitle(initialVisit)}”?`
          : 'Delete this service record?',
      message: describeDeletion(initialVisit, data.attachments.length, formatter),
      confirmLabel: 'Delete record',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await deleteServiceRecord(services, initialVisit.id);
    showSuccess('Service record deleted');
    return 'done';
  }

  return { submitRecord, confirmAndDeleteRecord };
}
