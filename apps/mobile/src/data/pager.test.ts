import { PAGE_SIZE } from '@huoyuan/contract/fields';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinPages, Pager } from './pager';
import { createQueryClient } from './queries';

const IN_SIGHT = 6;
const row = (place: number, state = 'old') => ({ id: String(place).padStart(6, '0'), state });

/** A list of even ids that pages by key, as the server's do, loaded to its end. */
async function loadedList(length: number) {
  const server = { rows: Array.from({ length }, (_, n) => row(2 * n + 2)), fetches: 0, up: true };
  const queries = createQueryClient();
  const pager = new Pager();
  const list = new InfiniteQueryObserver(queries, {
    queryKey: ['listOrders', 'list', {}],
    ...pager.paging(async (cursor = '') => {
      server.fetches++;
      if (!server.up) throw new Error('Unreachable');
      const rest = server.rows.filter(({ id }) => id > cursor);
      const items = rest.slice(0, PAGE_SIZE);
      return { items, nextCursor: rest.length > PAGE_SIZE ? items.at(-1).id : null };
    }),
  });
  list.subscribe(() => {});
  await list.refetch();
  while (list.getCurrentResult().hasNextPage) await list.fetchNextPage();

  /** Tells how many pages it took to bring the rows in sight up to date. */
  async function settleAfter(event: () => unknown) {
    server.fetches = 0;
    await event();
    await pager.catchUp(list.getCurrentResult());
    return server.fetches;
  }
  return {
    server,
    shown: () => joinPages(list.getCurrentResult().data.pages).rows,
    outdate: () => settleAfter(() => queries.invalidateQueries()),
    scrollTo: (first) => settleAfter(() => pager.see({ first, last: first + IN_SIGHT - 1 })),
  };
}

test.each([100, 5000])('a refresh at row %i fetches two pages, and moves no row', async (place) => {
  const { server, shown, outdate, scrollTo } = await loadedList(place + 100);
  expect(await scrollTo(place)).toBe(0);
  server.rows[place] = { ...server.rows[place], state: 'shipped' };
  const expected = [...server.rows];
  server.rows.unshift(row(1));

  expect(await outdate()).toBe(2);
  expect(shown()).toEqual(expected);

  expect(await scrollTo(0)).toBe(1);
  expect(shown()[0]).toEqual(row(1));
  expect(await scrollTo(place)).toBe(0);
});

test('a page that cannot catch up keeps its rows, and waits for a retry', async () => {
  const { server, shown, outdate, scrollTo } = await loadedList(200);
  await outdate();
  server.up = false;

  expect(await scrollTo(100)).toBe(1);
  expect(await scrollTo(101)).toBe(0);
  expect(shown()).toEqual(server.rows);
});

test('whatever changed, no row shows twice, and reading from the top misses none', async () => {
  const places = fc.nat(199);
  const changes = fc.record({
    at: places,
    goneFrom: places,
    goneCount: places,
    added: fc.uniqueArray(places, { maxLength: 80, size: 'max' }),
  });
  const readsAll = fc.asyncProperty(changes, async ({ at, goneFrom, goneCount, added }) => {
    const { server, shown, outdate, scrollTo } = await loadedList(200);
    await scrollTo(at);
    server.rows = server.rows
      .toSpliced(goneFrom, goneCount)
      .concat(added.map((place) => row(2 * place + 1)))
      .map(({ id }) => ({ id, state: 'new' }))
      .sort((a, b) => a.id.localeCompare(b.id));
    expect(await outdate()).toBeGreaterThan(0);
    expect(shown().slice(at, at + IN_SIGHT)).not.toContainEqual(
      expect.objectContaining({ state: 'old' }),
    );

    for (let top = 0; top === 0 || top < shown().length; top += IN_SIGHT) {
      await scrollTo(top);
      expect(new Set(shown().map(({ id }) => id)).size).toBe(shown().length);
      const inSight = shown().slice(top, top + IN_SIGHT);
      expect(inSight).toEqual(server.rows.slice(top, top + inSight.length));
    }
    expect(shown()).toEqual(server.rows.slice(0, shown().length));
  });
  await fc.assert(readsAll, { numRuns: 25 });
});
