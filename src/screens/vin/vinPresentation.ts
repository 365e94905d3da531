import { Platform, type TextInputProps } from 'react-native';
import { formatVehicleModel } from '../../domain/vehicles/vehicle';
import type { VinDecode } from '../../domain/vin/decodeVin';
import { normalizeVin, VIN_LENGTH } from '../../domain/vin/vinFormat';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';

export const VIN_LOCATION_HINT =
  'Find it on the driver’s door frame, at the base of the windshield or on your registration.';

export const VIN_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  // Both types give Latin letters whatever the phone's language. Android's also has a row of digits.
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  // At larger sizes the field shows only a part of the VIN.
  maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE,
} satisfies TextInputProps;

/** Returns `12/17`. Spaces and dashes do not count. */
export function formatCharacterCount(input: string): string {
  return `${normalizeVin(input).length}/${VIN_LENGTH}`;
}

/** Returns `2003 Honda Accord`, without the unknown parts. */
export function formatDecodedVehicle({ manufacturer, model, modelYear }: VinDecode): string {
  return manufacturer
    ? formatVehicleModel({ year: modelYear, make: manufacturer, model })
    : 'Manufacturer unknown';
}
