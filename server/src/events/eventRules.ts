import {HOUR_MS} from '../clock.js';
import type {Event} from './schemas.js';

/** A game that nobody marked final counts as finished this long after its start. */
const FINISHED_AFTER_MS = 12 * HOUR_MS;

/** Whether tickets can be issued: a home event, neither cancelled nor finished. */
export function isEventOnSale(event: Event, now: Date): boolean {
  if (!event.home) {
    return false;
  }
  if (event.status === 'scheduled') {
    return now.getTime() - Date.parse(event.startsAt) < FINISHED_AFTER_MS;
  }
  return event.status === 'live' || event.status === 'postponed';
}
