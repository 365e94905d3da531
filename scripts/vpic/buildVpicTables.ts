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

/** These makes have a car or passenger van WMI, but their truck and bus WMIs cover only heavy vehicles. */
const HEAVY_TRUCK_MAKES = ['Blue Bird', 'BYD', 'Freightliner', 'Orion Bus', 'Volvo'];

/**
 * The motorcycle makes whose patterns are kept. The others file type codes, engine families or importers'
 * names in place of model names.
 */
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

/** A make that has at least this share of a WMI's model patterns becomes the WMI's default make. */
const DOMINANT_MAKE_SHARE = 0.6;
/** A WMI with more makes gets no default, because its schemas also count the models of other WMIs. */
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

function isOldImport({ wmi, firstYear }: RangeRow): boolean {
  return firstYear < FIRST_UNAMBIGUOUS_YEAR && findRegion(wmi) !== 'North America';
}

function formatYears({ firstYear, lastYear }: RangeRow): string {
  return firstYear === lastYear ? String(firstYear) : `${firstYear}-${lastYear ?? ''}`;
}

/** Consecutive `ranges` with the same years share one entry, which keeps their order of precedence. */
function formatRanges(ranges: RangeRow[]): string | undefined {
  const entries: { years: string; schemaIds: Set<number> }[] = [];
  for (const range of ranges) {
    const years = formatYears(range);
    const lastEntry = entries.at(-1);
    if (lastEntry?.years === years) lastEntry.schemaIds.add(range.schemaId);
    else entries.push({ years, schemaIds: new Set([range.schemaId]) });
  }
  return formatEntries(entries.map(({ years, schemaIds }) => [years, [...schemaIds].join(' ')]));
}

export function buildVpicTables(rows: VpicRows): VpicTables {
  const rangesByWmi = groupRows(rows.ranges, ({ wmi }) => wmi);
  const patternsBySchema = groupRows(rows.patterns, ({ schemaId }) => schemaId);
  const schemas = new Map<number, StoredSchema>();
  const schemaIdsByContent = new Map<string, number>();
  const oldImportSchemaIds = new Set(rows.ranges.filter(isOldImport).map(({ schemaId }) => schemaId));
  const carMakes = new Set(
    rows.wmis.filter(({ vehicleTypeId }) => CAR_TYPE_IDS.includes(vehicleTypeId)).flatMap(listWmiMakes),
  );

  function listWmiMakes({ wmi }: WmiRow): string[] {
    const ranges = rangesByWmi.get(wmi) ?? [];
    return listMakes(ranges.flatMap(({ schemaId }) => patternsBySchema.get(schemaId) ?? []));
  }

  /**
   * Adds the schema of `range` to `schemas`, where identical schemas share one id. Returns `range` with that
   * id, or an empty list when the schema is omitted.
   */
  function addSchema(range: RangeRow): RangeRow[] {
    const { schemaId } = range;
    const schema = buildSchema(patternsBySchema.get(schemaId) ?? [], oldImportSchemaIds.has(schemaId));
    if (!schema) return [];
    const content = JSON.stringify(schema);
    const sharedId = schemaIdsByContent.get(content) ?? schemaId;
    schemaIdsByContent.set(content, sharedId);
    schemas.set(sharedId, schema);
    return [{ ...range, schemaId: sharedId }];
  }

  function isCovered({ vehicleTypeId }: WmiRow, make: string): boolean {
    if (vehicleTypeId === VEHICLE_TYPE_IDS.motorcycle) return MOTORCYCLE_MAKES.has(make);
    // vPIC gives pickups and vans the same vehicle types as heavy trucks and buses, so a WMI of those types
    // is covered only when its make also builds cars.
    return CAR_TYPE_IDS.includes(vehicleTypeId) || (carMakes.has(make) && !HEAVY_TRUCK_MAKES.includes(make));
  }

  function buildWmi(row: WmiRow): StoredWmi {
    const makes = listWmiMakes(row);
    const hasPatterns = isCovered(row, findMostFrequentMake(makes) ?? '');
    return {
      make: findDefaultMake(row, makes),
      isMotorcycle: row.vehicleTypeId === VEHICLE_TYPE_IDS.motorcycle || undefined,
      schemas: hasPatterns ? formatRanges((rangesByWmi.get(row.wmi) ?? []).flatMap(addSchema)) : undefined,
    };
  }

  return { wmis: new Map(rows.wmis.map((row) => [row.wmi, buildWmi(row)])), schemas };
}
