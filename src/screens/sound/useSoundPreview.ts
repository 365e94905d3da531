import { useEffect } from 'react';
import type { SoundId } from '../../domain/sound/soundSettings';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { useSoundState } from './useSoundState';

export interface SoundPreview {
  playingSoundId: SoundId | null;
  /** `soundId` defaults to the selected sound. */
  playPreview: (soundId?: SoundId) => Promise<void>;
  stopPreview: () => void;
}

/** Plays sounds on request. Unmounting the calling component stops a preview, but not a connection's sound. */
export function useSoundPreview(): SoundPreview {
  const { services, soundStore } = useRuntime();
  const { playback, playSound, stopSound } = useSoundState();
  const { runAction } = useFeedback();

  useEffect(
    () => () => {
      if (!soundStore.getState().playback?.isAutomatic) services.soundPlayer.stopSound();
    },
    [services, soundStore],
  );

  return {
    playingSoundId: playback?.soundId ?? null,
    playPreview: (soundId) =>
      runAction(() => playSound({ soundId }), 'The sound couldn’t be played. Try again.'),
    stopPreview: stopSound,
  };
}
