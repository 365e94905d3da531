import fc from 'fast-check';
import { previewLines } from '../../../testing/importFiles';

const HEADER = 'Date,Odometer,Liters,Total,Note';
const CLEAN_TEXT = `${HEADER}\n2026-01-31,44600,36.2,1064.10,Coast\n2026-02-14,45100,30.5,52.00,`;

async function readValues(text: string) {
  const { rows, questions, skippedRows } = await previewLines([text]);
  return {
    questions,
    skippedRows,
    rows: rows.map(({ date, odometer, quantity, amountHundredths, note }) => [
      date,
      odometer,
      quantity,
      amountHundredths,
      note,
    ]),
  };
}

function replaceDates(replacement: string) {
  return CLEAN_TEXT.replace(/(\d{4})-(\d\d)-(\d\d)/g, replacement);
}

it.each([
  ['no change', CLEAN_TEXT],
  ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR mixed with LF', CLEAN_TEXT.replace('\n', '\r')],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['blank rows', `${CLEAN_TEXT.replaceAll('\n', '\n\n  \n')}\n,,,,\n`],
  ['a title', `My car, 2026\nExported,2027-01-01\n\n${CLEAN_TEXT}`],
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
  ['thousands commas', CLEAN_TEXT.replace('44600', '"44,600"').replace('1064.10', '"1,064.10"')],
  ['no-break spaces between thousands', CLEAN_TEXT.replace('1064.10', '1\u00a0064.10')],
  ['units beside the numbers', CLEAN_TEXT.replace('36.2', '36.2 L').replace('52.00', '€52.00')],
  ['exponents', CLEAN_TEXT.replace('52.00', '5.200E+01')],
  ['uppercase headers', CLEAN_TEXT.replace(HEADER, HEADER.toUpperCase())],
  ['spaces before quotes', CLEAN_TEXT.replace(',Coast', ',  "Coast"')],
  ['a quote that is never closed', CLEAN_TEXT.replace('Coast', '"Coast')],
  ['a NUL after a text', CLEAN_TEXT.replace('Coast', 'Coast\0')],
  ['day-first dates', replaceDates('$3/$2/$1')],
  ['month-first dates', replaceDates('$2-$3-$1')],
  ['two-digit years', replaceDates('$3.$2.26')],
  ['times with an offset', replaceDates('$1-$2-$3T23:30:00-05:00')],
  [
    'month names',
    CLEAN_TEXT.replace('2026-01-31', '31-Jan-26').replace('2026-02-14', '"Sat, February 14th, 2026"'),
  ],
  ['serial dates', CLEAN_TEXT.replace('2026-01-31', '46053').replace('2026-02-14', '46067.5')],
])('reads the same rows from a file with %s', async (_name, text) => {
  expect(await readValues(text)).toEqual({
    questions: [],
    skippedRows: [],
    rows: [
      ['2026-01-31', 44_600, 36.2, 106_410, 'Coast'],
      ['2026-02-14', 45_100, 30.5, 5200, null],
    ],
  });
});

it.each([
  ['2026-02-30,1,1,10,', '“2026-02-30” isn’t a date.'],
  [',1,1,10,', 'It has no date.'],
  ['2062-01-01,1,1,10,', 'The date “2062-01-01” is in the future.'],
  ['2026-01-01,1,1,about 10,', 'The price “about 10” isn’t a number.'],
  ['2026-01-01,1,1,(10.00),', 'The price “(10.00)” is negative, like a refund.'],
  ['2026-01-01,1,1,1000000.01,', 'The amount is over the limit of 1 million.'],
  ['2026-01-01,1,36,2,64,10,', 'It has more values than the header has columns.'],
  ['2026-01-01,,,,', 'It has no price and no odometer.'],
])('skips the row %s with its reason', async (line, reason) => {
  expect((await previewLines([HEADER, line])).skippedRows).toMatchObject([{ lineNumber: 2, reason }]);
});

it('counts blank lines and line breaks inside quotes in a line number', async () => {
  const { skippedRows } = await previewLines([
    HEADER,
    '',
    '2026-01-31,1,1,10,"First',
    'second"',
    'Total,,,10,',
  ]);

  expect(skippedRows).toMatchObject([{ lineNumber: 5 }]);
});

it('reads quotes that are escaped with a backslash in a note of two lines', async () => {
  const { rows } = await previewLines([HEADER, '2026-01-31,1,1,10,"First', 'the \\"second\\""']);

  expect(rows).toMatchObject([{ note: 'First\nthe "second"' }]);
});

it('keeps a row whose odometer is unreadable, with a warning', async () => {
  expect((await previewLines([HEADER, '2026-01-31,#REF!,36,60,'])).rows).toMatchObject([
    {
      amountHundredths: 6000,
      odometer: null,
      warnings: ['The odometer “#REF!” can’t be read, so it is left out.'],
    },
  ]);
});

it('skips the rows of the 31st vehicle', async () => {
  const lines = Array.from({ length: 31 }, (_, index) => `2026-01-31,10,Car ${index}`);

  expect((await previewLines(['Date,Total,Vehicle', ...lines])).skippedRows).toMatchObject([
    { lineNumber: 32 },
  ]);
});

it('lists every data line as either a row or a skipped row', async () => {
  const cell = fc.oneof(
    fc.string({ maxLength: 8 }),
    fc.double().map(String),
    fc.constantFrom('1,234', '12.5', ''),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cell, cell, cell), { minLength: 1 }), async (csvRows) => {
      const lines = csvRows.map((cells) =>
        ['2026-01-31', ...cells.map((text) => `"${text.replaceAll('"', '""')}"`)].join(),
      );

      const { rows, skippedRows } = await previewLines([HEADER, ...lines]);

      expect(rows.length + skippedRows.length).toBe(lines.length);
    }),
  );
});
