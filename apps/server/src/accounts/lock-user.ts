import type { Selectable } from 'kysely';
import type { Tx } from '../database/database';
import { prepare, type Slot } from '../database/prepared';
import type { AccountsTables } from './tables';

export type LockedUser = Pick<
  Selectable<AccountsTables['users']>,
  'id' | 'role' | 'senderName' | 'senderPhone' | 'defaultMarkupBp'
>;

const selectUser = prepare((db, slot: Slot<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(['id', 'role', 'senderName', 'senderPhone', 'defaultMarkupBp'])
    .where('id', '=', slot('userId'))
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate(),
);

/**
 * Makes one user's commands take turns, wherever a rule spans several of her rows. One whose turn
 * comes after her account's deletion fails, and its retry is told that she is signed out.
 */
export async function lockUser(db: Tx, userId: string): Promise<LockedUser> {
  const [user] = await selectUser(db, { userId });
  if (!user) throw new Error(`The account ${userId} has been deleted`);
  return user;
}
