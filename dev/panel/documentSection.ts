import { listDocuments } from '../../src/db/documents/documentRepository';
import { insertRows } from '../../src/db/rows';
import { getSettings } from '../../src/db/settings/settingsRepository';
import { PHOTO_DIRECTORY } from '../../src/domain/common/storedFiles';
import type { Adapters } from '../../src/platform/adapters';
import type { Services } from '../../src/services/services';
import { runWithServices } from '../runWithServices';
import type { PanelSection } from './panelSections';

const FULL_GRID_COUNT = 500;

/** Copies the active vehicle's newest document until the vehicle has `FULL_GRID_COUNT` documents. */
async function fillDocumentGrid({ database, fileStore, generateId }: Services): Promise<string | void> {
  const documents = await database.read(async (sql) =>
    listDocuments(sql, (await getSettings(sql)).activeVehicleId ?? ''),
  );
  const [original] = documents;
  if (!original) return 'Add a document first.';

  const copies = Array.from({ length: FULL_GRID_COUNT - documents.length }, (_, index) => ({
    ...original,
    id: generateId(),
    title: `Document ${documents.length + index + 1}`,
    filePath: `${PHOTO_DIRECTORY}/${generateId()}.jpg`,
    expiryDate: null,
    reminderId: null,
  }));
  const sourceUri = fileStore.getDocumentUri(original.filePath);
  await Promise.all(
    copies.map(({ filePath }) => fileStore.copyFile(sourceUri, fileStore.getDocumentUri(filePath))),
  );
  await database.write((sql) => insertRows(sql, 'documents', copies));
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
