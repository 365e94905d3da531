import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from '../../../../testing/appDriver';
import { seedRecurringExpense } from '../../../../testing/seedRecurringExpense';
import { createTestServices, seedVehicle } from '../../../../testing/seeds';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await seedRecurringExpense(services, await seedVehicle(services), { note: 'Lease' });
  await launchApp(services);
  await openTab('Expenses');
});

it('marks an occurrence in the expense list', () => {
  expect(screen.getByRole('button', { name: 'Lease, 300.00, Jan 5, Recurring' })).toBeOnTheScreen();
});

it('shows a changed amount and schedule', async () => {
  await pressButton('Recurring expenses');
  await pressButton(/^Lease,/);

  await fillField('Amount', '850');
  await selectOption('Repeat', 'Quarterly');
  await pickDate(services, 'Next payment', '2027-03-01');
  await pressButton('Save changes');

  expect(screen.getByRole('button', { name: 'Lease, 850.00 EUR, Quarterly · next Mar 1' })).toBeOnTheScreen();
});

it('lists a stopped series as ended', async () => {
  await pressButton('Recurring expenses');

  await pressButton('Stop repeating, Lease');
  await pressButton('Stop');

  expect(screen.getByRole('heading', { name: 'Ended' })).toBeOnTheScreen();
});

it('shows the empty state after the last series is deleted', async () => {
  await pressButton('Recurring expenses');
  await pressButton(/^Lease,/);

  await pressButton('Delete');
  await pressButton('Delete recurring expense');

  expect(screen.getByText('Nothing repeats yet')).toBeOnTheScreen();
});

it('opens the series from one of its payments', async () => {
  await pressButton(/^Lease,/);

  await pressButton('Change later payments');

  expect(screen.getByRole('button', { name: 'Next payment, Feb 5' })).toBeOnTheScreen();
});

describe('a new series', () => {
  beforeEach(async () => {
    await pressButton('Recurring expenses');
    await pressButton('Add recurring expense');
    await fillField('Amount', '48.50');
  });

  it('is monthly by default', async () => {
    await pressButton('Save expense');

    expect(
      screen.getByRole('button', { name: 'Insurance, 48.50 EUR, Monthly · next Feb 8' }),
    ).toBeOnTheScreen();
  });

  it('says how many payments an earlier date adds', async () => {
    await pickDate(services, 'Date', '2026-10-31');

    expect(screen.getByText(/^Saving also adds 2 payments up to today.* Jan 31.$/)).toBeOnTheScreen();
  });

  it('rejects an end date before the first repeat', async () => {
    await pickDate(services, 'End date', '2027-02-07');

    await pressButton('Save expense');

    expect(screen.getByText('This is before the first repeat. Choose a later date.')).toBeOnTheScreen();
  });
});
