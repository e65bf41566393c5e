import sharp from 'sharp';
import { PIXELS_PER_POINT, SCREEN } from './studio';

const WIDTH = SCREEN.width * PIXELS_PER_POINT;
const HEIGHT = SCREEN.height * PIXELS_PER_POINT;
const GAP = 20 * PIXELS_PER_POINT;
const DESK = '#DEDAD6';

const ROUND_CORNERS = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${GAP}"/></svg>`,
);

/** Lays screens side by side, and saves them as one WebP file. */
export async function writeStrip(screens: Buffer[], path: string): Promise<void> {
  const phones = await Promise.all(
    screens.map(async (screen, place) => ({
      input: await sharp(screen)
        .composite([{ input: ROUND_CORNERS, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + place * (WIDTH + GAP),
      top: GAP,
    })),
  );
  const width = GAP + screens.length * (WIDTH + GAP);
  await sharp({ create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: DESK } })
    .composite(phones)
    .webp({ quality: 75, smartSubsample: true })
    .toFile(path);
}
