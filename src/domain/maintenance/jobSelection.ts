import { toKey } from '../common/words';
import type { ExpenseCategory } from '../expenses/expense';
import type { Reminder } from './reminder';
import type { ServiceJob } from './serviceRecord';

/** A job that the owner types instead of selecting its reminder. */
export interface TypedJobFields {
  title: string;
  /** While `title` matches this, the job selects no reminder. It is set for stored jobs and by deselecting. */
  unlinkedTitle: string | null;
  /** Whether "Remind me next time" is on. */
  createsReminder: boolean;
  repeatMonths: string;
  repeatDistance: string;
}

export interface JobSelection {
  /** The reminders whose checkbox the owner selected. A typed job can select further ones by its title. */
  reminderIds: string[];
  /** The stored jobs that complete a reminder. Their titles are editable, and can differ from the reminders' titles. */
  linkedJobs: { reminderId: string; title: string }[];
  typedJobs: TypedJobFields[];
}

export interface SelectedJob extends ServiceJob {
  /** The index in `typedJobs`, or null for a job that is only a selected reminder. */
  typedIndex: number | null;
  /** False when a reminder has this title, whether or not it is selected. */
  canCreateReminder: boolean;
}

export const EMPTY_TYPED_JOB: TypedJobFields = {
  title: '',
  unlinkedTitle: null,
  createsReminder: false,
  repeatMonths: '',
  repeatDistance: '',
};

/** Returns the same key for `Oil & filter` and `oil and filter`. A title without words is its own key. */
function getTitleKey(title: string): string {
  return toKey(title.replace(/[&+]/g, ' and ')) || title.trim();
}

export function toJobSelection(jobs: ServiceJob[]): JobSelection {
  const linkedJobs = jobs.flatMap(({ reminderId, title }) =>
    reminderId === null ? [] : { reminderId, title },
  );
  return {
    reminderIds: linkedJobs.map(({ reminderId }) => reminderId),
    linkedJobs,
    typedJobs: jobs
      .filter(({ reminderId }) => reminderId === null)
      .map(({ title }) => ({ ...EMPTY_TYPED_JOB, title, unlinkedTitle: title })),
  };
}

/** Returns the selected reminders' jobs, then the other typed ones. A title that `reminders` share selects the first. */
export function listSelectedJobs(
  { reminderIds, linkedJobs, typedJobs }: JobSelection,
  reminders: Reminder[],
): SelectedJob[] {
  const linkedTitles = new Map(linkedJobs.map(({ reminderId, title }) => [reminderId, title]));
  const checkedReminders = reminders.filter(({ id }) => reminderIds.includes(id));
  const addedReminders = checkedReminders.filter(({ id }) => !linkedTitles.has(id));
  const jobs = checkedReminders.map(({ id, title }): SelectedJob => ({
    title: linkedTitles.get(id) ?? title,
    reminderId: id,
    typedIndex: null,
    canCreateReminder: false,
  }));

  for (const [typedIndex, { title, unlinkedTitle }] of typedJobs.entries()) {
    const key = getTitleKey(title);
    if (key === '') continue;
    const isUnlinked = key === getTitleKey(unlinkedTitle ?? '');
    const candidates = isUnlinked ? addedReminders : [...checkedReminders, ...reminders];
    const reminder = candidates.find((candidate) => getTitleKey(candidate.title) === key);
    const reminderJob = reminder && jobs.find(({ reminderId }) => reminderId === reminder.id);
    if (reminderJob) {
      reminderJob.typedIndex = typedIndex;
      // A stored job keeps its title when the owner selects its reminder.
      if (isUnlinked) reminderJob.title = title.trim();
    } else {
      jobs.push({
        title: reminder?.title ?? title.trim(),
        reminderId: reminder?.id ?? null,
        typedIndex,
        canCreateReminder: reminders.every((candidate) => getTitleKey(candidate.title) !== key),
      });
    }
  }
  return jobs;
}

/** Selects or deselects `reminder`. A typed job that had selected it stays, as a job without a reminder. */
export function setReminderSelected(
  { reminderIds, typedJobs }: JobSelection,
  reminder: Reminder,
  isSelected: boolean,
): Pick<JobSelection, 'reminderIds' | 'typedJobs'> {
  const otherIds = reminderIds.filter((id) => id !== reminder.id);
  if (isSelected) return { reminderIds: [...otherIds, reminder.id], typedJobs };
  return {
    reminderIds: otherIds,
    typedJobs: typedJobs.map((job) =>
      getTitleKey(job.title) === getTitleKey(reminder.title) ? { ...job, unlinkedTitle: job.title } : job,
    ),
  };
}

/** Returns `jobs` in the order of `storedJobs`. New jobs come last. */
export function sortByStoredOrder(jobs: ServiceJob[], storedJobs: ServiceJob[]): ServiceJob[] {
  function getPosition({ title, reminderId }: ServiceJob): number {
    const storedIndex = storedJobs.findIndex(
      (stored) => stored.reminderId === reminderId && (reminderId !== null || stored.title === title),
    );
    return storedIndex < 0 ? storedJobs.length : storedIndex;
  }

  return [...jobs].sort((first, second) => getPosition(first) - getPosition(second));
}

/** Returns the distinct expense categories of `jobs`. A job without a reminder counts under Service. */
export function listJobCategories(jobs: ServiceJob[], reminders: Reminder[]): ExpenseCategory[] {
  const categories = jobs.map(
    ({ reminderId }) => reminders.find(({ id }) => id === reminderId)?.expenseCategory ?? 'service',
  );
  return [...new Set(categories)];
}

/** Returns the category that `jobs` have in common, or null when they differ and the owner has to choose. */
export function findCommonCategory(jobs: ServiceJob[], reminders: Reminder[]): ExpenseCategory | null {
  const [category = 'service', ...otherCategories] = listJobCategories(jobs, reminders);
  return otherCategories.length === 0 ? category : null;
}

/** Returns whether a selected reminder, or one that the form will create, repeats by distance. */
export function repeatsByDistance(selection: JobSelection, reminders: Reminder[]): boolean {
  const selectedIds = listSelectedJobs(selection, reminders).map(({ reminderId }) => reminderId);
  return (
    reminders.some(({ id, repeatDistance }) => repeatDistance !== null && selectedIds.includes(id)) ||
    selection.typedJobs.some(
      ({ createsReminder, repeatDistance }) => createsReminder && repeatDistance.trim() !== '',
    )
  );
}
