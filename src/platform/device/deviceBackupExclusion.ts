import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { BackupExclusion } from '../backupExclusion';

export const deviceBackupExclusion: BackupExclusion = {
  excludeDirectory: async (directoryUri) => {
    // Android's exclusion is static: plugins/withPhotoBackupRules.js generates it.
    if (Platform.OS !== 'ios') return;
    await requireNativeModule<BackupExclusion>('BackupExclusion').excludeDirectory(directoryUri);
  },
};
