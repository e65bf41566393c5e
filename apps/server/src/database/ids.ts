import { randomInt, randomUUID } from 'node:crypto';
import { random } from 'nanoid';
import { v7 } from 'uuid';

/** Leaves half of an id's counter to count in. */
const COUNTER_STARTS = 2 ** 31;
let lastId = { msecs: 0, seq: 0 };

/** Ids ascend with time, so "newest first" is an order by id and inserts append to the index. */
export function newId(): string {
  const msecs = Math.max(Date.now(), lastId.msecs);
  const seq = msecs === lastId.msecs ? lastId.seq + 1 : randomInt(COUNTER_STARTS);
  lastId = { msecs, seq };
  // Left to itself, uuid calls OpenSSL for each id, which is slow. These draw from pools.
  return v7({ msecs, seq, random: random(16) });
}

/** So much of an id is its time and counter. The rest is random. */
const ORDERING_LENGTH = 26;

/** Another id that sorts where this one does. */
export function idInPlaceOf(formerId: string): string {
  return formerId.slice(0, ORDERING_LENGTH) + randomUUID().slice(ORDERING_LENGTH);
}
