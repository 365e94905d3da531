import { test, type Page } from '@playwright/test';
import { fillField, getControl, openApp, openTab, runDevAction, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createPageJpeg } from '../support/photos';

async function openVehicle(page: Page, dataset: 'typical' | 'extreme', nickname: string) {
  await openApp(page, dataset);
  await tapButton(page, 'Switch vehicle');
  await tapRadio(page, nickname);
  await getControl(page, 'button', new RegExp(`^Switch vehicle.*${nickname}`)).waitFor();
}

async function captureStatistics(page: Page, name: string) {
  await openTab(page, 'Expenses');
  await tapRadio(page, 'Summary');
  await tapRadio(page, 'Fuel');
  await captureScreen(page, name);
  await page.getByRole('img', { name: /^Price over/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, `${name}-price`);
}

test('the form of a plug-in hybrid', async ({ page }) => {
  await openVehicle(page, 'extreme', 'Commuter');
  await tapButton(page, 'Add fuel');
  await getControl(page, 'textbox', 'Amount').waitFor();
  await captureScreen(page, 'fuel-form-empty');
  await fillField(page, 'Amount', '64.71');
  await fillField(page, 'Volume', '38.52');
  await fillField(page, 'Price', '1.860');
  await captureScreen(page, 'fuel-form-mismatch');
  await tapRadio(page, 'Charging');
  await tapButton(page, 'Change and clear');
  await fillField(page, 'Amount', '0');
  await tapButton(page, 'No cost? Turn on Free');
  await captureScreen(page, 'fuel-form-free');
  await tapButton(page, 'More category options');
  await tapRadio(page, 'Loan or lease');
  await captureScreen(page, 'fuel-form-loan');
});

test('the figures of a plug-in hybrid', async ({ page }) => {
  await openVehicle(page, 'extreme', 'Commuter');
  await openTab(page, 'Expenses');
  await captureScreen(page, 'fuel-list-two-fuels');
  await captureStatistics(page, 'fuel-two-fuels');
});

test('Driving Mode with two fuels', async ({ page }) => {
  await openVehicle(page, 'extreme', 'Commuter');
  await tapButton(page, 'Driving Mode');
  await tapButton(page, 'Log fuel');
  for (const key of ['1', '6', '4', 'Decimal point', '7', '1']) await tapButton(page, key);
  await captureScreen(page, 'fuel-driving');
  await captureScreen(page, 'fuel-driving', [{ width: 568, height: 320 }]);
});

test('a tank of petrol', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Add fuel');
  await fillField(page, 'Amount', '64.71');
  await tapButton(page, /^Last price/);
  await fillField(page, 'Odometer', '45160');
  await tapButton(page, 'More');
  await tapButton(page, 'Vehicle');
  await tapRadio(page, 'Family');
  await captureScreen(page, 'fuel-move-dialog');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Save expense');
  await getControl(page, 'tab', 'Expenses').waitFor();
  await captureStatistics(page, 'fuel-one-fuel');
});

test('scanned receipts', async ({ page }) => {
  async function scanReceipt(devAction: string) {
    await runDevAction(page, devAction);
    await tapButton(page, 'Add fuel');
    await tapButton(page, 'Scan receipt');
    const buffer = await createPageJpeg(page, 400);
    const fileChooser = page.waitForEvent('filechooser');
    await tapButton(page, 'Choose photo');
    await (await fileChooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
  }

  await openApp(page, 'typical');
  await scanReceipt('Read a fuel receipt');
  await page.getByText(/adds up$/).waitFor();
  await captureScreen(page, 'fuel-form-scanned');
  await tapButton(page, 'Save expense');
  await scanReceipt('Read a workshop invoice');
  await getControl(page, 'button', 'Keep as expense').waitFor();
  await captureScreen(page, 'fuel-invoice-dialog');
  await tapButton(page, 'Log service');
  await getControl(page, 'textbox', 'Workshop').waitFor();
  await captureScreen(page, 'fuel-invoice-service');
});

test('a period without a figure', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Expenses');
  await tapButton(page, /^Fuel,.*Today/);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete expense');
  await tapRadio(page, 'Summary');
  await tapRadio(page, 'Fuel');
  await tapRadio(page, '2027');
  await getControl(page, 'button', 'Show all time').waitFor();
  await captureScreen(page, 'fuel-empty-period');
});
