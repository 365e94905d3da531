import { z } from 'zod';
import { createNameSchema } from '../common/fieldSchemas';

export const checklistItemSchema = z.object({ label: createNameSchema('Enter what to check.') });
