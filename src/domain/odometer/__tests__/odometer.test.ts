import { buildVehicle } from '../../../../testing/builders';
import { isImplausibleJump } from '../odometer';

it.each([
  [false, '2,000 km on the same day', 'km', '2027-01-01', 12_000],
  [true, '2,001 km on the same day', 'km', '2027-01-01', 12_001],
  [false, '6,000 km in three days', 'km', '2027-01-04', 16_000],
  [true, '6,001 km in three days', 'km', '2027-01-04', 16_001],
  [true, '1,243 mi in one day', 'mi', '2027-01-02', 11_243],
  [false, 'a back-dated lower reading', 'km', '2026-01-01', 3000],
])('returns %s for %s', (expected, _description, odometerUnit, date, odometer) => {
  expect(
    isImplausibleJump(buildVehicle({ odometer: 10_000, odometerUnit }), '2027-01-01', { date, odometer }),
  ).toBe(expected);
});
