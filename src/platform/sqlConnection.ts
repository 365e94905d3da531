export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (script: string) => Promise<void>;
  runStatement: (statement: string, parameters?: SqlValue[]) => Promise<void>;
  selectRows: <Row>(query: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** The subdirectory of the document directory that holds the database, on iOS and on Android. */
export const DATABASE_DIRECTORY = 'SQLite';
export const DATABASE_FILE_NAME = 'dashkeep.db';
