import { buildVehicle, TODAY } from '../../../../testing/builders';
import { buildFill, buildPartialFill } from '../../../../testing/fills';
import { convertVolume } from '../../common/units';
import { fitReadings } from '../../odometer/fitReadings';
import { calculateEconomy, listTankIntervals, sumConsumption } from '../fuelEconomy';

const TEN_GALLONS = convertVolume(10, 'usGallon', 'liter');

function calculateAverage(fills, odometerUnit = 'km', economyUnit = 'litersPer100Km') {
  return calculateEconomy(
    { energyType: 'petrol', ...sumConsumption(listTankIntervals(fills)) },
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

  expect(
    calculateAverage(fills.map((fill) => (marks.has(fill.id) ? { ...fill, odometer: null } : fill))),
  ).toBeCloseTo(7);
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
  ['electricity', 'litersPer100Km', 'km', 20, 'kWh/100 km'],
  ['electricity', 'ukMpg', 'mi', 5, 'mi/kWh'],
  ['cng', 'litersPer100Km', 'km', 20, 'kg/100 km'],
  ['cng', 'usMpg', 'mi', 5, 'mi/kg'],
])(
  'gives the energy type %s its counterpart of %s',
  (energyType, economyUnit, odometerUnit, value, unitLabel) => {
    const vehicle = buildVehicle({ odometerUnit });

    expect(calculateEconomy({ energyType, distance: 200, quantity: 40 }, vehicle, economyUnit)).toEqual({
      value,
      unitLabel,
    });
  },
);

it('gives no figure to an interval in which another fuel was bought', () => {
  const fills = [
    buildFill(1000, 40, { energyType: 'lpg' }),
    buildFill(1350, 20, { energyType: 'petrol' }),
    buildFill(1400, 30, { energyType: 'lpg' }),
    buildFill(1800, 36, { energyType: 'lpg' }),
  ];

  expect(listTankIntervals(fills)).toMatchObject([{ energyType: 'lpg', distance: 400, quantity: 36 }]);
});

it('measures intervals from trip distances', () => {
  const fills = [
    buildFill(null, 40),
    buildFill(null, 10, { tripDistance: 200, isFullTank: false }),
    buildFill(null, 25, { tripDistance: 300 }),
    buildFill(null, 42, { tripDistance: 600 }),
  ];

  expect(listTankIntervals(fills)).toMatchObject([
    { distance: 500, quantity: 35 },
    { distance: 600, quantity: 42 },
  ]);
});

it('omits only the interval whose trip distance is missing', () => {
  const fills = [500, 400, null, 600].map((tripDistance) => buildFill(null, 30, { tripDistance }));

  expect(listTankIntervals(fills).map(({ distance }) => distance)).toEqual([400, 600]);
});

it('measures no distance from a trip log to the first odometer reading', () => {
  const fills = [buildFill(null, 30, { tripDistance: 500 }), buildFill(900, 30), buildFill(1300, 30)];

  expect(listTankIntervals(fills).map(({ distance }) => distance)).toEqual([400]);
});
