import {HOUR_MS} from './dates';
import type {SchoolEvent} from './models';

const LIVE_DURATION_MS = 4 * HOUR_MS;
const PAST_AFTER_MS = 12 * HOUR_MS;

export function getStartTime(event: SchoolEvent): number {
  return Date.parse(event.startsAt);
}

export function compareByStartTime(a: SchoolEvent, b: SchoolEvent): number {
  return getStartTime(a) - getStartTime(b);
}

export function isEventLive(event: SchoolEvent, now: number): boolean {
  if (event.status !== 'scheduled') {
    return event.status === 'live';
  }
  const elapsedMs = now - getStartTime(event);
  return elapsedMs >= 0 && elapsedMs < LIVE_DURATION_MS;
}

export function isEventPast(event: SchoolEvent, now: number): boolean {
  if (event.status === 'live' || event.status === 'postponed') {
    return false;
  }
  return now - getStartTime(event) >= PAST_AFTER_MS;
}

/** Whether a ticket for event can still be used, now or later. */
export function canAdmitFans(event: SchoolEvent, now: number): boolean {
  return event.status !== 'cancelled' && !isEventPast(event, now);
}

/** The live event, or else the earliest scheduled event that has not started. */
export function findNextEvent(
  events: SchoolEvent[],
  now: number,
): SchoolEvent | undefined {
  const sortedEvents = [...events].sort(compareByStartTime);
  return (
    sortedEvents.find(event => isEventLive(event, now)) ??
    sortedEvents.find(
      event => event.status === 'scheduled' && getStartTime(event) > now,
    )
  );
}
