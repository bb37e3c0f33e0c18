import {formatInstant} from '../../domain/dates';
import type {SchoolEvent, Ticket} from '../../domain/models';
import {isTransferredAway} from '../../domain/tickets';
import {i18n} from '../../i18n';
import {formatGate, joinDetails} from '../../i18n/labels';

export function formatStartAndVenue(
  event: SchoolEvent,
  timezone: string,
): string {
  return joinDetails(
    formatInstant(event.startsAt, timezone, 'eventStart'),
    event.venue,
  );
}

export function getStatusLabel(ticket: Ticket): string {
  return i18n.t(
    `tickets.status.${isTransferredAway(ticket) ? 'transferred' : ticket.status}`,
  );
}

/** Why a ticket that is not valid no longer admits. */
export function getStatusReason(ticket: Ticket, timezone: string): string {
  if (isTransferredAway(ticket)) {
    return i18n.t('tickets.reason.transferred');
  }
  if (ticket.status === 'used' && ticket.usedAt) {
    const time = formatInstant(ticket.usedAt, timezone, 'time');
    return joinDetails(
      i18n.t('tickets.reason.scannedAt', {time}),
      ticket.usedGate && formatGate(ticket.usedGate),
    );
  }
  if (ticket.status === 'used') {
    return i18n.t('tickets.reason.scanned');
  }
  if (ticket.status === 'refunded') {
    return i18n.t('tickets.reason.refunded');
  }
  return ticket.voidReason ?? i18n.t('tickets.reason.voided');
}

export function getTransferLabel(ticket: Ticket, timezone: string): string {
  if (!ticket.transferredAt) {
    return i18n.t('tickets.transfer.none');
  }
  const date = formatInstant(ticket.transferredAt, timezone, 'monthDay');
  return i18n.t(
    isTransferredAway(ticket)
      ? 'tickets.transfer.sent'
      : 'tickets.transfer.received',
    {date},
  );
}
