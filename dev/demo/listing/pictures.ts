import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';

const PIXELS = 720;

/** The illustrations are drawn on a square of this many units. */
const UNITS = 128;

const GROUNDS = ['#E2F0F1', '#FBEBDD', '#E7E9F7', '#EDF3E0', '#FCE7EC', '#F5EFDA'];

/** The cover first, then close-ups and other poses, as a stall would photograph an item. */
const SHOTS = [
  { zoom: 0.68, x: 0, y: 0, turn: 0 },
  { zoom: 1.25, x: 6, y: 10, turn: 0 },
  { zoom: 0.58, x: 0, y: 0, turn: -12 },
  { zoom: 1.7, x: -14, y: -12, turn: 0 },
  { zoom: 0.78, x: 0, y: 0, turn: 8 },
  { zoom: 0.95, x: 0, y: 2, turn: 0 },
  { zoom: 0.5, x: 0, y: 4, turn: 0 },
  { zoom: 1.5, x: 12, y: -26, turn: -6 },
  { zoom: 0.72, x: 0, y: 0, turn: 18 },
];

/** Gives the SVG body of a Noto Emoji illustration (Apache-2.0) by its name. */
export async function loadIllustrations(): Promise<(name: string) => string> {
  // Read and not imported: tsx spends two seconds turning a file of this size into a module.
  const path = createRequire(import.meta.url).resolve('@iconify-json/noto/icons.json');
  const { icons } = JSON.parse(await readFile(path, 'utf8')) as {
    icons: Record<string, { body: string }>;
  };
  return (name) => {
    const icon = icons[name];
    if (!icon) throw new Error(`Noto Emoji has no illustration named ${name}`);
    return icon.body;
  };
}

/** The first `count` shots of an illustration, as JPEG. `seed` varies the grounds. */
export function drawPictures(body: string, count: number, seed: number): Promise<Buffer[]> {
  const middle = UNITS / 2;
  return Promise.all(
    SHOTS.slice(0, count).map(({ zoom, x, y, turn }, index) => {
      const placed = `translate(${middle + x} ${middle + y}) rotate(${turn}) scale(${zoom})`;
      const svg = `
        <svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}" viewBox="0 0 ${UNITS} ${UNITS}">
          <rect width="100%" height="100%" fill="${GROUNDS[(seed + index) % GROUNDS.length]}"/>
          <g transform="${placed} translate(${-middle} ${-middle})">${body}</g>
        </svg>`;
      return sharp(Buffer.from(svg)).jpeg({ quality: 95, optimiseCoding: false }).toBuffer();
    }),
  );
}
