import {
  createAppWithPet,
  insertAppointmentFixture,
  insertReminderFixture,
  repeatInsert,
} from '@/__tests__/support/fixtures';
import { createTestApp } from '@/__tests__/support/testApp';
import { addMinutesToLocalDateTime, parseLocalDate } from '@/domain/dates';
import { setAppointmentOutcome } from './appointments';
import { rescheduleNotifications } from './rescheduleNotifications';

async function listScheduled(app, channel) {
  await rescheduleNotifications(app);
  return app.device
    .getState()
    .scheduledNotifications.filter((notification) => notification.channel === channel);
}

describe('with 200 future appointments', () => {
  async function createBusyApp() {
    const { app, petId } = await createAppWithPet();
    await repeatInsert(200, (index) =>
      insertAppointmentFixture(app, {
        petId,
        start: addMinutesToLocalDateTime('2027-01-12T11:00', index * 60),
      }),
    );
    return app;
  }

  it('schedules 14 summaries from tomorrow', async () => {
    const summaries = await listScheduled(await createBusyApp(), 'summary');

    expect([summaries.length, summaries[0].triggerAt]).toEqual([14, '2027-01-13T08:00']);
  });

  it('schedules the 46 soonest alerts that are not in the past', async () => {
    const alerts = await listScheduled(await createBusyApp(), 'appointments');

    expect([alerts.length, alerts[0].triggerAt, alerts.at(-1).triggerAt]).toEqual([
      46,
      '2027-01-12T11:00',
      '2027-01-14T08:00',
    ]);
  });
});

it('gives each summary the counts of its own day', async () => {
  const { app, petId } = await createAppWithPet();
  await insertReminderFixture(app, { petId, dueDate: '2027-01-13' });
  await insertAppointmentFixture(app, { petId, start: '2027-01-14T10:00' });

  const [first, second] = await listScheduled(app, 'summary');

  expect([first.body, second.body]).toEqual([
    'Tienes 1 recordatorio para hoy.',
    'Tienes 1 cita y 1 recordatorio vencido.',
  ]);
});

it('asks in the last summary to open the app', async () => {
  const summaries = await listScheduled(
    await createTestApp({ now: '2027-01-12T07:00' }),
    'summary',
  );

  expect(summaries.at(-1).body).toContain('Abre Trufa');
});

it('keeps the summary at 08:00 across the clock change in Madrid', async () => {
  const summaries = await listScheduled(
    await createTestApp({ now: '2027-03-26T12:00' }),
    'summary',
  );

  expect(summaries.slice(0, 2).map(({ triggerAt }) => parseLocalDate(triggerAt))).toEqual([
    new Date('2027-03-27T08:00+01:00'),
    new Date('2027-03-28T08:00+02:00'),
  ]);
});

it('cancels the alert of an appointment that is cancelled', async () => {
  const { app, petId } = await createAppWithPet();
  const appointmentId = await insertAppointmentFixture(app, { petId });
  await rescheduleNotifications(app);

  await app.runWrite(setAppointmentOutcome, { appointmentId, outcome: 'cancelled' });

  expect(await listScheduled(app, 'appointments')).toEqual([]);
});

it('schedules everything once permission is granted', async () => {
  const app = await createTestApp({ notifications: 'denied' });
  await rescheduleNotifications(app);

  app.device.setState({ notifications: 'granted' });

  expect(await listScheduled(app, 'summary')).toHaveLength(14);
});

it('schedules the rest when one notification is rejected', async () => {
  const app = await createTestApp();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(new Error('trigger is in the past'));

  expect(await listScheduled(app, 'summary')).toHaveLength(13);
});

it('keeps an alert that the system has yet to deliver after its time', async () => {
  const { app, petId } = await createAppWithPet();
  await insertAppointmentFixture(app, { petId, start: '2027-01-12T12:00' });
  await rescheduleNotifications(app);
  app.clock.setNow('2027-01-12T11:05');

  await rescheduleNotifications(app, { replacesAll: true });

  expect(await listScheduled(app, 'appointments')).toHaveLength(1);
});
