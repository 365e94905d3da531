import { US_REGION } from '../../../../testing/builders';
import { findFuelTypeByLabel, getEnergyLabel, getFuelTypeLabel } from '../fuelLabels';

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

it.each(['Petrol and LPG', 'Gasoline and LPG'])('reads the label %s back', (label) => {
  expect(findFuelTypeByLabel(label)).toBe('petrolLpg');
});
