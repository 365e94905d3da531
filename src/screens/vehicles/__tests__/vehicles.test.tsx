import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { fillField, launchApp, pressButton, pressControl, restartApp } from '../../../../testing/appDriver';
import { exportBytes } from '../../../../testing/archives';
import { pickArchive } from '../../../../testing/backupDriver';
import { buildVehicle } from '../../../../testing/builders';
import { createDraftPhoto, seedDocument, SEEDED_PHOTO_BYTES } from '../../../../testing/documentSeeds';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';
import { openVehiclePage, selectVehicleOption } from '../../../../testing/vehicleDriver';
import { addVehicle } from '../../../services/vehicles/vehicleService';
import { Photo } from '../../attachments/Photo';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

describe('the switcher', () => {
  it('keeps the selected vehicle after a restart', async () => {
    await seedVehicle(services, { nickname: 'Van' });
    await launchApp(services);

    await pressButton('Switch vehicle, Van');
    await pressControl('radio', 'Daily');
    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Switch vehicle, Daily' })).toBeOnTheScreen();
  });

  it('shows the overdue count of each vehicle', async () => {
    await seedReminder(services, vehicle, { dueDate: '2027-01-01' });
    await seedVehicle(services, { nickname: 'Van' });
    await launchApp(services);

    await pressButton('Switch vehicle, Van');

    expect(screen.getByRole('radio', { name: /^Daily.*1 overdue$/ })).toBeOnTheScreen();
  });
});

it('saves an expense from the page of an inactive vehicle to that vehicle', async () => {
  await seedVehicle(services, { nickname: 'Van' });
  await launchApp(services);
  for (const name of ['Switch vehicle, Van', 'Manage vehicles', 'Daily', 'Expenses', 'Add expense'])
    await pressButton(name);

  await fillField('Amount', '12');
  await pressButton('Save expense');

  expect(await readTable(services, 'expenses')).toMatchObject([{ vehicleId: vehicle.id }]);
});

it('shows the photo of an exported vehicle in the restore preview', async () => {
  await addVehicle(services, buildVehicle(), [await createDraftPhoto(services)]);
  const archiveBytes = await exportBytes(services);
  const newDevice = new FakeDevice();
  await launchApp(newDevice);

  await pickArchive(newDevice, archiveBytes);

  const { uri } = screen.UNSAFE_getByType(Photo).props.source;
  expect(newDevice.fileStore.files.get(uri)).toEqual(SEEDED_PHOTO_BYTES);
});

describe('Good to know', () => {
  it('shows a suggested fact after it is saved', async () => {
    await openVehiclePage(services);

    await pressButton('Add tire pressure');
    await fillField('Tire pressure', '2.3 bar');
    await pressButton('Save details');

    expect(screen.getByText('2.3 bar')).toBeOnTheScreen();
  });

  it('stores a fact with a custom label', async () => {
    await openVehiclePage(services);

    await pressButton('Edit Good to know');
    await pressButton('Add your own');
    await fillField('Name', 'Paint code');
    await fillField('Value', 'B-593M');
    await pressButton('Save details');

    expect(await readTable(services, 'vehicleFacts')).toMatchObject([
      { label: 'Paint code', value: 'B-593M' },
    ]);
  });
});

describe('deleting', () => {
  it('shows the counts first', async () => {
    await seedReminder(services, vehicle);
    await seedRecord(services, vehicle, { cost: { amountHundredths: 100, currency: 'EUR' } });
    await seedExpense(services, vehicle);
    await openVehiclePage(services);

    await selectVehicleOption('Delete vehicle');

    expect(screen.getByText(/1 reminder, 1 service record, 2 expenses and 0 documents/)).toBeOnTheScreen();
  });

  it('returns to the empty Dashboard after the only vehicle', async () => {
    await openVehiclePage(services);

    await selectVehicleOption('Delete vehicle');
    await pressButton('Delete vehicle');

    expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
  });
});

it('offers the service report when a vehicle is archived', async () => {
  await openVehiclePage(services);

  await selectVehicleOption('Archive vehicle');
  await pressButton('Archive and open report');

  expect(screen.getByRole('heading', { name: 'Service report' })).toBeOnTheScreen();
});

describe('an archived vehicle', () => {
  beforeEach(async () => {
    services.notificationScheduler.setPermission('granted');
    await seedReminder(services, vehicle, { title: 'Coolant' });
    await seedRecord(services, vehicle, { title: 'Timing belt' });
    await seedExpense(services, vehicle, { category: 'parking', note: 'Airport' });
    await seedDocument(services, vehicle, { title: 'Policy' });
    await openVehiclePage(services);
    await selectVehicleOption('Archive vehicle');
    await pressButton('Archive');
  });

  it.each([
    ['Reminders', /Coolant/],
    ['Service history', /Timing belt/],
    ['Expenses', /Airport/],
    ['Documents', /Policy/],
  ])('shows its %s without being restored', async (rowName, expectedName) => {
    await pressButton(rowName);

    expect(screen.getAllByRole('button', { name: expectedName })[0]).toBeOnTheScreen();
  });

  it('can be found from the Dashboard when it is the only vehicle', async () => {
    await pressButton('Back');

    await pressButton('See 1 archived vehicle');

    expect(screen.getByRole('button', { name: /^Daily.*Archived$/ })).toBeOnTheScreen();
  });

  it('has no notifications', async () => {
    expect(await services.notificationScheduler.listScheduledNotifications()).toEqual([]);
  });

  it('has notifications again after it is restored', async () => {
    await selectVehicleOption('Restore vehicle');

    expect(await services.notificationScheduler.listScheduledNotifications()).not.toEqual([]);
  });
});
