import { compareByDate } from '../common/calendarDate';
import { MAX_ODOMETER } from '../odometer/odometer';
import { createReminder, type Reminder, type ReminderDetails } from './reminder';
import { replayJobs, type ReminderJob } from './replayJobs';
import { rollReminderForward, type Completion } from './rollReminderForward';

export type Repeat = Pick<Reminder, 'repeatMonths' | 'repeatDistance'>;

/** The reminder as it will be saved, or `needsReading` when its due point depends on a reading that is missing. */
export type JobPreview = Reminder | 'needsReading';

/** The date and the reading of the service record in a form. */
export interface RecordCompletion extends Completion {
  serviceRecordId: string;
}

function replayWithJob(
  reminder: Reminder,
  storedJobs: ReminderJob[],
  completion: RecordCompletion,
): Reminder {
  const enteredDuePoint = storedJobs.find((job) => job.replacedDuePoint)?.replacedDuePoint ?? reminder;
  const storedJob = storedJobs.find((job) => job.serviceRecordId === completion.serviceRecordId);
  const jobs = storedJob
    ? storedJobs.map((job) => (job === storedJob ? { ...job, ...completion } : job))
    : [...storedJobs, { ...completion, reminderId: reminder.id, replacedDuePoint: reminder }];
  jobs.sort(
    (first, second) => compareByDate(first, second) || (first.odometer ?? 0) - (second.odometer ?? 0),
  );
  return replayJobs(reminder, enteredDuePoint, jobs).reminder;
}

/** Replays the reminder's `storedJobs` with `completion` added, or in place of the job of the same record. */
export function previewJob(
  reminder: Reminder,
  storedJobs: ReminderJob[],
  completion: RecordCompletion,
): JobPreview {
  const nextReminder = replayWithJob(reminder, storedJobs, completion);
  if (completion.odometer !== null) return nextReminder;
  // Work that moves nothing, such as a job before the latest one, gives the same result with any reading.
  const reminderWithReading = replayWithJob(reminder, storedJobs, { ...completion, odometer: MAX_ODOMETER });
  return reminderWithReading.dueOdometer === nextReminder.dueOdometer ? nextReminder : 'needsReading';
}

/** Returns the reminder of "Remind me next time". Its null `dueEntryDate` makes it follow the job to any date. */
export function createJobReminder(
  { id, vehicleId, title }: Pick<Reminder, 'id' | 'vehicleId' | 'title'>,
  repeat: Repeat,
  completion: Completion,
): JobPreview {
  if (repeat.repeatDistance !== null && completion.odometer === null) return 'needsReading';
  const details: ReminderDetails = {
    ...repeat,
    title,
    kind: 'date',
    dueDate: completion.date,
    dueOdometer: null,
    repeatsFromDueDate: false,
    notes: null,
  };
  return rollReminderForward(createReminder(id, vehicleId, details, null), completion);
}
