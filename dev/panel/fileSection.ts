import type { BrowserImagePicker } from '../browser/browserFileTransfer';
import type { FakeFileStore } from '../fakes/FakeFileStore';
import type { PanelSection } from './panelSections';

export function createFileSection(fileStore: FakeFileStore, imagePicker: BrowserImagePicker): PanelSection {
  return {
    title: 'Camera and files',
    actions: [
      { label: 'Deny camera', runAction: () => imagePicker.setCameraAllowed(false) },
      { label: 'Allow camera', runAction: () => imagePicker.setCameraAllowed(true) },
      { label: 'Fill storage', runAction: () => fileStore.setStorageFull(true) },
      { label: 'Free storage', runAction: () => fileStore.setStorageFull(false) },
    ],
  };
}
