import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DATABASE_FILE_NAME, type SqlConnection } from '../sqlConnection';

function toSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (script) => database.execAsync(script),
    runStatement: async (statement, parameters = []) => {
      await database.runAsync(statement, parameters);
    },
    selectRows: (query, parameters = []) => database.getAllAsync(query, parameters),
    close: () => database.closeAsync(),
  };
}

export async function openSqlConnection(): Promise<SqlConnection> {
  return toSqlConnection(await openDatabaseAsync(DATABASE_FILE_NAME));
}

export async function openInMemoryConnection(): Promise<SqlConnection> {
  // Without `useNewConnection`, expo-sqlite returns any open connection that has the same name.
  return toSqlConnection(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}
