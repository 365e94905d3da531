import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createWorkbook } from '../../../testing/createWorkbook';
import { encodeLines, previewBytes, previewLines } from '../../../testing/importFiles';
import { MAX_ROW_COUNT } from '../importError';
import { readSourceFiles } from '../readSourceFiles';

// Hermes has no Worker. In Node, fflate takes its Worker from this module.
jest.mock('worker_threads', () => ({}));

const HEADER = ['Date', 'Odometer', 'Liters', 'Total', 'Note'];

function createZip(textsByPath: Record<string, string>) {
  return zipSync(
    Object.fromEntries(Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)])),
  );
}

function createFuelioText(name: string) {
  return `## Vehicle\nName,DistUnit,FuelUnit\n${name},0,0\n## Log\nData,Odo (km),Fuel (litres),Full,Price (optional)\n2026-03-10,50000,40,1,60`;
}

describe('a workbook', () => {
  it('gives the values of its date, number and text cells without a question', async () => {
    const bytes = createWorkbook({
      Log: [['My car'], [], HEADER, [new Date('2026-03-04'), 44_600, null, 38.755, 'Škoda & co']],
    });

    expect(await previewBytes(bytes)).toMatchObject({
      questions: [],
      rows: [
        { lineNumber: 4, date: '2026-03-04', odometer: 44_600, amountHundredths: 3876, note: 'Škoda & co' },
      ],
    });
  });

  it('is read without a Worker when it has thousands of rows', async () => {
    const rows = Array.from({ length: 4000 }, (_, index) => [
      new Date('2026-03-04'),
      1000 + index,
      40.5,
      60,
      `Row ${index + 2}`,
    ]);

    const preview = await previewBytes(createWorkbook({ Log: [HEADER, ...rows] }));

    expect(preview.rows.filter(({ lineNumber, note }) => note === `Row ${lineNumber}`)).toHaveLength(4000);
  });

  const SUMMARY = [
    ['Year', 'Total'],
    [2026, 60],
  ];
  const LOG = [HEADER, ['2026-03-04', 44_600, 40, 60]];

  it('needs no question when only one sheet is a log', async () => {
    expect(await previewBytes(createWorkbook({ Summary: SUMMARY, Empty: [], Fuel: LOG }))).toMatchObject({
      sheetName: 'Fuel',
      questions: [],
    });
  });

  it('raises a question when several sheets are logs', async () => {
    const { questions } = await previewBytes(createWorkbook({ Golf: LOG, Summary: SUMMARY, Polo: LOG }));

    expect(questions).toMatchObject([{ choices: [{ label: 'Golf' }, { label: 'Polo' }] }]);
  });
});

describe('Fuelio’s ZIP', () => {
  it('is read without its pictures and hidden files', async () => {
    const bytes = createZip({
      'pictures.data': 'PK',
      '__MACOSX/._vehicle-1-sync.csv': '\0',
      'vehicle-1-sync.csv': createFuelioText('Punto'),
    });

    expect(await previewBytes(bytes)).toMatchObject({
      appName: 'Fuelio',
      questions: [],
      rows: [{ amountHundredths: 6000 }],
    });
  });

  it('offers each of several vehicles by name', async () => {
    const bytes = createZip({
      'vehicle-1.csv': createFuelioText('Punto'),
      'vehicle-2.csv': createFuelioText('Vespa'),
    });

    expect((await previewBytes(bytes)).questions).toMatchObject([
      { choices: [{ caption: 'Punto · 1 row' }, { caption: 'Vespa · 1 row' }] },
    ]);
  });
});

