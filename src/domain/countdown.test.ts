import fc from 'fast-check';
import {getCountdown} from './countdown';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './dates';

it('rounds up to the minute', () => {
  expect(getCountdown(1, 0)).toEqual({days: 0, hours: 0, minutes: 1});
});

it('counts elapsed time across a daylight-saving change', () => {
  const now = Date.parse('2027-11-06T19:00:00-05:00');
  const startTime = Date.parse('2027-11-07T19:00:00-06:00');

  expect(getCountdown(startTime, now)).toEqual({days: 1, hours: 1, minutes: 0});
});

it('is never short of the remaining time, nor a minute over it', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 400 * DAY_MS}), remainingMs => {
      const {days, hours, minutes} = getCountdown(remainingMs, 0);

      const shownMs = days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS;

      expect(shownMs - remainingMs).toBeGreaterThanOrEqual(0);
      expect(shownMs - remainingMs).toBeLessThan(MINUTE_MS);
    }),
    {seed: 1},
  );
});
