/** A file on this device. `uri` can be shown by `<Image>` or `<Video>`, and lasts until a restart. */
export interface LocalFile {
  uri: string;
  name: string;
  /** In bytes. */
  size: number;
  /** The media type, such as `image/jpeg`. */
  type: string;
}

export type FileLabel = Pick<LocalFile, 'name' | 'type'>;

export interface UploadOptions {
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface FilesPort {
  /** Fetches an absolute URL into the cache. Rejects unless the reply is a whole 200. */
  download(url: string, label: FileLabel): Promise<LocalFile>;
  /** Writes a new file into the cache. Equal names never overwrite each other. */
  writeBase64(base64: string, label: FileLabel): Promise<LocalFile>;
  writeBytes(bytes: Uint8Array, label: FileLabel): Promise<LocalFile>;
  readBase64(file: LocalFile): Promise<string>;
  readBytes(file: LocalFile): Promise<Uint8Array>;
  /** Frees a downloaded, written or picked file. A file that is already gone is no error. */
  remove(file: LocalFile): Promise<void>;

  /**
   * Copies a file to where it outlives a restart, and gives the key to store for it. A `uri`
   * cannot be stored instead: iOS moves the app's folders at every update.
   */
  keep(file: LocalFile): Promise<string>;
  /** The kept file, or null when it is gone. */
  reopen(key: string): Promise<LocalFile | null>;
  discard(key: string): Promise<void>;
  /** Removes every kept and cached file, at sign-out. */
  clear(): Promise<void>;

  /**
   * PUTs the file to an absolute URL under its own type, and gives the reply's parsed body.
   * Rejects with axios's error: `isCancel` after an abort, or with the server's `response`.
   */
  upload(url: string, file: LocalFile, options?: UploadOptions): Promise<unknown>;
}
