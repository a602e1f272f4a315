import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from './createDatabase';
import migrations from './migrations/migrations';

/** Configures the connection and applies the pending migrations in one transaction. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runQuery(async (connection) => {
    await connection.run('pragma busy_timeout = 5000');
    await connection.run('pragma journal_mode = wal');
    // The phone holds the only copy, so a commit must survive a power loss.
    await connection.run('pragma synchronous = full');
    // 32 MB instead of 2, filled only on demand. It keeps the indexes in memory during a restore.
    await connection.run('pragma cache_size = -32000');
    // With foreign keys on, a migration that rebuilds a table deletes its child rows.
    await connection.run('pragma foreign_keys = off');
    // The migrator uses only the dialect and the session, which both database types have.
    await migrate(connection as unknown as ExpoSQLiteDatabase, migrations);
    await connection.run('pragma foreign_keys = on');
  });
}
