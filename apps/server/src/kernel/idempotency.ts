import { after, DAY } from '@huoyuan/domain/time';
import pg from 'pg';
import { type Slot, template } from '../database/prepared';
import { write } from '../database/rows';
import { fingerprintOf } from './fingerprint';
import { EVERY_HOUR, type Job } from './jobs';
import { isRefusal, type Refusal, refuse } from './refusal';
import type { Services } from './services';
import { transact, type Work } from './work';

/** A stored reply may hold addresses, so it is kept only this long. Its key is kept for good. */
const REPLY_LIFETIME = 7 * DAY;

interface KeyedRequest {
  userId: string;
  key: string;
  /** The endpoint's name and input. */
  content: unknown;
}

type Key = Pick<KeyedRequest, 'userId' | 'key'>;

const claimKey = template(
  (db, _shape: null, slot: Slot<Key & { fingerprint: string; now: Date }>) =>
    db.insertInto('requestKeys').values({
      userId: slot('userId'),
      key: slot('key'),
      fingerprint: slot('fingerprint'),
      createdAt: slot('now'),
    }),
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
  services: Services,
  { userId, key, content }: KeyedRequest,
  run: (work: Work) => Promise<unknown>,
): Promise<unknown> {
  const fingerprint = fingerprintOf(content);
  const outcome = await transact(services, async (work) => {
    const { db, now } = work;
    await write(db, claimKey(db, null, { userId, key, fingerprint, now }));
    const reply = await run(work);
    if (isRefusal(reply)) return reply;
    await write(
      db,
      keepReply(db, null, { userId, key, reply: JSON.stringify(reply) }),
      'requestKeys',
    );
    return reply;
  }).catch(refuseTakenKey);
  if (!isRefusal(outcome)) return outcome;

  // Any refusal gives way to an earlier run, as it may have come before the key's row was sent.
  const earlier = await services.db
    .selectFrom('requestKeys')
    .select(['fingerprint', 'reply'])
    .where((row) => row.and({ userId, key }))
    .executeTakeFirst();
  if (!earlier) return outcome;
  if (earlier.fingerprint !== fingerprint) return refuse('keyReused');
  return earlier.reply ?? refuse('replyExpired');
}

function refuseTakenKey(error: unknown): Refusal {
  const isTaken = error instanceof pg.DatabaseError && error.constraint === 'request_keys_pkey';
  if (!isTaken) throw error;
  return refuse('keyReused');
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
