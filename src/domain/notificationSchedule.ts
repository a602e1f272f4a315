import {
  addMinutesToLocalDateTime,
  getDatePart,
  joinDateAndTime,
  listConsecutiveDates,
  toHourTime,
  type LocalDate,
  type LocalDateTime,
} from './dates';
import type { AppointmentWithPet, Settings } from './entities';

/** iOS keeps only 64 pending notifications, so the two counts add up to 60. */
export const SUMMARY_COUNT = 14;
export const MAX_ALERT_COUNT = 46;
export const ALERT_LEAD_MINUTES = 60;

export interface ScheduleSource {
  now: LocalDateTime;
  settings: Pick<Settings, 'notifyHour' | 'hasAppointmentAlerts'>;
  /** Active reminders due before today. */
  overdueCount: number;
  reminderCountsByDate: Record<LocalDate, number>;
  appointmentCountsByDate: Record<LocalDate, number>;
  /** In order of `start`. */
  pendingAppointments: AppointmentWithPet[];
}

export interface DailySummary {
  triggerAt: LocalDateTime;
  appointmentCount: number;
  dueCount: number;
  overdueCount: number;
  /** No summary follows this one unless the app is opened. */
  isLast: boolean;
}

export interface AppointmentAlert {
  triggerAt: LocalDateTime;
  appointment: AppointmentWithPet;
}

/** Each day's counts assume that nothing is marked done before then; any change rebuilds them. */
function buildDailySummaries(source: ScheduleSource): DailySummary[] {
  const time = toHourTime(source.settings.notifyHour);
  const summaries: DailySummary[] = [];
  let { overdueCount } = source;

  for (const date of listConsecutiveDates(getDatePart(source.now), SUMMARY_COUNT + 1)) {
    const triggerAt = joinDateAndTime(date, time);
    const dueCount = source.reminderCountsByDate[date] ?? 0;
    const appointmentCount = source.appointmentCountsByDate[date] ?? 0;
    const isLast = summaries.length === SUMMARY_COUNT - 1;
    if (triggerAt > source.now)
      summaries.push({ triggerAt, appointmentCount, dueCount, overdueCount, isLast });
    overdueCount += dueCount;
  }
  return summaries.slice(0, SUMMARY_COUNT);
}

function buildAppointmentAlerts({
  now,
  settings,
  pendingAppointments,
}: ScheduleSource): AppointmentAlert[] {
  if (!settings.hasAppointmentAlerts) return [];
  return pendingAppointments
    .map((appointment) => ({
      appointment,
      triggerAt: addMinutesToLocalDateTime(appointment.start, -ALERT_LEAD_MINUTES),
    }))
    .filter(({ triggerAt }) => triggerAt > now)
    .slice(0, MAX_ALERT_COUNT);
}

export function buildNotificationSchedule(source: ScheduleSource): {
  summaries: DailySummary[];
  alerts: AppointmentAlert[];
} {
  return { summaries: buildDailySummaries(source), alerts: buildAppointmentAlerts(source) };
}
