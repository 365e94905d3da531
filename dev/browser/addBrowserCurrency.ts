import type { Region } from '../../src/domain/common/region';

const CURRENCIES_BY_COUNTRY_CODE: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  US: 'USD',
};

/** A browser reports no currency, so the preview derives one for a few countries and uses EUR elsewhere. */
export function addBrowserCurrency(region: Region): Region {
  return { ...region, currency: CURRENCIES_BY_COUNTRY_CODE[region.countryCode] ?? 'EUR' };
}
