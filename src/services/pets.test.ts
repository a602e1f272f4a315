import {
  buildCareInput,
  buildPetInput,
  createAppWithPet,
  insertAppointmentFixture,
  insertOwnerFixture,
  insertPetFixture,
  insertReminderFixture,
  insertTreatmentFixture,
  repeatInsert,
} from '@/__tests__/support/fixtures';
import { createTestApp, readAllTables, TODAY } from '@/__tests__/support/testApp';
import { deleteOwnerRow } from '@/database/owners';
import { ALL_ROWS } from '@/database/paging';
import { listPetHistory } from '@/database/petHistory';
import { countPets, listPets } from '@/database/pets';
import { buildInactiveOwnerSource, listRecipients } from '@/database/recipients';
import { countActiveReminders } from '@/database/reminders';
import { listSectionRows } from '@/database/reminderSections';
import { owners, settings, weightMeasurements } from '@/database/schema';
import { getSectionRange } from '@/domain/reminders';
import { recordCare } from './careRecords';
import { markPetDeceased, savePet, unmarkPetDeceased } from './pets';
import { rescheduleNotifications } from './rescheduleNotifications';

async function searchPetNames(app, query) {
  const rows = await app.runQuery(
    listPets,
    { query, includesDeceased: true, today: TODAY },
    ALL_ROWS,
  );
  return rows.map(({ name }) => name);
}

describe('search', () => {
  it.each(['munoz', 'MUÑOZ mía', '99 88 77', '941000'])(
    'finds the pet with "%s"',
    async (query) => {
      const { app } = await createAppWithPet();
      const ownerId = await insertOwnerFixture(app, {
        name: 'Andrés Muñoz',
        phone: '+34600998877',
      });
      await insertPetFixture(app, { ownerId, name: 'Mía', microchip: '941 000 123' });

      expect(await searchPetNames(app, query)).toEqual(['Mía']);
    },
  );

  it.each(['%', '_', "' or 1=1 --"])('treats "%s" as text', async (query) => {
    const { app } = await createAppWithPet();

    expect(await searchPetNames(app, query)).toEqual([]);
  });

  it('finds an Argentine phone as the app displays it', async () => {
    const app = await createTestApp();
    await insertPetFixture(app, {
      ownerId: await insertOwnerFixture(app, { phone: '+5491123456789' }),
    });

    expect(await searchPetNames(app, '011 15-2345')).toEqual(['Toby']);
  });

  it('follows a change of the owner name', async () => {
    const { app, ownerId } = await createAppWithPet();

    await insertOwnerFixture(app, { id: ownerId, name: 'Lucía Peña' });

    expect(await searchPetNames(app, 'pena')).toEqual(['Toby']);
  });

  it('sorts as Spanish does', async () => {
    const app = await createTestApp();
    for (const name of ['Zoe', 'Ñoño', 'oso', 'Ángel', 'Nube'])
      await insertPetFixture(app, { name });

    expect(await searchPetNames(app, '')).toEqual(['Ángel', 'Nube', 'Ñoño', 'oso', 'Zoe']);
  });
});

