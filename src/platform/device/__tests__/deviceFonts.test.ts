import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { readDeviceFont } from '../deviceFonts';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ bytes: async () => Uint8Array.of(1) })) }));

it('reads the local file of the bundled asset', async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///cache/font.ttf' }) });

  expect(await readDeviceFont('bold')).toEqual(Uint8Array.of(1));
  expect(File).toHaveBeenCalledWith('file:///cache/font.ttf');
});
