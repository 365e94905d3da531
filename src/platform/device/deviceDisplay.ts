import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Appearance } from 'react-native';
import type { Display } from '../display';

const KEEP_AWAKE_TAG = 'dashkeep';

export const deviceDisplay: Display = {
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setKeptAwake: (isKeptAwake) =>
    isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  setRotationAllowed: (isAllowed) =>
    lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
};
