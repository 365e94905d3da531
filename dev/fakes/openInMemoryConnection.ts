import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlConnection';

/**
 * Opens a copy of `fileBytes`, or an empty database, on real SQLite compiled to WebAssembly. `onClose` receives the
 * final content of the database file. For Node only.
 */
export async function openInMemoryConnection(
  fileBytes?: Uint8Array,
  onClose?: (fileBytes: Uint8Array) => void,
): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes && Uint8Array.from(fileBytes));

  // Every write begins with a script. Without one, the file may not be a database, which `export` rejects.
  let hasRunScript = false;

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
      hasRunScript = true;
    },
    runStatement: async (statement, parameters = []) => {
      database.run(statement, parameters);
    },
    selectRows,
    close: async () => {
      if (hasRunScript) onClose?.(database.export());
      database.close();
    },
  };
}
