import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { deviceBackupExclusion } from '../deviceBackupExclusion';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

it('passes the directory to the native module, which exists only on iOS', async () => {
  const excludeDirectory = jest.fn();
  requireNativeModule.mockReturnValue({ excludeDirectory });

  await deviceBackupExclusion.excludeDirectory('file:///Documents/photos');

  expect([...requireNativeModule.mock.calls, ...excludeDirectory.mock.calls]).toEqual(
    Platform.select({ ios: [['BackupExclusion'], ['file:///Documents/photos']], android: [] }),
  );
});
