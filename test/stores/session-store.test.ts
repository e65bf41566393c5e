import { expect, test } from 'vitest';
import { z } from 'zod';
import { MemoryPhone, resellersPhone } from '../memory-backend/memory-phone';

test('a wrong code signs nobody in', async () => {
  const phone = new MemoryPhone();
  await phone.restart();
  const result = await phone.session.signIn({ login: '13800001234', code: '000000' });

  expect(result).toMatchObject({ problem: { code: 'wrongCode' } });
  expect(phone.session.state.status).toBe('signedOut');
});

test('the session outlives a restart while the server is unreachable', async () => {
  const phone = await resellersPhone();
  phone.backend.connection = 'down';
  await phone.restart();

  expect(phone.session.state).toMatchObject({ status: 'signedIn', account: { role: 'reseller' } });
});

test('an unreadable stored account is fetched again, and costs no token meanwhile', async () => {
  const phone = await resellersPhone();
  phone.disk.set('account', '{"id":');
  phone.backend.connection = 'down';
  await phone.restart();
  expect(phone.session.state.status).toBe('undecided');

  phone.backend.connection = 'up';
  await phone.session.restore();
  expect(phone.session.state).toMatchObject({ account: { displayName: '小美' } });
});

test('sign-out revokes the token and leaves nothing of the user, not even a late write', async () => {
  const phone = await resellersPhone();
  const { storage } = phone.scope;
  phone.keptFiles.add('draft photo');
  void storage.write('draft', '李明 13800001234');

  await phone.session.signOut();
  await storage.write('late', '王芳');

  expect(phone.session.state.status).toBe('signedOut');
  expect(phone.backend.auth.sessions.size).toBe(0);
  expect([...phone.disk, ...phone.keychain, ...phone.keptFiles]).toEqual([]);
});

test('a sign-out without a connection holds at once, and is revoked later', async () => {
  const phone = await resellersPhone();
  phone.backend.connection = 'down';
  await phone.session.signOut();
  expect(phone.session.state.status).toBe('signedOut');
  expect(phone.backend.auth.sessions.size).toBe(1);

  phone.backend.connection = 'up';
  await phone.restart();
  expect(phone.session.state.status).toBe('signedOut');
  expect([...phone.backend.auth.sessions, ...phone.keychain]).toEqual([]);
});

test('a token that the server refuses ends its own session and no later one', async () => {
  const phone = await resellersPhone();
  const first = phone.scope;
  await first.storage.write('draft', 'hers');
  phone.backend.auth.sessions.clear();
  await first.api('getAccount', {});
  await expect.poll(() => phone.session.state.status).toBe('signedOut');

  await phone.signIn('next@example.com');
  await first.api('getAccount', {});
  expect(phone.session.state).toMatchObject({ account: { login: 'next@example.com' } });
  expect(phone.scope.storage.read('draft', z.string())).toBeUndefined();
});
