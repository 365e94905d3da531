import { test, type Page } from '@playwright/test';
import { encodeSilence } from '../../scripts/sounds/wav';
import { getControl, openApp, runDevAction, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { importSound, openSoundSettings } from '../support/sound';

const DRIVING_VIEWPORTS = [
  { width: 568, height: 320 },
  { width: 844, height: 390 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

function captureDriving(page: Page, name: string) {
  return captureScreen(page, `driving-${name}`, DRIVING_VIEWPORTS);
}

async function typeAmount(page: Page, amount: string) {
  for (const key of amount) await tapButton(page, key === '.' ? 'Decimal point' : key);
}

async function checkFirstItems(page: Page) {
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).tap();
}

for (const dataset of ['typical', 'extreme'] as const) {
  test(`Driving Mode with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await runDevAction(page, 'Connect car');
    await tapButton(page, 'Driving Mode');
    await getControl(page, 'button', 'Play sound').waitFor();
    await captureDriving(page, `menu-${dataset}`);
    await tapButton(page, /^Log /);
    await typeAmount(page, dataset === 'typical' ? '64.10' : '888888.88');
    await captureDriving(page, `keypad-${dataset}`);
    await tapButton(page, 'Save');
    await captureDriving(page, `logged-${dataset}`);
    await tapButton(page, 'Done');
    await tapButton(page, 'Checklist');
    await checkFirstItems(page);
    await captureDriving(page, `checklist-${dataset}`);
    await tapButton(page, 'Finish');
    await captureDriving(page, `finished-${dataset}`);
  });

  test(`checklist with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await getControl(page, 'button', 'Checklist').scrollIntoViewIfNeeded();
    await captureScreen(page, `checklist-widget-${dataset}`);
    await tapButton(page, 'Checklist');
    await checkFirstItems(page);
    await captureScreen(page, `checklist-run-${dataset}`);
    await tapButton(page, 'Edit checklist');
    await captureScreen(page, `checklist-editor-${dataset}`);
    await tapButton(page, 'Back');
    await tapRadio(page, 'Past runs');
    await captureScreen(page, `checklist-history-${dataset}`);
    await getControl(page, 'button', /Incomplete/)
      .first()
      .tap();
    await captureScreen(page, `checklist-past-run-${dataset}`);
  });
}

test('Driving Mode with an amount over the limit', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Driving Mode');
  await tapButton(page, 'Log fuel');
  await typeAmount(page, '8888888.88');
  await tapButton(page, 'Save');
  await captureDriving(page, 'keypad-error');
});

test('Driving Mode and the checklist on a fresh install', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Skip');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Driving Mode');
  await captureDriving(page, 'menu-empty');
  await tapButton(page, 'Log fuel');
  await captureDriving(page, 'keypad-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Checklist');
  await captureDriving(page, 'checklist-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Exit');
  await tapButton(page, /^Checklist$/);
  await captureScreen(page, 'checklist-run-empty');
  await tapRadio(page, 'Past runs');
  await captureScreen(page, 'checklist-history-empty');
  await tapButton(page, 'Edit checklist');
  await captureScreen(page, 'checklist-editor-empty');
  await tapButton(page, 'Add No warning lights');
  await tapButton(page, 'Delete No warning lights');
  await captureScreen(page, 'checklist-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Add item');
  await tapButton(page, 'Save item');
  await captureScreen(page, 'checklist-item-error');
});

test('connection sound', async ({ page }) => {
  await openApp(page, 'typical');
  await openSoundSettings(page);
  await captureScreen(page, 'sound');
  await runDevAction(page, 'Connect car');
  await tapButton(page, 'Play for');
  await getControl(page, 'checkbox', 'Civic HandsFree').tap();
  await captureScreen(page, 'sound-devices');
  await tapButton(page, 'Done');
  await tapButton(page, 'Daily');
  await captureScreen(page, 'sound-vehicle');
  await tapButton(page, 'Done');
  await captureScreen(page, 'sound-vehicles');
  await importSound(page, 'Road trip.wav', encodeSilence(14.2));
  await captureScreen(page, 'sound-rejected');
  await tapButton(page, 'Cancel');
  await importSound(page, 'Good morning from the kids (final recording, take 2).wav', encodeSilence(3.2));
  await captureScreen(page, 'sound-custom');
  await runDevAction(page, 'Corrupt imported sound');
  await tapButton(page, 'Test sound');
  await page.getByText(/plays instead/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sound-fallback');
  await tapButton(page, 'Remove your sound');
  await captureScreen(page, 'sound-remove');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Play when Dashkeep is closed');
  await captureScreen(page, 'sound-shortcuts');
});
