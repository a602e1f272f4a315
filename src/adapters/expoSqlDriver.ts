import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver } from '@/dependencies/sqlDriver';

/** Opens the file on the first statement, so that a failed open can be retried. */
export function createExpoSqlDriver(databaseName: string): SqlDriver {
  let database: SQLiteDatabase | undefined;

  return {
    async executeStatement(statement, parameters) {
      database ??= await openDatabaseAsync(databaseName);
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement `finalizeAsync` rejects too, and would hide the first error.
        await preparedStatement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
