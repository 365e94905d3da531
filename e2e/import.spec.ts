import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getControl, openApp, openTab, tapButton } from './support/app';
import { chooseCsvFile, openImportScreen } from './support/importFile';

const SPREADSHEET =
  'Date;Odometer;Liters;Total;Note\r\n01.12.2026;45.000;40,0;60,50;\r\n11.12.2026;45.600;36,0;54,00;=Coast trip';

test('imports a spreadsheet on a fresh install, shares it, and finds nothing new in the shared file', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'Skip');
  await openImportScreen(page);
  await chooseCsvFile(page, 'fuel.csv', SPREADSHEET);
  await tapButton(page, 'Day first');
  await tapButton(page, 'Import 2 rows');
  await tapButton(page, /^Yes, import/);
  await tapButton(page, 'See expenses');
  await expect(getControl(page, 'button', '=Coast trip')).toContainText('54.00');

  await openTab(page, 'Dashboard');
  await tapButton(page, 'Vehicle details');
  await tapButton(page, 'Vehicle options');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Share history as CSV');
  const sharedContent = await readFile(await (await download).path());
  await tapButton(page, 'Back');
  await openImportScreen(page);
  await chooseCsvFile(page, 'shared.csv', sharedContent);

  await expect(page.getByText('2 rows already in Dashkeep')).toBeVisible();
});
