export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const VOLUME_UNITS = ['liter', 'usGallon', 'ukGallon'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const ECONOMY_UNITS = ['litersPer100Km', 'kmPerLiter', 'usMpg', 'ukMpg'] as const;
export type EconomyUnit = (typeof ECONOMY_UNITS)[number];

export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { km: 'Kilometers', mi: 'Miles' };

export const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = {
  liter: 'Liters',
  usGallon: 'US gallons',
  ukGallon: 'UK gallons',
};

export const VOLUME_UNIT_SYMBOLS: Record<VolumeUnit, string> = {
  liter: 'L',
  usGallon: 'gal',
  ukGallon: 'gal',
};

export const ECONOMY_UNIT_LABELS: Record<EconomyUnit, string> = {
  litersPer100Km: 'L/100 km',
  kmPerLiter: 'km/L',
  usMpg: 'US mpg',
  ukMpg: 'UK mpg',
};

const KILOMETERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
const LITERS_PER_UNIT: Record<VolumeUnit, number> = { liter: 1, usGallon: 3.785411784, ukGallon: 4.54609 };

export function convertDistance(
  distance: number,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): number {
  return distance * (KILOMETERS_PER_UNIT[sourceUnit] / KILOMETERS_PER_UNIT[targetUnit]);
}

export function convertVolume(volume: number, sourceUnit: VolumeUnit, targetUnit: VolumeUnit): number {
  return volume * (LITERS_PER_UNIT[sourceUnit] / LITERS_PER_UNIT[targetUnit]);
}
