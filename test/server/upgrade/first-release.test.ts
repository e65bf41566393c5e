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

/** Gives the rows that it holds. */
async function restoreFirstRelease(databaseUrl: string) {
  await ensureDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  const db = createDb(pool);
  try {
    await migratorOf(db).migrateTo('0016-groups');
    await pool.query(await readFile(new URL('release-0.1.0.sql', import.meta.url), 'utf8'));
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
