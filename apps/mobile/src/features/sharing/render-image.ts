import type { SkCanvas } from '@shopify/react-native-skia';
import type { SkiaKit } from '../../ports/skia';

interface Format {
  /** In pixels. */
  width: number;
  height: number;
  encoding: 'PNG' | 'JPEG';
}

const JPEG_QUALITY = 92;

/** Draws off screen, and gives the encoded image. */
export function renderImage(
  { Skia, ImageFormat }: SkiaKit,
  { width, height, encoding }: Format,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not make a surface of ${width}×${height}`);
  try {
    draw(surface.getCanvas());
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(ImageFormat[encoding], JPEG_QUALITY);
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}
