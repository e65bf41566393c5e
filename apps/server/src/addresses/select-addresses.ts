import { type Address, addressSchema } from '@huoyuan/contract/address';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';

const COLUMNS = addressSchema.keyof().options;

/** All of one user's recipients, to be narrowed by the caller. */
export function selectAddresses(
  db: Db,
  userId: string | RawBuilder<string>,
): SelectQueryBuilder<Tables, 'addresses', Address> {
  return db.selectFrom('addresses').select(COLUMNS).where('userId', '=', userId);
}
