import type { z } from 'zod';
import type { StoragePort } from '../ports/storage';
import { parseJson } from './parse-json';

const PREFIX = 'user/';

/**
 * What the phone keeps for the signed-in user. It is read whole at the start, so that no screen
 * has to show an empty form before its draft arrives.
 */
export interface UserStorage {
  /** `undefined` when nothing is stored, or what is stored does not fit the schema. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  /** Never rejects: when the disk fails, that is reported and the value lasts until a restart. */
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): string[];
  /** Waits for the writes under way and ignores later ones, so that nothing outlives a sign-out. */
  close(): Promise<void>;
}

export async function openUserStorage(
  storage: StoragePort,
  userId: string,
  report: (error: unknown) => void,
): Promise<UserStorage> {
  const prefix = `${PREFIX}${userId}/`;
  const texts = new Map<string, string | null>();
  const stored = await keysUnder(storage, prefix);
  await Promise.all(
    stored.map(async (key) => texts.set(key.slice(prefix.length), await storage.get(key))),
  );

  let closed = false;
  let lastChange = Promise.resolve();

  function inOrder(change: () => Promise<void>): Promise<void> {
    if (!closed) lastChange = lastChange.then(change).catch(report);
    return lastChange;
  }

  return {
    read: (key, schema) => schema.safeParse(parseJson(texts.get(key))).data,
    keys: () => [...texts.keys()],
    write(key, value) {
      const text = JSON.stringify(value);
      texts.set(key, text);
      return inOrder(() => storage.set(prefix + key, text));
    },
    remove(key) {
      texts.delete(key);
      return inOrder(() => storage.remove(prefix + key));
    },
    close() {
      closed = true;
      return lastChange;
    },
  };
}

export async function clearUserStorage(storage: StoragePort): Promise<void> {
  const stored = await keysUnder(storage, PREFIX);
  await Promise.all(stored.map((key) => storage.remove(key)));
}

async function keysUnder(storage: StoragePort, prefix: string): Promise<string[]> {
  return (await storage.keys()).filter((key) => key.startsWith(prefix));
}
