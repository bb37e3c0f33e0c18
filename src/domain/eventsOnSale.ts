import {canAdmitFans, compareByStartTime} from './events';
import type {SchoolEvent} from './models';

function isEventOnSale(event: SchoolEvent, now: number): boolean {
  return event.home && event.status !== 'final' && canAdmitFans(event, now);
}

/** Earliest first. Postponed events come last, because their dates are stale. */
export function listEventsOnSale(
  events: SchoolEvent[],
  now: number,
): SchoolEvent[] {
  const eventsOnSale = events
    .filter(event => isEventOnSale(event, now))
    .sort(compareByStartTime);
  return [
    ...eventsOnSale.filter(event => event.status !== 'postponed'),
    ...eventsOnSale.filter(event => event.status === 'postponed'),
  ];
}
