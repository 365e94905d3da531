import fc from 'fast-check';
import { layOutReceipt } from '../../../../testing/layOutReceipt';
import { MAX_CHARACTER_COUNT, MAX_LINE_COUNT } from '../joinRows';
import { parseReceipt } from '../parseReceipt';

const today = '2026-03-20';
const GERMANY = { countryCode: 'DE', currency: 'EUR', today };
const UK = { countryCode: 'GB', currency: 'GBP', today };
const US = { countryCode: 'US', currency: 'USD', today };

const BLANK_RECEIPT = {
  total: null,
  currency: null,
  date: null,
  category: null,
  fuel: null,
  quantity: null,
  quantityUnit: null,
  unitPrice: null,
  isAmountVerified: false,
};

const FUEL_RECEIPT = `
  Tankstelle Am Hafen
  Diesel                 55,74 EUR
  Säule 4   31,69 l    1,759 EUR/l
  Summe                  55,74 EUR
  MwSt 19,00%             8,90 EUR
  14.03.2026 08:12`;

const WORKSHOP_INVOICE = `
  Northside Motors
  Invoice date 02/03/2026    Due date 16/03/2026
  Golf 2.0 Diesel            Mileage 61,250
  Engine oil 5W-30    4.50 L    12.00      54.00
  Oil filter          1         11.50      11.50
  Labour              1.50      60.00      90.00
  Subtotal                                155.50
  VAT 20%                                  31.10
  Total                                  £186.60`;

const WASH_RECEIPT = `
  Bright Car Wash
  Mar 9, 2026 4:05 PM
  Deluxe                     18.00
  Subtotal                   18.00
  Tax                         1.44
  Total                      19.44
  Cash                       20.00
  Change                      0.56`;

describe('kinds of receipt', () => {
  it('reads a fill', () => {
    expect(parseReceipt(layOutReceipt(FUEL_RECEIPT), GERMANY)).toEqual({
      total: 55.74,
      currency: 'EUR',
      date: '2026-03-14',
      category: 'fuel',
      fuel: 'diesel',
      quantity: 31.69,
      quantityUnit: 'liter',
      unitPrice: 1.759,
      isAmountVerified: true,
    });
  });

  it('reads a charge as fuel', () => {
    const lines = layOutReceipt(`
      Voltway charging
      Start    11/03/2026 23:40
      End      12/03/2026 00:22
      Energy delivered   42.318 kWh
      Tariff             £0.79/kWh
      Total              £33.43`);

    expect(parseReceipt(lines, UK)).toEqual({
      total: 33.43,
      currency: 'GBP',
      date: '2026-03-12',
      category: 'fuel',
      fuel: 'electricity',
      quantity: 42.318,
      quantityUnit: 'kilowattHour',
      unitPrice: 0.79,
      isAmountVerified: true,
    });
  });

  it('reads a workshop invoice without taking its oil for fuel', () => {
    expect(parseReceipt(layOutReceipt(WORKSHOP_INVOICE), UK)).toEqual({
      ...BLANK_RECEIPT,
      total: 186.6,
      currency: 'GBP',
      date: '2026-03-02',
      category: 'service',
    });
  });

  it('reads a parking receipt without taking its hours for fuel', () => {
    const lines = layOutReceipt(`
      Harbor Street Parking
      Entry   03/06/26 22:15
      Exit    03/07/26 00:45
      2.50 hours at rate   $4.00
      Total               $10.00`);

    expect(parseReceipt(lines, US)).toEqual({
      ...BLANK_RECEIPT,
      total: 10,
      date: '2026-03-07',
      category: 'parking',
    });
  });

  it('reads a toll receipt', () => {
    const lines = layOutReceipt(`
      Gare de péage de Valmont
      Date 08/03/26
      Tarif HT       10,25 €
      TVA 20,00%      2,05 €
      Montant TTC    12,30 €`);

    expect(parseReceipt(lines, UK)).toEqual({
      ...BLANK_RECEIPT,
      total: 12.3,
      currency: 'EUR',
      date: '2026-03-08',
      category: 'toll',
    });
  });

  it('reads a car wash receipt', () => {
    expect(parseReceipt(layOutReceipt(WASH_RECEIPT), US)).toEqual({
      ...BLANK_RECEIPT,
      total: 19.44,
      date: '2026-03-09',
      category: 'wash',
    });
  });

  it('gives groceries by weight no category', () => {
    const lines = layOutReceipt('Apples  2.345 kg  1.99/kg  4.67\nTotal  4.67');

    expect(parseReceipt(lines, UK)).toEqual({ ...BLANK_RECEIPT, total: 4.67 });
  });
});

describe('frames', () => {
  it('ignores the order of the lines', () => {
    const lines = layOutReceipt(WORKSHOP_INVOICE);
    const expected = parseReceipt(lines, UK);

    fc.assert(
      fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffledLines) => {
        expect(parseReceipt(shuffledLines, UK)).toEqual(expected);
      }),
      { numRuns: 20 },
    );
  });

  it.each([-0.06, -0.03, 0.03, 0.06])('pairs labels with values in a photo with slope %d', (slope) => {
    expect(parseReceipt(layOutReceipt(WASH_RECEIPT, slope), US).total).toBe(19.44);
  });
});

describe('unusable input', () => {
  it('is blank without lines', () => {
    expect(parseReceipt([], US)).toEqual(BLANK_RECEIPT);
  });

  it('is blank for text that is not a receipt', () => {
    expect(parseReceipt(layOutReceipt('Chapter 12\nIt was 1984, and 3 of us left.'), US)).toEqual(
      BLANK_RECEIPT,
    );
  });

  it.each([
    [MAX_LINE_COUNT, 5],
    [MAX_LINE_COUNT + 1, null],
  ])('with %d lines gives the total %s', (lineCount, expected) => {
    const lines = layOutReceipt('Total 5.00' + '\n*'.repeat(lineCount - 1));

    expect(parseReceipt(lines, US).total).toBe(expected);
  });

  it.each([
    [MAX_CHARACTER_COUNT, 5],
    [MAX_CHARACTER_COUNT + 1, null],
  ])('with %d characters gives the total %s', (characterCount, expected) => {
    const totalRow = 'Total 5.00';
    const lines = layOutReceipt(`${totalRow}\n${'*'.repeat(characterCount - totalRow.length)}`);

    expect(parseReceipt(lines, US).total).toBe(expected);
  });

  it('returns only positive finite numbers for arbitrary text and frames', () => {
    const word = fc.oneof(
      fc.constantFrom(...FUEL_RECEIPT.split(/\s+/)),
      fc.string(),
      fc.double().map(String),
    );
    const line = fc.record({
      text: fc.array(word).map((words) => words.join(' ')),
      frame: fc.record({ left: fc.double(), top: fc.double(), width: fc.double(), height: fc.double() }),
    });

    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const { total, quantity, unitPrice } = parseReceipt(lines, GERMANY);
        const numbers = [total, quantity, unitPrice].filter((value) => value !== null);
        expect(numbers.filter((value) => !(value > 0 && Number.isFinite(value)))).toEqual([]);
      }),
      { numRuns: 100 },
    );
  });
});
