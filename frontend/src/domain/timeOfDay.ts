import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from './calendarDate';

/** A local time as `HH:mm`. */
export type TimeOfDay = string;

export function toTimeOfDay(instant: Date): TimeOfDay {
  return [instant.getHours(), instant.getMinutes()].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): Date {
  return parseISO(`${date}T${time}`);
}
