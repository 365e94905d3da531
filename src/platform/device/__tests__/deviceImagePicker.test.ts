import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { deviceImagePicker } from '../deviceImagePicker';

jest.mock('expo-image-picker');

const uri = 'file:///cache/ImagePicker/1.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri }] };

beforeEach(() => jest.clearAllMocks());

it('opens the library without requesting a permission', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await deviceImagePicker.pickImage('library')).toEqual({ status: 'picked', uri });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('takes a photo at full quality once the permission is granted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await deviceImagePicker.pickImage('camera')).toEqual({ status: 'picked', uri });
  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'images', quality: 1 });
});

it('does not open the camera without the permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceImagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceImagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

it.each([
  [PICKED_RESULT, { uri }],
  [{ code: 'ERR_FAILED', message: 'Failed' }, null],
  [null, null],
])('maps the pending result %j', async (result, expectedImage) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await deviceImagePicker.takePendingImage()).toEqual(expectedImage);
});
