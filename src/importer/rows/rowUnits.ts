import { findUnits, type QuantityUnit, type StatedUnits } from '../../domain/common/unitNames';
import { getCell, type Field, type FieldReader, type SourceRow, type SourceTable } from '../sourceFile';
import type { ImportRow } from './importRow';
import { selectQuantityField } from './rowNumbers';

type UnitReader = (row: SourceRow, readCell: FieldReader, fuelKind: ImportRow['fuelKind']) => StatedUnits;

const CELL_FIELDS: Field[] = [
  'currency',
  'distanceUnit',
  'quantityUnit',
  'total',
  'odometer',
  'quantity',
  'unitPrice',
];
const HEADER_FIELDS: Field[] = [
  'total',
  'odometer',
  'quantity',
  'tripDistance',
  'unitPrice',
  'unitPriceCents',
];

/** Returns the unit that the fuel or the quantity's column implies, as in a table with two fuels. */
function findImpliedQuantityUnit(
  readCell: FieldReader,
  fuelKind: ImportRow['fuelKind'],
): QuantityUnit | undefined {
  const storedUnit = selectQuantityField(readCell);
  if (fuelKind === 'electricity' || storedUnit === 'energy') return 'kilowattHour';
  // Some countries sell CNG by volume, so its name must state the unit.
  const isWeighedGas = fuelKind === 'cng' && findUnits(readCell('fuelName')).quantityUnit === 'kilogram';
  return isWeighedGas || storedUnit === 'weight' ? 'kilogram' : undefined;
}

/** Returns a function that finds a row's units: from its reader, else in its cells, else in the headers. */
export function createUnitReader({ headers, columns }: SourceTable): UnitReader {
  const headerText = HEADER_FIELDS.map((field) => getCell(headers, columns[field])).join(' ');
  const headerUnits = findUnits(headerText);

  return (row, readCell, fuelKind) => {
    const cellUnits = findUnits(CELL_FIELDS.map(readCell).join(' '));
    return {
      currency: cellUnits.currency ?? headerUnits.currency,
      distanceUnit: row.distanceUnit ?? cellUnits.distanceUnit ?? headerUnits.distanceUnit,
      quantityUnit:
        findImpliedQuantityUnit(readCell, fuelKind) ??
        row.quantityUnit ??
        cellUnits.quantityUnit ??
        headerUnits.quantityUnit,
    };
  };
}
