import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { RecognizedLine } from '../../domain/common/recognizedText';
import type { TextRecognizer } from '../textRecognizer';
import { deviceFileStore } from './deviceFileStore';
import { devicePhotoEncoder } from './devicePhotoEncoder';

// Android omits `frame` from a line that has no bounding box.
const EMPTY_FRAME = { left: 0, top: 0, width: 0, height: 0 };

async function recognizeLines(imageUri: string): Promise<RecognizedLine[]> {
  // ML Kit decodes a file at full size, so it reads a downsampled, upright copy.
  const copyUri = await devicePhotoEncoder.encodeJpeg(imageUri);
  try {
    const { blocks } = await TextRecognition.recognize(copyUri);
    return blocks.flatMap(({ lines }) => lines).map(({ text, frame = EMPTY_FRAME }) => ({ text, frame }));
  } finally {
    await deviceFileStore.deleteFile(copyUri);
  }
}

export const deviceTextRecognizer: TextRecognizer = { recognizeLines };
