import type { CalendarDate } from '../../src/domain/common/calendarDate';
import type { DocumentPicker, PickedFile } from '../../src/platform/documentPicker';
import type { ImagePicker, ImagePickResult, ImageSource, PickedImage } from '../../src/platform/imagePicker';
import type { FakeFileStore } from './FakeFileStore';

function createCacheCopy(fileStore: FakeFileStore, name: string, bytes: Uint8Array): string {
  const uri = fileStore.getCacheUri(`picked/${name}`);
  fileStore.files.set(uri, bytes);
  return uri;
}

export class FakeDatePicker {
  readonly kind = 'dialog';
  /** Null cancels the dialog. */
  nextDate: CalendarDate | null = null;

  async pickDate(): Promise<CalendarDate | null> {
    return this.nextDate;
  }
}

export class FakeImagePicker implements ImagePicker {
  /** Null cancels the picker. */
  nextImageBytes: Uint8Array | null = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  /** The image that `takePendingImage` returns once. */
  pendingImageBytes: Uint8Array | null = null;
  isCameraAllowed = true;
  private pickCount = 0;

  constructor(private readonly fileStore: FakeFileStore) {}

  async pickImage(source: ImageSource): Promise<ImagePickResult> {
    if (source === 'camera' && !this.isCameraAllowed) return { status: 'permissionDenied' };
    if (!this.nextImageBytes) return { status: 'cancelled' };
    this.pickCount += 1;
    return {
      status: 'picked',
      uri: createCacheCopy(this.fileStore, `${this.pickCount}.heic`, this.nextImageBytes),
    };
  }

  async takePendingImage(): Promise<PickedImage | null> {
    const bytes = this.pendingImageBytes;
    this.pendingImageBytes = null;
    return bytes && { uri: createCacheCopy(this.fileStore, 'pending.jpg', bytes) };
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Null cancels the picker. */
  nextFile: { name: string; bytes: Uint8Array } | null = null;

  constructor(private readonly fileStore: FakeFileStore) {}

  async pickFile(): Promise<PickedFile | null> {
    if (!this.nextFile) return null;
    const { name, bytes } = this.nextFile;
    return { name, uri: createCacheCopy(this.fileStore, name, bytes) };
  }
}
