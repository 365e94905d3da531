import { insertExpenses } from '../../src/db/expenses/expenseRepository';
import { addDays } from '../../src/domain/common/calendarDate';
import { toHundredths } from '../../src/domain/common/money';
import { EMPTY_EXPENSE_DETAILS, type Expense } from '../../src/domain/expenses/expense';
import { getToday, type Services } from '../../src/services/services';
import { addVehicleHistory } from './addVehicleHistory';

const CHARGE_COUNT = 180;
const CHARGE_INTERVAL_DAYS = 4;

/** Adds a plug-in hybrid with two years of petrol fills and charges. Every fifth charge is free. */
export async function addPluginHybrid(services: Services): Promise<void> {
  const vehicle = await addVehicleHistory(services, {
    details: {
      nickname: 'Commuter',
      vin: null,
      make: 'Volvo',
      model: 'V60',
      year: 2022,
      plate: null,
      color: 'green',
      bodyType: 'wagon',
      fuelType: 'pluginHybrid',
      odometer: 52_300,
      odometerUnit: 'km',
      currency: 'EUR',
    },
    dailyDistance: 36,
    fills: { intervalDays: 32, quantityPer100: 3, unitPrice: 1.74 },
    expenses: [],
    records: [],
    reminders: [],
  });

  const charges = Array.from({ length: CHARGE_COUNT }, (_, index): Expense => {
    const quantity = 12 + (index % 4) * 1.5;
    return {
      ...EMPTY_EXPENSE_DETAILS,
      id: services.generateId(),
      vehicleId: vehicle.id,
      date: addDays(getToday(services), -1 - index * CHARGE_INTERVAL_DAYS),
      category: 'fuel',
      energyType: 'electricity',
      quantity,
      amountHundredths: index % 5 === 1 ? 0 : toHundredths(quantity * (0.3 + Math.sin(index / 9) / 40)),
      currency: vehicle.currency,
      createdAt: vehicle.createdAt,
    };
  });
  await services.database.write((sql) => insertExpenses(sql, charges));
}
