import sharp from 'sharp';

/** A small JPEG of one colour. */
export function plainImage(background = 'steelblue', width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
