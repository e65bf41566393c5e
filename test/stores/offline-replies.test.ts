import { afterEach, expect, test, vi } from 'vitest';
import { valueOf } from '../../apps/mobile/src/data/queries';
import { resellersPhone } from '../memory-backend/memory-phone';

const queryKey = ['getAccount', 'resource', {}] as const;
const LONG_PAUSE_MS = 10_000;

afterEach(() => vi.useRealTimers());

/** A phone that keeps her account offline. `writtenAfter` gives each name that has reached its disk since. */
async function keepAccount() {
  const phone = await resellersPhone();
  const { api, queries } = phone.scope;
  const load = (call = () => api('getAccount', {})) =>
    queries.query({
      queryKey,
      queryFn: async () => valueOf(await call()),
      meta: { offline: true },
    });
  const account = await load();
  vi.useFakeTimers();
  await vi.advanceTimersByTimeAsync(0);
  const { calls } = vi.spyOn(phone.disk, 'set').mock;

  return {
    phone,
    load,
    rename: (displayName: string) => queries.setQueryData(queryKey, { ...account, displayName }),
    async writtenAfter(milliseconds: number) {
      await vi.advanceTimersByTimeAsync(milliseconds);
      return calls
        .filter(([key]) => key.includes('/reply/'))
        .map(([, text]) => JSON.parse(text).data.displayName);
    },
  };
}

test('a run of edits is stored once, when it is over', async () => {
  const { rename, writtenAfter } = await keepAccount();
  for (const name of ['甲', '乙', '丙']) {
    rename(name);
    expect(await writtenAfter(1000)).toEqual([]);
  }
  expect(await writtenAfter(LONG_PAUSE_MS)).toEqual(['丙']);
});

test('once she has left the app, no edit waits', async () => {
  const { phone, rename, writtenAfter } = await keepAccount();
  rename('甲');
  phone.leaveApp();
  expect(await writtenAfter(0)).toEqual(['甲']);

  rename('乙');
  expect(await writtenAfter(0)).toEqual(['甲', '乙']);
});

test('a fetched reply is stored at once, and an older edit does not replace it', async () => {
  const { load, rename, writtenAfter } = await keepAccount();
  rename('甲');
  await load();
  expect(await writtenAfter(0)).toEqual(['小美']);
  expect(await writtenAfter(LONG_PAUSE_MS)).toEqual(['小美']);
});

test('a waiting edit does not bring back a reply that the server has since refused', async () => {
  const { load, rename, writtenAfter } = await keepAccount();
  rename('甲');
  const refusal = load(async () => ({ ok: false, problem: { code: 'forbidden', message: 'No' } }));
  await expect(refusal).rejects.toThrow('No');
  expect(await writtenAfter(LONG_PAUSE_MS)).toEqual([]);
});

test('a query that is dropped and used again has its waiting edit', async () => {
  const { phone, rename } = await keepAccount();
  const { queries } = phone.scope;
  rename('甲');
  queries.removeQueries({ queryKey });

  const { state } = queries.getQueryCache().build(queries, { queryKey });
  expect(state.data).toMatchObject({ displayName: '甲' });
});

test('a waiting edit does not outlive a sign-out', async () => {
  const { phone, rename, writtenAfter } = await keepAccount();
  rename('甲');
  await phone.session.signOut();
  rename('乙');
  phone.leaveApp();

  expect(await writtenAfter(LONG_PAUSE_MS)).toEqual([]);
  expect([...phone.disk.keys()]).toEqual([]);
});
