import { useDialogs } from '../../components/overlay/DialogProvider';
import { findCompletingVisit } from '../../db/maintenance/serviceRecordRepository';
import type { Reminder } from '../../domain/maintenance/reminder';
import type { ServiceVisit } from '../../domain/maintenance/serviceRecord';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { reopenReminder } from '../../services/maintenance/reminderService';

/** Returns a function that reopens a done reminder. It asks first when a logged job has to be removed. */
export function useReopenReminder(): (reminder: Reminder) => Promise<void> {
  const services = useServices();
  const { formatDate, formatMoney } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();

  function confirmJobRemoval(title: string, { date, jobs, cost }: ServiceVisit): Promise<boolean> {
    const isOnlyJob = jobs.length === 1;
    const costText = cost ? ` and the ${formatMoney(cost)} expense` : '';
    const consequence = isOnlyJob
      ? `This deletes its service record of ${formatDate(date)}${costText}.`
      : `This takes it off the service record of ${formatDate(date)}. The other jobs and the cost stay.`;
    return requestConfirmation({
      title: `Reopen “${title}”?`,
      message: `${consequence} If it was done and is due again, edit the reminder instead.`,
      confirmLabel: isOnlyJob ? 'Delete record and reopen' : 'Remove job and reopen',
      isDestructive: true,
    });
  }

  return ({ id, title }) =>
    runAction(async () => {
      const visit = await services.database.read((sql) => findCompletingVisit(sql, id));
      if (visit && !(await confirmJobRemoval(title, visit))) return;
      await reopenReminder(services, id);
      showSuccess('Reminder reopened');
    });
}
