import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useRuntime';

export interface PhotoSource {
  uri: string;
  onError: () => void;
}

/** Returns the source for `Photo`, or null when the file at `fileUri` is missing or cannot be decoded. */
export function usePhotoSource(fileUri: string | null): PhotoSource | null {
  const { fileStore } = useServices();
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  if (fileUri === null || fileUri === undecodableUri) return null;
  const source = fileStore.findMediaSource(fileUri);
  return source && { ...source, onError: () => setUndecodableUri(fileUri) };
}

interface PhotoProps extends Omit<ImageProps, 'source' | 'cachePolicy' | 'onError' | 'recyclingKey'> {
  source: PhotoSource;
}

/** Shows a photo without the default disk cache, whose copy would remain after the photo is deleted. */
export function Photo({ source: { uri, onError }, ...imageProps }: PhotoProps): ReactNode {
  return <Image {...imageProps} source={{ uri }} recyclingKey={uri} cachePolicy="memory" onError={onError} />;
}
