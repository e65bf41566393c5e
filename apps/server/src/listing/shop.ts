import type { Shop } from '@huoyuan/contract/endpoints/listing';
import type { Selectable } from 'kysely';
import type { AccountsTables } from '../accounts/tables';
import type { Db, Tx } from '../database/database';
import type { Handler } from '../kernel/handler';

function toShop(merchant: Selectable<AccountsTables['merchants']>): Shop {
  return { ...merchant, isSuspended: merchant.suspendedAt !== null };
}

/** Taken before a product's lock, so that nothing goes on sale or on air during a suspension. */
export async function holdShop(db: Tx, merchantId: string): Promise<Shop> {
  const held = db.selectFrom('merchants').selectAll().where('id', '=', merchantId).forShare();
  return toShop(await held.executeTakeFirstOrThrow());
}

async function loadShop(db: Db, merchantId: string): Promise<Shop> {
  const own = db.selectFrom('merchants').selectAll().where('id', '=', merchantId);
  return toShop(await own.executeTakeFirstOrThrow());
}

export const getShop: Handler<'getShop'> = ({ db, caller }) => loadShop(db, caller.merchantId);

/** Neither setting can be emptied again, because published products depend on them. */
export const updateShop: Handler<'updateShop'> = async ({ db, caller }, changes) => {
  if (Object.keys(changes).length > 0) {
    await db.updateTable('merchants').set(changes).where('id', '=', caller.merchantId).execute();
  }
  return loadShop(db, caller.merchantId);
};
