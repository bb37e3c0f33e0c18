import {sign, type KeyObject} from 'node:crypto';

/** Returns `ticketId.eventId.issuedAt.signature`, signed over the first three parts. */
export function createQrPayload(
  ticket: {id: string; eventId: string},
  issuedAt: Date,
  privateKey: KeyObject,
): string {
  const issuedAtSeconds = Math.floor(issuedAt.getTime() / 1000);
  const message = `${ticket.id}.${ticket.eventId}.${issuedAtSeconds}`;
  const signature = sign(null, Buffer.from(message), privateKey);
  return `${message}.${signature.toString('base64url')}`;
}
