import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlConnection';

/** Opens a copy of `fileBytes`, or an empty database, on real SQLite compiled to WebAssembly. For Node only. */
export async function openInMemoryConnection(fileBytes?: Uint8Array): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes && Uint8Array.from(fileBytes));

  async function selectRows<Row>(query: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = database.prepare(query, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeScript: async (script) => {
      database.exec(script);
    },
    runStatement: async (statement, parameters = []) => {
      database.run(statement, parameters);
    },
    selectRows,
    close: async () => database.close(),
  };
}
