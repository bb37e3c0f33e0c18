import {canAdmitFans} from './events';
import type {School, SchoolEvent, TicketWallet} from './models';
import {groupTicketsByEvent} from './ticketGroups';

export interface TicketedGame {
  event: SchoolEvent;
  school: School;
  validTicketCount: number;
}

/** The games, at every school, that a valid ticket can still admit to; soonest first. */
export function listTicketedGames(
  wallet: TicketWallet,
  now: number,
): TicketedGame[] {
  return groupTicketsByEvent(wallet)
    .filter(({event}) => canAdmitFans(event, now))
    .map(({event, school, tickets}) => ({
      event,
      school,
      validTicketCount: tickets.filter(({status}) => status === 'valid').length,
    }))
    .filter(game => game.validTicketCount > 0);
}
