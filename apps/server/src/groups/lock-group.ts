import type { Tx } from '../database/database';
import type { GroupRow } from './tables';

/** Joining, paying and expiring all take this lock, so that each counts the members truly. */
export function lockGroup(db: Tx, groupId: string): Promise<GroupRow | undefined> {
  return db
    .selectFrom('groupBuys')
    .selectAll()
    .where('id', '=', groupId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
