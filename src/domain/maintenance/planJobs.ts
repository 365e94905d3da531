import type { VehicleDocument } from '../documents/document';
import type { DueStatus } from './dueStatus';
import { createJobReminder, previewJob, type RecordCompletion } from './jobPreview';
import type { Reminder } from './reminder';
import type { ReminderJob } from './replayJobs';
import type { ServiceJob } from './serviceRecord';
import type { RecordDetails } from './serviceRecordForm';

/** A reminder that a service record can complete. */
export interface ReminderChoice {
  status: DueStatus;
  /** The reminder's stored jobs, as `replayJobs` receives them. */
  jobs: ReminderJob[];
  /** The document whose expiry date the reminder follows instead of its jobs. */
  document: VehicleDocument | null;
}

interface JobPlan {
  jobs: ServiceJob[];
  /** The reminders of "Remind me next time", which `jobs` refer to. */
  newReminders: Reminder[];
}

export function listSelectedChoices(jobs: ServiceJob[], choices: ReminderChoice[]): ReminderChoice[] {
  return choices.filter(({ status }) => jobs.some(({ reminderId }) => reminderId === status.reminder.id));
}

/** Returns the jobs and reminders to store, or `needsReading` when a distance repeat has no reading to count from. */
export function planJobs(
  { vehicleId, jobs, category }: Pick<RecordDetails, 'vehicleId' | 'jobs' | 'category'>,
  choices: ReminderChoice[],
  completion: RecordCompletion,
  generateId: () => string,
): JobPlan | 'needsReading' {
  const previews = listSelectedChoices(jobs, choices).map((choice) =>
    previewJob(choice.status.reminder, choice.jobs, completion),
  );
  if (previews.includes('needsReading')) return 'needsReading';

  // With several jobs, `category` may describe any one of them.
  const expenseCategory = jobs.length === 1 && category !== null ? category : 'service';
  const plan: JobPlan = { jobs: [], newReminders: [] };
  for (const { title, reminderId, repeat } of jobs) {
    const newReminder =
      repeat && createJobReminder({ id: generateId(), vehicleId, title }, repeat, completion);
    if (newReminder === 'needsReading') return newReminder;
    if (newReminder) plan.newReminders.push({ ...newReminder, expenseCategory });
    plan.jobs.push({ title, reminderId: newReminder?.id ?? reminderId });
  }
  return plan;
}
