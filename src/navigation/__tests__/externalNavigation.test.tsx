import { screen } from '@testing-library/react-native';
import { FAKE_OUTPUTS } from '../../../dev/fakes/FakeAudioRoute';
import { fillField, launchApp, pressButton, runInApp } from '../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle } from '../../../testing/seeds';
import { linkDevice, storeUnknownDevices } from '../../services/sound/audioDeviceService';
import { saveSoundSettings } from '../../services/sound/soundSettingsService';

const { carMedia } = FAKE_OUTPUTS;

let services;
let weekend;
let daily;

beforeEach(async () => {
  services = await createTestServices();
  weekend = await seedVehicle(services, { nickname: 'Weekend' });
  daily = await seedVehicle(services);
  await storeUnknownDevices(services, [carMedia.name]);
  await linkDevice(services, carMedia.name, weekend.id);
});

function openLink(url) {
  return runInApp(() => services.system.emitLink(url));
}

function connectCar() {
  return runInApp(() => services.audioRoute.connectOutputs(carMedia));
}

describe('a link', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])(
    'to drive opens Driving Mode and, with auto-play %s, plays %i sounds',
    async (isAutoPlayEnabled, soundCount) => {
      await saveSoundSettings(services, { isAutoPlayEnabled });
      await launchApp(services);

      await openLink('dashkeep://drive');

      expect(screen.getByRole('button', { name: 'Exit' })).toBeOnTheScreen();
      expect(services.soundPlayer.playedSounds).toHaveLength(soundCount);
    },
  );

  it('to drive does not repeat the sound of the connection', async () => {
    await saveSoundSettings(services, { isAutoPlayEnabled: true });
    await launchApp(services);
    await connectCar();

    await openLink('dashkeep://drive');

    expect(services.soundPlayer.playedSounds).toHaveLength(1);
  });

  it('to fuel opens an empty form, whatever its query', async () => {
    await launchApp(services);

    await openLink('dashkeep://fuel?amount=50');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('that is unknown opens the Dashboard', async () => {
    await launchApp(services);
    await pressButton('Settings');

    await openLink('dashkeep://delete');

    expect(screen.getByRole('button', { name: 'Edit widgets' })).toBeOnTheScreen();
  });
});

describe('a linked car that connects', () => {
  it.each([true, false])('opens Driving Mode only when the switch is on: %s', async (opensDrivingMode) => {
    await saveSoundSettings(services, { opensDrivingMode });
    await launchApp(services);

    await connectCar();

    expect(services.display.isKeptAwake).toBe(opensDrivingMode);
  });

  it('leaves the vehicle and the input of an open form unchanged', async () => {
    await saveSoundSettings(services, { opensDrivingMode: true });
    await launchApp(services);
    await pressButton('Add fuel');
    await fillField('Amount', '40');

    await connectCar();
    await pressButton('Exit');
    await pressButton('Save expense');

    expect(await readTable(services, 'expenses')).toMatchObject([
      { vehicleId: daily.id, amountHundredths: 4000 },
    ]);
  });

  it('becomes the vehicle of Driving Mode', async () => {
    await saveSoundSettings(services, { opensDrivingMode: true });
    await launchApp(services);

    await connectCar();
    for (const name of ['Log fuel', '5', 'Save']) await pressButton(name);

    expect(await readTable(services, 'expenses')).toMatchObject([{ vehicleId: weekend.id }]);
  });
});
