import { fromByteArray, toByteArray } from 'base64-js';
import type BlobUtil from 'react-native-blob-util';
import { z } from 'zod';
import type { FileLabel, FilesPort, LocalFile } from '../ports/files';
import { putFile } from '../ports/put-file';
import { safeFileName, toFileUri, toPath } from './file-paths';

export interface NativeFiles extends FilesPort {
  /** Moves a picker's temporary copy into our cache, where `remove` and `clear` reach it. */
  adopt(uri: string, label: FileLabel): Promise<LocalFile>;
}

type Write = (path: string) => Promise<unknown>;

const DOWNLOAD_TIMEOUT_MS = 30_000;

const keySchema = z.object({ folder: z.uuid(), name: z.string(), type: z.string() });

/** Every file has a folder of its own, so that it keeps the name that a share target shows. */
export function createFiles(
  library: Pick<typeof BlobUtil, 'fs' | 'config'>,
  randomId: () => string,
): NativeFiles {
  const { fs } = library;
  // react-native-share's provider on Android serves the internal cache, and not the documents.
  const cacheRoot = `${fs.dirs.CacheDir}/files`;
  const keptRoot = `${fs.dirs.DocumentDir}/kept`;

  // Android's `unlink` rejects when there is nothing to remove.
  async function removeFolder(folder: string): Promise<void> {
    if (await fs.exists(folder)) await fs.unlink(folder);
  }

  // Nothing refers to the last run's cache. What cannot be removed is left to the system.
  const swept = removeFolder(cacheRoot).catch(() => undefined);

  async function describe(path: string, { name, type }: FileLabel): Promise<LocalFile> {
    return { uri: toFileUri(path), name, type, size: (await fs.stat(path)).size };
  }

  async function create(folder: string, label: FileLabel, write: Write): Promise<LocalFile> {
    const path = `${folder}/${safeFileName(label.name)}`;
    await fs.mkdir(folder);
    try {
      await write(path);
    } catch (error) {
      await removeFolder(folder);
      throw error;
    }
    return describe(path, label);
  }

  async function cache(label: FileLabel, write: Write): Promise<LocalFile> {
    await swept;
    return create(`${cacheRoot}/${randomId()}`, label, write);
  }

  const writeBase64: FilesPort['writeBase64'] = (base64, label) =>
    cache(label, (path) => fs.writeFile(path, base64, 'base64'));
  const readBase64: FilesPort['readBase64'] = ({ uri }) =>
    fs.readFile(toPath(uri), 'base64') as Promise<string>;

  return {
    download: (url, label) =>
      cache(label, async (path) => {
        const reply = await library
          .config({ path, timeout: DOWNLOAD_TIMEOUT_MS })
          .fetch('GET', url);
        // The library saves an error page as readily as a picture.
        const { status } = reply.info();
        if (status !== 200) throw new Error(`The download was answered with ${status}`);
      }),
    adopt: (uri, label) => cache(label, (path) => fs.mv(toPath(uri), path)),
    writeBase64,
    writeBytes: (bytes, label) => writeBase64(fromByteArray(bytes), label),
    readBase64,
    readBytes: async (file) => toByteArray(await readBase64(file)),
    async remove({ uri }) {
      const path = toPath(uri);
      // A reopened file stays until it is discarded.
      if (path.startsWith(cacheRoot)) await removeFolder(path.slice(0, path.lastIndexOf('/')));
    },

    async keep(file) {
      const folder = randomId();
      await create(`${keptRoot}/${folder}`, file, (path) => fs.cp(toPath(file.uri), path));
      return JSON.stringify({ folder, name: file.name, type: file.type });
    },
    async reopen(key) {
      const { folder, ...label } = keySchema.parse(JSON.parse(key));
      const path = `${keptRoot}/${folder}/${safeFileName(label.name)}`;
      return (await fs.exists(path)) ? describe(path, label) : null;
    },
    discard: (key) => removeFolder(`${keptRoot}/${keySchema.parse(JSON.parse(key)).folder}`),
    async clear() {
      await swept;
      await Promise.all([removeFolder(cacheRoot), removeFolder(keptRoot)]);
    },

    // React Native reads a `{ uri }` body natively, so a video never passes through JavaScript.
    upload: (url, { uri, type }, options) => putFile(url, { uri }, type, options),
  };
}
