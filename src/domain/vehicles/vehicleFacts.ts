import type { Vehicle } from './vehicle';

/** One row of a vehicle's "Good to know" list. */
export interface VehicleFact {
  label: string;
  value: string;
}

export const MAX_FACT_COUNT = 30;

export interface FactSuggestion {
  label: string;
  exampleValue: string;
}

/** Omits the suggestions for parts that the vehicle does not have. */
export function listFactSuggestions({
  bodyType,
  fuelType,
}: Pick<Vehicle, 'bodyType' | 'fuelType'>): FactSuggestion[] {
  return [
    ...(fuelType === 'electric' ? [] : [{ label: 'Engine oil', exampleValue: '0W-20, 3.5 L' }]),
    { label: 'Tire pressure', exampleValue: '2.3 bar or 33 psi' },
    ...(bodyType === 'motorcycle' ? [] : [{ label: 'Wiper size', exampleValue: '650 / 450 mm' }]),
    { label: 'Policy number', exampleValue: 'AB-1234567' },
    { label: 'Roadside phone', exampleValue: '800 555 0100' },
  ];
}
