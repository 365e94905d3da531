import { launchApp, pressButton } from '../../../../testing/appDriver';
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

it('loads the importer and papaparse only when the Import screen opens', async () => {
  await launchApp(await createTestServices());
  await pressButton('Settings');
  expect(mockLoadedModules).toEqual([]);

  await pressButton(/^Import history/);

  expect(mockLoadedModules.sort()).toEqual(['headerSynonyms', 'papaparse']);
});
