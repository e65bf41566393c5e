import type { Selectable } from 'kysely';
import type { Tx } from '../database/database';
import type { AccountsTables } from './tables';

export type LockedUser = Pick<
  Selectable<AccountsTables['users']>,
  'id' | 'role' | 'senderName' | 'senderPhone' | 'defaultMarkupBp'
>;

/**
 * Makes one user's commands take turns, wherever a rule spans several of her rows. One whose turn
 * comes after her account's deletion fails, and its retry is told that she is signed out.
 */
export function lockUser(db: Tx, userId: string): Promise<LockedUser> {
  return db
    .selectFrom('users')
    .select(['id', 'role', 'senderName', 'senderPhone', 'defaultMarkupBp'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
