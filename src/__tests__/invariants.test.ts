import fc from 'fast-check';
import { runSteps, stepsArbitrary } from '../../testing/userOperations';
import { listMonthTotals } from '../db/expenses/expenseQueries';
import { countDaysBetween, toCalendarDate } from '../domain/common/calendarDate';

function assertAfterEachStep(checkInvariant, { numRuns = 25, initialReminderCount = 0 } = {}) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, checkInvariant, initialReminderCount)),
    { numRuns },
  );
}

function getTriggerTime(date, leadDays = 0) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day - leadDays, 9).getTime();
}

function listDueDateTimes({ dueDate, documentType, snoozeDate }) {
  const leadDayCounts = documentType === null ? [7, 0] : [30, 7, 0];
  const times = dueDate === null ? [] : leadDayCounts.map((leadDays) => getTriggerTime(dueDate, leadDays));
  if (snoozeDate === null) return times;
  const snoozeTime = getTriggerTime(snoozeDate);
  return [snoozeTime, ...times.filter((time) => time > snoozeTime)];
}

function isFollowUp({ id }) {
  return id.endsWith(':followUp');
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
          ({ id, reminderId }) =>
            reminderId === reminder.id &&
            id.endsWith(':estimate') &&
            reminder.dueOdometer >= vehicle.odometer,
        );
        return [...listDueDateTimes(reminder), ...estimates.map(({ triggerTime }) => triggerTime)]
          .filter(
            (triggerTime) => triggerTime > services.clock.getNow().getTime() && triggerTime < cutoffTime,
          )
          .map((triggerTime) => [triggerTime, reminder.id, `${reminder.title} · ${vehicle.nickname}`].join());
      });

      const actual = scheduled
        .filter((notification) => notification.triggerTime < cutoffTime && !isFollowUp(notification))
        .map(({ triggerTime, reminderId, title }) => [triggerTime, reminderId, title].join());

      expect(scheduled.length).toBeLessThanOrEqual(60);
      expect(actual.sort()).toEqual(expected.sort());
    }, options),
);

it('keeps one monthly series of follow-ups for each vehicle with an overdue reminder', () =>
  assertAfterEachStep(async ({ services, tables }) => {
    const scheduled = await services.notificationScheduler.listScheduledNotifications();
    const today = toCalendarDate(services.clock.getNow());

    for (const vehicle of tables.vehicles) {
      const reminders = tables.reminders.filter(({ vehicleId }) => vehicleId === vehicle.id);
      const openReminders = vehicle.archivedAt ? [] : reminders.filter(({ isDone }) => !isDone);
      const followUps = scheduled
        .filter(isFollowUp)
        .filter(({ reminderId }) => reminders.some(({ id }) => id === reminderId));
      const dates = followUps.map(({ triggerTime }) => toCalendarDate(new Date(triggerTime)));
      const intervals = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
      const hasOverdueReminder = openReminders.some(
        ({ dueDate, dueOdometer, snoozeDate }) =>
          snoozeDate === null &&
          ((dueDate ?? today) < today || (dueOdometer ?? Infinity) + 1 < vehicle.odometer),
      );

      expect(openReminders.map(({ id }) => id)).toEqual(
        expect.arrayContaining(followUps.map(({ reminderId }) => reminderId)),
      );
      // The shortest interval of one series is from day 7 to day 30.
      expect(Math.min(...intervals)).toBeGreaterThanOrEqual(23);
      if (hasOverdueReminder) expect(countDaysBetween(today, dates[0])).toBeLessThanOrEqual(31);
    }
  }));
