import {formatInstant} from '../../domain/dates';
import type {TicketWallet} from '../../domain/models';
import {formatCents} from '../../domain/money';
import {getBalanceCents, isPlanOpen, type Plan} from '../../domain/plans';
import {listTicketedGames, type TicketedGame} from '../../domain/ticketedGames';
import {i18n} from '../../i18n';
import {formatMatchup} from '../../i18n/labels';
import type {Consequence} from './components/ConsequenceList';

const MAX_NAMED_GAMES = 3;

function formatGames(games: TicketedGame[]): string {
  const lines = games.slice(0, MAX_NAMED_GAMES).map(({event, school}) =>
    i18n.t('profile.deletion.game', {
      matchup: formatMatchup(event),
      date: formatInstant(event.startsAt, school.timezone, 'monthDay'),
    }),
  );
  const count = games.length - lines.length;
  const remainder =
    count > 0 ? [i18n.t('profile.deletion.moreGames', {count})] : [];
  return [...lines, ...remainder].join('\n');
}

function describeTickets(
  wallet: TicketWallet | undefined,
  now: number,
): Consequence | null {
  if (!wallet) {
    return {
      icon: 'ticket',
      title: i18n.t('profile.deletion.unknownTickets'),
      detail: i18n.t('profile.deletion.unknownTicketsDetail'),
    };
  }
  const games = listTicketedGames(wallet, now);
  const count = games.reduce((sum, game) => sum + game.validTicketCount, 0);
  if (count === 0) {
    return null;
  }
  return {
    icon: 'ticket',
    title: i18n.t('profile.deletion.tickets', {count}),
    detail: formatGames(games),
  };
}

function describeBalance(plans: Plan[] | undefined): Consequence | null {
  const detail = i18n.t('profile.deletion.balanceDetail');
  if (!plans) {
    return {
      icon: 'card',
      title: i18n.t('profile.deletion.unknownBalance'),
      detail,
    };
  }
  const balanceCents = plans
    .filter(isPlanOpen)
    .reduce((sum, plan) => sum + getBalanceCents(plan), 0);
  if (balanceCents === 0) {
    return null;
  }
  const amount = formatCents(balanceCents);
  return {
    icon: 'card',
    title: i18n.t('profile.deletion.balance', {amount}),
    detail,
  };
}

function describeScans(count: number): Consequence | null {
  if (count === 0) {
    return null;
  }
  return {
    icon: 'scan',
    title: i18n.t('profile.unsyncedScans', {count}),
    detail: i18n.t('profile.deletion.scansDetail'),
  };
}

interface AccountData {
  wallet: TicketWallet | undefined;
  plans: Plan[] | undefined;
  unsyncedScanCount: number;
}

/** What deletion takes away. Data that has not loaded is named, never assumed empty. */
export function listDeletionConsequences(
  {wallet, plans, unsyncedScanCount}: AccountData,
  now: number,
): Consequence[] {
  const history: Consequence = {
    icon: 'receipt',
    title: i18n.t('profile.deletion.history'),
    detail: i18n.t('profile.deletion.historyDetail'),
  };
  return [
    describeTickets(wallet, now),
    describeBalance(plans),
    describeScans(unsyncedScanCount),
    history,
  ].filter(consequence => consequence !== null);
}
