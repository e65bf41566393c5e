import { beijingDay } from '@huoyuan/domain/time';
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Work } from '../kernel/work';
import { defineCommand, line, MAX_LINES, print } from './command';
import { productCells } from './products';

const words = z.array(z.string());

/** Whether every word occurs in one of the columns, in any letter case. */
function holdsAll(wanted: string[], columns: string[]): Expression<SqlBool> {
  const text = sql`lower(concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}))`;
  const tests = wanted.map((word) => sql`strpos(${text}, lower(${word})) > 0`);
  return sql`${sql.join([sql`true`, ...tests], sql` and `)}`;
}

async function printProducts({ db, now }: Work, condition: Expression<SqlBool>): Promise<string> {
  const products = await db
    .selectFrom('products')
    .innerJoin('merchants', 'merchants.id', 'products.merchantId')
    .selectAll('products')
    .select('shopName')
    .where('title', '!=', '')
    .where(condition)
    .orderBy('products.id', 'desc')
    .limit(MAX_LINES + 1)
    .execute();
  return print(products.map((product) => line(...productCells(product, now), product.shopName)));
}

export const listProducts = defineCommand({
  usage: '[WORD...]',
  summary: "Find products' ids by title, item code or shop",
  args: words,
  run: (work, wanted) => printProducts(work, holdsAll(wanted, ['title', 'itemCode', 'shopName'])),
});

export const listDeals = defineCommand({
  usage: '[DAY]',
  summary: "List that day's deals, or today's",
  args: z.tuple([z.iso.date().optional()]),
  run: (work, [day = beijingDay(work.now)]) => printProducts(work, sql`deal_days @> ${[day]}`),
});

export const listUsers = defineCommand({
  usage: '[WORD...]',
  summary: "Find users' ids by name, shop, phone or e-mail",
  args: words,
  async run({ db }, wanted) {
    const users = await db
      .selectFrom('users')
      .leftJoin('merchants', 'merchants.userId', 'users.id')
      .select(['users.id', 'displayName', 'users.suspendedAt', 'shopName', 'authId'])
      .select('merchants.suspendedAt as shopSuspendedAt')
      .where(holdsAll(wanted, ['displayName', 'shopName', 'authId']))
      .orderBy('users.id', 'desc')
      .limit(MAX_LINES + 1)
      .execute();
    const named = (name: string, suspendedAt: Date | null): string =>
      suspendedAt ? `${name} (suspended)` : name;
    return print(
      users.map(({ id, displayName, suspendedAt, shopName, shopSuspendedAt, authId }) =>
        line(id, named(displayName, suspendedAt), named(shopName ?? '', shopSuspendedAt), authId),
      ),
    );
  },
});
