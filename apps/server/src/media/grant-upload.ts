import { randomBytes } from 'node:crypto';
import type { MediaFile, UploadGrant } from '@huoyuan/contract/endpoints/media';
import { after, DAY, HOUR, MINUTE } from '@huoyuan/domain/time';
import { z } from 'zod';
import type { Reading } from '../kernel/handler';
import { type RateLimited, spendAllowance } from '../kernel/rate-limit';
import type { TokenKind } from '../kernel/tokens';

export const UPLOAD_PATH = '/media/upload';

/** The PUT must begin within this time, and may take longer. */
const GRANT_LIFETIME = 10 * MINUTE;

/** Long enough for a draft to wait on a phone over a holiday. */
export const UNUSED_LIFETIME = 7 * DAY;

const KINDS = {
  image: { extension: 'jpg', limit: { name: 'imageUploads', max: 3000, windowMs: HOUR } },
  video: { extension: 'mp4', limit: { name: 'videoUploads', max: 100, windowMs: HOUR } },
};

export const uploadToken: TokenKind<{ key: string; type: string; size: number }> = {
  purpose: 'upload',
  claims: z.object({ key: z.string(), type: z.string(), size: z.int() }),
};

export function isVideo(type: string): boolean {
  return type.startsWith('video/');
}

/**
 * Lets a user upload one file into a folder, such as `products/{productId}`. The caller has made
 * sure that the folder is hers.
 */
export async function grantUpload(
  { db, now, tokens }: Reading,
  { userId, folder, file }: { userId: string; folder: string; file: MediaFile },
): Promise<UploadGrant | RateLimited> {
  const { extension, limit } = isVideo(file.type) ? KINDS.video : KINDS.image;
  const limited = await spendAllowance({ db, now }, limit, userId);
  if (limited) return limited;

  const key = `${folder}/${randomBytes(12).toString('hex')}.${extension}`;
  await db
    .insertInto('uploads')
    .values({ key, userId, state: 'granted', clearAt: after(now, UNUSED_LIFETIME) })
    .execute();
  const expiresAt = after(now, GRANT_LIFETIME);
  const token = await tokens.sign(uploadToken, { key, ...file }, expiresAt);
  return { key, path: `${UPLOAD_PATH}/${token}`, expiresAt: expiresAt.toISOString() };
}
