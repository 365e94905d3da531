import { getSoundSettings, updateSoundSettings } from '../../db/sound/soundRepository';
import { SHARED_FILE_DIRECTORY, SOUND_DIRECTORY } from '../../domain/common/storedFiles';
import {
  findDurationRejection,
  findSizeRejection,
  findTruncationRejection,
  getFileExtension,
  type SoundRejection,
} from '../../domain/sound/soundImport';
import { DEFAULT_SOUND_ID, getSelectedSoundId, type SoundSettings } from '../../domain/sound/soundSettings';
import type { PickedFile } from '../../platform/documentPicker';
import type { Services } from '../services';

export const SOUND_MIME_TYPE = 'audio/*';

/** Returns the duration in seconds, or null when the file at `uri` is missing or not playable. */
export async function findSoundDuration(
  { fileStore, soundPlayer }: Services,
  uri: string,
): Promise<number | null> {
  const source = fileStore.findMediaSource(uri);
  return source && soundPlayer.findDuration(source);
}

/** Saves `changes`, then deletes the file that they replace. */
async function replaceCustomFile(
  { database, fileStore, system }: Services,
  changes: Pick<SoundSettings, 'source' | 'filePath' | 'fileName'>,
): Promise<void> {
  const previousPath = await database.write(async (sql) => {
    const { filePath } = await getSoundSettings(sql);
    await updateSoundSettings(sql, changes);
    return filePath;
  });
  if (previousPath) await fileStore.deleteFile(fileStore.getDocumentUri(previousPath)).catch(system.logError);
}

/** Stores and selects `file`, or returns the cause of its rejection and changes nothing. */
export async function importCustomSound(
  services: Services,
  file: PickedFile,
): Promise<SoundRejection | null> {
  const { fileStore, generateId } = services;
  const rejection =
    findSizeRejection((await fileStore.findFileSize(file.uri)) ?? 0) ??
    findTruncationRejection(await fileStore.readBytes(file.uri)) ??
    findDurationRejection(await findSoundDuration(services, file.uri));
  if (rejection) {
    await fileStore.deleteFile(file.uri);
    return rejection;
  }

  const filePath = `${SOUND_DIRECTORY}/${generateId()}${getFileExtension(file.name)}`;
  await fileStore.moveFile(file.uri, fileStore.getDocumentUri(filePath));
  await replaceCustomFile(services, { source: 'custom', filePath, fileName: file.name });
  return null;
}

/** The built-in sound that was last selected becomes the selection. */
export function deleteCustomSound(services: Services): Promise<void> {
  return replaceCustomFile(services, { source: 'builtin', filePath: null, fileName: null });
}

/** Returns the file of the sound that a connection would play. */
async function getSelectedFile(services: Services): Promise<{ uri: string; extension: string }> {
  const { database, fileStore, soundPlayer } = services;
  const settings = await database.read(getSoundSettings);
  const soundId = getSelectedSoundId(settings);
  if (soundId === 'custom' && settings.filePath) {
    const uri = fileStore.getDocumentUri(settings.filePath);
    if (await findSoundDuration(services, uri)) return { uri, extension: getFileExtension(uri) };
  }
  const builtinId = soundId === 'custom' ? DEFAULT_SOUND_ID : soundId;
  return { uri: await soundPlayer.getBuiltinSoundUri(builtinId), extension: '.wav' };
}

export async function shareSelectedSound(services: Services): Promise<void> {
  const { fileSharer, fileStore } = services;
  const { uri, extension } = await getSelectedFile(services);
  const sharedUri = fileStore.getCacheUri(`${SHARED_FILE_DIRECTORY}/Dashkeep-sound${extension}`);
  await fileStore.copyFile(uri, sharedUri);
  await fileSharer.shareFile(sharedUri, SOUND_MIME_TYPE);
}
