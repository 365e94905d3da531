import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../../../../testing/appDriver';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';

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
  await pressButton('Log service');
  await pressButton('Add a job');
  await fillField('Job 1', 'Recall repair');
  await fillField('Total cost', cost);
  await pressButton('Save 1 job');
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
  await fillField('Total cost', '99');
  await pressButton('Save record');

  await openTab('Maintenance');
  expect(screen.getByRole('button', { name: /^Brake pads, 99.00 EUR/ })).toBeOnTheScreen();
});

it('renames a job without unlinking it from its reminder', async () => {
  const { id: reminderId } = await seedReminder(services, vehicle, { repeatMonths: 12 });
  await seedRecord(services, vehicle, { title: 'Oil 5W-30', reminderId });
  await openHistory();

  await pressButton('Oil 5W-30');
  await pressButton('Rename Oil 5W-30');
  await fillField('Title', 'Oil 0W-20');
  await pressButton('Save record');

  expect(await readTable(services, 'serviceJobs')).toMatchObject([{ title: 'Oil 0W-20', reminderId }]);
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

  await pressButton('Search');
  await fillField('Search service history', 'MÜLLER');

  await waitFor(() => expect(screen.queryByText('Wipers')).not.toBeOnTheScreen());
  expect(screen.getByText('Battery')).toBeOnTheScreen();
});

it('totals each year by currency', async () => {
  await seedRecord(services, vehicle, { date: '2026-03-01', cost: COST });
  await seedRecord(services, vehicle, { date: '2026-04-01', cost: COST });
  await seedRecord(services, vehicle, { date: '2026-05-01', cost: { ...COST, currency: 'CHF' } });
  await seedRecord(services, vehicle, { cost: COST });

  await openHistory();

  expect(screen.getByText('240.00 EUR · 120.00 CHF')).toBeOnTheScreen();
});

describe('a Service expense that was saved with only an amount', () => {
  let otherVehicle;

  beforeEach(async () => {
    otherVehicle = vehicle;
    vehicle = await seedVehicle(services, { nickname: 'Van' });
    await seedExpense(services, vehicle, { category: 'service' });
    await openHistory();
    await pressButton(/^Service, 40.00 EUR/);
  });

  it('can change its currency', async () => {
    await selectOption('Currency', 'CHF');
    await pressButton('Save record');

    expect(screen.getByRole('button', { name: /^Service, 40.00 CHF/ })).toBeOnTheScreen();
  });

  it('can move to another vehicle', async () => {
    await selectOption('Vehicle', 'Daily');
    await pressButton('Save record');

    expect(await readTable(services, 'expenses')).toMatchObject([{ vehicleId: otherVehicle.id }]);
  });

  it('becomes a plain expense in another category', async () => {
    await selectOption('Category', 'Parking');
    await pressButton('Save record');

    expect(await readTable(services, 'expenses')).toMatchObject([
      { category: 'parking', serviceRecordId: null },
    ]);
    expect(screen.getByText('No service history yet')).toBeOnTheScreen();
  });
});
