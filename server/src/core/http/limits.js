import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../errors.js';

const MOST_KEYS = 100_000;

/**
 * Gives `limit(request)`, which refuses a caller who is over their share of a minute. A signed-in
 * member is counted as a user, since one carrier's address stands for many; anyone else by address.
 */
export async function createLimit(app, config) {
  await app.register(rateLimit, { global: false, timeWindow: 60_000, cache: MOST_KEYS });
  const byAddress = app.createRateLimit({ max: config.rateLimitAddress });
  const byUser = app.createRateLimit({
    max: config.rateLimitUser,
    keyGenerator: ({ actor }) => actor.id,
  });
  return async request => {
    if (request.actor?.kind === 'staff') return;
    const { isExceeded, ttlInSeconds } = await (request.actor ? byUser : byAddress)(request);
    if (isExceeded)
      throw Object.assign(new Refusal(429, 'tooManyRequests'), { retryAfter: ttlInSeconds });
  };
}
