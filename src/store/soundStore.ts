import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSoundSettings } from '../db/sound/soundRepository';
import {
  DEFAULT_SOUND_ID,
  getSelectedSoundId,
  type BuiltinSoundId,
  type SoundId,
} from '../domain/sound/soundSettings';
import type { PlaybackOptions } from '../platform/soundPlayer';
import type { Services } from '../services/services';

interface Playback {
  soundId: SoundId;
  /** Whether a connection started it, rather than the user. */
  isAutomatic: boolean;
}

export interface SoundState {
  /** The connected Bluetooth and car outputs. */
  connectedDeviceNames: string[];
  playback: Playback | null;
  /** The custom file, if its latest playback failed. */
  unplayableFilePath: string | null;
  /** Resolves when the sound has ended. `soundId` defaults to the selected sound. */
  playSound: (request?: Partial<Playback>) => Promise<void>;
}

export type SoundStore = StoreApi<SoundState>;

export function createSoundStore({ database, fileStore, soundPlayer }: Services): SoundStore {
  const store = createStore<SoundState>(() => ({
    connectedDeviceNames: [],
    playback: null,
    unplayableFilePath: null,
    playSound,
  }));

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

  async function playSound({ soundId, isAutomatic = false }: Partial<Playback> = {}): Promise<void> {
    const settings = await database.read(getSoundSettings);
    const playback = { soundId: soundId ?? getSelectedSoundId(settings), isAutomatic };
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

  return store;
}
