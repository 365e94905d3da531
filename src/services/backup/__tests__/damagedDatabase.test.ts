import { unzipSync } from 'fflate';
import {
  buildArchive,
  readSnapshot,
  restoreBytes,
  seedPhoto,
  SNAPSHOT,
  stageBytes,
  UNUSED_MONITOR,
} from '../../../../testing/archives';
import { createFileDatabaseDevice } from '../../../../testing/createFileDatabaseDevice';
import { readTable, seedVehicle } from '../../../../testing/seeds';
import { isDamageError } from '../../../db/databaseDamage';
import { selectValue } from '../../../db/rows';
import { listRecoveredPaths, listStoredPaths } from '../../common/storedFiles';
import { startServices } from '../../startServices';
import { deleteAllData } from '../deleteAllData';
import { restoreArchive } from '../restoreArchive';
import { shareRawFiles } from '../shareRawFiles';

const ARCHIVE_BYTES = buildArchive();

let intactFiles;
let pageNumbers;
let expensesRootPage;

// The file has schema, table, index, overflow and free pages.
beforeAll(async () => {
  const services = await startServices(createFileDatabaseDevice());
  const expenses = Array.from({ length: 180 }, (_, index) => ({
    ...SNAPSHOT.expenses[0],
    id: `e${index}`,
    note: 'x'.repeat(index === 0 ? 10_000 : 400),
  }));
  await restoreBytes(services, buildArchive({ records: { ...SNAPSHOT, expenses } }));
  await seedPhoto(services, await seedVehicle(services), 'photos/unexported.jpg', Uint8Array.of(1));
  await services.database.write((sql) => sql.runStatement('DELETE FROM expenses WHERE rowid > 100'));
  pageNumbers = Array.from(
    { length: await readValue(services, 'PRAGMA page_count') },
    (_, index) => index + 1,
  );
  expensesRootPage = await readValue(services, "SELECT rootpage FROM sqlite_schema WHERE name = 'expenses'");
  await services.database.close();
  intactFiles = services.fileStore.files;
});

function readValue({ database }, query) {
  return database.read((sql) => selectValue(sql, query));
}

/** A recovery is slow, so its tests use every sixth page, starting with the first, which holds the schema. */
function listSamplePages() {
  return pageNumbers.filter((pageNumber) => pageNumber % 6 === 1);
}

function createDamagedDevice(pageNumber) {
  const device = createFileDatabaseDevice(intactFiles);
  device.zeroPage(pageNumber);
  return device;
}

/** Returns the services of the running app, or the bare device that the error screen has after a failed launch. */
function launchDamagedDevice(pageNumber) {
  const device = createDamagedDevice(pageNumber);
  return startServices(device).catch(() => device);
}

async function describeNextLaunch({ database, ...device }) {
  await database?.close();
  const services = await startServices(device);
  const description = {
    integrity: await readValue(services, 'PRAGMA integrity_check'),
    expenseCount: await readValue(services, 'SELECT count(*) FROM expenses'),
    paths: (await listStoredPaths(services.fileStore)).sort(),
  };
  await services.database.close();
  return description;
}

describe('with any one page zeroed', () => {
  it('has at least 100 pages to test', () => {
    expect(pageNumbers.length).toBeGreaterThanOrEqual(100);
  });

  it('attributes every failure of the launch, a read or a write to damage', async () => {
    const errors = [];
    for (const pageNumber of pageNumbers) {
      try {
        const { database } = await startServices(createDamagedDevice(pageNumber));
        await database.read(readSnapshot).catch((error) => errors.push(error));
        await database.write((sql) => sql.runStatement('DELETE FROM vehicles')).finally(database.close);
      } catch (error) {
        errors.push(error);
      }
    }

    expect(errors.length).toBeGreaterThan(pageNumbers.length / 2);
    expect(errors.filter((error) => !isDamageError(error))).toEqual([]);
  });

  it('restores an export into an intact file, and deletes no photo of a damaged one', async () => {
    for (const pageNumber of listSamplePages()) {
      const services = await launchDamagedDevice(pageNumber);
      // Zeroing a free page or the last page of a long text leaves a valid file.
      const integrity = await Promise.resolve(
        services.database && readValue(services, 'PRAGMA quick_check'),
      ).catch(String);
      const retainedPaths = integrity === 'ok' ? [] : ['photos/unexported.jpg'];

      await restoreArchive(services, await stageBytes(services, ARCHIVE_BYTES), UNUSED_MONITOR);

      expect({ pageNumber, ...(await describeNextLaunch(services)) }).toEqual({
        pageNumber,
        integrity: 'ok',
        expenseCount: 1,
        paths: ['photos/d1.jpg', ...retainedPaths, 'sounds/s1.mp3'],
      });
    }
  });

  it('deletes all data and leaves an intact file', async () => {
    for (const pageNumber of listSamplePages()) {
      const services = await launchDamagedDevice(pageNumber);

      await deleteAllData(services);

      expect({ pageNumber, ...(await describeNextLaunch(services)) }).toEqual({
        pageNumber,
        integrity: 'ok',
        expenseCount: 0,
        paths: [],
      });
    }
  });

  it('shares the database file and every stored file', async () => {
    for (const pageNumber of listSamplePages()) {
      const services = await launchDamagedDevice(pageNumber);

      await shareRawFiles(services, UNUSED_MONITOR);

      expect(Object.keys(unzipSync(services.fileSharer.sharedFiles[0].bytes))).toEqual([
        'SQLite/dashkeep.db',
        'photos/d1.jpg',
        'photos/unexported.jpg',
        'sounds/s1.mp3',
      ]);
      await services.database?.close();
    }
  });
});

describe('with damaged expenses in a running app', () => {
  async function launchAndFailRead() {
    const services = await launchDamagedDevice(expensesRootPage);
    await expect(readTable(services, 'expenses')).rejects.toThrow('malformed');
    return services;
  }

  it('remembers the damage after a failed read', async () => {
    expect((await launchAndFailRead()).database.isDamaged()).toBe(true);
  });

  it('forgets the damage after a restore', async () => {
    const services = await launchAndFailRead();

    await restoreBytes(services, ARCHIVE_BYTES);

    expect(services.database.isDamaged()).toBe(false);
  });

  it('offers the photo that the restored export lacks for review', async () => {
    const services = await launchAndFailRead();

    await restoreBytes(services, ARCHIVE_BYTES);

    expect(await services.database.read((sql) => listRecoveredPaths(services.fileStore, sql))).toEqual([
      'photos/unexported.jpg',
    ]);
  });

  it('still reads the old rows after the replacement is cancelled', async () => {
    const services = await launchAndFailRead();
    const controller = new AbortController();
    const monitor = {
      signal: controller.signal,
      onProgress: (fraction) => fraction === 1 && controller.abort(),
    };

    await expect(
      restoreArchive(services, await stageBytes(services, ARCHIVE_BYTES), monitor),
    ).rejects.toThrow('Aborted');

    expect(await readTable(services, 'vehicles')).toMatchObject([
      { nickname: 'Weekend' },
      { nickname: 'Daily' },
    ]);
  });
});