it.each([
  ['a PDF', strToU8('%PDF-1.7\n')],
  ['an old or password-protected Office file', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['a SQLite database', strToU8('SQLite format 3\0')],
  ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['a JSON file', strToU8('\uFEFF[\n {"date": "2026-03-04"}]')],
  ['an XML file', strToU8('<?xml version="1.0"?>')],
  ['a web page', strToU8('<!DOCTYPE html>')],
  ['an OpenDocument file', createZip({ 'content.xml': '' })],
  ['a Numbers or Pages document', createZip({ 'Index/Document.iwa': '' })],
  ['a ZIP with no CSV file in it', createZip({ 'photo.jpg': '' })],
])('names %s in its refusal', async (formatName, bytes) => {
  await expect(previewBytes(bytes)).rejects.toMatchObject({ code: 'otherFormat', formatName });
});

it.each([
  ['is Latin-1', Buffer.from('Datum;Währung\n', 'latin1'), 'notUtf8'],
  ['is UTF-16', Buffer.from('\uFEFFDate,Total\n2026-01-31,10', 'utf16le'), 'notUtf8'],
  ['is over 20 MB', new Uint8Array(20 * 1024 ** 2 + 1), 'tooLarge'],
  [
    'has too many rows',
    encodeLines(['Date,Total', ...Array(MAX_ROW_COUNT).fill('2026-01-31,10')]),
    'tooManyRows',
  ],
  [
    'has too many rows in a sheet',
    createWorkbook({ Log: Array(MAX_ROW_COUNT + 1).fill([1]) }),
    'tooManyRows',
  ],
  ['has 101 columns', encodeLines(['Date,Total', `2026-01-31${',1'.repeat(100)}`]), 'rowTooLong'],
  ['has no header', encodeLines(['2026-01-31,44600,36.2,64.10']), 'noHeader'],
  [
    'has no dates',
    encodeLines(['Car,Odometer,Gallons', 'Sedan,120315,11.2', 'Sedan,120688,9.1', 'Sedan,120999,9']),
    'noDates',
  ],
  ['is only a header', encodeLines([HEADER.join()]), 'noRows'],
  ['is empty', new Uint8Array(), 'noRows'],
  ['is a truncated workbook', createWorkbook({ Log: [HEADER] }).subarray(0, 300), 'damaged'],
  ['is a Dashkeep export', createZip({ 'dashkeep.json': '{}' }), 'dashkeepExport'],
])('refuses a file that %s', async (_name, bytes, code) => {
  await expect(previewBytes(bytes)).rejects.toMatchObject({ code });
});

it('accepts a file with exactly the maximum number of rows', async () => {
  const { rows } = await previewLines(['Date,Total', ...Array(MAX_ROW_COUNT - 1).fill('2026-01-31,10')]);

  expect(rows).toHaveLength(MAX_ROW_COUNT - 1);
});

it('reads the same rows wherever a chunk of the file ends', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(40), async (titleLength) => {
      const lines = [
        'x'.repeat(titleLength),
        'Date,Total,Note',
        ...Array(1500).fill('2026-01-31,10,"жж, ""a""\r\nжж"'),
      ];

      const { rows } = await previewLines([lines.join('\r\n')]);

      expect(
        rows.filter(({ lineNumber, note }, index) => lineNumber === 3 + 2 * index && note === 'жж, "a"\nжж'),
      ).toHaveLength(1500);
    }),
    { numRuns: 30 },
  );
});

it('stops reading when it is aborted', async () => {
  const controller = new AbortController();
  const bytes = encodeLines(['Date,Total', ...Array(10_000).fill('2026-01-31,10')]);
  controller.abort();

  await expect(readSourceFiles(bytes, { signal: controller.signal, onProgress: jest.fn() })).rejects.toThrow(
    /aborted/i,
  );
});

it('calls `normalize` for no row of an ASCII file', async () => {
  const lines = Array.from(
    { length: 500 },
    (_, index) => `31/01/2026,${1000 + index},Fuel,40.125,$60.50,Row ${index}`,
  );
  await previewLines(['Date,Total', '2026-01-31,$1']);
  const normalize = jest.spyOn(String.prototype, 'normalize');

  await previewLines(['Date,Odometer,Category,Liters,Total,Note', ...lines]);
  const callCount = normalize.mock.calls.length;
  normalize.mockRestore();

  expect(callCount).toBe(0);
});
