import {countDaysSince, formatInstant, type Instant} from '../../domain/dates';
import type {SchoolEvent, TicketKind} from '../../domain/models';
import type {Verdict} from '../../domain/scanVerdict';
import {i18n} from '../../i18n';
import {
  formatGate,
  formatMatchup,
  formatSeatOrLot,
  formatTicketNumber,
  joinDetails,
} from '../../i18n/labels';
import type {ScanOutcome} from '../../store/scanner/GateScanner';

export interface LabelContext {
  timezone: string;
  /** The school's schedule, which names the game of a wrong ticket. */
  events: SchoolEvent[];
}

interface VerdictLabels {
  /** The ticket's kind for an admission; otherwise the reason. */
  title: string;
  detail: string;
}

export interface OutcomeLabels extends VerdictLabels {
  headline: string;
  /** The ticket's type name and number, when the manifest has them. */
  footnote: string;
}

const countFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function formatEventName(event: SchoolEvent): string {
  return `${event.sport} ${formatMatchup(event)}`;
}

/** The time, after the date unless that is today. */
export function formatRecentTime(instant: Instant, timezone: string): string {
  const time = formatInstant(instant, timezone, 'time');
  return countDaysSince(instant, Date.now(), timezone) === 0
    ? time
    : `${formatInstant(instant, timezone, 'monthDay')}, ${time}`;
}

export function formatSeat({ticket, ticketType}: Verdict): string {
  const kind: TicketKind = ticketType?.kind ?? 'single';
  return formatSeatOrLot({
    kind,
    seat: ticket?.seat ?? null,
    lot: ticket?.lot ?? null,
  });
}

function describeAdmission(verdict: Verdict): VerdictLabels {
  return {
    title: verdict.ticketType
      ? i18n.t(`common.ticketKind.${verdict.ticketType.kind}`)
      : i18n.t('scanner.verdict.newTicket'),
    detail: verdict.ticket
      ? formatSeat(verdict)
      : i18n.t('scanner.verdict.newTicketDetail'),
  };
}

function describeUse({usedAt, usedGate}: Verdict, timezone: string): string {
  const time = usedAt ? formatRecentTime(usedAt, timezone) : '';
  return usedGate
    ? i18n.t('scanner.verdict.usedAt', {time, gate: formatGate(usedGate)})
    : time;
}

function describeOtherEvent(
  {otherEventId}: Verdict,
  {events, timezone}: LabelContext,
): string {
  const event = events.find(({id}) => id === otherEventId);
  if (!event) {
    return i18n.t('scanner.verdict.wrongEventDetail');
  }
  return joinDetails(
    i18n.t('scanner.verdict.otherEvent', {event: formatEventName(event)}),
    formatInstant(event.startsAt, timezone, 'monthDay'),
  );
}

export function describeVerdict(
  verdict: Verdict,
  context: LabelContext,
): VerdictLabels {
  switch (verdict.result) {
    case 'accept':
      return describeAdmission(verdict);
    case 'reject_used':
      return {
        title: i18n.t('scanner.verdict.used'),
        detail: describeUse(verdict, context.timezone),
      };
    case 'reject_void':
      return {
        title:
          verdict.ticket?.status === 'refunded'
            ? i18n.t('scanner.verdict.refunded')
            : i18n.t('scanner.verdict.voided'),
        detail: i18n.t('scanner.verdict.voidDetail'),
      };
    case 'reject_wrong_event':
      return {
        title: i18n.t('scanner.verdict.wrongEvent'),
        detail: describeOtherEvent(verdict, context),
      };
    case 'reject_invalid':
      return {
        title: i18n.t('scanner.verdict.invalid'),
        detail: i18n.t('scanner.verdict.invalidDetail'),
      };
  }
}

export function describeOutcome(
  {verdict, isSaved}: ScanOutcome,
  context: LabelContext,
): OutcomeLabels {
  if (!isSaved) {
    return {
      headline: i18n.t('scanner.verdict.notSaved'),
      title: i18n.t('scanner.verdict.notSavedReason'),
      detail: i18n.t('scanner.verdict.notSavedDetail'),
      footnote: '',
    };
  }
  const {result, ticket, ticketType} = verdict;
  return {
    ...describeVerdict(verdict, context),
    headline: i18n.t(
      result === 'accept' ? 'scanner.verdict.accept' : 'scanner.verdict.reject',
    ),
    footnote: joinDetails(
      ticketType?.name,
      ticket && formatTicketNumber(ticket.number),
    ),
  };
}

export function formatAnnouncement(labels: OutcomeLabels): string {
  return `${labels.headline}. ${labels.title}. ${labels.detail}`;
}
