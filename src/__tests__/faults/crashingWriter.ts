import { exportBackupBytes, restoreBackupBytes } from '@/__tests__/support/files';
import { buildMedication, buildTreatmentInput } from '@/__tests__/support/fixtures';
import { createTestApp, TODAY } from '@/__tests__/support/testApp';
import { runWrite } from '@/services/runWrite';
import { startApp } from '@/services/startApp';
import { saveTreatment } from '@/services/treatments';
import { createFakeDependencies } from '@dev/fakes/createFakeDependencies';
import { createNodeSqlDriver } from '@dev/fakes/nodeSqlDriver';
import { generateClientList, importClientList } from '@dev/fixtures/files';
import { insertGeneratedClinic } from '@dev/fixtures/generatedClinic';
import { createRandom } from '@dev/fixtures/random';

// The child process of crash.test.ts. It runs one operation and kills itself at a given statement.

const [databasePath, operationName, killIndexText] = process.argv.slice(2);

const OPERATIONS = {
  async save(dependencies) {
    return () =>
      runWrite(
        dependencies,
        saveTreatment,
        buildTreatmentInput({
          petId: 'toby',
          medications: [buildMedication({ durationDays: 365 })],
        }),
      );
  },
  async import(dependencies) {
    return () => importClientList(dependencies, generateClientList(1500, 1));
  },
  async restore(dependencies) {
    const source = await createTestApp();
    await source.runWrite(insertGeneratedClinic, { petCount: 200, seed: 1 });
    const bytes = await exportBackupBytes(source);
    return () => restoreBackupBytes(dependencies, bytes);
  },
};

async function runUntilKilled() {
  const driver = createNodeSqlDriver(databasePath);
  const dependencies = { ...createFakeDependencies(driver), createId: createRandom(2).createId };
  dependencies.clock.setNow(`${TODAY}T10:24`);
  await startApp(dependencies);
  // A small cache makes SQLite write uncommitted pages to the file before the kill.
  await driver.executeStatement('pragma cache_size = 5', []);
  const runOperation = await OPERATIONS[operationName](dependencies);

  const { executeStatement } = driver;
  let statementCount = 0;
  driver.executeStatement = async (...statement) => {
    const rows = await executeStatement(...statement);
    statementCount += 1;
    if (statementCount === Number(killIndexText)) process.kill(process.pid, 'SIGKILL');
    return rows;
  };
  await runOperation();
  process.stdout.write(String(statementCount));
}

void runUntilKilled();
