import { isExists } from 'date-fns/isExists';
import { MIN_DATE } from '@/config/inputLimits';
import { MONTHS_PER_YEAR } from '@/domain/ages';
import { addDaysToLocalDate, countDaysBetween, toLocalDate, type LocalDate } from '@/domain/dates';
import { foldText } from '@/domain/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateReading {
  date: LocalDate;
  /** The cell gave only a month or a year, or said that the date is approximate. */
  isEstimated: boolean;
}

type DateParts = [year: string | undefined, month?: string, day?: string];

const MONTH_PATTERNS = [
  'enero|january',
  'febrero|february',
  'marzo|march',
  'abril|april',
  'mayo',
  'junio|june',
  'julio|july',
  'agosto|august',
  'septiembre|setiembre|september',
  'octubre|october',
  'noviembre|november',
  'diciembre|december',
];
const TIME_SUFFIX = /[t\s,]+\d{1,2}:\d\d.*$/;
const APPROXIMATION = /aprox\w*\.?|~/;
const NUMERIC_DATE = /^(\d{1,2})\D+(\d{1,2})\D+\d{2,4}\b/;
const FILLER_WORD =
  /^(de|del|of|st|nd|rd|th|(lun|mar|mie|jue|vie|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
const EXCEL_EPOCH = '1899-12-30';

export function convertExcelSerialToDate(serial: number): LocalDate {
  return addDaysToLocalDate(EXCEL_EPOCH, Math.floor(serial));
}

export function convertDateToExcelSerial(date: LocalDate): number {
  return countDaysBetween(EXCEL_EPOCH, date);
}

function findMonthNumber(word: string): number {
  return word.length < 3
    ? 0
    : MONTH_PATTERNS.findIndex((names) => names.split('|').some((name) => name.startsWith(word))) +
        1;
}

function splitDateParts(text: string, order: DateOrder): DateParts | null {
  const compactDate =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  const numbers = compactDate?.slice(1) ?? text.match(/\d+/g) ?? [];
  const words = text.match(/[a-z]+/g) ?? [];
  if (numbers.length > 3 || words.some((word) => !findMonthNumber(word) && !FILLER_WORD.test(word)))
    return null;

  const [first = '', second, third] = numbers;
  const isYearFirst = first.length === 4;
  // The last one, because "mar" can also be the weekday that starts the text.
  const monthNumber = words.map(findMonthNumber).findLast(Boolean);
  if (monthNumber && !third) {
    // Excel shows a month as `mar-27`. With the number first, it is a day without a year.
    if (!second && !isYearFirst)
      return /^[a-z]+\.?-\d\d$/.test(text) ? [first, String(monthNumber)] : null;
    return isYearFirst
      ? [first, String(monthNumber), second]
      : [second, String(monthNumber), first];
  }
  if (isYearFirst) return [first, second, third];
  if (!third) return second?.length === 4 ? [second, first] : null;
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function expandYear(text: string): number {
  if (text.length !== 2) return Number(text);
  return Number(text) + (text >= '90' ? 1900 : 2000);
}

/** Null when the cell is not a date, or is one before `MIN_DATE`. */
export function readDateCell(cell: string, order: DateOrder): DateReading | null {
  const foldedCell = foldText(cell);
  const text = foldedCell.replace(APPROXIMATION, '').replace(TIME_SUFFIX, '').trim();
  // What a date cell becomes when its format is lost.
  if (/^[3-5]\d{4}([.,]\d+)?$/.test(text))
    return readDateCell(convertExcelSerialToDate(parseInt(text, 10)), order);

  const [yearText, monthText, dayText] = splitDateParts(text, order) ?? [];
  // The middle of the period is the closest estimate.
  const [year, month, day] = [
    expandYear(yearText ?? ''),
    Number(monthText ?? 7),
    Number(dayText ?? (monthText ? 15 : 1)),
  ];
  if (year > 2099 || !isExists(year, month - 1, day)) return null;

  const date = toLocalDate(new Date(year, month - 1, day));
  return date < MIN_DATE ? null : { date, isEstimated: !dayText || APPROXIMATION.test(foldedCell) };
}

/** Month first only when more of the cells can be read only that way than only day first. */
export function detectDateOrder(cells: string[]): DateOrder | null {
  const matches = cells.map((cell) => NUMERIC_DATE.exec(cell)).filter((match) => match !== null);
  if (matches.length === 0) return null;
  const dayFirstCount = matches.filter(([, first]) => Number(first) > MONTHS_PER_YEAR).length;
  const monthFirstCount = matches.filter(([, , second]) => Number(second) > MONTHS_PER_YEAR).length;
  return monthFirstCount > dayFirstCount ? 'monthFirst' : 'dayFirst';
}
