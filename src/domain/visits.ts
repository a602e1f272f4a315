import {
  addDaysToLocalDate,
  DAYS_PER_WEEK,
  getDatePart,
  getTimePart,
  joinDateAndTime,
  type LocalDate,
  type LocalDateTime,
} from './dates';
import { DOSE_TYPES, type Appointment } from './entities';

export const REBOOKING_WEEK_COUNTS = [2, 4, 6, 8];

/** The services that leave a care record and a next reminder. */
export const VISIT_CARE_TYPES = [...DOSE_TYPES, 'bath'] as const;
export type VisitCareType = (typeof VISIT_CARE_TYPES)[number];

export function calculateRebookingStart(start: LocalDateTime, weekCount: number): LocalDateTime {
  return joinDateAndTime(
    addDaysToLocalDate(getDatePart(start), weekCount * DAYS_PER_WEEK),
    getTimePart(start),
  );
}

/** Null once `rebooking` was moved or closed: the visit sheet then leaves it unchanged. */
export function findRebookingWeekCount(
  appointment: Appointment,
  rebooking: Appointment,
): number | null {
  if (rebooking.status !== 'pending' || rebooking.petId !== appointment.petId) return null;
  return (
    REBOOKING_WEEK_COUNTS.find(
      (weekCount) => calculateRebookingStart(appointment.start, weekCount) === rebooking.start,
    ) ?? null
  );
}

/** An appointment attended before its day took place on the day that it was attended. */
export function getVisitDate({ start, attendedAt }: Appointment): LocalDate {
  return getDatePart(attendedAt && attendedAt < start ? attendedAt : start);
}
