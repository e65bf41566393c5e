import { useMemo } from 'react';
import { usePorts } from '../../data/ports';
import type { LocalFile } from '../../ports/files';
import type { SkiaKit } from '../../ports/skia';
import type { CardImage } from './card-layout';
import { type Prepared, usePrepared } from './use-prepared';

export interface CardFile {
  file: LocalFile;
  aspectRatio: number;
}

/** Draws a card into a PNG file, and again whenever `draw` is another function. */
export function useCardFile(
  name: string,
  draw: ((kit: SkiaKit) => CardImage) | undefined,
): Prepared<CardFile> {
  const { skia, files, monitoring } = usePorts();
  const prepare = useMemo(() => {
    if (!draw) return undefined;
    return async (): Promise<CardFile> => {
      try {
        const { png, aspectRatio } = draw(await skia.load());
        return { file: await files.writeBytes(png, { name, type: 'image/png' }), aspectRatio };
      } catch (error) {
        monitoring.report(error);
        throw error;
      }
    };
  }, [name, draw, skia, files, monitoring]);
  return usePrepared(prepare);
}
