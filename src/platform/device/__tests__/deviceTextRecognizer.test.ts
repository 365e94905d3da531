import TextRecognition from '@react-native-ml-kit/text-recognition';
import { deviceTextRecognizer } from '../deviceTextRecognizer';

jest.mock('@react-native-ml-kit/text-recognition');

it('returns the text that ML Kit reads from the image', async () => {
  TextRecognition.recognize.mockResolvedValue({ text: 'VIN\n1HGCM82633A004352', blocks: [] });

  const text = await deviceTextRecognizer.recognizeText('file:///cache/ImagePicker/1.jpg');

  expect(text).toBe('VIN\n1HGCM82633A004352');
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///cache/ImagePicker/1.jpg');
});
