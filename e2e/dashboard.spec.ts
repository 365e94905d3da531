import { expect, test } from '@playwright/test';
import { getControl, getToast, openApp, tapButton } from './support/app';
import { dragElement } from './support/gestures';

const WIDGET_LABEL = /^(This month|Next reminder|Odometer),/;

test('keeps a dragged and a hidden widget after a restart', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Edit widgets');

  await getControl(page, 'switch', 'Odometer').tap();
  await dragElement(getControl(page, 'button', 'Reorder Month expenses'), { x: 0, y: -150 });
  await tapButton(page, 'Save');
  await expect(getToast(page, 'Dashboard saved')).toBeVisible();
  await page.reload();

  await expect(getControl(page, 'button', WIDGET_LABEL)).toHaveText([/^This month/, /^Next reminder/]);
});

test('reorders widgets without dragging, through the menu of the handle', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Edit widgets');

  await tapButton(page, 'Reorder Odometer');
  await tapButton(page, 'Move to top');
  await tapButton(page, 'Save');

  await expect(getControl(page, 'button', WIDGET_LABEL)).toHaveText([
    /^Odometer/,
    /^Next reminder/,
    /^This month/,
  ]);
});

test('closes a sheet that is dragged down', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Quick add');

  await dragElement(getControl(page, 'heading', 'Quick add'), { x: 0, y: 320 });

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('shows the total of a tapped bar', async ({ page }) => {
  await openApp(page, 'typical');

  await getControl(page, 'img', /^Spending by month/).tap();

  await expect(page.getByText(/^October: [\d.]+ EUR$/)).toBeVisible();
});

test('saves a fuel amount with two taps and typing', async ({ page }) => {
  await openApp(page, 'typical');

  await tapButton(page, 'Add fuel');
  await getControl(page, 'button', 'Save expense').tap({ trial: true });
  await page.keyboard.type('10');
  await tapButton(page, 'Save expense');

  await expect(getControl(page, 'button', 'This month')).toContainText('134.54 EUR');
});
