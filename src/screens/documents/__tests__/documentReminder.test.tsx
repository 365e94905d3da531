import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pickDate, pressButton, runInApp } from '../../../../testing/appDriver';
import { seedDocument } from '../../../../testing/documentSeeds';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { findDocument } from '../../../db/documents/documentRepository';
import type { VehicleDocument } from '../../../domain/documents/document';

let services: TestServices;
let document: VehicleDocument;

beforeEach(async () => {
  services = await createTestServices();
  document = await seedDocument(services, await seedVehicle(services), { expiryDate: '2027-01-20' });
  await launchApp(services);
});

async function markNextReminderDone() {
  await pressButton('Mark done');
  await pressButton('Mark done');
}

it('opens the document from its reminder', async () => {
  await openTab('Maintenance');

  await pressButton(/^Policy, Due soon/);
  await pressButton('Open document');

  expect(screen.getByLabelText('Photo of Policy')).toBeOnTheScreen();
});

it('opens the document from its notification', async () => {
  await runInApp(() => services.notificationScheduler.emitTap(document.reminderId));
  await pressButton('Open document');

  expect(screen.getByLabelText('Photo of Policy')).toBeOnTheScreen();
});

it('suggests the same date next year after the reminder is marked done', async () => {
  await markNextReminderDone();

  await pressButton('Enter new expiry date');

  expect(screen.getByLabelText('New expiry date, Jan 20, 2028')).toBeOnTheScreen();
});

it('moves the document and its reminder to the new expiry date', async () => {
  await markNextReminderDone();

  await pressButton('Enter new expiry date');
  await pickDate(services, 'New expiry date', '2027-07-20');
  await pressButton('Save document');

  expect(screen.getByLabelText('1 document, Valid to Jul 20')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Next reminder, Policy, Upcoming.*Jul 20$/)).toBeOnTheScreen();
});

it('can undo the completion after the offer is declined', async () => {
  await markNextReminderDone();
  await pressButton('Not now');

  await pressButton('Undo');

  expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate: '2027-01-20', isDone: 0 }]);
  expect(await services.database.read((sql) => findDocument(sql, document.id))).toEqual(document);
});

it('offers no Undo while the new expiry date is entered', async () => {
  await markNextReminderDone();

  await pressButton('Enter new expiry date');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
