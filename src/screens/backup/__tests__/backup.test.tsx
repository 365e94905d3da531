import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { launchApp, openTab, pressButton, restartApp } from '../../../../testing/appDriver';
import {
  buildArchive,
  createServicesWithPhoto,
  readStoredData,
  SNAPSHOT,
} from '../../../../testing/archives';
import {
  expectActiveVehicle,
  openSettings,
  pickArchive,
  startTaskWithoutTimers,
} from '../../../../testing/backupDriver';
import { seedSettings } from '../../../../testing/seeds';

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

  it('shows progress', async () => {
    await openSettings(await createServicesWithPhoto());

    await startTaskWithoutTimers('Export all data');

    expect(screen.getByRole('progressbar', { name: 'Exporting your data' })).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const { fileSharer } = await openSettings(await createServicesWithPhoto());
    await startTaskWithoutTimers('Export all data');

    await pressButton('Cancel');

    expect(fileSharer.sharedFiles).toEqual([]);
  });

  async function exportWithFullStorage() {
    const services = await openSettings(await createServicesWithPhoto());
    services.fileStore.setStorageFull(true);
    await pressButton('Export all data');
    return services;
  }

  it('names a full storage as the cause', async () => {
    await exportWithFullStorage();

    expect(screen.getByText(/doesn’t have enough free storage/)).toBeOnTheScreen();
  });

  it('succeeds on Try again after storage was freed', async () => {
    const { fileStore } = await exportWithFullStorage();
    fileStore.setStorageFull(false);

    await pressButton('Try again');

    expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
  });

  it('offers an export without photos when the photos exceed the limits', async () => {
    const { fileStore } = await openSettings(await createServicesWithPhoto());
    fileStore.findFileSize = async (uri) => (fileStore.files.has(uri) ? 5e9 : null);
    await pressButton('Export all data');

    await pressButton('Export without photos');

    expect(screen.getByText('Photos and PDFs aren’t included')).toBeOnTheScreen();
  });

  it('warns about missing photos', async () => {
    const { fileStore } = await openSettings(await createServicesWithPhoto());
    fileStore.files.clear();

    await pressButton('Export all data');

    expect(screen.getByText('1 missing photo')).toBeOnTheScreen();
  });
});

describe('the count of unexported photos', () => {
  it('is shown in Settings before the first export', async () => {
    await openSettings(await createServicesWithPhoto());

    expect(screen.getByText('1 photo not exported yet')).toBeOnTheScreen();
  });

  it('is shown in Documents for a photo that is newer than the last export', async () => {
    const services = await createServicesWithPhoto();
    await seedSettings(services, { lastExportAt: '2026-01-01T12:00:00.000Z' });
    await launchApp(services);

    await openTab('Documents');

    expect(screen.getByText('1 photo added since your last export')).toBeOnTheScreen();
  });

  it('disappears after an export', async () => {
    await openSettings(await createServicesWithPhoto());

    await pressButton('Export all data');
    await pressButton('Done');

    expect(screen.queryByText(/^1 photo/)).toBeNull();
  });
});

describe('restore', () => {
  it('shows the content before it asks for confirmation', async () => {
    await pickArchive(await openSettings(await createServicesWithPhoto()));

    expect(screen.getByText('131,905 km')).toBeOnTheScreen();
  });

  it('shows progress after the confirmation', async () => {
    await pickArchive(await openSettings(await createServicesWithPhoto()));

    await startTaskWithoutTimers('Replace my data');

    expect(screen.getByRole('progressbar', { name: 'Restoring your data' })).toBeOnTheScreen();
  });

  it('returns to Settings when it is cancelled after the confirmation', async () => {
    await pickArchive(await openSettings(await createServicesWithPhoto()));
    await startTaskWithoutTimers('Replace my data');

    await pressButton('Cancel');

    expect(screen.getByText('Never exported')).toBeOnTheScreen();
  });

  it('replaces the data', async () => {
    await pickArchive(await openSettings(await createServicesWithPhoto()));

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

  it('names the problem of a file', async () => {
    const device = new FakeDevice();
    await launchApp(device);

    await pickArchive(device, zipSync({}));

    expect(screen.getByText('This ZIP file isn’t a Dashkeep export.')).toBeOnTheScreen();
  });

  it('accepts another file after a refused one', async () => {
    const device = new FakeDevice();
    await launchApp(device);
    await pickArchive(device, zipSync({}));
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
