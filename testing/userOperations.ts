import fc from 'fast-check';
import { deleteReminderRow } from '../src/db/maintenance/reminderRepository';
import { updateVehicle } from '../src/db/vehicles/vehicleRepository';
import { addDays, toCalendarDate } from '../src/domain/common/calendarDate';
import { EXPENSE_CATEGORIES } from '../src/domain/expenses/expense';
import { addDocument, deleteDocument, editDocument } from '../src/services/documents/documentService';
import { deleteExpense } from '../src/services/expenses/expenseService';
import { snoozeReminder } from '../src/services/maintenance/reminderService';
import { deleteServiceRecord } from '../src/services/maintenance/serviceRecordService';
import { saveOdometerReading } from '../src/services/odometer/odometerService';
import { convertAllVehicles, deleteVehicle } from '../src/services/vehicles/vehicleService';
import { startRuntime } from '../src/store/runtime';
import { createDraftPhoto } from './documentSeeds';
import { flushPromises } from './flushPromises';
import { createTestServices, readTable, seedExpense, seedRecord, seedReminder, seedVehicle } from './seeds';

const TABLES = ['vehicles', 'expenses', 'serviceRecords', 'reminders', 'documents'];

/**
 * Each operation acts on one `row` of its `table`. After it succeeds it updates `ledger`, a model of the
 * spending that is independent of the database: costs by the id of their expense or service record.
 */
const OPERATIONS = {
  vehicles: {
    addVehicle: ({ services }) => seedVehicle(services),
    renameVehicle: ({ services, row, title }) =>
      services.database.write((sql) => updateVehicle(sql, row.id, { nickname: title })),
    toggleArchived: ({ services, row }) =>
      services.database.write((sql) =>
        updateVehicle(sql, row.id, { archivedAt: row.archivedAt ? null : row.createdAt }),
      ),
    convertUnit: ({ services, row }) => convertAllVehicles(services, row.odometerUnit === 'km' ? 'mi' : 'km'),
    updateOdometer: ({ services, row, distance }) =>
      saveOdometerReading(services, row.id, row.odometer + distance),
    addDateReminder: ({ services, row, title, date }) =>
      seedReminder(services, row, { title, dueDate: date }),
    addDistanceReminder: ({ services, row, distance }) =>
      seedReminder(services, row, { dueOdometer: row.odometer + 3 * distance, repeatDistance: 5000 }),
    addDocument: ({ services, row, documentDetails }) =>
      addDocument(services, { ...documentDetails, vehicleId: row.id }),
    addExpense: async ({ services, ledger, row, date, category, cost, distance }) => {
      const expense = await seedExpense(services, row, {
        ...cost,
        date,
        category,
        odometer: row.odometer + distance,
      });
      ledger.set(expense.serviceRecordId ?? expense.id, { ...cost, date, category, vehicleId: row.id });
    },
    deleteVehicle: async ({ services, ledger, row }) => {
      await deleteVehicle(services, row.id);
      for (const [id, entry] of ledger) if (entry.vehicleId === row.id) ledger.delete(id);
      await seedVehicle(services);
    },
  },
  expenses: {
    deleteExpense: async ({ services, ledger, row }) => {
      // The app deletes the cost of a service record only through its record.
      if (row.serviceRecordId) return;
      await deleteExpense(services, row.id);
      ledger.delete(row.id);
    },
  },
  serviceRecords: {
    editRecord: async ({ services, ledger, row, date, cost }) => {
      await seedRecord(services, { id: row.vehicleId }, { ...row, date, cost });
      ledger.set(row.id, { ...cost, date, category: 'service', vehicleId: row.vehicleId });
    },
    deleteRecord: async ({ services, ledger, row }) => {
      await deleteServiceRecord(services, row.id);
      ledger.delete(row.id);
    },
  },
  reminders: {
    markDone: async ({ services, ledger, row, title, date, cost, distance }) => {
      const record = await seedRecord(
        services,
        { id: row.vehicleId },
        { title, reminderId: row.id, date, cost },
      );
      ledger.set(record.id, { ...cost, date, category: 'service', vehicleId: row.vehicleId });
      if (distance % 3 > 0) return;
      await deleteServiceRecord(services, record.id);
      ledger.delete(record.id);
    },
    snoozeReminder: ({ services, row, date }) => snoozeReminder(services, row.id, date),
    deleteReminder: async ({ services, row, tables }) => {
      // The app deletes a document's reminder only through its document.
      if (tables.documents.some(({ reminderId }) => reminderId === row.id)) return;
      await services.database.write((sql) => deleteReminderRow(sql, row.id));
    },
  },
  documents: {
    replaceDocument: ({ services, row, documentDetails }) => editDocument(services, row.id, documentDetails),
    removeExpiry: ({ services, row, documentDetails }) =>
      editDocument(services, row.id, { title: documentDetails.title, expiryDate: null }),
    deleteDocument: ({ services, row }) => deleteDocument(services, row.id),
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    ...TABLES.flatMap((table) => Object.keys(OPERATIONS[table]).map((name) => ({ table, name }))),
  ),
  rowIndex: fc.nat(),
  title: fc.constantFrom('Oil', 'Tires', "O'Neill"),
  dayOffset: fc.integer({ min: -60, max: 90 }),
  distance: fc.integer({ min: 1, max: 900 }),
  category: fc.constantFrom(...EXPENSE_CATEGORIES),
  cost: fc.record({
    amountHundredths: fc.integer({ min: 1, max: 100_000_000 }),
    currency: fc.constantFrom('EUR', 'CHF', 'GBP'),
  }),
  /** The index of the operation's write statement that fails; most operations have fewer than 5. */
  failingWriteIndex: fc.noBias(fc.nat(15)),
  elapsedDays: fc.constantFrom(0, 0, 1, 9, 30, -2),
  restartsApp: fc.constantFrom(false, false, false, true),
});

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

