import { listDocumentsWithAttachments, upsertDocument } from '../../src/db/documents/documentRepository';
import { getSettings } from '../../src/db/settings/settingsRepository';
import { MEDIA_FORMATS } from '../../src/domain/attachments/attachment';
import { PHOTO_DIRECTORY } from '../../src/domain/common/storedFiles';
import type { DocumentWithAttachments } from '../../src/domain/documents/document';
import type { Adapters } from '../../src/platform/adapters';
import type { Services } from '../../src/services/services';
import { runWithServices } from '../runWithServices';
import type { PanelSection } from './panelSections';

const FULL_GRID_COUNT = 500;

/** Copies the active vehicle's newest document until the vehicle has `FULL_GRID_COUNT` documents. */
async function fillDocumentGrid({ database, fileStore, generateId }: Services): Promise<string | void> {
  const documents = await database.read(async (sql) =>
    listDocumentsWithAttachments(sql, (await getSettings(sql)).activeVehicleId),
  );
  const [original] = documents;
  const attachment = original?.attachments[0];
  if (!original || !attachment) return 'Add a document first.';

  const copies: DocumentWithAttachments[] = [];
  for (let number = documents.length + 1; number <= FULL_GRID_COUNT; number += 1) {
    const id = generateId();
    const filePath = `${PHOTO_DIRECTORY}/${id}.${MEDIA_FORMATS[attachment.mediaType].extension}`;
    const attachments = [{ ...attachment, id, filePath }];
    copies.push({
      ...original,
      id,
      title: `Document ${number}`,
      expiryDate: null,
      reminderId: null,
      attachments,
    });
  }
  const sourceUri = fileStore.getDocumentUri(attachment.filePath);
  await Promise.all(
    copies
      .flatMap(({ attachments }) => attachments)
      .map(({ filePath }) => fileStore.copyFile(sourceUri, fileStore.getDocumentUri(filePath))),
  );
  await database.write(async (sql) => {
    for (const copy of copies) await upsertDocument(sql, copy);
  });
}

export function createDocumentSection(adapters: Adapters): PanelSection {
  const { fileStore } = adapters;
  return {
    title: 'Documents',
    actions: [
      {
        label: `Fill to ${FULL_GRID_COUNT} documents`,
        runAction: () => runWithServices(adapters, fillDocumentGrid),
        restartsApp: true,
      },
      {
        label: 'Delete photo files',
        runAction: () => fileStore.deleteDirectory(fileStore.getDocumentUri(PHOTO_DIRECTORY)),
        restartsApp: true,
      },
    ],
  };
}
