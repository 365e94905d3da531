import { buildExpense, TODAY, US_REGION } from '../../../../testing/builders';
import { getFuelUnit } from '../../fuel/fuelUnit';
import { createExpenseSchema } from '../expenseForm';

const FIELDS = {
  vehicleId: 'vehicle-1',
  date: TODAY,
  category: 'fuel',
  amount: '40',
  currency: 'EUR',
  quantity: '',
  odometer: '',
  isFullTank: true,
  hasMissedFill: false,
  note: '',
};

function parseFields(fields, { storedUnit = 'liters', volumeUnit = 'liter', storedExpense } = {}) {
  const schema = createExpenseSchema({
    region: US_REGION,
    getVehicleFuelUnit: () => getFuelUnit(storedUnit, volumeUnit),
    storedExpense,
  });
  return schema.safeParse({ ...FIELDS, ...fields });
}

it.each([
  ['11,308', 11.308],
  ['11.308', 11.308],
  ['500', 500],
])('reads the volume %j as %d liters', (quantity, expected) => {
  expect(parseFields({ quantity }).data.quantity).toBe(expected);
});

it.each([
  ['0', 'liter', 'Enter a number above 0.'],
  ['500.1', 'liter', 'Enter at most 500 L.'],
  ['133', 'usGallon', 'Enter at most 132 gal.'],
])('rejects a volume of %s in the unit %s', (quantity, volumeUnit, message) => {
  expect(parseFields({ quantity }, { volumeUnit }).error.issues).toMatchObject([
    { path: ['quantity'], message },
  ]);
});

it('stores gallons as liters', () => {
  expect(parseFields({ quantity: '10' }, { volumeUnit: 'ukGallon' }).data.quantity).toBeCloseTo(45.4609, 4);
});

it('keeps the stored liters when their rounded value in gallons is saved again', () => {
  const context = { volumeUnit: 'usGallon', storedExpense: buildExpense({ quantity: 36.2 }) };

  expect(parseFields({ quantity: '9.563' }, context).data.quantity).toBe(36.2);
});

it('stores a charge in kWh regardless of the volume unit', () => {
  const { data } = parseFields({ quantity: '42' }, { storedUnit: 'kilowattHours', volumeUnit: 'usGallon' });

  expect(data).toMatchObject({ quantity: 42 });
});

it('ignores the hidden fuel fields of another category', () => {
  expect(parseFields({ category: 'parking', quantity: 'abc' }).data).toMatchObject({
    quantity: null,
    isFullTank: false,
  });
});

it('rejects decimals in a currency without minor units', () => {
  expect(parseFields({ amount: '10.5', currency: 'JPY' }).error.issues[0].message).toBe(
    'JPY has no decimals. Enter a whole amount.',
  );
});
