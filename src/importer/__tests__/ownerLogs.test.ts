import { previewLines } from '../../../testing/importFiles';
import { summarizePreview } from '../importSummary';

async function listDates(lines: string[]) {
  const { rows, questions } = await previewLines(lines);
  return questions.length > 0 ? questions[0].prompt : rows.map(({ date }) => date);
}

describe('dates', () => {
  const DATES = ['2023-05-16', '2023-05-22', '2023-06-04', '2023-06-18'];

  it.each([
    ['YYMMDD', ['230516', '230522', '230604', '230618']],
    ['DDMMYY', ['160523', '220523', '040623', '180623']],
    ['DDMMYY without a leading zero', ['160523', '220523', '40623', '180623']],
    ['MMDDYY', ['051623', '052223', '060423', '061823']],
  ])('are read from six digits as %s', async (_name, cells) => {
    expect(await listDates(['Date,Total', ...cells.map((cell) => `${cell},10`)])).toEqual(DATES);
  });

  it('raise a question when too few six-digit dates show their order', async () => {
    expect(await listDates(['Date,Total', '230516,10'])).toBe('How are the dates written?');
  });

  it.each([
    ['three German columns', 'Tag\tMonat\tJahr\t€', '04\t03\t2024\t66,04'],
    ['a named month and a two-digit year', 'Jour;Mois;Année;Total', '4;mars;24;66,04'],
    ['a day under the header Date', 'Year,Month,Date,Total', '2024,3,4,66.04'],
    ['a column without a header', ',Volume (l),Cost', '2024-03-04,38.4,66.04'],
    ['a column with an unknown header, beside a model year', 'Year,When,Total', '2019,2024-03-04,66.04'],
  ])('are read from %s', async (_name, header, line) => {
    expect(await listDates([header, line])).toEqual(['2024-03-04']);
  });

  it('raise a question when two unknown columns hold them', async () => {
    expect(await listDates(['From,Until,Total', '2024-03-04,2024-03-05,10'])).toBe(
      'Which column has the date?',
    );
  });
});

it.each([
  [
    'a charging log without asking for an odometer',
    [
      'Date,Duration (h),kWh,Night kWh,Cost,Off-Peak %',
      '2025-02-15,8.0,31,13,4.34,83%',
      '2025-02-26,8.0,18,26,2.88,72%',
    ],
    [{ energyType: 'electricity', quantity: 31, isFullTank: false }, { amountHundredths: 288 }],
  ],
  [
    'numbers under a word for fuel as quantities',
    ['Data,Combustível,Preço/L', '2024-01-15,35.120,5.799'],
    [{ category: 'fuel', quantity: 35.12, amountHundredths: 20_366 }],
  ],
  [
    'an octane rating under a word for fuel as no quantity',
    ['Date,Fuel,Total', '2024-01-15,95,60'],
    [{ quantity: null }],
  ],
  [
    'a placeholder with a unit as no value',
    [
      'Date,Odometer,Cost,Energy',
      '2025-02-15,"20,524 mi",~ 4.34 USD,~ 31 kWh',
      '2025-02-26,"20,603 mi",-- USD,n/a kWh',
    ],
    [
      { amountHundredths: 434 },
      { amountHundredths: null, energyType: 'electricity', odometer: 20_603, warnings: [] },
    ],
  ],
  [
    'liters a day as no price',
    ['Date,Volume (l),Cost,l / day', '2024-03-14,38.42,66.04,3.49', '2024-04-05,44.03,,4.01'],
    [{ amountHundredths: 6604 }, { amountHundredths: null }],
  ],
  [
    'a free charge with its quantity, and no missed fill after it',
    ['Date,Cost,kWh', '2025-02-26,0 USD,18', '2025-03-09,7.92 USD,44'],
    [{ amountHundredths: 0, quantity: 18 }, { hasMissedFill: false }],
  ],
  [
    'a tank that cost 0 as unpriced, unless it is called free',
    ['Date,Total,Liters', '2025-02-26,0,18', '2025-03-09,Free,44'],
    [{ amountHundredths: null }, { amountHundredths: 0 }],
  ],
  [
    'each quantity in the unit that a column of any name gives',
    ['Date,Cost,Amount of fuel,Measured in', '2023-05-16,38.75,10,Gallons', '2023-06-20,72.25,44.6,Liters'],
    [{ quantity: expect.closeTo(37.854) }, { quantity: 44.6 }],
  ],
  [
    'amounts without a sign in the currency of those with one',
    ['Date,Cost', '2024-03-14,£66.04', '2024-04-27,71.01', '2024-05-08,39.37'],
    Array(3).fill({ currency: 'GBP' }),
  ],
  [
    'a blank in a currency column as the home currency',
    ['Date,Cost,Currency', '2024-03-14,66.04,CHF', '2024-04-27,71.01,', '2024-05-08,39.37,'],
    [{ currency: 'CHF' }, { currency: 'EUR' }, { currency: 'EUR' }],
  ],
  [
    'tire pressures without offering them as the total',
    ['Date,Odometer,Gallons,Price/Gal,P_fd', '2023-05-16,72424,20.0,3.459,32'],
    [{ amountHundredths: 6918 }],
  ],
  [
    'five mileages that go up and down as trip distances',
    [
      'Date,Liters,Total,Mileage',
      ...[324, 260, 377, 356, 313].map((distance) => `2023-05-16,30,40,${distance}`),
    ],
    [324, 260, 377, 356, 313].map((tripDistance) => ({ tripDistance, odometer: null })),
  ],
  [
    'a mileage in km a liter as no distance',
    ['Date,Liters,Total,Mileage', '2023-05-16,30,40,15.2'],
    [{ tripDistance: null, odometer: null }],
  ],
])('reads %s', async (_name, lines, entries) => {
  expect(await previewLines(lines)).toMatchObject({ questions: [], skippedRows: [], plans: [{ entries }] });
});

