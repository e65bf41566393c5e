import { newId } from '@huoyuan/server/database/ids';
import { insertRows, updateRows } from '@huoyuan/server/database/rows';
import { refuse } from '@huoyuan/server/kernel/refusal';
import { transact } from '@huoyuan/server/kernel/work';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { somebodyWaitsForALock } from '../../support/locks';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const addRow = (db, key: string) =>
  insertRows(db, 'rateLimits', [{ key, used: 1, windowEndsAt: new Date() }]);
const rowsOf = (db, key: string) =>
  db.selectFrom('rateLimits').selectAll().where('key', '=', key).execute();

test('a transaction reads its own waiting writes, and a refusal undoes them', async () => {
  await transact(world.services, async ({ db }) => {
    await addRow(db, 'refused');
    expect(await rowsOf(db, 'refused')).toHaveLength(1);
    await addRow(db, 'never sent');
    return refuse('notFound');
  });
  expect(await rowsOf(world.services.db, 'refused')).toEqual([]);
  expect(await rowsOf(world.services.db, 'never sent')).toEqual([]);
});

test('a write that fails on its way with the commit is thrown as itself, and nothing is committed', async () => {
  const attempt = transact(world.services, async ({ db }) => {
    for (const key of ['twice', 'twice', 'after']) await addRow(db, key);
  });
  await expect(attempt).rejects.toMatchObject({ constraint: 'rate_limits_pkey' });
  expect(await rowsOf(world.services.db, 'twice')).toEqual([]);
  expect(await rowsOf(world.services.db, 'after')).toEqual([]);
});

test('a write that fails on its way with a read is thrown as itself', async () => {
  // Whether both answers arrive in one packet is up to the machine.
  for (let round = 0; round < 20; round++) {
    const attempt = transact(world.services, async ({ db }) => {
      for (const key of ['again', 'again']) await addRow(db, key);
      await rowsOf(db, 'again');
    });
    await expect(attempt).rejects.toMatchObject({ constraint: 'rate_limits_pkey' });
  }
});

test('waiting writes that depend on each other all take effect', async () => {
  const { id: userId } = (await world.newReseller()).account;
  const [id, now] = [newId(), new Date()];
  await transact(world.services, async ({ db }) => {
    await insertRows(db, 'checkouts', [{ id, userId, total: 1, createdAt: now, expiresAt: now }]);
    await insertRows(db, 'paymentAttempts', [
      { id, checkoutId: id, state: 'open', createdAt: now },
    ]);
    await updateRows(db, 'checkouts', [{ id, total: 2 }]);
    await updateRows(db, 'paymentAttempts', [{ id, state: 'failed' }]);
  });
  const written = sql`select total, state from checkouts join payment_attempts using (id)`;
  expect((await written.execute(world.services.db)).rows).toEqual([{ total: 2, state: 'failed' }]);
});

test('ids ascend, also within a millisecond', () => {
  const ids = Array.from({ length: 20_000 }, newId);
  expect([...new Set(ids)].sort()).toEqual(ids);
});

test('a read that travels with a lock sees what the holder of that lock committed', async () => {
  await addRow(world.services.db, 'lock');
  const lock = (db) => sql`select from rate_limits where key = ${'lock'} for update`.execute(db);

  let second;
  await transact(world.services, async (first) => {
    await lock(first.db);
    second = transact(world.services, ({ db }) => Promise.all([lock(db), rowsOf(db, 'meanwhile')]));
    await vi.waitUntil(() => somebodyWaitsForALock(world), { timeout: 30_000 });
    await addRow(first.db, 'meanwhile');
  });
  expect((await second)[1]).toHaveLength(1);
});

test('a statement that comes after its transaction has ended does not run', async () => {
  const { db } = await transact(world.services, async (work) => work);
  await expect(addRow(db, 'late')).rejects.toThrow('The transaction has ended');
  expect(await rowsOf(world.services.db, 'late')).toEqual([]);
});

test('a prepared statement works again after another release has added a column', async () => {
  const { db } = world.services;
  await addRow(db, 'kept');
  await rowsOf(db, 'kept');
  await sql`alter table rate_limits add column added integer default 7`.execute(db);
  await expect.poll(() => rowsOf(db, 'kept'), { timeout: 20_000 }).toMatchObject([{ added: 7 }]);
});
