export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (script: string) => Promise<void>;
  runStatement: (statement: string, parameters?: SqlValue[]) => Promise<void>;
  selectRows: <Row>(query: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** The database file's name, in the `SQLite` subdirectory of the document directory. */
export const DATABASE_FILE_NAME = 'dashkeep.db';
