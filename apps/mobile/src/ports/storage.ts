/** The Keychain or Keystore, for the session token. */
export interface SecureStoragePort {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Plain text that outlives a restart. */
export interface StoragePort extends SecureStoragePort {
  keys(): Promise<readonly string[]>;
}
