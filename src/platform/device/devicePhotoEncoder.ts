import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { getMaxEdgeLength } from '../../domain/attachments/photoSize';
import type { PhotoEncoder } from '../photoEncoder';

const JPEG_QUALITY = 0.8;
// Higher than `JPEG_QUALITY`, because the losses of repeated rotations add up.
const ROTATED_JPEG_QUALITY = 0.9;
const THUMBNAIL_EDGE_LENGTH = 256;

// expo-image downsamples while decoding. Given a URI, the manipulator decodes 50 megapixels into 200 MB.
function decodeImage(uri: string, maxEdgeLength: number): Promise<ImageRef> {
  return Image.loadAsync({ uri }, { maxWidth: maxEdgeLength, maxHeight: maxEdgeLength });
}

/** Decodes a thumbnail first, because the size limit depends on the aspect ratio. */
async function decodeAtStoredSize(uri: string): Promise<ImageRef> {
  const thumbnail = await decodeImage(uri, THUMBNAIL_EDGE_LENGTH);
  const maxEdgeLength = getMaxEdgeLength(thumbnail);
  thumbnail.release();
  return decodeImage(uri, maxEdgeLength);
}

/** Also releases `context`, whose bitmap otherwise stays in native memory until garbage collection. */
async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<string> {
  const image = await context.renderAsync().finally(() => context.release());
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    image.release();
  }
}

async function encodeJpeg(sourceUri: string): Promise<string> {
  const image = await decodeAtStoredSize(sourceUri);
  try {
    return await saveJpeg(ImageManipulator.manipulate(image), JPEG_QUALITY);
  } finally {
    image.release();
    // `Image.loadAsync` always writes to the disk cache, where the copy would outlive a deleted photo.
    await Image.clearDiskCache();
  }
}

async function rotateJpeg(jpegUri: string): Promise<string> {
  return saveJpeg(ImageManipulator.manipulate(jpegUri).rotate(90), ROTATED_JPEG_QUALITY);
}

export const devicePhotoEncoder: PhotoEncoder = { encodeJpeg, rotateJpeg };
