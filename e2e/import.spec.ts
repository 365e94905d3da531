import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createWorkbook } from '../testing/createWorkbook';
import { getControl, getToast, openApp, tapButton } from './support/app';
import { chooseImportFile, openImportScreen } from './support/importFile';

const SPREADSHEET =
  'Date;Odometer;Liters;Total;Note\r\n01.12.2026;45.000;40,0;60,50;\r\n11.12.2026;45.600;36,0;54,00;=Coast trip';

async function openImportOnFreshInstall(page: Page) {
  await openApp(page);
  await tapButton(page, 'Skip');
  await openImportScreen(page);
}

async function importSpreadsheet(page: Page) {
  await openImportOnFreshInstall(page);
  await chooseImportFile(page, 'fuel.csv', SPREADSHEET);
  await tapButton(page, 'Day first');
  await tapButton(page, 'Import 2 rows');
  await tapButton(page, /^Yes, import/);
  await page.getByRole('heading', { name: '2 rows imported' }).waitFor();
}

test('lists the rows of an imported spreadsheet as expenses', async ({ page }) => {
  await importSpreadsheet(page);

  await tapButton(page, 'See expenses');

  await expect(getControl(page, 'button', '=Coast trip')).toContainText('54.00');
});

test('undoes an import from its result screen', async ({ page }) => {
  await importSpreadsheet(page);

  await tapButton(page, 'Undo import');
  await tapButton(page, 'Remove 2 rows');

  await expect(getToast(page, '2 rows removed')).toBeVisible();
});

test('previews a workbook of thousands of rows', async ({ page }) => {
  const rows = Array.from({ length: 3000 }, (_, index) => [new Date('2026-12-01'), index + 1]);
  await openImportOnFreshInstall(page);

  await chooseImportFile(page, 'costs.xlsx', createWorkbook({ Costs: [['Date', 'Total'], ...rows] }));

  await expect(getControl(page, 'button', 'Import 3000 rows')).toBeVisible();
});

test('finds nothing new in the CSV file that a vehicle shared', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Vehicle details');
  await tapButton(page, 'Vehicle options');
  const download = page.waitForEvent('download');
  // If the row is still moving into place during a tap, the click that the browser derives from the tap misses it, and
  // Playwright does not notice. A key press does not depend on the row's position.
  await getControl(page, 'button', 'Share history as CSV').press('Enter');
  const sharedContent = await readFile(await (await download).path());
  await tapButton(page, 'Back');
  await openImportScreen(page);

  await chooseImportFile(page, 'shared.csv', sharedContent);

  await expect(getControl(page, 'button', 'Nothing new to import')).toBeDisabled();
});
