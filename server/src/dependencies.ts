import type {Clock} from './clock.js';
import {createPool, type Pool} from './database/pool.js';
import {JobQueue} from './jobs/queue.js';
import type {Logger} from './logger.js';
import type {Mailer} from './mail/mailer.js';
import type {CardProcessor} from './payments/cardProcessor.js';
import {createRateLimits, type RateLimits} from './rateLimits.js';
import {SigningKeyStore} from './schools/signingKeys.js';
import type {Settings} from './settings.js';
import type {WalletCredentials} from './wallet/credentials.js';

/**
 * A host that loses power in a sale closes no connection. Without this timeout
 * its lock on the ticket type blocks every sale until TCP keepalive ends it.
 */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** What an entry point chooses: the real ones, or stand-ins. */
export interface Adapters {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  cardProcessor: CardProcessor | null;
  walletCredentials: WalletCredentials;
}

export interface Dependencies extends Adapters {
  pool: Pool;
  jobs: JobQueue;
  rateLimits: RateLimits;
  signingKeys: SigningKeyStore;
}

/** The part of `Dependencies` that issuing tickets needs. */
export type TicketingDependencies = Pick<Dependencies, 'clock' | 'signingKeys'>;

export function createDependencies(adapters: Adapters): Dependencies {
  const {settings, logger} = adapters;
  const pool = createPool(settings.DATABASE_URL, logger, {
    max: settings.DATABASE_POOL_SIZE,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  return {
    ...adapters,
    pool,
    jobs: new JobQueue(pool, logger),
    rateLimits: createRateLimits(pool),
    signingKeys: new SigningKeyStore(settings.SERVER_SECRET),
  };
}

export async function closeDependencies({
  mailer,
  pool,
}: Dependencies): Promise<void> {
  mailer.close();
  await pool.end();
}
