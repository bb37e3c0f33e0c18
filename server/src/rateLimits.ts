import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from './apiError.js';
import type {Pool} from './database/pool.js';

/** A counter in PostgreSQL, shared by every server process. */
class RateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(
    pool: Pool,
    private readonly name: string,
    requestCount: number,
    windowSeconds: number,
  ) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: requestCount,
      duration: windowSeconds,
    });
  }

  /** Counts a request, and throws 429 past the limit. `key` is stored as given. */
  async consume(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError(
        429,
        'rate_limited',
        `Limit ${this.name} is exceeded; retry in ${retryAfterSeconds} s`,
        {retryAfterSeconds},
      );
    }
  }

  /** Takes back a request that failed through no fault of the caller. */
  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }

  async reset(key: string): Promise<void> {
    await this.limiter.delete(key);
  }
}

export function createRateLimits(pool: Pool) {
  return {
    codeResend: new RateLimit(pool, 'code-resend', 1, 30),
    codesPerEmail: new RateLimit(pool, 'codes-per-email', 10, 3600),
    // A full stadium can share one address: 5,000 sign-ins, with retries.
    codesPerAddress: new RateLimit(pool, 'codes-per-address', 10_000, 600),
    verificationsPerAddress: new RateLimit(
      pool,
      'verifications-per-address',
      20_000,
      600,
    ),
    walletPassesPerUser: new RateLimit(pool, 'wallet-passes-per-user', 60, 60),
    closedIdsPerUser: new RateLimit(pool, 'closed-ids-per-user', 300, 3600),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
