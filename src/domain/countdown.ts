import {MINUTE_MS} from './dates';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

interface Countdown {
  days: number;
  hours: number;
  minutes: number;
}

/** The elapsed time from now to startTime, rounded up to the minute. */
export function getCountdown(startTime: number, now: number): Countdown {
  const totalMinutes = Math.max(0, Math.ceil((startTime - now) / MINUTE_MS));
  return {
    days: Math.floor(totalMinutes / MINUTES_PER_DAY),
    hours: Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}
