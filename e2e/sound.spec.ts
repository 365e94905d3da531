import { expect, test } from '@playwright/test';
import { encodeSilence } from '../scripts/sounds/wav';
import { getControl, openApp, runDevAction, tapButton } from './support/app';
import { importSound, openSoundSettings } from './support/sound';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Skip');
  await openSoundSettings(page);
});

test('plays the lead-in and then an imported sound when the car connects', async ({ page }) => {
  const playedDurations = await page.evaluateHandle(() => {
    const durations: number[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      durations.push(this.duration);
      return play.call(this);
    };
    return durations;
  });
  await importSound(page, 'Horn.wav', encodeSilence(0.5));
  await expect(getControl(page, 'radio', 'Horn.wav')).toBeChecked();
  await getControl(page, 'switch', 'Play on car audio connect').tap();

  await runDevAction(page, 'Connect car');

  await expect.poll(() => playedDurations.jsonValue()).toEqual([1.5, 0.5]);
});

test('rejects a file that the real decoder cannot load', async ({ page }) => {
  await importSound(page, 'Notes.wav', Buffer.from('This is not audio.'));

  await expect(getControl(page, 'heading', 'That file can’t be played')).toBeVisible();
});
