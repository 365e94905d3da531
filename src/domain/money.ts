import currencyTable from '../data/currencies.json';

/** An ISO 4217 code. */
export type CurrencyCode = string;

/** An amount in integer hundredths of `currency`, also for currencies without minor units. */
export interface Money {
  amountHundredths: number;
  currency: CurrencyCode;
}

export const MAX_AMOUNT = 1_000_000;

export const CURRENCIES: Record<CurrencyCode, { name: string; hasMinorUnit: boolean }> = currencyTable;

export function getCurrencyFractionDigits(currency: CurrencyCode): number {
  return CURRENCIES[currency]?.hasMinorUnit === false ? 0 : 2;
}

export function toHundredths(amount: number): number {
  return Math.round(amount * 100);
}
