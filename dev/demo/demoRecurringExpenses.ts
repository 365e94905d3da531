import { addDays, addMonths } from '../../src/domain/common/calendarDate';
import { toHundredths } from '../../src/domain/common/money';
import type { Expense } from '../../src/domain/expenses/expense';
import type { RepeatInterval } from '../../src/domain/recurring/recurringExpense';
import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import { saveExpense } from '../../src/services/expenses/expenseService';
import { getToday, type Services } from '../../src/services/services';
import type { DatasetName } from './loadDataset';

interface SeriesProfile extends Pick<Expense, 'category' | 'note'> {
  amount: number;
  interval: RepeatInterval;
  ageMonths: number;
  durationMonths?: number;
}

const DAYS_UNTIL_NEXT_PAYMENT = 7;

const SERIES_PROFILES: Record<DatasetName, SeriesProfile[]> = {
  typical: [
    { category: 'parking', note: 'Garage rent', amount: 45, interval: 'monthly', ageMonths: 24 },
    {
      category: 'insurance',
      note: 'Roadside cover',
      amount: 22.5,
      interval: 'quarterly',
      ageMonths: 11,
      durationMonths: 21,
    },
    {
      category: 'wash',
      note: 'Wash pass',
      amount: 19.9,
      interval: 'monthly',
      ageMonths: 10,
      durationMonths: 3,
    },
  ],
  extreme: [
    {
      category: 'loan',
      note: 'Lease with maintenance, tires and replacement vehicle, contract 2024/118-B',
      amount: 999_999,
      interval: 'monthly',
      ageMonths: 3,
      durationMonths: 48,
    },
  ],
};

export async function addDemoRecurringExpenses(
  services: Services,
  vehicle: Vehicle,
  datasetName: DatasetName,
): Promise<void> {
  for (const { amount, interval, ageMonths, durationMonths, ...details } of SERIES_PROFILES[datasetName]) {
    const date = addMonths(addDays(getToday(services), DAYS_UNTIL_NEXT_PAYMENT), -ageMonths);
    const repeat = { interval, endDate: durationMonths ? addMonths(date, durationMonths) : null };
    const cost = { amountHundredths: toHundredths(amount), currency: vehicle.currency };
    await saveExpense(services, { ...details, ...cost, vehicleId: vehicle.id, date }, [], repeat);
  }
}
