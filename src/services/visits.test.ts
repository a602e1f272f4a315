import {
  createAppWithPet,
  insertAppointmentFixture,
  insertReminderFixture,
  repeatInsert,
} from '@/__tests__/support/fixtures';
import { readAllTables, TODAY } from '@/__tests__/support/testApp';
import { findAppointment, findRebooking, updateAppointment } from '@/database/appointments';
import { appointments, careRecords, reminders, weightMeasurements } from '@/database/schema';
import { PlanLimitError } from '@/domain/plans';
import { completeReminder } from './reminders';
import { loadVisitDraft } from './visitDraft';
import { attendNow, attendWalkIn, saveVisit } from './visits';

async function createAppWithVisit(fields = {}, options = {}) {
  const { app, petId } = await createAppWithPet(options);
  const appointmentId = await insertAppointmentFixture(app, {
    petId,
    outcome: 'attended',
    ...fields,
  });

  async function saveDraft(changes) {
    const { appointment, care } = await app.runQuery(loadVisitDraft, appointmentId);
    return app.runWrite(saveVisit, {
      ...appointment,
      appointmentId,
      care,
      weightKg: null,
      rebookingWeekCount: null,
      ...changes,
    });
  }
  return { app, petId, appointmentId, saveDraft };
}

it('rebooks at the same wall-clock time across the clock change in Madrid', async () => {
  const { app, appointmentId, saveDraft } = await createAppWithVisit({ start: '2027-03-27T10:00' });

  await saveDraft({ rebookingWeekCount: 2 });

  expect(await app.runQuery(findRebooking, appointmentId)).toMatchObject({
    start: '2027-04-10T10:00',
  });
});

it('changes nothing when the same visit is saved again', async () => {
  const { app, saveDraft } = await createAppWithVisit({ services: ['bath'] });
  await saveDraft({ weightKg: 6, rebookingWeekCount: 4 });
  const expectedTables = await readAllTables(app);

  await saveDraft({ weightKg: 6, rebookingWeekCount: 4 });

  expect(await readAllTables(app)).toEqual(expectedTables);
});

it('removes what a later save clears', async () => {
  const { app, saveDraft } = await createAppWithVisit();
  await saveDraft({});
  const expectedTables = await readAllTables(app);
  await saveDraft({ services: ['bath'], weightKg: 6, rebookingWeekCount: 4 });

  await saveDraft({ services: ['consultation'] });

  expect(await readAllTables(app)).toEqual(expectedTables);
});

it('keeps a rebooking that the user has moved', async () => {
  const { app, appointmentId, saveDraft } = await createAppWithVisit();
  await saveDraft({ rebookingWeekCount: 4 });
  await app.runQuery(updateAppointment, (await app.runQuery(findRebooking, appointmentId)).id, {
    start: '2027-02-10T09:00',
  });

  await saveDraft({ rebookingWeekCount: null });

  expect(await app.runQuery(findRebooking, appointmentId)).toMatchObject({
    start: '2027-02-10T09:00',
  });
});

it('creates the next bath reminder after a bath', async () => {
  const { app, saveDraft } = await createAppWithVisit({ services: ['bath'] });

  await saveDraft({});

  expect(await app.listRows(reminders)).toMatchObject([{ type: 'bath', dueDate: '2027-02-11' }]);
});

it('does not assume a vaccination that is due months later', async () => {
  const { app, petId, saveDraft } = await createAppWithVisit({ services: ['vaccination'] });
  await insertReminderFixture(app, { petId, dueDate: '2027-09-01' });

  await saveDraft({});

  expect(await app.listRows(careRecords)).toEqual([]);
});

it('writes nothing when the rebooking passes the Free limit', async () => {
  const { app, petId, saveDraft } = await createAppWithVisit({}, { plan: 'free' });
  await repeatInsert(14, () => insertAppointmentFixture(app, { petId }));

  await expect(saveDraft({ weightKg: 6, rebookingWeekCount: 2 })).rejects.toThrow(PlanLimitError);

  expect(await app.listRows(weightMeasurements)).toEqual([]);
});

it.each([
  [
    ['bath', 'grooming'],
    ['bath', 'grooming'],
  ],
  [['surgery'], ['consultation']],
])('after %j, a walk-in is attended now with %j', async (lastServices, services) => {
  const { app, petId } = await createAppWithVisit({ services: lastServices });

  const appointmentId = await app.runWrite(attendWalkIn, petId);

  expect(await app.runQuery(findAppointment, appointmentId)).toMatchObject({
    start: '2027-01-12T10:24',
    status: 'attended',
    services,
  });
});

it('does not suggest a second vaccine after the first was marked done', async () => {
  const { app, petId, saveDraft } = await createAppWithVisit({ services: ['vaccination'] });
  await insertReminderFixture(app, { petId, title: 'Polivalente', dueDate: '2027-02-01' });
  await app.runWrite(completeReminder, {
    id: await insertReminderFixture(app, { petId }),
    dueDate: TODAY,
  });

  await saveDraft({});

  expect(await app.listRows(careRecords)).toMatchObject([{ title: 'Antirrábica' }]);
});

it('attends the booking of a pet that arrives for it, and adds no second appointment', async () => {
  const { app, petId } = await createAppWithPet();
  await insertAppointmentFixture(app, { petId, start: '2027-01-12T10:30' });

  await app.runWrite(attendNow, petId);

  expect(await app.listRows(appointments)).toMatchObject([
    { start: '2027-01-12T10:30', status: 'attended' },
  ]);
});
