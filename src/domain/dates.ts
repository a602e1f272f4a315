import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time with no time zone, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
export const MINUTE_MS = 60_000;
export const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 1440;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toLocalDateTime(date: Date): LocalDateTime {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

/** Parses in the phone's time zone; `new Date('2024-03-01')` would parse as UTC. */
export function parseLocalDate(value: LocalDate | LocalDateTime): Date {
  return parseISO(value);
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function joinDateAndTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function toHourTime(hour: number): LocalTime {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function addDaysToLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return getDatePart(addMinutesToLocalDateTime(`${date}T00:00`, dayCount * MINUTES_PER_DAY));
}

export function addMonthsToLocalDate(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return countMinutesBetween(`${startDate}T00:00`, `${endDate}T00:00`) / MINUTES_PER_DAY;
}

/** Counts complete months only. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInMonths(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Weeks start on Monday. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(date)));
}

export function listConsecutiveDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToLocalDate(startDate, index));
}

/** Wall-clock arithmetic. It runs in UTC, which has no clock changes. */
export function addMinutesToLocalDateTime(
  dateTime: LocalDateTime,
  minuteCount: number,
): LocalDateTime {
  return new Date(Date.parse(`${dateTime}Z`) + minuteCount * MINUTE_MS).toISOString().slice(0, 16);
}

export function countMinutesBetween(start: LocalDateTime, end: LocalDateTime): number {
  return (Date.parse(`${end}Z`) - Date.parse(`${start}Z`)) / MINUTE_MS;
}

/** From `start` inclusive to `end` exclusive. A `LocalDate` bound stands for that day's midnight. */
export interface DateRange {
  start: LocalDate | LocalDateTime;
  end: LocalDate | LocalDateTime;
}

export function getDayRange(startDate: LocalDate, dayCount = 1): DateRange {
  return { start: startDate, end: addDaysToLocalDate(startDate, dayCount) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const start = getMonthStart(date);
  return { start, end: addMonthsToLocalDate(start, 1) };
}
