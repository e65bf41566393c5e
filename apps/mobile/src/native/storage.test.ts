import { expect, test } from 'vitest';
import { createSecureStorage } from './storage';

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
