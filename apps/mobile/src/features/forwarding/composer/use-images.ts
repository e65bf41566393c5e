import type { ForwardItem, ForwardMode } from '@huoyuan/contract/endpoints/forwarding';
import { noop } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from '../../../data/store';
import type { LocalFile } from '../../../ports/files';
import { type Prepared, usePrepared } from '../../sharing/use-prepared';
import { ImageShelf } from '../image-shelf';

type Images = ForwardItem['images'];

/** The files to hand over. Once they are there, those of the next product are made ready. */
export function useImages(
  mode: ForwardMode,
  images: Images,
  nextImages: Images | undefined,
): Prepared<LocalFile[]> {
  const shelf = useStore(ImageShelf);
  const prepare = useCallback(() => shelf.prepare(images, mode), [shelf, images, mode]);
  const prepared = usePrepared(images.length > 0 ? prepare : undefined);

  const isReady = prepared.value !== undefined;
  useEffect(() => {
    // A failure shows when its turn comes, if the second try fails too.
    if (isReady && nextImages?.length) shelf.prepare(nextImages, mode).catch(noop);
  }, [shelf, isReady, nextImages, mode]);

  return prepared;
}
