import { listVehicleHistories } from '../../db/history/historyQuery';
import { getSettings } from '../../db/settings/settingsRepository';
import { assertFileSize } from '../../importer/importError';
import { createPreviewer, type Previewer } from '../../importer/importPreview';
import { readSourceFiles } from '../../importer/readSourceFiles';
import type { TaskMonitor } from '../../lib/taskMonitor';
import { getToday, type Services } from '../services';

/** Resolves to null when the picker is cancelled, and rejects with `ImportError` when the file is too large. */
export async function pickImportFile({
  documentPicker,
  fileStore,
  system,
}: Services): Promise<{ fileName: string; bytes: Uint8Array } | null> {
  // Android providers report many different MIME types for CSV.
  const pickedFile = await documentPicker.pickFile('*/*');
  if (!pickedFile) return null;
  try {
    assertFileSize((await fileStore.findFileSize(pickedFile.uri)) ?? 0);
    return { fileName: pickedFile.name, bytes: await fileStore.readBytes(pickedFile.uri) };
  } finally {
    await fileStore.deleteFile(pickedFile.uri).catch(system.logError);
  }
}

/** Reads `bytes` and the stored histories that they are compared with. Rejects with `ImportError` for a refused file. */
export async function openImportFile(
  services: Services,
  bytes: Uint8Array,
  monitor: TaskMonitor,
): Promise<Previewer> {
  const files = await readSourceFiles(bytes, monitor);
  const context = await services.database.read(async (sql) => ({
    histories: await listVehicleHistories(sql),
    settings: await getSettings(sql),
    today: getToday(services),
  }));
  return createPreviewer(files, context);
}
