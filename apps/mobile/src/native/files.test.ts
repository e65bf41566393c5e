import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import disk from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { toFileUri } from './file-paths';
import { createFiles } from './files';

const label = { name: '连衣裙 100%.jpg', type: 'image/jpeg' };

/** blob-util's calls on a real folder. Like Android's, this `unlink` rejects a missing path. */
async function phone() {
  const home = await disk.mkdtemp(`${tmpdir()}/huoyuan-phone-`);
  onTestFinished(() => disk.rm(home, { recursive: true }));

  const library = (container: string) => ({
    fs: {
      ...disk,
      dirs: { CacheDir: `${home}/${container}/cache`, DocumentDir: `${home}/${container}/docs` },
      exists: async (path: string) => existsSync(path),
      mkdir: (path: string) => disk.mkdir(path, { recursive: true }),
      unlink: (path: string) => disk.rm(path, { recursive: true }),
      mv: disk.rename,
    },
    config: ({ path }: { path: string }) => ({
      async fetch(_method: string, url: string) {
        await disk.writeFile(path, 'body');
        return { info: () => ({ status: url.endsWith('missing') ? 404 : 200 }) };
      },
    }),
  });

  return {
    home,
    launch: (container = 'first') => createFiles(library(container) as never, randomUUID),
    countFiles: async () =>
      (await disk.readdir(home, { recursive: true, withFileTypes: true })).filter((entry) =>
        entry.isFile(),
      ).length,
  };
}

test('files of one name keep their own bytes, and can be removed twice', async () => {
  const { launch, countFiles } = await phone();
  const files = launch();
  const first = await files.writeBytes(Uint8Array.of(0, 255), label);
  const second = await files.writeBase64('AQID', label);
  expect(first).toMatchObject({ ...label, size: 2 });
  expect(await files.readBase64(first)).toBe('AP8=');

  await files.remove(first);
  await files.remove(first);
  expect(await files.readBytes(second)).toEqual(Uint8Array.of(1, 2, 3));
  expect(await countFiles()).toBe(1);
});

test('an error page is no download, and leaves nothing behind', async () => {
  const { launch, countFiles } = await phone();
  const files = launch();
  await expect(files.download('/missing', label)).rejects.toThrow('404');
  expect(await countFiles()).toBe(0);
  expect(await files.download('/picture', label)).toMatchObject({ size: 4 });
});

test('a kept pick outlives an update that moves the folders, and the cache does not', async () => {
  const { home, launch, countFiles } = await phone();
  await disk.writeFile(`${home}/照片 1.jpg`, 'picked');
  const before = launch();
  const key = await before.keep(await before.adopt(toFileUri(`${home}/照片 1.jpg`), label));

  await disk.rename(`${home}/first`, `${home}/updated`);
  const after = launch('updated');
  await after.remove(await after.writeBase64('', label));
  await after.remove((await after.reopen(key))!);
  expect(await after.reopen(key)).toMatchObject({ ...label, size: 6 });
  expect(await countFiles()).toBe(1);

  await after.discard(key);
  expect(await after.reopen(key)).toBeNull();
});

test('signing out leaves no file', async () => {
  const { launch, countFiles } = await phone();
  const files = launch();
  await files.keep(await files.writeBase64('AQID', label));
  await files.clear();
  expect(await countFiles()).toBe(0);
});
