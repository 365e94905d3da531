import { expect, test, type Locator, type Page } from '@playwright/test';
import { fillField, getControl, openApp, openTab, tapButton } from './support/app';

type Point = { x: number; y: number };

const TAP_INTERVAL_MS = 80;

async function getCenter(control: Locator) {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function tapInQuickSuccession(page: Page, first: Point, second: Point) {
  await page.touchscreen.tap(first.x, first.y);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.touchscreen.tap(second.x, second.y);
}

async function doubleTapButton(page: Page, name: string) {
  const center = await getCenter(getControl(page, 'button', name));
  await tapInQuickSuccession(page, center, center);
}

async function expectUncoveredDashboard(page: Page) {
  await getControl(page, 'button', 'Quick add').tap({ trial: true });
  await expect(getControl(page, 'tab', 'Dashboard')).toHaveAttribute('aria-selected', 'true');
}

test.beforeEach(({ page }) => openApp(page, 'typical'));

test('leaves the dialog that it opened on screen', async ({ page }) => {
  await tapButton(page, 'Add fuel');
  await fillField(page, 'Amount', '40');

  await doubleTapButton(page, 'Close');
  await tapButton(page, 'Discard');

  await expect(getControl(page, 'textbox', 'Amount')).toBeHidden();
});

test('opens one reminder page', async ({ page }) => {
  await openTab(page, 'Maintenance');

  await doubleTapButton(page, 'Oil and filter');
  await tapButton(page, 'Back');

  await expect(getControl(page, 'tab', 'Maintenance')).toBeVisible();
});

test('types no digit on the keypad that it opened', async ({ page }) => {
  await tapButton(page, 'Driving Mode');

  await doubleTapButton(page, 'Log fuel');
  await tapButton(page, '7');
  await tapButton(page, 'Save');

  await expect(getControl(page, 'heading', '7.00 EUR')).toBeVisible();
});

test('does not open Quick add after it exits Driving Mode', async ({ page }) => {
  const addButtonCenter = await getCenter(getControl(page, 'button', 'Quick add'));
  await tapButton(page, 'Driving Mode');
  await getControl(page, 'button', 'Exit').tap({ trial: true });

  await tapInQuickSuccession(page, addButtonCenter, addButtonCenter);

  await expectUncoveredDashboard(page);
});

test('does not open Quick add after it finishes a checklist', async ({ page }) => {
  await tapButton(page, /^Checklist/);
  await page.getByRole('checkbox').first().tap();

  await doubleTapButton(page, 'Finish');

  await expectUncoveredDashboard(page);
});

test('does not press the button behind the sheet that it closed', async ({ page }) => {
  const settingsButtonCenter = await getCenter(getControl(page, 'button', 'Settings'));
  await tapButton(page, 'Quick add');
  await getControl(page, 'button', 'Reminder').tap({ trial: true });

  await tapInQuickSuccession(page, settingsButtonCenter, settingsButtonCenter);

  await expectUncoveredDashboard(page);
});

test('types a repeated digit twice', async ({ page }) => {
  await tapButton(page, 'Driving Mode');
  await tapButton(page, 'Log fuel');

  await doubleTapButton(page, '7');
  await tapButton(page, 'Save');

  await expect(getControl(page, 'heading', '77.00 EUR')).toBeVisible();
});

test('accepts an immediate tap on another part of the next screen', async ({ page }) => {
  const maintenanceTabCenter = await getCenter(getControl(page, 'tab', 'Maintenance'));
  const addButtonCenter = await getCenter(getControl(page, 'button', 'Quick add'));

  await tapInQuickSuccession(page, maintenanceTabCenter, addButtonCenter);

  await expect(getControl(page, 'dialog', 'Quick add')).toBeVisible();
});
