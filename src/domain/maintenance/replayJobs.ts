import { addMonths, MIN_DATE } from '../common/calendarDate';
import { getReminderKind, type DuePoint, type Reminder } from './reminder';
import { rollReminderForward, type Completion } from './rollReminderForward';

/** A distance repeat never counts from a reading that is more days than this from the job. */
export const MAX_JOB_READING_OFFSET_DAYS = 7;

/** A job that completes a reminder, with the date and the reading of its service record. */
export interface ReminderJob extends Completion {
  serviceRecordId: string;
  reminderId: string;
  /** Null when the reminder does not follow this job, as after the owner entered a new due point. */
  replacedDuePoint: DuePoint | null;
}

export interface JobReplay {
  reminder: Reminder;
  /** The due point before each job that the reminder follows, by the id of the job's service record. */
  replacedDuePoints: Map<string, DuePoint>;
}

/** Returns whether `job` precedes the repeat interval that ends at the reminder's due point. */
function isBeforeInterval(
  { dueDate, dueOdometer, repeatMonths, repeatDistance, repeatsFromDueDate }: Reminder,
  job: Completion,
): boolean {
  if (dueDate !== null && repeatMonths !== null) {
    const startDate = addMonths(dueDate, -repeatMonths);
    // For a renewal, `startDate` is the previous due date, so a job on that day is the previous renewal.
    return repeatsFromDueDate ? job.date <= startDate : job.date < startDate;
  }
  if (dueOdometer === null || repeatDistance === null || job.odometer === null) return false;
  return job.odometer < dueOdometer - repeatDistance;
}

/**
 * Returns the reminder as it is after `jobs`, starting from `enteredDuePoint`, the last one that the owner entered.
 * `jobs` are in date order, so the result does not depend on the order in which they were entered or corrected.
 */
export function replayJobs(
  storedReminder: Reminder,
  enteredDuePoint: DuePoint,
  jobs: ReminderJob[],
): JobReplay {
  const { dueDate, dueOdometer } = enteredDuePoint;
  const enteredReminder: Reminder = {
    ...storedReminder,
    dueDate,
    dueOdometer,
    kind: getReminderKind(enteredDuePoint),
    isDone: false,
  };
  const lastUnfollowedDate = jobs.findLast((job) => job.replacedDuePoint === null)?.date ?? MIN_DATE;
  const replacedDuePoints = new Map<string, DuePoint>();
  let reminder = enteredReminder;

  function isEarlierWork(job: ReminderJob): boolean {
    if (job.date < lastUnfollowedDate) return true;
    // After the first job, only a renewal's interval can begin later than the job before it.
    if (reminder !== enteredReminder) return reminder.repeatsFromDueDate && isBeforeInterval(reminder, job);
    // An entered due point can be several intervals away, and work done after its entry still completes it.
    return job.date < (reminder.dueEntryDate ?? MIN_DATE) && isBeforeInterval(reminder, job);
  }

  for (const job of jobs.filter(({ replacedDuePoint }) => replacedDuePoint !== null)) {
    replacedDuePoints.set(job.serviceRecordId, {
      dueDate: reminder.dueDate,
      dueOdometer: reminder.dueOdometer,
    });
    if (!isEarlierWork(job)) reminder = rollReminderForward(reminder, job);
  }
  return { reminder, replacedDuePoints };
}
