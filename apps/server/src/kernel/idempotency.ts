import { after, DAY } from '@huoyuan/domain/time';
import { prepare, type Slot, template } from '../database/prepared';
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

type Key = Pick<KeyedRequest, 'userId' | 'key'>;

const claimKey = prepare((db, slot: Slot<Key & { fingerprint: string; now: Date }>) =>
  db
    .insertInto('requestKeys')
    .values({
      userId: slot('userId'),
      key: slot('key'),
      fingerprint: slot('fingerprint'),
      createdAt: slot('now'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);

const keepReply = template((db, _shape: null, slot: Slot<Key & { reply: string }>) =>
  db
    .updateTable('requestKeys')
    .set({ reply: slot('reply') })
    .where('userId', '=', slot('userId'))
    .where('key', '=', slot('key')),
);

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
  const [claimed] = await claimKey(db, { userId, key, fingerprint, now });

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
  await write(db, keepReply(db, null, { userId, key, reply: JSON.stringify(outcome) }));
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
