import type { SqlConnection } from '../../src/platform/sqlConnection';

/** Wraps real connections so that chosen statements fail. */
export class SqlFaultInjector {
  private shouldFail: (statement: string) => boolean = () => false;
  private reason = '';

  constructor(private readonly openRealConnection: () => Promise<SqlConnection>) {}

  /** Fails each statement for which `predicate` returns true. ROLLBACK always succeeds. */
  failWhen(predicate: (statement: string) => boolean, reason = 'Injected failure'): void {
    this.shouldFail = predicate;
    this.reason = reason;
  }

  failWrites(): void {
    this.failWhen((statement) => statement === 'COMMIT');
  }

  failReads(): void {
    this.failWhen((statement) => /^\s*SELECT/.test(statement));
  }

  failOpening(): void {
    this.failWhen((statement) => statement === 'PRAGMA user_version');
  }

  /** Fails each statement that names `tableName` with SQLite's error for a damaged file. */
  damageTable(tableName: string): void {
    this.failWhen((statement) => statement.includes(tableName), 'database disk image is malformed');
  }

  clearFault(): void {
    this.failWhen(() => false);
  }

  readonly openSqlConnection = async (): Promise<SqlConnection> => {
    const connection = await this.openRealConnection();
    return {
      executeScript: async (script) => connection.executeScript(this.checkStatement(script)),
      runStatement: async (statement, parameters) =>
        connection.runStatement(this.checkStatement(statement), parameters),
      selectRows: async (query, parameters) => connection.selectRows(this.checkStatement(query), parameters),
      close: connection.close,
    };
  };

  private checkStatement(statement: string): string {
    if (statement !== 'ROLLBACK' && this.shouldFail(statement))
      throw new Error(`${this.reason} of: ${statement}`);
    return statement;
  }
}
