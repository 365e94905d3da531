import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioStatus } from 'expo-audio';
import { createDeviceSoundPlayer } from '../deviceSoundPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (asset: string) => ({ downloadAsync: async () => ({ localUri: `file:///${asset}` }) }),
  },
}));
jest.mock('../../../../assets/sounds/harp.wav', () => 'harp.wav');
jest.mock('../../../../assets/sounds/leadIn.wav', () => 'leadIn.wav');

const FILE = { uri: 'file:///horn.mp3' };
const OPTIONS = { volume: 0.4, hasLeadIn: false };
const LOADED = { isLoaded: true, duration: 2 };
const FINISHED = { didJustFinish: true };

class FakeAudioPlayer {
  readonly listeners = new Set<(status: Partial<AudioStatus>) => void>();
  readonly currentStatus = { isLoaded: false, duration: 0, error: null };
  readonly play = jest.fn();
  readonly remove = jest.fn();
  readonly release = jest.fn();

  constructor(readonly source: unknown) {}

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}

let players: FakeAudioPlayer[];

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  players = [];
  jest.mocked(createAudioPlayer).mockImplementation((source) => {
    players.push(new FakeAudioPlayer(source));
    return players.at(-1) as never;
  });
});

afterEach(() => {
  jest.useRealTimers();
});

/** Emits each status from the player that was created last. */
async function emitStatuses(...statuses: Partial<AudioStatus>[]) {
  await jest.advanceTimersByTimeAsync(0);
  for (const status of statuses) {
    players.at(-1)?.listeners.forEach((listener) => listener(status));
    await jest.advanceTimersByTimeAsync(0);
  }
}

function getAudioMode() {
  return jest.mocked(setAudioModeAsync).mock.lastCall?.[0];
}

describe('findDuration', () => {
  it.each([
    ['waits for a duration above 0', [{ isLoaded: true, duration: 0 }, LOADED], 2],
    ['returns null after an error event', [{ error: 'Source error' }], null],
  ])('%s', async (_rule, statuses, expectedDuration) => {
    const pendingDuration = createDeviceSoundPlayer().findDuration(FILE);

    await emitStatuses(...statuses);

    expect(await pendingDuration).toBe(expectedDuration);
  });

  it('returns null when nothing loads within 5 s', async () => {
    const pendingDuration = createDeviceSoundPlayer().findDuration(FILE);

    await jest.advanceTimersByTimeAsync(5000);

    expect(await pendingDuration).toBeNull();
  });
});

describe('playSound', () => {
  it('plays the asset of a built-in sound at the volume', async () => {
    createDeviceSoundPlayer().playSound({ builtinId: 'harp' }, OPTIONS);

    await emitStatuses(LOADED);

    expect(players[0].play.mock.contexts).toMatchObject([{ source: 'harp.wav', volume: 0.4 }]);
  });

  it('ducks other audio while it plays, with a mode that iOS accepts', async () => {
    createDeviceSoundPlayer().playSound(FILE, OPTIONS);

    await emitStatuses(LOADED);

    expect(getAudioMode()).toEqual({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  it.each([
    ['ended', FINISHED],
    ['unplayable', { error: 'Decoder error' }],
  ])('releases the player and the ducking with the outcome %s', async (expectedOutcome, lastStatus) => {
    const pendingOutcome = createDeviceSoundPlayer().playSound(FILE, OPTIONS);

    await emitStatuses(LOADED, lastStatus);

    expect(await pendingOutcome).toBe(expectedOutcome);
    expect(players[0].release).toHaveBeenCalled();
    expect(getAudioMode()).toMatchObject({ interruptionMode: 'mixWithOthers' });
  });

  it('plays the lead-in and then the sound without any timer', async () => {
    createDeviceSoundPlayer().playSound(FILE, { ...OPTIONS, hasLeadIn: true });

    await emitStatuses(LOADED, FINISHED, LOADED);

    expect(players.flatMap(({ play }) => play.mock.contexts)).toMatchObject([
      { source: 'leadIn.wav' },
      { source: FILE },
    ]);
  });

  it('skips the sound when it is stopped during the lead-in', async () => {
    const soundPlayer = createDeviceSoundPlayer();
    soundPlayer.playSound(FILE, { ...OPTIONS, hasLeadIn: true });
    await emitStatuses(LOADED);

    soundPlayer.stopSound();
    await emitStatuses(LOADED);

    expect(players).toMatchObject([{ source: 'leadIn.wav' }]);
  });

  it('skips the sound when a call pauses the lead-in', async () => {
    createDeviceSoundPlayer().playSound(FILE, { ...OPTIONS, hasLeadIn: true });
    await emitStatuses(LOADED);

    await jest.advanceTimersByTimeAsync(4000);

    expect(players).toMatchObject([{ source: 'leadIn.wav' }]);
  });

  it('releases the ducking when playback is refused during a call', async () => {
    const pendingError = createDeviceSoundPlayer()
      .playSound(FILE, OPTIONS)
      .catch((error) => error);
    await emitStatuses();
    players[0].play.mockImplementation(() => {
      throw new Error('A call is ringing or active');
    });

    await emitStatuses(LOADED);

    expect(await pendingError).toEqual(new Error('A call is ringing or active'));
    expect(getAudioMode()).toMatchObject({ interruptionMode: 'mixWithOthers' });
  });

  it('ends the current sound when another one starts', async () => {
    const soundPlayer = createDeviceSoundPlayer();
    const pendingOutcome = soundPlayer.playSound(FILE, OPTIONS);
    await emitStatuses(LOADED);

    soundPlayer.playSound({ builtinId: 'harp' }, OPTIONS);
    await emitStatuses(LOADED);

    expect(await pendingOutcome).toBe('ended');
    expect(getAudioMode()).toMatchObject({ interruptionMode: 'duckOthers' });
  });

  it('ends a sound that the system paused', async () => {
    const pendingOutcome = createDeviceSoundPlayer().playSound(FILE, OPTIONS);
    await emitStatuses(LOADED);

    await jest.advanceTimersByTimeAsync(4000);

    expect(await pendingOutcome).toBe('ended');
  });

  it('plays although deactivating the session is rejected', async () => {
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('isBusy'));
    createDeviceSoundPlayer().playSound(FILE, OPTIONS);

    await emitStatuses(LOADED);

    expect(players[0].play).toHaveBeenCalled();
  });
});

it('returns the local URI of a built-in sound', async () => {
  expect(await createDeviceSoundPlayer().getBuiltinSoundUri('harp')).toBe('file:///harp.wav');
});
