import { migrateDatabase } from '@/database/migrateDatabase';
import { insertDefaultSettings } from '@/database/settings';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import { resolveRegion } from '@/domain/regions';
import { loadEntitlement } from './entitlement';

/** Rejects when the database cannot be opened. It never recreates the file, so it can be retried. */
export async function startApp(dependencies: ServiceDependencies): Promise<void> {
  const { database, systemSettings } = dependencies;
  await migrateDatabase(database);
  const region = resolveRegion(systemSettings.getRegionCode());
  const isNewDatabase = await database.runQuery((connection) =>
    insertDefaultSettings(connection, region),
  );
  await loadEntitlement(dependencies, { isNewDatabase });
}
