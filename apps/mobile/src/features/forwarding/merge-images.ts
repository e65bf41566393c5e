import type { SkCanvas } from '@shopify/react-native-skia';
import type { SkiaKit } from '../../ports/skia';
import { renderImage } from '../sharing/render-image';

// In pixels.
const SIDE = 1080;
const GAP = 6;
const COLUMNS = 3;
const CELL = (SIDE - GAP * (COLUMNS - 1)) / COLUMNS;

/** Up to nine pictures as one JPEG: a 3×3 grid in reading order, with unused cells white. */
export function mergeImages(kit: SkiaKit, pictures: readonly Uint8Array[]): Uint8Array {
  return renderImage(kit, { width: SIDE, height: SIDE, encoding: 'JPEG' }, (canvas) => {
    canvas.clear(kit.Skia.Color('white'));
    pictures.forEach((picture, place) => drawCell(kit, canvas, picture, place));
  });
}

/** Fills a cell with the largest square from the middle of a picture. */
function drawCell(
  { Skia, FilterMode, MipmapMode }: SkiaKit,
  canvas: SkCanvas,
  picture: Uint8Array,
  place: number,
): void {
  const data = Skia.Data.fromBytes(picture);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    if (!image) throw new Error(`Picture ${place + 1} could not be decoded`);
    const side = Math.min(image.width(), image.height());
    const middle = Skia.XYWHRect(
      (image.width() - side) / 2,
      (image.height() - side) / 2,
      side,
      side,
    );
    const [column, row] = [place % COLUMNS, Math.floor(place / COLUMNS)];
    const cell = Skia.XYWHRect(column * (CELL + GAP), row * (CELL + GAP), CELL, CELL);
    canvas.drawImageRectOptions(image, middle, cell, FilterMode.Linear, MipmapMode.None);
  } finally {
    // The garbage collector does not see Skia's memory.
    image?.dispose();
    data.dispose();
  }
}
