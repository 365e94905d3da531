import { ImageManipulator } from 'expo-image-manipulator';
import { devicePhotoEncoder } from '../devicePhotoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockManipulator(sourceSize) {
  const [sourceImage, reducedImage] = ['source', 'reduced'].map((name) => ({
    ...sourceSize,
    saveAsync: jest.fn().mockResolvedValue({ uri: `file:///${name}.jpg` }),
    release: jest.fn(),
  }));
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(sourceImage).mockResolvedValueOnce(reducedImage),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, sourceImage, reducedImage };
}

it('re-encodes a small image at its own size', async () => {
  const { context, sourceImage } = mockManipulator({ width: 800, height: 600 });

  expect(await devicePhotoEncoder.encodeJpeg('file:///picked.heic')).toBe('file:///source.jpg');
  expect(context.resize).not.toHaveBeenCalled();
  expect(sourceImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('reduces a large image', async () => {
  const { context } = mockManipulator({ width: 3024, height: 4032 });

  expect(await devicePhotoEncoder.encodeJpeg('file:///picked.heic')).toBe('file:///reduced.jpg');
  expect(context.resize).toHaveBeenCalledWith({ width: 2121, height: 2828 });
});

it('releases the native objects when saving fails', async () => {
  const nativeObjects = mockManipulator({ width: 3024, height: 4032 });
  nativeObjects.reducedImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(devicePhotoEncoder.encodeJpeg('file:///picked.heic')).rejects.toThrow('ENOSPC');

  for (const { release } of Object.values(nativeObjects)) expect(release).toHaveBeenCalledTimes(1);
});
