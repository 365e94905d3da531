import { GERMAN_REGION } from '../../../../testing/builders';
import { buildExpenseFields, buildFieldContext } from '../../../../testing/fills';
import { checkProduct, recalculateFigures } from '../fillFigures';

/** Returns the fields after each of `edits`, a list of field names and texts, was typed. */
function typeFigures(edits, { currency = 'EUR', context = buildFieldContext() } = {}) {
  let fields = buildExpenseFields({ amount: '', currency });
  for (const [name, text] of edits) {
    fields = { ...fields, [name]: text };
    fields = { ...fields, ...recalculateFigures(fields, context, name) };
  }
  return fields;
}

it.each([
  [{ amount: '50.00', unitPrice: '1.679' }, { quantity: '29.78' }],
  [{ amount: '64.71', quantity: '38.52' }, { unitPrice: '1.680' }],
  [{ unitPrice: '1,680', quantity: '38,52' }, { amount: '64.71' }],
])('calculates from %j the figure %j', (typedFigures, expected) => {
  expect(typeFigures(Object.entries(typedFigures))).toMatchObject(expected);
});

it('writes a calculated figure with the decimal separator of the region', () => {
  const context = buildFieldContext('liter', GERMAN_REGION);

  expect(typeFigures(Object.entries({ amount: '60', quantity: '40' }), { context }).unitPrice).toBe('1,500');
});

it('reads a grouped price in a currency without minor units', () => {
  expect(
    typeFigures(Object.entries({ quantity: '30', unitPrice: '1,679' }), { currency: 'KRW' }).amount,
  ).toBe('50370');
});

describe('after an amount and a quantity were typed', () => {
  const edits = Object.entries({ amount: '60', quantity: '40' });

  it('updates the price with the amount', () => {
    expect(typeFigures([...edits, ['amount', '80']]).unitPrice).toBe('2.000');
  });

  it('clears the price with the quantity', () => {
    expect(typeFigures([...edits, ['quantity', '']]).unitPrice).toBe('');
  });

  it('keeps both when a price is typed', () => {
    expect(typeFigures([...edits, ['unitPrice', '1.7']])).toMatchObject({ amount: '60', quantity: '40' });
  });
});

it.each([
  ['64.71', true],
  ['64.70', true],
  ['67.41', false],
])('compares an amount of %s with 38.52 × 1.680', (amount, isMatch) => {
  const fields = buildExpenseFields({ amount, quantity: '38.52', unitPrice: '1.680' });

  expect(checkProduct(fields, buildFieldContext())).toEqual({ productText: '64.71', isMatch });
});
