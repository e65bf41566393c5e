import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { type Upkeep, valueOf } from '../../apps/mobile/src/data/queries';
import { storeOf } from '../../apps/mobile/src/data/store';
import type { UserScope } from '../../apps/mobile/src/data/user-scope';
import { resellersPhone } from '../memory-backend/memory-phone';

describe('idempotency keys', () => {
  const rename = ({ api }: UserScope, senderName: string, subject?: string) =>
    api('updateAccount', { senderName }, { subject });

  test('repeat taps run a command once, and a tap after the answer runs it again', async () => {
    const { scope, backend } = await resellersPhone();
    await Promise.all([rename(scope, '甲'), rename(scope, '甲'), rename(scope, '甲')]);
    expect(backend.handled).toEqual(['updateAccount']);

    await rename(scope, '甲');
    expect(backend.handled).toEqual(['updateAccount', 'updateAccount']);
  });

  test('a command whose reply was lost does not run again after a restart', async () => {
    const phone = await resellersPhone();
    phone.backend.connection = 'losesReplies';
    expect(await rename(phone.scope, '甲')).toMatchObject({ problem: { code: 'unreachable' } });

    phone.backend.connection = 'up';
    await phone.restart();
    expect(await rename(phone.scope, '甲')).toMatchObject({ value: { senderName: '甲' } });
    expect(phone.backend.handled).toEqual(['updateAccount', 'getAccount']);
  });

  test('going back to an unanswered value of one subject is a new intent', async () => {
    const { scope, backend } = await resellersPhone();
    backend.connection = 'losesReplies';
    await rename(scope, '甲', 'senderName');
    backend.connection = 'up';
    await rename(scope, '乙', 'senderName');
    await rename(scope, '甲', 'senderName');

    expect(await scope.api('getAccount', {})).toMatchObject({ value: { senderName: '甲' } });
  });

  test('after a lost reply, Accept all runs again, and a tracking event does not', async () => {
    const { scope, backend } = await resellersPhone({
      acceptOrders: () => ({ accepted: 1 }),
      addTrackingEvents: () => ({ added: 1 }),
    });
    const orderIds = [crypto.randomUUID()];
    backend.connection = 'losesReplies';
    for (let tap = 0; tap < 2; tap++) {
      await scope.api('acceptOrders', {});
      await scope.api('addTrackingEvents', { orderIds, kind: 'collected' });
    }
    expect(backend.handled).toEqual(['acceptOrders', 'addTrackingEvents', 'acceptOrders']);
  });
});

describe('queries', () => {
  const keyOf = (label: unknown) => ['getAccount', 'resource', { label }] as const;
  const account = ({ api }: UserScope, label: unknown, meta: Upkeep = {}) => ({
    queryKey: keyOf(label),
    queryFn: async () => valueOf(await api('getAccount', {})),
    meta,
  });
  const outdated = ({ queries }: UserScope) =>
    queries
      .getQueryCache()
      .findAll({ predicate: ({ state }) => state.isInvalidated })
      .map(({ queryKey }) => queryKey);

  test('a command outdates all but the steady ones', async () => {
    const { scope } = await resellersPhone();
    await scope.queries.query(account(scope, 'plain'));
    await scope.queries.query(account(scope, 'feed', { steady: true }));
    await scope.api('updateAccount', { senderName: '甲' });

    await expect.poll(() => outdated(scope)).toEqual([keyOf('plain')]);
  });

  test('a first load that began before a command does not show the old state', async () => {
    const { scope } = await resellersPhone();
    const options = account(scope, 'slow');
    let arrive = () => {};
    const delay = new Promise<void>((resolve) => (arrive = resolve));
    const screen = new QueryObserver(scope.queries, {
      ...options,
      queryFn: () => options.queryFn().finally(() => delay),
    });
    screen.subscribe(() => {});

    await scope.api('updateAccount', { senderName: '甲' });
    arrive();
    await expect.poll(() => screen.getCurrentResult().data?.senderName).toBe('甲');
  });

  test.each(['ordersChanged', 'ready'] as const)('%s outdates those that ask', async (type) => {
    const { scope, backend } = await resellersPhone();
    await scope.queries.query(account(scope, 'plain'));
    await scope.queries.query(account(scope, 'orders', { refreshOn: ['ordersChanged'] }));
    backend.push({ type });

    await expect.poll(() => outdated(scope)).toEqual([keyOf('orders')]);
  });

  test('the newest hundred offline replies outlive a restart, and no others', async () => {
    const phone = await resellersPhone();
    for (let n = 0; n <= 100; n++) {
      await phone.scope.queries.query(account(phone.scope, n, { offline: true }));
    }
    await phone.scope.queries.query(account(phone.scope, 'plain'));
    phone.backend.connection = 'down';
    await phone.restart();

    const { queries } = phone.scope;
    const onFirstUse = (name) =>
      queries.getQueryCache().build(queries, { queryKey: keyOf(name) }).state;
    expect(onFirstUse(1)).toMatchObject({ data: { displayName: '小美' }, isInvalidated: true });
    expect(onFirstUse(100).data).toBeDefined();
    expect(onFirstUse(0).data).toBeUndefined();
    expect(onFirstUse('plain').data).toBeUndefined();
  });
});

test('stored state outlives a restart, unless it does not fit its schema', async () => {
  const phone = await resellersPhone();
  await phone.scope.storage.write('searches', ['裙']);
  await phone.restart();

  expect(phone.scope.storage.read('searches', z.array(z.string()))).toEqual(['裙']);
  expect(phone.scope.storage.read('searches', z.array(z.number()))).toBeUndefined();
});

test('a store lives for one signed-in user', async () => {
  class Store {}
  const phone = await resellersPhone();
  const hers = storeOf(phone.scope, Store);
  expect(storeOf(phone.scope, Store)).toBe(hers);

  await phone.session.signOut();
  await phone.signIn();
  expect(storeOf(phone.scope, Store)).not.toBe(hers);
});
