import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Appearance } from 'react-native';
import { deviceDisplay } from '../deviceDisplay';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

it('releases the keep-awake tag that it activated', async () => {
  await deviceDisplay.setKeptAwake(true);
  await deviceDisplay.setKeptAwake(false);

  const [[activatedTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activatedTag);
});

it.each([
  [true, OrientationLock.DEFAULT],
  [false, OrientationLock.PORTRAIT_UP],
])('sets the orientation lock for isAllowed %s', async (isAllowed, expectedLock) => {
  await deviceDisplay.setRotationAllowed(isAllowed);

  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets the native color scheme for the theme preference %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceDisplay.setColorScheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
