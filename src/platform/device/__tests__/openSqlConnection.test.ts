import { openDatabaseAsync } from 'expo-sqlite';
import { openInMemoryConnection, openSqlConnection } from '../openSqlConnection';

const mockDatabase = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

it('opens the database file in the default directory', async () => {
  await openSqlConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('dashkeep.db');
});

it('opens each in-memory database on its own connection', async () => {
  await openInMemoryConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(':memory:', { useNewConnection: true });
});

it.each([
  ['executeScript', 'execAsync', ['COMMIT']],
  ['runStatement', 'runAsync', ['DELETE FROM vehicles WHERE id = ?', ['v1']]],
  ['close', 'closeAsync', []],
])('passes %s to %s', async (functionName, libraryFunctionName, parameters) => {
  await (await openSqlConnection())[functionName](...parameters);

  expect(mockDatabase[libraryFunctionName]).toHaveBeenCalledWith(...parameters);
});

it('returns the rows of a query with bound parameters', async () => {
  mockDatabase.getAllAsync.mockResolvedValue([{ value: 1 }]);

  expect(await (await openSqlConnection()).selectRows('SELECT ? AS value', [1])).toEqual([{ value: 1 }]);
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ? AS value', [1]);
});
