import type { Region } from '../domain/common/region';
import type { FontWeight } from '../domain/report/printableText';
import type { AudioRoute } from './audioRoute';
import type { BackupExclusion } from './backupExclusion';
import type { ChatClient } from './chatClient';
import type { DatePicker } from './datePicker';
import type { Display } from './display';
import type { DocumentPicker } from './documentPicker';
import type { FileSharer } from './fileSharer';
import type { FileStore } from './fileStore';
import type { ImagePicker } from './imagePicker';
import type { NotificationScheduler } from './notificationScheduler';
import type { PdfViewer } from './pdfViewer';
import type { PhotoEncoder } from './photoEncoder';
import type { SoundPlayer } from './soundPlayer';
import type { SqlConnection } from './sqlConnection';
import type { System } from './system';
import type { TextRecognizer } from './textRecognizer';

export interface Clock {
  getNow: () => Date;
}

/** Everything that accesses the device or the network. The entry point passes it to `App`. */
export interface Adapters {
  audioRoute: AudioRoute;
  backupExclusion: BackupExclusion;
  /** Null in a build that names no chat server. */
  chatClient: ChatClient | null;
  clock: Clock;
  datePicker: DatePicker;
  display: Display;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  fileStore: FileStore;
  generateId: () => string;
  imagePicker: ImagePicker;
  notificationScheduler: NotificationScheduler;
  /** Opens a new, empty database that is discarded when its connection closes. */
  openInMemoryConnection: () => Promise<SqlConnection>;
  openSqlConnection: () => Promise<SqlConnection>;
  pdfViewer: PdfViewer;
  photoEncoder: PhotoEncoder;
  /** Returns the bundled TrueType file of the app's font. */
  readFont: (weight: FontWeight) => Promise<Uint8Array>;
  region: Region;
  soundPlayer: SoundPlayer;
  system: System;
  textRecognizer: TextRecognizer;
}
