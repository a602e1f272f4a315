import {
  buildCareInput,
  buildReminderInput,
  createAppWithPet,
  insertReminderFixture,
  repeatInsert,
} from '@/__tests__/support/fixtures';
import { readAllTables } from '@/__tests__/support/testApp';
import { findReminder } from '@/database/reminders';
import { careRecords, reminders } from '@/database/schema';
import { PlanLimitError } from '@/domain/plans';
import { recordCare } from './careRecords';
import { completeReminder, saveReminder, undoCompletion } from './reminders';

async function createAppWithReminder(fields = {}, options = {}) {
  const { app, petId } = await createAppWithPet({ now: '2027-01-09T10:00', ...options });
  const id = await insertReminderFixture(app, { petId, dueDate: '2027-01-20', ...fields });
  return { app, petId, reminder: await app.runQuery(findReminder, id) };
}

it('counts an early Done from dueDate', async () => {
  const { app, reminder } = await createAppWithReminder();

  await app.runWrite(completeReminder, reminder);

  expect(await app.listRows(reminders)).toMatchObject([
    { dueDate: '2028-01-20', status: 'active' },
  ]);
});

it('marks a reminder without an interval as done', async () => {
  const { app, reminder } = await createAppWithReminder({ intervalDays: 0 });

  await app.runWrite(completeReminder, reminder);

  expect(await app.listRows(reminders)).toMatchObject([{ status: 'done' }]);
});

it('writes a care record for today', async () => {
  const { app, reminder } = await createAppWithReminder();

  await app.runWrite(completeReminder, reminder);

  expect(await app.listRows(careRecords)).toMatchObject([
    { title: 'Antirrábica', performedOn: '2027-01-09' },
  ]);
});

it('advances one interval on a double tap', async () => {
  const { app, reminder } = await createAppWithReminder();

  await Promise.all([1, 2].map(() => app.runWrite(completeReminder, reminder)));

  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2028-01-20' }]);
});

it('restores the date and removes the care record on undo', async () => {
  const { app, reminder } = await createAppWithReminder();
  const expectedTables = await readAllTables(app);

  await app.runWrite(undoCompletion, await app.runWrite(completeReminder, reminder));

  expect(await readAllTables(app)).toEqual(expectedTables);
});

it('completes a repeating reminder above the Free limit', async () => {
  const { app, petId, reminder } = await createAppWithReminder({}, { plan: 'free' });
  await repeatInsert(5, () => insertReminderFixture(app, { petId }));

  expect(await app.runWrite(completeReminder, reminder)).toMatchObject({
    nextDueDate: '2028-01-20',
  });
});

it('refuses a fourth active reminder on Free', async () => {
  const { app, petId } = await createAppWithPet({ plan: 'free' });
  await repeatInsert(3, () => insertReminderFixture(app, { petId }));

  await expect(app.runWrite(saveReminder, buildReminderInput({ petId }))).rejects.toThrow(
    PlanLimitError,
  );
});

it('does not skip an interval when the dose was already recorded today', async () => {
  const { app, petId } = await createAppWithPet();
  await app.runWrite(recordCare, buildCareInput({ petId }));

  await app.runWrite(completeReminder, (await app.listRows(reminders))[0]);

  expect(await app.listRows(reminders)).toMatchObject([{ dueDate: '2028-01-12' }]);
});
