import { FAKE_OUTPUTS } from '../../../dev/fakes/FakeAudioRoute';
import { flushPromises } from '../../../testing/flushPromises';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../testing/seeds';
import {
  insertAudioDevices,
  updateDeviceSelection,
  updateSoundSettings,
} from '../../db/sound/soundRepository';
import type { AudioOutput } from '../../domain/sound/audioOutputs';
import { linkDevice, storeUnknownDevices } from '../../services/sound/audioDeviceService';
import { saveSoundSettings, saveVehicleSound } from '../../services/sound/soundSettingsService';
import { archiveVehicle } from '../../services/vehicles/vehicleService';
import { createSoundStore } from '../soundStore';
import { watchAudioRoute } from '../watchAudioRoute';

const { carCalls, carMedia, carPlay, earbuds, speaker, wiredHeadphones } = FAKE_OUTPUTS;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices('2027-01-08T08:00');
  await services.database.write((sql) => updateSoundSettings(sql, { isAutoPlayEnabled: true }));
});

function startWatching() {
  return watchAudioRoute(createSoundStore(services), services);
}

async function connectOutputs(...outputs: AudioOutput[]) {
  services.audioRoute.connectOutputs(...outputs);
  await flushPromises();
}

/** iOS reports only the outputs in use, so one replaces another. */
function switchRoute(output: AudioOutput) {
  services.audioRoute.outputs = [];
  return connectOutputs(output);
}

function setTime(time: string) {
  services.clock.setNow(`2027-01-08T${time}`);
}

function selectDevice({ name }: AudioOutput) {
  return services.database.write(async (sql) => {
    await insertAudioDevices(sql, [name]);
    await updateDeviceSelection(sql, [name]);
  });
}

function countSounds() {
  return services.soundPlayer.playedSounds.length;
}

it('plays the selected sound at its volume, after a lead-in', async () => {
  await services.database.write((sql) => updateSoundSettings(sql, { builtinId: 'harp', volume: 0.4 }));
  startWatching();

  await connectOutputs(carMedia);

  expect(services.soundPlayer.playedSounds).toEqual([{ builtinId: 'harp', volume: 0.4, hasLeadIn: true }]);
});

it.each([
  ['once for CarPlay', [carPlay], 1],
  ['once for any Bluetooth device by default', [earbuds], 1],
  ['once when calls connect before media', [carCalls, carMedia], 1],
  ['once when media connects before calls', [carMedia, carCalls], 1],
  ['once when CarPlay follows Bluetooth', [carMedia, carPlay], 1],
  ['nothing while only calls are connected', [carCalls], 0],
  ['nothing for wired headphones', [wiredHeadphones], 0],
])('plays %s', async (_rule, outputs, expectedCount) => {
  startWatching();

  await connectOutputs(...outputs);

  expect(countSounds()).toBe(expectedCount);
});

it('plays once when the second profile connects minutes later', async () => {
  startWatching();
  await connectOutputs(carMedia);

  setTime('08:05');
  await connectOutputs(carCalls);

  expect(countSounds()).toBe(1);
});

it('plays nothing while the toggle is off', async () => {
  await services.database.write((sql) => updateSoundSettings(sql, { isAutoPlayEnabled: false }));
  startWatching();

  await connectOutputs(carMedia);

  expect(countSounds()).toBe(0);
});

it.each([carMedia, carCalls])(
  'plays nothing for a car whose $type was connected at launch',
  async (output) => {
    services.audioRoute.outputs = [output];
    startWatching();

    await connectOutputs(carMedia);

    expect(countSounds()).toBe(0);
  },
);

it('plays nothing for a car that connected while the app was suspended', async () => {
  startWatching();
  services.audioRoute.outputs = [carMedia];

  services.system.emitForeground();
  await connectOutputs(carMedia);

  expect(countSounds()).toBe(0);
});

it('plays for a car that joins earbuds connected at launch', async () => {
  services.audioRoute.outputs = [earbuds];
  startWatching();

  await connectOutputs(carMedia);

  expect(countSounds()).toBe(1);
});

