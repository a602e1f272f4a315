import { addDaysToLocalDate, listConsecutiveDates, type LocalDate } from './dates';
import type { Medication, Treatment } from './entities';

export type TreatmentStatus = 'scheduled' | 'active' | 'finished' | 'suspended';

interface MedicationDay {
  dayIndex: number;
  date: LocalDate;
  isRestDay: boolean;
}

const HOURS_PER_DAY = 24;

/** Only a whole number of days between doses fixes which days have none. */
export function listMedicationDays(
  { frequencyHours, durationDays }: Pick<Medication, 'frequencyHours' | 'durationDays'>,
  startDate: LocalDate,
): MedicationDay[] {
  const daysPerDose = frequencyHours % HOURS_PER_DAY === 0 ? frequencyHours / HOURS_PER_DAY : 1;
  return listConsecutiveDates(startDate, durationDays).map((date, dayIndex) => ({
    dayIndex,
    date,
    isRestDay: dayIndex % daysPerDose !== 0,
  }));
}

/** The day after the longest medication ends. */
export function getFollowUpDate({
  startDate,
  medications,
}: {
  startDate: LocalDate;
  medications: Pick<Medication, 'durationDays'>[];
}): LocalDate {
  return addDaysToLocalDate(
    startDate,
    Math.max(0, ...medications.map(({ durationDays }) => durationDays)),
  );
}

export function getTreatmentStatus(treatment: Treatment, today: LocalDate): TreatmentStatus {
  if (treatment.suspendedOn) return 'suspended';
  if (today < treatment.startDate) return 'scheduled';
  return today < getFollowUpDate(treatment) ? 'active' : 'finished';
}
