import type { Database } from 'sql.js';

/** The vPIC elements that are read. `plantCountry` contributes only its keys, to a schema's `layout`. */
export const ELEMENT_IDS = {
  bodyClass: 5,
  engineModel: 18,
  primaryFuel: 24,
  weightClass: 25,
  model: 28,
  series: 34,
  trim: 38,
  secondaryFuel: 66,
  plantCountry: 75,
  engineNote: 129,
};

export const VEHICLE_TYPE_IDS = { motorcycle: 1, car: 2, truck: 3, bus: 5, multipurpose: 7, incomplete: 10 };

export interface WmiRow {
  wmi: string;
  vehicleTypeId: number;
  /** The number of makes that the WMI is registered to. */
  makeCount: number;
  firstMake: string | null;
}

export interface RangeRow {
  wmi: string;
  schemaId: number;
  firstYear: number;
  lastYear: number | null;
}

export interface PatternRow {
  schemaId: number;
  keys: string;
  elementId: number;
  /** The name of a model, fuel or body class, or the free text of another element. */
  value: string;
  /** The make of a model row. It is null in the rows of other elements. */
  make: string | null;
  /** The fuel of an engine model row, when vPIC lists it in `EngineModelPattern`. */
  engineFuel: string | null;
}

export interface VpicRows {
  wmis: WmiRow[];
  ranges: RangeRow[];
  patterns: PatternRow[];
}

const WMI_QUERY = `
  SELECT Wmi AS wmi, VehicleTypeId AS vehicleTypeId, count(Make.Id) AS makeCount, min(Make.Name) AS firstMake
  FROM Wmi
  LEFT JOIN Wmi_Make ON Wmi_Make.WmiId = Wmi.Id
  LEFT JOIN Make ON Make.Id = Wmi_Make.MakeId
  WHERE VehicleTypeId IN (${Object.values(VEHICLE_TYPE_IDS).join()})
  GROUP BY Wmi.Id
  ORDER BY Wmi`;

// vPIC has no `YearTo` for some makers that left the United States before 1995 and still use their WMIs
// elsewhere, so those ranges are ended in 1999. Schemas marked "Community contribution" are omitted, because
// they come from the distributor of the database and not from NHTSA.
const RANGE_QUERY = `
  SELECT Wmi AS wmi, VinSchemaId AS schemaId, YearFrom AS firstYear,
    coalesce(YearTo, iif(YearFrom < 1995, 1999, NULL)) AS lastYear
  FROM Wmi_VinSchema
  JOIN Wmi ON Wmi.Id = WmiId
  JOIN VinSchema ON VinSchema.Id = VinSchemaId
  WHERE VinSchema.Notes IS NOT 'Community contribution'
  ORDER BY YearFrom DESC, coalesce(VinSchema.UpdatedOn, VinSchema.CreatedOn) DESC, Wmi_VinSchema.Id`;

const PATTERN_QUERY = `
  SELECT VinSchemaId AS schemaId, Keys AS keys, Pattern.ElementId AS elementId, Make.Name AS make,
    trim(coalesce(Model.Name, FuelType.Name, BodyStyle.Name, Pattern.AttributeId)) AS value,
    EngineFuel.Name AS engineFuel
  FROM Pattern
  LEFT JOIN Model ON Pattern.ElementId = ${ELEMENT_IDS.model} AND Model.Id = Pattern.AttributeId
  LEFT JOIN Make_Model ON Make_Model.ModelId = Model.Id
  LEFT JOIN Make ON Make.Id = Make_Model.MakeId
  LEFT JOIN FuelType ON Pattern.ElementId IN (${ELEMENT_IDS.primaryFuel}, ${ELEMENT_IDS.secondaryFuel})
    AND FuelType.Id = Pattern.AttributeId
  LEFT JOIN BodyStyle ON Pattern.ElementId = ${ELEMENT_IDS.bodyClass} AND BodyStyle.Id = Pattern.AttributeId
  LEFT JOIN EngineModel ON Pattern.ElementId = ${ELEMENT_IDS.engineModel}
    AND EngineModel.Name = Pattern.AttributeId
  LEFT JOIN EngineModelPattern ON EngineModelPattern.EngineModelId = EngineModel.Id
    AND EngineModelPattern.ElementId = ${ELEMENT_IDS.primaryFuel}
  LEFT JOIN FuelType AS EngineFuel ON EngineFuel.Id = EngineModelPattern.AttributeId
  WHERE Pattern.ElementId IN (${Object.values(ELEMENT_IDS).join()})
  ORDER BY coalesce(Pattern.UpdatedOn, Pattern.CreatedOn) DESC, length(replace(Keys, '*', '')), Keys, Pattern.Id`;

function selectRows<Row>(database: Database, query: string): Row[] {
  const statement = database.prepare(query);
  const rows: Row[] = [];
  while (statement.step()) rows.push(statement.getAsObject() as Row);
  statement.free();
  return rows;
}

/** Returns the ranges and patterns in NHTSA's order of precedence, in which the first match applies. */
export function readVpicRows(database: Database): VpicRows {
  return {
    wmis: selectRows(database, WMI_QUERY),
    ranges: selectRows(database, RANGE_QUERY),
    patterns: selectRows(database, PATTERN_QUERY),
  };
}
