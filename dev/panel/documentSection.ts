import { listDocuments } from '../../src/db/documentRepository';
import { getSettings } from '../../src/db/settingsRepository';
import { PHOTO_DIRECTORY } from '../../src/domain/storedFiles';
import type { Adapters } from '../../src/platform/adapters';
import { addDocument } from '../../src/services/documents/documentService';
import { startServices } from '../../src/services/startServices';
import type { PanelSection } from './panelSections';

const FULL_GRID_COUNT = 500;

/** Copies the active vehicle's newest document until the vehicle has `FULL_GRID_COUNT` documents. */
async function fillDocumentGrid(adapters: Adapters): Promise<string | void> {
  const services = await startServices(adapters);
  const documents = await services.database.read(async (sql) =>
    listDocuments(sql, (await getSettings(sql)).activeVehicleId ?? ''),
  );
  if (!documents[0]) return 'Add a document first.';

  const { vehicleId, type, filePath } = documents[0];
  const photoUri = adapters.fileStore.getDocumentUri(filePath);
  for (let count = documents.length + 1; count <= FULL_GRID_COUNT; count += 1)
    await addDocument(services, vehicleId, { title: `Document ${count}`, type, expiryDate: null, photoUri });
}

export function createDocumentSection(adapters: Adapters): PanelSection {
  const { fileStore } = adapters;
  return {
    title: 'Documents',
    actions: [
      {
        label: `Fill to ${FULL_GRID_COUNT} documents`,
        runAction: () => fillDocumentGrid(adapters),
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
