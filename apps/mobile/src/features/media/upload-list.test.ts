import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { type SavedUpload, UploadList } from './upload-list';

const photo = (name: string) => ({ uri: name, name, size: 10, type: 'image/jpeg' });

/** A list whose PUTs stay open until the test ends them. Keys count up from "key1". */
function openList({ saved = [] as SavedUpload[], kept = new Set<string>() } = {}) {
  const puts = [];
  let grants = 0;
  const files = {
    upload: (_url, { name }, { signal, onProgress }) =>
      new Promise((succeed, fail) => {
        signal.addEventListener('abort', fail);
        puts.push({ name, succeed, fail, signal, onProgress });
      }),
    keep: async ({ name }) => kept.add(name) && name,
    reopen: async (name) => (kept.has(name) ? photo(name) : null),
    discard: async (name) => kept.delete(name),
  };
  const list = new UploadList({
    limit: 5,
    saved,
    ports: { files, backend: { url: String }, randomId: randomUUID },
    requestGrant: async () => ({ ok: true, value: { key: `key${++grants}`, path: '/' } }),
  });
  vi.useFakeTimers();
  return { list, puts, kept, close: list.open() };
}

const pass = (seconds = 0) => vi.advanceTimersByTimeAsync(seconds * 1000);

afterEach(() => void vi.useRealTimers());

test('three files go at once, a failed one holds up no other, and Retry keeps its place', async () => {
  const { list, puts } = openList();
  list.add([...'abcdef'].map(photo));
  await pass();
  expect(puts.map(({ name }) => name)).toEqual(['a', 'b', 'c']);

  puts[0].fail(new Error('No signal'));
  puts[1].succeed();
  await pass();
  for (const put of puts.slice(2)) put.succeed();
  expect(await list.finished()).toBeNull();

  list.retry(list.items[0].id);
  await pass();
  puts.at(-1).succeed();
  expect(await list.finished()).toEqual(['key6', 'key2', 'key3', 'key4', 'key5']);
});

test('a slow upload goes on while it moves, and fails once it stalls', async () => {
  const { list, puts } = openList();
  list.add([photo('a')]);
  await pass(50);
  puts[0].onProgress(0.4);
  await pass(50);
  expect(list.items).toMatchObject([{ progress: 0.4 }]);
  expect(list.items[0].problem).toBeUndefined();
  await pass(10);
  expect(list.items[0].problem.code).toBe('unreachable');
});

test('a removal stops the upload and can be undone; its copy goes when the list closes', async () => {
  const { list, puts, kept, close } = openList();
  list.add([photo('a'), photo('b')]);
  await pass();
  list.remove(list.items[0])();
  list.remove(list.items[1]);
  await pass();
  expect(puts.map(({ name, signal }) => [name, signal.aborted])).toEqual([
    ['a', true],
    ['b', true],
    ['a', false],
  ]);

  close();
  expect([...kept]).toEqual(['a']);
});

test('after a restart, kept files are sent, also one that the server has since cleared', async () => {
  const saved = [{ key: 'old', keptAs: 'a' }, { keptAs: 'b' }, { keptAs: 'lost' }];
  const { list, puts } = openList({ saved, kept: new Set(['a', 'b']) });
  await pass();
  expect(puts.map(({ name }) => name)).toEqual(['b']);
  expect(list.items[2].problem.code).toBe('fileGone');

  list.sendAgain(['old']);
  await pass();
  expect(puts.map(({ name }) => name)).toEqual(['b', 'a']);
});
