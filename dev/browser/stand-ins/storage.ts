import type { StoragePort } from '../../../apps/mobile/src/ports/storage';

/** A full store throws, where the port rejects. */
function later<T>(work: () => T): Promise<T> {
  return Promise.resolve().then(work);
}

/** `sessionStorage` outlives a reload and belongs to one tab, so two tabs are two phones. */
export function createStorage(area: 'plain' | 'secure'): StoragePort {
  const prefix = `${area}:`;
  return {
    get: (key) => later(() => sessionStorage.getItem(prefix + key)),
    set: (key, value) => later(() => sessionStorage.setItem(prefix + key, value)),
    remove: (key) => later(() => sessionStorage.removeItem(prefix + key)),
    keys: () =>
      later(() =>
        Object.keys(sessionStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      ),
  };
}
