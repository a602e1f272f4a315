import { is, Table } from 'drizzle-orm';
import fc from 'fast-check';
import JSZip from 'jszip';
import { editBackupEntry, exportBackupBytes, restoreBackupBytes } from '@/__tests__/support/files';
import { buildMedication, createAppWithPet, insertPetFixture } from '@/__tests__/support/fixtures';
import { createTestApp, readAllTables } from '@/__tests__/support/testApp';
import { BACKUP_TABLES } from '@/database/backupTables';
import { replaceMessageBody } from '@/database/messageTemplates';
import * as schema from '@/database/schema';
import { upsertTreatmentTemplate } from '@/database/treatmentTemplates';
import { ignoreProgress } from '@/domain/progress';
import { getCurrentPlan } from '@/services/entitlement';
import { startApp } from '@/services/startApp';
import { buildPickedFile } from '@dev/fakes/pickedFile';
import { insertGeneratedClinic } from '@dev/fixtures/generatedClinic';
import { eraseAllData } from './eraseAllData';
import { inspectBackupFile, inspectReplacedData, restoreBackup } from './restoreBackup';

it('exports every table and column of the database except the undo copy', async () => {
  const app = await createTestApp();
  const zip = await JSZip.loadAsync(await exportBackupBytes(app));
  const { tables } = JSON.parse(await zip.file('manifest.json').async('string'));

  const storedColumns = await app.driver.executeStatement(
    `
    select tables.name || '.' || columns.name from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and tables.name not in ('__drizzle_migrations', 'replaced_entries')`,
    [],
  );

  const exportedColumns = Object.entries(tables).flatMap(([name, { columns }]) =>
    columns.map((column) => `${name}.${column}`),
  );
  expect(exportedColumns.sort()).toEqual(storedColumns.flat().sort());
});

it('has a migration for every table of the schema', async () => {
  const app = await createTestApp();
  const tables = Object.values(schema).filter((value) => is(value, Table));

  expect(await Promise.all(tables.map(app.listRows))).toHaveLength(BACKUP_TABLES.length + 1);
});

it('gives back identical data after export, delete all and restore', async () => {
  const property = fc.asyncProperty(fc.nat(), fc.string({ unit: 'binary' }), async (seed, text) => {
    const app = await createTestApp();
    await app.runWrite(insertGeneratedClinic, { petCount: 20, seed });
    await insertPetFixture(app, { name: text, notes: text, weightKg: 4.125 });
    await app.runQuery(replaceMessageBody, 'pickup', text);
    await app.runQuery(upsertTreatmentTemplate, {
      id: 'id',
      name: text,
      diagnosis: text,
      medications: [buildMedication({ name: text })],
    });
    const expectedTables = await readAllTables(app);

    const bytes = await exportBackupBytes(app);
    await eraseAllData(app);
    await restoreBackupBytes(app, bytes);

    expect(await readAllTables(app)).toEqual(expectedTables);
  });

  await fc.assert(property, { seed: 1, numRuns: 15 });
});

it('leaves the old data whole when any statement of a restore fails', async () => {
  const bytes = await exportBackupBytes(await createTestApp({ scenario: 'demo' }));
  const { app } = await createAppWithPet();
  const { backup } = await inspectBackupFile(app, buildPickedFile(bytes), ignoreProgress);
  const expectedTables = await readAllTables(app);
  const { executeStatement } = app.driver;

  let failureIndex = 0;
  for (; ; failureIndex += 1) {
    let statementIndex = 0;
    app.driver.executeStatement = (...statement) =>
      statementIndex++ === failureIndex
        ? Promise.reject(new Error('injected'))
        : executeStatement(...statement);
    const [{ status }] = await Promise.allSettled([
      restoreBackup(app, { backup, reportProgress: ignoreProgress }),
    ]);
    if (status === 'fulfilled') break;

    expect(await readAllTables(app)).toEqual(expectedTables);
  }
  expect(failureIndex).toBeGreaterThan(30);
});

it('undoes a restore', async () => {
  const bytes = await exportBackupBytes(await createTestApp({ scenario: 'demo' }));
  const { app } = await createAppWithPet();
  const expectedTables = await readAllTables(app);
  await restoreBackupBytes(app, bytes);

  const { backup } = await inspectReplacedData(app, ignoreProgress);
  await restoreBackup(app, { backup, reportProgress: ignoreProgress });

  expect(await readAllTables(app)).toEqual(expectedTables);
});

describe('the plan', () => {
  it('is not upgraded by a backup edited to say proPurchased', async () => {
    const app = await createTestApp({ plan: 'free' });

    await restoreBackupBytes(
      app,
      await editBackupEntry(await exportBackupBytes(app), 'manifest.json', (manifest) => ({
        ...manifest,
        proPurchased: true,
      })),
    );

    expect(getCurrentPlan(app.clock)).toBe('free');
  });

  it.each([
    ['free', 'trial', 'free'],
    ['trial', 'free', 'free'],
    ['free', 'pro', 'pro'],
  ])('of a %s backup restored on %s is %s', async (backupPlan, plan, expectedPlan) => {
    const bytes = await exportBackupBytes(await createTestApp({ plan: backupPlan }));
    const app = await createTestApp({ plan });

    await restoreBackupBytes(app, bytes);

    expect(getCurrentPlan(app.clock)).toBe(expectedPlan);
  });

  it('survives deleting all data and a restart', async () => {
    const app = await createTestApp({ plan: 'free' });

    await eraseAllData(app);
    await startApp(app);

    expect(getCurrentPlan(app.clock)).toBe('free');
  });
});

it('erases the undo copy along with all data', async () => {
  const { app } = await createAppWithPet();
  await restoreBackupBytes(app, await exportBackupBytes(app));

  await eraseAllData(app);

  expect(await app.listRows(schema.replacedEntries)).toEqual([]);
});
