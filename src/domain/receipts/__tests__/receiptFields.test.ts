import { layOutReceipt } from '../../../../testing/layOutReceipt';
import { parseReceipt } from '../parseReceipt';

function parseText(text: string, { countryCode = 'GB', currency = 'GBP' } = {}) {
  return parseReceipt(layOutReceipt(text), { countryCode, currency, today: '2026-03-20' });
}

describe('total', () => {
  it.each([
    ['a space after the separator', 'Total  88, 19', 88.19],
    ['a space before the separator', 'Total  46 .00', 46],
    ['grouping by spaces', 'Total  1 234,56', 1234.56],
    ['grouping by commas', 'Total  $1,234.56', 1234.56],
    ['a whole amount beside a currency', 'Total  $45', 45],
    ['a label without a space', 'TOTAL45.10', 45.1],
    ['a value below its label', 'Total\n12.40\nCash\n20.00', 12.4],
    ['a total that includes tax', 'Total incl. VAT  24.00\nVAT  4.00', 24],
    ['a total before and after tax', 'Total  100.00\nVAT 20%  20.00\nTotal  120.00', 120],
    ['totals of parts and labor', 'Total parts  80.00\nTotal labor  95.00\nAmount due  175.00', 175],
    ['a note of the included tax', 'Total  81.12\nTotal includes GST  7.37', 81.12],
    ['a deposit', 'Total  300.00\nDeposit  100.00\nAmount due  200.00', 300],
    ['a total of energy', 'Total kWh  42.31\nTotal  18.00', 18],
    ['a paid invoice', 'Total  175.00\nAmount due  0.00', 175],
    ['a total of savings', 'Total  12.35\nYou saved a TOTAL of $40.47', 12.35],
    ['a pre-authorized total', 'Pre-authorized total  100.00\nTotal  43.18', 43.18],
    ['a brand named Total', 'TOTAL Station 1240\nAmount  43.18', 43.18],
    ['an unlabelled number', 'Thank you\n43.18', null],
    ['two readings that differ in a digit', 'Total  26.69\nTotal  26.09', null],
    ['a refund', 'Total  -12.00', null],
  ])('handles %s', (_, text, expected) => {
    expect(parseText(text).total).toBe(expected);
  });

  it('does not take a year for an amount in a currency without decimals', () => {
    expect(parseText('2026年3月14日\nSummer 2026\n合計  ¥800', { currency: 'JPY' }).total).toBe(800);
  });
});

describe('currency', () => {
  it.each([
    ['Total  12.00 CHF', 'CHF'],
    ['Total  €12.00', 'EUR'],
    ['Total  $12.00', null],
    ['Total  12.00 CHF\nTotal  12.80 EUR', null],
    ['RON 95  50.00\nRON 95 is exempt\nTotal  50.00', null],
    ['PEN 1.99\nTotal  1.99', null],
  ])('of %j is %s', (text, expected) => {
    expect(parseText(text).currency).toBe(expected);
  });

  it('decides whether an integer is an amount', () => {
    expect(parseText('Összesen  18 450 Ft')).toMatchObject({ total: 18_450, currency: 'HUF' });
  });
});

