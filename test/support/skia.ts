import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { SkiaKit, SkiaPort } from '../../apps/mobile/src/ports/skia';
import { withFonts } from '../../dev/browser/stand-ins/skia-kit';

// The library's headless build, the one for Node, is CommonJS.
const requireModule = createRequire(import.meta.url);

const readFont = (weight: string) =>
  readFile(
    requireModule.resolve(`@expo-google-fonts/noto-sans-sc/${weight}/NotoSansSC_${weight}.ttf`),
  );

async function loadKit() {
  await requireModule('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = requireModule('@shopify/react-native-skia/lib/commonjs/headless');
  const fonts = await Promise.all([readFont('400Regular'), readFont('700Bold')]);
  return withFonts({ ...headless, ...headless.getSkiaExports() }, fonts);
}

let kit: Promise<SkiaKit> | undefined;

/** Real Skia on Node, through CanvasKit, with the browser host's fonts. */
export const skia: SkiaPort = { load: () => (kit ??= loadKit()) };
