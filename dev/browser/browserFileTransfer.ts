import type { DocumentPicker } from '../../src/platform/documentPicker';
import type { FileSharer } from '../../src/platform/fileSharer';
import type { ImagePicker, ImagePickResult, ImageSource, PickedImage } from '../../src/platform/imagePicker';
import type { BrowserFileStore } from './BrowserFileStore';

/** Opens the browser's file chooser for both sources, and copies the image into the file store. */
export class BrowserImagePicker implements ImagePicker {
  private isCameraAllowed = true;

  constructor(
    private readonly devicePicker: ImagePicker,
    private readonly fileStore: BrowserFileStore,
  ) {}

  setCameraAllowed(isAllowed: boolean): void {
    this.isCameraAllowed = isAllowed;
  }

  async pickImage(source: ImageSource): Promise<ImagePickResult> {
    if (source === 'camera' && !this.isCameraAllowed) return { status: 'permissionDenied' };
    const result = await this.devicePicker.pickImage('library');
    return result.status === 'picked'
      ? { ...result, uri: await this.fileStore.cacheUrlContent(result.uri) }
      : result;
  }

  async takePendingImage(): Promise<PickedImage | null> {
    return null;
  }
}

export function createBrowserDocumentPicker(
  devicePicker: DocumentPicker,
  fileStore: BrowserFileStore,
): DocumentPicker {
  return {
    pickFile: async (mimeType) => {
      const file = await devicePicker.pickFile(mimeType);
      return file && { ...file, uri: await fileStore.cacheUrlContent(file.uri) };
    },
  };
}

export function createDownloadSharer(fileStore: BrowserFileStore): FileSharer {
  return {
    shareFile: async (uri) => {
      const source = fileStore.findMediaSource(uri);
      if (!source) throw new Error(`No file exists at ${uri}`);
      const link = document.createElement('a');
      link.href = source.uri;
      link.download = uri.slice(uri.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
