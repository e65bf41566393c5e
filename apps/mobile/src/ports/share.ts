import type { LocalFile } from './files';

/** `handedOver` means that a target was chosen. No platform tells whether it was then posted. */
export type ShareOutcome = 'handedOver' | 'cancelled';

export interface SharePort {
  /** WeChat on iOS refuses plain text from the share sheet, so offer Copy beside this. */
  text(text: string): Promise<ShareOutcome>;
  /** Many targets ignore the caption, and iOS is never given it, so copy it as well. */
  images(images: readonly LocalFile[], caption?: string): Promise<ShareOutcome>;
  file(file: LocalFile): Promise<ShareOutcome>;
}
