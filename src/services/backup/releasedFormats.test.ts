import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { createDatabasePath } from '@/__tests__/support/databaseFiles';
import { restoreBackupBytes } from '@/__tests__/support/files';
import { createTestApp, TODAY } from '@/__tests__/support/testApp';
import { loadPetOverview } from '@/services/overviews';
import { startApp } from '@/services/startApp';
import { createFakeDependencies } from '@dev/fakes/createFakeDependencies';
import { createNodeSqlDriver } from '@dev/fakes/nodeSqlDriver';

// These files hold the demo clinic as each release wrote it. They are never regenerated.
const RELEASES = ['1.0.0'];
const EXPECTED_OVERVIEW = {
  pet: { name: 'Toby', ownerName: 'Lucía Herrera', weightKg: 12.4 },
  vaccination: { status: 'upToDate' },
  nextAppointment: { start: '2027-01-12T10:30' },
};

function readReleaseFile(name) {
  return readFileSync(`src/__tests__/cases/releases/${name}`);
}

it.each(RELEASES)('opens a database of release %s', async (release) => {
  const path = createDatabasePath();
  writeFileSync(path, gunzipSync(readReleaseFile(`${release}.db.gz`)));
  const dependencies = createFakeDependencies(createNodeSqlDriver(path));

  await startApp(dependencies);

  expect(
    await dependencies.database.runQuery((connection) =>
      loadPetOverview(connection, 'toby', `${TODAY}T10:24`),
    ),
  ).toMatchObject(EXPECTED_OVERVIEW);
});

it.each(RELEASES)('restores a backup of release %s', async (release) => {
  const app = await createTestApp();

  await restoreBackupBytes(app, new Uint8Array(readReleaseFile(`${release}.zip`)));

  expect(await app.runQuery(loadPetOverview, 'toby', `${TODAY}T10:24`)).toMatchObject(
    EXPECTED_OVERVIEW,
  );
});
