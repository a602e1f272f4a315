import type { LocalNotification } from '@/dependencies/notifier';
import { getTimePart, type LocalDateTime } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import type { AppointmentAlert, DailySummary } from '@/domain/notificationSchedule';
import { t } from '@/i18n';
import { describeServices } from '@/i18n/descriptions';
import { joinDetails, joinWithAnd } from '@/i18n/listFormats';

// An id includes its time, so that a notification which has moved is never taken for a late one.

export function getSummaryId(triggerAt: LocalDateTime): string {
  return `summary:${triggerAt}`;
}

export function getAlertId({ id, start }: Pick<Appointment, 'id' | 'start'>): string {
  return `appointment:${id}:${start}`;
}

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
    id: getSummaryId(triggerAt),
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
    id: getAlertId(appointment),
    channel: 'appointments',
    triggerAt,
    title: t('notifications.alertTitle', { petName: pet.name, time: getTimePart(start) }),
    body: joinDetails([describeServices(services), pet.ownerName]),
    route: `/appointments/${id}`,
  };
}
