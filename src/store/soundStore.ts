import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSettings } from '../db/settings/settingsRepository';
import { getSoundSettings, getVehicleSoundId } from '../db/sound/soundRepository';
import { listVehicles } from '../db/vehicles/vehicleRepository';
import { DEFAULT_SOUND_ID, type BuiltinSoundId, type SoundId } from '../domain/sound/soundSettings';
import { findActiveVehicle } from '../domain/vehicles/vehicle';
import type { PlaybackOptions } from '../platform/soundPlayer';
import type { Services } from '../services/services';

// One connection can be reported twice: by Bluetooth and then by wireless CarPlay, or by an automation's link.
const MIN_AUTO_PLAY_INTERVAL_MS = 30_000;
// The silent lead-in lasts 1.5 s, and the player needs a moment to start it.
const MAX_LEAD_IN_MS = 2000;
// A Play button turns into Stop, which would otherwise receive the second tap of a double tap.
const MIN_MANUAL_PLAYBACK_MS = 400;

interface Playback {
  soundId: SoundId;
  /** Whether a connection started it, rather than the user. */
  isAutomatic: boolean;
  startTimeMs: number;
}

export interface CarConnection {
  /** The vehicle that the connected device is linked to. */
  vehicleId: string | null;
  opensDrivingMode: boolean;
}

export interface SoundState {
  /** The connected Bluetooth and car outputs. */
  connectedDeviceNames: string[];
  /** Each connection of a car sets a new object. */
  lastConnection: CarConnection | null;
  playback: Playback | null;
  /** The custom file, if its latest playback failed. */
  unplayableFilePath: string | null;
  /** Resolves when the sound has ended. `soundId` defaults to the sound of `vehicleId`, and then to the selected one. */
  playSound: (request?: { soundId?: SoundId; vehicleId?: string | null }) => Promise<void>;
  /** Starts the active vehicle's sound unless one started just before. Resolves to whether auto-play is on. */
  startAutoPlay: () => Promise<boolean>;
  /** Stops a sound that `startAutoPlay` started. Returns whether it was still in its lead-in, and so was never heard. */
  cancelAutoPlay: () => boolean;
  /** The action of a Stop button. */
  stopSound: () => void;
}

export type SoundStore = StoreApi<SoundState>;

export function createSoundStore({ clock, database, fileStore, soundPlayer, system }: Services): SoundStore {
  const store = createStore<SoundState>(() => ({
    connectedDeviceNames: [],
    lastConnection: null,
    playback: null,
    unplayableFilePath: null,
    playSound: ({ soundId, vehicleId = null } = {}) => playSound(soundId, vehicleId, false),
    startAutoPlay,
    cancelAutoPlay,
    stopSound,
  }));
  let lastAutoPlayMs = -Infinity;

  function getElapsedMs(startTimeMs: number): number {
    return clock.getNow().getTime() - startTimeMs;
  }

  async function playBuiltinSound(builtinId: BuiltinSoundId, options: PlaybackOptions): Promise<void> {
    const outcome = await soundPlayer.playSound({ builtinId }, options);
    if (outcome === 'unplayable') throw new Error(`The player failed on builtinId ${builtinId}`);
  }

  async function playCustomSound(filePath: string | null, options: PlaybackOptions): Promise<void> {
    const source = filePath && fileStore.findMediaSource(fileStore.getDocumentUri(filePath));
    const outcome = source ? await soundPlayer.playSound(source, options) : 'unplayable';
    store.setState({ unplayableFilePath: outcome === 'unplayable' ? filePath : null });
    if (outcome === 'unplayable') await playBuiltinSound(DEFAULT_SOUND_ID, options);
  }

  async function playSound(
    requestedId: SoundId | undefined,
    vehicleId: string | null,
    isAutomatic: boolean,
  ): Promise<void> {
    const settings = await database.read(getSoundSettings);
    const soundId = requestedId ?? (await database.read((sql) => getVehicleSoundId(sql, vehicleId)));
    const playback = { soundId, isAutomatic, startTimeMs: clock.getNow().getTime() };
    const options = { volume: settings.volume, hasLeadIn: isAutomatic };
    store.setState({ playback });
    try {
      if (playback.soundId === 'custom') await playCustomSound(settings.filePath, options);
      else await playBuiltinSound(playback.soundId, options);
    } finally {
      // A later call may have replaced this playback.
      if (store.getState().playback === playback) store.setState({ playback: null });
    }
  }

  async function startAutoPlay(): Promise<boolean> {
    const { isAutoPlayEnabled } = await database.read(getSoundSettings);
    const activeVehicle = await database.read(async (sql) =>
      findActiveVehicle(await listVehicles(sql), (await getSettings(sql)).activeVehicleId),
    );
    if (isAutoPlayEnabled && getElapsedMs(lastAutoPlayMs) >= MIN_AUTO_PLAY_INTERVAL_MS) {
      lastAutoPlayMs = clock.getNow().getTime();
      playSound(undefined, activeVehicle?.id ?? null, true).catch(system.logError);
    }
    return isAutoPlayEnabled;
  }

  function cancelAutoPlay(): boolean {
    const { playback } = store.getState();
    if (!playback?.isAutomatic) return false;
    soundPlayer.stopSound();
    const wasInLeadIn = getElapsedMs(playback.startTimeMs) < MAX_LEAD_IN_MS;
    if (wasInLeadIn) lastAutoPlayMs = -Infinity;
    return wasInLeadIn;
  }

  function stopSound(): void {
    const { playback } = store.getState();
    if (playback && getElapsedMs(playback.startTimeMs) >= MIN_MANUAL_PLAYBACK_MS) soundPlayer.stopSound();
  }

  return store;
}
