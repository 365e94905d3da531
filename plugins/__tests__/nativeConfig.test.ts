import { execFileSync } from 'node:child_process';

let modResults;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  modResults = JSON.parse(output)._internal.modResults;
});

it('declares only the Android permissions that the app uses', () => {
  const permissions = modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  // The camera needs the storage permissions up to Android 9.
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it.each(['ACCESS_WIFI_STATE', 'DOWNLOAD_WITHOUT_NOTIFICATION'])(
  'removes %s, which react-native-blob-util declares',
  (name) => {
    expect(modResults.android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  },
);

it('declares no Android service', () => {
  expect(modResults.android.manifest.manifest.application[0].service ?? []).toEqual([]);
});

it('explains the camera and the photo library in the words of the app', () => {
  expect(modResults.ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringMatching(/^Dashkeep/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Dashkeep/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Dashkeep/),
  });
});

it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])('declares no %s on iOS', (key) => {
  expect(modResults.ios.infoPlist[key]).toBeUndefined();
});

it('has no iOS entitlement', () => {
  expect(modResults.ios.entitlements).toEqual({});
});

it('starts in portrait on both platforms', () => {
  const [activity] = modResults.android.manifest.manifest.application[0].activity;

  expect(activity.$['android:screenOrientation']).toBe('portrait');
  expect(modResults.ios.infoPlist.EXDefaultScreenOrientationMask).toBe('UIInterfaceOrientationMaskPortrait');
});

it('lists the landscape orientations of Driving Mode in Info.plist', () => {
  expect(modResults.ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

it('lets the iOS status bar follow the color scheme of the window', () => {
  expect(modResults.ios.infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

it('adopts the scene lifecycle, which the iOS 27 SDK requires', () => {
  expect(modResults.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

it('keeps the English layout left to right on both platforms', () => {
  expect(modResults.ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(modResults.android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    }),
  );
});
