import { MAX_AMOUNT } from '../../src/domain/common/money';
import { BODY_TYPES, VEHICLE_COLORS } from '../../src/domain/vehicles/vehicle';
import type { VehicleProfile } from './addVehicleHistory';

const VEHICLE_COUNT = 10;
/** 80 characters, the maximum of a name. */
export const LONGEST_TITLE =
  'Replace the timing belt, water pump, tensioner and both auxiliary belts together';

/** Ten vehicles whose names, readings and amounts are at their limits, in three currencies. */
export const EXTREME_PROFILES = Array.from({ length: VEHICLE_COUNT }, (_, index): VehicleProfile => ({
  details: {
    nickname: `Grandmother’s long-wheelbase camper van for summer holidays and festival trips ${index}`,
    vin: null,
    make: 'Mercedes-Benz',
    model: 'Sprinter 519 CDI Extra Long Super High Roof',
    year: 2018,
    plate: 'ABCD-EFGH 123456',
    color: VEHICLE_COLORS[index % VEHICLE_COLORS.length] ?? 'amber',
    bodyType: BODY_TYPES[index % BODY_TYPES.length] ?? 'sedan',
    fuelType: 'diesel',
    odometer: 9_000_000,
    odometerUnit: 'km',
    currency: 'EUR',
  },
  dailyDistance: 120,
  fills: { intervalDays: 28, quantityPer100: 12, unitPrice: 1900 },
  expenses: ['EUR', 'CHF', 'JPY'].map((currency) => ({
    category: 'other',
    amount: MAX_AMOUNT,
    currency,
    note: LONGEST_TITLE,
    ageDays: 0,
    intervalDays: 100,
  })),
  // The title differs from the reminders' titles, so that they stay overdue.
  records: [{ title: LONGEST_TITLE.toUpperCase(), cost: MAX_AMOUNT, ageDays: 3 }],
  reminders: [
    { title: LONGEST_TITLE, remainingDistance: -123_456, repeatDistance: 500_000 },
    { title: LONGEST_TITLE, remainingDays: -400, repeatMonths: 12 },
    { title: LONGEST_TITLE, remainingDays: 3000, remainingDistance: 999_999 },
  ],
}));
