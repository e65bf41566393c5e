import sharp from 'sharp';
import type { Sight } from './visit';

const GAP = 12;
const DESK = '#BDB7B1';

/** Pictures laid out within a box. */
interface Block {
  width: number;
  height: number;
  pictures: { input: Buffer; left: number; top: number }[];
}

/** Saves one screen's states side by side: the main one at full size, and the rest at half. */
export async function writeSheet(name: string, sights: Sight[], path: string): Promise<void> {
  const [main = [], ...others] = (['full', 'empty', 'loading', 'failing'] as const)
    .map((state) => sights.filter((sight) => sight.state === state))
    .filter((inState) => inState.length > 0);
  const lesser = await Promise.all(others.map((inState) => stateBlock(name, inState, 0.5)));
  const unrolled = await Promise.all(
    main.flatMap((sight) => (sight.unrolled ? [picture(sight.unrolled)] : [])),
  );
  const { width, height, pictures } = beside([
    above([await stateBlock(name, main, 1), beside(lesser.slice(0, 2)), ...lesser.slice(2)]),
    ...unrolled,
  ]);
  await sharp({ create: { width, height, channels: 3, background: DESK } })
    .composite(pictures)
    .jpeg({ quality: 85 })
    .toFile(path);
}

async function stateBlock(name: string, sights: Sight[], scale: number): Promise<Block> {
  const screens = [...sights.map(({ small }) => small), ...sights.map(({ large }) => large)];
  const caption = `<svg width="400" height="24">
    <text x="4" y="20" font-family="sans-serif" font-size="18">${name}: ${sights[0]?.state}</text>
  </svg>`;
  return above([
    await picture(Buffer.from(caption)),
    beside(await Promise.all(screens.map((screen) => picture(screen, scale)))),
  ]);
}

async function picture(image: Buffer, scale = 1): Promise<Block> {
  const size = await sharp(image).metadata();
  const [width, height] = [size.width * scale, size.height * scale];
  const input = scale === 1 ? image : await sharp(image).resize(width, height).toBuffer();
  return { width, height, pictures: [{ input, left: 0, top: 0 }] };
}

function beside(blocks: Block[]): Block {
  return join(blocks, ({ width }) => ({ x: width && width + GAP, y: 0 }));
}

function above(blocks: Block[]): Block {
  return join(blocks, ({ height }) => ({ x: 0, y: height && height + GAP }));
}

function join(blocks: Block[], placeAfter: (soFar: Block) => { x: number; y: number }): Block {
  const whole: Block = { width: 0, height: 0, pictures: [] };
  for (const { width, height, pictures } of blocks) {
    const { x, y } = placeAfter(whole);
    whole.width = Math.max(whole.width, x + width);
    whole.height = Math.max(whole.height, y + height);
    whole.pictures.push(...pictures.map((it) => ({ ...it, left: it.left + x, top: it.top + y })));
  }
  return whole;
}
