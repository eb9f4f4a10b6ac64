import { isExists } from 'date-fns/isExists';

import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import { validateInstallDate } from '../../domain/forms/partForm';
import { rejectValue, type ParseResult } from '../../domain/parseResult';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const TIME_PATTERN = /(t|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
/** A date cell without its format is saved as a count of days since 1899-12-30. This covers 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;

function splitDateText(text: string): string[] {
  if (SERIAL_DATE_PATTERN.test(text)) return toCalendarDate(new Date(1899, 11, 30 + parseInt(text, 10), 12)).split('-');
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .split(/[\s,./\p{Pd}]+/u)
    .filter(Boolean);
}

function parseMonth(text: string): number {
  return text.length < 3 ? Number(text) : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

/** A two-digit year is in this century unless that is more than ten years ahead. */
function expandYear(text: string, now: Date): number {
  if (text.length !== 2) return text.length === 4 ? Number(text) : NaN;
  const year = 2000 + Number(text);
  return year > now.getFullYear() + 10 ? year - 100 : year;
}

function createDate(yearText: string, monthText: string, dayText: string, now: Date): CalendarDate | null {
  const [year, month, day] = [expandYear(yearText, now), parseMonth(monthText), Number(dayText)];
  if (year < 1000 || !isExists(year, month - 1, day)) return null;
  return [year, month, day].map((value) => String(value).padStart(2, '0')).join('-');
}

/** Returns the date that `text` means in each order, or null where it is not a date in that order. */
export function interpretDate(text: string, now: Date): Record<DateOrder, CalendarDate | null> {
  const [first = '', second = '', third = '', ...rest] = splitDateText(text);
  if (rest.length > 0) return { dayFirst: null, monthFirst: null };
  if (/^\d{4}$/.test(first)) {
    const date = createDate(first, second, third, now);
    return { dayFirst: date, monthFirst: date };
  }
  const dayFirst = createDate(third, second, first, now);
  const monthFirst = createDate(third, first, second, now);
  const hasMonthName = /[a-z]/.test(first + second);
  return hasMonthName
    ? { dayFirst: dayFirst ?? monthFirst, monthFirst: dayFirst ?? monthFirst }
    : { dayFirst, monthFirst };
}

/** Parses an install date. `dateOrder` decides only the dates that are valid in both orders. */
export function parseDateCell(text: string, dateOrder: DateOrder, now: Date): ParseResult<CalendarDate | null> {
  const dates = interpretDate(text, now);
  const date = dates[dateOrder] ?? dates.dayFirst ?? dates.monthFirst;
  return date ? validateInstallDate(date, now) : rejectValue('This isn’t a full date.');
}
