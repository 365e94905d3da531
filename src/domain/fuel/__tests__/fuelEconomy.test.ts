import { buildVehicle, TODAY } from '../../../../testing/builders';
import { convertVolume } from '../../common/units';
import { fitReadings } from '../../odometer/fitReadings';
import { calculateEconomy, listTankIntervals, sumConsumption } from '../fuelEconomy';
import { createFuelReport } from '../fuelReport';

const TEN_GALLONS = convertVolume(10, 'usGallon', 'liter');
const TODAY_RANGE = { startDate: TODAY, endDate: TODAY };

function buildFill(odometer, quantity, overrides = {}) {
  return {
    id: String(odometer),
    date: TODAY,
    odometer,
    quantity,
    isFullTank: true,
    hasMissedFill: false,
    amountHundredths: 6000,
    currency: 'EUR',
    ...overrides,
  };
}

function buildPartialFill(odometer, quantity) {
  return buildFill(odometer, quantity, { isFullTank: false });
}

function calculateAverage(fills, odometerUnit = 'km', economyUnit = 'litersPer100Km') {
  return calculateEconomy(
    sumConsumption(listTankIntervals(fills)),
    buildVehicle({ odometerUnit }),
    economyUnit,
  ).value;
}

it('gives UK mpg from miles and liters', () => {
  expect(calculateAverage([buildFill(1000, 40), buildFill(1421, 53.8)], 'mi', 'ukMpg')).toBeCloseTo(35.57);
});

it('gives US mpg from miles and US gallons', () => {
  const fills = [buildFill(1000, 40), buildFill(1240, convertVolume(10.65, 'usGallon', 'liter'))];

  expect(calculateAverage(fills, 'mi', 'usMpg')).toBeCloseTo(22.54);
});

it('includes partial fills between two full tanks', () => {
  const fills = [
    buildFill(1000, 50),
    buildPartialFill(1400, 19.67),
    buildPartialFill(1800, 12.71),
    buildFill(2371, 53.8),
  ];

  expect(calculateAverage(fills)).toBeCloseTo(6.29);
});

it('omits an interval with a missed fill', () => {
  const fills = [1000, 1300, 1900, 2200].map((odometer) =>
    buildFill(odometer, TEN_GALLONS, { hasMissedFill: odometer === 1900 }),
  );

  expect(calculateAverage(fills, 'mi', 'usMpg')).toBeCloseTo(30);
});

it('omits an interval with an unknown volume', () => {
  expect(listTankIntervals([buildFill(1000, 40), buildFill(null, null), buildFill(2000, 30)])).toEqual([]);
});

it('includes the volume of a fill with no odometer', () => {
  expect(calculateAverage([buildFill(10_000, 40), buildFill(null, 20), buildFill(10_800, 30)])).toBeCloseTo(
    6.25,
  );
});

it('counts a top-up at the same odometer towards the interval that it completes', () => {
  const fills = [buildFill(1000, 40), buildFill(1500, 30), buildFill(1500, 5), buildFill(2000, 33)];

  expect(listTankIntervals(fills).map(({ quantity }) => quantity)).toEqual([35, 33]);
});

it.each([
  ['the first', [5200, 52_500, 53_000, 53_500]],
  ['a low', [52_000, 5250, 53_000, 53_500]],
  ['a transposed', [52_000, 55_200, 53_000, 53_500]],
  ['the last', [52_000, 52_500, 53_000, 535_000]],
])('is not skewed by %s mistyped odometer', (_position, odometers) => {
  const fills = odometers.map((odometer, index) =>
    buildFill(odometer, 35, { date: `2027-01-0${index + 1}` }),
  );
  const { marks } = fitReadings(fills, 'km', TODAY);

  expect(calculateAverage(fills.map((fill) => ({ ...fill, mark: marks.get(fill.id) })))).toBeCloseTo(7);
});

it('orders fills of the same day by odometer', () => {
  expect(listTankIntervals([buildFill(1500, 30), buildFill(1000, 45)])).toMatchObject([
    { distance: 500, quantity: 30 },
  ]);
});

it('averages total distance against total volume', () => {
  expect(calculateAverage([buildFill(1000, 40), buildFill(1100, 10), buildFill(2000, 45)])).toBeCloseTo(5.5);
});

it.each([
  ['electric', 'litersPer100Km', 'km', 20, 'kWh/100 km'],
  ['electric', 'ukMpg', 'mi', 5, 'mi/kWh'],
  ['cng', 'litersPer100Km', 'km', 20, 'kg/100 km'],
  ['cng', 'usMpg', 'mi', 5, 'mi/kg'],
])(
  'gives the fuel type %s its counterpart of %s',
  (fuelType, economyUnit, odometerUnit, value, unitLabel) => {
    const vehicle = buildVehicle({ fuelType, odometerUnit });

    expect(calculateEconomy({ distance: 200, quantity: 40 }, vehicle, economyUnit)).toEqual({
      value,
      unitLabel,
    });
  },
);

it('gives an owner who never fills up a long-run estimate', () => {
  const fills = [1000, 1300, 1600, 1900, 2200].map((odometer) => buildPartialFill(odometer, 20));

  expect(createFuelReport(fills, TODAY_RANGE, 'EUR')).toMatchObject({
    isEstimate: true,
    total: { distance: 1200, quantity: 80 },
  });
});

it('gives no report from two partial fills', () => {
  expect(createFuelReport([buildPartialFill(1000, 20), buildPartialFill(1300, 20)], TODAY_RANGE, 'EUR')).toBe(
    'needsFirstFullTank',
  );
});

it('excludes other currencies from the average price', () => {
  const fills = [buildFill(1000, 40), buildFill(1500, 30, { amountHundredths: 1_800_000, currency: 'HUF' })];

  expect(createFuelReport(fills, TODAY_RANGE, 'EUR').unitPrice).toBe(1.5);
});
