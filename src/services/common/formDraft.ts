import { strFromU8, strToU8 } from 'fflate';
import type { z } from 'zod';
import { DRAFT_DIRECTORY } from '../../domain/common/storedFiles';
import type { Adapters } from '../../platform/adapters';
import { formDraftSchema } from './formDraftSchema';

const DRAFT_FILE_PATH = `${DRAFT_DIRECTORY}/draft.json`;

/** The route and the unvalidated fields of a form that has opened a picker. */
export type FormDraft = z.infer<typeof formDraftSchema>;

/** Keeps `draft` in the cache while `task` runs, because Android may end the app while the picker is open. */
export async function runWithDraft<Result>(
  { fileStore, system }: Adapters,
  draft: FormDraft,
  task: () => Promise<Result>,
): Promise<Result> {
  const draftUri = fileStore.getCacheUri(DRAFT_FILE_PATH);
  try {
    await fileStore.writeBytes(draftUri, strToU8(JSON.stringify(draft)));
    return await task();
  } finally {
    await fileStore.deleteFile(draftUri).catch(system.logError);
  }
}

/** Returns, once, the draft of a `runWithDraft` call that did not finish. */
export async function takeDraft({ fileStore }: Adapters): Promise<FormDraft | null> {
  const draftUri = fileStore.getCacheUri(DRAFT_FILE_PATH);
  if ((await fileStore.findFileSize(draftUri)) === null) return null;
  const bytes = await fileStore.readBytes(draftUri);
  await fileStore.deleteFile(draftUri);
  return formDraftSchema.parse(JSON.parse(strFromU8(bytes)));
}
