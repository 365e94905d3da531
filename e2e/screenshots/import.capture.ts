import { test, type Page } from '@playwright/test';
import { createWorkbook } from '../../testing/createWorkbook';
import { getControl, openApp, runDevAction, tapButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseImportFile, openImportScreen } from '../support/importFile';

const FUELIO_FILE = `## Vehicle
Name,DistUnit,FuelUnit,Make,Model,Year
Civic,0,0,Honda,Civic,2019
## Log
Data,Odo (km),Fuel (litres),Full,Price (optional),City (optional),Missed,TankNumber
2024-06-20,19420,36.2,1,64.10,Harbour Road,0,1
2024-06-02,188700,35.1,1,61.75,,0,1
2024-05-14,18330,38.4,1,66.20,,0,1
2024-04-28,17760,20.0,0,0,,0,1
2024-04-09,17410,37.9,1,65.05,,0,1
## Costs
CostTitle,Date,Odo,CostTypeID,Cost,isIncome
Oil and filter,2024-05-20,18500,1,129.00,0
Airbag recall,2024-05-20,18500,1,0,0
Yearly policy,2024-04-01,0,31,420.00,0
Car pool,2024-04-12,0,8,15.00,1
Airport,2024-04-31,0,5,32.00,0`;

const EXTREME_FILE = [
  'Date,Vehicle,Description,Odometer,Total,Currency',
  ...Array<string>(1200).fill(
    `2026-03-01,The family camper van with the very long name,${'Complete engine rebuild '.repeat(5)},9999999,999999.99,USD`,
  ),
  '2026-03-02,Scooter,Tires,#REF!,80000,JPY',
  ...Array<string>(60).fill('sometime in the spring of last year or the year before,Scooter,Tires,,10,USD'),
].join('\n');

async function captureSection(page: Page, heading: string, name: string) {
  await page.getByRole('heading', { name: heading }).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'typical');
  await openImportScreen(page);
});

test('import of a Fuelio file', async ({ page }) => {
  await captureScreen(page, 'import-start');
  await chooseImportFile(page, 'vehicle-1-sync.csv', FUELIO_FILE);
  await captureScreen(page, 'import-vehicle-question');
  await tapButton(page, 'New vehicle');
  await captureScreen(page, 'import-preview');
  await captureSection(page, 'Worth a look', 'import-preview-notices');
  await tapButton(page, '2 rows skipped');
  await captureScreen(page, 'import-skipped-sheet');
  await getControl(page, 'button', 'Dismiss').tap({ position: { x: 10, y: 10 } });
  await tapButton(page, 'Columns, Log');
  await captureSection(page, 'How the file is read', 'import-columns');
  await tapButton(page, 'Total paid');
  await captureScreen(page, 'import-column-sheet');
  await page.getByRole('radio', { checked: true }).tap();
  await tapButton(page, 'Import 8 rows');
  await captureScreen(page, 'import-unit-dialog');
  await tapButton(page, /^Yes, import/);
  await page.getByText('8 rows imported').waitFor();
  await captureScreen(page, 'import-done');
  await tapButton(page, 'Undo import');
  await captureScreen(page, 'import-undo-dialog');
  await tapButton(page, 'Cancel');
  await chooseImportFile(page, 'vehicle-1-sync.csv', FUELIO_FILE);
  await captureScreen(page, 'import-duplicates');
});

test('import of a workbook', async ({ page }) => {
  const header = ['Date', 'Description', 'Cost'];
  const descriptions = ['Petrol Tesco', 'Airport parking for work', 'Parking sensor replaced', 'Car wash'];
  const rows = descriptions.map((text, index) => [new Date(`2026-03-1${index}`), text, 24.5 + index * 12]);
  await chooseImportFile(
    page,
    'Car costs.xlsx',
    createWorkbook({ 'This year': [header, ...rows], 'Last year': [header, ...rows.slice(2)] }),
  );
  await getControl(page, 'button', 'This year').waitFor();
  await captureScreen(page, 'import-sheet-question');
  await tapButton(page, 'This year');
  await captureScreen(page, 'import-workbook');
  await tapButton(page, 'Categories');
  await captureSection(page, 'Sample rows', 'import-categories');
});

test('import screen after the only import is undone', async ({ page }) => {
  await tapButton(page, /^Undo the import/);
  await tapButton(page, /^Remove/);
  await page.getByText('You check it first').waitFor();
  await captureScreen(page, 'import-undone');
});

test('import of difficult files', async ({ page }) => {
  await chooseImportFile(page, 'invoice.pdf', '%PDF-1.7');
  await captureScreen(page, 'import-other-format');
  await chooseImportFile(page, 'latin1.csv', Buffer.from('Währung', 'latin1'));
  await captureScreen(page, 'import-refused');
  await chooseImportFile(page, 'service.csv', 'Date,Description,Cost\n03/04/2026,Inspection,89.00');
  await captureScreen(page, 'import-question');
  await chooseImportFile(page, 'notes.csv', 'Date,Cost\nlast week,20');
  await captureScreen(page, 'import-no-rows');
  await chooseImportFile(page, `${'a very long file name '.repeat(4)}.csv`, EXTREME_FILE);
  await getControl(page, 'button', /^Import \d+ rows/).waitFor();
  await captureScreen(page, 'import-extreme');
  await captureSection(page, 'Worth a look', 'import-extreme-rows');
});

test('import whose write fails', async ({ page }) => {
  await chooseImportFile(page, 'service.csv', 'Date,Description,Cost\n2026-04-03,Inspection,89.00');
  await runDevAction(page, 'Fail writes');
  await tapButton(page, 'Import 1 row');
  await tapButton(page, /^Yes, import/);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-failed');
});
