import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../documentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  pickFile: async (mimeType) => {
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
