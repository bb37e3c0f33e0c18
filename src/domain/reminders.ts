import {HOUR_MS} from './dates';
import {getStartTime} from './events';
import type {TicketWallet} from './models';
import {listTicketedGames, type TicketedGame} from './ticketedGames';
import type {Reminder} from './reminderTypes';

const GAME_LEAD_TIME_MS = 2 * HOUR_MS;

/** iOS keeps 64 scheduled notifications and drops the rest. */
const MAX_REMINDER_COUNT = 60;

/** One reminder for each scheduled game with a valid ticket. */
export function getGameReminders(
  wallet: TicketWallet,
  now: number,
  formatText: (game: TicketedGame) => Pick<Reminder, 'title' | 'body'>,
): Reminder[] {
  return listTicketedGames(wallet, now)
    .filter(({event}) => event.status === 'scheduled')
    .map(game => ({
      id: `game-${game.event.id}`,
      triggerAt: getStartTime(game.event) - GAME_LEAD_TIME_MS,
      target: {type: 'game', eventId: game.event.id},
      ...formatText(game),
    }));
}

/** The soonest reminders that are still ahead, as many as a phone keeps. */
export function selectUpcomingReminders(
  reminders: Reminder[],
  now: number,
): Reminder[] {
  return reminders
    .filter(reminder => reminder.triggerAt > now)
    .sort((a, b) => a.triggerAt - b.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
