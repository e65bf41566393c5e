import { fromByteArray, toByteArray } from 'base64-js';
import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileLabel, FilesPort, LocalFile } from '../../../apps/mobile/src/ports/files';
import { putFile } from '../../../apps/mobile/src/ports/put-file';
import type { NetworkPort } from '../../../apps/mobile/src/ports/signals';

/** A local file is an object URL: like a phone's cached file, it is gone after a restart. */
export function toLocalFile(content: BlobPart, { name, type }: FileLabel): LocalFile {
  const file = new File([content], name, { type });
  return { uri: URL.createObjectURL(file), name, size: file.size, type };
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readBytes(file: LocalFile): Promise<Uint8Array> {
  return new Uint8Array(await (await readBlob(file)).arrayBuffer());
}

/** All tabs share IndexedDB, so each keeps its files under a folder name of its own. */
function tabFolder(): string {
  const folder = sessionStorage.getItem('files.folder') ?? `${crypto.randomUUID()}/`;
  sessionStorage.setItem('files.folder', folder);
  return folder;
}

export function createFiles(network: NetworkPort): FilesPort {
  const folder = tabFolder();
  const requireNetwork = (): void => {
    if (!network.isOnline()) throw new Error('The network is off');
  };

  return {
    async download(url, label) {
      requireNetwork();
      const reply = await fetch(url);
      if (reply.status !== 200) throw new Error(`The download was answered with ${reply.status}`);
      return toLocalFile(await reply.blob(), label);
    },
    writeBase64: (base64, label) =>
      Promise.resolve(toLocalFile(new Uint8Array(toByteArray(base64)), label)),
    writeBytes: (bytes, label) => Promise.resolve(toLocalFile(new Uint8Array(bytes), label)),
    readBase64: async (file) => fromByteArray(await readBytes(file)),
    readBytes,
    remove: ({ uri }) => Promise.resolve(URL.revokeObjectURL(uri)),

    async keep(file) {
      const key = crypto.randomUUID();
      await set(folder + key, new File([await readBlob(file)], file.name, { type: file.type }));
      return key;
    },
    async reopen(key) {
      const file = await get<File>(folder + key);
      return file ? toLocalFile(file, file) : null;
    },
    discard: (key) => del(folder + key),
    clear: async () => delMany((await keys<string>()).filter((key) => key.startsWith(folder))),

    async upload(url, file, options) {
      requireNetwork();
      return putFile(url, await readBlob(file), file.type, options);
    },
  };
}
