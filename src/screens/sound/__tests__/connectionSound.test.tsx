import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_OUTPUTS } from '../../../../dev/fakes/FakeAudioRoute';
import { createFakeAudio } from '../../../../dev/fakes/FakeSoundPlayer';
import { advanceTime, launchApp, pressButton, pressControl, runInApp } from '../../../../testing/appDriver';
import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { updateSoundSettings } from '../../../db/sound/soundRepository';
import { saveSoundSettings } from '../../../services/sound/soundSettingsService';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function openSoundSettings() {
  await launchApp(services);
  await pressButton('Settings');
  await pressButton(/^Connection sound/);
}

/** Null `bytes` leave the file missing. */
async function seedCustomSound(bytes: Uint8Array | null) {
  const filePath = 'sounds/horn.mp3';
  if (bytes) await services.fileStore.writeBytes(services.fileStore.getDocumentUri(filePath), bytes);
  await services.database.write((sql) =>
    updateSoundSettings(sql, { source: 'custom', builtinId: 'harp', filePath, fileName: 'Horn.mp3' }),
  );
}

function importFile(bytes: Uint8Array) {
  services.documentPicker.nextFile = { name: 'Horn.mp3', bytes };
  return pressButton('Import a sound');
}

function getSelectedSound() {
  return screen.getByRole('radio', { checked: true });
}

it('tests the selected sound at the chosen volume', async () => {
  await openSoundSettings();
  await pressControl('radio', 'Marimba');
  await advanceTime(500);
  await pressButton('Stop');
  await runInApp(() => fireEvent(screen.getByLabelText('Volume'), 'valueChange', 40));

  await pressButton('Test sound');

  expect(services.soundPlayer.playedSounds.at(-1)).toEqual({
    builtinId: 'marimba',
    volume: 0.4,
    hasLeadIn: false,
  });
});

it('previews a sound without selecting it', async () => {
  await openSoundSettings();

  await pressButton('Play Harp');

  expect(services.soundPlayer.playedSounds).toMatchObject([{ builtinId: 'harp' }]);
  expect(getSelectedSound()).toHaveAccessibleName('Welcome, 1.8 s');
});

it('stops a preview when the screen is left', async () => {
  await openSoundSettings();
  await pressButton('Play Harp');

  await pressButton('Back');

  expect(services.soundPlayer.isPlaying).toBe(false);
});

it('plays on connection once the toggle is on', async () => {
  await openSoundSettings();

  await pressControl('switch', 'Play on car audio connect, Works while app open');
  await runInApp(() => services.audioRoute.connectOutputs(FAKE_OUTPUTS.carMedia));

  expect(services.soundPlayer.playedSounds).toHaveLength(1);
});

it('keeps playing when the second tap of a double tap lands on Stop', async () => {
  await openSoundSettings();

  await pressButton('Test sound');
  await pressButton('Stop');

  expect(services.soundPlayer.isPlaying).toBe(true);
});

describe('the sound of a connection', () => {
  beforeEach(async () => {
    await saveSoundSettings(services, { isAutoPlayEnabled: true });
    await openSoundSettings();
    await runInApp(() => services.audioRoute.connectOutputs(FAKE_OUTPUTS.carMedia));
  });

  it('continues when the screen is left', async () => {
    await pressButton('Back');

    expect(services.soundPlayer.isPlaying).toBe(true);
  });

  it('stops when the toggle is switched off', async () => {
    await pressControl('switch', 'Play on car audio connect');

    expect(services.soundPlayer.isPlaying).toBe(false);
  });
});

it('links a device and a sound to a vehicle', async () => {
  await seedVehicle(services);
  services.audioRoute.outputs = [FAKE_OUTPUTS.carMedia];
  await openSoundSettings();

  await pressButton('Daily, No device linked');
  await pressControl('checkbox', 'Civic HandsFree, Connected');
  await runInApp(() => void fireEvent.press(screen.getByLabelText('Harp')));
  await pressButton('Done');

  expect(screen.getByText('Civic HandsFree · Harp')).toBeOnTheScreen();
});

it('plays nothing for earbuds after the car is chosen in Play for', async () => {
  services.audioRoute.outputs = [FAKE_OUTPUTS.carMedia];
  await openSoundSettings();
  await pressControl('switch', 'Play on car audio connect');

  await pressButton('Play for, Any device');
  await pressControl('checkbox', 'Civic HandsFree, Connected');
  await runInApp(() => services.audioRoute.connectOutputs(FAKE_OUTPUTS.earbuds));

  expect(services.soundPlayer.playedSounds).toEqual([]);
});

it('selects an imported sound', async () => {
  await openSoundSettings();

  await importFile(createFakeAudio(3.2));

  expect(getSelectedSound()).toHaveAccessibleName('Horn.mp3, 3.2 s · Imported');
});

it.each([
  [/is 6 MB, and the limit is 5 MB/, createFakeAudio(3, 6 * 1024 * 1024)],
  [/lasts 12\.5 seconds, and the limit is 10/, createFakeAudio(12.5)],
  [/is damaged, or isn’t a kind of audio/, Uint8Array.of(1)],
])('names the cause of a rejected import: %s', async (expectedMessage, bytes) => {
  await openSoundSettings();

  await importFile(bytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('deletes the imported file after a confirmation', async () => {
  await seedCustomSound(createFakeAudio(2));
  await openSoundSettings();

  await pressButton('Remove your sound');
  await pressButton('Remove');

  expect(services.fileStore.files.size).toBe(0);
});

describe.each([
  ['missing', null],
  ['corrupt', Uint8Array.of(1)],
])('a custom file that is %s', (_description, bytes) => {
  beforeEach(async () => {
    await seedCustomSound(bytes);
    await openSoundSettings();
  });

  it('is reported on the screen', () => {
    expect(screen.getByText('Welcome plays instead of your sound')).toBeOnTheScreen();
  });

  it('falls back to the first built-in sound', async () => {
    await pressButton('Test sound');

    expect(services.soundPlayer.playedSounds).toMatchObject([{ builtinId: 'welcome' }]);
  });
});

it('reports a custom file that loads but fails during playback', async () => {
  await seedCustomSound(createFakeAudio(2));
  await openSoundSettings();
  await pressButton('Test sound');

  await runInApp(() => services.soundPlayer.finishPlayback('unplayable'));

  expect(screen.getByText('Welcome plays instead of your sound')).toBeOnTheScreen();
});
