import type { CalendarDate } from '../common/calendarDate';
import { toHundredths, type CurrencyCode } from '../common/money';
import type { RecognizedLine } from '../common/recognizedText';
import { getUniqueValue, listBest } from './candidates';
import { findFuelLine, type FuelLine, type ReceiptSummary } from './fuelLine';
import { joinRows } from './joinRows';
import { findReceiptDate, type DateContext } from './receiptDate';
import type { ReceiptUnit } from './receiptNumbers';
import { parseRows, type ReceiptCategory, type ReceiptFuel, type ReceiptRow } from './receiptRow';
import { findPrintedCurrency, findTotal } from './receiptTotal';

export interface ReceiptContext extends DateContext {
  /** The currency to assume when the receipt prints none. It decides whether an integer can be an amount. */
  currency: CurrencyCode;
}

/** A field is null when the receipt does not show it or leaves it in doubt. */
export interface ParsedReceipt {
  /** In major units: the fuel line's amount when there are shop items, and otherwise the amount paid. */
  total: number | null;
  /** The printed currency. An ambiguous sign such as `$` gives null. */
  currency: CurrencyCode | null;
  date: CalendarDate | null;
  category: ReceiptCategory | null;
  fuel: ReceiptFuel | null;
  /** As printed, without conversion. */
  quantity: number | null;
  quantityUnit: ReceiptUnit | null;
  /** In major units, also when the receipt prints cents. */
  unitPrice: number | null;
  /** Whether `quantity` × `unitPrice` matches `total`. */
  isAmountVerified: boolean;
}

/** Returns the category that the most rows name. */
function findCategory(rows: ReceiptRow[]): ReceiptCategory | null {
  const categories = rows.flatMap(({ category }) => category ?? []);
  const candidates = [...new Set(categories)].map((category) => ({
    category,
    score: categories.filter((other) => other === category).length,
  }));
  return getUniqueValue(listBest(candidates).map(({ category }) => category));
}

/** Returns the fuel that is named in a row with `amount`, as on a prepaid receipt. */
function findFuelOfAmount(rows: ReceiptRow[], amount: number | null): ReceiptFuel | null {
  const amountRows = rows.filter(({ numbers }) => numbers.some(({ value }) => value === amount));
  return getUniqueValue(amountRows.flatMap(({ fuel }) => fuel ?? []));
}

function isTaxAmount(rows: ReceiptRow[], amount: number): boolean {
  const taxNumbers = rows.flatMap(({ amountLabel, numbers }) => (amountLabel === 'tax' ? numbers : []));
  return taxNumbers.some(({ value }) => toHundredths(value) === toHundredths(amount));
}

/** Returns the cost of the fuel: discounts, added tax and charging fees count, and shop items do not. */
function getFuelCost(
  { amount, fuel }: FuelLine,
  rows: ReceiptRow[],
  { total, hasDiscount }: ReceiptSummary,
): number | null {
  if (amount === null || total === null) return amount ?? total;
  if (total < amount) return hasDiscount ? total : amount;
  return fuel === 'electricity' || isTaxAmount(rows, total - amount) ? total : amount;
}

/** Reads the fields of an expense from the recognized `lines` of a receipt, which may be in any order. */
export function parseReceipt(lines: RecognizedLine[], context: ReceiptContext): ParsedReceipt {
  const rowTexts = joinRows(lines);
  const rows = parseRows(rowTexts);
  const printedCurrency = findPrintedCurrency(rows);
  const currency = printedCurrency ?? context.currency;
  const total = findTotal(rows, currency);
  const category = findCategory(rows);
  const hasDiscount = rows.some(
    ({ amountLabel, numbers }) => amountLabel === 'discount' && numbers.length > 0,
  );
  const summary = { currency, total, category, hasDiscount };
  const fuelLine = findFuelLine(rows, summary);
  const amount = fuelLine ? getFuelCost(fuelLine, rows, summary) : total;

  return {
    total: amount,
    currency: printedCurrency,
    date: findReceiptDate(rowTexts, context),
    category: fuelLine ? 'fuel' : category,
    fuel: fuelLine?.fuel ?? (category === 'fuel' ? findFuelOfAmount(rows, amount) : null),
    quantity: fuelLine?.quantity ?? null,
    quantityUnit: fuelLine?.quantityUnit ?? null,
    unitPrice: fuelLine?.unitPrice ?? null,
    isAmountVerified: amount !== null && amount === fuelLine?.amount,
  };
}
