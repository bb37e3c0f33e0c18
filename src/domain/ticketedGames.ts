import {compareByStartTime, isEventPast} from './events';
import type {School, SchoolEvent, TicketWallet} from './models';

export interface TicketedGame {
  event: SchoolEvent;
  school: School;
  validTicketCount: number;
}

/** The games, at every school, that a valid ticket can still admit to; soonest first. */
export function listTicketedGames(
  {tickets, events, schools}: TicketWallet,
  now: number,
): TicketedGame[] {
  const countsByEventId = new Map<string, number>();
  for (const {eventId, status} of tickets) {
    if (status === 'valid') {
      countsByEventId.set(eventId, (countsByEventId.get(eventId) ?? 0) + 1);
    }
  }
  return events
    .filter(event => event.status !== 'cancelled' && !isEventPast(event, now))
    .sort(compareByStartTime)
    .flatMap(event => {
      const validTicketCount = countsByEventId.get(event.id);
      const school = schools.find(({id}) => id === event.schoolId);
      return validTicketCount && school
        ? {event, school, validTicketCount}
        : [];
    });
}
