import { test } from '@playwright/test';
import { fillField, getControl, openApp, openTab, pickDate, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('expense list and search', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Expenses');
  await getControl(page, 'heading', 'January 2027').waitFor();
  await captureScreen(page, 'costs-list');
  await tapButton(page, 'Search');
  await fillField(page, 'Search expenses', 'rent parking');
  await captureScreen(page, 'costs-search');
});

test('summary and chart widget', async ({ page }) => {
  await openApp(page, 'typical');
  await getControl(page, 'button', 'See summary').scrollIntoViewIfNeeded();
  await captureScreen(page, 'costs-chart-widget');
  await tapButton(page, 'See summary');
  await captureScreen(page, 'costs-summary');
  await tapButton(page, 'Period');
  await tapRadio(page, '12 months');
  await captureScreen(page, 'costs-summary-twelve-months');
  await tapButton(page, 'Currency');
  await captureScreen(page, 'costs-summary-currency');
});

test('recurring expenses', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Expenses');
  await tapButton(page, 'Recurring expenses');
  await captureScreen(page, 'recurring-list');
  await tapButton(page, 'Stop repeating, Garage rent');
  await captureScreen(page, 'recurring-stop');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Roadside cover.*Quarterly/);
  await captureScreen(page, 'recurring-form');
});

test('a first recurring expense', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Expenses');
  await tapButton(page, 'Switch vehicle');
  await tapRadio(page, 'Weekend');
  await tapRadio(page, 'Summary');
  await tapButton(page, 'Recurring expenses');
  await captureScreen(page, 'recurring-empty');
  await tapButton(page, 'Add recurring expense');
  await fillField(page, 'Amount', '48.50');
  await pickDate(page, 'Date', '2026-10-31');
  await captureScreen(page, 'recurring-new');
  await tapButton(page, 'Save expense');
  await tapButton(page, 'Back');
  await tapRadio(page, 'List');
  await getControl(page, 'button', /^Insurance.*Recurring/)
    .first()
    .tap();
  await captureScreen(page, 'recurring-occurrence');
});

test('costs with long texts and large amounts', async ({ page }) => {
  await openApp(page, 'extreme');
  await openTab(page, 'Expenses');
  await tapRadio(page, 'Summary');
  await captureScreen(page, 'costs-summary-extreme');
  await tapButton(page, 'Recurring expenses');
  await captureScreen(page, 'recurring-extreme');
});

test('default currency offer', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Default currency');
  await tapRadio(page, 'CHF');
  await captureScreen(page, 'costs-default-currency');
});
