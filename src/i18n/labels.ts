import {countDaysSince, formatInstant} from '../domain/dates';
import type {SchoolEvent, Ticket} from '../domain/models';
import {i18n} from '.';

/** A word that must stay on the line of the number or letter after it. */
const SEAT_WORD_PATTERN = /\b(Sec|Row|Seat|Lot|Space) /g;

export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatMatchup({
  home,
  opponent,
}: Pick<SchoolEvent, 'home' | 'opponent'>): string {
  return i18n.t(home ? 'common.matchup.home' : 'common.matchup.away', {
    opponent,
  });
}

/** The seat, the lot, or what a ticket with neither admits to. */
export function formatSeatOrLot({
  kind,
  seat,
  lot,
}: Pick<Ticket, 'kind' | 'seat' | 'lot'>): string {
  return (
    joinDetails(seat, lot).replace(SEAT_WORD_PATTERN, '$1\u00A0') ||
    i18n.t(kind === 'tailgate' ? 'common.anySpace' : 'common.generalAdmission')
  );
}

/** "North" and "North Gate" both name a gate; only the first needs the noun. */
export function formatGate(gate: string): string {
  return /\b(gate|entrance)\b/i.test(gate)
    ? gate
    : i18n.t('common.gate', {gate});
}

export function formatTicketNumber(ticketNumber: string): string {
  return `${ticketNumber.slice(0, 5)} ${ticketNumber.slice(5)}`.trim();
}

export function formatSyncTime(
  syncedAt: number,
  now: number,
  timezone: string,
): string {
  const time = formatInstant(syncedAt, timezone, 'time');
  switch (countDaysSince(syncedAt, now, timezone)) {
    case 0:
      return i18n.t('common.relativeTime.today', {time});
    case 1:
      return i18n.t('common.relativeTime.yesterday', {time});
    default:
      return i18n.t('common.relativeTime.earlier', {
        date: formatInstant(syncedAt, timezone, 'monthDay'),
        time,
      });
  }
}
