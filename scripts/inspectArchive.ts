// Restores an export in memory and prints each vehicle's figures as JSON. Usage: npx tsx scripts/inspectArchive.ts FILE
import { readFileSync } from 'node:fs';
import { FakeDevice } from '../dev/fakes/FakeDevice';
import { createSilentMonitor } from '../src/lib/taskMonitor';
import { restoreArchive } from '../src/services/backup/restoreArchive';
import { pickAndStageArchive } from '../src/services/backup/stageArchive';
import { startServices } from '../src/services/startServices';
import { describeGarage } from './archive/describeGarage';

async function inspectArchive(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npx tsx scripts/inspectArchive.ts FILE');
  const device = new FakeDevice(new Date().toISOString());
  device.documentPicker.nextFile = { name: 'export.zip', bytes: readFileSync(filePath) };
  const services = await startServices(device);
  const monitor = createSilentMonitor();
  const archive = await pickAndStageArchive(services, monitor);
  if (archive) await restoreArchive(services, archive, monitor);
  console.log(JSON.stringify(await services.database.read(describeGarage), null, 2));
}

inspectArchive(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
