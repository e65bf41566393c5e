import type { Forward } from '@huoyuan/contract/endpoints/forwarding';
import sharp from 'sharp';
import { plainImage } from './media';

/** What the app records after sharing a ¥59 product at the default markup. */
export function forwardOf(product: { id: string }, overrides: Partial<Forward> = {}): Forward {
  return {
    productId: product.id,
    mode: 'merged',
    caption: '上新 ¥70.80 包邮',
    supplierPrice: 5900,
    resalePrice: 7080,
    ...overrides,
  };
}

const SHAPES = [
  [600, 600],
  [1500, 500],
  [400, 1200],
  [90, 60],
  [800, 1000],
] as const;

/** Nine colours, far from each other and from black and white. */
const COLOURS = ['f00', '0f0', '00f', 'ff0', 'f0f', '0ff', 'f80', '80f', '088'];
const WHITE = 'fff';

/** JPEGs of mixed shapes. The middle square of each has its own colour, and the rest is black. */
export function mixedPictures(count: number) {
  return Promise.all(
    COLOURS.slice(0, count).map(async (colour, place) => {
      const [width, height] = SHAPES[place % SHAPES.length]!;
      const square = sharp(await plainImage(`#${colour}`));
      return square.resize({ width, height, fit: 'contain', background: 'black' }).toBuffer();
    }),
  );
}

/** Decodes a merged image. A cell of one colour, out to its corners, reads as that colour. */
export async function readGrid(jpeg: Uint8Array) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const colourAt = (x: number, y: number) => {
    const start = (y * info.width + x) * info.channels;
    return [...data.subarray(start, start + 3)]
      .map((value) => '08f'[Math.round(value / 128)])
      .join('');
  };
  const spots = [20, 180, 340];
  const cells = COLOURS.map((_colour, place) => {
    const [left, top] = [(place % 3) * 360, Math.floor(place / 3) * 360];
    return [...new Set(spots.flatMap((x) => spots.map((y) => colourAt(left + x, top + y))))].join();
  });
  return { width: info.width, height: info.height, cells };
}

/** What `readGrid` gives for the merged image of `mixedPictures(count)`. */
export function gridOf(count: number) {
  const cells = COLOURS.map((colour, place) => (place < count ? colour : WHITE));
  return { width: 1080, height: 1080, cells };
}
