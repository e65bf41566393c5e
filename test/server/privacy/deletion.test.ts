import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CLOSE_SIGNED_OUT } from '@huoyuan/contract/socket';
import { DAY, HOUR } from '@huoyuan/domain/time';
import { holdings } from '@huoyuan/server/privacy/holdings';
import { beforeEach, expect, test } from 'vitest';
import { longStandingPair } from '../../actors/privacy';
import { listenAs } from '../../support/push-listener';
import { startWorld, type World } from '../../support/world';

// These tests search the whole database, so each has its own.
let world: World;
beforeEach(async () => {
  world = await startWorld();
  return world.close;
});

const query = async (text: string) => (await world.services.pool.query(text)).rows;
const isOnVolume = (key: string) => existsSync(join(world.services.settings.mediaDir, key));

async function tablesHolding(pattern: string) {
  const tables = await query(`
    with ours as materialized (select tablename from pg_tables where schemaname = 'public')
    select tablename from ours
    where query_to_xml('table ' || tablename, false, false, '')::text ~ '${pattern}' order by 1
  `);
  return tables.map(({ tablename }) => tablename);
}

function books() {
  const tables = ['orders', 'order_lines', 'checkouts', 'payment_attempts', 'refunds', 'skus'];
  return Promise.all(tables.map((table) => query(`select * from ${table} order by id`)));
}

test('every column that names a user or a shop is accounted for', async () => {
  const columns = await query(`
    select relname || '.' || attname as name
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relkind = 'r' and relnamespace = 'public'::regnamespace and (
      attname ~ '(user|merchant)_id$' or exists (
        select from pg_constraint where conrelid = attrelid and attnum = any(conkey)
          and confrelid in ('users'::regclass, 'merchants'::regclass)
      )
    )
  `);
  const listed = holdings.map(({ table, column }) => `${table}.${column}`.toLowerCase());
  const found = ['users.id', ...columns.map(({ name }) => name.replaceAll('_', ''))];
  expect(listed.sort()).toEqual(found.sort());
});

test("a reseller's deletion leaves her transactions and nothing else", async () => {
  const { reseller, merchant, photoKey, returnId, storefront } = await longStandingPair(world);
  const { id, login } = reseller.account;
  const phone = await listenAs(reseller);
  const [booksBefore, his] = [await books(), await tablesHolding('his-')];
  expect(await tablesHolding('hers-')).toContain('request_keys');
  expect(isOnVolume(photoKey)).toBe(true);
  const visitStorefront = () => fetch(new URL(storefront.link, world.url));
  expect((await visitStorefront()).status).toBe(200);

  await reseller.call('deleteAccount', {});
  world.clock.advance(DAY);
  await world.runJobs('clearUploads', 'clearRateLimits');

  expect(await tablesHolding('hers-|scrypt')).toEqual([]);
  expect(await tablesHolding(login)).toEqual(['orders']);
  expect(await tablesHolding(id)).toEqual([
    'addresses',
    'checkouts',
    'orders',
    'request_keys',
    'users',
  ]);
  expect(isOnVolume(photoKey)).toBe(false);
  expect((await visitStorefront()).status).toBe(404);
  expect(await phone.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await reseller.outcome('getAccount', {})).toBe('signedOut');

  expect(await books()).toEqual(booksBefore);
  expect(await tablesHolding('his-')).toEqual(his);
  expect(await merchant.outcome('getReturn', { returnId })).toBe('ok');
  expect((await world.signIn(login)).account.id).not.toBe(id);
});

test("a merchant's deletion closes the shop, and leaves buyers their orders", async () => {
  const { reseller, merchant, product, draft, orderId, returnId } = await longStandingPair(world);
  world.clock.advance(8 * DAY);
  const booksBefore = await books();

  await merchant.call('deleteAccount', {});
  await world.runJobs('clearUploads');

  expect(await tablesHolding(`his-|石井大道|${merchant.account.login}`)).toEqual([]);
  expect([product, draft].map(({ imageKeys }) => isOnVolume(imageKeys[0]))).toEqual([true, false]);
  expect((await reseller.call('listLiveSessions', {})).items).toEqual([]);
  expect(await query(`select from products where status = 'published'`)).toEqual([]);
  expect(await books()).toEqual(booksBefore);
  for (const name of ['getOrder', 'getReturn', 'getCart', 'getSelection']) {
    expect(await reseller.outcome(name, { orderId, returnId })).toBe('ok');
  }
});

test('what a request in flight wrote after the deletion is erased too', async () => {
  const reseller = await world.newReseller();
  await reseller.call('deleteAccount', {});
  await query(`update users set sender_name = 'too-late' where id = '${reseller.account.id}'`);

  world.clock.advance(HOUR);
  await world.runJobs('eraseAgain');
  expect(await tablesHolding('too-late')).toEqual([]);
});
