import { getCalendars, getLocales } from 'expo-localization';
import { CURRENCIES } from '../../domain/common/money';
import type { Region } from '../../domain/common/region';

/** A locale without a region has null or placeholder values; those default to the United States. */
export function getDeviceRegion(): Region {
  const [{ regionCode, currencyCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  return {
    countryCode: regionCode ?? 'US',
    currency: currencyCode && currencyCode in CURRENCIES ? currencyCode : 'USD',
    decimalSeparator: decimalSeparator ?? '.',
    groupSeparator: digitGroupingSeparator ?? ',',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}
