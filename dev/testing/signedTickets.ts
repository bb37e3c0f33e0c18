import {generateKeyPairSync, sign} from 'node:crypto';
import type {ManifestTicket} from '../../src/domain/scans';

const ISSUED_AT_SECONDS = 1_823_000_000;

/** Pads name to the 16 characters of a server id. */
export function createServerId(name: string): string {
  return name.padEnd(16, 'x');
}

export function createManifestTicket(
  index: number,
  overrides: Partial<ManifestTicket> = {},
): ManifestTicket {
  return {
    id: createServerId(`ticket${index}`),
    number: String(4_821_300_000 + index),
    status: 'valid',
    typeKey: 1,
    ...overrides,
  };
}

/** A school's key. It signs with Node's Ed25519, as the server does. */
export function createTicketSigner() {
  const {publicKey, privateKey} = generateKeyPairSync('ed25519');
  return {
    publicKey: publicKey.export({format: 'jwk'}).x as string,

    createQrPayload(ticketId: string, eventId: string): string {
      const message = `${ticketId}.${eventId}.${ISSUED_AT_SECONDS}`;
      const signature = sign(null, Buffer.from(message), privateKey);
      return `${message}.${signature.toString('base64url')}`;
    },
  };
}
