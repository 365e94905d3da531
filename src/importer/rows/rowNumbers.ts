import { MAX_AMOUNT, toHundredths } from '../../domain/common/money';
import { MAX_ODOMETER } from '../../domain/odometer/odometer';
import {
  getLargeValue,
  getSmallValue,
  isBlankCell,
  type DecimalSeparator,
  type NumberCell,
} from '../cells/numberCells';
import { MAX_TRIP_DISTANCE } from '../columns/columnValues';
import type { DecimalSeparators } from '../columns/decimalSeparators';
import { FILL_QUANTITY_FIELDS, type Field } from '../sourceFile';
import { quoteCell, type ImportRow } from './importRow';
import type { RowContext } from './rowContext';

const FREE_PATTERN = /^(free|gratis|gratuit|kostenlos)$/i;

export interface RowNumbers extends Pick<
  ImportRow,
  'amountHundredths' | 'odometer' | 'quantity' | 'tripDistance'
> {
  /** The total divided by the unit price, for a fill that states no quantity. */
  impliedQuantity: number | null;
  /** The text around the digits of all these numbers. */
  unitText: string;
}

/** Returns NaN for a cell that is no number. */
function getValue(number: NumberCell | null, separator: DecimalSeparator): number {
  return number ? number.values[separator] : NaN;
}

function getUnitText(number: NumberCell | null): string {
  return number?.unitText ? ` ${number.unitText}` : '';
}

export function isFreeCell(cell: string): boolean {
  return FREE_PATTERN.test(cell);
}

/** Returns the field that holds the row's quantity, in a table that can have a column for each unit. */
export function selectQuantityField({ cells, parsers }: RowContext): Field {
  if (!cells.energy && !cells.weight) return 'quantity';
  const filledFields = FILL_QUANTITY_FIELDS.filter((field) => cells[field]);
  return (
    filledFields.find((field) => getSmallValue(parsers.parseNumber(cells[field]))) ??
    filledFields[0] ??
    'quantity'
  );
}

/** Returns null for a `value` of 0, which other apps write when nothing was entered, and warns of an unusable one. */
function checkMeasurement(
  name: string,
  cell: string,
  value: number | null,
  warnings: string[],
): number | null {
  if (value !== null && value >= 0 && value <= MAX_ODOMETER) return value || null;
  if (!isBlankCell(cell)) warnings.push(`The ${name} ${quoteCell(cell)} can’t be read, so it is left out.`);
  return null;
}

/** Reads `1,020` as 1020, but `412.375` as a decimal number, since 412375 is too far for one tank. */
function readTripDistance({ cells, parsers, warnings }: RowContext): number | null {
  if (!cells.tripDistance) return null;
  const number = parsers.parseNumber(cells.tripDistance);
  const distance =
    (getLargeValue(number) ?? 0) > MAX_TRIP_DISTANCE ? getSmallValue(number) : getLargeValue(number);
  // Beside an odometer reading the trip distance is not stored, so an unusable one needs no warning.
  return checkMeasurement('trip distance', cells.tripDistance, distance, cells.odometer ? [] : warnings);
}

/** An unusable amount skips the row. An unusable distance or quantity is omitted, with a warning. */
export function readRowNumbers(
  context: RowContext,
  separators: DecimalSeparators,
): RowNumbers | { skipReason: string } {
  const { cells, parsers, warnings } = context;
  const odometerNumber = parsers.parseNumber(cells.odometer);
  const odometerValue = separators.odometer
    ? getValue(odometerNumber, separators.odometer)
    : getLargeValue(odometerNumber);
  const odometer = checkMeasurement('odometer', cells.odometer, odometerValue, warnings);

  const quantityCell = cells[selectQuantityField(context)];
  const quantityNumber = parsers.parseNumber(quantityCell);
  const quantity = checkMeasurement('fuel quantity', quantityCell, getSmallValue(quantityNumber), warnings);

  const priceCell = cells.unitPrice || cells.unitPriceCents;
  const priceNumber = parsers.parseNumber(priceCell);
  const unitPrice = getValue(priceNumber, separators.unitPrice) / (cells.unitPrice ? 1 : 100);
  const totalNumber =
    parsers.parseNumber(cells.total) ?? (isFreeCell(cells.total) ? parsers.parseNumber('0') : null);
  const usesUnitPrice = !totalNumber && quantity !== null && isBlankCell(cells.total);
  const amountCell = usesUnitPrice ? priceCell : cells.total;
  const amount = usesUnitPrice ? unitPrice * quantity : getValue(totalNumber, separators.total);

  if (Number.isNaN(amount) && !isBlankCell(amountCell))
    return { skipReason: `The price ${quoteCell(amountCell)} isn’t a number.` };
  if (amount < 0) return { skipReason: `The price ${quoteCell(amountCell)} is negative, like a refund.` };
  if (amount > MAX_AMOUNT) return { skipReason: 'The amount is over the limit of 1 million.' };

  const tripNumber = cells.tripDistance ? parsers.parseNumber(cells.tripDistance) : null;
  return {
    amountHundredths: Number.isNaN(amount) ? null : toHundredths(Math.abs(amount)),
    odometer,
    quantity,
    tripDistance: readTripDistance(context),
    impliedQuantity: amount > 0 && unitPrice > 0 ? amount / unitPrice : null,
    unitText:
      getUnitText(totalNumber) +
      getUnitText(odometerNumber) +
      getUnitText(quantityNumber) +
      getUnitText(priceNumber) +
      getUnitText(tripNumber),
  };
}
