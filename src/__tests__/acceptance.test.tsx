import { fireEvent, screen } from '@testing-library/react-native';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  runInApp,
  selectOption,
} from '../../testing/appDriver';
import { createTestServices, readTable, seedReminder, seedVehicle } from '../../testing/seeds';

it('starts empty after onboarding is skipped', async () => {
  await launchApp(new FakeDevice());

  await pressButton('Skip');

  for (const tabName of ['Dashboard', 'Maintenance', 'Expenses', 'Documents']) {
    await openTab(tabName);
    expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
  }
});

it('shows an added vehicle on the Dashboard and in the list', async () => {
  await launchApp(new FakeDevice());

  await pressButton('Add your first vehicle');
  await fillField('Nickname', 'Daily');
  await fillField('Odometer', '42000');
  await selectOption('Odometer unit', 'Kilometers');
  await pressButton('Save vehicle');

  expect(screen.getByRole('button', { name: /^Odometer, 42,000 km/ })).toBeOnTheScreen();
  await pressButton('Switch vehicle, Daily');
  await pressButton('Manage vehicles');
  expect(screen.getByRole('button', { name: /^Daily, 42,000 km, Active/ })).toBeOnTheScreen();
});

it('creates a record and rolls a repeating reminder forward from the done date', async () => {
  const services = await createTestServices('2025-03-05T12:00');
  await seedReminder(services, await seedVehicle(services), {
    title: 'Inspection',
    dueDate: '2025-03-01',
    repeatMonths: 12,
  });
  await launchApp(services);

  await pressButton('Mark done');
  await pressButton('Mark done');

  expect(screen.getByRole('button', { name: /^Next reminder, Inspection.*Mar 5, 2026$/ })).toBeOnTheScreen();
  expect(await readTable(services, 'serviceRecords')).toMatchObject([{ date: '2025-03-05' }]);
  expect(await readTable(services, 'serviceJobs')).toMatchObject([{ title: 'Inspection' }]);
});

it('makes a distance reminder due soon when an expense raises the odometer', async () => {
  const services = await createTestServices();
  await seedReminder(services, await seedVehicle(services, { odometer: 44_000 }), { dueOdometer: 45_000 });
  await launchApp(services);
  expect(screen.getByText('Upcoming')).toBeOnTheScreen();

  await pressButton('Add fuel');
  await fillField('Amount', '60');
  await fillField('Odometer', '44600');
  await pressButton('Save expense');

  expect(screen.getByRole('button', { name: /Due soon, 400 km left/ })).toBeOnTheScreen();
});

it('totals the expenses of this month in the widget', async () => {
  const services = await createTestServices();
  await seedVehicle(services, { currency: 'EUR' });
  await launchApp(services);

  await pressButton('Add fuel');
  await fillField('Amount', '40.00');
  await pressButton('Save expense');
  await pressButton('Add fuel');
  await pressControl('radio', 'Parking');
  await fillField('Amount', '60.50');
  await pressButton('Save expense');

  expect(screen.getByRole('button', { name: /^This month/ })).toHaveTextContent(/100\.50 EUR/);
});

it('keeps the widget order and visibility after a restart', async () => {
  const services = await createTestServices();
  await seedVehicle(services);
  await launchApp(services);

  await pressButton('Edit widgets');
  await pressControl('switch', 'Odometer');
  const handle = screen.getByRole('button', { name: 'Reorder Month expenses' });
  await runInApp(() =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'Move to top' } }),
  );
  await pressButton('Save');
  await restartApp(services);

  const titles = screen
    .getAllByText(/^(This month|Next reminder|Odometer)$/)
    .map((title) => title.props.children);
  expect(titles).toEqual(['This month', 'Next reminder']);
});
