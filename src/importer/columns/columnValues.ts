import { parseFlag } from '../cells/codeCells';
import { parseLargeNumber, parseSmallNumber } from '../cells/numberCells';
import {
  FILL_QUANTITY_FIELDS,
  getCell,
  hasAnyField,
  listColumnCells,
  type Field,
  type SourceTable,
} from '../sourceFile';
import type { AmbiguousName } from './headerNames';

type Table = Pick<SourceTable, 'headers' | 'rows' | 'columns'>;

/** Returns the fields that fit the values of a column, the most probable first. */
type ColumnClassifier = (table: Table, columnIndex: number) => Field[];

/** Fewer values than this show no pattern. */
const MIN_SAMPLE_COUNT = 5;
/** No tank lasts this long, in either distance unit. */
const MAX_TRIP_DISTANCE = 3000;
const MAX_PART_COUNT = 4;
/** The mean relative change between consecutive fills that the price of fuel does not reach. */
const MAX_UNIT_PRICE_VARIATION = 0.07;
/** Allows for discounts and rounding. */
const MAX_TOTAL_DEVIATION = 0.15;
/** The price of a liter in pence or cents, which is also its price in rupees, yen or rubles. */
const CENT_PRICE_RANGE = { min: 60, max: 300 };

function listNumbers(cells: string[], parseNumber: (cell: string) => number | null): number[] {
  return cells.map((cell) => parseNumber(cell) ?? 0).filter((value) => value > 0);
}

function isMajority<Value>(values: Value[], predicate: (value: Value) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2;
}

/** Returns the logarithm of the ratio of each value to the previous one. */
function listChanges(values: number[]): number[] {
  return values.slice(1).map((value, index) => Math.log(value / (values[index] ?? value)));
}

function calculateVariation(values: number[]): number {
  return listChanges(values).reduce((sum, change) => sum + Math.abs(change), 0) / (values.length - 1);
}

function listPricedFills(
  { rows, columns }: Table,
  priceIndex: number,
): Record<'price' | 'quantity' | 'total', number>[] {
  return rows
    .map(({ cells }) => ({
      price: parseSmallNumber(getCell(cells, priceIndex)) ?? 0,
      quantity: parseSmallNumber(getCell(cells, columns.quantity ?? columns.energy ?? columns.weight)) ?? 0,
      total: parseLargeNumber(getCell(cells, columns.total)) ?? 0,
    }))
    .filter(({ price, quantity }) => price > 0 && quantity > 0);
}

/** The price of fuel changes slowly, so it is the steadier of the column and the column divided by the quantity. */
function classifyPrice(table: Table, columnIndex: number): Field[] {
  if (hasAnyField(table.columns, ['total'])) return ['unitPrice'];
  if (hasAnyField(table.columns, ['unitPrice']) || !hasAnyField(table.columns, FILL_QUANTITY_FIELDS))
    return ['total'];

  const fills = listPricedFills(table, columnIndex);
  if (fills.length >= MIN_SAMPLE_COUNT) {
    const columnVariation = calculateVariation(fills.map(({ price }) => price));
    const quotientVariation = calculateVariation(fills.map(({ price, quantity }) => price / quantity));
    if (columnVariation > 2 * quotientVariation) return ['total'];
    // An owner who always pays the same round amount also has a steady column.
    const hasRoundPrices = isMajority(fills, ({ price }) => price % 5 === 0);
    const isSteady = quotientVariation > Math.max(2 * columnVariation, MAX_UNIT_PRICE_VARIATION);
    if (isSteady && !hasRoundPrices) return ['unitPrice'];
  }
  return isMajority(fills, ({ price, quantity }) => price < quantity)
    ? ['unitPrice', 'total']
    : ['total', 'unitPrice'];
}

/** A cost is the total, unless its values are as steady as a unit price. */
function classifyCost(table: Table, columnIndex: number): Field[] {
  const fields = classifyPrice(table, columnIndex);
  return fields.includes('total') ? ['total'] : ['unitPrice', 'total'];
}

