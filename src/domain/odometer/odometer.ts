import { countDaysBetween, type CalendarDate } from '../common/calendarDate';
import { convertDistance } from '../common/units';
import type { Vehicle } from '../vehicles/vehicle';

/** The `odometer` of a vehicle whose owner has entered no reading. */
export const UNKNOWN_ODOMETER = 0;
export const MAX_ODOMETER = 9_999_999;
export const MAX_PLAUSIBLE_KM_PER_DAY = 2000;

export interface OdometerReading {
  date: CalendarDate;
  odometer: number;
}

/** Returns whether `reading` exceeds the vehicle's by more than can be driven since `lastReadingDate`. */
export function isImplausibleJump(
  vehicle: Pick<Vehicle, 'odometer' | 'odometerUnit'>,
  lastReadingDate: CalendarDate,
  reading: OdometerReading,
): boolean {
  const dayCount = Math.max(1, countDaysBetween(lastReadingDate, reading.date));
  const distanceKm = convertDistance(reading.odometer - vehicle.odometer, vehicle.odometerUnit, 'km');
  return distanceKm > MAX_PLAUSIBLE_KM_PER_DAY * dayCount;
}
