import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE_NAME, type SqlConnection } from '../sqlConnection';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (script) => database.execAsync(script),
    runStatement: async (statement, parameters = []) => {
      await database.runAsync(statement, parameters);
    },
    selectRows: (query, parameters = []) => database.getAllAsync(query, parameters),
    close: () => database.closeAsync(),
  };
}
