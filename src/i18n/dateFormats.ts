import { calculateAge } from '@/domain/ages';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDatePart,
  getTimePart,
  parseLocalDate,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import { capitalizeText } from '@/domain/text';
import calendar from './es/calendar.json';
import { t } from './index';

// Dates are assembled here, because `Intl` formats them differently on iOS and Android.

interface DateParts {
  day: number;
  month: string;
  shortMonth: string;
  year: number;
  weekday: string;
  shortWeekday: string;
}

export function getDateParts(localDate: LocalDate): DateParts {
  const date = parseLocalDate(localDate);
  const month = calendar.months[date.getMonth()] ?? '';
  const weekday = calendar.weekdays[date.getDay()] ?? '';
  return {
    day: date.getDate(),
    month,
    shortMonth: month.slice(0, 3),
    year: date.getFullYear(),
    weekday,
    shortWeekday: weekday.slice(0, 3),
  };
}

function isSameYear(date: LocalDate, today: LocalDate): boolean {
  return date.slice(0, 4) === today.slice(0, 4);
}

/** "12 ene 2028" */
export function formatDate(date: LocalDate): string {
  const { day, shortMonth, year } = getDateParts(date);
  return `${day} ${shortMonth} ${year}`;
}

/** "9 feb", with the year only when it is not the current one. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const { day, shortMonth } = getDateParts(date);
  return isSameYear(date, today) ? `${day} ${shortMonth}` : formatDate(date);
}

/** "martes 12 de enero". Given `today`, it adds a year that is not the current one. */
export function formatLongDate(date: LocalDate, today: LocalDate = date): string {
  return t(isSameYear(date, today) ? 'calendar.longDate' : 'calendar.longDateWithYear', {
    ...getDateParts(date),
  });
}

/** "Enero 2027" */
export function formatMonth(date: LocalDate): string {
  const { month, year } = getDateParts(date);
  return `${capitalizeText(month)} ${year}`;
}

/** "12 ene 2027, 10:30" */
export function formatDateTime(dateTime: LocalDateTime): string {
  return `${formatDate(getDatePart(dateTime))}, ${getTimePart(dateTime)}`;
}

/** "Ayer", "Hoy" or "Mañana". */
export function findRelativeDayName(date: LocalDate, today: LocalDate): string | undefined {
  return calendar.relativeDays[countDaysBetween(today, date) + 1];
}

/** "Hoy" or "9 feb" */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return findRelativeDayName(date, today) ?? formatShortDate(date, today);
}

/** "Hoy, 12 ene" or "3 nov 2026" */
export function formatFieldDate(date: LocalDate, today: LocalDate): string {
  const dayName = findRelativeDayName(date, today);
  return dayName ? `${dayName}, ${formatShortDate(date, today)}` : formatDate(date);
}

/** "12 días", "8 meses" or "4 años" */
export function formatTimeSpan(startDate: LocalDate, endDate: LocalDate): string {
  const { count, unit } = calculateAge(startDate, endDate);
  return count > 0
    ? t(`units.${unit}`, { count })
    : t('units.days', { count: Math.max(0, countDaysBetween(startDate, endDate)) });
}

/** "ayer" or "hace 3 meses" */
export function formatElapsedTime(date: LocalDate, today: LocalDate): string {
  return (
    findRelativeDayName(date, today)?.toLowerCase() ??
    t('calendar.ago', { timeSpan: formatTimeSpan(date, today) })
  );
}

/** "Hace 3 días", "Mañana", "Viernes 15" or "9 feb" */
export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return capitalizeText(formatElapsedTime(dueDate, today));
  if (dayCount <= 1 || dayCount >= DAYS_PER_WEEK) return formatRelativeDate(dueDate, today);
  const { weekday, day } = getDateParts(dueDate);
  return `${capitalizeText(weekday)} ${day}`;
}
