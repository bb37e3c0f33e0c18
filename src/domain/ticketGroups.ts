import {
  compareByStartTime,
  getStartTime,
  isEventLive,
  isEventPast,
} from './events';
import type {School, SchoolEvent, Ticket, TicketWallet} from './models';
import {sortGameTickets} from './tickets';

/** One event's tickets. */
export interface TicketGroup {
  event: SchoolEvent;
  school: School;
  tickets: Ticket[];
}

interface SchoolTicketGroups {
  school: School;
  groups: TicketGroup[];
}

/** One group per event that has tickets, at every school, by start time. */
export function groupTicketsByEvent(wallet: TicketWallet): TicketGroup[] {
  const ticketsByEventId = new Map<string, Ticket[]>();
  for (const ticket of wallet.tickets) {
    const eventTickets = ticketsByEventId.get(ticket.eventId) ?? [];
    eventTickets.push(ticket);
    ticketsByEventId.set(ticket.eventId, eventTickets);
  }
  return [...wallet.events].sort(compareByStartTime).flatMap(event => {
    const tickets = ticketsByEventId.get(event.id);
    const school = wallet.schools.find(({id}) => id === event.schoolId);
    return tickets && school
      ? [{event, school, tickets: sortGameTickets(tickets)}]
      : [];
  });
}

/** Live games first. A game that ended or was called off goes last once its time passes. */
function getDisplayRank(event: SchoolEvent, now: number): number {
  if (isEventLive(event, now)) {
    return 0;
  }
  return event.status === 'scheduled' || getStartTime(event) > now ? 1 : 2;
}

export function selectUpcomingGroups(
  groups: TicketGroup[],
  schoolId: string,
  now: number,
): TicketGroup[] {
  return groups
    .filter(
      ({event}) => event.schoolId === schoolId && !isEventPast(event, now),
    )
    .sort(
      (a, b) => getDisplayRank(a.event, now) - getDisplayRank(b.event, now),
    );
}

/** The past games at every school, most recent first. */
export function selectPastGroups(
  groups: TicketGroup[],
  now: number,
): TicketGroup[] {
  return groups.filter(({event}) => isEventPast(event, now)).reverse();
}

/** The schools other than schoolId that have upcoming tickets. */
export function selectOtherSchools(
  groups: TicketGroup[],
  schoolId: string,
  now: number,
): SchoolTicketGroups[] {
  return [...new Set(groups.map(group => group.school))]
    .filter(school => school.id !== schoolId)
    .map(school => ({
      school,
      groups: selectUpcomingGroups(groups, school.id, now),
    }))
    .filter(entry => entry.groups.length > 0);
}
