import { expect, test } from '@playwright/test';
import { fillField, getControl, getToast, openApp, openTab, pickDate, tapButton } from './support/app';
import { dragElement } from './support/gestures';

test('finds a vehicle, its expense and its reminder after a restart', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Add your first vehicle');
  await fillField(page, 'Nickname', 'Daily');
  await tapButton(page, 'Save vehicle');
  await tapButton(page, 'Add fuel');
  await fillField(page, 'Amount', '40,50');
  await tapButton(page, 'Save expense');
  await tapButton(page, 'Quick add');
  await tapButton(page, 'Reminder');
  await fillField(page, 'Title', 'Inspection');
  await pickDate(page, 'Due date', '2027-01-20');
  await tapButton(page, 'Save reminder');
  await expect(getToast(page, 'Reminder saved')).toBeVisible();

  await page.reload();

  await expect(getControl(page, 'button', 'This month')).toContainText('40.50 USD');
  await expect(getControl(page, 'button', 'Next reminder, Inspection, Due soon, 12 days left')).toBeVisible();
});

test('deletes a vehicle by swiping, after a confirmation with the counts', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Switch vehicle');
  await tapButton(page, 'Manage vehicles');

  await dragElement(getControl(page, 'button', 'Weekend'), { x: -150, y: 0 });
  await tapButton(page, 'Delete Weekend');
  await expect(page.getByRole('dialog')).toContainText(
    '3 reminders, 1 service record, 21 expenses and 0 documents',
  );
  await tapButton(page, 'Delete vehicle');

  await expect(getControl(page, 'button', /^(Daily|Family|Weekend),/)).toHaveText([/^Daily/, /^Family/]);
});

test('loads older expenses while the list scrolls', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Expenses');

  await expect(async () => {
    await page
      .getByRole('button', { name: /^(Fuel|Parking),/ })
      .first()
      .waitFor();
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('January 2025')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});
