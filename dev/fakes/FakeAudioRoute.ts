import type { AudioOutput } from '../../src/domain/sound/audioOutputs';
import type { AudioRoute } from '../../src/platform/audioRoute';

export const FAKE_OUTPUTS = {
  speaker: { type: 'other', name: 'Speaker' },
  wiredHeadphones: { type: 'other', name: 'Headphones' },
  carCalls: { type: 'bluetoothHfp', name: 'Civic HandsFree' },
  carMedia: { type: 'bluetoothA2dp', name: 'Civic HandsFree' },
  carPlay: { type: 'carAudio', name: 'CarPlay' },
  earbuds: { type: 'bluetoothLe', name: 'Earbuds' },
} satisfies Record<string, AudioOutput>;

export class FakeAudioRoute implements AudioRoute {
  /** Assigning it changes the route without an event, as happens while the app is suspended. */
  outputs: AudioOutput[] = [FAKE_OUTPUTS.speaker];
  private readonly listeners = new Set<(outputs: AudioOutput[]) => void>();

  /** Adds `outputs` one at a time, with an event for each. */
  connectOutputs(...outputs: AudioOutput[]): void {
    for (const output of outputs) this.emitOutputs([...new Set([...this.outputs, output])]);
  }

  disconnectOutputs(): void {
    this.emitOutputs([FAKE_OUTPUTS.speaker]);
  }

  getOutputs(): AudioOutput[] {
    return this.outputs;
  }

  subscribeToOutputs(listener: (outputs: AudioOutput[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private emitOutputs(outputs: AudioOutput[]): void {
    this.outputs = outputs;
    this.listeners.forEach((listener) => listener(outputs));
  }
}
