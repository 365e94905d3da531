import { execFileSync } from 'node:child_process';

it.each([
  ['apple', '"AudioRouteModule"'],
  ['android', '"app.dashkeep.audioroute.AudioRouteModule"'],
])('is autolinked for %s', (platform, expectedClassName) => {
  const commandArguments = ['--no', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];

  expect(execFileSync('npx', commandArguments, { encoding: 'utf8' })).toContain(expectedClassName);
});
