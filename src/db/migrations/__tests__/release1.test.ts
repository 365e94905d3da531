import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { openInMemoryConnection } from '../../../../dev/fakes/openInMemoryConnection';
import { describeGarage } from '../../../../scripts/archive/describeGarage';
import { restoreBytes } from '../../../../testing/archives';
import { TODAY } from '../../../../testing/builders';
import { createTestServices, readTable } from '../../../../testing/seeds';
import { MIN_DATE } from '../../../domain/common/calendarDate';
import { startServices } from '../../../services/startServices';
import { listReferencedPaths } from '../../backup/fileReferences';
import { changeVehicleHistory } from '../../history/changeVehicleHistory';

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../../../../testing/release1', fileName));
}

const ARCHIVE_BYTES = readFixture('export.zip');
const STORED_FILES = Object.entries(unzipSync(Uint8Array.from(ARCHIVE_BYTES))).filter(([path]) =>
  path.includes('/'),
);
// Van has a Service expense without a service record, which gains one.
const EXPECTED_VEHICLES = JSON.parse(readFixture('expected.json')).vehicles.map((vehicle) =>
  vehicle.nickname === 'Van' ? { ...vehicle, serviceRecordCount: vehicle.serviceRecordCount + 1 } : vehicle,
);

async function upgradeDatabase() {
  const device = new FakeDevice();
  for (const [path, bytes] of STORED_FILES)
    await device.fileStore.writeBytes(device.fileStore.getDocumentUri(path), bytes);
  return startServices({
    ...device,
    openSqlConnection: () => openInMemoryConnection(readFixture('dashkeep.db')),
  });
}

async function restoreExport() {
  const services = await createTestServices();
  await restoreBytes(services, ARCHIVE_BYTES);
  return services;
}

describe.each([
  ['database', upgradeDatabase],
  ['export', restoreExport],
])('the %s of release 1', (_, openServices) => {
  it('gives the same figures', async () => {
    const { database } = await openServices();

    expect(await database.read(describeGarage)).toEqual({ vehicles: EXPECTED_VEHICLES });
  });

  it('gives the same figures after each history is recomputed', async () => {
    const { database } = await openServices();

    await database.write(async (sql) => {
      for (const { id: vehicleId } of EXPECTED_VEHICLES)
        await changeVehicleHistory(
          sql,
          { vehicleId, changeDate: MIN_DATE, today: TODAY },
          async () => undefined,
        );
    });

    expect(await database.read(describeGarage)).toEqual({ vehicles: EXPECTED_VEHICLES });
  });

  it('keeps every photo and sound', async () => {
    const { database, fileStore } = await openServices();

    const paths = await database.read(listReferencedPaths);
    const files = paths.map((path) => [
      path,
      Uint8Array.from(fileStore.files.get(fileStore.getDocumentUri(path))),
    ]);

    expect(Object.fromEntries(files)).toEqual(Object.fromEntries(STORED_FILES));
  });

  it.each([
    'settings',
    'soundSettings',
    'audioDevices',
    'checklistItems',
    'checklistRuns',
    'checklistRunItems',
  ])('keeps the rows of %s', async (table) => {
    const releasedConnection = await openInMemoryConnection(readFixture('dashkeep.db'));
    const releasedRows = await releasedConnection.selectRows(`SELECT * FROM ${table} ORDER BY rowid`);

    const rows = await readTable(await openServices(), table);

    expect(rows).toMatchObject(releasedRows.map(({ lastExportAt, ...row }) => row));
  });
});
