import moment from 'moment-timezone';
import {z} from 'zod';
import {DAY_MS, MINUTE_MS} from '../clock.js';

/** Applied after `simplifyDateText`. Numeric dates are month first, as in the US. */
const DATE_FORMATS = [
  'YYYY M D',
  'M D YYYY',
  'M D YY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
];
/** Database exports append it to a plain date. */
const MIDNIGHT_PATTERN = /[ T](0?0:00(:00)?|12:00(:00)? AM)$/i;
const WEEKDAY_PATTERN = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*[., ]+/i;
/** "04.09.2027" is usually day first, so it is refused rather than guessed. */
const DOTTED_DATE_PATTERN = /^\d{1,2}\.\d/;
const TIME_PATTERN =
  /^(\d{1,2})(?::([0-5]\d)(?::00(?:\.0+)?)?)? ?(?:([ap])\.?m?\.?)? ?(z|[+-](?:0\d|1[0-4]):[0-5]\d)?$/i;
const DATE_TIME_PATTERN = /^(.*?\d),?[ T](\d{1,2}(?::\d| ?[ap]).*)$/i;

export interface TimeOfDay {
  minuteOfDay: number;
  /** Such as "-05:00" or "Z". Undefined means the school's time zone. */
  offset: string | undefined;
}

function simplifyDateText(text: string): string {
  return text
    .replace(MIDNIGHT_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[-/., ]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1');
}

function parseDate(text: string): string | undefined {
  if (DOTTED_DATE_PATTERN.test(text)) {
    return undefined;
  }
  const simplifiedText = simplifyDateText(text);
  for (const format of DATE_FORMATS) {
    const date = moment.utc(simplifiedText, format, true);
    if (date.isValid() && date.year() >= 2000 && date.year() < 2100) {
      return date.format('YYYY-MM-DD');
    }
  }
  return undefined;
}

/** Parses a calendar date to `YYYY-MM-DD`. */
export const dateSchema = z.string().transform((text, context) => {
  const date = parseDate(text);
  if (date === undefined) {
    context.addIssue(
      'Expected a date such as 2027-09-18, Sep 18, 2027 or 9/18/2027 (month first)',
    );
    return z.NEVER;
  }
  return date;
});

export const timeSchema = z.string().transform((text, context): TimeOfDay => {
  const [, hourText = '', minuteText, meridiem, offset] =
    TIME_PATTERN.exec(text.replace(/^noon/i, '12 PM')) ?? [];
  const hour = Number(hourText);
  const isValid = meridiem
    ? hour >= 1 && hour <= 12
    : minuteText !== undefined && hour <= 23;
  if (!isValid) {
    context.addIssue(
      "Expected a time such as 7:00 PM or 19:00 in the school's time zone, or with an offset such as -05:00",
    );
    return z.NEVER;
  }
  // Schedules write "7:00" for an evening game.
  if (!meridiem && hourText.length === 1) {
    context.addIssue('The hour is ambiguous without AM or PM');
    return z.NEVER;
  }
  const hourOfDay = meridiem
    ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : hour;
  return {minuteOfDay: hourOfDay * 60 + Number(minuteText ?? 0), offset};
});

/** Splits "9/18/2027 7:00 PM" into its date and its time, if it has one. */
export function splitDateTime(text: string): {date: string; time?: string} {
  const [, date = text, time] = DATE_TIME_PATTERN.exec(text) ?? [];
  return {date, time};
}

/** The instants at which clocks in `timezone` show a time: none, one or two. */
function listInstants(localTime: moment.Moment, timezone: string) {
  const nearbyOffsets = [-DAY_MS, DAY_MS].map(shiftMs =>
    moment.tz(localTime.valueOf() + shiftMs, timezone).utcOffset(),
  );
  return [...new Set(nearbyOffsets)].flatMap(offset => {
    const instant = moment.tz(
      localTime.valueOf() - offset * MINUTE_MS,
      timezone,
    );
    return instant.utcOffset() === offset ? [instant] : [];
  });
}

/**
 * Returns the ISO instant of `date` and `time`. At a daylight-saving change that
 * skips or repeats the time, adds an issue to the `time` field instead.
 */
export function resolveInstant(
  {date, time}: {date: string; time: TimeOfDay},
  timezone: string,
  context: z.RefinementCtx,
): string {
  const localTime = moment.utc(date).add(time.minuteOfDay, 'minutes');
  if (time.offset !== undefined) {
    return localTime.utcOffset(time.offset.toUpperCase(), true).toISOString();
  }
  const [instant, repeatedInstant] = listInstants(localTime, timezone);
  if (instant && !repeatedInstant) {
    return instant.toISOString();
  }
  context.addIssue({
    code: 'custom',
    path: ['time'],
    message:
      instant && repeatedInstant
        ? `The time occurs twice on ${date} in ${timezone}, as daylight saving ends. Append the offset ${instant.format('Z')} or ${repeatedInstant.format('Z')}`
        : `The time does not exist on ${date} in ${timezone}, as daylight saving starts`,
  });
  return z.NEVER;
}

/** Parses a date and time in one text to an ISO instant. */
export function createDateTimeSchema(timezone: string) {
  return z
    .string()
    .transform(splitDateTime)
    .pipe(
      z.object({
        date: dateSchema,
        time: z.string('Expected a time after the date').pipe(timeSchema),
      }),
    )
    .transform((start, context) => resolveInstant(start, timezone, context));
}

/** Formats an instant as the school's clocks show it, such as "2027-09-18 19:00". */
export function formatLocalTime(
  instant: string | Date,
  timezone: string,
): string {
  return moment.tz(instant, timezone).format('YYYY-MM-DD HH:mm');
}
