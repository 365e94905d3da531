import { z } from 'zod';
import type { CalendarDate } from '../common/calendarDate';
import { allowBlank, odometerSchema } from '../common/fieldSchemas';
import type { ReminderDetails } from '../maintenance/reminder';
import type { Completion } from '../maintenance/rollReminderForward';
import type { OfferedPreset, PlanOffer } from './planOffer';
import { createRenewalDetails, createServiceDetails } from './presetReminders';
import type { PresetId } from './presets';

/** When a job was last done: at the last service, as the service history has it, at another time, or unknown. */
export type LastDoneAnswer = 'lastService' | 'history' | 'custom' | 'unknown';

interface CompletionFields {
  date: CalendarDate | null;
  odometer: string;
}

/** `date` and `odometer` belong to the `custom` answer. A renewal can be selected only with a `dueDate`. */
interface PlanRowFields extends CompletionFields {
  isSelected: boolean;
  answer: LastDoneAnswer;
  dueDate: CalendarDate | null;
}

export interface PlanFields {
  lastService: CompletionFields;
  isLastServiceUnknown: boolean;
  /** Has a key for each offered preset. */
  rows: Record<PresetId, PlanRowFields>;
}

export interface Plan {
  reminders: ReminderDetails[];
  /** The highest of the typed readings that `reminders` count from, or 0 without one. */
  maxTypedOdometer: number;
}

const optionalOdometerSchema = allowBlank(odometerSchema);

function getInitialAnswer({ loggedJob, isRoutine }: OfferedPreset): LastDoneAnswer {
  if (loggedJob) return 'history';
  return isRoutine ? 'lastService' : 'unknown';
}

export function toPlanFields({ presets }: PlanOffer): PlanFields {
  const rows = presets.map((preset): [string, PlanRowFields] => [
    preset.id,
    {
      isSelected: preset.isPreselected ?? false,
      answer: getInitialAnswer(preset),
      date: null,
      odometer: '',
      dueDate: null,
    },
  ]);
  return {
    lastService: { date: null, odometer: '' },
    isLastServiceUnknown: false,
    rows: Object.fromEntries(rows) as PlanFields['rows'],
  };
}

/** Returns a schema that validates only the fields on which a selected row depends. */
export function createPlanSchema(
  { vehicle, presets }: PlanOffer,
  today: CalendarDate,
): z.ZodType<Plan, PlanFields> {
  return z.custom<PlanFields>().transform(({ lastService, isLastServiceUnknown, rows }, context) => {
    const plan: Plan = { reminders: [], maxTypedOdometer: 0 };

    function addIssue(path: string[], message: string | undefined): void {
      context.addIssue({ code: 'custom', path, message });
    }

    function parseCompletion({ date, odometer: text }: CompletionFields, path: string[]): Completion | null {
      const { data: odometer = null, error } = optionalOdometerSchema.safeParse(text);
      if (error) addIssue([...path, 'odometer'], error.issues[0]?.message);
      if (date === null) addIssue([...path, 'date'], 'Choose a month.');
      plan.maxTypedOdometer = Math.max(plan.maxTypedOdometer, odometer ?? 0);
      return date === null ? null : { date, odometer };
    }

    function findLastCompletion(preset: OfferedPreset, row: PlanRowFields): Completion | null {
      if (row.answer === 'history') return preset.loggedJob;
      if (row.answer === 'custom') return parseCompletion(row, ['rows', preset.id]);
      if (row.answer === 'unknown' || isLastServiceUnknown) return null;
      return parseCompletion(lastService, ['lastService']);
    }

    const unit = vehicle.odometerUnit;
    for (const preset of presets) {
      const row = rows[preset.id];
      if (!row?.isSelected) continue;
      if (!preset.renewal) {
        plan.reminders.push(createServiceDetails(preset, unit, findLastCompletion(preset, row), today));
      } else if (row.dueDate) {
        plan.reminders.push(createRenewalDetails(preset, unit, row.dueDate));
      }
    }
    return plan;
  });
}
