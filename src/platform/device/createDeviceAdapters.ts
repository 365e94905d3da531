import { randomUUID } from 'expo-crypto';
import type { Adapters } from '../adapters';
import { deviceDatePicker } from './deviceDatePicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceFileStore } from './deviceFileStore';
import { deviceImagePicker } from './deviceImagePicker';
import { createDeviceNotificationScheduler } from './deviceNotificationScheduler';
import { getDeviceRegion } from './deviceRegion';
import { deviceSystem } from './deviceSystem';
import { openSqlConnection } from './openSqlConnection';

export function createDeviceAdapters(): Adapters {
  return {
    clock: { getNow: () => new Date() },
    datePicker: deviceDatePicker,
    documentPicker: deviceDocumentPicker,
    fileSharer: deviceFileSharer,
    fileStore: deviceFileStore,
    generateId: randomUUID,
    imagePicker: deviceImagePicker,
    notificationScheduler: createDeviceNotificationScheduler(),
    openSqlConnection,
    region: getDeviceRegion(),
    system: deviceSystem,
  };
}
