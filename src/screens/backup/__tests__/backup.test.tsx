import { act, fireEvent, screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { launchApp, openTab, pressButton, restartApp } from '../../../../testing/appDriver';
import {
  buildArchive,
  createServicesWithPhoto,
  readStoredData,
  restoreBytes,
  SNAPSHOT,
} from '../../../../testing/archives';
import { createTestServices } from '../../../../testing/seeds';

async function openSettings(services) {
  await launchApp(services);
  await pressButton('Settings');
  return services;
}

function pickArchive({ documentPicker }, bytes = buildArchive()) {
  documentPicker.nextFile = { name: 'dashkeep.zip', bytes };
  return pressButton('Restore from an export');
}

function expectActiveVehicle(nickname: string) {
  expect(screen.getByRole('button', { name: `Switch vehicle, ${nickname}` })).toBeOnTheScreen();
}

describe('export', () => {
  it('says that only an export includes the photos', async () => {
    await openSettings(await createServicesWithPhoto());

    expect(screen.getByText(/Only an export includes the photos/)).toBeOnTheScreen();
  });

  it('shows when the last export was made', async () => {
    await openSettings(await createServicesWithPhoto());

    await pressButton('Export all data, Never exported');
    await pressButton('Done');

    expect(screen.getByText('Last export: Today')).toBeOnTheScreen();
  });

  it('shares the same archive again', async () => {
    const { fileSharer } = await openSettings(await createServicesWithPhoto());
    await pressButton('Export all data');

    await pressButton('Share again');

    expect(fileSharer.sharedFiles).toEqual([fileSharer.sharedFiles[0], fileSharer.sharedFiles[0]]);
  });

  it('shows progress, and shares nothing after Cancel', async () => {
    const services = await openSettings(await createServicesWithPhoto());
    // The export waits for a timer after its first entry, and this press advances none.
    await act(async () => void fireEvent.press(screen.getByText('Export all data')));
    expect(screen.getByRole('progressbar', { name: 'Exporting your data' })).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(screen.getByText('Never exported')).toBeOnTheScreen();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it('names a full storage as the cause, and tries again', async () => {
    const { fileStore } = await openSettings(await createServicesWithPhoto());
    fileStore.setStorageFull(true);
    await pressButton('Export all data');
    expect(screen.getByText(/doesn’t have enough free storage/)).toBeOnTheScreen();
    fileStore.setStorageFull(false);

    await pressButton('Try again');

    expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
  });

  it('warns about documents without a photo', async () => {
    const { fileStore } = await openSettings(await createServicesWithPhoto());
    fileStore.files.clear();

    await pressButton('Export all data');

    expect(screen.getByText('1 document without a photo')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('shows the content, then replaces the data', async () => {
    await pickArchive(await openSettings(await createServicesWithPhoto()));
    expect(screen.getByText('131,905 km')).toBeOnTheScreen();

    await pressButton('Replace my data');

    expectActiveVehicle('Weekend');
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const services = await openSettings(await createServicesWithPhoto());
    const initialData = await readStoredData(services);
    await pickArchive(services);

    await pressButton('Cancel');

    expect(await readStoredData(services)).toEqual(initialData);
  });

  it('schedules the notifications of a new phone from Onboarding', async () => {
    const device = new FakeDevice();
    await launchApp(device);
    await pickArchive(device);

    await pressButton('Restore');

    expect(await device.notificationScheduler.listScheduledNotifications()).toContainEqual(
      expect.objectContaining({ reminderId: 'r1', body: 'Due today.' }),
    );
  });

  it('stays on Onboarding when the picker is cancelled', async () => {
    await launchApp(new FakeDevice());

    await pressButton('Restore from an export');

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  it('names the problem of a file, and accepts another', async () => {
    const device = new FakeDevice();
    await launchApp(device);
    await pickArchive(device, zipSync({}));
    expect(screen.getByText('This ZIP file isn’t a Dashkeep export.')).toBeOnTheScreen();
    device.documentPicker.nextFile.bytes = buildArchive();

    await pressButton('Choose a file');

    expect(screen.getByText('Restore this export?')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const device = new FakeDevice();
    await launchApp(device);
    await pickArchive(device);
    device.sqlFaults.failWrites();

    await pressButton('Restore');

    expect(screen.getByText('Couldn’t restore')).toBeOnTheScreen();
  });

  it('starts and shows every tab with values that no form accepts', async () => {
    const extremeValues = {
      odometer: 1e308,
      year: -5,
      currency: 'ZZZ',
      date: '0001-01-01',
      dueDate: '9999-12-31',
      expiryDate: '9999-12-31',
      createdAt: 'invalid',
      finishedAt: 'invalid',
      builtinId: 'unknown',
    };
    const records = JSON.parse(JSON.stringify(SNAPSHOT), (key, value) => extremeValues[key] ?? value);
    const device = new FakeDevice();
    await launchApp(device);
    await pickArchive(device, buildArchive({ records }));
    await pressButton('Restore');

    await restartApp(device);

    for (const tabName of ['Maintenance', 'Expenses', 'Documents', 'Dashboard']) {
      await openTab(tabName);
      expectActiveVehicle('Weekend');
    }
  });
});

describe('database error screen', () => {
  async function launchWithUnreadableDatabase() {
    const device = new FakeDevice();
    const databaseUri = device.fileStore.getDocumentUri('SQLite/dashkeep.db');
    await device.fileStore.writeBytes(databaseUri, Uint8Array.of(1));
    device.sqlFaults.failWhen(() => device.fileStore.files.has(databaseUri));
    await launchApp(device);
    return { device, databaseUri };
  }

  it('restores an archive and opens the Dashboard', async () => {
    const { device } = await launchWithUnreadableDatabase();
    await pickArchive(device);

    await pressButton('Replace my data');

    expectActiveVehicle('Weekend');
  });

  it('keeps the unreadable database when the archive is truncated', async () => {
    const { device, databaseUri } = await launchWithUnreadableDatabase();

    await pickArchive(device, buildArchive().slice(0, -100));

    expect(screen.getByText(/This file is incomplete/)).toBeOnTheScreen();
    expect([...device.fileStore.files.keys()]).toEqual([databaseUri]);
  });

  it('shares the raw files', async () => {
    const { device } = await launchWithUnreadableDatabase();

    await pressButton('Share the raw files');

    expect(device.fileSharer.sharedFiles[0].uri).toMatch(/dashkeep-raw-files-2027-01-08\.zip$/);
  });
});

describe('delete all data', () => {
  async function openDeleteDialog() {
    const services = await createTestServices();
    await restoreBytes(services, buildArchive());
    services.notificationScheduler.setPermission('granted');
    await openSettings(services);
    await pressButton('Delete all data');
    return services;
  }

  it('names what it deletes, and returns to Onboarding', async () => {
    await openDeleteDialog();
    expect(
      screen.getByText(/1 vehicle, 1 reminder, 1 service record, 1 expense, 1 document/),
    ).toBeOnTheScreen();

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeOnTheScreen();
  });

  it('removes scheduled and delivered notifications', async () => {
    const { notificationScheduler } = await openDeleteDialog();
    notificationScheduler.deliveredCount = 1;
    expect(await notificationScheduler.listScheduledNotifications()).not.toEqual([]);

    await pressButton('Delete everything');

    expect(await notificationScheduler.listScheduledNotifications()).toEqual([]);
    expect(notificationScheduler.deliveredCount).toBe(0);
  });

  it('exports instead when asked to export first', async () => {
    const services = await openDeleteDialog();

    await pressButton('Export first');

    expect(services.fileSharer.sharedFiles).toHaveLength(1);
    expect((await readStoredData(services)).rows.vehicles).toHaveLength(1);
  });
});
