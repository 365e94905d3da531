import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { devicePhotoEncoder } from '../devicePhotoEncoder';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///source.heic';
const OUTPUT_URI = 'file:///output.jpg';

let thumbnail, decodedImage, renderedImage, context;

beforeEach(() => {
  jest.resetAllMocks();
  thumbnail = { width: 192, height: 256, release: jest.fn() };
  decodedImage = { release: jest.fn() };
  renderedImage = { saveAsync: jest.fn().mockResolvedValue({ uri: OUTPUT_URI }), release: jest.fn() };
  context = {
    renderAsync: jest.fn().mockResolvedValue(renderedImage),
    rotate: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  Image.loadAsync.mockResolvedValueOnce(thumbnail).mockResolvedValueOnce(decodedImage);
  ImageManipulator.manipulate.mockReturnValue(context);
});

describe('encodeJpeg', () => {
  it('never decodes more than the stored size', async () => {
    await devicePhotoEncoder.encodeJpeg(SOURCE_URI);

    expect(Image.loadAsync.mock.calls).toEqual([
      [{ uri: SOURCE_URI }, { maxWidth: 256, maxHeight: 256 }],
      [{ uri: SOURCE_URI }, { maxWidth: 2828, maxHeight: 2828 }],
    ]);
    expect(ImageManipulator.manipulate.mock.calls).toEqual([[decodedImage]]);
  });

  it('saves the pixels as a JPEG', async () => {
    expect(await devicePhotoEncoder.encodeJpeg(SOURCE_URI)).toBe(OUTPUT_URI);
    expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('clears the disk cache of the decoder', async () => {
    await devicePhotoEncoder.encodeJpeg(SOURCE_URI);

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  it('releases the native objects when saving fails', async () => {
    renderedImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(devicePhotoEncoder.encodeJpeg(SOURCE_URI)).rejects.toThrow('ENOSPC');

    for (const { release } of [thumbnail, decodedImage, renderedImage, context]) {
      expect(release).toHaveBeenCalledTimes(1);
    }
  });
});

describe('rotateJpeg', () => {
  it('saves a copy rotated clockwise', async () => {
    expect(await devicePhotoEncoder.rotateJpeg('file:///stored.jpg')).toBe(OUTPUT_URI);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///stored.jpg');
    expect(context.rotate).toHaveBeenCalledWith(90);
  });
});
