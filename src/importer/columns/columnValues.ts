import { parseFlag } from '../cells/codeCells';
import { isDateCell } from '../cells/dateCells';
import { isBlankCell, parseLargeNumber, parseSmallNumber } from '../cells/numberCells';
import {
  FILL_QUANTITY_FIELDS,
  getCell,
  hasAnyField,
  listColumnCells,
  type Field,
  type SourceTable,
} from '../sourceFile';
import type { AmbiguousName } from './headerNames';

export type Table = Pick<SourceTable, 'headers' | 'rows' | 'columns'>;

/** Returns the fields that fit the values of a column, the most probable first. */
type ColumnClassifier = (table: Table, columnIndex: number) => Field[];

/** The number of values that a column needs before their pattern decides its meaning without a question. */
const MIN_SAMPLE_COUNT = 5;
const DATE_SAMPLE_COUNT = 20;
/** A value above this, in km or in miles, exceeds the range of any tank, so it must be an odometer reading. */
export const MAX_TRIP_DISTANCE = 3000;
/** Values below this, in a column such as "Mileage", are fuel economy figures and not distances between fills. */
const MIN_TRIP_DISTANCE = 60;
/** Whole numbers up to this, in a column such as "Qty", count spare parts and not fuel. */
const MAX_PART_COUNT = 4;
const OCTANE_RATINGS = [80, 85, 87, 88, 89, 90, 91, 92, 93, 94, 95, 97, 98, 99, 100, 102];
/** A unit price changes by less than this fraction from one fill to the next, on average. */
const MAX_UNIT_PRICE_VARIATION = 0.07;
/** The fraction by which unit price × quantity may differ from the total, because of discounts and rounding. */
const MAX_TOTAL_DEVIATION = 0.15;
/** A unit price in this range can be in pence or cents, or in the main unit of a currency such as the rupee or yen. */
const CENT_PRICE_RANGE = { min: 60, max: 300 };

function listNumbers(cells: string[], parseNumber: (cell: string) => number | null): number[] {
  return cells.map((cell) => parseNumber(cell) ?? 0).filter((value) => value > 0);
}

export function isMajority<Value>(values: Value[], predicate: (value: Value) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2;
}

