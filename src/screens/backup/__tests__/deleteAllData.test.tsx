import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/appDriver';
import { buildArchive, readStoredData, restoreBytes } from '../../../../testing/archives';
import { openSettings, startTaskWithoutTimers } from '../../../../testing/backupDriver';
import { createTestServices } from '../../../../testing/seeds';

describe('delete all data', () => {
  async function openDeleteDialog() {
    const services = await createTestServices();
    await restoreBytes(services, buildArchive());
    services.notificationScheduler.setPermission('granted');
    await openSettings(services);
    await pressButton('Delete all data');
    return services;
  }

  it('names what it deletes', async () => {
    await openDeleteDialog();

    expect(
      screen.getByText(/1 vehicle, 1 reminder, 1 service record, 1 expense, 1 document/),
    ).toBeOnTheScreen();
  });

  it('shows progress', async () => {
    await openDeleteDialog();

    await startTaskWithoutTimers('Delete everything');

    expect(screen.getByRole('progressbar', { name: 'Deleting your data' })).toBeOnTheScreen();
  });

  it('returns to Onboarding', async () => {
    await openDeleteDialog();

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { sqlFaults } = await openDeleteDialog();
    sqlFaults.failWrites();

    await pressButton('Delete everything');

    expect(screen.getByText('Couldn’t delete your data')).toBeOnTheScreen();
  });

  it('cancels scheduled notifications', async () => {
    const { notificationScheduler } = await openDeleteDialog();
    expect(await notificationScheduler.listScheduledNotifications()).not.toEqual([]);

    await pressButton('Delete everything');

    expect(await notificationScheduler.listScheduledNotifications()).toEqual([]);
  });

  it('dismisses delivered notifications', async () => {
    const { notificationScheduler } = await openDeleteDialog();
    notificationScheduler.deliveredCount = 1;

    await pressButton('Delete everything');

    expect(notificationScheduler.deliveredCount).toBe(0);
  });

  it('exports when asked to export first', async () => {
    const { fileSharer } = await openDeleteDialog();

    await pressButton('Export first');

    expect(fileSharer.sharedFiles).toHaveLength(1);
  });

  it('deletes nothing when asked to export first', async () => {
    const services = await openDeleteDialog();

    await pressButton('Export first');

    expect((await readStoredData(services)).rows.vehicles).toHaveLength(1);
  });
});
