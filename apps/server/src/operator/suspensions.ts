import { id } from '@huoyuan/contract/fields';
import { normaliseLogin } from '@huoyuan/domain/login';
import { z } from 'zod';
import { sessionsEnded } from '../kernel/topics';
import type { Work } from '../kernel/work';
import { closeShop, markShop } from '../listing/close-shop';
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

async function closeAndDescribe(work: Work, merchantId: string): Promise<string> {
  const { shopName, takenOffSale, refunded } = await closeShop(work, merchantId);
  return line(
    shopName,
    `suspended; products off sale: ${takenOffSale}; orders refunded: ${refunded}`,
  );
}

async function markUser({ db }: Work, user: User, suspendedAt: Date | null): Promise<void> {
  await db.updateTable('users').set({ suspendedAt }).where('id', '=', user.id).execute();
}

export const suspendShop = defineCommand({
  usage: 'USER',
  summary: "Take her shop's products off sale, end its stream and refund its unshipped orders",
  args: oneUser,
  run: async (work, [named]) => closeAndDescribe(work, await findShopOf(work, named)),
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
    await markUser(work, user, work.now);
    work.publish(sessionsEnded(user.id), null);
    const shop = user.merchantId ? [await closeAndDescribe(work, user.merchantId)] : [];
    return [line(user.displayName, 'suspended'), ...shop].join('\n');
  },
});

export const restoreUser = defineCommand({
  usage: 'USER',
  summary: 'Let her in again; her shop is restored separately',
  args: oneUser,
  async run(work, [named]) {
    const user = await findUser(work, named);
    await markUser(work, user, null);
    return line(user.displayName, 'restored');
  },
});
