import { Mutex } from 'async-mutex';
import {
  listPendingAppointmentsFrom,
  listPendingAppointmentsInRange,
} from '@/database/pendingAppointments';
import { countAppointmentsByDate } from '@/database/appointmentTotals';
import type { Connection } from '@/database/createDatabase';
import { countActiveReminders, countRemindersByDate } from '@/database/reminders';
import { getSettings } from '@/database/settings';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import type { LocalNotification, Notifier } from '@/dependencies/notifier';
import {
  addMinutesToLocalDateTime,
  getDatePart,
  getDayRange,
  joinDateAndTime,
  toHourTime,
  toLocalDateTime,
  type LocalDateTime,
} from '@/domain/dates';
import {
  ALERT_LEAD_MINUTES,
  buildNotificationSchedule,
  MAX_ALERT_COUNT,
  SUMMARY_COUNT,
} from '@/domain/notificationSchedule';
import { getSectionRange } from '@/domain/reminders';
import { logError } from './logError';
import {
  buildAlertNotification,
  buildSummaryNotification,
  getAlertId,
  getSummaryId,
} from './notificationContent';

const rescheduleMutex = new Mutex();

/** What each notifier holds, as JSON by id, so that a save sends it only the differences. */
const scheduledByNotifier = new WeakMap<Notifier, Map<string, string>>();

async function loadNotifications(
  connection: Connection,
  now: LocalDateTime,
): Promise<LocalNotification[]> {
  const today = getDatePart(now);
  const summaryRange = getDayRange(today, SUMMARY_COUNT + 1);
  const firstAlertedStart = addMinutesToLocalDateTime(now, ALERT_LEAD_MINUTES + 1);
  const { summaries, alerts } = buildNotificationSchedule({
    now,
    settings: await getSettings(connection),
    overdueCount: await countActiveReminders(connection, getSectionRange('overdue', today)),
    reminderCountsByDate: await countRemindersByDate(connection, summaryRange),
    appointmentCountsByDate: await countAppointmentsByDate(connection, summaryRange),
    pendingAppointments: await listPendingAppointmentsFrom(
      connection,
      firstAlertedStart,
      MAX_ALERT_COUNT,
    ),
  });
  return [...summaries.map(buildSummaryNotification), ...alerts.map(buildAlertNotification)];
}

/** Their time has passed, but Android can deliver an inexact alarm late, so they are not cancelled. */
async function loadElapsedIds(connection: Connection, now: LocalDateTime): Promise<string[]> {
  const lastStart = addMinutesToLocalDateTime(now, ALERT_LEAD_MINUTES + 1);
  const { notifyHour } = await getSettings(connection);
  const imminentAppointments = await listPendingAppointmentsInRange(connection, {
    start: now,
    end: lastStart,
  });
  return [
    getSummaryId(joinDateAndTime(getDatePart(now), toHourTime(notifyHour))),
    ...imminentAppointments.map(getAlertId),
  ];
}

async function applyNotifications(
  notifier: Notifier,
  notifications: LocalNotification[],
  elapsedIds: string[],
): Promise<void> {
  const scheduled =
    scheduledByNotifier.get(notifier) ??
    new Map((await notifier.listScheduledIds()).map((id) => [id, '']));
  scheduledByNotifier.set(notifier, scheduled);

  const retainedIds = new Set([...notifications.map(({ id }) => id), ...elapsedIds]);
  for (const id of [...scheduled.keys()].filter((id) => !retainedIds.has(id))) {
    await notifier.cancel(id);
    scheduled.delete(id);
  }
  for (const notification of notifications) {
    const content = JSON.stringify(notification);
    if (scheduled.get(notification.id) === content) continue;
    try {
      await notifier.schedule(notification);
      scheduled.set(notification.id, content);
    } catch (error) {
      // iOS rejects a trigger that has just passed, which must not cost the remaining ones.
      logError('scheduleNotification', error);
    }
  }
}

/**
 * Rebuilds the schedule from the stored rows. Never rejects. `replacesAll` is for when the system
 * may have dropped or shifted the notifications: a change of permission or of time zone.
 */
export function rescheduleNotifications(
  { database, clock, notifier }: ServiceDependencies,
  { replacesAll = false } = {},
): Promise<void> {
  return rescheduleMutex
    .runExclusive(async () => {
      const isGranted = (await notifier.getPermission()) === 'granted';
      if (replacesAll || !isGranted) scheduledByNotifier.delete(notifier);
      if (!isGranted) return notifier.cancelAll();

      const now = toLocalDateTime(clock.getCurrentDate());
      const notifications = await database.runQuery((connection) =>
        loadNotifications(connection, now),
      );
      const elapsedIds = await database.runQuery((connection) => loadElapsedIds(connection, now));
      await applyNotifications(notifier, notifications, elapsedIds);
    })
    .catch((error) => logError('rescheduleNotifications', error));
}
