import {
  buildAppointmentInput,
  createAppWithPet,
  insertAppointmentFixture,
  repeatInsert,
} from '@/__tests__/support/fixtures';
import { findAppointment, updateAppointment } from '@/database/appointments';
import { updateImportedLastVisit } from '@/database/clientRows';
import { appointments, owners } from '@/database/schema';
import { PlanLimitError } from '@/domain/plans';
import { deleteAppointment, saveAppointment, setAppointmentOutcome } from './appointments';
import { loadMonthOverview, loadOwnerOverview } from './overviews';
import { attendWalkIn } from './visits';

describe('lastVisitAt', () => {
  it('is cleared when the appointment is reverted', async () => {
    const { app, petId } = await createAppWithPet();
    const appointmentId = await insertAppointmentFixture(app, { petId, outcome: 'attended' });

    await app.runWrite(setAppointmentOutcome, { appointmentId, outcome: 'pending' });

    expect(await app.listRows(owners)).toMatchObject([{ lastVisitAt: null }]);
  });

  it('falls back to the imported date when the appointment is deleted', async () => {
    const { app, ownerId, petId } = await createAppWithPet();
    await app.runQuery(updateImportedLastVisit, ownerId, '2026-05-01T00:00');
    const appointmentId = await insertAppointmentFixture(app, { petId, outcome: 'attended' });

    await app.runWrite(deleteAppointment, appointmentId);

    expect(await app.listRows(owners)).toMatchObject([{ lastVisitAt: '2026-05-01T00:00' }]);
  });
});

it('counts two no-shows and one cancellation as 2, and as no visit', async () => {
  const { app, ownerId, petId } = await createAppWithPet();

  for (const outcome of ['noShow', 'noShow', 'cancelled'])
    await insertAppointmentFixture(app, { petId, outcome });

  expect(await app.runQuery(loadOwnerOverview, ownerId)).toMatchObject({
    totals: { noShowCount: 2 },
    owner: { lastVisitAt: null },
  });
});

it.each([
  [{ start: '2027-01-12T13:00' }, null],
  [{ notes: 'En ayunas' }, '2027-01-11T09:00'],
])('after the edit %j, confirmedAt is %s', async (changes, confirmedAt) => {
  const { app, petId } = await createAppWithPet();
  const id = await insertAppointmentFixture(app, { petId });
  await app.runQuery(updateAppointment, id, { confirmedAt: '2027-01-11T09:00' });

  await app.runWrite(saveAppointment, buildAppointmentInput({ id, petId, ...changes }));

  expect(await app.listRows(appointments)).toMatchObject([{ confirmedAt }]);
});

describe('with 15 cancelled appointments this month on Free', () => {
  async function createAppWithFullMonth() {
    const { app, petId } = await createAppWithPet({ plan: 'free' });
    const [appointmentId] = await repeatInsert(15, () =>
      insertAppointmentFixture(app, { petId, outcome: 'cancelled' }),
    );
    return { app, petId, appointmentId };
  }

  it('refuses another one', async () => {
    const { app, petId } = await createAppWithFullMonth();

    await expect(app.runWrite(saveAppointment, buildAppointmentInput({ petId }))).rejects.toThrow(
      PlanLimitError,
    );
  });

  it('refuses a walk-in', async () => {
    const { app, petId } = await createAppWithFullMonth();

    await expect(app.runWrite(attendWalkIn, petId)).rejects.toThrow(PlanLimitError);
  });

  it('moves one within the month', async () => {
    const { app, petId, appointmentId } = await createAppWithFullMonth();

    await app.runWrite(
      saveAppointment,
      buildAppointmentInput({ id: appointmentId, petId, start: '2027-01-31T18:00' }),
    );

    expect(await app.runQuery(findAppointment, appointmentId)).toMatchObject({
      start: '2027-01-31T18:00',
    });
  });
});

it('totals the prices of the attended appointments of a month in minor units', async () => {
  const { app, petId } = await createAppWithPet();
  for (const [outcome, priceMinorUnits, isPaid] of [
    ['attended', 10, true],
    ['attended', 20, true],
    ['attended', 1500, false],
    ['cancelled', 900, false],
  ]) {
    await app.runQuery(updateAppointment, await insertAppointmentFixture(app, { petId, outcome }), {
      priceMinorUnits,
      isPaid,
    });
  }

  const { totals } = await app.runQuery(loadMonthOverview, '2027-01-01');

  expect(totals).toMatchObject({ paidMinorUnits: 30, unpaidMinorUnits: 1500 });
});

it.each([
  ['cancelled', [{ status: 'pending' }]],
  ['noShow', [{ isNoShow: true }, { status: 'pending' }]],
])(
  'gives a %s appointment that is rescheduled a pending booking',
  async (outcome, expectedRows) => {
    const { app, petId } = await createAppWithPet();
    const id = await insertAppointmentFixture(app, { petId, outcome });

    await app.runWrite(
      saveAppointment,
      buildAppointmentInput({ id, petId, start: '2027-01-15T10:00' }),
    );

    expect(await app.listRows(appointments)).toMatchObject(expectedRows);
  },
);
