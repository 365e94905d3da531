import { buildExpense, US_REGION } from '../../../../testing/builders';
import { buildExpenseFields } from '../../../../testing/fills';
import { createExpenseSchema } from '../expenseForm';

function parseFields(fields, { volumeUnit = 'liter', storedExpense } = {}) {
  return createExpenseSchema({ region: US_REGION, volumeUnit, storedExpense }).safeParse(
    buildExpenseFields(fields),
  );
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
  const { data } = parseFields({ quantity: '42', energyType: 'electricity' }, { volumeUnit: 'usGallon' });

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

it('stores a free fill with an amount of 0', () => {
  expect(parseFields({ isFree: true }).data.amountHundredths).toBe(0);
});

it('points to Free for a fuel amount of 0', () => {
  expect(parseFields({ amount: '0' }).error.issues[0].message).toBe(
    'Enter an amount above 0, or turn on Free.',
  );
});

it('ignores Free in another category', () => {
  expect(parseFields({ category: 'parking', isFree: true }).data.amountHundredths).toBe(4000);
});

it('keeps an unpriced fill unpriced', () => {
  const storedExpense = buildExpense({ amountHundredths: null });

  expect(parseFields({ amount: '' }, { storedExpense }).data.amountHundredths).toBeNull();
});

it('never stores AdBlue as a full tank', () => {
  expect(parseFields({ energyType: 'adblue', isFullTank: true }).data.isFullTank).toBe(false);
});

it('reports the errors of all fields at once', () => {
  const { issues } = parseFields({ amount: '', odometer: 'x', quantity: '501', unitPrice: '0' }).error;

  expect(issues.map(({ path }) => path[0])).toEqual(['amount', 'odometer', 'quantity', 'unitPrice']);
});
