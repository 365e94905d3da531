import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

/** Returns the names of the packages whose patch changes a file in `sourceDirectory`. */
function listPatchedPackages(sourceDirectory) {
  return readdirSync('patches')
    .filter((fileName) => readFileSync(`patches/${fileName}`, 'utf8').includes(`/${sourceDirectory}/`))
    .map((fileName) => fileName.split('+')[0]);
}

// By default Expo links a package's prebuilt binary, which does not contain the patch.
it.each([
  ['apple', 'ios'],
  ['android', 'android'],
])('builds the patched packages from source for %s', (platform, sourceDirectory) => {
  const commandArguments = ['--no', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];

  const { configuration } = JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }));

  expect(configuration.buildFromSource).toEqual(listPatchedPackages(sourceDirectory));
});
