import { FakeDevice } from '../dev/fakes/FakeDevice';
import { openInMemoryConnection } from '../dev/fakes/openInMemoryConnection';

/** Returns a device whose database is a real SQLite file in its sandbox, which a test can damage or delete while it is closed. */
export function createFileDatabaseDevice(initialFiles = new Map<string, Uint8Array>()) {
  const device = new FakeDevice();
  const { files } = device.fileStore;
  const databaseUri = device.fileStore.getDocumentUri('SQLite/dashkeep.db');
  initialFiles.forEach((bytes, uri) => files.set(uri, bytes.slice()));

  function openSqlConnection() {
    return openInMemoryConnection(files.get(databaseUri), (bytes) => files.set(databaseUri, bytes));
  }

  /** SQLite numbers its pages of 4,096 bytes from 1. */
  function zeroPage(pageNumber: number) {
    files.get(databaseUri)?.fill(0, (pageNumber - 1) * 4096, pageNumber * 4096);
  }

  return { ...device, databaseUri, openSqlConnection, zeroPage };
}
