import { getAppointmentEnd } from './appointments';
import {
  addMinutesToLocalDateTime,
  countMinutesBetween,
  getDatePart,
  joinDateAndTime,
  type LocalDateTime,
} from './dates';
import type { AppointmentWithPet } from './entities';
import type { DaySchedule } from './timeSlots';

export type AgendaItem = { id: string; start: LocalDateTime } & (
  | { kind: 'appointment'; appointment: AppointmentWithPet }
  | { kind: 'gap'; durationMin: number }
  | { kind: 'now' }
  | { kind: 'dayHeading' }
);

const MIN_GAP_MINUTES = 30;
const GAP_ALIGNMENT_MINUTES = 15;

function toAppointmentItem(appointment: AppointmentWithPet): AgendaItem {
  return { kind: 'appointment', id: appointment.id, start: appointment.start, appointment };
}

function roundUpToAlignment(dateTime: LocalDateTime): LocalDateTime {
  const excessMinutes = Number(dateTime.slice(-2)) % GAP_ALIGNMENT_MINUTES;
  return excessMinutes === 0
    ? dateTime
    : addMinutesToLocalDateTime(dateTime, GAP_ALIGNMENT_MINUTES - excessMinutes);
}

/** The free periods that are within opening hours and still ahead. */
function findGaps({ date, appointments, hours, now }: DaySchedule): AgendaItem[] {
  const gaps: AgendaItem[] = [];
  const opening = joinDateAndTime(date, hours.openingTime);
  const closing = joinDateAndTime(date, hours.closingTime);
  let start = now > opening ? roundUpToAlignment(now) : opening;

  function addGapUntil(end: LocalDateTime): void {
    const durationMin = countMinutesBetween(start, end < closing ? end : closing);
    if (durationMin >= MIN_GAP_MINUTES)
      gaps.push({ kind: 'gap', id: `gap:${start}`, start, durationMin });
  }

  for (const appointment of appointments.filter(({ status }) => status !== 'cancelled')) {
    addGapUntil(appointment.start);
    const end = getAppointmentEnd(appointment);
    if (end > start) start = end;
  }
  addGapUntil(closing);
  return gaps;
}

/** A day's appointments, free gaps and now line. Empty when the day has no appointment. */
export function buildDayTimeline(schedule: DaySchedule): AgendaItem[] {
  const { date, now } = schedule;
  const appointments = schedule.appointments.filter(({ start }) => getDatePart(start) === date);
  if (appointments.length === 0) return [];

  const nowLine: AgendaItem[] =
    getDatePart(now) === date ? [{ kind: 'now', id: 'now', start: now }] : [];
  return [...nowLine, ...appointments.map(toAppointmentItem), ...findGaps(schedule)].sort(
    (first, second) => countMinutesBetween(second.start, first.start),
  );
}

/** Keeps the order of `appointments`, and adds a heading before each day. */
export function groupAppointmentsByDay(appointments: AppointmentWithPet[]): AgendaItem[] {
  return appointments.flatMap((appointment, index): AgendaItem[] => {
    const date = getDatePart(appointment.start);
    const item = toAppointmentItem(appointment);
    const isSameDay = appointments[index - 1]?.start.startsWith(date);
    return isSameDay ? [item] : [{ kind: 'dayHeading', id: date, start: appointment.start }, item];
  });
}
