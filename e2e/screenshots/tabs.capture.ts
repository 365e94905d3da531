import { test, type Page } from '@playwright/test';
import { fillField, getControl, openApp, openTab, runDevAction, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function captureTabs(page: Page, stateName: string) {
  await openTab(page, 'Maintenance');
  await captureScreen(page, `reminders-${stateName}`);
  await tapRadio(page, 'Service history');
  await captureScreen(page, `history-${stateName}`);
  await openTab(page, 'Expenses');
  await captureScreen(page, `expenses-${stateName}`);
  await tapRadio(page, 'Summary');
  await captureScreen(page, `summary-${stateName}`);
  await tapRadio(page, 'Fuel');
  await captureScreen(page, `fuel-${stateName}`);
  await openTab(page, 'Dashboard');
  await captureScreen(page, `dashboard-${stateName}`);
}

for (const dataset of ['typical', 'extreme'] as const) {
  test(`tabs with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await captureTabs(page, dataset);
  });
}

test('tabs of a fresh install', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Skip');
  for (const tabName of ['Maintenance', 'Expenses', 'Dashboard']) {
    await openTab(page, tabName);
    await captureScreen(page, `${tabName.toLowerCase()}-no-vehicle`);
  }
  await tapButton(page, 'Quick add');
  await captureScreen(page, 'quick-add-no-vehicle');
  await tapButton(page, 'Vehicle');
  await fillField(page, 'Nickname', 'Daily');
  await tapButton(page, 'Save vehicle');
  await captureTabs(page, 'empty');
});

test('tabs whose queries fail', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Fail reads');
  await captureTabs(page, 'error');
});

test('Good to know in place of the Vehicle widget', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Edit widgets');
  await getControl(page, 'switch', 'Vehicle').tap();
  await getControl(page, 'switch', 'Good to know').tap();
  await tapButton(page, 'Reorder Good to know');
  await tapButton(page, 'Move to top');
  await tapButton(page, 'Save');
  await getControl(page, 'button', 'Edit Good to know').waitFor();
  await captureScreen(page, 'dashboard-facts');
});

test('widgets and quick add', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Edit widgets');
  await captureScreen(page, 'widget-editor');
  await getControl(page, 'switch', 'Fuel economy').tap();
  await tapButton(page, 'Save');
  await page.getByText('Dashboard saved').waitFor({ state: 'detached' });
  await getControl(page, 'button', 'See running costs').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-charts');
  await tapButton(page, 'Quick add');
  await captureScreen(page, 'quick-add');
});
