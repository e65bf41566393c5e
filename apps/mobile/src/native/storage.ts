import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type * as Keychain from 'react-native-keychain';
import type { SecureStoragePort, StoragePort } from '../ports/storage';

/** Android stores a row of more than 2 MB, such as a long cart, but cannot read it back. */
const PART_LENGTH = 250_000;
const PART_MARK = '\n';

/** A long value is kept as several rows, of which only the last is shorter than `PART_LENGTH`. */
export function createStorage(database: AsyncStorage): StoragePort {
  return {
    async get(key) {
      let part = await database.getItem(key);
      if (part === null) return null;
      let value = part;
      for (let index = 1; part.length >= PART_LENGTH; index++) {
        part = (await database.getItem(partKey(key, index))) ?? '';
        value += part;
      }
      return value;
    },
    set(key, value) {
      const rows = partsOf(value).map((part, index) => [partKey(key, index), part] as const);
      return database.setMany(Object.fromEntries(rows));
    },
    async remove(key) {
      const parts = (await database.getAllKeys()).filter((row) => row.startsWith(key + PART_MARK));
      await database.removeMany([key, ...parts]);
    },
    keys: async () => (await database.getAllKeys()).filter((row) => !row.includes(PART_MARK)),
  };
}

function partKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${PART_MARK}${index}`;
}

function partsOf(value: string): string[] {
  if (value.length < PART_LENGTH) return [value];
  // Half of a surrogate pair would not survive being stored as UTF-8.
  const cut = (value.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff ? PART_LENGTH + 1 : PART_LENGTH;
  return [value.slice(0, cut), ...partsOf(value.slice(cut))];
}

/**
 * The iOS Keychain outlives the app's removal. `written`, which does not, lists the secrets of this
 * installation, so that whoever installs the app next is not signed in as the last user.
 */
export function createSecureStorage(
  keychain: typeof Keychain,
  written: StoragePort,
): SecureStoragePort {
  return {
    async get(service) {
      if ((await written.get(service)) === null) return null;
      const entry = await keychain.getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async set(service, secret) {
      const stored = await keychain.setGenericPassword(service, secret, {
        service,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!stored) throw new Error('The keychain did not store the secret');
      await written.set(service, 'written');
    },
    async remove(service) {
      await written.remove(service);
      await keychain.resetGenericPassword({ service });
    },
  };
}
