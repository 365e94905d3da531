import { previewLines } from '../../../testing/importFiles';

const FUEL_HEADER =
  '"Mittari (km)","Päivä","Polttoaine","Hinta / L","Yhteensä","Määrä","Täysi","Toinen","Hinta / L","Yhteensä","Määrä","Täysi" 2,"Kolmas","Hinta / L","Yhteensä","Määrä","Täysi" 3,"Kulutus","Asema","Syy","Huomiot"';
const FILL =
  '"50000.0","2026-03-10 08:15:00","95","1.500","60","40.000","Ei","","0","0","0","Ei","","0","0","0","Ei","6,414 L/100km","","","Mökille"';
const COST_HEADER = '"Odometer (km)","Date","Total cost","Type","Location","Notes"';

it('reads translated columns by position, despite the invalid quotes of the header', async () => {
  expect(await previewLines(['##Refuelling', FUEL_HEADER, FILL])).toMatchObject({
    appName: 'Drivvo',
    questions: [],
    rows: [
      {
        date: '2026-03-10',
        odometer: 50_000,
        quantity: 40,
        amountHundredths: 6000,
        isFullTank: false,
        note: 'Mökille',
      },
    ],
  });
});

it('reads the second fuel of a row as another fill', async () => {
  const { plans } = await previewLines([
    '##Refuelling',
    FUEL_HEADER,
    FILL.replace('"","0","0","0"', '"LPG","0.8","24","30"'),
  ]);

  expect(plans[0].entries).toMatchObject([
    { amountHundredths: 6000, energyType: 'petrol' },
    { amountHundredths: 2400, quantity: 30, energyType: 'lpg' },
  ]);
});

it('keeps equal items of one workshop visit', async () => {
  const { plans } = await previewLines([
    '##Service',
    COST_HEADER,
    '50000,2026-03-10 09:00,25,Wipers,,',
    '50000,2026-03-10 09:00,25,Cabin filter,,',
  ]);

  expect(plans[0].newEntries.flatMap(({ jobs }) => jobs)).toEqual(['Wipers', 'Cabin filter']);
});

it('takes the category of an expense from its type', async () => {
  const { rows } = await previewLines([
    '##Expense',
    COST_HEADER,
    '0.0,2026-03-10,300,Seguro,,',
    '0.0,2026-03-11,40,Roof box,,',
  ]);

  expect(rows).toMatchObject([{ category: 'insurance' }, { category: 'other', note: 'Roof box' }]);
});

it('lists the rows of an income section as skipped', async () => {
  const { skippedRows } = await previewLines([
    '##Refuelling',
    FUEL_HEADER,
    FILL,
    '##Income',
    COST_HEADER,
    '0,2026-03-10,90,Ride,,',
  ]);

  expect(skippedRows).toMatchObject([{ lineNumber: 6 }]);
});

it.each([
  ['a title below the marker', ['##Refuelling', 'My fills', FUEL_HEADER, FILL]],
  ['a comment below the marker', ['##Refuelling', '# Exported: today', FUEL_HEADER, FILL]],
  ['no header below the marker', ['##Refuelling', FILL]],
])('reads a section with %s', async (_name, lines) => {
  expect((await previewLines(lines)).rows).toMatchObject([{ amountHundredths: 6000 }]);
});

it('reads a section by its header names when its columns were moved', async () => {
  const { rows } = await previewLines([
    '##Refuelling',
    FUEL_HEADER,
    FILL,
    '##Service',
    'Total cost,Date,Odometer (km),Title',
    '90,2026-03-11,50100,Battery',
  ]);

  expect(rows[1]).toMatchObject({ amountHundredths: 9000, odometer: 50_100 });
});

describe('the web export', () => {
  const LINES = [
    '',
    '#Refueling',
    '"Vehicle Name","Odometer (km)","Date","Fuel",  "Price / gal",  "Total cost",  "Volume","Filled tank completely","Notes","(System Date)"',
    '"Clio","50000","2026-03-10 08:15","Gasoline","1.5","60","40","Yes","%u0160kofja Loka","2026-03-11 07:00"',
  ];

  it('has the vehicle first and escaped text', async () => {
    expect((await previewLines(LINES)).rows).toMatchObject([
      { vehicleName: 'Clio', date: '2026-03-10', amountHundredths: 6000, note: 'Škofja Loka' },
    ]);
  });

  it('is not trusted to be in gallons', async () => {
    expect((await previewLines(LINES)).units.quantityUnit).toMatchObject({
      unit: 'liter',
      needsConfirmation: true,
    });
  });
});
