import { expect, test } from 'vitest';
import { createSecureStorage, createStorage } from './storage';

function install(secrets: Map<string, string>) {
  const written = new Map();
  const keychain = {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) =>
      secrets.has(service) && { password: secrets.get(service) },
    setGenericPassword: async (_user, password, { service }) => secrets.set(service, password),
    resetGenericPassword: async ({ service }) => secrets.delete(service),
  };
  return createSecureStorage(keychain as never, {
    get: async (key) => written.get(key) ?? null,
    set: async (key, value) => void written.set(key, value),
    remove: async (key) => void written.delete(key),
    keys: async () => [...written.keys()],
  });
}

test('a token left in the keychain by an earlier installation signs nobody in', async () => {
  const secrets = new Map();
  const first = install(secrets);
  await first.set('token', 'secret');
  expect(await first.get('token')).toBe('secret');
  expect(await install(secrets).get('token')).toBeNull();

  await first.remove('token');
  expect(secrets.size).toBe(0);
});

test("a value of any length comes back whole from rows within Android's 2 MB", async () => {
  const rows = new Map<string, Buffer>();
  const storage = createStorage({
    getItem: async (key) => rows.get(key)?.toString() ?? null,
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, text]) => rows.set(key, Buffer.from(text))),
    removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  } as never);

  for (const value of [`李${'𠮷'.repeat(600_000)}`, '明'.repeat(500_000), 'short', '']) {
    await storage.set('cart', value);
    expect((await storage.get('cart')) === value).toBe(true);
    expect(await storage.keys()).toEqual(['cart']);
    expect(Math.max(...[...rows.values()].map((row) => row.length))).toBeLessThan(2_000_000);
  }

  await storage.remove('cart');
  expect(rows.size).toBe(0);
});
