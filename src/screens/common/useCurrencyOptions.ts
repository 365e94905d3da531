import type { Option } from '../../components/option';
import { listRecentCurrencies } from '../../db/expenses/expenseQueries';
import { CURRENCIES, type CurrencyCode } from '../../domain/common/money';
import { useAppState } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY'];

/** Returns every currency: the owner's own, recently used and common ones, then the rest alphabetically. */
export function useCurrencyOptions(): Option<CurrencyCode>[] {
  const ownCurrencies = useAppState(({ settings, vehicles }) => [
    settings.currency,
    ...vehicles.map(({ currency }) => currency),
  ]);
  const query = useQuery(listRecentCurrencies);
  const recentCurrencies = query.status === 'loaded' ? query.data : [];
  const currencies = new Set([
    ...ownCurrencies,
    ...recentCurrencies,
    ...COMMON_CURRENCIES,
    ...Object.keys(CURRENCIES),
  ]);
  return [...currencies].map((currency) => ({
    value: currency,
    label: currency,
    caption: CURRENCIES[currency]?.name,
  }));
}
