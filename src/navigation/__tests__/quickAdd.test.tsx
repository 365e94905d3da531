import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../../../testing/appDriver';
import { createTestServices, seedVehicle } from '../../../testing/seeds';

it.each([
  ['Dashboard', 'Fuel'],
  ['Maintenance', 'Reminder'],
])('lists first on %s the action %s', async (tabName, expectedLabel) => {
  const services = await createTestServices();
  await seedVehicle(services);
  await launchApp(services);
  await openTab(tabName);

  await pressButton('Quick add');

  expect(screen.getAllByRole('button', { name: /^(Fuel|Reminder|Document)$/ })[0]).toHaveAccessibleName(
    expectedLabel,
  );
});

it('leads to the vehicle form when there is no vehicle', async () => {
  await launchApp(await createTestServices());

  await pressButton('Quick add');
  await pressButton('Vehicle');

  expect(screen.getByRole('heading', { name: 'Add vehicle' })).toBeOnTheScreen();
});
