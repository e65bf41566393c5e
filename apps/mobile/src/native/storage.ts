import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type * as Keychain from 'react-native-keychain';
import type { SecureStoragePort, StoragePort } from '../ports/storage';

export function createStorage(database: AsyncStorage): StoragePort {
  return {
    get: (key) => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: (key) => database.removeItem(key),
    keys: () => database.getAllKeys(),
  };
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