it('warns of an unknown unit in a unit column', async () => {
  const { rows } = await previewLines([
    'Date,Total,Volume,Fuel unit',
    '2026-03-10,60,40,L',
    '2026-03-20,60,3,cans',
  ]);

  expect(rows).toMatchObject([{ warnings: [] }, { warnings: [expect.stringContaining('“cans”')] }]);
});

it('takes the models of a fuel log without a vehicle column as its vehicles', async () => {
  const { plans } = await previewLines([
    'Modelo,Data,Litros,Total',
    'City,2026-03-10,40,60',
    'Ka,2026-03-20,30,45',
  ]);

  expect(plans.map(({ target }) => target.nickname)).toEqual(['City', 'Ka']);
});

describe('Road Trip’s export', () => {
  const LINES = [
    'ROAD TRIP CSV ",."',
    'FUEL RECORDS',
    'Odometer (mi),Date,Fill Amount,Fill Units,Price per Unit,Total Price,Partial Fill,Reset,Currency Rate',
    '50000,"2026-5-16 9:15",10.204,Gal,3.459,35.30,Partial,Reset,1',
    'MAINTENANCE RECORDS',
    'Description,Date,Odometer (mi),Cost,Location,Type,Subtype,Reminder Distance',
    '"Oil change","2026-05-27",50300,84.5,Quick Lube,Service,"Maintenance",5000',
    'ROAD TRIPS',
    'Name,Start Date,Start Odometer (mi),Distance',
    'Coast,"2026-05-20",50100,150',
    'VALUATIONS',
    'Type,Date,Odometer,Price',
    'Purchase,"2026-05-07",49000,23900',
  ];

  it('gives its fills and services without a question', async () => {
    expect(await previewLines(LINES)).toMatchObject({
      appName: 'Road Trip',
      questions: [],
      rows: [
        { quantity: 10.204, quantityUnit: 'gallon', isFullTank: false, hasMissedFill: true },
        { jobs: ['Oil change'], workshop: 'Quick Lube', amountHundredths: 8450 },
      ],
    });
  });

  it('has its trips and valuations listed as skipped', async () => {
    expect((await previewLines(LINES)).skippedRows).toMatchObject([{ lineNumber: 10 }, { lineNumber: 13 }]);
  });
});

it.each([
  ['Description', 'Petrol Tesco', 'fuel'],
  ['Description', 'Gas station', 'fuel'],
  ['Description', 'Diesel at the service station', 'fuel'],
  ['Description', 'Airport parking for work', 'parking'],
  ['Description', 'Parking sensor replaced', 'service'],
  ['Description', 'Fuel filter', 'service'],
  ['Description', 'Gas struts', 'service'],
  ['Description', 'Body work', 'service'],
  ['Description', 'Car wash at the gas station', 'wash'],
  ['Description', 'Lease payment', 'loan'],
  ['Description', 'Parking fine', 'other'],
  ['Category', 'Fuel (E10)', 'fuel'],
  ['Category', 'EV charging', 'fuel'],
])('puts a row with the %s "%s" into %s', async (header, text, category) => {
  expect((await previewLines([`Date,${header},Total`, `2026-03-10,${text},20`])).rows).toMatchObject([
    { category },
  ]);
});

it.each([
  ['petrol', ['95,30,']],
  ['diesel', [',30,', 'AdBlue,5,']],
  ['electric', [',,30']],
  ['pluginHybrid', [',30,', ',,9']],
  ['lpg', ['LPG,30,']],
  ['petrolLpg', ['LPG,30,', 'Super,10,']],
])('gives a new vehicle the fuel type %s by its fills', async (fuelType, fills) => {
  const { plans } = await previewLines([
    'Date,Total,Fuel type,Liters,kWh',
    ...fills.map((cells) => `2026-03-10,20,${cells}`),
  ]);

  expect(plans[0].target.fuelType).toBe(fuelType);
});

it('summarizes liters, trip distances, currencies and missed fills', async () => {
  const preview = await previewLines([
    'Date,Total,Fuel type,Volume,Unit,Trip,Missed',
    '2026-03-10,35 USD,Diesel,10,US gal,300,0',
    '2026-03-20,60 CAD,Diesel,40,L,350.5,1',
    '2026-03-20,9 CAD,AdBlue,5,L,,0',
  ]);

  expect(summarizePreview(preview)).toMatchObject({
    fuelLitersTotal: 77.854,
    tripDistanceTotal: 650.5,
    currencies: ['CAD', 'USD'],
    missedFillCount: 1,
  });
});
