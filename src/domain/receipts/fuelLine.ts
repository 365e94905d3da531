import type { CurrencyCode } from '../common/money';
import { getUniqueValue, listBest } from './candidates';
import { listFuelCandidates, ROLE_SCORES, type FuelCandidate, type FuelCandidates } from './fuelCandidates';
import { findFuelProduct } from './fuelProduct';
import { findReceiptUnit, type ReceiptUnit } from './receiptNumbers';
import type { ReceiptCategory, ReceiptFuel, ReceiptRow } from './receiptRow';

export interface FuelLine {
  quantity: number;
  quantityUnit: ReceiptUnit | null;
  unitPrice: number | null;
  /** The amount that equals `quantity` × `unitPrice`. */
  amount: number | null;
  fuel: ReceiptFuel | null;
}

/** What is known about the whole receipt. */
export interface ReceiptSummary {
  currency: CurrencyCode;
  total: number | null;
  category: ReceiptCategory | null;
  hasDiscount: boolean;
}

/** Without a matching amount, a smaller quantity is as likely to be the size of a drink. */
const MAX_BOTTLE_SIZE = 2;
/** The rows that can name the fuel, relative to the quantity's row and nearest first. */
const FUEL_NAME_OFFSETS = [0, -1, 1, -2, 2, -3];

/** Returns the only quantity with a unit or a label, unless a unit price and the total contradict it. */
function findLabelledQuantity(
  { quantities, prices }: FuelCandidates,
  { total, hasDiscount }: ReceiptSummary,
): FuelCandidate | undefined {
  const isLabelled = ({ score }: FuelCandidate): boolean => score >= ROLE_SCORES.label;
  const best = listBest(
    quantities.filter((quantity) => isLabelled(quantity) && quantity.value > MAX_BOTTLE_SIZE),
  );
  const [quantity] = best;
  if (!quantity || getUniqueValue(best.map(({ value }) => value)) === null) return undefined;
  // Session fees and tax on a net price also break the product, and nothing else is sold by the kWh.
  if (quantity.unit === 'kilowattHour') return quantity;
  const isContradicted = total !== null && prices.some(isLabelled) && !hasDiscount;
  return isContradicted || quantity.fractionDigitCount < 2 ? undefined : quantity;
}

function findFuelName(rows: ReceiptRow[], rowIndex: number): ReceiptFuel | null {
  return FUEL_NAME_OFFSETS.map((offset) => rows[rowIndex + offset]?.fuel).find(Boolean) ?? null;
}

export function findFuelLine(rows: ReceiptRow[], summary: ReceiptSummary): FuelLine | null {
  const candidates = listFuelCandidates(rows, summary.currency, summary.total);
  const product = findFuelProduct(candidates, rows, summary.total);
  const quantity = product?.quantity ?? findLabelledQuantity(candidates, summary);
  if (!quantity) return null;

  const header = rows[quantity.rowIndex - 1];
  const headerUnit = header?.numbers.length === 0 ? findReceiptUnit(header.text) : null;
  const quantityUnit = quantity.unit ?? product?.price.priceUnit ?? headerUnit;
  const fuel = quantityUnit === 'kilowattHour' ? 'electricity' : findFuelName(rows, quantity.rowIndex);

  const line = {
    quantity: quantity.value,
    quantityUnit,
    unitPrice: product?.price.value ?? null,
    amount: product?.amount ?? null,
    fuel,
  };
  if (summary.category === 'fuel') return line;

  // Labor hours, oil and groceries also multiply, so other receipts need numbers that look like a pump's.
  const hasPumpPrecision =
    product !== null && Math.max(quantity.fractionDigitCount, product.price.fractionDigitCount) >= 3;
  if (summary.category === 'service') {
    return hasPumpPrecision && (fuel || line.amount === summary.total) ? line : null;
  }
  if (quantityUnit === 'kilogram') return null;
  // A canister holds a whole number of liters.
  const isMetered = quantityUnit !== null && (product !== null || !Number.isInteger(quantity.value));
  return hasPumpPrecision || isMetered || fuel === 'electricity' ? line : null;
}
