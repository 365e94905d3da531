import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import type { SoundState } from '../../store/soundStore';

export function useSoundState(): SoundState {
  return useStore(useRuntime().soundStore);
}
