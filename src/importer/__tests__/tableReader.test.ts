import { previewLines } from '../../../testing/importFiles';
import { findHeaderMeaning } from '../columns/headerNames';

it.each([
  ['Odo (km)', 'odometer'],
  ['total_price_kc', 'total'],
  ['paid ($)', 'total'],
  ['Euros', 'total'],
  ['Price (€/L)', 'unitPrice'],
  ['PricePerGallon', 'unitPrice'],
  ['Amount (L)', 'quantity'],
  ['kWh', 'energy'],
  ['Fuel (l/100km)', 'ignored'],
  ['Cost per mile', 'ignored'],
  ['l / day', 'ignored'],
  ['kg co2 / year', 'ignored'],
  ['miles / gallon', 'ignored'],
  ['€ per month', 'ignored'],
  ['Off-Peak %', 'ignored'],
  ['Duration (h)', 'ignored'],
  ['Volume / L', 'quantity'],
  ['Odometer / km', 'odometer'],
  ['Total kWh', 'energy'],
  ['Date (day/month/year)', 'date'],
  ['Price/Barrel', undefined],
  ['BC-Spritmenge', undefined],
])('gives the header %s the meaning %s', (header, meaning) => {
  expect(findHeaderMeaning(header)).toBe(meaning);
});

it.each([
  [
    'Fuelly fuel-ups, whose price is per unit',
    [
      'car_name, odometer, miles, gallons, price, fuelup_date, date_added, missed_fuelup, partial_fuelup',
      'Truck,50000.0,300,10.005,3.000,2026-03-10,2026-04-01 10:00:00,0,1',
    ],
    [{ date: '2026-03-10', odometer: 50_000, amountHundredths: 3002, isFullTank: false }],
  ],
  [
    'Fuelly services, whose price is the total',
    [
      'odometer, price, service_date, service_type, sub_service_types',
      '50000,80.00,2026-03-10,service,"engine_oil,air_filter"',
      '50100,2.00,2026-03-11,expense,parking',
    ],
    [
      { category: 'service', jobs: ['Engine oil', 'Air filter'], amountHundredths: 8000 },
      { category: 'parking' },
    ],
  ],
  [
    'the Fuelly phone app',
    [
      'Type,MPG,Date,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Services',
      'Gas,30,2026-03-10,"50,000",Partial,$3.459,10.000,$34.59,',
      'Service,,2026-03-11,"50,100",,,,"$1,200.00",Clutch',
    ],
    [
      { category: 'fuel', odometer: 50_000, isFullTank: false },
      { jobs: ['Clutch'], amountHundredths: 120_000 },
    ],
  ],
  [
    'German Spritmonitor, with its codes and escaped quotes',
    [
      'Datum;Km-Stand;Spritmenge;Kosten;Währung;Tankart;Kraftstoff;Bemerkung',
      '15.03.2026;50900,00;10,00;9,90;"CHF";1;21;""',
      '14.03.2026;50500,00;20,00;31,50;"EUR";2;1;"\\"Alt\\"; teuer"',
      '13.03.2026;50000,00;40,00;60,00;"EUR";3;1;""',
    ],
    [
      { isFullTank: true, hasMissedFill: true },
      { isFullTank: false, energyType: 'diesel', note: '"Alt"; teuer' },
      { energyType: 'adblue', currency: 'CHF' },
    ],
  ],
  [
    'English Spritmonitor',
    [
      'Date;Odometer;Trip;Quantity;Total price;Currency;Type;Fuel',
      '13.03.2026;50000;300;45,5;13,65;EUR;2;19',
    ],
    [{ energyType: 'electricity', quantity: 45.5, isFullTank: false }],
  ],
  [
    'Spritmonitor with CNG and petrol',
    [
      'Date;Odometer;Trip;Quantity;Total price;Currency;Type;Fuel',
      '13.03.2026;50000;300;14,2;18,65;EUR;1;13',
      '14.03.2026;50100;100;9,5;16,20;EUR;1;7',
    ],
    [
      { energyType: 'cng', quantity: 14.2 },
      { energyType: 'petrol', quantity: 9.5 },
    ],
  ],
  [
    'LubeLogger fuel',
    [
      'Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp',
      '3/13/2026,50000,40.125,60.25,6.5,False,True',
    ],
    [{ quantity: 40.125, amountHundredths: 6025, isFullTank: false, hasMissedFill: true }],
  ],
  [
    'LubeLogger services',
    ['Date,Description,Cost,Notes,Odometer', '13.03.2026,Fuel pump,"223,07 €",Warranty,50000'],
    [
      {
        category: 'service',
        jobs: ['Fuel pump'],
        note: 'Warranty',
        amountHundredths: 22_307,
        currency: 'EUR',
      },
    ],
  ],
  [
    'aCar, without its sale and its trips',
    [
      'Metadata',
      'Version,Date Format',
      '13,M/d/yyyy',
      'Fill-Up Records',
      'Date,Odometer Reading,Distance Unit,Volume,Volume Unit,Total Cost,Partial Fill-Up?',
      '3/13/2026,"50,000",mi,10,gal (UK),$60.00,No',
      'Event Records',
      'Date,Odometer Reading,Distance Unit,Type,Sub Types,Total Cost',
      '3/14/2026,"50,100",mi,Expense,Insurance,$300.00',
      '3/15/2026,"50,200",mi,Sold,,"$9,000.00"',
      'Trip Records',
      'Start Date,Start Odometer,Purpose,Client,Rate,Deduction',
      '3/16/2026,50300,Work,,0.5,12',
    ],
    [{ quantity: expect.closeTo(45.46), isFullTank: true }, { category: 'insurance' }],
  ],
  [
    'Simply Auto, whose date has three columns',
    [
      'Odometer,Qty,Partial Tank,Total Cost,Day,Month,Year,Record Type,Record Desc',
      '50000,40,1,60,2,3,2026,0,',
      '50100,0,0,90,3,3,2026,1,Battery',
      '50200,0,0,0,4,3,2026,4,',
    ],
    [
      { date: '2026-03-02', category: 'fuel', isFullTank: false },
      { jobs: ['Battery'] },
      { category: 'reading', odometer: 50_200 },
    ],
  ],
  [
    'My Fuel Manager',
    [
      'My Fuel Manager - Fuel',
      'Date;Fillup volume;Odometer;Total price;Currency;Fuel;Tank status after fillup',
      '3/13/2026;40.5;50000;60.25;USD;2;P',
    ],
    [{ quantity: 40.5, amountHundredths: 6025, currency: 'USD', isFullTank: false }],
  ],
  [
    'a list of parts, whose quantity is not fuel',
    ['Date,Odometer,Item,Qty,Cost', '2026-03-10,50000,Spark plugs,4,32'],
    [{ category: 'service' }],
  ],
  [
    'a spreadsheet that marks only its full tanks',
    ['Date,Liters,Total,Full', '2026-03-10,40,60,x', '2026-03-11,10,15,'],
    [{ isFullTank: true }, { isFullTank: false }],
  ],
  [
    'a paid row of the category Trip',
    ['Date,Category,Total', '2026-03-10,Trip,45'],
    [{ category: 'other', amountHundredths: 4500 }],
  ],
  [
    'yen, which has no decimals',
    ['Date,Liters,Total (JPY)', '2026-03-10,30,5032.5'],
    [{ amountHundredths: 503_300 }],
  ],
  [
    'a fill above 500 liters, without its quantity',
    ['Date,Liters,Total', '2026-03-10,4050,60'],
    [{ quantity: null, warnings: [expect.stringContaining('4050')] }],
  ],
])('reads %s', async (_name, lines, expectedEntries) => {
  expect(await previewLines(lines)).toMatchObject({ questions: [], plans: [{ entries: expectedEntries }] });
});

it('keeps a description that is too long for a title in the notes', async () => {
  const description = 'Timing belt and water pump '.repeat(4).trim();

  const [{ jobs, note }] = (
    await previewLines(['Date,Odometer,Service,Total', `2026-03-10,50000,${description},600`])
  ).rows;

  expect([jobs[0].length, note]).toEqual([80, description]);
});
