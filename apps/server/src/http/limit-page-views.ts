import { after, MINUTE, SECOND } from '@huoyuan/domain/time';
import { LRUCache } from 'lru-cache';
import type { Reading } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';

/**
 * A mobile carrier puts thousands of phones behind one address. So the limit is high, and one of
 * them that floods a kind of page shuts the others out of that kind only, and not for long.
 */
export const PAGE_VIEWS: RateLimit = { name: 'pageView', max: 1200, windowMs: MINUTE };

const REMEMBERED_NETWORKS = 1000;

/** Gives a function that counts a view of one kind of page, and tells the seconds to wait, if any. */
export function limitPageViews(
  path: string,
): (reading: Reading, network: string) => Promise<number> {
  // Counting costs more than most pages do, so a flood is turned away without the database.
  const refusedUntil = new LRUCache<string, Date>({ max: REMEMBERED_NETWORKS });

  return async (reading, network) => {
    const { now } = reading;
    const until = refusedUntil.get(network) ?? now;
    if (until > now) return Math.ceil((until.getTime() - now.getTime()) / SECOND);

    const limited = await spendAllowance(reading, PAGE_VIEWS, `${path} ${network}`);
    if (!limited) return 0;
    const { retryAfterSeconds } = limited.details;
    refusedUntil.set(network, after(now, retryAfterSeconds * SECOND));
    return retryAfterSeconds;
  };
}
