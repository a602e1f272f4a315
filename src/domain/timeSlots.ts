import { findOverlaps } from './appointments';
import {
  addMinutesToLocalDateTime,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from './dates';
import type { AppointmentWithPet, Settings } from './entities';

export interface DaySchedule {
  date: LocalDate;
  /** In order of `start`. Includes appointments of the day before that run past midnight. */
  appointments: AppointmentWithPet[];
  hours: Pick<Settings, 'openingTime' | 'closingTime'>;
  now: LocalDateTime;
}

export interface TimeSlot {
  time: LocalTime;
  busyPetName: string | null;
}

const SLOT_MINUTES = 30;

/** The slots between opening and closing time, without those of today that have already ended. */
export function buildTimeSlots({ date, appointments, hours, now }: DaySchedule): TimeSlot[] {
  const slots: TimeSlot[] = [];
  const closing = joinDateAndTime(date, hours.closingTime);
  let start = joinDateAndTime(date, hours.openingTime);

  while (start < closing) {
    const end = addMinutesToLocalDateTime(start, SLOT_MINUTES);
    if (date !== getDatePart(now) || end > now) {
      const [overlap] = findOverlaps({ start, durationMin: SLOT_MINUTES }, appointments);
      slots.push({ time: getTimePart(start), busyPetName: overlap?.pet.name ?? null });
    }
    start = end;
  }
  return slots;
}
