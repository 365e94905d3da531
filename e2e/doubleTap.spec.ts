import { expect, test, type Page } from '@playwright/test';
import { fillField, getControl, openApp, openTab, tapButton } from './support/app';

const TAP_INTERVAL_MS = 80;

async function doubleTapButton(page: Page, name: string) {
  const button = getControl(page, 'button', name);
  await button.tap({ trial: true });
  const { x, y, width, height } = (await button.boundingBox())!;
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

test.beforeEach(({ page }) => openApp(page, 'typical'));

test('leaves the dialog that it opened on screen', async ({ page }) => {
  await tapButton(page, 'Add fuel');
  await fillField(page, 'Amount', '40');

  await doubleTapButton(page, 'Close');
  await tapButton(page, 'Discard');

  await expect(getControl(page, 'textbox', 'Amount')).toBeHidden();
});

test('opens one reminder form', async ({ page }) => {
  await openTab(page, 'Maintenance');

  await doubleTapButton(page, 'Oil and filter');
  await tapButton(page, 'Close');

  await expect(getControl(page, 'tab', 'Maintenance')).toBeVisible();
});

test('types no digit on the keypad that it opened', async ({ page }) => {
  await tapButton(page, 'Driving Mode');

  await doubleTapButton(page, 'Log fuel');
  await tapButton(page, '7');
  await tapButton(page, 'Save');

  await expect(getControl(page, 'heading', '7.00 EUR')).toBeVisible();
});
