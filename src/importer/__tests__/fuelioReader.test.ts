import { previewLines } from '../../../testing/importFiles';

const LOG_HEADER =
  'Data,Odo (mi),Fuel (litres),Full,Price (optional),Notes (optional),Missed,TankNumber,VolumePrice,ExcludeDistance';

async function previewFuelio({ log = [] as string[], costs = [] as string[], tankType = 200, fuelUnit = 2 }) {
  return await previewLines([
    '"## Vehicle"',
    'Name,DistUnit,FuelUnit,VIN,Make,Model,Year,Tank1Type,FuelUnitTank2',
    `Van,1,${fuelUnit},unknown,Ford,Transit,2018,${tankType},0`,
    '"## Log"',
    LOG_HEADER,
    ...log,
    '"## CostCategories"',
    'CostTypeID,Name',
    '5,Pysäköinti',
    '32,Road tax',
    '"## Costs"',
    'CostTitle,Date,Odo,CostTypeID,Notes,Cost,RemindDate,isTemplate,isIncome',
    ...costs,
    '"## TripLog"',
    'title,StartDate,TripCost',
    'Commute,2026-03-01,4.20',
  ]);
}

it('reads a fill in the units of the vehicle section', async () => {
  const { rows } = await previewFuelio({
    log: ['"2026-03-10 08:15","50000.0","9.5","0","61.2","Motorway","1","1","6.44","0"'],
  });

  expect(rows).toMatchObject([
    {
      date: '2026-03-10',
      odometer: 50_000,
      distanceUnit: 'mi',
      quantity: 9.5,
      quantityUnit: 'ukGallon',
      amountHundredths: 6120,
      isFullTank: false,
      hasMissedFill: true,
      note: 'Motorway',
    },
  ]);
});

it('describes the new vehicle, without its invalid VIN', async () => {
  const { plans } = await previewFuelio({ log: ['2026-03-10,50000,9,1,60,,0,1,0,0'] });

  expect(plans[0].target).toMatchObject({
    nickname: 'Van',
    make: 'Ford',
    year: 2018,
    fuelType: 'diesel',
    odometerUnit: 'mi',
    vin: null,
  });
});

it.each([
  [
    'an unnamed second tank as a second fuel',
    '2026-03-10,50000,9,1,60,,0,2,0,0',
    { energyType: 'secondFuel', quantityUnit: 'liter' },
  ],
  [
    'an excluded distance as an interval without economy',
    '2026-03-10,50000,9,1,60,,0,1,0,120',
    { restartsEconomy: true },
  ],
  [
    'an unknown Full code as a partial fill',
    '2026-03-10,50000,9,2,60,,0,1,0,0',
    { isFullTank: false, warnings: [expect.stringContaining('“2”')] },
  ],
])('reads %s', async (_name, line, expectedRow) => {
  expect((await previewFuelio({ log: [line] })).rows).toMatchObject([expectedRow]);
});

it('reads the fills of an electric vehicle as kWh', async () => {
  const { plans } = await previewFuelio({ log: ['2026-03-10,50000,42,1,12,,0,1,0,0'], tankType: 600 });

  expect(plans[0].entries).toMatchObject([{ energyType: 'electricity', quantity: 42 }]);
});

it('reads a tank in kilograms as a CNG vehicle', async () => {
  const { plans } = await previewFuelio({
    log: ['2026-03-10,50000,14,1,20,,0,1,0,0'],
    tankType: 500,
    fuelUnit: 4,
  });

  expect(plans).toMatchObject([
    { target: { fuelType: 'cng' }, entries: [{ energyType: 'cng', quantity: 14 }] },
  ]);
});

it('maps built-in cost types by id and the owner’s own by name', async () => {
  const { rows } = await previewFuelio({
    costs: ['Airport,2026-03-10,0,5,,30,2011-01-01,0,0', 'Yearly,2026-03-11,0,32,,180,2011-01-01,0,0'],
  });

  expect(rows).toMatchObject([{ category: 'parking', odometer: null }, { category: 'tax' }]);
});

it('skips templates and income', async () => {
  const { skippedRows } = await previewFuelio({
    costs: ['Garage,2026-03-10,0,5,,30,2011-01-01,1,0', 'Car pool,2026-03-11,0,5,,15,2011-01-01,0,1'],
  });

  expect(skippedRows.map(({ reason }) => reason)).toEqual([
    'It is a saved template, not spending.',
    'It is income, not spending.',
  ]);
});

it('lists the fills below a stray marker as skipped', async () => {
  const { skippedRows } = await previewFuelio({ log: ['# Holiday', '2026-03-10,50000,9,1,60,,0,1,0,0'] });

  expect(skippedRows).toMatchObject([{ lineNumber: 7 }]);
});

it('recognizes a log that was saved without section markers', async () => {
  expect(await previewLines([LOG_HEADER, '2026-03-10,50000,40,1,60,,0,2,1.5,0'])).toMatchObject({
    appName: 'Fuelio',
    rows: [{ distanceUnit: 'mi', quantityUnit: 'liter', energyType: 'secondFuel' }],
  });
});
