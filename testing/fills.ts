import type { Fill } from '../src/domain/fuel/fill';
import { TODAY } from './builders';

/** Returns a full tank of petrol for 60.00 EUR. */
export function buildFill(
  odometer: number | null,
  quantity: number | null,
  overrides: Partial<Fill> = {},
): Fill {
  return {
    id: String(odometer),
    date: TODAY,
    createdAt: `${TODAY}T12:00:00.000Z`,
    energyType: 'petrol',
    odometer,
    restartCount: 0,
    tripDistance: null,
    quantity,
    isFullTank: true,
    hasMissedFill: false,
    amountHundredths: 6000,
    currency: 'EUR',
    ...overrides,
  };
}

export function buildPartialFill(
  odometer: number | null,
  quantity: number | null,
  overrides: Partial<Fill> = {},
): Fill {
  return buildFill(odometer, quantity, { isFullTank: false, ...overrides });
}
