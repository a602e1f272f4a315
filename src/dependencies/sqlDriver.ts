type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
}
