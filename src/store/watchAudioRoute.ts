import { getSoundSettings, listAudioDevices } from '../db/sound/soundRepository';
import {
  findLinkedVehicleId,
  includesCarDevice,
  listMediaDeviceNames,
  matchesDeviceSelection,
  type AudioOutput,
} from '../domain/sound/audioOutputs';
import { createConnectionTracker } from '../domain/sound/connectionTracker';
import type { Services } from '../services/services';
import { saveSettings } from '../services/settings/settingsService';
import { storeUnknownDevices } from '../services/sound/audioDeviceService';
import type { CarConnection, SoundStore } from './soundStore';

/**
 * For each new connection it activates the linked vehicle, plays the sound and publishes `lastConnection`, in the
 * background too. Returns the function that unsubscribes.
 */
export function watchAudioRoute(soundStore: SoundStore, services: Services): () => void {
  const { audioRoute, clock, database, system } = services;
  const { cancelAutoPlay, startAutoPlay } = soundStore.getState();
  const tracker = createConnectionTracker();

  function publishOutputs(outputs: AudioOutput[]): void {
    const previousNames = soundStore.getState().connectedDeviceNames;
    const connectedDeviceNames = listMediaDeviceNames(outputs);
    soundStore.setState({ connectedDeviceNames });
    storeUnknownDevices(services, connectedDeviceNames).catch(system.logError);
    // After the last device disconnects, the sound would continue on the phone's speaker.
    const hasDisconnected = previousNames.length > 0 && connectedDeviceNames.length === 0;
    if (hasDisconnected && cancelAutoPlay()) tracker.setHasPlayedSound(previousNames, false);
  }

  function publishConnection(lastConnection: CarConnection): void {
    const { vehicleId } = lastConnection;
    if (vehicleId !== null) saveSettings(services, { activeVehicleId: vehicleId }).catch(system.logError);
    soundStore.setState({ lastConnection });
  }

  /** A device found at launch or on foreground may have connected long ago, so it only activates its vehicle. */
  function readBaseline(): void {
    const outputs = audioRoute.getOutputs();
    const newDeviceNames = tracker.recordBaseline(outputs, clock.getNow().getTime());
    publishOutputs(outputs);
    if (newDeviceNames.length === 0) return;
    database
      .read(listAudioDevices)
      .then((devices) =>
        publishConnection({
          vehicleId: findLinkedVehicleId(newDeviceNames, devices),
          opensDrivingMode: false,
        }),
      )
      .catch(system.logError);
  }

  async function handleChange(outputs: AudioOutput[]): Promise<void> {
    const newDeviceNames = tracker.recordChange(outputs, clock.getNow().getTime());
    publishOutputs(outputs);
    if (newDeviceNames.length === 0) return;

    const { opensDrivingMode } = await database.read(getSoundSettings);
    const devices = await database.read(listAudioDevices);
    const vehicleId = findLinkedVehicleId(newDeviceNames, devices);
    if (includesCarDevice(newDeviceNames, devices)) publishConnection({ vehicleId, opensDrivingMode });
    if (matchesDeviceSelection(newDeviceNames, devices))
      tracker.setHasPlayedSound(newDeviceNames, await startAutoPlay());
  }

  readBaseline();
  const unsubscribeFromForeground = system.subscribeToForeground(readBaseline);
  const unsubscribeFromOutputs = audioRoute.subscribeToOutputs((outputs) =>
    handleChange(outputs).catch(system.logError),
  );
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromOutputs();
  };
}
