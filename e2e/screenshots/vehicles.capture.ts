import { test } from '@playwright/test';
import { fillField, getControl, openApp, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';

for (const dataset of ['typical', 'extreme'] as const) {
  test(`vehicles with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await tapButton(page, 'Switch vehicle');
    await captureScreen(page, `switcher-${dataset}`);
    await tapButton(page, 'Manage vehicles');
    await captureScreen(page, `vehicles-${dataset}`);
    await tapButton(page, /, Active/);
    await captureScreen(page, `vehicle-detail-${dataset}`);
    await tapButton(page, 'Archive vehicle');
    await captureScreen(page, `vehicle-archive-dialog-${dataset}`);
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Delete vehicle');
    await captureScreen(page, `vehicle-delete-dialog-${dataset}`);
  });
}

test('vehicle form', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Odometer');
  await tapButton(page, 'Edit vehicle');
  await captureScreen(page, 'vehicle-form');
  await tapButton(page, 'Odometer unit');
  await tapRadio(page, 'Miles');
  await tapButton(page, 'Save vehicle');
  await captureScreen(page, 'vehicle-unit-dialog');
  await tapButton(page, 'Cancel');
  await fillField(page, 'Nickname', '');
  await fillField(page, 'Year', '19');
  await tapButton(page, 'Save vehicle');
  await captureScreen(page, 'vehicle-form-invalid');
});

test('settings', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapButton(page, 'Distance');
  await captureScreen(page, 'settings-option-sheet');
  await tapRadio(page, 'Miles');
  await captureScreen(page, 'settings-unit-dialog');
  await tapButton(page, 'Cancel');
  await getControl(page, 'button', 'About Dashkeep').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await tapButton(page, 'About Dashkeep');
  await captureScreen(page, 'about');
});
