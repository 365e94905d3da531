import { buildExpenseFields, buildFieldContext } from '../../../../testing/fills';
import { applyReceipt } from '../receiptFields';

const BLANK_FIELDS = buildExpenseFields({ amount: '' });
const RECEIPT = {
  total: 64.71,
  currency: 'EUR',
  date: '2027-01-06',
  category: 'fuel',
  fuel: 'petrol',
  quantity: 38.52,
  quantityUnit: 'liter',
  unitPrice: 1.68,
};
const CHARGING_RECEIPT = { fuel: null, quantityUnit: 'kilowattHour' };

function scanReceipt(receipt, typedFields = {}, { volumeUnit, replaceableFields = BLANK_FIELDS } = {}) {
  const formState = { fields: { ...BLANK_FIELDS, ...typedFields }, replaceableFields };
  return applyReceipt({ ...RECEIPT, ...receipt }, formState, buildFieldContext(volumeUnit)).fields;
}

it('fills a blank form', () => {
  expect(scanReceipt({})).toMatchObject({
    amount: '64.71',
    date: '2027-01-06',
    quantity: '38.52',
    unitPrice: '1.680',
  });
});

it.each([
  { amount: '70' },
  { quantity: '40' },
  { unitPrice: '1.7' },
  { date: '2027-01-02' },
  { category: 'toll' },
])('keeps the typed value %j', (typedFields) => {
  expect(scanReceipt({}, typedFields)).toMatchObject(typedFields);
});

it('keeps the date and the fuel of a stored fill', () => {
  const fields = scanReceipt({ fuel: 'lpg' }, {}, { replaceableFields: {} });

  expect(fields).toMatchObject({ date: BLANK_FIELDS.date, energyType: 'petrol' });
});

it('replaces the amount of an earlier scan', () => {
  expect(scanReceipt({}, { amount: '12.00' }, { replaceableFields: { amount: '12.00' } }).amount).toBe(
    '64.71',
  );
});

it.each([
  ['liter', 'usGallon', { quantity: '10.176', unitPrice: '6.359' }],
  ['gallon', 'liter', { quantity: '145.814', unitPrice: '0.444' }],
])('converts a receipt in the unit %s to %s', (quantityUnit, volumeUnit, expected) => {
  expect(scanReceipt({ quantityUnit }, {}, { volumeUnit })).toMatchObject(expected);
});

it('assumes liters for a receipt in EUR that prints no unit, also in the US', () => {
  expect(scanReceipt({ quantityUnit: null }).quantity).toBe('38.52');
});

it('selects a partial charge for a receipt in kWh', () => {
  expect(scanReceipt(CHARGING_RECEIPT)).toMatchObject({
    energyType: 'electricity',
    quantity: '38.52',
    isFullTank: false,
  });
});

it('puts no kWh into a fuel that the owner chose', () => {
  expect(scanReceipt(CHARGING_RECEIPT, { energyType: 'lpg' })).toMatchObject({
    energyType: 'lpg',
    quantity: '',
  });
});

it('takes the currency together with the amount', () => {
  expect(scanReceipt({ currency: 'CHF' })).toMatchObject({ amount: '64.71', currency: 'CHF' });
});

it('keeps the currency of a typed amount', () => {
  expect(scanReceipt({ currency: 'CHF' }, { amount: '70' }).currency).toBe('EUR');
});

it('calculates the figure that the receipt does not show', () => {
  expect(scanReceipt({ quantity: null })).toMatchObject({ quantity: '38.52', calculatedFigure: 'quantity' });
});
