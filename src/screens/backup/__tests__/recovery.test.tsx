import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../testing/appDriver';
import { buildArchive, restoreBytes } from '../../../../testing/archives';
import { expectActiveVehicle, openSettings, pickArchive } from '../../../../testing/backupDriver';
import { createFileDatabaseDevice } from '../../../../testing/createFileDatabaseDevice';
import { selectValue } from '../../../db/rows';
import { startServices } from '../../../services/startServices';

const DAMAGE_MESSAGE = /^Dashkeep’s database is damaged/;

/** Returns a device with the vehicle Weekend, in whose database file the root page of `tableName` is zeroed. */
async function createDamagedDevice(tableName) {
  const device = createFileDatabaseDevice();
  const services = await startServices(device);
  await restoreBytes(services, buildArchive());
  const rootPage = await services.database.read((sql) =>
    selectValue(sql, 'SELECT rootpage FROM sqlite_schema WHERE name = ?', [tableName]),
  );
  await services.database.close();
  device.zeroPage(rootPage);
  return device;
}

async function openDamagedSettings() {
  return openSettings(await createDamagedDevice('dashboardWidgets'));
}

async function openErrorScreen() {
  const device = await createDamagedDevice('settings');
  await launchApp(device);
  return device;
}

describe('a damaged database is named', () => {
  async function launchWithDamagedWrites() {
    const device = new FakeDevice();
    await launchApp(device);
    device.sqlFaults.failWhen((statement) => statement === 'COMMIT', 'database disk image is malformed');
  }

  it('when the launch fails', async () => {
    await openErrorScreen();

    expect(screen.getByText('Your database is damaged')).toBeOnTheScreen();
  });

  it('when a list cannot be loaded', async () => {
    await launchApp(await createDamagedDevice('documents'));

    await openTab('Documents');

    expect(screen.getByText(DAMAGE_MESSAGE)).toBeOnTheScreen();
  });

  it('when a form cannot be saved', async () => {
    await launchWithDamagedWrites();
    await pressButton('Add your first vehicle');
    await fillField('Nickname', 'Daily');

    await pressButton('Save vehicle');

    expect(screen.getByRole('alert', { name: 'Couldn’t save' })).toHaveTextContent(/database is damaged/);
  });

  it('when an action outside a form fails', async () => {
    await launchWithDamagedWrites();

    await pressButton('Skip');

    expect(screen.getByText(DAMAGE_MESSAGE)).toBeOnTheScreen();
  });

  it('when an export fails', async () => {
    await openSettings(await createDamagedDevice('vinDecodes'));

    await pressButton('Export all data');

    expect(screen.getByText(DAMAGE_MESSAGE)).toBeOnTheScreen();
  });

  it('in Settings after a failed read', async () => {
    await openDamagedSettings();

    expect(screen.getByText('Your database is damaged')).toBeOnTheScreen();
  });
});

describe.each([
  ['Settings with a damaged database', openDamagedSettings],
  ['the database error screen', openErrorScreen],
])('%s', (_name, openScreen) => {
  it('restores an export', async () => {
    await pickArchive(await openScreen());

    await pressButton('Replace my data');

    expectActiveVehicle('Weekend');
  });

  it('keeps every file when the export is truncated', async () => {
    const device = await openScreen();
    const initialUris = [...device.fileStore.files.keys()];

    await pickArchive(device, buildArchive().slice(0, -100));

    expect([...device.fileStore.files.keys()]).toEqual(initialUris);
  });

  it('deletes all data', async () => {
    await openScreen();
    await pressButton('Delete all data');

    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeOnTheScreen();
  });

  it('shares the raw files', async () => {
    const { fileSharer } = await openScreen();

    await pressButton('Share the raw files');

    expect(fileSharer.sharedFiles[0].uri).toMatch(/dashkeep-raw-files-2027-01-08\.zip$/);
  });
});

describe('the photo of a lost database', () => {
  async function launchTwiceAfterLoss() {
    const device = new FakeDevice();
    await device.fileStore.writeBytes(device.fileStore.getDocumentUri('photos/lost.jpg'), Uint8Array.of(7));
    await launchApp(device);
    await restartApp(device);
    return device;
  }

  async function openRecoveredPhoto() {
    const device = await launchTwiceAfterLoss();
    await pressButton('Skip');
    await openTab('Documents');
    await pressButton('Review');
    await pressButton('Photo 1');
    return device;
  }

  it('is announced on Onboarding', async () => {
    await launchTwiceAfterLoss();

    expect(screen.getByText('1 recovered photo')).toBeOnTheScreen();
  });

  it('is announced in Settings', async () => {
    await launchTwiceAfterLoss();
    await pressButton('Skip');

    await pressButton('Settings');

    expect(screen.getByText('1 recovered photo')).toBeOnTheScreen();
  });

  it('can be shared', async () => {
    const { fileSharer } = await openRecoveredPhoto();

    await pressButton('Share');

    expect(fileSharer.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg', bytes: Uint8Array.of(7) }]);
  });

  it('can be added again as a document', async () => {
    await openRecoveredPhoto();
    await pressButton('Add as a document');
    await pressControl('radio', 'Insurance');

    await pressButton('Save document');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Insurance/ })).toBeOnTheScreen();
  });

  it('stays when the document form is closed', async () => {
    await openRecoveredPhoto();
    await pressButton('Add as a document');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openRecoveredPhoto();
    await pressButton('Delete');

    await pressButton('Delete 1 photo');

    expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
  });
});
