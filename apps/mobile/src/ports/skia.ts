import type * as Library from '@shopify/react-native-skia';

/**
 * Skia's imperative API with its enums. Import only types from the library itself: in a browser
 * it cannot be evaluated before its WebAssembly has loaded.
 */
export interface SkiaKit extends Pick<
  typeof Library,
  | 'Skia'
  | 'ClipOp'
  | 'FilterMode'
  | 'FontWeight'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
  | 'TextAlign'
> {
  /** Starts a Paragraph with fonts that cover Chinese. */
  paragraphBuilder(style: Library.SkParagraphStyle): Library.SkParagraphBuilder;
  /** For the `fontFamilies` of every text style. */
  fontFamilies: string[];
}

export interface SkiaPort {
  /** Loads Skia on first use. */
  load(): Promise<SkiaKit>;
}
