import { id } from '@huoyuan/contract/fields';
import { idsOf } from '@huoyuan/domain/collections';
import { normaliseLogin } from '@huoyuan/domain/login';
import { z } from 'zod';
import { expireShopGroups } from '../groups/expire-groups';
import { sessionsEnded } from '../kernel/topics';
import type { Work } from '../kernel/work';
import { takeOffSale } from '../listing/publish-product';
import { cutStream } from '../live/end-live-session';
import { cancelShopOrders } from '../order-state/cancel-orders';
import { defineCommand, line, OperatorError } from './command';

const oneUser = z.tuple([z.string()]);

interface User {
  id: string;
  displayName: string;
  merchantId: string | null;
}

/** By id, phone or e-mail. */
async function findUser({ db }: Work, named: string): Promise<User> {
  const isId = id.safeParse(named).success;
  const user = await db
    .selectFrom('users')
    .leftJoin('merchants', 'merchants.userId', 'users.id')
    .select(['users.id', 'displayName', 'merchants.id as merchantId'])
    .where((row) =>
      isId ? row('users.id', '=', named) : row('authId', '=', normaliseLogin(named)),
    )
    .executeTakeFirst();
  if (!user) throw new OperatorError(`There is no user ${named}`);
  return user;
}

async function findShopOf(work: Work, named: string): Promise<string> {
  const { merchantId } = await findUser(work, named);
  if (!merchantId) throw new OperatorError(`${named} has no shop`);
  return merchantId;
}

/** Returns the shop's name. */
async function markShop(
  { db }: Work,
  merchantId: string,
  suspendedAt: Date | null,
): Promise<string> {
  const { shopName } = await db
    .updateTable('merchants')
    .set({ suspendedAt })
    .where('id', '=', merchantId)
    .returning('shopName')
    .executeTakeFirstOrThrow();
  return shopName;
}

export async function closeShop(work: Work, merchantId: string): Promise<string> {
  // Groups first, as in a payment, which holds its group while it waits for the shop.
  await expireShopGroups(work, merchantId);
  const shopName = await markShop(work, merchantId, work.now);
  await cutStream(work, { merchantId });
  const refunded = await cancelShopOrders(work, merchantId);
  const onSale = await work.db
    .selectFrom('products')
    .select('id')
    .where((row) => row.and({ merchantId, status: 'published' }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await takeOffSale(work, idsOf(onSale));
  return line(
    shopName,
    `suspended; products off sale: ${onSale.length}; orders refunded: ${refunded}`,
  );
}

export const suspendShop = defineCommand({
  usage: 'USER',
  summary: "Take her shop's products off sale, end its stream and refund its unshipped orders",
  args: oneUser,
  run: async (work, [named]) => closeShop(work, await findShopOf(work, named)),
});

export const restoreShop = defineCommand({
  usage: 'USER',
  summary: 'Let her shop publish again',
  args: oneUser,
  run: async (work, [named]) =>
    line(await markShop(work, await findShopOf(work, named), null), 'restored'),
});

export const suspendUser = defineCommand({
  usage: 'USER',
  summary: 'Shut a user out at once, and suspend her shop, which nobody could ship for',
  args: oneUser,
  async run(work, [named]) {
    const user = await findUser(work, named);
    await work.db
      .updateTable('users')
      .set({ suspendedAt: work.now })
      .where('id', '=', user.id)
      .execute();
    work.publish(sessionsEnded(user.id), null);
    const shop = user.merchantId ? [await closeShop(work, user.merchantId)] : [];
    return [line(user.displayName, 'suspended'), ...shop].join('\n');
  },
});

export const restoreUser = defineCommand({
  usage: 'USER',
  summary: 'Let her in again; her shop is restored separately',
  args: oneUser,
  async run(work, [named]) {
    const user = await findUser(work, named);
    await work.db
      .updateTable('users')
      .set({ suspendedAt: null })
      .where('id', '=', user.id)
      .execute();
    return line(user.displayName, 'restored');
  },
});