async function readTables(services) {
  return Object.fromEntries(
    await Promise.all(
      [...TABLES, 'attachments'].map(async (table) => [table, await readTable(services, table)]),
    ),
  );
}

async function runOperation(services, ledger, step) {
  const tables = await readTables(services);
  const rows = tables[step.operation.table];
  if (rows.length === 0) return;

  const date = addDays(toCalendarDate(services.clock.getNow()), step.dayOffset);
  const attachments = [await createDraftPhoto(services)];
  const documentDetails = { title: step.title, type: 'insurance', expiryDate: date, attachments };

  let writeCount = 0;
  services.sqlFaults.failWhen(
    (statement) => !/^\s*SELECT/.test(statement) && writeCount++ === step.failingWriteIndex,
  );
  try {
    await OPERATIONS[step.operation.table][step.operation.name]({
      ...step,
      services,
      ledger,
      tables,
      date,
      documentDetails,
      row: rows[step.rowIndex % rows.length],
    });
  } catch (error) {
    if (!String(error).includes('Injected failure')) throw error;
  }
  services.sqlFaults.clearFault();
}

/** Runs `steps` in a started app that has one vehicle, and calls `checkInvariant` after each. */
export async function runSteps(steps, checkInvariant, initialReminderCount = 0) {
  const device = await createTestServices();
  device.notificationScheduler.setPermission('granted');
  const vehicle = await seedVehicle(device);
  for (let index = 0; index < initialReminderCount; index += 1) {
    await seedReminder(device, vehicle, { dueDate: addDays('2027-01-01', index * 5) });
  }

  const ledger = new Map();
  let runtime = await startRuntime(device);
  try {
    for (const step of steps) {
      await runOperation(runtime.services, ledger, step);
      await flushPromises();
      device.clock.advanceDays(step.elapsedDays);
      if (step.restartsApp) {
        await runtime.stopRuntime();
        runtime = await startRuntime(device);
      } else if (step.elapsedDays !== 0) {
        device.system.emitForeground();
      }
      await flushPromises();
      await checkInvariant({
        services: runtime.services,
        ledger,
        tables: await readTables(runtime.services),
      });
    }
  } finally {
    await runtime.stopRuntime();
  }
}
