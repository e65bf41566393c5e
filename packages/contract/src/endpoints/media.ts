import { z } from 'zod';
import { action, type RefusalSpec } from '../endpoint';
import { id, timestamp } from '../fields';
import { notFound } from '../problems';

export const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_BYTES = 20 * MEGABYTE;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 65_000_000;

/** An image that is about to be uploaded. */
export const imageFile = z.object({
  type: z.enum(['image/jpeg', 'image/png', 'image/webp']),
  size: z.int().min(1).max(MAX_IMAGE_BYTES, 'An image may have up to 20 MB'),
});

export const videoFile = z.object({
  type: z.enum(['video/mp4', 'video/quicktime']),
  size: z.int().min(1).max(MAX_VIDEO_BYTES, 'A video may have up to 200 MB'),
});

export const mediaFile = z.discriminatedUnion(
  'type',
  [imageFile, videoFile],
  'Not a JPEG, PNG or WebP image, nor an MP4 or QuickTime video',
);
export type MediaFile = z.output<typeof mediaFile>;

export const imageKey = z.string().regex(/^[\w/-]{1,100}\.jpg$/, 'Not the key of an image');
export const videoKey = z.string().regex(/^[\w/-]{1,100}\.mp4$/, 'Not the key of a video');

/** Where an image and its small copy are served. */
export const imagePathsSchema = z.object({ path: z.string(), thumbnailPath: z.string() });

/** PUT the file to `path` on this server, with its declared type and length, then use `key`. */
export const uploadGrant = z.object({ key: z.string(), path: z.string(), expiresAt: timestamp });
export type UploadGrant = z.output<typeof uploadGrant>;

/** What the PUT may answer, in the form of any other refusal. */
export const uploadRefusals = {
  uploadExpired: { message: 'This upload address is not valid, or has expired', status: 403 },
  alreadyUploaded: { message: 'This upload address has been used' },
  notAsDeclared: { message: 'The type or length differs from what was declared', status: 400 },
  unreadableFile: { message: 'The file is damaged, or is not of the type it claims', status: 415 },
  tooManyPixels: { message: 'An image may have up to 65 megapixels', status: 413 },
  unplayableVideo: {
    message: 'A video must be H.264 or H.265, with AAC or MP3 sound',
    status: 415,
  },
} satisfies Record<string, RefusalSpec>;
export type UploadRefusal = keyof typeof uploadRefusals;

/** For an endpoint that takes keys: these were never uploaded, or were cleared away unused. */
export const uploadsMissing = {
  message: 'Some files must be uploaded again',
  details: z.object({ keys: z.array(z.string()) }),
} satisfies RefusalSpec;

export const mediaEndpoints = {
  requestProductUpload: action({
    summary: "Gives a short-lived signed address for one of a product's images or its video",
    access: 'merchant',
    input: z.object({ productId: id, file: mediaFile }),
    output: uploadGrant,
    refusals: { notFound },
  }),
};
