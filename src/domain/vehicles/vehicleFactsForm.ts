import { z } from 'zod';
import { createTextSchema } from '../common/fieldSchemas';
import type { FactSuggestion, VehicleFact } from './vehicleFacts';

const MAX_LABEL_LENGTH = 40;
const MAX_VALUE_LENGTH = 200;

const factRowSchema = z
  .object({
    label: createTextSchema(MAX_LABEL_LENGTH),
    value: createTextSchema(MAX_VALUE_LENGTH),
    /** A suggested row has a fixed label, and may stay without a value. */
    isSuggested: z.boolean(),
  })
  .refine(({ label, value }) => label !== '' || value === '', { path: ['label'], message: 'Enter a name.' })
  .refine(({ label, value, isSuggested }) => isSuggested || value !== '' || label === '', {
    path: ['value'],
    message: 'Enter a value, or remove this detail.',
  });

/** Its output omits the rows without a value. */
export const vehicleFactsSchema = z.object({ rows: z.array(factRowSchema) }).transform(({ rows }) => ({
  facts: rows.filter(({ value }) => value !== '').map(({ label, value }): VehicleFact => ({ label, value })),
}));

export type VehicleFactsFields = z.input<typeof vehicleFactsSchema>;

/** Returns a row for each of `facts`, followed by a blank row for each unused suggestion. */
export function createFactsFields(facts: VehicleFact[], suggestions: FactSuggestion[]): VehicleFactsFields {
  const suggestedLabels = suggestions.map(({ label }) => label);
  const blankFacts = suggestedLabels
    .filter((label) => !facts.some((fact) => fact.label === label))
    .map((label) => ({ label, value: '' }));
  return {
    rows: [...facts, ...blankFacts].map((fact) => ({
      ...fact,
      isSuggested: suggestedLabels.includes(fact.label),
    })),
  };
}
