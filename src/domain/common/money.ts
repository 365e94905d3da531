import currencyTable from '../../data/currencies.json';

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

/** Rounds half up. `toFixed` removes the binary error that would round 1.005 down. */
export function toHundredths(amount: number): number {
  return Math.round(Number((amount * 100).toFixed(6)));
}

/** Sums the `amounts` that are in `currency` and ignores the others. */
export function sumCurrency(amounts: Money[], currency: CurrencyCode): Money {
  const matchingAmounts = amounts.filter((money) => money.currency === currency);
  return {
    amountHundredths: matchingAmounts.reduce((sum, money) => sum + money.amountHundredths, 0),
    currency,
  };
}

/** Returns one total for each currency in `amounts`: `primaryCurrency` first, then alphabetically. */
export function sumByCurrency(amounts: Money[], primaryCurrency: CurrencyCode): Money[] {
  const currencies = new Set([primaryCurrency, ...amounts.map(({ currency }) => currency).sort()]);
  return [...currencies]
    .map((currency) => sumCurrency(amounts, currency))
    .filter((total) => total.amountHundredths > 0);
}
