import { getLocales } from 'expo-localization';
import { GERMAN_REGION } from '../../../../testing/builders';
import { getDeviceRegion } from '../deviceRegion';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: true }],
}));

it('reads the region of the preferred locale', () => {
  getLocales.mockReturnValue([
    { regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',', digitGroupingSeparator: '.' },
  ]);

  expect(getDeviceRegion()).toEqual(GERMAN_REGION);
});

it.each([null, 'XXX'])('defaults the currency code %s to USD', (currencyCode) => {
  getLocales.mockReturnValue([{ currencyCode }]);

  expect(getDeviceRegion().currency).toBe('USD');
});
