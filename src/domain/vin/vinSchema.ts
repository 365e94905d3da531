import { z } from 'zod';
import { findVinError, normalizeVin } from './vinFormat';

export const vinSchema: z.ZodType<string, string> = z
  .string()
  .transform(normalizeVin)
  .superRefine((vin, context) => {
    const message = findVinError(vin);
    if (message) context.addIssue({ code: 'custom', message });
  });
