import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../http/ApiError.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT = 10;
/** Higher, because a whole plant may share one address. */
const MAX_FAILURES_PER_ADDRESS = 100;

interface AttemptSource {
  /** An email address, whether or not it has an account. Omitted for a code that names no account. */
  account?: string;
  clientAddress: string | undefined;
}

/** Limits failed attempts at passwords and emailed codes, per account and per client address. */
export class AttemptThrottle {
  private readonly accountLimiter = new RateLimiterMemory({
    points: MAX_FAILURES_PER_ACCOUNT,
    duration: WINDOW_SECONDS,
  });
  private readonly addressLimiter = new RateLimiterMemory({
    points: MAX_FAILURES_PER_ADDRESS,
    duration: WINDOW_SECONDS,
  });

  /** Runs `attempt`, which gives undefined for a failed attempt. Throws 429 above the limit. */
  async runAttempt<Result>(
    source: AttemptSource,
    attempt: () => Promise<Result | undefined>,
  ): Promise<Result | undefined> {
    const counters = [{ limiter: this.addressLimiter, key: source.clientAddress ?? '' }];
    if (source.account) counters.push({ limiter: this.accountLimiter, key: source.account });

    // Counted first and refunded later, so that parallel guesses cannot all pass the check.
    for (const { limiter, key } of counters) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
      if (consumedPoints > limiter.points) {
        const minuteCount = Math.ceil(msBeforeNext / 60_000);
        throw new ApiError(429, 'rateLimited', `Too many attempts. Try again in ${minuteCount} min.`);
      }
    }

    let isFailedAttempt = false;
    try {
      const result = await attempt();
      isFailedAttempt = result === undefined;
      return result;
    } finally {
      if (!isFailedAttempt) await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
    }
  }
}
