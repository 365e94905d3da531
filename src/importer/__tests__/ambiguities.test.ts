import { previewLines, previewWithChoices } from '../../../testing/importFiles';

const LITERS = [41.2, 18.5, 36.9, 25.4, 44.0, 30.3, 39.1];

/** Returns seven fills, with the cells that `getCells` returns under `headers`. */
function createFills(headers: string, getCells: (liters: number, index: number) => string | number) {
  return [
    `Date,Liters,${headers}`,
    ...LITERS.map((liters, index) => `2026-03-1${index},${liters},${getCells(liters, index)}`),
  ];
}

async function listPrompts(lines: string[]) {
  return (await previewLines(lines)).questions.map(({ prompt }) => prompt);
}

describe('a price column', () => {
  it.each([
    ['the total when it follows the volume', createFills('Price', (liters) => (liters * 1.5).toFixed(2))],
    ['the unit price when it is steady', createFills('Price', (_, index) => 1.5 + index / 100)],
    [
      'the unit price beside a total',
      createFills('Price,Total', (liters) => `1.5,${(liters * 1.5).toFixed(2)}`),
    ],
    [
      'in pence when the other totals prove it',
      createFills('PPL,Total', (liters, index) => `150,${index ? (liters * 1.5).toFixed(2) : ''}`),
    ],
  ])('is %s', async (_name, lines) => {
    const { rows, questions } = await previewLines(lines);

    expect([rows[0].amountHundredths, questions]).toEqual([6180, []]);
  });

  it.each([
    ['the owner always pays the same', createFills('Price', () => 20), 'What is in the column “Price”?'],
    ['there are too few rows', ['Date,Liters,Price', '2026-03-10,40,1.5'], 'What is in the column “Price”?'],
    ['a cost is as steady as a unit price', createFills('Cost', () => 1.52), 'What is in the column “Cost”?'],
    ['it can be in pence', createFills('Price/L', () => 149.9), 'What is in the column “Price/L”?'],
    [
      'a total can be a running total',
      createFills('Cost,Total', (_, index) => `50,${50 * (index + 1)}`),
      'Which column has the total paid?',
    ],
  ])('is asked about when %s', async (_name, lines, prompt) => {
    expect(await listPrompts(lines)).toEqual([prompt]);
  });

  it('follows the answer', async () => {
    const { rows, questions } = await previewWithChoices(
      createFills('Price/L', () => 150),
      ['Unit price in pence or cents'],
    );

    expect([rows[0].amountHundredths, questions]).toEqual([6180, []]);
  });
});

describe('a mileage column', () => {
  it.each([
    ['the odometer when it is large', (index: number) => 50_000 + index * 400, 50_000],
    ['the odometer of a new car when it rises', (index: number) => 10 + index * 300, 10],
    ['the trip distance when it goes up and down', (index: number) => 300 + (index % 2) * 80, null],
  ])('is %s', async (_name, getMileage, odometer) => {
    const { rows, questions } = await previewLines(
      createFills('Total,Mileage', (_, index) => `50,${getMileage(index)}`),
    );

    expect([rows[0].odometer, questions]).toEqual([odometer, []]);
  });

  it('is asked about when two small values fit both meanings', async () => {
    expect(await listPrompts(['Date,Total,Mileage', '2026-03-10,50,310', '2026-03-20,50,420'])).toEqual([
      'What is in the column “Mileage”?',
    ]);
  });
});

describe('the date order', () => {
  const AMBIGUOUS_LINES = ['Date,Total', '01/02/2026,10', '03/04/2026,10'];

  it('comes from the whole column', async () => {
    expect(await previewLines([...AMBIGUOUS_LINES, '25/04/2026,10'])).toMatchObject({
      dateOrder: 'dayFirst',
      questions: [],
    });
  });

  it.each([
    ['both orders fit', AMBIGUOUS_LINES],
    ['the dates disagree', ['Date,Total', '25/04/2026,10', '26/04/2026,10', '04/27/2026,10']],
    ['a two-digit year can come first', ['Date,Total', '24-03-15,10', '24-04-18,10']],
  ])('is asked about when %s', async (_name, lines) => {
    expect(await listPrompts(lines)).toEqual(['How are the dates written?']);
  });

  it.each([
    ['Day first', '2026-02-01'],
    ['Month first', '2026-01-02'],
  ])('follows the answer %s', async (choiceLabel, date) => {
    expect((await previewWithChoices(AMBIGUOUS_LINES, [choiceLabel])).rows[0].date).toBe(date);
  });
});

describe('an amount such as 25.000', () => {
  it('is grouped when another column has decimal commas', async () => {
    expect(await previewLines(['Date;Liters;Total', '2026-03-10;30,5;25.000'])).toMatchObject({
      rows: [{ amountHundredths: 2_500_000 }],
      questions: [],
    });
  });

  it('is decimal when its own column has decimal points', async () => {
    expect(
      (await previewLines(['Date,Total', '2026-03-10,25.005', '2026-03-11,12.5'])).rows[0].amountHundredths,
    ).toBe(2501);
  });

  it('is otherwise read as the owner answers', async () => {
    const { rows } = await previewWithChoices(['Date,Total', '2026-03-10,25.000'], ['Decimal comma']);

    expect(rows[0].amountHundredths).toBe(2_500_000);
  });
});

it('asks for each essential column of numbers when the headers are in an unknown language', async () => {
  const lines = ['Kuupäev,Läbisõit,Kogus,Maksumus', '2026-03-10,50000,40,60'];

  expect(await previewWithChoices(lines, ['Maksumus', 'Kogus', 'Läbisõit'])).toMatchObject({
    questions: [],
    rows: [{ date: '2026-03-10', category: 'fuel', odometer: 50_000, quantity: 40, amountHundredths: 6000 }],
  });
});

it('needs confirmation only of the units that the file does not state', async () => {
  expect(
    (await previewLines(['Date,Odometer (mi),Gallons,Total', '2026-03-10,50000,10,35'])).units,
  ).toMatchObject({
    distanceUnit: { unit: 'mi', needsConfirmation: false },
    quantityUnit: { unit: 'usGallon', needsConfirmation: true },
    currency: { unit: 'EUR', needsConfirmation: true },
  });
});
