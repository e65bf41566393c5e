import { readFile } from 'node:fs/promises';
import { audit, isBroken } from '@huoyuan/server/audit/audit';
import { createDb, createPool } from '@huoyuan/server/database/database';
import { migratorOf } from '@huoyuan/server/database/migrate';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../../dev/server/databases';
import { buy } from '../../../dev/server/shopping';
import { startWorld } from '../../support/world';

async function rowsByTable(db) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}

/** Gives the rows that it holds, after any `changes` in SQL. */
async function restoreFirstRelease(databaseUrl: string, changes = '') {
  await ensureDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  const db = createDb(pool);
  try {
    await migratorOf(db).migrateTo('0016-groups');
    const dump = await readFile(new URL('release-0.1.0.sql', import.meta.url), 'utf8');
    await pool.query(dump + changes);
    return await rowsByTable(db);
  } finally {
    await db.destroy();
  }
}

test("the first release's database opens whole, and trade goes on in it", async () => {
  const templateUrl = scratchDatabaseUrl();
  onTestFinished(() => dropDatabase(templateUrl));
  const before = await restoreFirstRelease(templateUrl);
  const world = await startWorld({ templateUrl });
  onTestFinished(() => world.close());

  const after = await rowsByTable(world.services.db);
  expect(before.orders).toHaveLength(1);
  for (const [table, rows] of Object.entries(before)) {
    const kept = rows.map((row) => expect.objectContaining(row));
    expect(after[table], table).toEqual(expect.arrayContaining(kept));
  }

  const reseller = await world.signIn('19900000002');
  const [order] = (await reseller.call('listOrders', {})).items;
  expect(await reseller.call('getOrder', { orderId: order.id })).toMatchObject({ total: 17_700 });
  expect((await reseller.call('listFeed', { section: 'new' })).items).toHaveLength(2);
  const { lines } = await reseller.call('getCart', {});
  expect(lines).toMatchObject([{ note: 'hers-note' }]);
  expect((await buy(reseller, lines)).orderIds).toHaveLength(1);
  expect((await audit(world.services.db)).filter(isBroken)).toEqual([]);
});

test.each([
  ['for herself', { isOwn: true, resalePrice: 5900, sales: 0 }],
  ['for a customer, at no markup', { isOwn: false, resalePrice: 5900, sales: 2 * 5900 }],
  ['for an address that she later marked', { isOwn: true, resalePrice: 7080, sales: 2 * 7080 }],
])('earnings know an earlier order %s', async (_for, { isOwn, resalePrice, sales }) => {
  const templateUrl = scratchDatabaseUrl();
  onTestFinished(() => dropDatabase(templateUrl));
  await restoreFirstRelease(
    templateUrl,
    `update addresses set is_own = ${isOwn}; update order_lines set resale_price = ${resalePrice}`,
  );
  const world = await startWorld({ templateUrl });
  onTestFinished(() => world.close());

  const reseller = await world.signIn('19900000002');
  const period = { from: '2027-01-09', to: '2027-01-09' };
  expect(await reseller.call('getEarnings', { period })).toMatchObject({ sales });
});
