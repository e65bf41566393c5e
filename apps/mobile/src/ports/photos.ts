import type { LocalFile } from './files';

export type SaveOutcome = 'saved' | 'denied';

export interface PhotosPort {
  /**
   * Asks for access if need be, then saves one image at a time, so that the album has them in
   * order. `onSaved` gets the count so far: after a rejection, retry with the rest only.
   */
  save(images: readonly LocalFile[], onSaved?: (count: number) => void): Promise<SaveOutcome>;
  /** Opens this app's page in the system's Settings, where denied access can be granted. */
  openSettings(): Promise<void>;
}
