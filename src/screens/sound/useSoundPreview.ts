import { useEffect } from 'react';
import type { SoundId } from '../../domain/sound/soundSettings';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSoundState } from './useSoundState';

export interface SoundPreview {
  playingSoundId: SoundId | null;
  /** `soundId` defaults to the selected sound. */
  playPreview: (soundId?: SoundId) => Promise<void>;
  stopPreview: () => void;
}

/** Plays sounds on request, and stops when the calling component unmounts. */
export function useSoundPreview(): SoundPreview {
  const { soundPlayer } = useServices();
  const { playback, playSound } = useSoundState();
  const { runAction } = useFeedback();

  useEffect(() => () => soundPlayer.stopSound(), [soundPlayer]);

  return {
    playingSoundId: playback?.soundId ?? null,
    playPreview: (soundId) =>
      runAction(() => playSound({ soundId }), 'The sound couldn’t be played. Try again.'),
    stopPreview: () => soundPlayer.stopSound(),
  };
}
