import { deleteAllRows } from '@/database/backupTables';
import { deleteReplacedSnapshot } from '@/database/replacedSnapshot';
import { getSettings, insertDefaultSettings, updateSettings } from '@/database/settings';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import { logError } from '@/services/logError';
import { runWrite, type WriteContext } from '@/services/runWrite';

async function deleteAllData({ connection }: WriteContext): Promise<void> {
  const { region, hasCompletedOnboarding } = await getSettings(connection);
  await deleteAllRows(connection);
  await deleteReplacedSnapshot(connection);
  await insertDefaultSettings(connection, region);
  await updateSettings(connection, { hasCompletedOnboarding });
}

/** Keeps the trial and the purchase, which are in secure storage. */
export async function eraseAllData(dependencies: ServiceDependencies): Promise<void> {
  await runWrite(dependencies, deleteAllData, undefined);
  try {
    await dependencies.fileGateway.deleteCachedFiles();
    // Deleted rows stay readable in free pages and in the write-ahead log until these run.
    await dependencies.database.runQuery(async (connection) => {
      await connection.run('vacuum');
      await connection.run('pragma wal_checkpoint(truncate)');
    });
  } catch (error) {
    logError('eraseAllData cleanup', error);
  }
}
