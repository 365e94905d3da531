import type { Region } from '../src/domain/common/region';
import { EMPTY_EXPENSE_DETAILS, type Expense } from '../src/domain/expenses/expense';
import { getReminderKind, type Reminder } from '../src/domain/maintenance/reminder';
import type { ServiceJob, ServiceVisit } from '../src/domain/maintenance/serviceRecord';
import type { Vehicle } from '../src/domain/vehicles/vehicle';

/** The date of a `FakeDevice` that is created without an argument. */
export const TODAY = '2027-01-08';

export const US_REGION: Region = {
  countryCode: 'US',
  currency: 'USD',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: false,
};
export const GERMAN_REGION: Region = {
  countryCode: 'DE',
  currency: 'EUR',
  decimalSeparator: ',',
  groupSeparator: '.',
  uses24HourClock: true,
};

const CREATED_AT = '2027-01-08T12:00:00.000Z';

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'vehicle-1',
    nickname: 'Daily',
    vin: null,
    make: 'Honda',
    model: 'Civic',
    year: 2019,
    plate: null,
    color: 'amber',
    bodyType: 'sedan',
    fuelType: 'petrol',
    odometer: 44_000,
    odometerUnit: 'km',
    currency: 'EUR',
    createdAt: CREATED_AT,
    archivedAt: null,
    setupDismissedAt: null,
    importBatchId: null,
    ...overrides,
  };
}

/** `kind` follows from the limits. Without any limit, the reminder is due on 2027-06-01. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const dueOdometer = overrides.dueOdometer ?? null;
  const dueDate = overrides.dueDate ?? (dueOdometer === null ? '2027-06-01' : null);
  return {
    id: 'reminder-1',
    vehicleId: 'vehicle-1',
    title: 'Oil and filter',
    repeatMonths: null,
    repeatDistance: null,
    repeatsFromDueDate: false,
    recurrenceStartDate: null,
    notes: null,
    isDone: false,
    expenseCategory: 'service',
    documentType: null,
    dueEntryDate: TODAY,
    snoozeDate: null,
    ...overrides,
    kind: getReminderKind({ dueDate, dueOdometer }),
    dueDate,
    dueOdometer,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    ...EMPTY_EXPENSE_DETAILS,
    id: 'expense-1',
    vehicleId: 'vehicle-1',
    date: TODAY,
    category: 'fuel',
    energyType: (overrides.category ?? 'fuel') === 'fuel' ? 'petrol' : null,
    amountHundredths: 4000,
    currency: 'EUR',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** `title` and `reminderId` describe its only job, unless `jobs` is given. */
export function buildRecord({
  title = 'Brake pads',
  reminderId = null,
  ...overrides
}: Partial<ServiceVisit & ServiceJob> = {}): ServiceVisit {
  return {
    id: 'record-1',
    vehicleId: 'vehicle-1',
    jobs: [{ title, reminderId }],
    date: TODAY,
    odometer: null,
    isOdometerConfirmed: false,
    category: 'service',
    workshop: null,
    notes: null,
    importBatchId: null,
    createdAt: CREATED_AT,
    cost: null,
    ...overrides,
  };
}
