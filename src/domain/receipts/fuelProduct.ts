import { listBest } from './candidates';
import { isQuantityFirst, type FuelCandidate, type FuelCandidates } from './fuelCandidates';
import type { ReceiptNumber, ReceiptUnit } from './receiptNumbers';
import type { ReceiptRow } from './receiptRow';

/** Three numbers of a receipt for which `quantity` × `price` = `amount`. */
interface FuelProduct {
  quantity: FuelCandidate;
  price: FuelCandidate;
  amount: number;
}

const MAX_ROW_DISTANCE = 6;
const SCORES = { equalsTotal: 3, followsHeader: 3, besideFuelKeyword: 2 };
const MIN_PRODUCT_SCORE = 3;

/** A quantity whose unit was recognized as a digit: `31,69 l` as `31,691`, and `8.352G` as `8.3526`. */
const UNIT_DIGIT_PATTERNS: Partial<Record<ReceiptUnit, RegExp>> = { liter: /\.\d{2}1$/, gallon: /\.\d{3}6$/ };

function dropUnitDigit(quantity: FuelCandidate, priceUnit: ReceiptUnit | null): FuelCandidate {
  if (!priceUnit || quantity.unit) return quantity;
  const digits = String(quantity.value);
  if (!UNIT_DIGIT_PATTERNS[priceUnit]?.test(digits)) return quantity;
  return {
    ...quantity,
    value: Number(digits.slice(0, -1)),
    fractionDigitCount: quantity.fractionDigitCount - 1,
  };
}

function isSameNumber(first: ReceiptNumber, second: ReceiptNumber): boolean {
  return first.rowIndex === second.rowIndex && first.offset === second.offset;
}

function findAmount(
  quantity: ReceiptNumber,
  price: ReceiptNumber,
  amounts: ReceiptNumber[],
): number | undefined {
  const product = quantity.value * price.value;
  // A pump that stops at a preset amount rounds or truncates the quantity.
  const quantityTolerance = price.value * (quantity.fractionDigitCount > 2 ? 0.002 : 0.01);
  return amounts.find(
    (amount) =>
      Math.abs(product - amount.value) <= quantityTolerance + (amount.fractionDigitCount > 0 ? 0.01 : 1) &&
      !isSameNumber(amount, quantity) &&
      !isSameNumber(amount, price),
  )?.value;
}

function listProducts({ quantities, prices, amounts }: FuelCandidates): FuelProduct[] {
  return prices.flatMap((price) =>
    quantities.flatMap((candidate) => {
      const isNearby = Math.abs(candidate.rowIndex - price.rowIndex) <= MAX_ROW_DISTANCE;
      // Every single shop item satisfies 1 × price = amount.
      if (!isNearby || isSameNumber(candidate, price) || candidate.value === 1 || price.value === 1)
        return [];
      const quantity = dropUnitDigit(candidate, price.priceUnit);
      const amount = findAmount(quantity, price, amounts);
      return amount ? { quantity, price, amount } : [];
    }),
  );
}

/** Returns the product with the most evidence of being fuel. Of equals, such as diesel and AdBlue, the largest. */
export function findFuelProduct(
  candidates: FuelCandidates,
  rows: ReceiptRow[],
  total: number | null,
): FuelProduct | null {
  const products = listProducts(candidates);
  const rowIndexes = [...new Set(products.map(({ quantity }) => quantity.rowIndex))];
  const isQuantityFirstByRow = new Map(
    rowIndexes.map((index) => [index, isQuantityFirst(rows[index - 1]?.text ?? '')]),
  );

  const scoredProducts = products.map((product) => {
    const { quantity, price, amount } = product;
    const { rowIndex } = quantity;
    const isQuantityBeforePrice = quantity.offset < price.offset;
    let score = quantity.score + price.score;
    if (amount === total) score += SCORES.equalsTotal;
    if (price.rowIndex === rowIndex && isQuantityFirstByRow.get(rowIndex) === isQuantityBeforePrice) {
      score += SCORES.followsHeader;
    }
    if ([-1, 0, 1].some((offset) => rows[rowIndex + offset]?.category === 'fuel')) {
      score += SCORES.besideFuelKeyword;
    }
    return { ...product, score };
  });

  const best = listBest(scoredProducts.filter(({ score }) => score >= MIN_PRODUCT_SCORE));
  const [product] = best.sort((first, second) => second.amount - first.amount);
  if (!product) return null;
  const canSwapFactors = best.some(({ quantity }) => isSameNumber(quantity, product.price));
  return canSwapFactors ? null : product;
}
