import { z } from 'zod';
import {
  allowBlank,
  createAmountSchema,
  createNameSchema,
  findMinorUnitError,
  noteSchema,
  odometerSchema,
} from '../common/fieldSchemas';
import type { Region } from '../common/region';
import type { ServiceVisit } from './serviceRecord';

export interface RecordDetails extends Pick<ServiceVisit, 'date' | 'odometer' | 'notes' | 'cost'> {
  title: string;
}

export type RecordFields = Record<keyof RecordDetails | 'currency', string>;

const ZERO_AMOUNT_PATTERN = /^\s*0+([.,]0*)?\s*$/;

export function createRecordSchema(region: Region): z.ZodType<RecordDetails, RecordFields> {
  return z
    .object({
      title: createNameSchema('Enter what was done.'),
      date: z.iso.date(),
      odometer: allowBlank(odometerSchema),
      // A cost of 0, as for a recall repair, means that there is no expense.
      cost: z
        .string()
        .transform((text) => text.replace(ZERO_AMOUNT_PATTERN, ''))
        .pipe(allowBlank(createAmountSchema(region))),
      currency: z.string(),
      notes: noteSchema,
    })
    .transform(({ cost, currency, ...details }, context) => {
      if (cost === null) return { ...details, cost };
      const message = findMinorUnitError(cost, currency);
      if (message) context.addIssue({ code: 'custom', path: ['cost'], message });
      return { ...details, cost: { amountHundredths: cost, currency } };
    });
}
