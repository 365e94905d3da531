import { getDocumentAsync } from 'expo-document-picker';
import { deviceDocumentPicker } from '../deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns a copy in the cache directory, with the original name', async () => {
  const file = { uri: 'file:///cache/DocumentPicker/1.zip', name: 'dashkeep.zip' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });

  expect(await deviceDocumentPicker.pickFile('*/*')).toEqual(file);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickFile('*/*')).toBeNull();
});
