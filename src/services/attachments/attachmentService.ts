import { trackDeletedPaths } from '../../db/attachments/attachmentRepository';
import type { SqlWriter } from '../../db/database';
import { MEDIA_FORMATS, type Attachment } from '../../domain/attachments/attachment';
import { DRAFT_DIRECTORY, listFileNameWords, SHARED_FILE_DIRECTORY } from '../../domain/common/storedFiles';
import type { Adapters } from '../../platform/adapters';
import type { FileStore } from '../../platform/fileStore';
import type { Services } from '../services';
import { excludePhotosFromBackup } from './photoFiles';

export function getAttachmentUri(fileStore: FileStore, { filePath, isDraft }: Attachment): string {
  return isDraft
    ? fileStore.getCacheUri(`${DRAFT_DIRECTORY}/${filePath}`)
    : fileStore.getDocumentUri(filePath);
}

function getSharedCopyDirectory(filePath: string): string {
  return `${SHARED_FILE_DIRECTORY}/${filePath}`;
}

/** Also deletes the shared copies. A failure is only logged, because the next launch deletes unreferenced files. */
async function deleteStoredFiles({ fileStore, system }: Adapters, filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    await Promise.all([
      fileStore.deleteFile(fileStore.getDocumentUri(filePath)),
      fileStore.deleteDirectory(fileStore.getCacheUri(getSharedCopyDirectory(filePath))),
    ]).catch(system.logError);
  }
}

/** Returns the drafts among `attachments` that no earlier save of the same form has stored. */
async function listUnstoredDrafts({ fileStore }: Adapters, attachments: Attachment[]): Promise<Attachment[]> {
  const drafts = attachments.filter(({ isDraft }) => isDraft);
  const storedSizes = await Promise.all(
    drafts.map(({ filePath }) => fileStore.findFileSize(fileStore.getDocumentUri(filePath))),
  );
  return drafts.filter((_draft, index) => storedSizes[index] === null);
}

/**
 * Use it instead of `database.write` for an `operation` that can delete the owner of an attachment, also by a cascade.
 * After the commit it deletes the files of the attachments that no longer exist.
 */
export async function deleteWithAttachments<Result>(
  services: Services,
  operation: (sql: SqlWriter) => Promise<Result>,
): Promise<Result> {
  const { result, deletedPaths } = await services.database.write((sql) => trackDeletedPaths(sql, operation));
  await deleteStoredFiles(services, deletedPaths);
  return result;
}

/**
 * Use it instead of `database.write` for an `operation` that passes `attachments` to `replaceAttachments`. It copies
 * the newly picked files before the transaction, and deletes the removed ones after the commit. A failure leaves the
 * stored files and the form's drafts as they were, so the form can be saved again.
 */
export async function writeWithAttachments<Result>(
  services: Services,
  attachments: Attachment[] | undefined,
  operation: (sql: SqlWriter) => Promise<Result>,
): Promise<Result> {
  const { fileStore } = services;
  const drafts = await listUnstoredDrafts(services, attachments ?? []);
  if (drafts.length > 0) await excludePhotosFromBackup(services);
  try {
    for (const draft of drafts) {
      await fileStore.copyFile(getAttachmentUri(fileStore, draft), fileStore.getDocumentUri(draft.filePath));
    }
    return await deleteWithAttachments(services, operation);
  } catch (error) {
    await deleteStoredFiles(
      services,
      drafts.map(({ filePath }) => filePath),
    );
    throw error;
  }
}

/** Opens the share sheet for a copy of the file that is named after `title`. */
export async function shareAttachment(
  { fileSharer, fileStore }: Adapters,
  attachment: Attachment,
  title: string,
): Promise<void> {
  const { extension, mimeType } = MEDIA_FORMATS[attachment.mediaType];
  const fileName = `${listFileNameWords(title).join('-') || 'document'}.${extension}`;
  const copyUri = fileStore.getCacheUri(`${getSharedCopyDirectory(attachment.filePath)}/${fileName}`);
  await fileStore.copyFile(getAttachmentUri(fileStore, attachment), copyUri);
  await fileSharer.shareFile(copyUri, mimeType);
}