it.each([
  ['does not repeat after a dropout of 20 s', speaker, '08:10:20', 1],
  ['does not repeat after a long call', carCalls, '08:40', 1],
  ['repeats after a disconnection of 40 s', speaker, '08:10:40', 2],
])('%s', async (_rule, interimOutput, returnTime, expectedCount) => {
  startWatching();
  await switchRoute(carMedia);
  setTime('08:10');
  await switchRoute(interimOutput);

  setTime(returnTime);
  await switchRoute(carMedia);

  expect(countSounds()).toBe(expectedCount);
});

it('plays nothing for earbuds when only the car is selected', async () => {
  await selectDevice(carMedia);
  startWatching();

  await connectOutputs(earbuds);

  expect(countSounds()).toBe(0);
});

it('plays for the selected car directly after unselected earbuds', async () => {
  await selectDevice(carMedia);
  startWatching();

  await connectOutputs(earbuds, carMedia);

  expect(countSounds()).toBe(1);
});

it('stops the sound when the car disconnects', async () => {
  startWatching();
  await connectOutputs(carMedia);

  services.audioRoute.disconnectOutputs();

  expect(services.soundPlayer.isPlaying).toBe(false);
});

it('stores each Bluetooth or car device once, including one connected at launch', async () => {
  services.audioRoute.outputs = [earbuds];
  startWatching();

  await connectOutputs(wiredHeadphones, carCalls, carMedia);

  expect(await readTable(services, 'audioDevices')).toMatchObject([
    { name: earbuds.name },
    { name: carMedia.name },
  ]);
});

it('plays although the new device cannot be stored', async () => {
  startWatching();
  services.sqlFaults.failWrites();

  await connectOutputs(carMedia);

  expect(countSounds()).toBe(1);
});

it('plays nothing after unsubscribing', async () => {
  const unsubscribe = startWatching();

  unsubscribe();
  await connectOutputs(carMedia);

  expect(countSounds()).toBe(0);
});

it('plays again when the car drops out during the lead-in and returns', async () => {
  startWatching();
  await switchRoute(carMedia);
  setTime('08:00:01');
  await switchRoute(speaker);

  await switchRoute(carMedia);

  expect(services.soundPlayer.isPlaying).toBe(true);
});

it('plays on a quick reconnection when the toggle was off for the first connection', async () => {
  await saveSoundSettings(services, { isAutoPlayEnabled: false });
  startWatching();
  await switchRoute(carMedia);
  await saveSoundSettings(services, { isAutoPlayEnabled: true });

  await switchRoute(speaker);
  await switchRoute(carMedia);

  expect(countSounds()).toBe(1);
});

describe('a device that is linked to a vehicle', () => {
  let linkedVehicle;
  let activeVehicle;

  beforeEach(async () => {
    linkedVehicle = await seedVehicle(services, { nickname: 'Weekend' });
    activeVehicle = await seedVehicle(services);
    await storeUnknownDevices(services, [carMedia.name]);
    await linkDevice(services, carMedia.name, linkedVehicle.id);
  });

  it('activates the vehicle', async () => {
    startWatching();

    await connectOutputs(carMedia);

    expect(await readTable(services, 'settings')).toMatchObject([{ activeVehicleId: linkedVehicle.id }]);
  });

  it('activates the vehicle when it is already connected at launch', async () => {
    services.audioRoute.outputs = [carMedia];

    startWatching();
    await flushPromises();

    expect(await readTable(services, 'settings')).toMatchObject([{ activeVehicleId: linkedVehicle.id }]);
  });

  it('does not activate an archived vehicle', async () => {
    await archiveVehicle(services, linkedVehicle.id);
    startWatching();

    await connectOutputs(carMedia);

    expect(await readTable(services, 'settings')).toMatchObject([{ activeVehicleId: activeVehicle.id }]);
  });

  it.each([
    ['its own sound', 'harp', 'harp'],
    ['the selected sound when its imported one was removed', 'custom', 'welcome'],
  ])('plays %s', async (_rule, soundId, builtinId) => {
    await saveVehicleSound(services, linkedVehicle.id, soundId);
    startWatching();

    await connectOutputs(carMedia);

    expect(services.soundPlayer.playedSounds).toMatchObject([{ builtinId }]);
  });
});
