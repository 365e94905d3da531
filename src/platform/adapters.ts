import type { Region } from '../domain/region';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSharer } from './fileSharer';
import type { FileStore } from './fileStore';
import type { ImagePicker } from './imagePicker';
import type { NotificationScheduler } from './notificationScheduler';
import type { SqlConnection } from './sqlConnection';
import type { System } from './system';

export interface Clock {
  getNow: () => Date;
}

/** Everything that accesses the device or the network. The entry point passes it to `App`. */
export interface Adapters {
  clock: Clock;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  fileStore: FileStore;
  generateId: () => string;
  imagePicker: ImagePicker;
  notificationScheduler: NotificationScheduler;
  openSqlConnection: () => Promise<SqlConnection>;
  region: Region;
  system: System;
}