/** An odometer moves in one direction through the file; a trip distance goes up and down. */
function classifyMileage({ rows, columns }: Table, columnIndex: number): Field[] {
  const distances = listNumbers(listColumnCells(rows, columnIndex), parseLargeNumber);
  if (hasAnyField(columns, ['odometer']) || distances.length === 0) return ['tripDistance'];
  if (isMajority(distances, (distance) => distance > MAX_TRIP_DISTANCE)) return ['odometer'];

  const changes = listChanges(distances).filter((change) => change !== 0);
  const increaseCount = changes.filter((change) => change > 0).length;
  const monotonicShare = Math.max(increaseCount, changes.length - increaseCount) / changes.length;
  if (monotonicShare < 0.75)
    return changes.length >= MIN_SAMPLE_COUNT ? ['tripDistance'] : ['tripDistance', 'odometer'];
  return monotonicShare > 0.9 && changes.length >= MIN_SAMPLE_COUNT
    ? ['odometer']
    : ['odometer', 'tripDistance'];
}

function classifyAmount({ columns }: Table): Field[] {
  if (hasAnyField(columns, FILL_QUANTITY_FIELDS)) return ['total'];
  if (hasAnyField(columns, ['total'])) return hasAnyField(columns, ['unitPrice']) ? ['quantity'] : [];
  return hasAnyField(columns, ['category', 'title']) ? ['total'] : ['total', 'quantity'];
}

function classifyFuel({ rows, columns }: Table, columnIndex: number): Field[] {
  const isNumeric = isMajority(listColumnCells(rows, columnIndex), (cell) => parseSmallNumber(cell) !== null);
  if (!isNumeric) return ['fuelName'];
  if (hasAnyField(columns, ['quantity'])) return [];
  return hasAnyField(columns, ['total']) ? ['quantity'] : ['quantity', 'total'];
}

/** In a list of parts, a quantity is a small whole number and not fuel. */
function classifyCount({ rows }: Table, columnIndex: number): Field[] {
  const counts = listNumbers(listColumnCells(rows, columnIndex), parseSmallNumber);
  const isPartCount =
    counts.every(Number.isInteger) && isMajority(counts, (count) => count <= MAX_PART_COUNT);
  return isPartCount ? [] : ['quantity'];
}

function classifyType({ rows }: Table, columnIndex: number): Field[] {
  const cells = listColumnCells(rows, columnIndex);
  return isMajority(cells, (cell) => parseFlag(cell) !== undefined) ? ['fullTank'] : ['category'];
}

/** Returns the kind of unit price in a column whose product with the quantity is close to the total. */
export function findUnitPriceField(table: Table, columnIndex: number): Field | undefined {
  const ratios = listPricedFills(table, columnIndex)
    .filter(({ total }) => total > 0)
    .map(({ price, quantity, total }) => (price * quantity) / total);
  const hasScale = (scale: number): boolean =>
    isMajority(ratios, (ratio) => Math.abs(ratio / scale - 1) < MAX_TOTAL_DEVIATION);
  if (hasScale(100)) return 'unitPriceCents';
  return hasScale(1) ? 'unitPrice' : undefined;
}

/** Distinguishes a unit price in pence or cents from one in the currency's main unit. */
export function classifyUnitPrice(table: Table, columnIndex: number): Field[] {
  const provenField = findUnitPriceField(table, columnIndex);
  if (provenField) return [provenField];
  if (/pence|cent/i.test(getCell(table.headers, columnIndex))) return ['unitPriceCents'];
  const prices = listNumbers(listColumnCells(table.rows, columnIndex), parseSmallNumber);
  const canBeInCents = isMajority(
    prices,
    (price) => price >= CENT_PRICE_RANGE.min && price <= CENT_PRICE_RANGE.max,
  );
  return canBeInCents ? ['unitPrice', 'unitPriceCents'] : ['unitPrice'];
}

/** In the order of evaluation: a classifier sees the columns that the earlier ones mapped. */
export const COLUMN_CLASSIFIERS: Record<AmbiguousName, ColumnClassifier> = {
  type: classifyType,
  count: classifyCount,
  cost: classifyCost,
  fuel: classifyFuel,
  amount: classifyAmount,
  price: classifyPrice,
  mileage: classifyMileage,
};
