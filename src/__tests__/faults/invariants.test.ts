import {
  buildAppointmentInput,
  buildCareInput,
  buildPetInput,
  buildReminderInput,
  buildTreatmentInput,
} from '@/__tests__/support/fixtures';
import { createTestApp, TODAY } from '@/__tests__/support/testApp';
import { listAppointmentsAroundDay } from '@/database/appointments';
import { deleteOwnerRow } from '@/database/owners';
import { ALL_ROWS } from '@/database/paging';
import { listPets } from '@/database/pets';
import { listSectionRows } from '@/database/reminderSections';
import { appointments, careRecords, owners, pets, reminders, treatments } from '@/database/schema';
import {
  addDaysToLocalDate,
  addMinutesToLocalDateTime,
  joinDateAndTime,
  toHourTime,
} from '@/domain/dates';
import { getSectionRange } from '@/domain/reminders';
import { deleteAppointment, saveAppointment, setAppointmentOutcome } from '@/services/appointments';
import { deleteCareRecord, recordCare } from '@/services/careRecords';
import { loadDashboardOverview } from '@/services/overviews';
import { saveOwner } from '@/services/owners';
import { deletePet, markPetDeceased, savePet } from '@/services/pets';
import { completeReminder, saveReminder } from '@/services/reminders';
import { rescheduleNotifications } from '@/services/rescheduleNotifications';
import { deleteTreatment, saveTreatment, suspendTreatment } from '@/services/treatments';
import { attendWalkIn } from '@/services/visits';
import { createRandom } from '@dev/fixtures/random';

const ROUND_COUNT = 60;

/** Each operation works on rows that were read earlier, so a concurrent one may have deleted them. */
async function pickOperations(app, random) {
  async function pickRow(table) {
    const rows = await app.listRows(table);
    return rows.length > 0 ? random.pickItem(rows) : { id: 'missing' };
  }
  const [owner, pet, appointment, reminder, treatment, careRecord] = await Promise.all(
    [owners, pets, appointments, reminders, treatments, careRecords].map(pickRow),
  );
  const petId = pet.id;
  const date = addDaysToLocalDate(TODAY, random.pickInteger(-3, 25));
  const start = joinDateAndTime(date, toHourTime(random.pickInteger(9, 18)));

  const additions = [
    [saveOwner, { name: 'Ana', phone: null, notes: null }],
    [savePet, buildPetInput({ ownerId: owner.id })],
    [savePet, buildPetInput({ id: petId, ownerId: owner.id })],
    [saveAppointment, buildAppointmentInput({ petId, start })],
    [saveAppointment, buildAppointmentInput({ id: appointment.id, petId, start })],
    [
      setAppointmentOutcome,
      {
        appointmentId: appointment.id,
        outcome: random.pickItem(['pending', 'attended', 'cancelled', 'noShow']),
      },
    ],
    [attendWalkIn, petId],
    [
      saveReminder,
      buildReminderInput({ petId, dueDate: date, intervalDays: random.pickItem([0, 1]) }),
    ],
    [completeReminder, reminder],
    [recordCare, buildCareInput({ petId })],
    [saveTreatment, buildTreatmentInput({ petId, startDate: date })],
  ];
  const removals = [
    [deleteAppointment, appointment.id],
    [deletePet, petId],
    [markPetDeceased, petId],
    [deleteCareRecord, careRecord.id],
    [suspendTreatment, treatment.id],
    [deleteTreatment, { treatmentId: treatment.id, deletesReminders: random.pickBoolean(50) }],
    [({ connection }, id) => deleteOwnerRow(connection, id), owner.id],
  ];
  return Array.from({ length: random.pickInteger(1, 6) }, () =>
    random.pickItem(random.pickBoolean(88) ? additions : removals),
  );
}

