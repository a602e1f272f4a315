import {
  buildMedication,
  createAppWithPet,
  insertAppointmentFixture,
  insertOwnerFixture,
  insertTreatmentFixture,
} from '@/__tests__/support/fixtures';
import { TODAY } from '@/__tests__/support/testApp';
import { updateOwnerLastContact } from './owners';
import { ALL_ROWS } from './paging';
import {
  buildInactiveOwnerSource,
  buildOverdueReminderSource,
  countRecipients,
  getSendProgress,
  listRecipients,
} from './recipients';

const campaign = buildInactiveOwnerSource(90, TODAY);

it.each([
  ['2026-10-13T10:00', 1],
  ['2026-10-14T10:00', 0],
])('with an attended start of %s, the campaign has %i rows', async (start, expectedRowCount) => {
  const { app, petId } = await createAppWithPet();
  await insertAppointmentFixture(app, { petId, start, outcome: 'attended' });

  expect(await app.runQuery(countRecipients, campaign)).toBe(expectedRowCount);
});

it('skips owners who are booked, recently contacted or without a phone', async () => {
  const { app, petId } = await createAppWithPet();
  await insertAppointmentFixture(app, { petId });
  await app.runQuery(updateOwnerLastContact, await insertOwnerFixture(app), '2026-12-20T10:00');
  await insertOwnerFixture(app, { phone: null });

  expect(await app.runQuery(getSendProgress, campaign)).toEqual({
    totalCount: 3,
    sentCount: 1,
    nextRow: null,
  });
});

it('lists only the latest overdue dose of a medication, and no day without a dose', async () => {
  const { app, petId } = await createAppWithPet();
  await insertTreatmentFixture(app, {
    petId,
    startDate: '2027-01-08',
    medications: [buildMedication({ frequencyHours: 48, durationDays: 8 })],
  });

  expect(
    await app.runQuery(listRecipients, buildOverdueReminderSource(TODAY), ALL_ROWS),
  ).toMatchObject([{ dueDate: '2027-01-10' }]);
});
