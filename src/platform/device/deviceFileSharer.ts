import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../fileSharer';

export const deviceFileSharer: FileSharer = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
