import { z } from 'zod';
import { attachmentsSchema, type Attachment } from '../attachments/attachment';
import type { CalendarDate } from '../common/calendarDate';
import {
  allowBlank,
  createAmountSchema,
  createDependentSchema,
  createNameSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  noteSchema,
  odometerSchema,
} from '../common/fieldSchemas';
import type { Formatter } from '../common/formatter';
import type { CurrencyCode } from '../common/money';
import type { Region } from '../common/region';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../expenses/expense';
import type { Vehicle } from '../vehicles/vehicle';
import type { Repeat } from './jobPreview';
import {
  findCommonCategory,
  listSelectedJobs,
  toJobSelection,
  type JobSelection,
  type SelectedJob,
  type TypedJobFields,
} from './jobSelection';
import type { Reminder } from './reminder';
import { REPEAT_FIELDS } from './reminderForm';
import type { ServiceJob, ServiceVisit } from './serviceRecord';

export interface RecordFields extends JobSelection {
  vehicleId: string;
  date: CalendarDate;
  odometer: string;
  cost: string;
  currency: CurrencyCode;
  /** Null until the owner chooses one. The category then follows the jobs. */
  category: ExpenseCategory | null;
  workshop: string;
  notes: string;
  attachments: Attachment[];
}

interface EnteredJob extends ServiceJob {
  /** The repeat of the reminder to create for this job. */
  repeat: Repeat | null;
}

export interface RecordDetails extends Pick<
  ServiceVisit,
  'vehicleId' | 'date' | 'odometer' | 'cost' | 'workshop' | 'notes'
> {
  jobs: EnteredJob[];
  /** Null when the jobs' categories differ and the owner has chosen none. */
  category: ExpenseCategory | null;
  attachments: Attachment[];
}

export interface RecordFormContext {
  /** The reminders that can be selected, in display order. */
  reminders: Reminder[];
  /** Null for a new record. */
  storedVisit: ServiceVisit | null;
}

const ZERO_AMOUNT_PATTERN = /^\s*0+([.,]0*)?\s*$/;

const typedJobSchema = z.object({
  title: createTextSchema(MAX_NAME_LENGTH),
  unlinkedTitle: z.string().nullable(),
  createsReminder: z.boolean(),
  repeatMonths: z.string(),
  repeatDistance: z.string(),
});

export const jobRepeatSchema = z
  .object(REPEAT_FIELDS)
  .refine(({ repeatMonths, repeatDistance }) => repeatMonths !== null || repeatDistance !== null, {
    path: ['repeatMonths'],
    message: 'Enter months, a distance or both.',
  });

/** A stored record without jobs can become any expense. A job's cost is never a fill. */
export function listSelectableCategories(jobCount: number, isStored: boolean): ExpenseCategory[] {
  if (jobCount > 0) return EXPENSE_CATEGORIES.filter((category) => category !== 'fuel');
  return isStored ? [...EXPENSE_CATEGORIES] : ['service'];
}

/** Returns `chosenCategory` if it is selectable, otherwise the one that `jobs` have in common, if any. */
export function findRecordCategory(
  chosenCategory: ExpenseCategory | null,
  jobs: ServiceJob[],
  { reminders, storedVisit }: RecordFormContext,
): ExpenseCategory | null {
  const categories = listSelectableCategories(jobs.length, storedVisit !== null);
  return categories.find((category) => category === chosenCategory) ?? findCommonCategory(jobs, reminders);
}

/** The repeat is validated only while its fields are visible. */
function parseJob(
  { typedIndex, canCreateReminder, ...job }: SelectedJob,
  typedJobs: TypedJobFields[],
  context: z.RefinementCtx,
): EnteredJob {
  if (!canCreateReminder || typedIndex === null || !typedJobs[typedIndex]?.createsReminder)
    return { ...job, repeat: null };
  const { data: repeat = null, error } = jobRepeatSchema.safeParse(typedJobs[typedIndex]);
  for (const { path, message } of error?.issues ?? [])
    context.addIssue({ code: 'custom', path: ['typedJobs', typedIndex, ...path], message });
  return { ...job, repeat };
}

function createDetailsSchema(
  region: Region,
  currency: CurrencyCode,
  formContext: RecordFormContext,
): z.ZodType<RecordDetails> {
  return z
    .object({
      reminderIds: z.array(z.string()),
      linkedJobs: z.array(
        z.object({ reminderId: z.string(), title: createNameSchema('Enter what was done.') }),
      ),
      typedJobs: z.array(typedJobSchema),
      vehicleId: z.string(),
      date: z.iso.date(),
      odometer: allowBlank(odometerSchema),
      // A cost of 0, as for a recall repair, means that there is no expense.
      cost: z
        .string()
        .transform((text) => text.replace(ZERO_AMOUNT_PATTERN, ''))
        .pipe(allowBlank(createAmountSchema(region, currency))),
      category: z.enum(EXPENSE_CATEGORIES).nullable(),
      workshop: allowBlank(createTextSchema(MAX_NAME_LENGTH)),
      notes: noteSchema,
      attachments: attachmentsSchema,
    })
    .transform(({ reminderIds, linkedJobs, typedJobs, cost: amountHundredths, ...details }, context) => {
      const jobs = listSelectedJobs({ reminderIds, linkedJobs, typedJobs }, formContext.reminders).map(
        (job) => parseJob(job, typedJobs, context),
      );
      const category = findRecordCategory(details.category, jobs, formContext);
      const cost = amountHundredths === null ? null : { amountHundredths, currency };
      if (!cost && jobs.length === 0)
        context.addIssue({
          code: 'custom',
          path: ['cost'],
          message: 'Enter a cost, or choose what was done.',
        });
      return { ...details, jobs, cost, category };
    });
}

export function createRecordSchema(
  region: Region,
  formContext: RecordFormContext,
): z.ZodType<RecordDetails, RecordFields> {
  return createDependentSchema(({ currency }: RecordFields) =>
    createDetailsSchema(region, currency, formContext),
  );
}

export function toRecordFields(
  visit: ServiceVisit,
  { vehicle, reminders, attachments }: { vehicle: Vehicle; reminders: Reminder[]; attachments: Attachment[] },
  { formatAmountInput, formatNumberInput }: Formatter,
): RecordFields {
  const { vehicleId, date, jobs, cost, category } = visit;
  const commonCategory = findCommonCategory(jobs, reminders);
  // For jobs of different categories, the form asks only when there is a cost.
  const isCategoryChosen = commonCategory === null ? cost !== null : category !== commonCategory;
  return {
    ...toJobSelection(jobs),
    vehicleId,
    date,
    odometer: formatNumberInput(visit.odometer),
    cost: cost ? formatAmountInput(cost) : '',
    currency: cost?.currency ?? vehicle.currency,
    category: isCategoryChosen ? category : null,
    workshop: visit.workshop ?? '',
    notes: visit.notes ?? '',
    attachments,
  };
}
