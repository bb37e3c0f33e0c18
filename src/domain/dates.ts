import {moment} from './moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const FORMATS = {
  day: 'D',
  weekday: 'ddd',
  month: 'MMM',
  monthName: 'MMMM',
  monthYear: 'MMMM YYYY',
  year: 'YYYY',
  isoDate: 'YYYY-MM-DD',
  monthDay: 'MMM D',
  date: 'MMM D, YYYY',
  time: 'h:mm A',
  weekdayTime: 'ddd h:mm A',
  dateTime: 'MMM D, YYYY · h:mm A',
  eventStart: 'ddd, MMM D · h:mm A z',
};

/** An ISO 8601 string or Unix milliseconds. */
export type Instant = string | number;

export function formatInstant(
  instant: Instant,
  timezone: string,
  format: keyof typeof FORMATS,
): string {
  return moment.tz(new Date(instant), timezone).format(FORMATS[format]);
}

/** The number of calendar days in timezone from instant to now. */
export function countDaysSince(
  instant: Instant,
  now: number,
  timezone: string,
): number {
  const startDate = Date.parse(formatInstant(instant, timezone, 'isoDate'));
  const endDate = Date.parse(formatInstant(now, timezone, 'isoDate'));
  return (endDate - startDate) / DAY_MS;
}
