import { BACKUP_TABLES } from '@/database/backupTables';
import { runWrite } from '@/services/runWrite';
import { startApp } from '@/services/startApp';
import { applyDevOptions } from '@dev/devOptions';
import { createFakeDependencies } from '@dev/fakes/createFakeDependencies';
import { createNodeSqlDriver } from '@dev/fakes/nodeSqlDriver';

export const TODAY = '2027-01-12';

/** A started app without its screens: real SQLite, and fakes for the rest. */
export async function createTestApp({
  plan = 'pro',
  now = `${TODAY}T10:24`,
  scenario = 'empty',
  driver = createNodeSqlDriver(),
  ...switches
} = {}) {
  const dependencies = createFakeDependencies(driver);
  await applyDevOptions(dependencies, { scenario, plan, now, ...switches });
  await startApp(dependencies);

  return {
    ...dependencies,
    driver,
    runWrite: (operation, input) => runWrite(dependencies, operation, input),
    runQuery: (query, ...queryArguments) =>
      dependencies.database.runQuery((connection) => query(connection, ...queryArguments)),
    listRows: (table) =>
      dependencies.database.runQuery((connection) => connection.select().from(table)),
  };
}

export function readAllTables(app) {
  return Promise.all(BACKUP_TABLES.map(app.listRows));
}

export function getLastMessageText(app) {
  return new URL(app.device.getState().openedUrls.at(-1)).searchParams.get('text');
}
