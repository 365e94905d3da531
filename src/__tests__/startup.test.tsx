import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { launchApp, openTab, pressButton, restartApp } from '../../testing/appDriver';
import { createTestServices, seedExpense, seedVehicle } from '../../testing/seeds';

it('shows onboarding only once', async () => {
  const device = new FakeDevice();
  await launchApp(device);
  await pressButton('Skip');

  await restartApp(device);

  expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
});

it('opens the data on Retry after the database failed to open', async () => {
  const services = await createTestServices();
  await seedVehicle(services);
  services.sqlFaults.failOpening();
  await launchApp(services);
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();

  services.sqlFaults.clearFault();
  await pressButton('Retry');

  expect(screen.getByText('Daily')).toBeOnTheScreen();
});

it('hides the splash screen when the database fails to open', async () => {
  const device = new FakeDevice();
  device.sqlFaults.failOpening();

  await launchApp(device);

  expect(device.system.isSplashScreenHidden).toBe(true);
});

it('asks for an update when the database is newer than the app', async () => {
  const device = new FakeDevice();
  await (await device.openSqlConnection()).executeScript('PRAGMA user_version = 99');

  await launchApp(device);

  expect(screen.getByText('Update Dashkeep')).toBeOnTheScreen();
});

it('loads a list on Retry after its query failed', async () => {
  const services = await createTestServices();
  await seedExpense(services, await seedVehicle(services), { note: 'Ferry' });
  await launchApp(services);
  services.sqlFaults.failReads();
  await openTab('Expenses');

  services.sqlFaults.clearFault();
  await pressButton('Retry');

  expect(screen.getByText('Ferry')).toBeOnTheScreen();
});
