import { read } from '@e965/xlsx';
import { importFile } from '@/__tests__/support/files';
import {
  createAppWithPet,
  insertOwnerFixture,
  insertPetFixture,
  repeatInsert,
} from '@/__tests__/support/fixtures';
import { createTestApp, readAllTables } from '@/__tests__/support/testApp';
import { listOwnersWithPets } from '@/database/clientRows';
import { listOwners } from '@/database/owners';
import { ALL_ROWS } from '@/database/paging';
import { reminders } from '@/database/schema';
import { PlanLimitError } from '@/domain/plans';
import { ignoreProgress } from '@/domain/progress';
import { createSpreadsheetFile } from './exportSpreadsheet';
import { undoImport } from './importClients';

const CLIENT_LIST = [
  'Dueño;Teléfono;Mascota;Peso;Última visita;Próxima vacuna',
  'Lucía Herrera;612345678;Luna;6;1/6/2026;1/3/2027',
  'Pablo Herrera;612345678;Luna;9;;',
].join('\n');

it('keeps relatives who share a phone apart, and reuses a stored owner', async () => {
  const { app } = await createAppWithPet();

  await importFile(app, CLIENT_LIST);

  expect(await app.runQuery(listOwners, '', ALL_ROWS)).toMatchObject([
    { name: 'Lucía Herrera', petNames: ['Toby', 'Luna'] },
    { name: 'Pablo Herrera', petNames: ['Luna'] },
  ]);
});

it('turns the next vaccination into a reminder', async () => {
  const app = await createTestApp();

  await importFile(app, CLIENT_LIST);

  expect(await app.listRows(reminders)).toMatchObject([
    { type: 'vaccination', dueDate: '2027-03-01' },
  ]);
});

it('adds nothing when the same file is imported twice', async () => {
  const app = await createTestApp();
  await importFile(app, CLIENT_LIST);
  const expectedTables = await readAllTables(app);

  await importFile(app, CLIENT_LIST);

  expect(await readAllTables(app)).toEqual(expectedTables);
});

it('restores the previous data on undo', async () => {
  const { app } = await createAppWithPet();
  const expectedTables = await readAllTables(app);

  await app.runWrite(undoImport, await importFile(app, CLIENT_LIST));

  expect(await readAllTables(app)).toEqual(expectedTables);
});

it('writes nothing when the file would pass a Free limit', async () => {
  const app = await createTestApp({ plan: 'free' });
  await repeatInsert(4, () => insertPetFixture(app));
  const expectedTables = await readAllTables(app);

  await expect(importFile(app, CLIENT_LIST)).rejects.toThrow(PlanLimitError);

  expect(await readAllTables(app)).toEqual(expectedTables);
});

describe('export', () => {
  async function listClientsWithoutIds(app) {
    const rows = await app.runQuery(listOwnersWithPets);
    return rows.map(({ owner: { name, phone, notes }, pet, ...values }) => ({
      name,
      phone,
      notes,
      ...values,
      pet: { ...pet, id: null, ownerId: null },
    }));
  }

  it('imports back to the same pets and owners', async () => {
    const source = await createTestApp({ scenario: 'demo' });
    await insertOwnerFixture(source, { name: 'Sin Mascota', notes: 'Llamar de tarde' });
    await insertPetFixture(source, {
      name: 'Pipo',
      species: 'other',
      birthDate: '2025-05-12',
      isBirthDateEstimated: true,
      microchip: '000941000123456',
      notes: 'Dos\nlíneas',
    });
    const target = await createTestApp();

    await importFile(target, (await createSpreadsheetFile(source, ignoreProgress)).bytes);

    expect(await listClientsWithoutIds(target)).toEqual(await listClientsWithoutIds(source));
  });

  it.each(['=1+1', '+34', '-2', '@SUM(A1)'])('writes the name %s as text', async (name) => {
    const app = await createTestApp();
    await insertPetFixture(app, { name });

    const { bytes } = await createSpreadsheetFile(app, ignoreProgress);

    const { t: type, v: value, f: formula } = read(bytes).Sheets.Mascotas.C2;
    expect({ type, value, formula }).toEqual({ type: 's', value: name, formula: undefined });
  });
});
