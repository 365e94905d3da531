import { MEDIA_FORMATS, type Attachment } from '../../domain/attachments/attachment';
import { createTimeSlicer, type TaskMonitor } from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import type { FileStore } from '../../platform/fileStore';
import { inspectPdf } from '../attachments/inspectPdf';
import { listRecoveredPaths } from '../common/storedFiles';
import { getToday, type Services } from '../services';
import { ZIP_MIME_TYPE, zipStoredFiles } from './sharedZipFile';

export function getMediaType(filePath: string): Attachment['mediaType'] {
  return filePath.endsWith(`.${MEDIA_FORMATS.pdf.extension}`) ? 'pdf' : 'photo';
}

/** A PDF that can no longer be parsed counts as one page, so that the owner can still share or delete it. */
async function countPages(fileStore: FileStore, filePath: string): Promise<number> {
  if (getMediaType(filePath) === 'photo') return 1;
  const inspection = await inspectPdf(await fileStore.readBytes(fileStore.getDocumentUri(filePath)));
  return 'pageCount' in inspection ? inspection.pageCount : 1;
}

/** Returns an attachment for a recovered file. Saving it in a form references the file where it is. */
export async function createRecoveredAttachment(
  { clock, fileStore, generateId }: Adapters,
  filePath: string,
): Promise<Attachment> {
  return {
    id: generateId(),
    filePath,
    mediaType: getMediaType(filePath),
    pageCount: await countPages(fileStore, filePath),
    createdAt: clock.getNow().toISOString(),
    isDraft: false,
  };
}

/** Shares all recovered photos and PDFs as one ZIP file. */
export async function shareRecoveredPhotos(services: Services, monitor: TaskMonitor): Promise<void> {
  const { database, fileSharer, fileStore } = services;
  const paths = await database.read((sql) => listRecoveredPaths(fileStore, sql));
  const { uri } = await zipStoredFiles(
    fileStore,
    `dashkeep-photos-${getToday(services)}.zip`,
    paths,
    monitor,
  );
  await fileSharer.shareFile(uri, ZIP_MIME_TYPE);
}

/** Deletes those `paths` that still have no row. It runs as a write, so that the screens that count them reload. */
export function deleteRecoveredPhotos({ database, fileStore }: Services, paths: string[]): Promise<void> {
  return database.write(async (sql) => {
    const recoveredPaths = new Set(await listRecoveredPaths(fileStore, sql));
    const yieldIfDue = createTimeSlicer();
    for (const path of paths) {
      if (recoveredPaths.has(path)) await fileStore.deleteFile(fileStore.getDocumentUri(path));
      await yieldIfDue();
    }
  });
}
