import {
  buildMedication,
  buildTreatmentInput,
  createAppWithPet,
  insertTreatmentFixture,
} from '@/__tests__/support/fixtures';
import { TODAY } from '@/__tests__/support/testApp';
import { ALL_ROWS } from '@/database/paging';
import { deleteReminders, listActiveRemindersOfType } from '@/database/reminders';
import { listSectionRows } from '@/database/reminderSections';
import { reminders } from '@/database/schema';
import { findTreatment } from '@/database/treatments';
import { getSectionRange } from '@/domain/reminders';
import { acquirePro } from './entitlement';
import { completeReminder } from './reminders';
import { deleteTreatment, saveTreatment, suspendTreatment } from './treatments';

async function createAppWithTreatment(medicationFields = {}, options = {}) {
  const { app, petId } = await createAppWithPet(options);
  const treatmentId = await insertTreatmentFixture(app, {
    petId,
    medications: [buildMedication(medicationFields)],
  });
  return { app, petId, treatment: await app.runQuery(findTreatment, treatmentId) };
}

function editMedication(app, treatment, changes) {
  const { id, petId, diagnosis, startDate, notes, medications } = treatment;
  return app.runWrite(saveTreatment, {
    id,
    petId,
    diagnosis,
    startDate,
    notes,
    medications: [{ ...medications[0], ...changes }],
  });
}

it('creates a reminder for each day and a follow-up after the last', async () => {
  const { app } = await createAppWithTreatment({ durationDays: 2 });

  expect(await app.listRows(reminders)).toMatchObject([
    { title: 'Amoxicilina 250 mg cada 12 h', dueDate: '2027-01-12' },
    { title: 'Amoxicilina 250 mg cada 12 h', dueDate: '2027-01-13' },
    { title: 'Seguimiento: Otitis', dueDate: '2027-01-14' },
  ]);
});

it('puts the one follow-up after the longest medication', async () => {
  const { app, petId } = await createAppWithPet();

  await insertTreatmentFixture(app, {
    petId,
    medications: [buildMedication({ durationDays: 3 }), buildMedication({ durationDays: 10 })],
  });

  expect(await app.runQuery(listActiveRemindersOfType, petId, 'followUp')).toMatchObject([
    { dueDate: '2027-01-22' },
  ]);
});

it.each([
  [365, 1],
  [8, 1],
  [7, 7],
])('lists a %i-day treatment as %i rows in Upcoming', async (durationDays, expectedRowCount) => {
  const { app } = await createAppWithTreatment({ durationDays });

  expect(
    await app.runQuery(listSectionRows, getSectionRange('upcoming', TODAY), undefined, ALL_ROWS),
  ).toHaveLength(expectedRowCount);
});

describe('an edit', () => {
  it('updates the active reminders in place and keeps the done ones', async () => {
    const { app, treatment } = await createAppWithTreatment({ durationDays: 2 });
    const [firstDay, secondDay] = await app.listRows(reminders);
    await app.runWrite(completeReminder, firstDay);

    await editMedication(app, treatment, { dose: '500 mg' });

    expect(await app.listRows(reminders)).toMatchObject([
      { id: firstDay.id, status: 'done', title: 'Amoxicilina 250 mg cada 12 h' },
      { id: secondDay.id, title: 'Amoxicilina 500 mg cada 12 h' },
      { type: 'followUp' },
    ]);
  });

  it('removes the days that a shorter duration drops', async () => {
    const { app, treatment } = await createAppWithTreatment();

    await editMedication(app, treatment, { durationDays: 1 });

    expect(await app.listRows(reminders)).toMatchObject([
      { dueDate: '2027-01-12' },
      { type: 'followUp', dueDate: '2027-01-13' },
    ]);
  });

  it('removes the reminders of a replaced medication', async () => {
    const { app, petId, treatment } = await createAppWithTreatment();

    await editMedication(app, treatment, { id: undefined, name: 'Gotas', durationDays: 1 });

    expect(await app.runQuery(listActiveRemindersOfType, petId, 'medication')).toMatchObject([
      { title: 'Gotas 250 mg cada 12 h' },
    ]);
  });

  it('applies the Free limit only to the reminders that it adds', async () => {
    const { app, treatment } = await createAppWithTreatment({ durationDays: 5 }, { plan: 'free' });

    const result = await editMedication(app, treatment, { durationDays: 7 });

    expect(result.omittedCount).toBe(2);
    expect(await app.listRows(reminders)).toHaveLength(6);
  });

  it('does not bring back the reminders of a suspended treatment', async () => {
    const { app, treatment } = await createAppWithTreatment();
    await app.runWrite(suspendTreatment, treatment.id);

    await editMedication(app, treatment, { durationDays: 9 });

    expect(await app.listRows(reminders)).toMatchObject([{ type: 'followUp' }]);
  });
});

it.each([
  [true, 0],
  [false, 6],
])(
  'with deletesReminders %s, a deletion leaves %i reminders',
  async (deletesReminders, expectedCount) => {
    const { app, treatment } = await createAppWithTreatment();

    await app.runWrite(deleteTreatment, { treatmentId: treatment.id, deletesReminders });

    expect(await app.listRows(reminders)).toHaveLength(expectedCount);
  },
);

it('keeps a deleted reminder deleted after an edit', async () => {
  const { app, treatment } = await createAppWithTreatment();
  await app.runQuery(deleteReminders, [(await app.listRows(reminders)).at(-1).id]);

  expect(await editMedication(app, treatment, { dose: '500 mg' })).toMatchObject({
    createdCount: 0,
  });
});

it('creates the reminders that Free left out, on an edit after buying Pro', async () => {
  const { app, petId } = await createAppWithPet({ plan: 'free' });
  const { treatmentId } = await app.runWrite(saveTreatment, buildTreatmentInput({ petId }));
  await acquirePro(app, 'buy');

  expect(
    await editMedication(app, await app.runQuery(findTreatment, treatmentId), {}),
  ).toMatchObject({ createdCount: 3 });
});
