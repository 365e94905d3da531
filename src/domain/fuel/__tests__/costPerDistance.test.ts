import fc from 'fast-check';
import { buildFill } from '../../../../testing/fills';
import { findFuelCostPerDistance } from '../costPerDistance';

const tankArbitrary = fc.record({
  distance: fc.integer({ min: 50, max: 900 }),
  omission: fc.constantFrom(null, 'fill', 'price', 'odometer'),
});

/** Returns the log of a vehicle whose fuel costs 0.10 a km, without the data that each tank's `omission` names. */
function logTanks(tanks) {
  const fills = [buildFill(0, 40), buildFill(500, 40, { amountHundredths: 5000 })];
  let odometer = 500;
  tanks.forEach(({ distance, omission }, index) => {
    odometer += distance;
    if (omission === 'fill') return;
    fills.push(
      buildFill(omission === 'odometer' ? null : odometer, 40, {
        amountHundredths: omission === 'price' ? null : distance * 10,
        hasMissedFill: tanks[index - 1]?.omission === 'fill',
      }),
    );
  });
  return fills;
}

it('finds the true cost whichever fills, prices and readings were not logged', () => {
  fc.assert(
    fc.property(fc.array(tankArbitrary), (tanks) => {
      expect(findFuelCostPerDistance(logTanks(tanks), 'EUR')).toBeCloseTo(0.1, 9);
    }),
  );
});
