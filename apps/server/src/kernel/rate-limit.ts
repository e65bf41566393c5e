import { after, SECOND } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { EVERY_HOUR, type Job } from './jobs';
import { type Refusal, refuse } from './refusal';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

export type RateLimited = Refusal<'rateLimited', { retryAfterSeconds: number }>;

/**
 * Counts one use by `subject`, and refuses it when that is over the limit. Counts are rows, so
 * that they hold across processes.
 */
export async function spendAllowance(
  { db, now }: { db: Db; now: Date },
  limit: RateLimit,
  subject: string,
): Promise<RateLimited | null> {
  const newEnd = after(now, limit.windowMs);
  const hasEnded = sql`rate_limits.window_ends_at <= ${now}`;
  const { used, windowEndsAt } = await db
    .insertInto('rateLimits')
    .values({ key: `${limit.name}:${subject}`, used: 1, windowEndsAt: newEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${hasEnded} then 1 else rate_limits.used + 1 end`,
        windowEndsAt: sql`case when ${hasEnded} then ${newEnd} else rate_limits.window_ends_at end`,
      }),
    )
    .returning(['used', 'windowEndsAt'])
    .executeTakeFirstOrThrow();

  if (used <= limit.max) return null;
  const retryAfterSeconds = Math.ceil((windowEndsAt.getTime() - now.getTime()) / SECOND);
  return refuse('rateLimited', { retryAfterSeconds });
}

export const clearRateLimits: Job = {
  schedule: EVERY_HOUR,
  async run({ db, clock }) {
    await db.deleteFrom('rateLimits').where('windowEndsAt', '<=', clock.now()).execute();
  },
};
