import { strFromU8, strToU8 } from 'fflate';
import type { z } from 'zod';
import type { Adapters } from '../../platform/adapters';

/** Keeps `draft` in the cache while `task` runs, because Android may end the app while the picker is open. */
export async function runWithDraft<Result>(
  { fileStore, system }: Adapters,
  draftPath: string,
  draft: object,
  task: () => Promise<Result>,
): Promise<Result> {
  const draftUri = fileStore.getCacheUri(draftPath);
  try {
    await fileStore.writeBytes(draftUri, strToU8(JSON.stringify(draft)));
    return await task();
  } finally {
    await fileStore.deleteFile(draftUri).catch(system.logError);
  }
}

/** Returns, once, the draft of a `runWithDraft` call that did not finish. */
export async function takeDraft<Draft>(
  { fileStore }: Adapters,
  draftPath: string,
  schema: z.ZodType<Draft>,
): Promise<Draft | null> {
  const draftUri = fileStore.getCacheUri(draftPath);
  if ((await fileStore.findFileSize(draftUri)) === null) return null;
  const bytes = await fileStore.readBytes(draftUri);
  await fileStore.deleteFile(draftUri);
  return schema.parse(JSON.parse(strFromU8(bytes)));
}
