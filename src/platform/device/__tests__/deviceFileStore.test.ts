import { Paths } from 'expo-file-system';
import { deviceFileStore as fileStore } from '../deviceFileStore';

// jest-expo replaces the native module with the in-memory one that expo-file-system ships.

const BYTES = Uint8Array.of(1, 2, 3, 4);
const photoUri = fileStore.getDocumentUri('photos/1.jpg');
const cachedUri = fileStore.getCacheUri('shared/nested/1.jpg');

afterEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

it('creates the parent directories of a written file', async () => {
  await fileStore.writeBytes(cachedUri, BYTES);

  expect(await fileStore.readBytes(cachedUri)).toEqual(BYTES);
});

it('encodes the characters of a path that a URI reserves', () => {
  expect(fileStore.getCacheUri('a #1%.csv')).toBe(`${Paths.cache.uri}a%20%231%25.csv`);
});

it('finds an existing file', async () => {
  await fileStore.writeBytes(photoUri, BYTES);

  expect(await fileStore.findFileSize(photoUri)).toBe(4);
  expect(fileStore.findMediaSource(photoUri)).toEqual({ uri: photoUri });
});

it('returns null for a missing file', async () => {
  expect(await fileStore.findFileSize(photoUri)).toBeNull();
  expect(fileStore.findMediaSource(photoUri)).toBeNull();
});

it('lists files without subdirectories', async () => {
  await fileStore.writeBytes(cachedUri, BYTES);
  await fileStore.writeBytes(fileStore.getCacheUri('shared/2.zip'), BYTES);

  expect(await fileStore.listFileNames(fileStore.getCacheUri('shared'))).toEqual(['2.zip']);
});

it('lists no files in a missing directory', async () => {
  expect(await fileStore.listFileNames(fileStore.getCacheUri('shared'))).toEqual([]);
});

it.each([
  ['copyFile', 4],
  ['moveFile', null],
])('replaces the target in %s', async (functionName, expectedSourceSize) => {
  await fileStore.writeBytes(cachedUri, BYTES);
  await fileStore.writeBytes(photoUri, Uint8Array.of(9));

  await fileStore[functionName](cachedUri, photoUri);

  expect(await fileStore.readBytes(photoUri)).toEqual(BYTES);
  expect(await fileStore.findFileSize(cachedUri)).toBe(expectedSourceSize);
});

it.each(['deleteFile', 'deleteDirectory'])('ignores a missing path in %s', async (functionName) => {
  await expect(fileStore[functionName](fileStore.getCacheUri('missing'))).resolves.toBeUndefined();
});

it('deletes a directory recursively', async () => {
  await fileStore.writeBytes(cachedUri, BYTES);

  await fileStore.deleteDirectory(fileStore.getCacheUri('shared'));

  expect(Paths.cache.list()).toEqual([]);
});

it('clears the cache except for the copies of bundled assets', async () => {
  await fileStore.writeBytes(cachedUri, BYTES);
  await fileStore.writeBytes(fileStore.getCacheUri('ExponentAsset-1.wav'), BYTES);

  await fileStore.clearCache();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['ExponentAsset-1.wav']);
});

it('replaces a longer file with the chunks of a writer', async () => {
  await fileStore.writeBytes(cachedUri, BYTES);

  const writer = fileStore.openWriter(cachedUri);
  writer.writeBytes(Uint8Array.of(7));
  writer.writeBytes(Uint8Array.of(8));
  writer.close();

  expect(await fileStore.readBytes(cachedUri)).toEqual(Uint8Array.of(7, 8));
});

it('reads ranges in any order', async () => {
  await fileStore.writeBytes(photoUri, BYTES);

  const reader = fileStore.openReader(photoUri);

  expect([reader.readBytes(reader.size - 2, 2), reader.readBytes(0, 1)]).toEqual([
    Uint8Array.of(3, 4),
    Uint8Array.of(1),
  ]);
});
