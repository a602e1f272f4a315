import type { LocalNotification } from '@/dependencies/notifier';
import { getDatePart, getTimePart } from '@/domain/dates';
import type { AppointmentAlert, DailySummary } from '@/domain/notificationSchedule';
import { t } from '@/i18n';
import { describeServices } from '@/i18n/descriptions';
import { joinDetails, joinWithAnd } from '@/i18n/listFormats';

export function buildSummaryNotification({
  triggerAt,
  appointmentCount,
  dueCount,
  overdueCount,
  isLast,
}: DailySummary): LocalNotification {
  const counts = joinWithAnd([
    appointmentCount > 0 && t('counts.appointments', { count: appointmentCount }),
    dueCount > 0 && t('notifications.dueCount', { count: dueCount }),
    overdueCount > 0 && t('notifications.overdueCount', { count: overdueCount }),
  ]);
  const summary = counts ? t('notifications.summary', { counts }) : t('notifications.emptySummary');
  return {
    id: `summary:${getDatePart(triggerAt)}`,
    channel: 'summary',
    triggerAt,
    title: t('notifications.summaryTitle'),
    body: isLast ? `${summary} ${t('notifications.lastSummary')}` : summary,
    route: dueCount + overdueCount > 0 ? '/reminders' : '/agenda',
  };
}

/** States the clock time, because Android can deliver an inexact alarm late. */
export function buildAlertNotification({
  triggerAt,
  appointment,
}: AppointmentAlert): LocalNotification {
  const { id, start, services, pet } = appointment;
  return {
    id: `appointment:${id}`,
    channel: 'appointments',
    triggerAt,
    title: t('notifications.alertTitle', { petName: pet.name, time: getTimePart(start) }),
    body: joinDetails([describeServices(services), pet.ownerName]),
    route: `/appointments/${id}`,
  };
}
