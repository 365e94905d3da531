import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { deviceDocumentPicker } from '../deviceDocumentPicker';
import { deviceFileStore } from '../deviceFileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));

function mockPickedFile(file) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
}

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickFile('*/*')).toBeNull();
});

if (Platform.OS === 'ios') {
  it('returns the copy that the picker made, with the original name', async () => {
    const file = { uri: 'file:///cache/DocumentPicker/1.zip', name: 'dashkeep.zip' };
    mockPickedFile(file);

    expect(await deviceDocumentPicker.pickFile('*/*')).toEqual(file);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });
} else {
  const CONTENT_URI = 'content://provider/document/7';
  const copyUri = deviceFileStore.getCacheUri('DocumentPicker/id.zip');

  beforeEach(() => mockPickedFile({ uri: CONTENT_URI, name: '../my #1.zip' }));

  it('does not let the picker copy on the main thread', async () => {
    await deviceDocumentPicker.pickFile('*/*');

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  it('copies the content to a generated name with the same extension', async () => {
    expect(await deviceDocumentPicker.pickFile('*/*')).toEqual({ uri: copyUri, name: '../my #1.zip' });
    expect(copyAsync).toHaveBeenLastCalledWith({ from: CONTENT_URI, to: copyUri });
  });

  it('deletes a partial copy', async () => {
    copyAsync.mockImplementationOnce(async ({ to }) => {
      new File(to).create();
      throw new Error('ENOSPC');
    });

    await expect(deviceDocumentPicker.pickFile('*/*')).rejects.toThrow('ENOSPC');

    expect(await deviceFileStore.findFileSize(copyUri)).toBeNull();
  });
}
