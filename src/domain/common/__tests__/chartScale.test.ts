import fc from 'fast-check';
import { createChartScale } from '../chartScale';

it.each([
  [0, 369, [0, 200, 400]],
  [6.4, 7.6, [6, 7, 8]],
  [0, 0, [0, 0.5, 1]],
])('gives the values from %d to %d round ticks', (minValue, maxValue, expected) => {
  expect(createChartScale(minValue, maxValue).ticks).toEqual(expected);
});

it('includes both extremes', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.nat(1_000_000), (minTenths, rangeTenths) => {
      const [minValue, maxValue] = [minTenths / 10, (minTenths + rangeTenths) / 10];

      const { min, max } = createChartScale(minValue, maxValue);

      expect(min).toBeLessThanOrEqual(minValue);
      expect(max).toBeGreaterThanOrEqual(maxValue);
    }),
  );
});
