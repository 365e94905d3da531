import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { findReducedSize } from '../../domain/attachments/photoSize';
import type { PhotoEncoder } from '../photoEncoder';

const JPEG_QUALITY = 0.8;

async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage: ImageRef | undefined;
  let reducedImage: ImageRef | undefined;
  try {
    sourceImage = await context.renderAsync();
    const reducedSize = findReducedSize(sourceImage);
    if (reducedSize) reducedImage = await context.resize(reducedSize).renderAsync();
    const outputImage = reducedImage ?? sourceImage;
    return (await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    reducedImage?.release();
    sourceImage?.release();
    context.release();
  }
}

export const devicePhotoEncoder: PhotoEncoder = { encodeJpeg };
