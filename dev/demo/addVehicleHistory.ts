import { insertExpenses } from '../../src/db/expenses/expenseRepository';
import { upsertReminder } from '../../src/db/maintenance/reminderRepository';
import { addDays, toCalendarDate } from '../../src/domain/common/calendarDate';
import { toHundredths } from '../../src/domain/common/money';
import { EMPTY_EXPENSE_DETAILS, type Expense, type ExpenseCategory } from '../../src/domain/expenses/expense';
import { getMainEnergyType } from '../../src/domain/fuel/fuelType';
import { createReminder, getReminderKind, type ReminderDetails } from '../../src/domain/maintenance/reminder';
import type { ServiceVisit } from '../../src/domain/maintenance/serviceRecord';
import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import type { VehicleDetails } from '../../src/domain/vehicles/vehicleForm';
import { deleteDraftAttachments } from '../../src/services/attachments/draftAttachments';
import { createEmptyVisit, saveServiceRecord } from '../../src/services/maintenance/serviceRecordService';
import type { Services } from '../../src/services/services';
import { addVehicle } from '../../src/services/vehicles/vehicleService';
import { createPaperPhoto } from './createPaperPhoto';
import type { Paper } from './drawDocumentPhoto';

/** A vehicle's usage, relative to the current date and odometer. */
export interface VehicleProfile {
  details: VehicleDetails & { odometer: number };
  dailyDistance: number;
  fills: { intervalDays: number; quantityPer100: number; unitPrice: number };
  /** An expense with `intervalDays` also recurs before `ageDays`. */
  expenses: {
    category: ExpenseCategory;
    amount: number;
    currency?: string;
    note?: string;
    ageDays: number;
    intervalDays?: number;
  }[];
  /** A job completes the reminder of the same title, whose due point then follows the job. */
  records: {
    title: string;
    otherTitles?: string[];
    workshop?: string;
    cost: number;
    ageDays: number;
    odometer?: number;
    hasInvoice?: boolean;
  }[];
  reminders: (Partial<ReminderDetails> & {
    title: string;
    remainingDays?: number;
    remainingDistance?: number;
  })[];
}

type RelativeExpense = Partial<Expense> &
  Pick<Expense, 'category' | 'amountHundredths'> & { ageDays: number };

const HISTORY_DAYS = 730;

function listAges(firstAgeDays: number, intervalDays = HISTORY_DAYS): number[] {
  const count = Math.ceil((HISTORY_DAYS - firstAgeDays) / intervalDays);
  return Array.from({ length: count }, (_, index) => firstAgeDays + index * intervalDays);
}

/** Returns a deterministic factor within `amplitude` of 1. */
function getVariation(seed: number, amplitude: number): number {
  return 1 + (amplitude * (Math.sin(seed * 1.7 + 4) + Math.sin(seed / 58 - 1))) / 2;
}

function getOdometerAt({ details, dailyDistance }: VehicleProfile, ageDays: number): number {
  return Math.round(details.odometer - dailyDistance * (ageDays + Math.sin(ageDays)));
}

function listFills(profile: VehicleProfile): RelativeExpense[] {
  const { intervalDays, quantityPer100, unitPrice } = profile.fills;
  return listAges(0, intervalDays).map((ageDays) => {
    const odometer = getOdometerAt(profile, ageDays);
    const distance = odometer - getOdometerAt(profile, ageDays + intervalDays);
    const quantity = Math.round(distance * quantityPer100 * getVariation(ageDays, 0.09)) / 100;
    const amountHundredths = toHundredths(quantity * unitPrice * getVariation(ageDays + 90, 0.05));
    return {
      category: 'fuel',
      ageDays,
      odometer,
      amountHundredths,
      isFullTank: true,
      energyType: getMainEnergyType(profile.details),
      quantity,
    };
  });
}

function listOtherExpenses({ expenses }: VehicleProfile): RelativeExpense[] {
  return expenses.flatMap(({ amount, intervalDays, ...expense }) =>
    listAges(expense.ageDays, intervalDays).map((ageDays) => ({
      ...expense,
      ageDays,
      amountHundredths: toHundredths(amount),
    })),
  );
}

function createInvoice({ workshop, date, jobs, cost }: ServiceVisit): Paper {
  return {
    heading: workshop ?? 'Invoice',
    fields: {
      Date: date,
      Work: jobs[0]?.title ?? '',
      Total: ((cost?.amountHundredths ?? 0) / 100).toFixed(2),
    },
    paperColor: 0xfefce8,
    inkColor: 0x92400e,
  };
}

export async function addVehicleHistory(services: Services, profile: VehicleProfile): Promise<Vehicle> {
  const { clock, database, generateId } = services;
  const today = toCalendarDate(clock.getNow());
  const vehicle = await addVehicle(services, profile.details);
  const { id: vehicleId, currency, createdAt } = vehicle;

  const expenses = [...listOtherExpenses(profile), ...listFills(profile)].map(({ ageDays, ...expense }) => ({
    ...EMPTY_EXPENSE_DETAILS,
    id: generateId(),
    vehicleId,
    currency,
    createdAt,
    date: addDays(today, -ageDays),
    ...expense,
  }));
  const reminders = profile.reminders.map(({ remainingDays, remainingDistance, ...details }) => {
    const limits = {
      dueDate: remainingDays === undefined ? null : addDays(today, remainingDays),
      dueOdometer: remainingDistance === undefined ? null : profile.details.odometer + remainingDistance,
    };
    const defaults = {
      kind: getReminderKind(limits),
      repeatMonths: null,
      repeatDistance: null,
      repeatsFromDueDate: false,
      notes: null,
    };
    return createReminder(generateId(), vehicleId, { ...defaults, ...limits, ...details }, null);
  });

  await database.write(async (sql) => {
    await insertExpenses(sql, expenses);
    for (const reminder of reminders) await upsertReminder(sql, reminder);
  });
  for (const {
    title,
    otherTitles = [],
    workshop = null,
    cost,
    ageDays,
    odometer,
    hasInvoice,
  } of profile.records) {
    const visit: ServiceVisit = {
      ...createEmptyVisit(services, vehicleId, addDays(today, -ageDays)),
      jobs: [title, ...otherTitles].map((jobTitle) => ({
        title: jobTitle,
        reminderId: reminders.find((reminder) => reminder.title === jobTitle)?.id ?? null,
      })),
      workshop,
      odometer: odometer ?? getOdometerAt(profile, ageDays),
      cost: cost > 0 ? { amountHundredths: toHundredths(cost), currency } : null,
    };
    const attachments = hasInvoice ? [await createPaperPhoto(services, createInvoice(visit))] : [];
    await saveServiceRecord(services, visit, attachments);
    await deleteDraftAttachments(services, attachments);
  }
  return vehicle;
}