export function hasDates({ rows }: Table, columnIndex: number): boolean {
  return isMajority(listColumnCells(rows.slice(0, DATE_SAMPLE_COUNT), columnIndex), isDateCell);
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

/**
 * Decides between a unit price and a total. A unit price varies little between fills, so the column is a total when its
 * values vary more than its values divided by the quantity.
 */
function classifyPrice(table: Table, columnIndex: number): Field[] {
  if (hasAnyField(table.columns, ['total'])) return ['unitPrice'];
  if (hasAnyField(table.columns, ['unitPrice']) || !hasAnyField(table.columns, FILL_QUANTITY_FIELDS))
    return ['total'];

  const fills = listPricedFills(table, columnIndex);
  if (fills.length >= MIN_SAMPLE_COUNT) {
    const columnVariation = calculateVariation(fills.map(({ price }) => price));
    const quotientVariation = calculateVariation(fills.map(({ price, quantity }) => price / quantity));
    if (columnVariation > 2 * quotientVariation) return ['total'];
    // Totals vary little too when the owner always pays the same round amount, so round values prove nothing.
    const hasRoundPrices = isMajority(fills, ({ price }) => price % 5 === 0);
    const isSteady = quotientVariation > Math.max(2 * columnVariation, MAX_UNIT_PRICE_VARIATION);
    if (isSteady && !hasRoundPrices) return ['unitPrice'];
  }
  return isMajority(fills, ({ price, quantity }) => price < quantity)
    ? ['unitPrice', 'total']
    : ['total', 'unitPrice'];
}

/** A "Cost" column is the total, unless its values vary as little as a unit price does. */
function classifyCost(table: Table, columnIndex: number): Field[] {
  const fields = classifyPrice(table, columnIndex);
  return fields.includes('total') ? ['total'] : ['unitPrice', 'total'];
}

/** Odometer readings rise or fall steadily through the file, whereas trip distances go up and down. */
export function classifyDistances({ rows }: Table, columnIndex: number): Field[] {
  const distances = listNumbers(listColumnCells(rows, columnIndex), parseLargeNumber);
  if (distances.length === 0) return [];
  if (isMajority(distances, (distance) => distance > MAX_TRIP_DISTANCE)) return ['odometer'];

  const changes = listChanges(distances).filter((change) => change !== 0);
  const increaseCount = changes.filter((change) => change > 0).length;
  const monotonicShare = Math.max(increaseCount, changes.length - increaseCount) / changes.length;
  // Readings end far from where they started, even with one mistyped. The changes of trip distances cancel out.
  const netChange = Math.abs((distances.at(-1) ?? 0) - (distances[0] ?? 0));
  const range = Math.max(...distances) - Math.min(...distances);
  if (distances.length >= MIN_SAMPLE_COUNT && monotonicShare <= 0.75 && netChange < range / 2)
    return ['tripDistance'];
  if (monotonicShare < 0.75)
    return changes.length >= MIN_SAMPLE_COUNT ? ['tripDistance'] : ['tripDistance', 'odometer'];
  if (monotonicShare > 0.9 && changes.length >= MIN_SAMPLE_COUNT) return ['odometer'];
  return monotonicShare <= 0.9 && range < Math.max(...distances) / 2
    ? ['tripDistance', 'odometer']
    : ['odometer', 'tripDistance'];
}

/** Returns whether most values of the column are too small for a reading or for the distance between two fills. */
export function hasSmallValues({ rows }: Table, columnIndex: number): boolean {
  const values = listNumbers(listColumnCells(rows, columnIndex), parseLargeNumber);
  return isMajority(values, (value) => value < MIN_TRIP_DISTANCE);
}

function classifyMileage(table: Table, columnIndex: number): Field[] {
  if (hasAnyField(table.columns, ['quantity']) && hasSmallValues(table, columnIndex)) return [];
  return hasAnyField(table.columns, ['odometer']) ? ['tripDistance'] : classifyDistances(table, columnIndex);
}

function classifyAmount({ columns }: Table): Field[] {
  if (hasAnyField(columns, FILL_QUANTITY_FIELDS)) return ['total'];
  if (hasAnyField(columns, ['total'])) return hasAnyField(columns, ['unitPrice']) ? ['quantity'] : [];
  return hasAnyField(columns, ['category', 'title']) ? ['total'] : ['total', 'quantity'];
}

/** A "Fuel" column holds the name or the octane rating of the fuel, its quantity, or the money spent on it. */
function classifyFuel({ rows, columns }: Table, columnIndex: number): Field[] {
  const cells = listColumnCells(rows, columnIndex).filter((cell) => !isBlankCell(cell));
  const values = listNumbers(cells, parseSmallNumber);
  if (values.length <= cells.length / 2 || values.every((value) => OCTANE_RATINGS.includes(value)))
    return ['fuelName'];
  if (hasAnyField(columns, ['quantity'])) return [];
  // A pump shows a quantity with three decimals, which an amount of money does not have.
  const hasThreeDecimals = isMajority(cells, (cell) => /[.,]\d{3}$/.test(cell));
  return hasThreeDecimals || hasAnyField(columns, ['total']) ? ['quantity'] : ['quantity', 'total'];
}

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

/** In a fuel log without a vehicle column, different models are different vehicles. */
function classifyModel({ rows, columns }: Table, columnIndex: number): Field[] {
  const hasSeveralModels = new Set(listColumnCells(rows, columnIndex)).size > 1;
  return hasSeveralModels && hasAnyField(columns, FILL_QUANTITY_FIELDS) ? ['vehicle'] : [];
}

/** Returns the kind of unit price in a column whose product with the quantity is close to the total. */
export function findUnitPriceField(
  table: Table,
  columnIndex: number,
  maxDeviation = MAX_TOTAL_DEVIATION,
): Field | undefined {
  const ratios = listPricedFills(table, columnIndex)
    .filter(({ total }) => total > 0)
    .map(({ price, quantity, total }) => (price * quantity) / total);
  const hasScale = (scale: number): boolean =>
    isMajority(ratios, (ratio) => Math.abs(ratio / scale - 1) < maxDeviation);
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

/** The classifiers run in this order, and each one sees the columns that the earlier ones mapped. */
export const COLUMN_CLASSIFIERS: Record<AmbiguousName, ColumnClassifier> = {
  type: classifyType,
  count: classifyCount,
  cost: classifyCost,
  fuel: classifyFuel,
  amount: classifyAmount,
  price: classifyPrice,
  mileage: classifyMileage,
  model: classifyModel,
};
