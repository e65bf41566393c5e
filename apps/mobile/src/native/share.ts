import type Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { LocalFile } from '../ports/files';
import type { ShareOutcome, SharePort } from '../ports/share';

/** On Android `urls` is always a multi-share, which Moments refuses, so one file goes as `url`. */
function attach(files: readonly LocalFile[]): ShareOptions {
  const [first, second] = files;
  return first && !second
    ? { url: first.uri, type: first.type }
    : { urls: files.map(({ uri }) => uri) };
}

export function createShare(library: Pick<typeof Share, 'open'>, os: string): SharePort {
  async function open(options: ShareOptions): Promise<ShareOutcome> {
    // On Android, MainActivity corrects the result that the library reads `success` from.
    const { success } = await library.open({ ...options, failOnCancel: false });
    return success ? 'handedOver' : 'cancelled';
  }

  return {
    text: (message) => open({ message }),
    // On iOS a message makes some targets drop the images.
    images: (images, caption) =>
      open({ ...attach(images), ...(os === 'android' && caption ? { message: caption } : {}) }),
    file: (file) => open(attach([file])),
  };
}
