import { statSync } from 'node:fs';
import countryRanges from '../../../data/vinCountries.json';
import makePrefixes from '../../../data/vinMakes.json';
import { FUEL_TYPES } from '../../fuel/fuelType';
import { BODY_TYPES } from '../../vehicles/vehicle';
import { listVpicSchemas, loadStoredWmis } from '../vpicTables';

it('takes at most 2 MB in total', () => {
  const tableNames = [
    'generated/vpicWmis',
    'generated/vpicSchemas',
    'vinCountries',
    'vinMakes',
    'vinModelCodes',
  ];
  const sizes = tableNames.map((name) => statSync(require.resolve(`../../../data/${name}.json`)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(2_000_000);
});

it('has a valid pattern and a known value in every entry', () => {
  const years = Array.from({ length: 50 }, (_, index) => 1980 + index);
  const schemas = new Set(
    Object.keys(loadStoredWmis()).flatMap((wmi) => years.flatMap((year) => listVpicSchemas(wmi, year))),
  );

  const malformedSchemas = [...schemas].filter(
    ({ models, fuels, bodies }) =>
      models.some(({ make, model }) => !make || !model) ||
      fuels.some(({ fuelType }) => !FUEL_TYPES.includes(fuelType)) ||
      bodies.some(({ bodyType }) => !BODY_TYPES.includes(bodyType)),
  );

  expect(schemas.size).toBeGreaterThan(5000);
  expect(malformedSchemas).toEqual([]);
});

it.each([
  ['make', makePrefixes],
  ['country', countryRanges],
])('lists each prefix under one %s', (_, table) => {
  const prefixes = Object.values(table).flatMap((list) => list.split(' '));

  expect(prefixes).toEqual([...new Set(prefixes)]);
});
