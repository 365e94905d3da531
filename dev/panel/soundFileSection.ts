import { SOUND_DIRECTORY } from '../../src/domain/common/storedFiles';
import type { FileStore } from '../../src/platform/fileStore';
import type { PanelSection } from './panelSections';

export function createSoundFileSection(fileStore: FileStore): PanelSection {
  const directoryUri = fileStore.getDocumentUri(SOUND_DIRECTORY);

  async function corruptFiles(): Promise<void> {
    for (const fileName of await fileStore.listFileNames(directoryUri)) {
      await fileStore.writeBytes(`${directoryUri}/${fileName}`, new Uint8Array(100));
    }
  }

  return {
    title: 'Imported sound',
    actions: [
      { label: 'Corrupt imported sound', runAction: corruptFiles },
      { label: 'Delete imported sound', runAction: () => fileStore.deleteDirectory(directoryUri) },
    ],
  };
}
