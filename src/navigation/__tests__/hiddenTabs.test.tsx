import { screen } from '@testing-library/react-native';
import { launchApp, openTab, runInApp } from '../../../testing/appDriver';
import { createTestServices, seedExpense, seedVehicle } from '../../../testing/seeds';

beforeEach(async () => {
  const services = await createTestServices();
  const vehicle = await seedVehicle(services, { odometer: 44_000 });
  await launchApp(services);
  await openTab('Documents');
  await seedExpense(services, vehicle, { odometer: 44_321 });
  await runInApp(() => services.system.emitForeground());
});

it('does not render a new reading in a hidden tab', () => {
  expect(screen.getByText(/44,000/, { includeHiddenElements: true })).toBeTruthy();
});

it('shows the new reading when the tab is opened again', async () => {
  await openTab('Dashboard');

  expect(screen.getByText(/44,321/)).toBeOnTheScreen();
});
