import { test } from '@playwright/test';
import { fillField, getControl, openApp, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createPageJpeg } from '../support/photos';

for (const dataset of ['typical', 'extreme'] as const) {
  test(`vehicles with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await captureScreen(page, `vehicle-dashboard-${dataset}`);
    await tapButton(page, 'Switch vehicle');
    await captureScreen(page, `switcher-${dataset}`);
    await tapButton(page, 'Manage vehicles');
    await captureScreen(page, `vehicles-${dataset}`);
    await tapButton(page, /, Active/);
    await page.getByText('Last 12 months').waitFor();
    await captureScreen(page, `vehicle-detail-${dataset}`);
    await page.getByText('Fuel type').scrollIntoViewIfNeeded();
    await captureScreen(page, `vehicle-detail-end-${dataset}`);
    await tapButton(page, 'Edit Good to know');
    await captureScreen(page, `vehicle-facts-${dataset}`);
    await tapButton(page, 'Close');
    await tapButton(page, 'Vehicle options');
    await captureScreen(page, `vehicle-menu-${dataset}`);
    await tapButton(page, 'Archive vehicle');
    await captureScreen(page, `vehicle-archive-dialog-${dataset}`);
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Vehicle options');
    await tapButton(page, 'Delete vehicle');
    await captureScreen(page, `vehicle-delete-dialog-${dataset}`);
  });
}

test('first vehicle, from Onboarding to the archive', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'onboarding');
  await tapButton(page, 'Add your first vehicle');
  await tapRadio(page, 'SUV');
  await tapRadio(page, 'Red');
  await fillField(page, 'Nickname', 'Family');
  await fillField(page, 'Odometer', '144,600');
  await captureScreen(page, 'vehicle-form-new');
  await tapButton(page, 'Save vehicle');
  await page.getByText('Get Family ready').waitFor();
  await page.getByText('Vehicle added').waitFor({ state: 'detached' });
  await captureScreen(page, 'vehicle-dashboard-setup');
  await tapButton(page, 'Vehicle details');
  await captureScreen(page, 'vehicle-detail-empty');
  await tapButton(page, 'Vehicle options');
  await tapButton(page, 'Archive vehicle');
  await tapButton(page, 'Archive');
  await captureScreen(page, 'vehicle-detail-archived');
  await tapButton(page, 'Back');
  await captureScreen(page, 'vehicle-dashboard-archived');
});

test('vehicle with a photo', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Vehicle details');
  await tapButton(page, 'Edit vehicle');
  await tapButton(page, 'Add photo');
  const buffer = await createPageJpeg(page, 800);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await getControl(page, 'button', 'Replace photo').waitFor();
  await captureScreen(page, 'vehicle-form-photo');
  await tapButton(page, 'Save vehicle');
  await tapButton(page, 'Expenses');
  await captureScreen(page, 'vehicle-expenses');
  await page.reload();
  await getControl(page, 'button', 'Vehicle details').waitFor();
  await captureScreen(page, 'vehicle-dashboard-photo');
  await tapButton(page, 'Switch vehicle');
  await tapButton(page, 'Manage vehicles');
  await captureScreen(page, 'vehicles-photo');
});

test('vehicle form', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Vehicle details');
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
