import { strToU8, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';
import type { FakeDevice } from '../dev/fakes/FakeDevice';
import { listTables } from '../src/db/backup/tables';
import type { SqlReader } from '../src/db/database';
import { upsertDocument } from '../src/db/documents/documentRepository';
import type { Vehicle } from '../src/domain/vehicles/vehicle';
import { createSilentMonitor } from '../src/lib/taskMonitor';
import { exportArchive } from '../src/services/backup/exportArchive';
import { restoreArchive } from '../src/services/backup/restoreArchive';
import { pickAndStageArchive } from '../src/services/backup/stageArchive';
import type { Services } from '../src/services/services';
import schema1Snapshot from './schema1Snapshot.json';
import { createTestServices, seedVehicle, type TestServices } from './seeds';

type Entries = Record<string, Uint8Array>;

/** One row of every table, as the first release exports it. It must never change once that is released. */
export const SNAPSHOT = schema1Snapshot;
export const FILES = { 'photos/d1.jpg': strToU8('photo content'), 'sounds/s1.mp3': strToU8('sound content') };
export const EXPORTED_AT = '2026-12-24T12:00:00.000Z';
export const UNUSED_MONITOR = createSilentMonitor();

function getDigest(bytes: Uint8Array) {
  return { size: bytes.length, crc32: crc32(bytes) };
}

/** Returns the entries of an archive in format 1, built without the app's own writer. */
export function buildArchiveEntries({
  records = SNAPSHOT as unknown,
  files = FILES as Entries,
  manifest = {},
} = {}): Entries {
  const snapshotBytes = strToU8(JSON.stringify(records));
  const manifestJson = JSON.stringify({
    formatVersion: 1,
    schemaVersion: 1,
    exportedAt: EXPORTED_AT,
    records: getDigest(snapshotBytes),
    files: Object.entries(files).map(([path, bytes]) => ({ path, ...getDigest(bytes) })),
    ...manifest,
  });
  return { 'records.json': snapshotBytes, ...files, 'dashkeep.json': strToU8(manifestJson) };
}

export function buildArchive(options?: Parameters<typeof buildArchiveEntries>[0]) {
  return zipSync(buildArchiveEntries(options));
}

/** Returns `SNAPSHOT` with `changes` applied to the row of `tableName`. */
export function changeRow(tableName: keyof typeof SNAPSHOT, changes: object) {
  return { ...SNAPSHOT, [tableName]: [{ ...SNAPSHOT[tableName][0], ...changes }] };
}

export function stageBytes(device: FakeDevice, bytes: Uint8Array, monitor = UNUSED_MONITOR) {
  device.documentPicker.nextFile = { name: 'dashkeep.zip', bytes };
  return pickAndStageArchive(device, monitor);
}

export async function restoreBytes(services: TestServices, bytes: Uint8Array) {
  const archive = await stageBytes(services, bytes);
  if (archive) await restoreArchive(services, archive, UNUSED_MONITOR);
}

export async function exportBytes(services: TestServices) {
  return services.fileStore.readBytes((await exportArchive(services, UNUSED_MONITOR)).uri);
}

/** Stores `bytes` at `filePath`, with a document that references them. */
export async function seedPhoto(services: Services, vehicle: Vehicle, filePath: string, bytes: Uint8Array) {
  const id = services.generateId();
  const row = {
    title: 'Policy',
    type: 'insurance' as const,
    expiryDate: null,
    createdAt: EXPORTED_AT,
    id,
    vehicleId: vehicle.id,
    reminderId: null,
    attachments: [
      { id, filePath, mediaType: 'photo' as const, pageCount: 1, createdAt: EXPORTED_AT, isDraft: false },
    ],
  };
  await services.fileStore.writeBytes(services.fileStore.getDocumentUri(filePath), bytes);
  await services.database.write((sql) => upsertDocument(sql, row));
}

/** Returns an install with the vehicle Daily and the photo `photos/old.jpg`. */
export async function createServicesWithPhoto() {
  const services = await createTestServices();
  await seedPhoto(services, await seedVehicle(services), 'photos/old.jpg', strToU8('old photo'));
  return services;
}

/** Returns the rows of every table, by table name. */
export async function readSnapshot(sql: SqlReader) {
  const snapshot: Record<string, Record<string, unknown>[]> = {};
  for (const { tableName } of await listTables(sql))
    snapshot[tableName] = await sql.selectRows(`SELECT * FROM ${tableName} ORDER BY rowid`);
  return snapshot;
}

/** Returns every row, and every file of the sandbox by URI. */
export async function readStoredData({ database, fileStore }: TestServices) {
  return { rows: await database.read(readSnapshot), files: Object.fromEntries(fileStore.files) };
}

/** Fails the file or SQL operation with index `stepIndex`. With `isPermanent`, as in a crash, also all later ones. */
export function injectFault({ fileStore, sqlFaults }: FakeDevice, stepIndex: number, isPermanent: boolean) {
  let stepCount = 0;
  function shouldFail() {
    stepCount += 1;
    return isPermanent ? stepCount > stepIndex : stepCount === stepIndex + 1;
  }
  fileStore.failWhen(shouldFail);
  sqlFaults.failWhen(shouldFail);

  return function clearFault() {
    fileStore.clearFault();
    sqlFaults.clearFault();
    return { wasTriggered: stepCount > stepIndex };
  };
}
