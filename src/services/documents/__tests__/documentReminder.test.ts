import { seedDocument } from '../../../../testing/documentSeeds';
import {
  createTestServices,
  readTable,
  seedReminder,
  seedVehicle,
  type TestServices,
} from '../../../../testing/seeds';
import { findDocument } from '../../../db/documents/documentRepository';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { reconcileNotifications } from '../../notifications/reconcileNotifications';
import { deleteVehicle } from '../../vehicles/vehicleService';
import { deleteDocument, editDocument } from '../documentService';

let services: TestServices;
let vehicle: Vehicle;

beforeEach(async () => {
  services = await createTestServices();
  services.notificationScheduler.setPermission('granted');
  vehicle = await seedVehicle(services);
});

function markRemindersDone() {
  return services.database.write((sql) => sql.runStatement('UPDATE reminders SET isDone = 1'));
}

async function listNotificationTitles() {
  await reconcileNotifications(services);
  return (await services.notificationScheduler.listScheduledNotifications()).map(({ title }) => title);
}

describe('the reminder', () => {
  it('is created from the title and the expiry date', async () => {
    const { reminderId } = await seedDocument(services, vehicle);

    expect(await readTable(services, 'reminders')).toMatchObject([
      { id: reminderId, vehicleId: vehicle.id, title: 'Policy', kind: 'date', dueDate: '2027-06-01' },
    ]);
  });

  it.each([
    ['insurance', 'insurance'],
    ['registration', 'tax'],
    ['inspection', 'service'],
  ] as const)('of the type %s counts its cost under %s', async (type, expenseCategory) => {
    const { id } = await seedDocument(services, vehicle, { type: 'other' });

    await editDocument(services, id, { type });

    expect(await readTable(services, 'reminders')).toMatchObject([{ documentType: type, expenseCategory }]);
  });

  it('is not created without an expiry date', async () => {
    await seedDocument(services, vehicle, { expiryDate: null });

    expect(await readTable(services, 'reminders')).toEqual([]);
  });

  it('is created when an expiry date is added later', async () => {
    const { id } = await seedDocument(services, vehicle, { expiryDate: null });

    await editDocument(services, id, { expiryDate: '2027-06-01' });

    const [{ reminderId }] = await readTable(services, 'documents');
    expect(await readTable(services, 'reminders')).toMatchObject([{ id: reminderId, dueDate: '2027-06-01' }]);
  });

  it('follows the title and the expiry date', async () => {
    const { id, reminderId } = await seedDocument(services, vehicle);

    await editDocument(services, id, { title: 'Green card', expiryDate: '2028-02-01' });

    expect(await readTable(services, 'reminders')).toMatchObject([
      { id: reminderId, title: 'Green card', dueDate: '2028-02-01' },
    ]);
  });

  it('is removed with the expiry date', async () => {
    const { id } = await seedDocument(services, vehicle);

    await editDocument(services, id, { expiryDate: null });

    expect(await readTable(services, 'reminders')).toEqual([]);
    expect(await readTable(services, 'documents')).toMatchObject([{ expiryDate: null, reminderId: null }]);
  });

  it('stays done when only the title changes', async () => {
    const { id } = await seedDocument(services, vehicle);
    await markRemindersDone();

    await editDocument(services, id, { title: 'Old policy' });

    expect(await readTable(services, 'reminders')).toMatchObject([{ title: 'Old policy', isDone: 1 }]);
  });

  it('is reopened by a new expiry date', async () => {
    const { id } = await seedDocument(services, vehicle);
    await markRemindersDone();

    await editDocument(services, id, { expiryDate: '2028-06-01' });

    expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate: '2028-06-01', isDone: 0 }]);
  });
});

describe('an open renewal of the same type', () => {
  const RENEWAL = {
    kind: 'date',
    dueDate: '2027-05-20',
    dueOdometer: null,
    repeatMonths: 12,
    documentType: 'insurance',
  } as const;

  it('is taken over with its notes', async () => {
    const { id } = await seedReminder(services, vehicle, { ...RENEWAL, notes: 'Compare quotes' });

    await seedDocument(services, vehicle);

    expect(await readTable(services, 'reminders')).toMatchObject([
      { id, title: 'Policy', dueDate: '2027-06-01', repeatMonths: null, notes: 'Compare quotes' },
    ]);
  });

  it('is taken over by a document for all vehicles', async () => {
    const { id } = await seedReminder(services, vehicle, RENEWAL);

    await seedDocument(services, vehicle, { vehicleId: null });

    expect(await readTable(services, 'reminders')).toMatchObject([{ id, vehicleId: null }]);
  });

  it.each([
    ['another type', {}, { type: 'inspection' }],
    ['the type Other', { documentType: 'other' }, { type: 'other' }],
    ['an earlier period', {}, { expiryDate: '2026-05-20' }],
  ] as const)('is not taken over by a document of %s', async (_description, reminderOverrides, overrides) => {
    const { id } = await seedReminder(services, vehicle, { ...RENEWAL, ...reminderOverrides });

    expect(await seedDocument(services, vehicle, overrides)).not.toMatchObject({ reminderId: id });
  });

  it('is not taken from another vehicle', async () => {
    const { id } = await seedReminder(services, await seedVehicle(services), RENEWAL);

    expect(await seedDocument(services, vehicle)).not.toMatchObject({ reminderId: id });
  });

  it('is not taken from another document', async () => {
    const { reminderId } = await seedDocument(services, vehicle);

    expect(await seedDocument(services, vehicle)).not.toMatchObject({ reminderId });
  });
});

describe('a document for all vehicles', () => {
  it('keeps its photo and its reminder when its former vehicle is deleted', async () => {
    const document = await seedDocument(services, vehicle);
    await editDocument(services, document.id, { vehicleId: null });

    await deleteVehicle(services, vehicle.id);

    expect(await services.database.read((sql) => findDocument(sql, document.id))).toEqual({
      ...document,
      vehicleId: null,
    });
  });

  it('gets no more notifications with a second vehicle', async () => {
    await seedDocument(services, vehicle, { vehicleId: null });
    const expectedCount = (await listNotificationTitles()).length;

    await seedVehicle(services);

    expect(await listNotificationTitles()).toHaveLength(expectedCount);
  });
});

describe.each([
  ['deleteDocument', (document) => deleteDocument(services, document.id)],
  ['deleteVehicle', (document) => deleteVehicle(services, document.vehicleId)],
])('%s', (_functionName, runDeletion) => {
  it('removes the reminder and its notifications', async () => {
    const document = await seedDocument(services, vehicle);
    expect(await listNotificationTitles()).toContain('Policy · Daily');

    await runDeletion(document);

    expect(await readTable(services, 'reminders')).toEqual([]);
    expect(await listNotificationTitles()).toEqual([]);
  });
});
