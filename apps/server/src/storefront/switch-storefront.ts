import type { Handler } from '../kernel/handler';
import { newKey, storefrontPath } from './links';

export const getStorefront: Handler<'getStorefront'> = async ({ db, settings, caller }) => {
  const storefront = await db
    .selectFrom('storefronts')
    .select('key')
    .where('userId', '=', caller.userId)
    .executeTakeFirst();
  return { link: storefront ? settings.publicUrl + storefrontPath(storefront.key) : null };
};

export const openStorefront: Handler<'openStorefront'> = async (work) => {
  await work.db
    .insertInto('storefronts')
    .values({ userId: work.caller.userId, key: newKey() })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  return getStorefront(work, {});
};

export const closeStorefront: Handler<'closeStorefront'> = async ({ db, caller }) => {
  await db.deleteFrom('storefronts').where('userId', '=', caller.userId).execute();
  return { link: null };
};
