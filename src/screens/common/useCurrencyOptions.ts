import { useMemo } from 'react';
import type { Option } from '../../components/option';
import { CURRENCIES, type CurrencyCode } from '../../domain/money';
import { useAppState } from '../../hooks/useAppState';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY'];

/** Returns every currency: the owner's own first, then common ones, then the rest alphabetically. */
export function useCurrencyOptions(): Option<CurrencyCode>[] {
  const ownCurrencies = useAppState(({ settings, vehicles }) => [
    settings.currency,
    ...vehicles.map(({ currency }) => currency),
  ]);
  return useMemo(() => {
    const currencies = new Set([...ownCurrencies, ...COMMON_CURRENCIES, ...Object.keys(CURRENCIES)]);
    return [...currencies].map((currency) => ({
      value: currency,
      label: currency,
      caption: CURRENCIES[currency]?.name,
    }));
  }, [ownCurrencies]);
}
