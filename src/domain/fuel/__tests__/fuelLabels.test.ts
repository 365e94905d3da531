import { US_REGION } from '../../../../testing/builders';
import { getEnergyLabel, getFuelTypeLabel } from '../fuelLabels';

it.each([
  ['US', 'Gasoline'],
  ['CA', 'Gasoline'],
  ['GB', 'Petrol'],
])('names petrol in %s %s', (countryCode, expected) => {
  expect(getEnergyLabel('petrol', { ...US_REGION, countryCode })).toBe(expected);
});

it('uses the regional name in a fuel type with two fuels', () => {
  expect(getFuelTypeLabel('petrolLpg', US_REGION)).toBe('Gasoline and LPG');
});
