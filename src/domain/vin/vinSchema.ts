import { z } from 'zod';

export const vinSchema: z.ZodType<string, string> = z
  .string()
  .transform((input) => input.replace(/\s/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-HJ-NPR-Z0-9]{17}$/, 'A VIN has 17 letters and digits, without I, O or Q.'));