/** Runs a seeded sequence on the Free plan, and yields the app and its rows after each round. */
async function* runRandomOperations(seed) {
  const app = await createTestApp({ plan: 'free' });
  const random = createRandom(seed);
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const operations = await pickOperations(app, random);
    const results = await Promise.allSettled(
      operations.map(([operation, input]) =>
        app.runWrite(operation, input).then(() => rescheduleNotifications(app)),
      ),
    );
    const unexpectedFailure = results.find(
      ({ reason }) => reason && !/limit of|has no row|FOREIGN KEY/.test(reason.message),
    );
    if (unexpectedFailure) throw unexpectedFailure.reason;

    const [ownerRows, petRows, appointmentRows, reminderRows] = await Promise.all(
      [owners, pets, appointments, reminders].map(app.listRows),
    );
    const isLiving = ({ petId }) => !petRows.find(({ id }) => id === petId).deceasedOn;
    yield {
      app,
      ownerRows,
      petRows,
      appointmentRows,
      isLiving,
      activeReminders: reminderRows.filter((row) => row.status === 'active' && isLiving(row)),
    };
  }
}

describe.each([1, 2, 3])('a random sequence with seed %i', (seed) => {
  it('stays within the Free limits', async () => {
    for await (const { petRows, appointmentRows, activeReminders } of runRandomOperations(seed)) {
      expect(petRows.length).toBeLessThanOrEqual(5);
      expect(
        appointmentRows.filter(({ start }) => start.startsWith('2027-01')).length,
      ).toBeLessThanOrEqual(15);
      expect(activeReminders.length).toBeLessThanOrEqual(3);
    }
  });

  it('sets lastVisitAt exactly for the owners with an attended appointment', async () => {
    for await (const { ownerRows, petRows, appointmentRows } of runRandomOperations(seed)) {
      const attendedPetIds = appointmentRows
        .filter(({ status }) => status === 'attended')
        .map(({ petId }) => petId);
      const expectedOwnerIds = petRows
        .filter(({ id }) => attendedPetIds.includes(id))
        .map(({ ownerId }) => ownerId);

      expect(
        new Set(ownerRows.filter(({ lastVisitAt }) => lastVisitAt).map(({ id }) => id)),
      ).toEqual(new Set(expectedOwnerIds));
    }
  });

  it('leaves no orphan row', async () => {
    for await (const { app } of runRandomOperations(seed)) {
      expect(await app.driver.executeStatement('pragma foreign_key_check', [])).toEqual([]);
    }
  });

  it('keeps the dashboard counts equal to their lists', async () => {
    for await (const { app } of runRandomOperations(seed)) {
      const { overdueCount, dueTodayCount, petCount, todayTotals } = await app.runQuery(
        loadDashboardOverview,
        `${TODAY}T10:24`,
      );
      const lists = await Promise.all([
        app.runQuery(listSectionRows, getSectionRange('overdue', TODAY), undefined, ALL_ROWS),
        app.runQuery(listSectionRows, getSectionRange('today', TODAY), undefined, ALL_ROWS),
        app.runQuery(listPets, { query: '', includesDeceased: true, today: TODAY }, ALL_ROWS),
        app
          .runQuery(listAppointmentsAroundDay, TODAY)
          .then((rows) =>
            rows.filter(({ start, status }) => start.startsWith(TODAY) && status !== 'cancelled'),
          ),
      ]);

      expect([
        overdueCount,
        dueTodayCount,
        petCount,
        todayTotals.pendingCount + todayTotals.attendedCount,
      ]).toEqual(lists.map(({ length }) => length));
    }
  });

  it('keeps the scheduled alerts equal to the stored appointments', async () => {
    for await (const { app, appointmentRows, isLiving } of runRandomOperations(seed)) {
      const alerts = app.device
        .getState()
        .scheduledNotifications.filter(({ channel }) => channel === 'appointments');
      const expectedRows = appointmentRows.filter(
        (row) => row.status === 'pending' && row.start > `${TODAY}T11:30` && isLiving(row),
      );

      expect(alerts.map(({ route, triggerAt }) => `${route} ${triggerAt}`).sort()).toEqual(
        expectedRows
          .map(({ id, start }) => `/appointments/${id} ${addMinutesToLocalDateTime(start, -60)}`)
          .sort(),
      );
    }
  });
});
