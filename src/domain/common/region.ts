import type { CurrencyCode } from './money';

/** The device's regional preferences. */
export interface Region {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  currency: CurrencyCode;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
}
