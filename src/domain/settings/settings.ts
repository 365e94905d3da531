import type { Timestamp } from '../common/calendarDate';
import type { CurrencyCode } from '../common/money';
import type { Region } from '../common/region';
import type { DistanceUnit, EconomyUnit, VolumeUnit } from '../common/units';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface UnitSettings {
  /** The default `odometerUnit` of new vehicles. */
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  economyUnit: EconomyUnit;
}

export interface Settings extends UnitSettings {
  /** The default currency of new vehicles. */
  currency: CurrencyCode;
  theme: ThemePreference;
  areNotificationsEnabled: boolean;
  hasCompletedOnboarding: boolean;
  activeVehicleId: string | null;
  lastExportAt: Timestamp | null;
}

const METRIC_UNITS: UnitSettings = { distanceUnit: 'km', volumeUnit: 'liter', economyUnit: 'litersPer100Km' };
const KM_PER_LITER_UNITS: UnitSettings = { ...METRIC_UNITS, economyUnit: 'kmPerLiter' };

const UNITS_BY_COUNTRY_CODE: Record<string, UnitSettings> = {
  US: { distanceUnit: 'mi', volumeUnit: 'usGallon', economyUnit: 'usMpg' },
  GB: { distanceUnit: 'mi', volumeUnit: 'liter', economyUnit: 'ukMpg' },
  BR: KM_PER_LITER_UNITS,
  DK: KM_PER_LITER_UNITS,
  IN: KM_PER_LITER_UNITS,
  JP: KM_PER_LITER_UNITS,
  KR: KM_PER_LITER_UNITS,
  MX: KM_PER_LITER_UNITS,
};

export function getDefaultSettings(region: Region): Settings {
  return {
    ...(UNITS_BY_COUNTRY_CODE[region.countryCode] ?? METRIC_UNITS),
    currency: region.currency,
    theme: 'dark',
    areNotificationsEnabled: true,
    hasCompletedOnboarding: false,
    activeVehicleId: null,
    lastExportAt: null,
  };
}
