import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton, pressControl, selectOption } from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle } from '../../../../testing/seeds';
import { PALETTES } from '../../../theme/palettes';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services);
  await launchApp(services);
  await pressButton('Settings');
});

it.each([
  ['Convert my vehicles', { odometer: expect.closeTo(27_340, 0), odometerUnit: 'mi' }],
  ['New vehicles only', { odometer: 44_000, odometerUnit: 'km' }],
])('after switching to miles, %s leaves the vehicle at %j', async (choice, expected) => {
  await selectOption('Distance', 'Miles');

  await pressButton(choice);

  expect(await readTable(services, 'vehicles')).toMatchObject([expected]);
});

it('gives a new vehicle the default currency that was found by search', async () => {
  await pressButton(/^Default currency,/);
  await fillField('Search', 'zloty');
  await pressControl('radio', 'PLN');
  await pressButton('New vehicles only');

  await pressButton(/^Vehicles,/);
  await pressButton('Add vehicle');

  expect(screen.getByRole('button', { name: 'Currency, PLN' })).toBeOnTheScreen();
});

it.each([
  ['Use for this vehicle', 'PLN'],
  ['New vehicles only', 'EUR'],
])('after a new default currency, %s leaves the vehicle with %s', async (choice, currency) => {
  await pressButton(/^Default currency,/);
  await fillField('Search', 'PLN');
  await pressControl('radio', 'PLN');

  await pressButton(choice);

  expect(await readTable(services, 'vehicles')).toMatchObject([{ currency }]);
  expect(screen.getByRole('button', { name: 'Default currency, PLN' })).toBeOnTheScreen();
});

it('applies the light theme at once', async () => {
  await selectOption('Theme', 'Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: PALETTES.light.text });
});

it('applies the theme to the system’s own views', async () => {
  await selectOption('Theme', 'Light');

  expect(services.display.colorScheme).toBe('light');
});

it('credits the vehicle data in About', async () => {
  await pressButton('About Dashkeep');

  expect(screen.getByText('Vehicle data: NHTSA vPIC. Not endorsed by NHTSA.')).toBeOnTheScreen();
});
