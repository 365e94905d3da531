import { test, type Page } from '@playwright/test';
import { fillField, openApp, openTab, runDevAction, tapButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function addReading(page: Page, text: string) {
  await tapButton(page, 'Add reading');
  await fillField(page, 'Odometer', text);
  await tapButton(page, 'Save reading');
}

test('odometer history', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Odometer');
  await captureScreen(page, 'odometer-history');
  await addReading(page, '4470');
  await tapButton(page, 'Lower it');
  await captureScreen(page, 'odometer-history-break');
  await addReading(page, '44700');
  await captureScreen(page, 'odometer-history-mistyped');
  await tapButton(page, /Looks mistyped$/);
  await captureScreen(page, 'odometer-form-edit');
});

test('odometer history with extreme values', async ({ page }) => {
  await openApp(page, 'extreme');
  await tapButton(page, 'Odometer');
  await captureScreen(page, 'odometer-history-extreme');
});

test('stale reading', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, '+30 d');
  await openTab(page, 'Maintenance');
  await captureScreen(page, 'stale-reading-list');
  await tapButton(page, 'Oil and filter');
  await captureScreen(page, 'stale-reading-page');
});

test('reminders after a replaced odometer', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Odometer');
  await addReading(page, '120');
  await tapButton(page, 'Lower it');
  await tapButton(page, 'Back');
  await openTab(page, 'Maintenance');
  await captureScreen(page, 'odometer-review-list');
  await tapButton(page, 'Oil and filter');
  await captureScreen(page, 'odometer-review-page');
});
