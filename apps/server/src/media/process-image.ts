import { MAX_IMAGE_PIXELS, type UploadRefusal } from '@huoyuan/contract/endpoints/media';

/** Tall, so that a size chart or a strip of details stays readable. */
const FULL_SIZE = { width: 1600, height: 4800 };

/** Half the width of a phone's screen, which is a feed card's. */
const THUMBNAIL_SIZE = { width: 480, height: 480 };

interface ProcessedImage {
  full: Buffer;
  thumbnail: Buffer;
}

/**
 * Turns an uploaded image upright and encodes it afresh as JPEG. Nothing of the original file
 * passes but its pixels, so the place and camera in its metadata never reach a customer.
 */
export async function processImage(
  path: string,
  claimedType: string,
): Promise<ProcessedImage | UploadRefusal> {
  const { default: sharp } = await import('sharp');
  try {
    const { format, width, height } = await sharp(path, { limitInputPixels: false }).metadata();
    if (`image/${format}` !== claimedType) return 'unreadableFile';
    if (width * height > MAX_IMAGE_PIXELS) return 'tooManyPixels';

    // Some phones' JPEGs raise warnings and decode well, so only an error or a cut file fails.
    const upright = sharp(path, { autoOrient: true, failOn: 'error' }).flatten({
      background: 'white',
    });
    const [full, thumbnail] = await Promise.all([
      upright
        .clone()
        .resize({ ...FULL_SIZE, fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 85 })
        .toBuffer(),
      upright
        .clone()
        .resize({ ...THUMBNAIL_SIZE, fit: 'cover', withoutEnlargement: true })
        .jpeg({ quality: 80 })
        .toBuffer(),
    ]);
    return { full, thumbnail };
  } catch {
    return 'unreadableFile';
  }
}
