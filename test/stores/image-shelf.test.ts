import { expect, test, vi } from 'vitest';
import { ImageShelf } from '../../apps/mobile/src/features/forwarding/image-shelf';
import { gridOf, mixedPictures, readGrid } from '../actors/forwarding';
import { skia } from '../support/skia';

/** A shelf with real Skia, whose server and disk are maps. */
function shelfOver(pictures: Uint8Array[]) {
  const served = new Map(pictures.map((bytes, place) => [String(place), bytes]));
  const disk = new Map();
  const writeBytes = async (bytes, label) => {
    const file = { ...label };
    disk.set(file, bytes);
    return file;
  };
  const files = {
    writeBytes,
    readBytes: async (file) => disk.get(file),
    remove: async (file) => disk.delete(file),
    download: vi.fn(async (url, label) => {
      const bytes = served.get(url.split('/')[1]);
      if (!bytes) throw new Error('Not served');
      return writeBytes(bytes, label);
    }),
  };
  const ports = { files, skia, backend: { url: (path) => path }, monitoring: { report() {} } };
  const imagesOf = (product) =>
    pictures.map((_, place) => ({
      path: `${product}/${place}`,
      thumbnailPath: `${product}/${place}`,
    }));
  return { shelf: new ImageShelf({ ports }), imagesOf, served, disk, files };
}

test.each([1, 4, 9])(
  '%i of mixed shapes merge into 1080×1080, each centred in its cell',
  async (count) => {
    const { shelf, imagesOf, disk } = shelfOver(await mixedPictures(count));
    const merged = await shelf.prepare(imagesOf('dress'), 'merged');
    expect([...disk.keys()]).toEqual(merged);
    expect(await readGrid(disk.get(merged[0]))).toEqual(gridOf(count));
  },
);

test.each(['nine', 'merged'])(
  'in %s mode, one failed fetch fails all and can be retried',
  async (mode) => {
    const pictures = await mixedPictures(3);
    const { shelf, imagesOf, served, disk } = shelfOver(pictures);
    served.delete('1');
    await expect(shelf.prepare(imagesOf('dress'), mode)).rejects.toThrow('Not served');
    expect(disk.size).toBe(0);

    served.set('1', pictures[1]);
    expect(await shelf.prepare(imagesOf('dress'), mode)).toHaveLength(mode === 'nine' ? 3 : 1);
  },
);

test('a picture that is no image fails the merge', async () => {
  const { shelf, imagesOf } = shelfOver([Buffer.from('<html>Sign in to this Wi-Fi</html>')]);
  await expect(shelf.prepare(imagesOf('dress'), 'merged')).rejects.toThrow('could not be decoded');
});

test('over forty products each file is fetched once, the last sent stays, and the rest go', async () => {
  const { shelf, imagesOf, disk, files } = shelfOver(await mixedPictures(2));
  const fileCounts = [];
  let sent = [];
  for (let product = 0; product < 40; product++) {
    const inHand = await shelf.prepare(imagesOf(product), 'nine');
    await shelf.prepare(imagesOf(product + 1), 'nine');
    expect(sent.every((file) => disk.has(file))).toBe(true);
    sent = inHand;
    fileCounts.push(disk.size);
  }
  expect(sent.map(({ name }) => name)).toEqual(['1.jpg', '2.jpg']);
  expect(files.download).toHaveBeenCalledTimes(41 * 2);
  expect(fileCounts[39]).toBe(fileCounts[9]);
});
