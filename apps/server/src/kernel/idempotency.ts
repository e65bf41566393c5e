import { after, DAY } from '@huoyuan/domain/time';
import { write } from '../database/rows';
import { fingerprintOf } from './fingerprint';
import { EVERY_HOUR, type Job } from './jobs';
import { isRefusal, refuse } from './refusal';
import type { Work } from './work';

/** A stored reply may hold addresses, so it is kept only this long. Its key is kept for good. */
const REPLY_LIFETIME = 7 * DAY;

interface KeyedRequest {
  userId: string;
  key: string;
  /** The endpoint's name and input. */
  content: unknown;
}

/**
 * Runs a command unless its key has run before, and then repeats that reply. The key's row is the
 * transaction's first lock, so a repeat that arrives meanwhile waits for the outcome.
 */
export async function runOnce(
  { db, now }: Work,
  { userId, key, content }: KeyedRequest,
  run: () => Promise<unknown>,
): Promise<unknown> {
  const fingerprint = fingerprintOf(content);
  const claimed = await db
    .insertInto('requestKeys')
    .values({ userId, key, fingerprint, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const earlier = await db
      .selectFrom('requestKeys')
      .select(['fingerprint', 'reply'])
      .where((row) => row.and({ userId, key }))
      .executeTakeFirstOrThrow();
    if (earlier.fingerprint !== fingerprint) return refuse('keyReused');
    return earlier.reply ?? refuse('replyExpired');
  }

  const outcome = await run();
  if (isRefusal(outcome)) return outcome;
  const keepReply = db
    .updateTable('requestKeys')
    .set({ reply: JSON.stringify(outcome) })
    .where((row) => row.and({ userId, key }));
  await write(db, keepReply.compile());
  return outcome;
}

export const expireReplies: Job = {
  schedule: EVERY_HOUR,
  async run({ db, clock }) {
    await db
      .updateTable('requestKeys')
      .set({ reply: null })
      .where('reply', 'is not', null)
      .where('createdAt', '<=', after(clock.now(), -REPLY_LIFETIME))
      .execute();
  },
};
