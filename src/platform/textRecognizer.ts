import type { RecognizedLine } from '../domain/common/recognizedText';

export interface TextRecognizer {
  /** Returns the image's lines in block order, so columns can follow one another. It runs on the device. */
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}
