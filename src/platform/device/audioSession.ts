import { setAudioModeAsync, setIsAudioActiveAsync, type InterruptionMode } from 'expo-audio';

export async function activateAudioSession(interruptionMode: InterruptionMode): Promise<void> {
  // `setAudioModeAsync` replaces the whole mode, and iOS rejects the other options without `playsInSilentMode`.
  // `shouldRouteThroughEarpiece` must stay unset: either value switches Android's speakerphone (see patches/).
  await setAudioModeAsync({ interruptionMode, playsInSilentMode: true, shouldPlayInBackground: true });
  await setIsAudioActiveAsync(true);
}

/** iOS starts ducking when a session is activated, and ends it when the session is deactivated. */
export async function restartAudioSession(interruptionMode: InterruptionMode): Promise<void> {
  // iOS rejects with `isBusy` while a stopped player drains, but it deactivates the session regardless.
  await setIsAudioActiveAsync(false).catch(() => undefined);
  await activateAudioSession(interruptionMode);
}
