import { screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton, pressControl } from '../../../../testing/appDriver';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedSettings,
  seedVehicle,
} from '../../../../testing/seeds';
import { convertVolume } from '../../../domain/common/units';

const FIRST_FILL = {
  date: '2027-01-01',
  odometer: 44_000,
  quantity: 40,
  amountHundredths: 7600,
  isFullTank: true,
};
const SECOND_FILL = { odometer: 44_500, quantity: 32, amountHundredths: 6400, isFullTank: true };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function launchWithFills(fills, vehicleOverrides) {
  const vehicle = await seedVehicle(services, vehicleOverrides);
  for (const fill of fills) await seedExpense(services, vehicle, fill);
  await launchApp(services);
}

async function openFuelSegment() {
  await openTab('Expenses');
  // On the list, Fuel is also a category filter.
  await pressControl('radio', 'Summary');
  await pressControl('radio', 'Fuel');
}

it('shows the economy of a fill while it is typed', async () => {
  await launchWithFills([FIRST_FILL]);
  await pressButton('Add fuel');

  await fillField('Volume', '32');
  await fillField('Odometer', '44500');

  expect(screen.getByText('This tank: 6.4 L/100 km')).toBeOnTheScreen();
});

it('stores the full-tank and missed-fill flags', async () => {
  await launchWithFills([]);
  await pressButton('Add fuel');
  await fillField('Amount', '20');

  await pressControl('switch', 'Full tank');
  await pressButton(/^More,/);
  await pressControl('switch', 'I missed logging a fill-up');
  await pressButton('Save expense');

  expect(await readTable(services, 'expenses')).toMatchObject([{ isFullTank: 0, hasMissedFill: 1 }]);
});

it('shows the economy of a fill in the list', async () => {
  await launchWithFills([FIRST_FILL, SECOND_FILL]);

  await openTab('Expenses');

  expect(screen.getByText('Today · 32.0 L · 6.4 L/100 km')).toBeOnTheScreen();
});

it('shows the average price and the cost per distance', async () => {
  await launchWithFills([FIRST_FILL, SECOND_FILL]);

  await openFuelSegment();

  expect(screen.getByText('1.944 EUR/L')).toBeOnTheScreen();
  expect(screen.getByText('0.128 EUR/km')).toBeOnTheScreen();
});

it('says what to log next after one full tank', async () => {
  await launchWithFills([FIRST_FILL]);

  await openFuelSegment();

  expect(screen.getByText(/One more full tank/)).toBeOnTheScreen();
});

it.each([
  ['no period filter without a fill', [], 0],
  ['the period filter after the first fill', [FIRST_FILL], 1],
])('shows %s', async (_description, fills, expectedCount) => {
  await launchWithFills(fills);

  await openFuelSegment();

  expect(screen.queryAllByRole('radio', { name: '12 months' })).toHaveLength(expectedCount);
});

it('offers all time when only older tanks give a figure', async () => {
  await launchWithFills([
    { ...FIRST_FILL, date: '2025-03-01', odometer: 30_000 },
    { ...SECOND_FILL, date: '2025-03-15', odometer: 30_500 },
  ]);
  await openFuelSegment();

  await pressButton('Show all time');

  expect(screen.getByText('500 km')).toBeOnTheScreen();
});

it('shows both fuels of a plug-in hybrid, with one combined cost', async () => {
  await launchWithFills(
    [
      FIRST_FILL,
      { date: '2027-01-04', energyType: 'electricity', quantity: 120, amountHundredths: 3600 },
      { odometer: 45_000, quantity: 30, amountHundredths: 5100, isFullTank: true },
    ],
    { fuelType: 'pluginHybrid', odometer: null },
  );

  await openFuelSegment();

  expect(screen.getByText('3.0 L/100 km')).toBeOnTheScreen();
  expect(screen.getByText('12.0 kWh/100 km')).toBeOnTheScreen();
  expect(screen.getByText('0.087 EUR/km')).toBeOnTheScreen();
});

it('charts the price over time', async () => {
  await launchWithFills([FIRST_FILL, SECOND_FILL]);

  await openFuelSegment();

  expect(
    screen.getByRole('img', { name: /^Price over 2 fill-ups, from 1.900 EUR\/L to 2.000/ }),
  ).toBeOnTheScreen();
});

it('shows the average in the Fuel economy widget after it is switched on', async () => {
  await launchWithFills([FIRST_FILL, SECOND_FILL]);

  await pressButton('Edit widgets');
  await pressControl('switch', 'Fuel economy');
  await pressButton('Save');

  expect(screen.getByText('6.4 L/100 km')).toBeOnTheScreen();
});

it('logs Charging in kWh for an electric vehicle', async () => {
  await launchWithFills([], { fuelType: 'electric' });

  await pressButton('Add charge');
  await fillField('Amount', '15');
  await fillField('Energy', '42');
  await pressButton('Save expense');

  await openTab('Expenses');
  expect(screen.getByRole('button', { name: 'Charging, 15.00, Today · 42.0 kWh' })).toBeOnTheScreen();
});

it('shows the economy of a CNG vehicle in kilograms', async () => {
  await launchWithFills([{ odometer: 45_000, energyType: 'cng', quantity: 15, isFullTank: true }], {
    fuelType: 'cng',
  });

  await pressButton('Add fuel');
  await fillField('Amount', '20');
  await fillField('Weight', '14');
  await fillField('Odometer', '45350');
  await pressButton('Save expense');

  await openTab('Expenses');
  expect(screen.getByRole('button', { name: /14\.0 kg.*4\.0 kg\/100 km/ })).toBeOnTheScreen();
});

it('keeps 10.65 gal unchanged when the fill is opened and saved ten times', async () => {
  await seedSettings(services, { volumeUnit: 'usGallon' });
  await launchWithFills([{ quantity: convertVolume(10.65, 'usGallon', 'liter') }]);
  const expectedRows = await readTable(services, 'expenses');
  await openTab('Expenses');

  for (let saveCount = 0; saveCount < 10; saveCount += 1) {
    await pressButton(/^Fuel,/);
    await pressButton('Save expense');
  }

  expect(await readTable(services, 'expenses')).toEqual(expectedRows);
});

describe('Driving Mode with two fuels', () => {
  beforeEach(async () => {
    await launchWithFills([{ energyType: 'petrol' }], { fuelType: 'petrolLpg' });
    for (const name of ['Driving Mode', 'Log fuel', '9']) await pressButton(name);
  });

  it('starts with the fuel of the last fill', () => {
    expect(screen.getByText('Gasoline for Daily')).toBeOnTheScreen();
  });

  it('switches the fuel in one tap', async () => {
    await pressButton('Switch to LPG');
    await pressButton('Save');

    expect((await readTable(services, 'expenses')).at(-1)).toMatchObject({ energyType: 'lpg' });
  });
});
