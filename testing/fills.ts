import { createFormatter } from '../src/domain/common/formatter';
import type { VolumeUnit } from '../src/domain/common/units';
import {
  createBlankFields,
  type ExpenseFields,
  type FieldContext,
} from '../src/domain/expenses/expenseFields';
import type { Fill } from '../src/domain/fuel/fill';
import { buildVehicle, TODAY, US_REGION } from './builders';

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

/** Returns the fields of a petrol fill for 40 EUR. */
export function buildExpenseFields(overrides: Partial<ExpenseFields> = {}): ExpenseFields {
  const blankFields = createBlankFields(buildVehicle(), {
    date: TODAY,
    category: 'fuel',
    energyType: 'petrol',
  });
  return { ...blankFields, amount: '40', ...overrides };
}

export function buildFieldContext(volumeUnit: VolumeUnit = 'liter', region = US_REGION): FieldContext {
  return { region, volumeUnit, formatter: createFormatter(region, TODAY) };
}
