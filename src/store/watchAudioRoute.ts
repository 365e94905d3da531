import { getSoundSettings, listAudioDevices } from '../db/sound/soundRepository';
import { listMediaDeviceNames, matchesDeviceSelection, type AudioOutput } from '../domain/sound/audioOutputs';
import { createConnectionTracker } from '../domain/sound/connectionTracker';
import type { Services } from '../services/services';
import { storeUnknownDevices } from '../services/sound/audioDeviceService';
import type { SoundStore } from './soundStore';

// One car can connect under two names: wireless CarPlay follows the car's Bluetooth output.
const MIN_AUTO_PLAY_INTERVAL_MS = 30_000;

/** Plays the sound for each new connection, in the background too. Returns the function that unsubscribes. */
export function watchAudioRoute(soundStore: SoundStore, services: Services): () => void {
  const { audioRoute, clock, database, soundPlayer, system } = services;
  const tracker = createConnectionTracker();
  let lastAutoPlayMs = -Infinity;

  function publishOutputs(outputs: AudioOutput[]): void {
    const connectedDeviceNames = listMediaDeviceNames(outputs);
    soundStore.setState({ connectedDeviceNames });
    storeUnknownDevices(services, connectedDeviceNames).catch(system.logError);
    // The sound would otherwise continue on the phone's speaker.
    if (connectedDeviceNames.length === 0 && soundStore.getState().playback?.isAutomatic)
      soundPlayer.stopSound();
  }

  /** A device found at launch or on foreground may have connected long ago, so it plays no sound. */
  function readBaseline(): void {
    const outputs = audioRoute.getOutputs();
    tracker.recordBaseline(outputs, clock.getNow().getTime());
    publishOutputs(outputs);
  }

  async function handleChange(outputs: AudioOutput[]): Promise<void> {
    const nowMs = clock.getNow().getTime();
    const newDeviceNames = tracker.recordChange(outputs, nowMs);
    publishOutputs(outputs);
    if (newDeviceNames.length === 0) return;

    const { isAutoPlayEnabled } = await database.read(getSoundSettings);
    const devices = await database.read(listAudioDevices);
    if (!isAutoPlayEnabled || !matchesDeviceSelection(newDeviceNames, devices)) return;
    if (nowMs - lastAutoPlayMs < MIN_AUTO_PLAY_INTERVAL_MS) return;
    lastAutoPlayMs = nowMs;
    await soundStore.getState().playSound({ isAutomatic: true });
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
