import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../../../../../testing/appDriver';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedSettings,
  seedVehicle,
} from '../../../../../testing/seeds';
import { convertVolume } from '../../../../domain/common/units';

const FULL_TANK = {
  date: '2027-01-01',
  odometer: 44_000,
  quantity: 40,
  amountHundredths: 6716,
  isFullTank: true,
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function launchWithFills(fills, fuelType = 'petrol') {
  const vehicle = await seedVehicle(services, { fuelType });
  for (const fill of fills) await seedExpense(services, vehicle, fill);
  await launchApp(services);
}

async function openNewFill(fills, fuelType) {
  await launchWithFills(fills, fuelType);
  await pressButton(/^Add (fuel|charge)$/);
}

async function openStoredFill(fill, fuelType) {
  await launchWithFills([{ ...fill, note: 'Stored fill' }], fuelType);
  await openTab('Expenses');
  await pressButton(/^Stored fill/);
}

async function saveAndReadFill() {
  await pressButton('Save expense');
  return (await readTable(services, 'expenses')).at(-1);
}

it('shows the economy of a saved tank in the toast', async () => {
  await openNewFill([FULL_TANK]);
  await fillField('Amount', '60');
  await fillField('Volume', '32');
  await fillField('Odometer', '44500');

  await pressButton('Save expense');

  expect(screen.getByText('Expense saved · 6.4 L/100 km')).toBeOnTheScreen();
});

it('shows the average after the fifth everyday charge', async () => {
  await openNewFill(
    [25, 10, 44, 16].map((quantity, index) => ({ quantity, odometer: 44_000 + index * 150 })),
    'electric',
  );
  await fillField('Amount', '9');
  await fillField('Energy', '38');
  await fillField('Odometer', '44600');

  await pressButton('Save expense');

  expect(screen.getByText('Expense saved · Average 18.0 kWh/100 km')).toBeOnTheScreen();
});

it('calculates the volume from the last price in one tap', async () => {
  await openNewFill([FULL_TANK]);
  await fillField('Amount', '50');

  await pressButton('Last price 1.679');

  expect(await saveAndReadFill()).toMatchObject({ quantity: 29.78, amountHundredths: 5000 });
});

it('starts with the fuel of the last fill', async () => {
  await openNewFill([{ energyType: 'electricity' }], 'pluginHybrid');

  expect(screen.getByRole('radio', { name: 'Charging' })).toBeChecked();
});

it.each([
  ['petrolLpg', 'Gasoline', 'petrol'],
  ['diesel', 'AdBlue', 'adblue'],
])('lets a %s vehicle choose %s in one tap', async (fuelType, label, energyType) => {
  await openNewFill([], fuelType);
  await fillField('Amount', '20');

  await pressControl('radio', label);

  expect(await saveAndReadFill()).toMatchObject({ energyType });
});

it('offers Free when 0 is typed', async () => {
  await openNewFill([], 'electric');
  await fillField('Energy', '28');
  await fillField('Amount', '0');

  await pressButton('No cost? Turn on Free');

  expect(await saveAndReadFill()).toMatchObject({ amountHundredths: 0, quantity: 28 });
});

it.each([
  { energyType: 'electricity', quantity: 9.5 },
  { amountHundredths: 0, quantity: 28 },
  { amountHundredths: null, quantity: 30, tripDistance: 412.5 },
])('saves the stored fill %j unchanged', async (fill) => {
  await openStoredFill(fill);

  const savedFill = await saveAndReadFill();

  expect(screen.getByText('Expense saved')).toBeOnTheScreen();
  expect(savedFill).toMatchObject(fill);
});

it('restores the odometer when a fill is deleted', async () => {
  await openStoredFill({ odometer: 44_500 });

  await pressButton('Delete');
  await pressButton('Delete expense');

  expect(await readTable(services, 'vehicles')).toMatchObject([{ odometer: 44_000 }]);
});

it.each([
  ['Yes', 1],
  ['No', 0],
])('stores the answer %s to whether a completed fill was full', async (answer, isFullTank) => {
  await openStoredFill({});
  await fillField('Volume', '12');
  await pressButton('Save expense');

  await pressButton(answer);

  expect(await readTable(services, 'expenses')).toMatchObject([{ quantity: 12, isFullTank }]);
});

describe('moving a 12.5 gal fill to an electric car', () => {
  const liters = convertVolume(12.5, 'usGallon', 'liter');

  beforeEach(async () => {
    await seedSettings(services, { volumeUnit: 'usGallon' });
    await seedVehicle(services, { nickname: 'Tesla', fuelType: 'electric' });
    await openStoredFill({ quantity: liters });
    await selectOption('Vehicle', 'Tesla');
  });

  it('clears the volume when it becomes a charge', async () => {
    await pressButton('Change to Charging');

    expect(await saveAndReadFill()).toMatchObject({ energyType: 'electricity', quantity: null });
  });

  it('can keep its fuel and volume', async () => {
    await pressButton('Keep Gasoline');

    expect(await saveAndReadFill()).toMatchObject({ energyType: 'petrol', quantity: liters });
  });
});

it('asks before a typed volume is cleared for a charge', async () => {
  await openStoredFill({ quantity: 30 }, 'pluginHybrid');

  await pressControl('radio', 'Charging');

  expect(screen.getByText('30 L can’t be converted to kWh, so it will be cleared.')).toBeOnTheScreen();
});

it('starts a series from the Repeat field', async () => {
  await openNewFill([]);
  await pressButton('More category options');
  await pressControl('radio', 'Loan or lease');
  await fillField('Amount', '299');
  await selectOption('Repeat', 'Monthly');

  await pressButton('Save expense');

  expect(await readTable(services, 'recurringExpenses')).toMatchObject([
    { category: 'loan', intervalMonths: 1 },
  ]);
});
