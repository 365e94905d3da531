import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../../../../testing/appDriver';
import { createTestServices, seedExpense, seedVehicle } from '../../../../testing/seeds';

beforeEach(async () => {
  const services = await createTestServices();
  await seedExpense(services, await seedVehicle(services, { nickname: 'Van', currency: 'GBP' }), {
    note: 'Van diesel',
    currency: 'GBP',
  });
  const vehicle = await seedVehicle(services);
  await seedExpense(services, vehicle, {
    date: '2026-12-20',
    category: 'parking',
    amountHundredths: 1200,
    note: 'Airport',
  });
  await seedExpense(services, vehicle, {
    date: '2026-12-27',
    category: 'toll',
    currency: 'CHF',
    note: 'Vignette',
  });
  await launchApp(services);
  await openTab('Expenses');
});

it('shows a separate month total for each currency', () => {
  expect(screen.getByText('12.00 EUR · 40.00 CHF')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await pressControl('radio', 'Toll');

  expect(screen.getByText(/^(Airport|Vignette)$/)).toHaveTextContent('Vignette');
});

it('includes other vehicles only after All vehicles is selected', async () => {
  expect(screen.queryByText('Van diesel')).not.toBeOnTheScreen();

  await selectOption('Switch vehicle', 'All vehicles');

  expect(screen.getByText('Van diesel')).toBeOnTheScreen();
});

it('offers to clear a search that matches nothing', async () => {
  await pressButton('Search');
  await fillField('Search expenses', 'ferry');

  await pressButton('Clear filters');

  expect(screen.getByText('Airport')).toBeOnTheScreen();
});

it('resets the filters when a widget opens the list', async () => {
  await pressControl('radio', 'Toll');
  await openTab('Dashboard');

  await pressButton(/^This month/);

  expect(screen.getByText('Airport')).toBeOnTheScreen();
});

it('shows an edited amount', async () => {
  await pressButton('Airport');
  await fillField('Amount', '572,69');
  await pressButton('Save expense');

  expect(screen.getByRole('button', { name: /^Airport, 572.69/ })).toBeOnTheScreen();
});

it('defaults the currency to that of the vehicle selected in the form', async () => {
  await pressButton('Quick add');
  await pressButton('Fuel');
  await pressButton(/^More,/);

  await selectOption('Vehicle', 'Van');

  expect(screen.getByRole('button', { name: 'Currency, GBP' })).toBeOnTheScreen();
});

it.each(['12.00 EUR', '40.00 CHF'])('charts %s on its own in the summary', async (total) => {
  await pressControl('radio', 'Summary');

  await selectOption('Currency', total);

  expect(screen.getByRole('img', { name: new RegExp(`December: ${total}`) })).toBeOnTheScreen();
});
