import * as ed from '@noble/ed25519';
import {sha512} from '@noble/hashes/sha2.js';
import {base64urlnopad, utf8} from '@scure/base';

// The default implementation needs crypto.subtle, which Hermes lacks.
ed.hashes.sha512 = sha512;

/**
 * `ticketId.eventId.issuedAt.signature`. Of the 86 signature characters, the
 * last holds 2 bits, so only four values of it are a canonical encoding.
 */
const PAYLOAD_PATTERN =
  /^(([A-Za-z0-9]{16})\.([A-Za-z0-9]{16})\.\d{1,12})\.([\w-]{85}[AQgw])$/;

interface TicketClaim {
  ticketId: string;
  eventId: string;
}

/** Returns null unless text is a payload that the base64url publicKey signed. */
export function verifyQrPayload(
  text: string,
  publicKey: string,
): TicketClaim | null {
  const [, message, ticketId, eventId, signature] =
    PAYLOAD_PATTERN.exec(text) ?? [];
  if (!message || !ticketId || !eventId || !signature) {
    return null;
  }
  const isAuthentic = ed.verify(
    base64urlnopad.decode(signature),
    utf8.decode(message),
    base64urlnopad.decode(publicKey),
    {zip215: false},
  );
  return isAuthentic ? {ticketId, eventId} : null;
}

/** Builds the curve's lookup table, which would otherwise delay the first scan. */
export function prepareVerifier(): void {
  ed.Point.BASE.multiply(2n);
}
