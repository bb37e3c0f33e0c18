import {canAdmitFans, compareByStartTime} from './events';
import type {ApiSchemas, SchoolEvent} from './models';

export type Scan = ApiSchemas['Scan'];
export type ScanResult = ApiSchemas['ScanResult'];
export type ManifestPage = ApiSchemas['ManifestPage'];
export type ManifestTicket = ApiSchemas['ManifestTicket'];
export type ManifestTicketType = ApiSchemas['ManifestTicketType'];

/** A ticket that this phone let in. */
export interface Admission {
  ticketId: string;
  usedAt: string;
  usedGate: string;
}

export const TICKET_NUMBER_LENGTH = 10;

/** Recorded with the scans of an event that lists no gates. */
const DEFAULT_GATE = 'Main';

export function listAdmissions(scans: Scan[]): Admission[] {
  return scans.flatMap(({result, ticketId, scannedAt, gate}) =>
    result === 'accept' && ticketId !== null
      ? {ticketId, usedAt: scannedAt, usedGate: gate}
      : [],
  );
}

export function listGates(event: SchoolEvent): string[] {
  return event.gates.length > 0 ? event.gates : [DEFAULT_GATE];
}

/** Home events that can still admit fans, earliest first. */
export function listScannableEvents(
  events: SchoolEvent[],
  now: number,
): SchoolEvent[] {
  return events
    .filter(event => event.home && canAdmitFans(event, now))
    .sort(compareByStartTime);
}
