import { addMonthsToLocalDate, countMonthsBetween, type LocalDate } from './dates';

export const AGE_UNITS = ['years', 'months'] as const;

export interface Age {
  count: number;
  unit: (typeof AGE_UNITS)[number];
}

export const MONTHS_PER_YEAR = 12;

/** Complete months under one year, complete years from then on. */
export function calculateAge(birthDate: LocalDate, today: LocalDate): Age {
  const monthCount = Math.max(0, countMonthsBetween(birthDate, today));
  if (monthCount < MONTHS_PER_YEAR) return { count: monthCount, unit: 'months' };
  return { count: Math.floor(monthCount / MONTHS_PER_YEAR), unit: 'years' };
}

export function estimateBirthDate({ count, unit }: Age, today: LocalDate): LocalDate {
  return addMonthsToLocalDate(
    today,
    -Math.round(unit === 'years' ? count * MONTHS_PER_YEAR : count),
  );
}
