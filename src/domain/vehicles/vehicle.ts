import type { Timestamp } from '../common/calendarDate';
import type { CurrencyCode } from '../common/money';
import type { DistanceUnit } from '../common/units';
import type { FuelType } from '../fuel/fuelType';

export const BODY_TYPES = ['sedan', 'hatchback', 'wagon', 'suv', 'pickup', 'van', 'motorcycle'] as const;
export type BodyType = (typeof BODY_TYPES)[number];

export const BODY_TYPE_LABELS: Record<BodyType, string> = {
  sedan: 'Sedan',
  hatchback: 'Hatchback',
  wagon: 'Wagon',
  suv: 'SUV',
  pickup: 'Pickup',
  van: 'Van',
  motorcycle: 'Motorcycle',
};

export const VEHICLE_COLORS = ['amber', 'blue', 'red', 'green', 'silver', 'white', 'black'] as const;
export type VehicleColor = (typeof VEHICLE_COLORS)[number];

export interface Vehicle {
  id: string;
  nickname: string;
  vin: string | null;
  make: string | null;
  model: string | null;
  year: number | null;
  plate: string | null;
  color: VehicleColor;
  bodyType: BodyType;
  fuelType: FuelType;
  /** The current reading, which is derived from the history. Null when the history has no reading. */
  odometer: number | null;
  /** The unit of every distance that is stored for this vehicle. */
  odometerUnit: DistanceUnit;
  currency: CurrencyCode;
  createdAt: Timestamp;
  archivedAt: Timestamp | null;
  /** When the owner closed the Dashboard's setup card. */
  setupDismissedAt: Timestamp | null;
  /** The import that created this vehicle. */
  importBatchId: string | null;
}

/** Returns `2019 Honda Civic`, or an empty string when no part is known. */
export function formatVehicleModel({ year, make, model }: Pick<Vehicle, 'year' | 'make' | 'model'>): string {
  return [year, make, model].filter(Boolean).join(' ');
}

export function isUnarchived(vehicle: Vehicle): boolean {
  return vehicle.archivedAt === null;
}

/** Returns the selected vehicle, or the first one when the selection was archived or deleted. */
export function findActiveVehicle(vehicles: Vehicle[], activeVehicleId: string | null): Vehicle | null {
  const candidates = vehicles.filter(isUnarchived);
  return candidates.find(({ id }) => id === activeVehicleId) ?? candidates[0] ?? null;
}
