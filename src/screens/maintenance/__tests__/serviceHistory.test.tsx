import { screen, waitFor } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton, pressControl } from '../../../../testing/appDriver';
import { createTestServices, readTable, seedRecord, seedVehicle } from '../../../../testing/seeds';

const COST = { amountHundredths: 12_000, currency: 'EUR' };

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

async function openHistory() {
  await launchApp(services);
  await openTab('Maintenance');
  await pressControl('radio', 'Service history');
}

async function addRecord(cost) {
  await openHistory();
  await pressButton('Add service record');
  await fillField('Title', 'Recall repair');
  await fillField('Cost', cost);
  await pressButton('Save record');
}

it('counts the cost of a record once in the month total', async () => {
  await addRecord('120');

  await openTab('Dashboard');

  expect(screen.getByRole('button', { name: /^This month, 120.00 EUR/ })).toBeOnTheScreen();
});

it('saves a record that cost 0 without an amount', async () => {
  await addRecord('0');

  expect(screen.getByRole('button', { name: 'Recall repair, Today' })).toBeOnTheScreen();
});

it('edits a record from its expense', async () => {
  await seedRecord(services, vehicle, { cost: COST });
  await openHistory();
  await openTab('Expenses');

  await pressButton('Brake pads');
  await fillField('Cost', '99');
  await pressButton('Save record');

  await openTab('Maintenance');
  expect(screen.getByRole('button', { name: /^Brake pads, 99.00 EUR/ })).toBeOnTheScreen();
});

it('deletes the expense with its record', async () => {
  await seedRecord(services, vehicle, { cost: COST });
  await openHistory();

  await pressButton('Brake pads');
  await pressButton('Delete');
  await pressButton('Delete record');

  expect(await readTable(services, 'expenses')).toEqual([]);
});

it('searches the notes', async () => {
  await seedRecord(services, vehicle, { title: 'Battery', notes: 'Fitted by Müller' });
  await seedRecord(services, vehicle, { title: 'Wipers' });
  await openHistory();

  await fillField('Search service history', 'MÜLLER');

  await waitFor(() => expect(screen.queryByText('Wipers')).not.toBeOnTheScreen());
  expect(screen.getByText('Battery')).toBeOnTheScreen();
});
