import { FakeDevice } from '../dev/fakes/FakeDevice';
import { replaceChecklistRun } from '../src/db/checklist/checklistRepository';
import { upsertReminder } from '../src/db/maintenance/reminderRepository';
import { updateSettings } from '../src/db/settings/settingsRepository';
import { getVehicle } from '../src/db/vehicles/vehicleRepository';
import type { Expense } from '../src/domain/expenses/expense';
import type { Reminder } from '../src/domain/maintenance/reminder';
import type { ServiceJob, ServiceVisit } from '../src/domain/maintenance/serviceRecord';
import type { Settings } from '../src/domain/settings/settings';
import type { Vehicle } from '../src/domain/vehicles/vehicle';
import { saveExpense } from '../src/services/expenses/expenseService';
import { saveServiceRecord } from '../src/services/maintenance/serviceRecordService';
import type { Services } from '../src/services/services';
import { startServices } from '../src/services/startServices';
import { addVehicle, dismissVehicleSetup } from '../src/services/vehicles/vehicleService';
import { buildExpense, buildRecord, buildReminder, buildVehicle } from './builders';

/** Services whose adapters are the fakes of one `FakeDevice`. */
export type TestServices = Services & FakeDevice;

/** Returns an install that is past onboarding, with metric units and EUR. */
export async function createTestServices(localDateTime?: string): Promise<TestServices> {
  const services = (await startServices(new FakeDevice(localDateTime))) as TestServices;
  await seedSettings(services, {
    hasCompletedOnboarding: true,
    distanceUnit: 'km',
    volumeUnit: 'liter',
    economyUnit: 'litersPer100Km',
    currency: 'EUR',
  });
  return services;
}

export function seedSettings({ database }: Services, changes: Partial<Settings>) {
  return database.write((sql) => updateSettings(sql, changes));
}

/** The vehicle becomes the active one, and its setup card is dismissed. */
export async function seedVehicle(services: Services, overrides: Partial<Vehicle> = {}) {
  const { id } = await addVehicle(services, buildVehicle(overrides));
  await dismissVehicleSetup(services, id);
  return services.database.read((sql) => getVehicle(sql, id));
}

export function seedExpense(services: Services, vehicle: Vehicle, overrides: Partial<Expense> = {}) {
  return saveExpense(
    services,
    buildExpense({
      id: services.generateId(),
      vehicleId: vehicle.id,
      energyType: null,
      createdAt: services.clock.getNow().toISOString(),
      ...overrides,
    }),
  );
}

export async function seedReminder(services: Services, vehicle: Vehicle, overrides: Partial<Reminder> = {}) {
  const reminder = buildReminder({ id: services.generateId(), vehicleId: vehicle.id, ...overrides });
  await services.database.write((sql) => upsertReminder(sql, reminder));
  return reminder;
}

export function seedChecklistRun({ database, generateId }: Services, vehicleId: string, finishedAt: string) {
  const items = [{ itemId: 'item-1', label: 'Tires', isChecked: true }];
  return database.write((sql) =>
    replaceChecklistRun(sql, { id: generateId(), vehicleId, startedAt: finishedAt, finishedAt, items }),
  );
}

export async function seedRecord(
  services: Services,
  vehicle: Vehicle,
  overrides: Partial<ServiceVisit & ServiceJob> = {},
) {
  const record = buildRecord({
    id: services.generateId(),
    vehicleId: vehicle.id,
    createdAt: services.clock.getNow().toISOString(),
    ...overrides,
  });
  await saveServiceRecord(services, record);
  return record;
}

/** Returns the stored rows of `table`, in insertion order. */
export function readTable({ database }: Services, table: string) {
  return database.read((sql) =>
    sql.selectRows<Record<string, unknown>>(`SELECT * FROM ${table} ORDER BY rowid`),
  );
}
