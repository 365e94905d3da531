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
