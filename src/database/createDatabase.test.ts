import { createAppWithPet, insertOwnerFixture } from '@/__tests__/support/fixtures';
import { createTestApp, TODAY } from '@/__tests__/support/testApp';
import { DatabaseError } from '@/domain/errors';
import { saveOwner } from '@/services/owners';
import { migrateDatabase } from './migrateDatabase';
import { insertOwner } from './owners';
import { countPets } from './pets';
import { owners } from './schema';

it('keeps a write made while another transaction rolls back', async () => {
  const app = await createTestApp();
  const failingWrite = app.runWrite(async (context) => {
    await saveOwner(context, { name: 'Rolled back', phone: null, notes: null });
    throw new Error('injected');
  });

  await Promise.allSettled([failingWrite, insertOwnerFixture(app)]);

  expect(await app.listRows(owners)).toMatchObject([{ name: 'Lucía Herrera' }]);
});

it('leaves the bound parameters out of an error', async () => {
  const { app, ownerId } = await createAppWithPet();

  const duplicateInsert = app.runQuery(insertOwner, {
    id: ownerId,
    name: 'Lucía',
    phone: null,
    notes: null,
    createdAt: TODAY,
  });

  await expect(duplicateInsert).rejects.toEqual(
    new DatabaseError('UNIQUE constraint failed: owners.id'),
  );
});

it('keeps the rows when it migrates again', async () => {
  const { app } = await createAppWithPet();

  await migrateDatabase(app.database);

  expect(await app.runQuery(countPets)).toBe(1);
});
