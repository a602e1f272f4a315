import SqliteDatabase from 'better-sqlite3';
import type { SqlDriver } from '@/dependencies/sqlDriver';

export function createNodeSqlDriver(path = ':memory:'): SqlDriver & { close(): void } {
  const database = new SqliteDatabase(path);
  // expo-sqlite starts with foreign keys off. Otherwise the cascade tests would prove nothing.
  database.pragma('foreign_keys = off');

  return {
    async executeStatement(statement, parameters) {
      const preparedStatement = database.prepare<unknown[], unknown[]>(statement);
      if (preparedStatement.reader) return preparedStatement.raw().all(parameters);
      preparedStatement.run(parameters);
      return [];
    },
    close: () => database.close(),
  };
}
