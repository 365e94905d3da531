import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { ImagePicker, ImagePickResult } from '../imagePicker';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function toPickResult({ assets }: ImagePickerResult): ImagePickResult {
  const asset = assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}

export const deviceImagePicker: ImagePicker = {
  pickImage: async (source) => {
    // The system photo picker needs no permission.
    if (source === 'library') return toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS));
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPickResult(await launchCameraAsync(PICKER_OPTIONS)) : { status: 'permissionDenied' };
  },
  takePendingImage: async () => {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? { uri: asset.uri } : null;
  },
};
