import { US_REGION } from '../../../../testing/builders';
import { getDefaultSettings } from '../settings';

it.each([
  ['US', 'mi', 'usGallon', 'usMpg'],
  ['GB', 'mi', 'liter', 'ukMpg'],
  ['DE', 'km', 'liter', 'litersPer100Km'],
  ['IN', 'km', 'liter', 'kmPerLiter'],
])('defaults to the units of %s', (countryCode, distanceUnit, volumeUnit, economyUnit) => {
  expect(getDefaultSettings({ ...US_REGION, countryCode })).toMatchObject({
    distanceUnit,
    volumeUnit,
    economyUnit,
  });
});
