import regularFontUrl from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf?url';
import boldFontUrl from '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf?url';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { SkiaKit, SkiaPort } from '../../../apps/mobile/src/ports/skia';
import { withFonts } from './skia-kit';

async function loadLibrary(): Promise<typeof import('@shopify/react-native-skia')> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  // The library binds to CanvasKit as it is evaluated, so it must come second.
  return import('@shopify/react-native-skia');
}

async function loadFont(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

export function createSkia(): SkiaPort {
  let kit: Promise<SkiaKit> | undefined;
  return {
    load: () =>
      (kit ??= Promise.all([loadLibrary(), loadFont(regularFontUrl), loadFont(boldFontUrl)]).then(
        ([library, ...fonts]) => withFonts(library, fonts),
      )),
  };
}
