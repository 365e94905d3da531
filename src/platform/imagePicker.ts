export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  /** A copy in the cache directory, which the caller deletes. */
  uri: string;
}

export type ImagePickResult =
  ({ status: 'picked' } & PickedImage) | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface ImagePicker {
  pickImage: (source: ImageSource) => Promise<ImagePickResult>;
  /** Returns, once, the image of a pick during which Android destroyed the activity. */
  takePendingImage: () => Promise<PickedImage | null>;
}

/** The picker's subdirectory of the cache directory. After a pending pick it also holds the camera's original. */
export const PICKED_IMAGE_DIRECTORY = 'ImagePicker';
