import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { getTableName } from 'drizzle-orm';
import { createDatabasePath } from '@/__tests__/support/databaseFiles';
import { createTestApp } from '@/__tests__/support/testApp';
import { BACKUP_TABLES } from '@/database/backupTables';
import { createNodeSqlDriver } from '@dev/fakes/nodeSqlDriver';
import { createRandom } from '@dev/fixtures/random';

const RANDOM_KILL_COUNT = 3;

async function readDatabaseFile(path) {
  const driver = createNodeSqlDriver(path);
  const tables = await Promise.all(
    BACKUP_TABLES.map((table) =>
      driver.executeStatement(`select * from ${getTableName(table)}`, []),
    ),
  );
  const checks = [
    ...(await driver.executeStatement('pragma integrity_check', [])),
    ...(await driver.executeStatement('pragma foreign_key_check', [])),
  ];
  driver.close();
  return { tables, checks: checks.flat() };
}

async function runWriter(sourcePath, operationName, killIndex) {
  const path = createDatabasePath();
  copyFileSync(sourcePath, path);
  const { stdout, signal } = spawnSync(process.execPath, [
    '--require',
    './dev/registerSql.js',
    '--import',
    'tsx',
    'src/__tests__/faults/crashingWriter.ts',
    path,
    operationName,
    String(killIndex),
  ]);
  return { statementCount: Number(stdout), signal, ...(await readDatabaseFile(path)) };
}

it.each(['save', 'import', 'restore'])(
  'leaves a %s whole or absent when the process is killed',
  async (operationName) => {
    const sourcePath = createDatabasePath();
    (
      await createTestApp({ scenario: 'demo', driver: createNodeSqlDriver(sourcePath) })
    ).driver.close();
    const before = await readDatabaseFile(sourcePath);
    const { statementCount, tables: tablesAfter } = await runWriter(sourcePath, operationName, -1);
    expect(isDeepStrictEqual(tablesAfter, before.tables)).toBe(false);

    const random = createRandom(1);
    const randomIndexes = Array.from({ length: RANDOM_KILL_COUNT }, () =>
      random.pickInteger(1, statementCount),
    );
    // The last statement is the commit.
    for (const killIndex of [...randomIndexes, statementCount - 1, statementCount]) {
      const expectedTables = killIndex === statementCount ? tablesAfter : before.tables;

      expect(await runWriter(sourcePath, operationName, killIndex)).toMatchObject({
        signal: 'SIGKILL',
        checks: ['ok'],
        tables: expectedTables,
      });
    }
  },
  300_000,
);
