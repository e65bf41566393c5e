import { basename, join } from 'node:path';
import type { Settings } from '../settings';

/** The one folder of the media volume that anybody may read. */
const PUBLIC_FOLDER = 'products';

export function productFolder(productId: string): string {
  return `${PUBLIC_FOLDER}/${productId}`;
}

export function thumbnailKey(imageKey: string): string {
  return imageKey.replace(/\.jpg$/, '.thumb.jpg');
}

/** Where a public image or video is served, relative to the server's address. */
export function mediaPath(key: string): string {
  return `/media/${key}`;
}

/** Where the small copy of an image is served. */
export function thumbnailPath(imageKey: string): string {
  return mediaPath(thumbnailKey(imageKey));
}

export function imagePaths(imageKey: string): { path: string; thumbnailPath: string } {
  return { path: mediaPath(imageKey), thumbnailPath: thumbnailPath(imageKey) };
}

export interface UploadFiles {
  /** The bytes as they were sent, until they are processed. It is never served. */
  incoming: string;
  stored: string;
  thumbnail: string;
}

/** Every file that an upload can leave on the media volume. */
export function filesOf({ mediaDir }: Settings, key: string): UploadFiles {
  return {
    incoming: join(mediaDir, 'incoming', basename(key)),
    stored: join(mediaDir, key),
    thumbnail: join(mediaDir, thumbnailKey(key)),
  };
}
