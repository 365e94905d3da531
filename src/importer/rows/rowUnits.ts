import { findUnits, type StatedUnits } from '../../domain/common/unitNames';
import type { EnergyType } from '../../domain/fuel/energyType';
import { getCell, type Field, type SourceRow, type SourceTable } from '../sourceFile';
import { quoteCell } from './importRow';
import type { RowContext } from './rowContext';
import { selectQuantityField } from './rowNumbers';

interface RowUnits extends StatedUnits {
  energyType: EnergyType | null;
}

type UnitReader = (row: SourceRow, context: RowContext, unitText: string) => RowUnits;

const HEADER_FIELDS: Field[] = [
  'total',
  'odometer',
  'quantity',
  'tripDistance',
  'unitPrice',
  'unitPriceCents',
];

function readEnergyType({ cells, parsers }: RowContext): EnergyType | null {
  if (cells.fuelName) return parsers.findEnergyType(cells.fuelName) ?? null;
  const energyType = parsers.findEnergyType(cells.category) ?? parsers.findEnergyType(cells.title);
  // Owners of diesels also write `Petrol` as a category or `Petrol station` as a description.
  return energyType && energyType !== 'petrol' ? energyType : null;
}

/** Warns of a cell in a unit or currency column that names no known unit, since its row gets the assumed one. */
function checkUnitCells({ cells, parsers, warnings }: RowContext): void {
  for (const cell of [cells.currency, cells.distanceUnit, cells.quantityUnit]) {
    if (cell && !parsers.isUnitCell(cell))
      warnings.push(
        `${quoteCell(cell)} isn’t a known unit or currency, so the one chosen for this file is used.`,
      );
  }
}

/** Returns a function that finds a row's fuel and units: from its reader, else in its cells, else in the headers. */
export function createUnitReader({ headers, columns }: SourceTable): UnitReader {
  const headerUnits = findUnits(HEADER_FIELDS.map((field) => getCell(headers, columns[field])).join(' '));
  const hasOnlyCharges = columns.energy !== undefined && columns.quantity === undefined;

  return (row, context, unitText) => {
    const { cells, parsers } = context;
    const hasUnitCell = cells.currency || cells.distanceUnit || cells.quantityUnit;
    if (hasUnitCell) checkUnitCells(context);
    const cellUnits = parsers.findUnits(
      hasUnitCell ? `${cells.currency} ${cells.distanceUnit} ${cells.quantityUnit}${unitText}` : unitText,
    );
    const energyType = row.energyType ?? readEnergyType(context);
    const quantityField = selectQuantityField(context);
    let quantityUnit = row.quantityUnit ?? cellUnits.quantityUnit ?? headerUnits.quantityUnit;
    if (energyType === 'electricity' || quantityField === 'energy' || (hasOnlyCharges && !energyType))
      quantityUnit = 'kilowattHour';
    // Some countries sell CNG by volume, so a unit that the file states for it is kept.
    else if (quantityField === 'weight' || (energyType === 'cng' && !quantityUnit)) quantityUnit = 'kilogram';
    return {
      energyType,
      currency: cellUnits.currency ?? headerUnits.currency,
      distanceUnit: row.distanceUnit ?? cellUnits.distanceUnit ?? headerUnits.distanceUnit,
      quantityUnit,
    };
  };
}
