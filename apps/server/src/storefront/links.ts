import { randomBytes } from 'node:crypto';
import { id } from '@huoyuan/contract/fields';
import { z } from 'zod';

/** 80 bits, in characters at which no chat cuts a link. */
const KEY_BYTES = 10;

export const storefrontAddress = z.object({ key: z.hex().length(KEY_BYTES * 2) });
export const itemAddress = storefrontAddress.extend({ itemId: id });

export function newKey(): string {
  return randomBytes(KEY_BYTES).toString('hex');
}

export function storefrontPath(key: string): `/p/${string}` {
  return `/p/s/${key}`;
}

export function itemPath(key: string, itemId: string): `/p/${string}` {
  return `${storefrontPath(key)}/${itemId}`;
}

/** `image` is a place among the product's images, or "cover" for the first one's small copy. */
export function imagePath(key: string, itemId: string, image: number | string): string {
  return `${itemPath(key, itemId)}/${image}.jpg`;
}
