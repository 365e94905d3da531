import TextRecognition from '@react-native-ml-kit/text-recognition';
import { deviceFileStore } from '../deviceFileStore';
import { devicePhotoEncoder } from '../devicePhotoEncoder';
import { deviceTextRecognizer } from '../deviceTextRecognizer';

jest.mock('@react-native-ml-kit/text-recognition');
jest.mock('../devicePhotoEncoder', () => ({ devicePhotoEncoder: { encodeJpeg: jest.fn() } }));

const IMAGE_URI = 'file:///cache/ImagePicker/1.heic';
const FRAME = { left: 10, top: 20, width: 300, height: 40 };
const copyUri = deviceFileStore.getCacheUri('ImageManipulator/1.jpg');

function mockBlocks(...blocks) {
  TextRecognition.recognize.mockResolvedValue({ text: '', blocks: blocks.map((lines) => ({ lines })) });
}

beforeEach(async () => {
  await deviceFileStore.writeBytes(copyUri, Uint8Array.of(1));
  devicePhotoEncoder.encodeJpeg.mockResolvedValue(copyUri);
  mockBlocks();
});

it('returns the text and frame of each line of each block', async () => {
  mockBlocks(
    [{ text: 'TOTAL', frame: FRAME, elements: [] }],
    [{ text: '41.20', frame: FRAME, elements: [] }],
  );

  expect(await deviceTextRecognizer.recognizeLines(IMAGE_URI)).toEqual([
    { text: 'TOTAL', frame: FRAME },
    { text: '41.20', frame: FRAME },
  ]);
});

it('keeps a line that has no frame', async () => {
  mockBlocks([{ text: 'TOTAL' }]);

  expect(await deviceTextRecognizer.recognizeLines(IMAGE_URI)).toEqual([
    { text: 'TOTAL', frame: { left: 0, top: 0, width: 0, height: 0 } },
  ]);
});

it('passes ML Kit a downsampled copy', async () => {
  await deviceTextRecognizer.recognizeLines(IMAGE_URI);

  expect(devicePhotoEncoder.encodeJpeg).toHaveBeenLastCalledWith(IMAGE_URI);
  expect(TextRecognition.recognize).toHaveBeenLastCalledWith(copyUri);
});

it('deletes the copy when recognition fails', async () => {
  TextRecognition.recognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(deviceTextRecognizer.recognizeLines(IMAGE_URI)).rejects.toThrow('Text recognition failed');

  expect(await deviceFileStore.findFileSize(copyUri)).toBeNull();
});
