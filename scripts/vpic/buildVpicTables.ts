import { findRegion } from '../../src/domain/vin/vinOrigin';
import type { StoredSchema, StoredWmi } from '../../src/domain/vin/vpicTables';
import { getBrandName } from './brandNames';
import { buildSchema, findMostFrequentMake, listMakes } from './buildSchema';
import { formatEntries } from './formatEntries';
import { VEHICLE_TYPE_IDS, type RangeRow, type VpicRows, type WmiRow } from './vpicDatabase';

interface VpicTables {
  wmis: Map<string, StoredWmi>;
  schemas: Map<number, StoredSchema>;
}

const CAR_TYPE_IDS = [VEHICLE_TYPE_IDS.car, VEHICLE_TYPE_IDS.multipurpose];

/** They build cars or passenger vans, but no light truck. */
const HEAVY_TRUCK_MAKES = ['Blue Bird', 'BYD', 'Freightliner', 'Orion Bus', 'Volvo'];

/** Other motorcycle makers file type codes, engine families or importers' names as their models. */
const MOTORCYCLE_MAKES = new Set([
  'Aprilia',
  'BMW',
  'Buell',
  'Can-Am',
  'Ducati',
  'Harley-Davidson',
  'Honda',
  'Indian',
  'Kawasaki',
  'Kymco',
  'Moto Guzzi',
  'MV Agusta',
  'Piaggio',
  'Royal Enfield',
  'Suzuki',
  'Triumph',
  'Victory',
  'Yamaha',
  'Zero Motorcycles',
]);

/** The share of a WMI's model patterns from which one make is its default. */
const DOMINANT_MAKE_SHARE = 0.6;
/** A WMI with more makes belongs to a whole group, and its schemas describe other WMIs too. */
const MAX_MAKES_WITH_DEFAULT = 3;
/** Schemas that start before this year share their year codes with vehicles on sale today. */
const FIRST_UNAMBIGUOUS_YEAR = 2001;

function groupRows<Row, Key>(rows: Row[], getKey: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row)) ?? [];
    group.push(row);
    groups.set(getKey(row), group);
  }
  return groups;
}

function findDefaultMake({ makeCount, firstMake }: WmiRow, patternMakes: string[]): string | null {
  if (firstMake && makeCount === 1) return getBrandName(firstMake);
  return makeCount <= MAX_MAKES_WITH_DEFAULT ? findMostFrequentMake(patternMakes, DOMINANT_MAKE_SHARE) : null;
}

export function buildVpicTables(rows: VpicRows): VpicTables {
  const rangesByWmi = groupRows(rows.ranges, ({ wmi }) => wmi);
  const patternsBySchema = groupRows(rows.patterns, ({ schemaId }) => schemaId);
  const schemas = new Map<number, StoredSchema>();
  const schemaIdsByContent = new Map<string, number>();
  const carMakes = new Set(
    rows.wmis.filter(({ vehicleTypeId }) => CAR_TYPE_IDS.includes(vehicleTypeId)).flatMap(listWmiMakes),
  );

  function listWmiMakes({ wmi }: WmiRow): string[] {
    const ranges = rangesByWmi.get(wmi) ?? [];
    return listMakes(ranges.flatMap(({ schemaId }) => patternsBySchema.get(schemaId) ?? []));
  }

  /** Adds the range's schema to `schemas`, where identical ones share an id. Returns the range's entry, if any. */
  function addSchema({ wmi, schemaId, firstYear, lastYear }: RangeRow): string[][] {
    const isOldImport = firstYear < FIRST_UNAMBIGUOUS_YEAR && findRegion(wmi) !== 'North America';
    const schema = buildSchema(patternsBySchema.get(schemaId) ?? [], isOldImport);
    if (!schema) return [];
    const content = JSON.stringify(schema);
    const sharedId = schemaIdsByContent.get(content) ?? schemaId;
    schemaIdsByContent.set(content, sharedId);
    schemas.set(sharedId, schema);
    return [[`${firstYear}-${lastYear ?? ''}`, String(sharedId)]];
  }

  function isCovered({ vehicleTypeId }: WmiRow, make: string): boolean {
    if (vehicleTypeId === VEHICLE_TYPE_IDS.motorcycle) return MOTORCYCLE_MAKES.has(make);
    // vPIC files pickups and vans with heavy trucks and buses. The light ones come from makers of cars.
    return CAR_TYPE_IDS.includes(vehicleTypeId) || (carMakes.has(make) && !HEAVY_TRUCK_MAKES.includes(make));
  }

  function buildWmi(row: WmiRow): StoredWmi {
    const makes = listWmiMakes(row);
    const hasPatterns = isCovered(row, findMostFrequentMake(makes) ?? '');
    return {
      make: findDefaultMake(row, makes),
      isMotorcycle: row.vehicleTypeId === VEHICLE_TYPE_IDS.motorcycle || undefined,
      schemas: hasPatterns ? formatEntries((rangesByWmi.get(row.wmi) ?? []).flatMap(addSchema)) : undefined,
    };
  }

  return { wmis: new Map(rows.wmis.map((row) => [row.wmi, buildWmi(row)])), schemas };
}
