import { TODAY } from '../../../../testing/builders';
import { createTestServices, seedExpense, seedRecord, seedVehicle } from '../../../../testing/seeds';
import { findPreviousRange } from '../../../domain/expenses/reportPeriod';
import {
  findPercentChange,
  getMonthlyAverage,
  summarizeSpending,
} from '../../../domain/expenses/spendingSummary';
import { findPeriodSpending } from '../periodSpendingQuery';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

async function seedAmounts(amountsByDate, currency = 'EUR') {
  for (const [date, amount] of Object.entries(amountsByDate))
    await seedExpense(services, vehicle, {
      date,
      category: 'insurance',
      amountHundredths: amount * 100,
      currency,
    });
}

async function readFigures(period) {
  const { monthTotals, firstEntryDate, previous } = await services.database.read((sql) =>
    findPeriodSpending(sql, vehicle, period, TODAY),
  );
  const { total } = summarizeSpending(monthTotals, 'EUR', period, TODAY);
  return {
    monthlyAverage: getMonthlyAverage(total, period, firstEntryDate, TODAY).amountHundredths / 100,
    percentChange: previous && findPercentChange(total, previous.totals),
  };
}

describe('the monthly average', () => {
  it.each([
    ['sixMonths', 100],
    ['twelveMonths', 50],
    ['thisYear', 600],
    ['lastYear', 50],
    ['allTime', 92.31],
  ])('of 600 in January 2026 and 600 in January 2027 is, for %s, %d', async (period, expected) => {
    await seedAmounts({ '2026-01-05': 600, '2027-01-05': 600 });

    expect((await readFigures(period)).monthlyAverage).toBe(expected);
  });

  it('starts at the vehicle’s own first entry', async () => {
    await seedExpense(services, await seedVehicle(services), { date: '2020-01-01' });
    await seedAmounts({ '2026-12-20': 100 });

    expect((await readFigures('twelveMonths')).monthlyAverage).toBe(50);
  });

  it('starts at a first entry that has no cost', async () => {
    await seedRecord(services, vehicle, { date: '2026-10-20', cost: null });
    await seedAmounts({ '2027-01-05': 100 });

    expect((await readFigures('twelveMonths')).monthlyAverage).toBe(25);
  });
});

describe('the change from the previous period', () => {
  it.each([
    ['sixMonths', TODAY, '2026-02-01', '2026-07-08'],
    ['sixMonths', '2027-02-28', '2026-03-01', '2026-08-31'],
    ['twelveMonths', TODAY, '2025-02-01', '2026-01-08'],
    ['thisYear', TODAY, '2026-01-01', '2026-01-08'],
    ['lastYear', TODAY, '2025-01-01', '2025-12-31'],
  ])('compares %s on %s with %s to %s', (period, today, startDate, endDate) => {
    expect(findPreviousRange(period, today)).toEqual({ startDate, endDate });
  });

  it('counts the previous period only up to the same day', async () => {
    await seedAmounts({ '2026-02-10': 100, '2026-07-08': 100, '2026-07-09': 900, '2026-09-01': 150 });

    expect((await readFigures('sixMonths')).percentChange).toBe(-25);
  });

  it('is absent when the history starts after the first month of the previous period', async () => {
    await seedAmounts({ '2026-07-01': 10, '2026-09-01': 150 });

    expect((await readFigures('sixMonths')).percentChange).toBeNull();
  });

  it('does not compare different currencies', async () => {
    await seedAmounts({ '2026-02-10': 100 }, 'CHF');
    await seedAmounts({ '2026-09-01': 150 });

    expect((await readFigures('sixMonths')).percentChange).toBeNull();
  });
});
