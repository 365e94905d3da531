import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../testing/appDriver';
import { createTestServices, seedChecklistRun, seedReminder, seedVehicle } from '../../../../testing/seeds';

const mockLoadedModules: string[] = [];

function mockTrackLoading(moduleName: string) {
  mockLoadedModules.push(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock('zod', () => mockTrackLoading('zod'));
jest.mock('@shopify/flash-list', () => mockTrackLoading('@shopify/flash-list'));
jest.mock('fflate', () => mockTrackLoading('fflate'));
jest.mock('react-hook-form', () => mockTrackLoading('react-hook-form'));
jest.mock('../../../components/overlay/Sheet', () => mockTrackLoading('../../../components/overlay/Sheet'));
jest.mock('../widgets/FuelEconomyWidget', () => mockTrackLoading('../widgets/FuelEconomyWidget'));

it('shows the Dashboard without loading the modules of other screens or of a hidden widget', async () => {
  const services = await createTestServices();
  const vehicle = await seedVehicle(services);
  await seedReminder(services, vehicle);
  await seedChecklistRun(services, vehicle.id, '2027-01-07T08:00:00.000Z');

  await launchApp(services);

  expect(screen.getByText('Next reminder')).toBeOnTheScreen();
  expect(mockLoadedModules).toEqual([]);
});
