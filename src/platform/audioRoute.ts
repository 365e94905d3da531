import type { AudioOutput } from '../domain/sound/audioOutputs';

export interface AudioRoute {
  /** iOS returns the outputs of the current route; Android returns every connected output. */
  getOutputs: () => AudioOutput[];
  /** `listener` may also receive an unchanged list. Returns the function that unsubscribes. */
  subscribeToOutputs: (listener: (outputs: AudioOutput[]) => void) => () => void;
}
