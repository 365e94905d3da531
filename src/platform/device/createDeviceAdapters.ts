import { randomUUID } from 'expo-crypto';
import type { Adapters } from '../adapters';
import { createDeviceAudioRoute } from './deviceAudioRoute';
import { deviceBackupExclusion } from './deviceBackupExclusion';
import { createDeviceChatClient } from './deviceChatClient';
import { deviceDatePicker } from './deviceDatePicker';
import { deviceDisplay } from './deviceDisplay';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceFileStore } from './deviceFileStore';
import { readDeviceFont } from './deviceFonts';
import { deviceImagePicker } from './deviceImagePicker';
import { createDeviceNotificationScheduler } from './deviceNotificationScheduler';
import { devicePdfViewer } from './devicePdfViewer';
import { devicePhotoEncoder } from './devicePhotoEncoder';
import { getDeviceRegion } from './deviceRegion';
import { createDeviceSoundPlayer } from './deviceSoundPlayer';
import { deviceSystem } from './deviceSystem';
import { deviceTextRecognizer } from './deviceTextRecognizer';
import { openInMemoryConnection, openSqlConnection } from './openSqlConnection';

export function createDeviceAdapters(): Adapters {
  return {
    audioRoute: createDeviceAudioRoute(),
    backupExclusion: deviceBackupExclusion,
    chatClient: createDeviceChatClient(deviceSystem),
    clock: { getNow: () => new Date() },
    datePicker: deviceDatePicker,
    display: deviceDisplay,
    documentPicker: deviceDocumentPicker,
    fileSharer: deviceFileSharer,
    fileStore: deviceFileStore,
    generateId: randomUUID,
    imagePicker: deviceImagePicker,
    notificationScheduler: createDeviceNotificationScheduler(),
    openInMemoryConnection,
    openSqlConnection,
    pdfViewer: devicePdfViewer,
    photoEncoder: devicePhotoEncoder,
    readFont: readDeviceFont,
    region: getDeviceRegion(),
    soundPlayer: createDeviceSoundPlayer(),
    system: deviceSystem,
    textRecognizer: deviceTextRecognizer,
  };
}
