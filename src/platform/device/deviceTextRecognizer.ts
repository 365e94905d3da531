import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../textRecognizer';

export const deviceTextRecognizer: TextRecognizer = {
  recognizeText: async (imageUri) => (await TextRecognition.recognize(imageUri)).text,
};
