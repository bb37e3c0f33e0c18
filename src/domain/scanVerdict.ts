import type {Manifest} from './Manifest';
import {verifyQrPayload} from './qrPayload';
import type {ManifestTicket, ManifestTicketType, ScanResult} from './scans';

/** The text of a QR code, or a ticket that staff found in the manifest. */
export type ScanInput = {qrText: string} | {ticketId: string};

export interface Verdict {
  result: ScanResult;
  /** Null when the code is not a ticket of this school. */
  ticketId: string | null;
  /** The event that a reject_wrong_event ticket is for. */
  otherEventId?: string;
  /** Absent when the ticket is not in the manifest. */
  ticket?: ManifestTicket;
  ticketType?: ManifestTicketType;
  /** The admission behind reject_used. */
  usedAt?: string;
  usedGate?: string;
}

/**
 * Decides in this order: invalid, wrong event, void, used, accept. A signed
 * ticket that the manifest lacks was sold after the last sync, and is accepted.
 */
export function getScanVerdict(input: ScanInput, manifest: Manifest): Verdict {
  const claim =
    'qrText' in input
      ? verifyQrPayload(input.qrText, manifest.publicKey)
      : {ticketId: input.ticketId, eventId: manifest.eventId};
  if (!claim) {
    return {result: 'reject_invalid', ticketId: null};
  }

  const {ticketId, eventId} = claim;
  if (eventId !== manifest.eventId) {
    return {result: 'reject_wrong_event', ticketId, otherEventId: eventId};
  }

  const ticket = manifest.findTicket(ticketId);
  const ticketType = ticket && manifest.findTicketType(ticket);
  const details = {ticketId, ticket, ticketType};
  if (ticket?.status === 'voided' || ticket?.status === 'refunded') {
    return {result: 'reject_void', ...details};
  }

  const admission =
    ticket?.status === 'used' ? ticket : manifest.findAdmission(ticketId);
  if (admission) {
    const {usedAt, usedGate} = admission;
    return {result: 'reject_used', ...details, usedAt, usedGate};
  }

  return {result: 'accept', ...details};
}
