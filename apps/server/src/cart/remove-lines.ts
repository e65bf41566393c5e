import { type LockedUser, lockUser } from '../accounts/lock-user';
import type { Tx } from '../database/database';
import { prepare, type Slot } from '../database/prepared';
import { anyOf } from '../database/rows';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';

export const removeCartLines: Handler<'removeCartLines'> = async ({ db, caller }, { lineIds }) => {
  const user = await lockUser(db, caller.userId);
  return (await removeLines(db, user, lineIds)) ? {} : refuse('notFound');
};

const deleteLines = prepare((db, slot: Slot<{ userId: string; lineIds: string[] }>) =>
  db
    .deleteFrom('cartLines')
    .where('id', '=', anyOf(slot('lineIds')))
    .where('userId', '=', slot('userId'))
    .returning('id'),
);

/** Tells whether all the lines were hers to remove. */
export async function removeLines(db: Tx, user: LockedUser, lineIds: string[]): Promise<boolean> {
  const removed = await deleteLines(db, { userId: user.id, lineIds });
  return removed.length === new Set(lineIds).size;
}
