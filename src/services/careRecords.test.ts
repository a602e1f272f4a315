import {
  buildCareInput,
  createAppWithPet,
  insertReminderFixture,
  repeatInsert,
} from '@/__tests__/support/fixtures';
import { TODAY } from '@/__tests__/support/testApp';
import { listActiveRemindersOfType, updateReminder } from '@/database/reminders';
import { careRecords, reminders } from '@/database/schema';
import { getVaccinationSummary } from '@/database/vaccinationStatus';
import { deleteCareRecord, recordCare } from './careRecords';

async function createAppWithRabiesDue() {
  const { app, petId } = await createAppWithPet();
  await insertReminderFixture(app, { petId, dueDate: '2027-01-20' });
  return { app, petId };
}

async function recordDose(app, fields) {
  await app.runWrite(recordCare, buildCareInput(fields));
  return (await app.listRows(careRecords)).at(-1).id;
}

it('moves the reminder of the same title, counting from performedOn', async () => {
  const { app, petId } = await createAppWithRabiesDue();

  await recordDose(app, { petId, title: 'antirrabica', performedOn: '2027-01-09' });

  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2028-01-09' }]);
});

it('moves nothing for a dose older than the latest', async () => {
  const { app, petId } = await createAppWithPet();
  await recordDose(app, { petId });

  await recordDose(app, { petId, performedOn: '2026-01-05' });

  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2028-01-12' }]);
});

it('keeps one record, with its lot, when the same dose is noted twice', async () => {
  const { app, petId } = await createAppWithPet();
  await recordDose(app, { petId, lotNumber: 'RB-1' });

  await recordDose(app, { petId });

  expect(await app.listRows(careRecords)).toMatchObject([{ lotNumber: 'RB-1' }]);
});

it('completes the reminder when the dose has no next one', async () => {
  const { app, petId } = await createAppWithRabiesDue();

  await recordDose(app, { petId, intervalDays: 0 });

  expect(await app.listRows(reminders)).toMatchObject([{ status: 'done' }]);
});

it('returns the reminder to its date when the record is deleted', async () => {
  const { app, petId } = await createAppWithRabiesDue();

  await app.runWrite(deleteCareRecord, await recordDose(app, { petId }));

  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2027-01-20' }]);
});

it('returns the reminder to its date when the record gets another title', async () => {
  const { app, petId } = await createAppWithRabiesDue();
  const id = await recordDose(app, { petId });

  await recordDose(app, { id, petId, title: 'Polivalente' });

  expect(await app.listRows(reminders)).toMatchObject([
    { title: 'Antirrábica', dueDate: '2027-01-20' },
    { title: 'Polivalente', dueDate: '2028-01-12' },
  ]);
});

it('leaves a rescheduled reminder unchanged when only the lot is corrected', async () => {
  const { app, petId } = await createAppWithPet();
  const id = await recordDose(app, { petId });
  await app.runQuery(updateReminder, (await app.listRows(reminders))[0].id, {
    dueDate: '2027-12-01',
  });

  await recordDose(app, { id, petId, lotNumber: 'RB-2' });

  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2027-12-01' }]);
});

describe('at the Free limit', () => {
  it('saves the record without a reminder', async () => {
    const { app, petId } = await createAppWithPet({ plan: 'free' });
    await repeatInsert(3, () => insertReminderFixture(app, { petId, type: 'bath' }));

    const result = await app.runWrite(recordCare, buildCareInput({ petId }));

    expect(result).toEqual({ isReminderBlocked: true });
    expect(await app.listRows(careRecords)).toMatchObject([{ reminderId: null }]);
  });

  it('keeps the reminder of an edited record', async () => {
    const { app, petId } = await createAppWithPet({ plan: 'free' });
    const id = await recordDose(app, { petId });
    await repeatInsert(5, () => insertReminderFixture(app, { petId, type: 'bath' }));

    await recordDose(app, { id, petId, intervalDays: 21 });

    expect(await app.runQuery(listActiveRemindersOfType, petId, 'vaccination')).toMatchObject([
      { dueDate: '2027-02-02' },
    ]);
  });
});

it.each([
  ['2025-06-01', 'overdue'],
  ['2026-01-12', 'due'],
  ['2026-06-01', 'upToDate'],
])('reports a yearly vaccination given on %s as %s', async (performedOn, status) => {
  const { app, petId } = await createAppWithPet();

  await recordDose(app, { petId, performedOn });

  expect(await app.runQuery(getVaccinationSummary, petId, TODAY)).toMatchObject({ status });
});
