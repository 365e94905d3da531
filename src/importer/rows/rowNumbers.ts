import { MAX_AMOUNT, toHundredths } from '../../domain/common/money';
import { MAX_ODOMETER } from '../../domain/odometer/odometer';
import {
  isBlankCell,
  parseLargeNumber,
  parseNumberCell,
  parseSmallNumber,
  type DecimalSeparator,
} from '../cells/numberCells';
import type { DecimalSeparators } from '../columns/decimalSeparators';
import { FILL_QUANTITY_FIELDS, type Field, type FieldReader } from '../sourceFile';
import { quoteCell, type ImportRow } from './importRow';

interface RowNumbers extends Pick<ImportRow, 'amountHundredths' | 'odometer' | 'quantity' | 'warnings'> {
  /** The total divided by the unit price, for a fill that states no quantity. */
  impliedQuantity: number | null;
}

function parseNumber(cell: string, separator: DecimalSeparator): number | null {
  return parseNumberCell(cell)?.values[separator] ?? null;
}

/** An unusable amount skips the row. An unusable odometer or quantity is omitted, with a warning. */
export function readRowNumbers(
  readCell: FieldReader,
  separators: DecimalSeparators,
): RowNumbers | { skipReason: string } {
  const warnings: string[] = [];

  /** 0 means that no value was entered. */
  function checkMeasurement(name: string, cell: string, value: number | null): number | null {
    if (value !== null && value >= 0 && value <= MAX_ODOMETER) return value || null;
    if (!isBlankCell(cell)) warnings.push(`The ${name} ${quoteCell(cell)} can’t be read, so it is left out.`);
    return null;
  }

  const odometerCell = readCell('odometer');
  const odometer = checkMeasurement(
    'odometer',
    odometerCell,
    separators.odometer ? parseNumber(odometerCell, separators.odometer) : parseLargeNumber(odometerCell),
  );
  const quantityCell = readCell(selectQuantityField(readCell));
  const quantity = checkMeasurement('fuel quantity', quantityCell, parseSmallNumber(quantityCell));

  const unitPriceCell = readCell('unitPrice') || readCell('unitPriceCents');
  const unitPrice =
    (parseNumber(unitPriceCell, separators.unitPrice) ?? NaN) / (readCell('unitPrice') ? 1 : 100);
  const usesUnitPrice = isBlankCell(readCell('total')) && quantity !== null;
  const amountCell = usesUnitPrice ? unitPriceCell : readCell('total');
  const amount = usesUnitPrice ? unitPrice * quantity : (parseNumber(amountCell, separators.total) ?? NaN);

  if (Number.isNaN(amount) && !isBlankCell(amountCell))
    return { skipReason: `The price ${quoteCell(amountCell)} isn’t a number.` };
  if (amount < 0) return { skipReason: `The price ${quoteCell(amountCell)} is negative, like a refund.` };
  if (amount > MAX_AMOUNT) return { skipReason: 'The amount is over the limit of 1 million.' };

  return {
    amountHundredths: toHundredths(amount) || null,
    odometer,
    quantity,
    impliedQuantity: amount > 0 && unitPrice > 0 ? amount / unitPrice : null,
    warnings,
  };
}

/** Returns the field that holds the row's quantity, in a table that can have a column for each unit. */
export function selectQuantityField(readCell: FieldReader): Field {
  const filledFields = FILL_QUANTITY_FIELDS.filter(readCell);
  return filledFields.find((field) => parseSmallNumber(readCell(field))) ?? filledFields[0] ?? 'quantity';
}
