import { z } from 'zod';
import type { RefusalSpec } from '../endpoint';

const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_BYTES = 20 * MEGABYTE;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 65_000_000;

const imageType = z.enum(['image/jpeg', 'image/png', 'image/webp']);
export type ImageType = z.output<typeof imageType>;

export const uploadRefusals = {
  unreadableFile: { message: 'The file is damaged, or is not of the type it claims', status: 415 },
  tooManyPixels: { message: 'An image may have up to 65 megapixels', status: 413 },
  unplayableVideo: {
    message: 'A video must be H.264 or H.265, with AAC or MP3 sound',
    status: 415,
  },
} satisfies Record<string, RefusalSpec>;
export type UploadRefusal = keyof typeof uploadRefusals;

export const mediaEndpoints = {};
