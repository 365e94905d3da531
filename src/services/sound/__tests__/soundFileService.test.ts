import { createFakeAudio } from '../../../../dev/fakes/FakeSoundPlayer';
import { createTestServices, type TestServices } from '../../../../testing/seeds';
import { getSoundSettings, updateSoundSettings } from '../../../db/sound/soundRepository';
import { getSelectedSoundId } from '../../../domain/sound/soundSettings';
import { deleteCustomSound, importCustomSound, shareSelectedSound } from '../soundFileService';

const MAX_BYTE_COUNT = 5 * 1024 * 1024;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function importFile(bytes: Uint8Array, name = 'Horn.mp3') {
  const uri = services.fileStore.getCacheUri('picked/file');
  await services.fileStore.writeBytes(uri, bytes);
  return importCustomSound(services, { uri, name });
}

function readSettings() {
  return services.database.read(getSoundSettings);
}

function listFileUris() {
  return [...services.fileStore.files.keys()];
}

async function shareSound() {
  await shareSelectedSound(services);
  const [{ uri, bytes }] = services.fileSharer.sharedFiles;
  return { fileName: uri.split('/').at(-1), content: new TextDecoder().decode(bytes).trim() };
}

it.each([
  ['exactly 5 MB', createFakeAudio(3, MAX_BYTE_COUNT)],
  ['exactly 10 s', createFakeAudio(10)],
  ['10 s plus encoder padding', createFakeAudio(10.03)],
])('imports and selects a file of %s', async (_description, bytes) => {
  await importFile(bytes);

  expect(await readSettings()).toMatchObject({ source: 'custom', fileName: 'Horn.mp3' });
});

describe.each([
  ['one byte over 5 MB', createFakeAudio(3, MAX_BYTE_COUNT + 1), { cause: 'tooLarge', megabytes: 5.1 }],
  ['over 10 s', createFakeAudio(10.1), { cause: 'tooLong', seconds: 10.1 }],
  ['only a few samples long', createFakeAudio(0.003), { cause: 'unplayable' }],
  ['not audio', Uint8Array.of(1, 2, 3), { cause: 'unplayable' }],
  ['empty', new Uint8Array(), { cause: 'unplayable' }],
])('a file that is %s', (_description, bytes, expectedRejection) => {
  it('is rejected with its cause', async () => {
    expect(await importFile(bytes)).toEqual(expectedRejection);
  });

  it('leaves the settings and the files unchanged', async () => {
    await importFile(createFakeAudio(2), 'Earlier.wav');
    const expectedState = [await readSettings(), listFileUris()];

    await importFile(bytes);

    expect([await readSettings(), listFileUris()]).toEqual(expectedState);
  });
});

it('rejects an oversized file without loading it', async () => {
  const findDuration = jest.spyOn(services.soundPlayer, 'findDuration');

  await importFile(createFakeAudio(3, MAX_BYTE_COUNT + 1));

  expect(findDuration).not.toHaveBeenCalled();
});

it.each([
  ['Good morning.v2.M4A', /^sounds\/[\w-]+\.m4a$/],
  ['recording', /^sounds\/[\w-]+$/],
  ['AC./DC #1?', /^sounds\/[\w-]+$/],
])('stores %s under a generated name', async (name, expectedPattern) => {
  await importFile(createFakeAudio(2), name);

  expect((await readSettings()).filePath).toMatch(expectedPattern);
});

it('deletes the file that an import replaces', async () => {
  await importFile(createFakeAudio(2));

  await importFile(createFakeAudio(3));

  expect([...services.fileStore.files.values()]).toEqual([createFakeAudio(3)]);
});

it('keeps the earlier file when the settings cannot be saved', async () => {
  await importFile(createFakeAudio(2));
  const [earlierUri] = listFileUris();
  services.sqlFaults.failWrites();

  await expect(importFile(createFakeAudio(3))).rejects.toThrow();

  expect(listFileUris()).toContain(earlierUri);
});

it('returns to the previous built-in sound when the custom sound is deleted', async () => {
  await services.database.write((sql) => updateSoundSettings(sql, { builtinId: 'harp' }));
  await importFile(createFakeAudio(2));

  await deleteCustomSound(services);

  expect(getSelectedSoundId(await readSettings())).toBe('harp');
});

it('shares the custom sound with its extension', async () => {
  await importFile(createFakeAudio(2));

  expect(await shareSound()).toEqual({ fileName: 'Dashkeep-sound.mp3', content: 'audio:2' });
});

it('shares the first built-in sound when the custom file is missing', async () => {
  await importFile(createFakeAudio(2));
  services.fileStore.files.clear();

  expect(await shareSound()).toEqual({ fileName: 'Dashkeep-sound.wav', content: 'welcome' });
});

it('shares the first built-in sound when the stored builtinId is unknown', async () => {
  await services.database.write((sql) => updateSoundSettings(sql, { builtinId: 'trumpet' }));

  expect(await shareSound()).toMatchObject({ content: 'welcome' });
});
