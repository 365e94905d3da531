import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, runInApp, selectOption } from '../../../../testing/appDriver';
import { createWorkbook } from '../../../../testing/createWorkbook';
import { encodeLines, importLines } from '../../../../testing/importFiles';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedReminder,
  seedVehicle,
  type TestServices,
} from '../../../../testing/seeds';

const FUEL_LINES = [
  'Date,Odometer (km),Liters,Total (EUR)',
  '2026-12-01,45000,40,60.50',
  '2026-12-15,45600,36,54.00',
];

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function openImportScreen() {
  await launchApp(services);
  await pressButton('Settings');
  await pressButton(/^Import history/);
}

async function openFile(bytes: Uint8Array) {
  services.documentPicker.nextFile = { name: 'history.csv', bytes };
  await openImportScreen();
  await pressButton('Choose a file');
}

it('imports into a new vehicle when the owner has none', async () => {
  await openFile(encodeLines(FUEL_LINES));

  await pressButton('Import 2 rows');
  await pressButton('See expenses');

  expect(await screen.findByRole('button', { name: /^Fuel, 54.00.*6.0 L\/100 km/ })).toBeOnTheScreen();
});

it('shows the totals, the date range and the new odometer before it stores anything', async () => {
  await openFile(encodeLines(FUEL_LINES));

  for (const text of ['114.50 EUR', 'Dec 1, 2026 – Dec 15, 2026', '45,600 km'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(await readTable(services, 'expenses')).toEqual([]);
});

it('makes a distance reminder overdue', async () => {
  await seedReminder(services, await seedVehicle(services, { odometer: null }), { dueOdometer: 45_500 });
  await openFile(encodeLines(FUEL_LINES));

  await pressButton('Import 2 rows');
  await pressButton('See expenses');
  await openTab('Maintenance');

  expect(await screen.findByText(/100 km over/)).toBeOnTheScreen();
});

it('lists a skipped row with its line number and reason', async () => {
  await openFile(encodeLines([...FUEL_LINES, 'Total,,76,114.50']));

  await pressButton(/^1 row skipped/);

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('“Total” isn’t a date.')).toBeOnTheScreen();
});

it('offers no import until the date order is answered', async () => {
  await openFile(encodeLines([FUEL_LINES[0], '01/02/2026,45000,40,60']));
  expect(screen.queryByRole('button', { name: 'Import 1 row' })).toBeNull();

  await pressButton('Day first, 1 February 2026');
  await pressButton('Import 1 row');

  expect(await readTable(services, 'expenses')).toMatchObject([{ date: '2026-02-01' }]);
});

it('asks about the units that neither the file nor the owner has stated', async () => {
  await openFile(encodeLines(['Date,Odometer,Gallons,Total', '2026-12-01,45000,10,35']));
  await selectOption('Currency', /^USD/);

  await pressButton('Import 1 row');
  expect(screen.getByText('Is this file in miles and US gallons?')).toBeOnTheScreen();
  await pressButton('Yes, import');

  expect(await readTable(services, 'expenses')).toMatchObject([{ currency: 'USD' }]);
});

it('imports with a corrected column', async () => {
  await openFile(
    encodeLines(['Date,Liters,Total,After discount,Currency,Odo (km)', '2026-12-01,40,60,55,EUR,45000']),
  );

  await pressButton('Columns');
  await selectOption('Total paid', /^After discount/);
  await pressButton('Import 1 row');

  expect(await readTable(services, 'expenses')).toMatchObject([{ amountHundredths: 5500 }]);
});

it('imports into the chosen vehicle', async () => {
  const camper = await seedVehicle(services, { nickname: 'Camper', odometer: null });
  await seedVehicle(services, { odometer: null });
  await openFile(encodeLines(FUEL_LINES));

  await selectOption('Vehicle', /^Camper/);
  await pressButton('Import 2 rows');

  expect(await readTable(services, 'expenses')).toMatchObject([
    { vehicleId: camper.id },
    { vehicleId: camper.id },
  ]);
});

it('imports once for a double tap', async () => {
  await openFile(encodeLines(FUEL_LINES));
  const button = screen.getByRole('button', { name: 'Import 2 rows' });

  await runInApp(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await readTable(services, 'expenses')).toHaveLength(2);
});

it('has nothing to import from a file that was imported before', async () => {
  await importLines(services, FUEL_LINES);

  await openFile(encodeLines(FUEL_LINES));

  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

it('keeps the preview when the import fails', async () => {
  await openFile(encodeLines(FUEL_LINES));
  services.sqlFaults.failWrites();

  await pressButton('Import 2 rows');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t import/);
  expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
});

it('names the encoding as the cause when it refuses a Latin-1 file', async () => {
  await openFile(Uint8Array.of(0x57, 0xe4, 0x68));

  expect(screen.getByRole('alert')).toHaveTextContent(/This file isn’t UTF-8 text/);
});

it('names the format when it refuses a PDF', async () => {
  await openFile(encodeLines(['%PDF-1.7']));

  expect(screen.getByRole('alert')).toHaveTextContent(/This is a PDF/);
});

it('imports the sheet that the owner chooses from a workbook', async () => {
  const header = ['Date', 'Total (EUR)'];
  await openFile(createWorkbook({ Golf: [header, ['2026-12-01', 10]], Polo: [header, ['2026-12-01', 20]] }));

  await pressButton('Polo, 1 row');
  await pressButton('Import 1 row');

  expect(await readTable(services, 'expenses')).toMatchObject([{ amountHundredths: 2000 }]);
});

it('imports with a corrected category', async () => {
  await openFile(encodeLines(['Date,Description,Total (EUR)', '2026-12-01,Gas station,9']));

  await pressButton(/^Categories/);
  await selectOption('Gas station', 'Wash');
  await pressButton('Import 1 row');

  expect(await readTable(services, 'expenses')).toMatchObject([{ category: 'wash' }]);
});

it('returns to the file choice when reading is cancelled', async () => {
  const bytes = encodeLines(['Date,Total', ...Array<string>(15_000).fill('2026-12-01,10')]);
  services.documentPicker.nextFile = { name: 'history.csv', bytes };
  await openImportScreen();
  // No time passes here, so reading stays paused at its first progress report.
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Choose a file' })));

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the economy of a log that has only trip distances', async () => {
  await openFile(
    encodeLines(['Date,Trip (km),Liters,Total (EUR)', '2026-12-01,500,40,60.50', '2026-12-15,600,36,54.00']),
  );

  await pressButton('Import 2 rows');
  await pressButton('See expenses');

  expect(await screen.findByRole('button', { name: /54.00.*6.0 L\/100 km/ })).toBeOnTheScreen();
});

it('undoes the import from the result screen', async () => {
  await openFile(encodeLines(FUEL_LINES));
  await pressButton('Import 2 rows');

  await pressButton('Undo import');
  await pressButton('Remove 2 rows');

  expect(await readTable(services, 'vehicles')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it('undoes an import from the list of past imports', async () => {
  await importLines(services, FUEL_LINES);
  await openImportScreen();

  await pressButton('Undo the import of history.csv');
  await pressButton('Remove 2 rows');

  expect(await readTable(services, 'expenses')).toEqual([]);
  expect(screen.queryByText('history.csv')).toBeNull();
});

describe('Share history as CSV', () => {
  async function pressShareRow() {
    await launchApp(services);
    await pressButton('Vehicle details');
    await pressButton('Vehicle options');
    await pressButton(/^Share history as CSV/);
  }

  it('opens the share sheet', async () => {
    await seedExpense(services, await seedVehicle(services));

    await pressShareRow();

    expect(services.fileSharer.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  it('says so when the vehicle has no history', async () => {
    await seedVehicle(services);

    await pressShareRow();

    expect(screen.getByText(/^Nothing to share yet/)).toBeOnTheScreen();
  });
});
