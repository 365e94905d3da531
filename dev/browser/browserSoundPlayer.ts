import type { SoundPlayer } from '../../src/platform/soundPlayer';
import type { BrowserFileStore } from './BrowserFileStore';

/** Plays through the device adapter, and copies a bundled sound into the file store for sharing. */
export function createBrowserSoundPlayer(
  devicePlayer: SoundPlayer,
  fileStore: BrowserFileStore,
): SoundPlayer {
  return {
    ...devicePlayer,
    getBuiltinSoundUri: async (builtinId) =>
      fileStore.cacheUrlContent(await devicePlayer.getBuiltinSoundUri(builtinId)),
  };
}
