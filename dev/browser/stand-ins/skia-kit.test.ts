import sharp from 'sharp';
import { expect, test } from 'vitest';
import { skia } from '../../../test/support/skia';

async function draw(text: string, weight: 'Normal' | 'Bold') {
  const { Skia, FontWeight, ImageFormat, fontFamilies, paragraphBuilder } = await skia.load();
  const paragraph = paragraphBuilder({})
    .pushStyle({
      color: Skia.Color('black'),
      fontFamilies,
      fontSize: 40,
      fontStyle: { weight: FontWeight[weight] },
    })
    .addText(text)
    .build();
  paragraph.layout(300);

  const surface = Skia.Surface.Make(300, 60)!;
  surface.getCanvas().clear(Skia.Color('white'));
  paragraph.paint(surface.getCanvas(), 0, 0);
  const png = surface.makeImageSnapshot().encodeToBytes(ImageFormat.PNG);
  return sharp(png).greyscale().raw().toBuffer();
}

const ink = (pixels: Buffer) => pixels.filter((grey) => grey < 128).length;

test('Chinese characters have their own glyphs, not the box for a missing one', async () => {
  expect((await draw('货源', 'Normal')).equals(await draw('物流', 'Normal'))).toBe(false);
});

test('bold text is heavier than regular text', async () => {
  const regular = ink(await draw('连衣裙 ¥70.80', 'Normal'));
  expect(regular).toBeGreaterThan(1000);
  expect(ink(await draw('连衣裙 ¥70.80', 'Bold'))).toBeGreaterThan(regular * 1.3);
});
