import {jwtVerify, SignJWT} from 'jose';
import {ApiError} from '../apiError.js';
import {MINUTE_MS} from '../clock.js';
import type {Dependencies} from '../dependencies.js';
import {getEvent} from '../events/queries.js';
import {getSchool} from '../schools/queries.js';
import {deriveKey} from '../secrets.js';
import {getOwnedTicket, type TicketOwnership} from '../tickets/queries.js';
import {createApplePass} from './applePass.js';
import type {WalletCredentials} from './credentials.js';
import {createGooglePassJwt} from './googlePass.js';
import type {PassContent} from './passContent.js';

const PASS_URL_LIFETIME_MS = 5 * MINUTE_MS;
const PASS_URL_KEY_PURPOSE = 'wallet-pass-url';

function requireCredentials<Platform extends keyof WalletCredentials>(
  {walletCredentials}: Dependencies,
  platform: Platform,
): NonNullable<WalletCredentials[Platform]> {
  const credentials = walletCredentials[platform];
  if (!credentials) {
    throw new ApiError(
      503,
      'wallet_unavailable',
      `The server has no credentials for platform ${platform}`,
    );
  }
  return credentials;
}

/** Only the owner of a valid ticket gets a pass. */
async function getPassContent(
  {pool, clock, rateLimits}: Dependencies,
  ownership: TicketOwnership,
): Promise<PassContent> {
  const ticket = await getOwnedTicket(pool, ownership, clock.now());
  if (ticket.status !== 'valid') {
    throw new ApiError(
      409,
      'ticket_not_valid',
      `Ticket ${ticket.id} has status ${ticket.status}`,
    );
  }
  await rateLimits.walletPassesPerUser.consume(ownership.userId);
  const event = await getEvent(pool, ticket.eventId);
  return {ticket, event, school: await getSchool(pool, event.schoolId)};
}

/** iOS fetches a pass with a plain GET, so the URL itself carries the authorisation. */
export async function createApplePassUrl(
  dependencies: Dependencies,
  ownership: TicketOwnership,
): Promise<string> {
  const {settings, clock} = dependencies;
  await getPassContent(dependencies, ownership);
  requireCredentials(dependencies, 'apple');
  const token = await new SignJWT({...ownership})
    .setProtectedHeader({alg: 'HS256'})
    .setExpirationTime(new Date(clock.now().getTime() + PASS_URL_LIFETIME_MS))
    .sign(deriveKey(settings.SERVER_SECRET, PASS_URL_KEY_PURPOSE));
  return `${settings.PUBLIC_URL.replace(/\/$/, '')}/wallet-passes/${token}`;
}

async function verifyPassToken(
  {settings, clock}: Dependencies,
  token: string,
): Promise<TicketOwnership> {
  try {
    const {payload} = await jwtVerify<TicketOwnership>(
      token,
      deriveKey(settings.SERVER_SECRET, PASS_URL_KEY_PURPOSE),
      {algorithms: ['HS256'], currentDate: clock.now()},
    );
    return payload;
  } catch {
    throw new ApiError(404, 'not_found', 'token is invalid or expired');
  }
}

export async function downloadApplePass(
  dependencies: Dependencies,
  token: string,
): Promise<Buffer> {
  const ownership = await verifyPassToken(dependencies, token);
  const content = await getPassContent(dependencies, ownership);
  return createApplePass(requireCredentials(dependencies, 'apple'), content);
}

export async function issueGooglePass(
  dependencies: Dependencies,
  ownership: TicketOwnership,
): Promise<string> {
  const content = await getPassContent(dependencies, ownership);
  return createGooglePassJwt(
    requireCredentials(dependencies, 'google'),
    content,
    dependencies.clock.now(),
  );
}
