import type { ForwardItem, ForwardMode } from '@huoyuan/contract/endpoints/forwarding';
import { noop } from '@tanstack/react-query';
import type { Ports } from '../../data/ports';
import type { LocalFile } from '../../ports/files';
import { mergeImages } from './merge-images';

/** In both modes: the product in hand, the next, and the last, which WeChat may still be reading. */
const KEPT_SETS = 6;

const JPEG = 'image/jpeg';

/** The files that forwards hand over. Only the latest few sets are kept, however many she sends. */
export class ImageShelf {
  /** Least recently asked for first. */
  private readonly sets = new Map<string, Promise<LocalFile[]>>();
  private readonly ports: Ports;

  constructor({ ports }: { ports: Ports }) {
    this.ports = ports;
  }

  /** Gives every file, in order, or else rejects. Asking again after that tries again. */
  async prepare(images: ForwardItem['images'], mode: ForwardMode): Promise<LocalFile[]> {
    const key = JSON.stringify([mode, images]);
    const set = this.sets.get(key) ?? this.make(images, mode);
    this.sets.delete(key);
    this.sets.set(key, set);
    for (const [oldKey, oldSet] of [...this.sets].slice(0, -KEPT_SETS)) {
      this.sets.delete(oldKey);
      oldSet.then((files) => this.remove(files), noop);
    }

    try {
      return await set;
    } catch (error) {
      if (this.sets.get(key) === set) this.sets.delete(key);
      throw error;
    }
  }

  private async make(images: ForwardItem['images'], mode: ForwardMode): Promise<LocalFile[]> {
    if (mode === 'nine') return this.download(images.map(({ path }) => path));

    // A thumbnail has more pixels than a cell, at a tenth of the full image's cost.
    const thumbnails = await this.download(images.map(({ thumbnailPath }) => thumbnailPath));
    const { files, skia, monitoring } = this.ports;
    try {
      const pictures = await Promise.all(thumbnails.map((file) => files.readBytes(file)));
      const merged = mergeImages(await skia.load(), pictures);
      return [await files.writeBytes(merged, { name: 'merged.jpg', type: JPEG })];
    } catch (error) {
      monitoring.report(error);
      throw error;
    } finally {
      this.remove(thumbnails);
    }
  }

  /** Files are named by their place alone, since a name travels with the file. */
  private async download(paths: string[]): Promise<LocalFile[]> {
    const { files, backend } = this.ports;
    const downloads = paths.map((path, place) =>
      files.download(backend.url(path), { name: `${place + 1}.jpg`, type: JPEG }),
    );
    try {
      return await Promise.all(downloads);
    } catch (error) {
      for (const download of downloads) download.then((file) => this.remove([file]), noop);
      throw error;
    }
  }

  /** A file that cannot be removed now goes when the cache is swept at the next start. */
  private remove(files: LocalFile[]): void {
    for (const file of files) this.ports.files.remove(file).catch(noop);
  }
}
