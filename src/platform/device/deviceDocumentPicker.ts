import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { PICKED_FILE_DIRECTORY, type DocumentPicker, type PickedFile } from '../documentPicker';

async function copyToCache({ uri, name }: PickedFile): Promise<string> {
  const extension = /\.\w+$/.exec(name)?.[0] ?? '';
  const copy = new File(Paths.cache, PICKED_FILE_DIRECTORY, randomUUID() + extension);
  copy.parentDirectory.create({ idempotent: true });
  try {
    // `File.copy` can write an empty file when the provider streams through a pipe; `copyAsync` reads to the end.
    await copyAsync({ from: uri, to: copy.uri });
    return copy.uri;
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
}

export const deviceDocumentPicker: DocumentPicker = {
  pickFile: async (mimeType) => {
    // On Android the picker copies on the main thread, which a large archive blocks until the system ends the app.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory });
    const asset = assets?.[0];
    if (!asset) return null;
    return { uri: copyToCacheDirectory ? asset.uri : await copyToCache(asset), name: asset.name };
  },
};
