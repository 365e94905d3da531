import { TODAY } from '../../../../testing/builders';
import { buildFill, buildPartialFill } from '../../../../testing/fills';
import { createFuelReport } from '../fuelReport';
import { listPriceHistories } from '../unitPrice';

const CHARGES = [
  [5000, 25],
  [5180, 10],
  [5230, 44],
  [5490, 16],
  [5600, 30],
].map(([odometer, quantity]) => buildCharge(odometer, quantity));

function buildCharge(odometer, quantity) {
  return buildPartialFill(odometer, quantity, { energyType: 'electricity' });
}

function createReport(fills) {
  return createFuelReport(fills, { startDate: TODAY, endDate: TODAY });
}

it('gives an owner who never fills up a long-run estimate', () => {
  const fills = [1000, 1300, 1600, 1900, 2200].map((odometer) => buildPartialFill(odometer, 20));

  expect(createReport(fills)).toMatchObject({ isEstimate: true, totals: [{ distance: 1200, quantity: 80 }] });
});

it('gives no report from two partial fills', () => {
  expect(createReport([buildPartialFill(1000, 20), buildPartialFill(1300, 20)])).toBe('needsFirstFullTank');
});

it('estimates 16.7 kWh/100 km from five everyday charges', () => {
  expect(createReport(CHARGES)).toMatchObject({
    isEstimate: true,
    totals: [{ energyType: 'electricity', distance: 600, quantity: 100 }],
    bestInterval: null,
  });
});

it('starts the rolling figure at the fifth charge', () => {
  expect(createReport([...CHARGES, buildCharge(5800, 40)]).trend).toMatchObject([
    { distance: 600, quantity: 100 },
    { distance: 800, quantity: 140 },
  ]);
});

it('limits the rolling figure to the last ten charges', () => {
  const charges = Array.from({ length: 20 }, (_, index) => buildCharge(index * 100, index < 10 ? 15 : 22));

  expect(createReport(charges).trend.at(-1)).toMatchObject({ distance: 1000, quantity: 220 });
});

it('counts each of two fuels over the whole distance between full tanks', () => {
  const fills = [
    buildFill(10_000, 35),
    buildCharge(10_300, 50),
    buildCharge(null, 70),
    buildFill(11_000, 30),
  ];

  expect(createReport(fills).totals).toEqual([
    { energyType: 'petrol', distance: 1000, quantity: 30 },
    { energyType: 'electricity', distance: 1000, quantity: 120 },
  ]);
});

it('leaves out the charges after the last full tank, whose petrol is not yet known', () => {
  const fills = [
    buildFill(10_000, 35),
    buildCharge(10_300, 50),
    buildFill(11_000, 30),
    buildCharge(11_800, 12),
  ];

  expect(createReport(fills).totals).toMatchObject([{ distance: 1000 }, { distance: 1000, quantity: 50 }]);
});

it('excludes the distance of a missed fill only from that fuel', () => {
  const fills = [
    buildFill(1000, 40, { energyType: 'lpg' }),
    buildFill(1800, 40, { energyType: 'lpg', hasMissedFill: true }),
    buildPartialFill(2000, 12),
    buildFill(2200, 36, { energyType: 'lpg' }),
  ];

  expect(createReport(fills).totals).toEqual([
    { energyType: 'petrol', distance: 1200, quantity: 12 },
    { energyType: 'lpg', distance: 400, quantity: 36 },
  ]);
});

it('gives no report from one full tank of each fuel', () => {
  expect(createReport([buildFill(1350, 20), buildFill(1400, 30, { energyType: 'lpg' })])).toBe(
    'needsSecondFullTank',
  );
});

it.each([
  ['another currency', { amountHundredths: 1_800_000, currency: 'HUF' }],
  ['a free fill', { amountHundredths: 0 }],
  ['an unpriced fill', { amountHundredths: null }],
  ['another fuel', { energyType: 'lpg' }],
])('excludes %s from the average price', (_description, overrides) => {
  const fills = [buildFill(1000, 40), buildFill(1500, 30, overrides)];

  expect(listPriceHistories(fills, 'EUR')[0]).toMatchObject({ energyType: 'petrol', averagePrice: 1.5 });
});
