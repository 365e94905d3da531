import { test } from '@playwright/test';
import { fillField, openApp, openTab, runDevAction, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test.beforeEach(({ page }) => openApp(page, 'typical'));

test('expense form', async ({ page }) => {
  await tapButton(page, 'Add fuel');
  await captureScreen(page, 'expense-form-empty');
  await fillField(page, 'Amount', '1,000,000.01');
  await fillField(page, 'Volume', '501');
  await tapButton(page, 'Save expense');
  await captureScreen(page, 'expense-form-invalid');
  await fillField(page, 'Amount', '64.10');
  await fillField(page, 'Volume', '36.2');
  await fillField(page, 'Odometer', '45,160');
  await captureScreen(page, 'expense-form');
  await tapButton(page, 'Currency');
  await captureScreen(page, 'currency-sheet');
  await tapRadio(page, 'EUR');
  await runDevAction(page, 'Fail writes');
  await tapButton(page, 'Save expense');
  await captureScreen(page, 'expense-form-failed');
  await tapButton(page, 'Close');
  await captureScreen(page, 'discard-dialog');
});

test('expense search and deletion', async ({ page }) => {
  await openTab(page, 'Expenses');
  await tapButton(page, 'Search');
  await fillField(page, 'Search expenses', 'ferry');
  await captureScreen(page, 'expenses-no-match');
  await tapButton(page, 'Clear filters');
  await tapButton(page, 'Swiss vignette');
  await captureScreen(page, 'expense-form-edit');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'expense-delete-dialog');
});

test('odometer form', async ({ page }) => {
  await tapButton(page, 'Update odometer');
  await fillField(page, 'Odometer', '446000');
  await captureScreen(page, 'odometer-form');
  await tapButton(page, 'Save reading');
  await captureScreen(page, 'odometer-jump-dialog');
  await tapButton(page, 'Correct it');
  await fillField(page, 'Odometer', '4460');
  await tapButton(page, 'Save reading');
  await captureScreen(page, 'odometer-decrease-dialog');
});

test('reminder form', async ({ page }) => {
  await tapButton(page, 'Quick add');
  await tapButton(page, 'Reminder');
  await tapButton(page, 'Save reminder');
  await captureScreen(page, 'reminder-form-invalid');
  await tapRadio(page, 'Oil and filter');
  await captureScreen(page, 'reminder-form');
  await tapButton(page, 'Due date');
  await captureScreen(page, 'date-sheet');
});
