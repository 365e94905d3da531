import type { BuiltinSoundId } from '../domain/sound/soundSettings';

/** A `uri` comes from `FileStore.findMediaSource`. */
export type SoundSource = { builtinId: BuiltinSoundId } | { uri: string };

export interface PlaybackOptions {
  /** From 0 to 1. */
  volume: number;
  /** Plays a short silence first, because a car mutes the start of a new audio stream. */
  hasLeadIn: boolean;
}

/** A sound that was stopped, replaced or interrupted has also `ended`. */
export type PlaybackOutcome = 'ended' | 'unplayable';

export interface SoundPlayer {
  /**
   * Replaces the current sound, and ducks other apps' audio until the promise settles.
   * On Android it rejects while a call is ringing or active.
   */
  playSound: (source: SoundSource, options: PlaybackOptions) => Promise<PlaybackOutcome>;
  stopSound: () => void;
  /** Returns the duration in seconds, or null when the file cannot be loaded as audio. */
  findDuration: (source: { uri: string }) => Promise<number | null>;
  /** Returns a URI that `FileStore` can read. */
  getBuiltinSoundUri: (builtinId: BuiltinSoundId) => Promise<string>;
}
