import { Asset } from 'expo-asset';
import { createAudioPlayer, type AudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';
import cabinChime from '../../../assets/sounds/cabinChime.wav';
import harp from '../../../assets/sounds/harp.wav';
import ignition from '../../../assets/sounds/ignition.wav';
import leadIn from '../../../assets/sounds/leadIn.wav';
import marimba from '../../../assets/sounds/marimba.wav';
import sunrise from '../../../assets/sounds/sunrise.wav';
import welcome from '../../../assets/sounds/welcome.wav';
import type { BuiltinSoundId } from '../../domain/sound/soundSettings';
import { createTaskQueue } from '../../lib/taskQueue';
import type { PlaybackOptions, PlaybackOutcome, SoundPlayer, SoundSource } from '../soundPlayer';
import { restartAudioSession } from './audioSession';

const SOUND_ASSETS: Record<BuiltinSoundId, number> = {
  welcome,
  ignition,
  marimba,
  cabinChime,
  harp,
  sunrise,
};

const LOAD_TIMEOUT_MS = 5000;
// A player that the system pauses, as for a call, never reports that it finished.
const FINISH_MARGIN_MS = 2000;

/** Resolves to the first status that is expected or has an error, or to null on timeout or abort. */
function waitForStatus(
  player: AudioPlayer,
  isExpected: (status: AudioStatus) => boolean,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<AudioStatus | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(cancelWaiting, timeoutMs);
    const subscription = player.addListener('playbackStatusUpdate', checkStatus);

    function stopWaiting(status: AudioStatus | null): void {
      clearTimeout(timer);
      subscription.remove();
      signal?.removeEventListener('abort', cancelWaiting);
      resolve(status);
    }

    function cancelWaiting(): void {
      stopWaiting(null);
    }

    function checkStatus(status: AudioStatus): void {
      if (status.error || isExpected(status)) stopWaiting(status);
    }

    signal?.addEventListener('abort', cancelWaiting);
    checkStatus(player.currentStatus);
  });
}

/** Runs `task` with a player and its duration, which is null when `source` fails to load. */
async function runWithPlayer<Result>(
  source: AudioSource,
  task: (player: AudioPlayer, durationSeconds: number | null) => Promise<Result>,
): Promise<Result> {
  // Otherwise, the end of the lead-in would deactivate the iOS session while the sound starts.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  try {
    const status = await waitForStatus(
      player,
      ({ isLoaded, duration }) => isLoaded && duration > 0,
      LOAD_TIMEOUT_MS,
    );
    return await task(player, status && !status.error ? status.duration : null);
  } finally {
    player.remove();
    player.release();
  }
}

function playToEnd(
  source: AudioSource,
  volume: number,
  signal: AbortSignal,
): Promise<'finished' | 'interrupted' | 'unplayable'> {
  return runWithPlayer(source, async (player, durationSeconds) => {
    if (signal.aborted) return 'interrupted';
    if (durationSeconds === null) return 'unplayable';
    player.volume = volume;
    player.play();
    const timeoutMs = durationSeconds * 1000 + FINISH_MARGIN_MS;
    const status = await waitForStatus(player, ({ didJustFinish }) => didJustFinish, timeoutMs, signal);
    if (!status) return 'interrupted';
    return status.error ? 'unplayable' : 'finished';
  });
}

async function playWithDucking(
  source: SoundSource,
  { volume, hasLeadIn }: PlaybackOptions,
  signal: AbortSignal,
): Promise<PlaybackOutcome> {
  try {
    await restartAudioSession('duckOthers');
    // The delay is audio rather than a timer, because Android pauses timers in the background.
    if (hasLeadIn && (await playToEnd(leadIn, volume, signal)) === 'interrupted') return 'ended';
    const result = await playToEnd('uri' in source ? source : SOUND_ASSETS[source.builtinId], volume, signal);
    return result === 'unplayable' ? 'unplayable' : 'ended';
  } finally {
    await restartAudioSession('mixWithOthers');
  }
}

async function getBuiltinSoundUri(builtinId: BuiltinSoundId): Promise<string> {
  const { localUri } = await Asset.fromModule(SOUND_ASSETS[builtinId]).downloadAsync();
  if (!localUri) throw new Error(`The asset of builtinId ${builtinId} has no localUri`);
  return localUri;
}

export function createDeviceSoundPlayer(): SoundPlayer {
  const enqueueTask = createTaskQueue();
  let abortController = new AbortController();

  return {
    playSound: (source, options) => {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      return enqueueTask(() => playWithDucking(source, options, signal));
    },
    stopSound: () => abortController.abort(),
    findDuration: (source) => runWithPlayer(source, async (_player, durationSeconds) => durationSeconds),
    getBuiltinSoundUri,
  };
}
