import type { BodyType } from '../../src/domain/vehicles/vehicle';
import { haveOverlappingKeys, mergePatterns } from './patternKeys';
import { ELEMENT_IDS, type PatternRow } from './vpicDatabase';

/**
 * Maps vPIC's body classes to the closest drawing. Buses and incomplete vehicles have no drawing, and a
 * motorcycle is recognized by its WMI.
 */
const BODY_TYPES_BY_CLASS: Record<string, BodyType> = {
  'Sedan/Saloon': 'sedan',
  Coupe: 'sedan',
  'Convertible/Cabriolet': 'sedan',
  Roadster: 'sedan',
  Limousine: 'sedan',
  'Hatchback/Liftback/Notchback': 'hatchback',
  Wagon: 'wagon',
  'Sport Utility Vehicle (SUV)/Multi-Purpose Vehicle (MPV)': 'suv',
  'Crossover Utility Vehicle (CUV)': 'suv',
  Pickup: 'pickup',
  'Sport Utility Truck (SUT)': 'pickup',
  Van: 'van',
  'Cargo Van': 'van',
  Minivan: 'van',
  'Step Van / Walk-in Van': 'van',
};

function hasBodyForEveryModel(bodyRows: PatternRow[], rows: PatternRow[]): boolean {
  return rows
    .filter(({ elementId }) => elementId === ELEMENT_IDS.model)
    .every((modelRow) => bodyRows.some((bodyRow) => haveOverlappingKeys(modelRow.keys, bodyRow.keys)));
}

/**
 * Returns the body patterns for the `rows` of one schema. When all its models have the same body type, a
 * single pattern that matches every VIN replaces them, which makes the table smaller.
 */
export function buildBodyPatterns(rows: PatternRow[]): [pattern: string, bodyType: BodyType][] {
  const bodyRows = rows.filter(({ elementId }) => elementId === ELEMENT_IDS.bodyClass);
  const [firstType, ...otherTypes] = new Set(bodyRows.map(({ value }) => BODY_TYPES_BY_CLASS[value]));
  if (firstType && otherTypes.length === 0 && hasBodyForEveryModel(bodyRows, rows)) return [['.', firstType]];
  return mergePatterns(
    bodyRows.flatMap(({ keys, value }) => {
      const bodyType = BODY_TYPES_BY_CLASS[value];
      return bodyType ? [{ keys, value: bodyType }] : [];
    }),
  );
}
