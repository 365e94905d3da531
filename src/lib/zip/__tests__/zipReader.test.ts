import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakeFileStore } from '../../../../dev/fakes/FakeFileStore';
import { listZipEntries, readZipEntryChunks } from '../zipReader';

it('reads the ZIP64 headers, extra fields and comment that `zip -fz -z` writes', async () => {
  const fileStore = new FakeFileStore();
  await fileStore.writeBytes('file:///a.zip', readFileSync(join(__dirname, 'infoZip64.zip')));
  const reader = fileStore.openReader('file:///a.zip');

  const contents = listZipEntries(reader).map((entry) => [
    entry.path,
    Buffer.concat([...readZipEntryChunks(reader, entry, 1000)]).toString(),
  ]);

  expect(contents).toEqual([
    ['export/', ''],
    ['export/a.txt', 'stored'],
    ['export/b.txt', 'deflated '.repeat(50)],
  ]);
});
