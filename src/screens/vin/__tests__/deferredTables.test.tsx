import { fillField, launchApp, pressButton } from '../../../../testing/appDriver';
import { createTestServices } from '../../../../testing/seeds';

const mockLoadedTables: string[] = [];

jest.mock('../../../data/generated/vpicWmis.json', () => {
  mockLoadedTables.push('vpicWmis');
  return jest.requireActual('../../../data/generated/vpicWmis.json');
});
jest.mock('../../../data/generated/vpicSchemas.json', () => {
  mockLoadedTables.push('vpicSchemas');
  return jest.requireActual('../../../data/generated/vpicSchemas.json');
});

it('loads the vPIC tables at the first decode, not at launch', async () => {
  await launchApp(await createTestServices());
  await pressButton('Add vehicle');
  await fillField('VIN', '1HGCM82633A004352');
  expect(mockLoadedTables).toEqual([]);

  await pressButton('Decode');

  expect(mockLoadedTables).toEqual(['vpicWmis', 'vpicSchemas']);
});