describe('savePet', () => {
  it('adds no measurement when the weight is unchanged', async () => {
    const { app, ownerId, petId } = await createAppWithPet();

    await repeatInsert(2, () => insertPetFixture(app, { id: petId, ownerId, weightKg: 4.5 }));

    expect(await app.listRows(weightMeasurements)).toHaveLength(1);
  });

  it('moves the last visit along with the pet', async () => {
    const { app, petId } = await createAppWithPet();
    await insertAppointmentFixture(app, { petId, outcome: 'attended' });

    await insertPetFixture(app, {
      id: petId,
      ownerId: await insertOwnerFixture(app, { name: 'Ana' }),
    });

    expect(await app.listRows(owners)).toMatchObject([
      { lastVisitAt: null },
      { lastVisitAt: '2027-01-12T10:24' },
    ]);
  });

  it('lets only one of two concurrent saves take the last Free slot', async () => {
    const { app, ownerId } = await createAppWithPet({ plan: 'free' });
    await repeatInsert(3, () => insertPetFixture(app, { ownerId }));

    await Promise.allSettled([1, 2].map(() => app.runWrite(savePet, buildPetInput({ ownerId }))));

    expect(await app.runQuery(countPets)).toBe(5);
  });

  it('reads and edits all 40 pets of a trial that has ended', async () => {
    const app = await createTestApp({ plan: 'trial' });
    const ownerId = await insertOwnerFixture(app);
    const petIds = await repeatInsert(40, () => app.runWrite(savePet, buildPetInput({ ownerId })));
    app.clock.setNow('2027-02-01T10:00');

    for (const id of petIds)
      await app.runWrite(savePet, buildPetInput({ id, ownerId, name: 'Editado' }));

    expect(await searchPetNames(app, 'editado')).toHaveLength(40);
  });
});

it('deletes every record of an owner with the owner', async () => {
  const { app, ownerId, petId } = await createAppWithPet();
  await insertPetFixture(app, { id: petId, ownerId, weightKg: 4, photo: 'AAAA' });
  await insertAppointmentFixture(app, { petId });
  await insertTreatmentFixture(app, { petId });
  await app.runWrite(recordCare, buildCareInput({ petId }));

  await app.runQuery(deleteOwnerRow, ownerId);

  expect((await readAllTables(app)).flat()).toEqual(await app.listRows(settings));
});

it('merges appointments, care records and treatments, newest first', async () => {
  const { app, petId } = await createAppWithPet();
  await insertTreatmentFixture(app, { petId, startDate: '2026-11-03' });
  await insertAppointmentFixture(app, { petId, start: '2026-09-18T10:00' });
  await app.runWrite(recordCare, buildCareInput({ petId }));

  const history = await app.runQuery(
    listPetHistory,
    petId,
    ['appointment', 'care', 'treatment'],
    ALL_ROWS,
  );

  expect(history.map(({ kind }) => kind)).toEqual(['care', 'treatment', 'appointment']);
});

describe('the only pet of an owner has died', () => {
  async function createAppWithDeceasedPet() {
    const { app, petId } = await createAppWithPet();
    await insertReminderFixture(app, { petId, dueDate: '2027-01-02' });
    await insertAppointmentFixture(app, { petId, start: '2027-01-13T10:00' });
    await app.runWrite(markPetDeceased, petId);
    return { app, petId };
  }

  it('cancels its future appointment and keeps it in the history', async () => {
    const { app, petId } = await createAppWithDeceasedPet();

    expect(await app.runQuery(listPetHistory, petId, ['appointment'], ALL_ROWS)).toMatchObject([
      { appointment: { status: 'cancelled' } },
    ]);
  });

  it('lists none of its reminders', async () => {
    const { app } = await createAppWithDeceasedPet();

    expect(
      await app.runQuery(listSectionRows, getSectionRange('overdue', TODAY), undefined, ALL_ROWS),
    ).toEqual([]);
  });

  it('leaves it out of every notification', async () => {
    const { app } = await createAppWithDeceasedPet();

    await rescheduleNotifications(app);

    expect(JSON.stringify(app.device.getState().scheduledNotifications)).not.toMatch(/Toby|Tienes/);
  });

  it('leaves its owner out of the campaign', async () => {
    const { app } = await createAppWithDeceasedPet();

    expect(
      await app.runQuery(listRecipients, buildInactiveOwnerSource(90, TODAY), ALL_ROWS),
    ).toEqual([]);
  });

  it('brings its reminders back when the death is reverted', async () => {
    const { app, petId } = await createAppWithDeceasedPet();

    await app.runWrite(unmarkPetDeceased, petId);

    expect(await app.runQuery(countActiveReminders, getSectionRange('overdue', TODAY))).toBe(1);
  });
});
