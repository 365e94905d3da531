import { findUnits, type StatedUnits } from '../cells/unitNames';
import { getCell, type Field, type FieldReader, type SourceRecord, type SourceTable } from '../sourceFile';
import type { ImportRow } from './importRow';
import { selectQuantityField } from './rowNumbers';

type UnitReader = (
  record: SourceRecord,
  readCell: FieldReader,
  fuelKind: ImportRow['fuelKind'],
) => StatedUnits;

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

/** Returns a function that finds a record's units: from its reader, else in its cells, else in the headers. */
export function createUnitReader({ headers, columns }: SourceTable): UnitReader {
  const headerText = HEADER_FIELDS.map((field) => getCell(headers, columns[field])).join(' ');
  const headerUnits = findUnits(headerText);

  return (record, readCell, fuelKind) => {
    const cellUnits = findUnits(CELL_FIELDS.map(readCell).join(' '));
    const isCharge = fuelKind === 'electricity' || selectQuantityField(readCell) === 'energy';
    return {
      currency: cellUnits.currency ?? headerUnits.currency,
      distanceUnit: record.distanceUnit ?? cellUnits.distanceUnit ?? headerUnits.distanceUnit,
      quantityUnit: isCharge
        ? 'kilowattHour'
        : (record.quantityUnit ?? cellUnits.quantityUnit ?? headerUnits.quantityUnit),
    };
  };
}
