import { launchApp, pressButton } from '../../../../testing/appDriver';
import { encodeLines } from '../../../../testing/importFiles';
import { createTestServices } from '../../../../testing/seeds';

const mockLoadedModules: string[] = [];

jest.mock('papaparse', () => {
  mockLoadedModules.push('papaparse');
  return jest.requireActual('papaparse');
});
jest.mock('../../../importer/data/headerSynonyms.json', () => {
  mockLoadedModules.push('headerSynonyms');
  return jest.requireActual('../../../importer/data/headerSynonyms.json');
});

it('loads the importer and papaparse only when a file is chosen', async () => {
  const services = await createTestServices();
  services.documentPicker.nextFile = { name: 'log.csv', bytes: encodeLines(['Date,Cost', '2026-12-01,60']) };
  await launchApp(services);
  await pressButton('Settings');
  await pressButton(/^Import history/);
  expect(mockLoadedModules).toEqual([]);

  await pressButton(/^Choose a .*file$/);

  expect(mockLoadedModules.sort()).toEqual(['headerSynonyms', 'papaparse']);
});
