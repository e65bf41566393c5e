import { sql } from 'kysely';
import type { Caller } from '../kernel/handler';
import type { Work } from '../kernel/work';
import { holdings } from './holdings';

export type Owner = Pick<Caller, 'userId' | 'merchantId'>;

/** Erases all that is held of a user, except the records of her transactions. It can be repeated. */
export async function eraseUser(work: Work, owner: Owner): Promise<void> {
  await releaseLogin(work, owner);
  await eraseHoldings(work, owner);
  await eraseDrafts(work, owner);
  await eraseFiles(work, owner);
}

/** Her phone or e-mail address can then open a new account. */
async function releaseLogin({ db }: Work, { userId }: Owner): Promise<void> {
  const login = db.selectFrom('users').select('authId').where('id', '=', userId);
  await db.deleteFrom('signInCodes').where('authId', '=', login).execute();
  await db
    .updateTable('users')
    .set({ authId: `deleted:${userId}` })
    .where('id', '=', userId)
    .execute();
}

async function eraseHoldings({ db }: Work, { userId, merchantId }: Owner): Promise<void> {
  for (const { table, column, fate } of holdings) {
    const isHers = sql`${sql.ref(column)} = ${column === 'merchantId' ? merchantId : userId}`;
    if (fate === 'deleted') {
      await sql`delete from ${sql.table(table)} where ${isHers}`.execute(db);
    } else if (fate !== 'kept') {
      const blanks = Object.entries(fate).map(([name, value]) => sql`${sql.ref(name)} = ${value}`);
      await sql`update ${sql.table(table)} set ${sql.join(blanks)} where ${isHers}`.execute(db);
    }
  }
}

/** What was once on sale keeps its title and pictures, which others' orders and lists show. */
async function eraseDrafts({ db }: Work, { merchantId }: Owner): Promise<void> {
  await db
    .updateTable('products')
    .set({ title: '', itemCode: '', imageKeys: [] })
    .where('merchantId', '=', merchantId)
    .where('publishedAt', 'is', null)
    .execute();
}

async function eraseFiles({ db, now }: Work, { userId, merchantId }: Owner): Promise<void> {
  await db
    .updateTable('returnRequests')
    .set({ photoKeys: [] })
    .where('orderId', 'in', db.selectFrom('orders').select('id').where('userId', '=', userId))
    .execute();

  const showsSoldGoods = sql`key like 'products/%.jpg' and split_part(key, '/', 2) in (
    select id::text from products where merchant_id = ${merchantId} and published_at is not null
  )`;
  await db
    .updateTable('uploads')
    .set({ clearAt: now })
    .where('userId', '=', userId)
    .where(sql<boolean>`not (${showsSoldGoods})`)
    .execute();
}
