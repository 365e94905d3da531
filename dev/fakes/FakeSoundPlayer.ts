import type { BuiltinSoundId } from '../../src/domain/sound/soundSettings';
import type {
  PlaybackOptions,
  PlaybackOutcome,
  SoundPlayer,
  SoundSource,
} from '../../src/platform/soundPlayer';
import type { FakeFileStore } from './FakeFileStore';

/** Returns content that `FakeSoundPlayer` loads. It treats any other content as corrupt. */
export function createFakeAudio(durationSeconds: number, byteCount = 100): Uint8Array {
  return new TextEncoder().encode(`audio:${durationSeconds}`.padEnd(byteCount));
}

export class FakeSoundPlayer implements SoundPlayer {
  readonly playedSounds: (SoundSource & PlaybackOptions)[] = [];
  private resolvePlayback: ((outcome: PlaybackOutcome) => void) | null = null;

  constructor(private readonly fileStore: FakeFileStore) {}

  get isPlaying(): boolean {
    return this.resolvePlayback !== null;
  }

  /** A sound plays until this is called. */
  finishPlayback(outcome: PlaybackOutcome): void {
    this.resolvePlayback?.(outcome);
    this.resolvePlayback = null;
  }

  async playSound(source: SoundSource, options: PlaybackOptions): Promise<PlaybackOutcome> {
    this.stopSound();
    if ('uri' in source && (await this.findDuration(source)) === null) return 'unplayable';
    this.playedSounds.push({ ...source, ...options });
    return new Promise((resolve) => {
      this.resolvePlayback = resolve;
    });
  }

  stopSound(): void {
    this.finishPlayback('ended');
  }

  async findDuration({ uri }: { uri: string }): Promise<number | null> {
    const match = /^audio:([\d.]+)/.exec(new TextDecoder().decode(await this.fileStore.readBytes(uri)));
    return match && Number(match[1]);
  }

  async getBuiltinSoundUri(builtinId: BuiltinSoundId): Promise<string> {
    const uri = `file:///bundle/${builtinId}.wav`;
    this.fileStore.files.set(uri, new TextEncoder().encode(builtinId));
    return uri;
  }
}
