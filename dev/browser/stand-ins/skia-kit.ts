import type { SkiaKit } from '../../../apps/mobile/src/ports/skia';

const FAMILY = 'Noto Sans SC';

/** CanvasKit sees no system fonts, so its Paragraphs draw with the font files given here. */
export function withFonts(
  library: Omit<SkiaKit, 'paragraphBuilder' | 'fontFamilies'>,
  fontFiles: readonly Uint8Array[],
): SkiaKit {
  const { Skia } = library;
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const bytes of fontFiles) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`Skia could not read a file of ${FAMILY}`);
    fonts.registerFont(typeface, FAMILY);
  }
  return {
    ...library,
    fontFamilies: [FAMILY],
    paragraphBuilder: (style) => Skia.ParagraphBuilder.Make(style, fonts),
  };
}
