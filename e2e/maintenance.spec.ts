import { expect, test } from '@playwright/test';
import { fillField, getControl, getToast, openApp, openTab, tapButton, tapRadio } from './support/app';

test.beforeEach(({ page }) => openApp(page, 'typical'));

test('marks the next reminder done in two taps, and undoes it', async ({ page }) => {
  const dueReminder = getControl(page, 'button', /^Next reminder, Oil and filter, Due soon/);
  await tapButton(page, 'Mark done');
  await expect(getControl(page, 'checkbox', 'Oil and filter')).toBeChecked();
  await tapButton(page, 'Mark done');
  await expect(getToast(page, 'Marked done')).toBeVisible();
  await expect(dueReminder).toBeHidden();

  await tapButton(page, 'Undo');

  await expect(dueReminder).toBeVisible();
});

test('logs an invoice with four jobs in one form', async ({ page }) => {
  await openTab(page, 'Maintenance');
  await tapRadio(page, 'Service history');
  await tapButton(page, 'Log service');

  await tapButton(page, /^Show \d+ more/);
  for (const title of ['Oil and filter', 'Tire rotation', 'Brake fluid'])
    await getControl(page, 'checkbox', title).tap();
  await tapButton(page, 'Other job');
  await expect(getControl(page, 'textbox', 'Job 1')).toBeFocused();
  await page.keyboard.type('Wheel alignment');
  await fillField(page, 'Odometer', '44900');
  await fillField(page, 'Total cost', '310');
  await getControl(page, 'textbox', 'Workshop').tap();
  await tapRadio(page, 'City Honda');
  await tapButton(page, 'Save 4 jobs');

  await expect(
    getControl(page, 'button', /Wheel alignment, 310.00 EUR, Today, 44,900 km, City Honda$/),
  ).toBeVisible();
});
