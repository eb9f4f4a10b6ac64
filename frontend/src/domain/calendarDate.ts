import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A date without a time zone, as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type CalendarDate = string;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local noon of `date`, which exists on every day whatever the daylight saving rules. */
export function fromCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function isFutureDate(date: CalendarDate, now: Date): boolean {
  return date > toCalendarDate(now);
}
