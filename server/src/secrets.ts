import {createHmac} from 'node:crypto';

/** Derives an independent 32-byte key for each `purpose` from SERVER_SECRET. */
export function deriveKey(serverSecret: string, purpose: string): Buffer {
  return createHmac('sha256', serverSecret).update(purpose).digest();
}

/** Hashes a guessable value, such as an email, so that a dump does not reveal it. */
export function createKeyedHash(
  serverSecret: string,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', deriveKey(serverSecret, purpose))
    .update(value)
    .digest('base64url');
}
