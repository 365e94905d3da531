import fc from 'fast-check';
import { runSteps, stepsArbitrary } from '../../testing/userOperations';
import { listMonthTotals } from '../db/expenses/expenseQueries';

function assertAfterEachStep(checkInvariant, { numRuns = 25, initialReminderCount = 0 } = {}) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, checkInvariant, initialReminderCount)),
    { numRuns },
  );
}

function listDueDateTimes({ dueDate }) {
  if (dueDate === null) return [];
  const [year, month, day] = dueDate.split('-').map(Number);
  return [day - 7, day].map((dayOfMonth) => new Date(year, month - 1, dayOfMonth, 9).getTime());
}

it('leaves no orphan row', () =>
  assertAfterEachStep(async ({ services: { database, fileStore }, tables }) => {
    const orphanDocuments = tables.documents.filter(({ expiryDate, reminderId }) => {
      const dueDate = tables.reminders.find(({ id }) => id === reminderId)?.dueDate ?? null;
      return dueDate !== expiryDate;
    });
    const orphanAttachments = tables.attachments.filter(
      ({ filePath }) => !fileStore.files.has(fileStore.getDocumentUri(filePath)),
    );
    const foreignKeyViolations = await database.read((sql) => sql.selectRows('PRAGMA foreign_key_check'));

    expect([...orphanDocuments, ...orphanAttachments, ...foreignKeyViolations]).toEqual([]);
  }));

it('keeps the totals equal to a plain recomputation', () =>
  assertAfterEachStep(async ({ services, ledger, tables }) => {
    const expectedTotals = {};
    for (const { vehicleId, date, category, currency, amountHundredths } of ledger.values()) {
      const key = [vehicleId, date.slice(0, 7), category, currency].join();
      expectedTotals[key] = (expectedTotals[key] ?? 0) + amountHundredths;
    }

    const totals = {};
    for (const { id: vehicleId } of tables.vehicles) {
      const rows = await services.database.read((sql) =>
        listMonthTotals(sql, { vehicleId }, { startDate: '2000-01-01', endDate: '2099-12-31' }),
      );
      for (const row of rows)
        totals[[vehicleId, row.month, row.category, row.currency].join()] = row.amountHundredths;
    }

    expect(totals).toEqual(expectedTotals);
  }));

it.each([
  { initialReminderCount: 0, numRuns: 25 },
  { initialReminderCount: 200, numRuns: 6 },
])(
  'keeps the notifications synchronized with the reminders, starting from $initialReminderCount',
  (options) =>
    assertAfterEachStep(async ({ services, tables }) => {
      const scheduled = await services.notificationScheduler.listScheduledNotifications();
      // A full schedule ends at an arbitrary one of the notifications that share its last trigger time.
      const cutoffTime = scheduled.length === 60 ? scheduled.at(-1).triggerTime : Infinity;
      const expected = tables.reminders.flatMap((reminder) => {
        const vehicle = tables.vehicles.find(({ id }) => id === reminder.vehicleId);
        if (reminder.isDone || vehicle.archivedAt) return [];
        // The forecast's own tests cover the dates of estimates; here they must belong to an open distance reminder.
        const estimates = scheduled.filter(
          ({ reminderId, body }) =>
            reminderId === reminder.id &&
            body.includes('estimated') &&
            reminder.dueOdometer >= vehicle.odometer,
        );
        return [...listDueDateTimes(reminder), ...estimates.map(({ triggerTime }) => triggerTime)]
          .filter(
            (triggerTime) => triggerTime > services.clock.getNow().getTime() && triggerTime < cutoffTime,
          )
          .map((triggerTime) => [triggerTime, reminder.id, `${reminder.title} · ${vehicle.nickname}`].join());
      });

      const actual = scheduled
        .filter(({ triggerTime }) => triggerTime < cutoffTime)
        .map(({ triggerTime, reminderId, title }) => [triggerTime, reminderId, title].join());

      expect(scheduled.length).toBeLessThanOrEqual(60);
      expect(actual.sort()).toEqual(expected.sort());
    }, options),
);
