import { addPickedAttachment } from '../../domain/attachments/attachment';
import { DRAFT_DIRECTORY } from '../../domain/common/storedFiles';
import type { Adapters } from '../../platform/adapters';
import { PICKED_IMAGE_DIRECTORY } from '../../platform/imagePicker';
import { getAttachmentUri } from '../attachments/attachmentService';
import { takePendingPhoto, type PickResult } from '../attachments/draftAttachments';
import { takeDraft, type FormDraft } from './formDraft';

/** A draft with the result of its interrupted pick. `fields` already include `attachment`. */
export type RecoveredForm = FormDraft & PickResult;

async function deletePendingImage({ fileStore, imagePicker }: Adapters): Promise<void> {
  const pendingImage = await imagePicker.takePendingImage();
  if (pendingImage) await fileStore.deleteFile(pendingImage.uri);
}

function applyPickResult({ fileStore }: Adapters, draft: FormDraft, result: PickResult): RecoveredForm {
  if (!draft.fields.attachments) return draft;
  // The system may have purged the file of an earlier pick from the cache directory.
  const keptAttachments = draft.fields.attachments.filter(
    (attachment) => !attachment.isDraft || fileStore.findMediaSource(getAttachmentUri(fileStore, attachment)),
  );
  const attachments = result.attachment
    ? addPickedAttachment(keptAttachments, result.attachment, draft.purpose)
    : keptAttachments;
  return { ...draft, ...result, fields: { ...draft.fields, attachments } };
}

/**
 * Returns the form that was waiting for a picker when the app ended, with the photo taken meanwhile, and deletes
 * the other picked images. Call it at launch, before a picker can open.
 */
export async function recoverForm(adapters: Adapters): Promise<RecoveredForm | null> {
  const { fileStore, system } = adapters;
  try {
    const draft = await takeDraft(adapters);
    if (draft && draft.purpose !== 'scanVin')
      return applyPickResult(adapters, draft, await takePendingPhoto(adapters));

    await deletePendingImage(adapters).catch(system.logError);
    if (draft) return applyPickResult(adapters, draft, {});
    await fileStore.deleteDirectory(fileStore.getCacheUri(DRAFT_DIRECTORY));
    return null;
  } finally {
    await fileStore.deleteDirectory(fileStore.getCacheUri(PICKED_IMAGE_DIRECTORY)).catch(system.logError);
  }
}
