import sharp from 'sharp';

/** A small JPEG of one colour. */
export function plainImage(background = 'steelblue', width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Which of red, lime and blue the plain image at an address is. */
export async function colourOf(url: string) {
  const pixels = await sharp(await (await fetch(url)).arrayBuffer())
    .raw()
    .toBuffer();
  return ['red', 'lime', 'blue'].find((_colour, channel) => pixels.readUInt8(channel) > 200);
}
