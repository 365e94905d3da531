import { screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton } from '../../../../testing/appDriver';
import { seedDocument } from '../../../../testing/documentSeeds';
import {
  createTestServices,
  readTable,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { toCalendarDate } from '../../../domain/common/calendarDate';
import { saveOdometerReading } from '../../../services/odometer/odometerService';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  services.notificationScheduler.setPermission('granted');
  vehicle = await seedVehicle(services);
});

async function openReminder() {
  await launchApp(services);
  await pressButton(/^Next reminder,/);
}

async function markDone(cost = '') {
  await pressButton('Mark done');
  await fillField('Total cost', cost);
  await pressButton('Mark done');
}

it('opens an earlier job', async () => {
  const { id: reminderId } = await seedReminder(services, vehicle, { repeatMonths: 12 });
  await seedRecord(services, vehicle, {
    reminderId,
    date: '2026-04-04',
    odometer: 35_000,
    workshop: 'Northside',
  });
  await openReminder();

  await pressButton('Apr 4, 2026, 35,000 km · Northside');

  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('35000');
});

it('follows an updated odometer', async () => {
  await seedReminder(services, vehicle, { dueOdometer: 45_000 });
  await openReminder();

  await pressButton('Update odometer');
  await fillField('Odometer', '44600');
  await pressButton('Save reading');

  expect(screen.getByLabelText(/^Due soon, 400 km left/)).toBeOnTheScreen();
});

it('leaves one record after Mark done, Reopen and Mark done', async () => {
  await seedReminder(services, vehicle);
  await openReminder();
  await markDone('50');

  await pressButton('Reopen');
  await pressButton('Delete record and reopen');
  await markDone('50');

  expect(await readTable(services, 'serviceRecords')).toHaveLength(1);
  expect(await readTable(services, 'expenses')).toMatchObject([{ amountHundredths: 5000 }]);
});

it('saves the restored date when Mark done is undone while the reminder form is open', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-20', repeatMonths: 12 });
  await openReminder();
  await markDone();
  await pressButton('Edit reminder');

  await pressButton('Undo');
  await pressButton('Save reminder');

  expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate: '2027-01-20' }]);
});

it('keeps the reminder of a policy due when the renewal form is closed', async () => {
  await seedDocument(services, vehicle, { expiryDate: '2027-01-20' });
  await openReminder();
  await markDone();

  await pressButton('Enter new expiry date');
  await pressButton('Close');

  expect(screen.getByLabelText(/^Due soon, 12 days left/)).toBeOnTheScreen();
});

it('logs a job for a reminder of all vehicles on the vehicle that it was opened from', async () => {
  await seedReminder(services, vehicle, { vehicleId: null });
  await openReminder();

  await markDone('30');

  expect(screen.getByText('All vehicles')).toBeOnTheScreen();
  expect(await readTable(services, 'expenses')).toMatchObject([{ vehicleId: vehicle.id }]);
});

async function listNotificationDates() {
  const notifications = await services.notificationScheduler.listScheduledNotifications();
  return notifications.map(({ triggerTime }) => toCalendarDate(new Date(triggerTime))).sort();
}

it('restores the due point and the notifications when the record is deleted', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-20', repeatMonths: 12 });
  await openReminder();
  await markDone();

  await pressButton('Today');
  await pressButton('Delete');
  await pressButton('Delete record');

  expect(screen.getByLabelText(/^Due soon, 12 days left/)).toBeOnTheScreen();
  expect((await listNotificationDates()).slice(0, 2)).toEqual(['2027-01-13', '2027-01-20']);
});

it('moves the next notification with Remind me later', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-20' });
  await openReminder();

  await pressButton('Remind me later');
  await pressButton('In a week');

  expect((await listNotificationDates())[0]).toBe('2027-01-15');
});

describe('a distance reminder after an odometer restart', () => {
  beforeEach(async () => {
    await seedReminder(services, vehicle, { dueDate: null, dueOdometer: 45_000, repeatDistance: 10_000 });
    services.clock.advanceDays(1);
    await saveOdometerReading(services, vehicle.id, 120, true);
  });

  it('asks for a review on its page', async () => {
    await openReminder();

    expect(screen.getByText('Check the due reading')).toBeOnTheScreen();
  });

  it('is corrected from its card', async () => {
    await launchApp(services);
    await openTab('Maintenance');

    await pressButton('Edit');
    await fillField('Due odometer', '1120');
    await pressButton('Save reminder');

    expect(screen.getByText('1,000 km left')).toBeOnTheScreen();
    expect(screen.queryByText('Check the due reading')).toBeNull();
  });
});
