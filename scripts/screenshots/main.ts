// Does a reseller's and a merchant's day in the app, and saves the manual's pictures of it.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { merchantsDay } from './merchants-day';
import { resellersDay } from './resellers-day';
import { openStudio } from './studio';
import { writeStrip } from './write-strip';

/** Each file in docs/images, and the screens on it. */
const STRIPS = {
  overview: ['home', 'forward', 'pasted', 'cart'],
  selling: ['product', 'selection', 'storefront', 'storefront-page'],
  ordering: ['paste', 'pasted', 'checkout', 'paid'],
  tracking: ['orders', 'order', 'logistics', 'tracking-page'],
  more: ['live-room', 'group', 'return-form', 'earnings'],
  listing: ['products', 'editor', 'variants', 'on-air'],
  shipping: ['to-ship', 'pick-list', 'bulk-ship', 'bulk-preview'],
  settling: ['returns', 'return', 'refunded', 'statement'],
};

const folder = fileURLToPath(new URL('../../docs/images', import.meta.url));
await mkdir(folder, { recursive: true });
const studio = await openStudio();

function pictureOf(screen: string): Buffer {
  const picture = studio.pictures.get(screen);
  if (!picture) throw new Error(`Nobody photographed ${screen}`);
  return picture;
}

try {
  for (const chore of [...resellersDay, ...merchantsDay]) {
    console.log(chore.name);
    await chore(studio);
    await studio.closePhones();
  }
  for (const [name, screens] of Object.entries(STRIPS)) {
    await writeStrip(screens.map(pictureOf), join(folder, `${name}.webp`));
  }
} finally {
  await studio.close();
}