describe('fuel line', () => {
  it.each([
    ['a liter sign read as 1', 'Diesel  31,691  1,759 EUR/1\nTotal  55,74', 31.69, 'liter', 1.759],
    ['a gallon sign read as 6', 'Unleaded  8.3526\nPrice/Gal  $2.499\nTotal  $20.87', 8.352, 'gallon', 2.499],
    ['a G for gallons', 'Regular  8.352G  2.499\nTotal  20.87', 8.352, 'gallon', 2.499],
    ['a price per G', 'REG  4.125  22.27\n@ 5.399/G\nTotal  22.27', 4.125, 'gallon', 5.399],
    ['a price in pence', 'Unleaded  35.02 L @ 142.9p\nTotal  £50.04', 35.02, 'liter', 1.429],
    ['a column header', 'Pump  Gallons  Price\n3  2.465  3.899\nTotal  9.61', 2.465, 'gallon', 3.899],
    ['a truncated quantity', 'Rate  311.00\nVolume  3.21 Ltr\nAmount  1000.00', 3.21, 'liter', 311],
    ['gas by weight', 'CNG  12,40 kg  1,349 EUR/kg\nTotal  16,73', 12.4, 'kilogram', 1.349],
    ['a quantity without a price', 'Diesel  40.12 L\nTotal  61.00', 40.12, 'liter', null],
    ['a quantity that the price contradicts', 'Diesel  48.12 L\n1.520 /L\nTotal  60.98', null, null, null],
    ['factors that could be swapped', 'Fuel  3.125  4.199\nTotal  13.12', null, null, null],
    [
      'a prepaid receipt with a drink',
      'Prepay pump 4  30.00\nCola 0.50 L  1.80\nTotal  31.80',
      null,
      null,
      null,
    ],
    ['a lifetime counter', 'Diesel\nVolume total  789762.03 L\nAmount  61.00', null, null, null],
  ])('handles %s', (_, text, quantity, quantityUnit, unitPrice) => {
    expect(parseText(text)).toMatchObject({ quantity, quantityUnit, unitPrice });
  });

  it('reads three digits after a separator as decimals in gallons and as a group in pesos', () => {
    const receipt = parseText('Precio  $ 16.879\nGAL  10,368\nTotal  $ 175.001', { currency: 'COP' });

    expect(receipt).toMatchObject({ total: 175_001, quantity: 10.368, unitPrice: 16_879 });
  });

  it.each([
    ['EUR', 55.9],
    ['RUB', null],
  ])('in %s gives unlabelled factors the quantity %s', (currency, expected) => {
    expect(parseText('Diesel  1.500  55.90\nTotal  83.85', { currency }).quantity).toBe(expected);
  });

  it('does not take a canister for fuel', () => {
    expect(parseText('Screenwash 5.00 L  12.00\nTotal  12.00')).toMatchObject({
      category: null,
      quantity: null,
    });
  });

  it('leaves out shop items', () => {
    const receipt = parseText('Coffee  2.00  2.50  5.00\nDiesel  40.00 L  1.525  61.00\nTotal  66.00');

    expect(receipt).toMatchObject({ total: 61, quantity: 40, isAmountVerified: true });
  });

  it('is fuel when the shop items are a wash and engine oil', () => {
    const receipt = parseText(
      'Diesel  40.00 L  1.525  61.00\nCar wash  8.00\nEngine oil  12.00\nCoolant  6.00\nTotal  87.00',
    );

    expect(receipt).toMatchObject({ category: 'fuel', total: 61 });
  });

  it('prefers diesel to the AdBlue bought with it', () => {
    const receipt = parseText('AdBlue  8.20 L  0.999/L  8.19\nDiesel  40.00 L  1.525/L  61.00\nTotal  69.19');

    expect(receipt).toMatchObject({ fuel: 'diesel', total: 61 });
  });

  it('returns the amount paid after a discount, unverified', () => {
    const receipt = parseText('Diesel  40.00 L  1.525/L  61.00\nDiscount  -2.00\nTotal  59.00');

    expect(receipt).toMatchObject({ total: 59, quantity: 40, isAmountVerified: false });
  });

  it('includes tax that is added to a net price', () => {
    const receipt = parseText('Diesel  40.00 L  1.250/L  50.00\nVAT 20%  10.00\nTotal  60.00');

    expect(receipt).toMatchObject({ total: 60, quantity: 40, isAmountVerified: false });
  });

  it('includes the fees of a charge', () => {
    const receipt = parseText('Energy  30.5 kWh @ $0.40/kWh  $12.20\nParking fee  $1.50\nTotal  $13.70');

    expect(receipt).toMatchObject({ category: 'fuel', total: 13.7, quantity: 30.5, isAmountVerified: false });
  });

  it.each([
    ['Unleaded', 'petrol'],
    ['Gazole', 'diesel'],
    ['Autogas', 'lpg'],
    ['GNV', 'cng'],
    ['Diesel exhaust fluid', 'adblue'],
    ['Ultra Max', null],
  ])('names the fuel of %s as %s', (product, expected) => {
    expect(parseText(`${product}  20.00 L  1.500/L\nTotal  30.00`).fuel).toBe(expected);
  });

  it('names the fuel of a prepaid receipt', () => {
    expect(parseText('Prepaid diesel  30.00\nTotal  30.00').fuel).toBe('diesel');
  });
});

describe('date', () => {
  it.each([
    ['GB', '03/02/26', '2026-02-03'],
    ['US', '03/02/26', '2026-03-02'],
    ['US', '03.02.2026', '2026-02-03'],
    ['US', '25/02/2026', '2026-02-25'],
    ['JP', '26/03/14', '2026-03-14'],
    ['JP', '2026年3月14日', '2026-03-14'],
    ['HU', '2026. 03. 14.', '2026-03-14'],
    ['CA', '03/02/2026', '2026-03-02'],
    ['CA', '01/09/2025', null],
    ['DE', '2026-03-14T08:12:00', '2026-03-14'],
    ['IN', '14-MAR-26', '2026-03-14'],
    ['ES', '14 de marzo de 2026', '2026-03-14'],
    ['US', 'March 14th, 2026', '2026-03-14'],
    ['US', 'Register 2 Mar 14, 2026', '2026-03-14'],
    ['GB', 'Pump 12 Date 14/03/2026', '2026-03-14'],
    ['GB', '12 Market 24', null],
    ['GB', '31/02/2026', null],
  ])('in %s reads %j as %s', (countryCode, text, expected) => {
    expect(parseText(text, { countryCode }).date).toBe(expected);
  });

  it.each([
    ['a future date', 'Date 21/03/2026', null],
    ['an expiry date', 'Points expire 01/03/2026', null],
    ['an expiry label in the previous row', 'Valid until\n01/03/2026', null],
    ['an offer in the footer', 'Shop\nTotal  5.00\nThanks\nWin a prize by 01/03/2026', null],
    ['an entry time', 'Paid 04/03/2026\nEntry 01/03/2026 09:00', '2026-03-04'],
    ['two equally likely dates', '01/03/2026\n04/03/2026', null],
    ['a misread copy', '14/03/2026\n19/03/2026\n14/03/2026', '2026-03-14'],
  ])('handles %s', (_, text, expected) => {
    expect(parseText(text).date).toBe(expected);
  });
});
