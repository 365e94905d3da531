import { z } from 'zod';
import { attachmentsSchema, PICK_PURPOSES } from '../../domain/attachments/attachment';

// This is a separate module so that a launch without a draft does not evaluate zod.
export const formDraftSchema = z.object({
  routeName: z.string(),
  routeParams: z.looseObject({}),
  fields: z.looseObject({ attachments: attachmentsSchema.optional() }),
  purpose: z.enum(PICK_PURPOSES),
});
