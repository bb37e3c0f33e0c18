import fc from 'fast-check';
import moment from 'moment-timezone';
import {describe, expect, it} from 'vitest';
import {createDateTimeSchema, dateSchema} from './dates.js';

const chicagoSchema = createDateTimeSchema('America/Chicago');

function getErrorMessage(text: string) {
  return chicagoSchema.safeParse(text).error?.issues[0].message;
}

describe('dateSchema', () => {
  it.each([
    '2027-09-04',
    '2027/9/4',
    '9/4/2027',
    '09/04/2027',
    '9/4/27',
    '9-4-2027',
    'Sep 4, 2027',
    'Sept. 4, 2027',
    'SEPTEMBER 4 2027',
    'Saturday, September 04, 2027',
    '4-Sep-27',
    '2027-09-04 00:00:00',
    '9/4/2027 12:00:00 AM',
  ])('reads %s as 4 September 2027', text => {
    expect(dateSchema.parse(text)).toBe('2027-09-04');
  });

  it.each([
    '18/9/2027',
    '04.09.2027',
    '9/4',
    'Sep 4',
    '46634',
    '2/30/2027',
    '9/4/0027',
    'TBA',
  ])('refuses %s', text => {
    expect(dateSchema.safeParse(text).success).toBe(false);
  });
});

describe('createDateTimeSchema', () => {
  it.each([
    ['9/4/2027 7:00 PM', '2027-09-05T00:00:00.000Z'],
    ['9/4/2027 7pm', '2027-09-05T00:00:00.000Z'],
    ['Sep 4, 2027, 7:00:00 p.m.', '2027-09-05T00:00:00.000Z'],
    ['2027-09-04 19:00', '2027-09-05T00:00:00.000Z'],
    ['2027-12-04T19:00:00', '2027-12-05T01:00:00.000Z'],
    ['2027-09-04 12:30 AM', '2027-09-04T05:30:00.000Z'],
    ['2027-09-04 12:30 PM', '2027-09-04T17:30:00.000Z'],
    ['2027-09-04T19:00:00-04:00', '2027-09-04T23:00:00.000Z'],
    ['2027-09-04T19:00:00.000Z', '2027-09-04T19:00:00.000Z'],
    ['2027-11-07 1:30 AM -06:00', '2027-11-07T07:30:00.000Z'],
  ])('reads %s as %s', (text, instant) => {
    expect(chicagoSchema.parse(text)).toBe(instant);
  });

  it('refuses an hour that could be morning or evening', () => {
    expect(getErrorMessage('9/4/2027 7:00')).toMatch(/without AM or PM/);
  });

  it('refuses a zone abbreviation rather than ignoring it', () => {
    expect(getErrorMessage('9/4/2027 7:00 PM ET')).toMatch(
      /school's time zone/,
    );
  });

  it('refuses a date without a time', () => {
    expect(getErrorMessage('9/4/2027')).toBe('Expected a time after the date');
  });

  it('refuses a time that daylight saving skips', () => {
    expect(getErrorMessage('2027-03-14 2:30 AM')).toMatch(/does not exist/);
  });

  it('offers both offsets for a time that daylight saving repeats', () => {
    expect(getErrorMessage('2027-11-07 1:30 AM')).toMatch(
      /twice.*-05:00 or -06:00/,
    );
  });

  it('reads back any time after 3 AM, in any US zone and format', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(
          'America/New_York',
          'America/Phoenix',
          'Pacific/Guam',
          'America/Adak',
        ),
        fc.constantFrom(
          'M/D/YYYY h:mm A',
          'YYYY-MM-DD HH:mm',
          'ddd, MMM D, YYYY h:mma',
        ),
        fc.integer({min: 0, max: 3650}),
        fc.integer({min: 3, max: 23}),
        (timezone, format, dayCount, hour) => {
          const time = moment
            .tz('2027-01-01 12:15', timezone)
            .add(dayCount, 'days')
            .hour(hour);
          expect(
            createDateTimeSchema(timezone).parse(time.format(format)),
          ).toBe(time.toISOString());
        },
      ),
      {seed: 1},
    );
  });
});
