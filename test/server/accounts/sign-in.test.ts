import { CLOSE_SIGNED_OUT } from '@huoyuan/contract/socket';
import { DAY, MINUTE } from '@huoyuan/domain/time';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createActor, createVisitor } from '../../../dev/server/actor';
import { listenAs } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
const visitor = () => createVisitor(world.url);

async function codeFor(login: string) {
  await visitor().call('requestCode', { login });
  return world.outbox.latestCodeFor(login)!;
}

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('a one-time code', () => {
  test('creates an account that has no name or role until she picks them', async () => {
    const login = '13800000010';
    const session = await visitor().call('auth', { login, code: await codeFor(login) });
    expect(session.account).toMatchObject({ role: null, displayName: '', defaultMarkupBp: 2000 });

    const user = createActor(world.url, session);
    expect(await user.outcome('chooseRole', { role: 'merchant', displayName: '小满' })).toBe(
      'invalidInput',
    );
    const account = await user.call('chooseRole', {
      role: 'merchant',
      displayName: '小满',
      shopName: '小满女装',
    });
    expect(account).toMatchObject({ role: 'merchant', merchant: { shopName: '小满女装' } });
    expect(await user.outcome('chooseRole', { role: 'reseller', displayName: '小满' })).toBe(
      'roleAlreadyChosen',
    );
  });

  test.each([
    ['13800000011', '+86 138-0000-0011'],
    ['13800000012', '１３８００００００１２'],
    ['mei@example.com', ' Mei@Example.com '],
  ])('for %s is accepted with the login typed as "%s"', async (login, typed) => {
    const { account } = await visitor().call('auth', { login: typed, code: await codeFor(login) });
    expect(account.login).toBe(login);
  });

  test('works once, also when it is sent twice at the same moment', async () => {
    const input = { login: '13800000013', code: await codeFor('13800000013') };
    const outcomes = await Promise.all([1, 2].map(() => visitor().outcome('auth', input)));
    expect(outcomes.sort()).toEqual(['ok', 'wrongCode']);
  });

  test('expires', async () => {
    const input = { login: '13800000014', code: await codeFor('13800000014') };
    world.clock.advance(10 * MINUTE);
    expect(await visitor().outcome('auth', input)).toBe('wrongCode');
  });

  test('is spent by five wrong tries', async () => {
    const login = '13800000015';
    const code = await codeFor(login);
    for (let tries = 0; tries < 5; tries++) {
      expect(await visitor().outcome('auth', { login, code: otherThan(code) })).toBe('wrongCode');
    }
    expect(await visitor().outcome('auth', { login, code })).toBe('wrongCode');
  });

  test('is sent at most once a minute and ten times a day', async () => {
    const login = '13800000016';
    for (let sent = 0; sent < 10; sent++) {
      expect(await visitor().outcome('requestCode', { login })).toBe('ok');
      expect(await visitor().outcome('requestCode', { login })).toBe('rateLimited');
      world.clock.advance(MINUTE);
    }
    expect(await visitor().outcome('requestCode', { login })).toBe('rateLimited');
    world.clock.advance(DAY);
    expect(await visitor().outcome('requestCode', { login })).toBe('ok');
  });

  test('is not stored as it was sent', async () => {
    const code = await codeFor('stored@example.com');
    const rows = await world.services.db.selectFrom('signInCodes').select('codeHash').execute();
    expect(rows.length).toBeGreaterThan(0);
    expect(JSON.stringify(rows)).not.toContain(code);
  });
});

describe('a password', () => {
  test('signs in once it is set, and setting it signs her other phones out', async () => {
    const user = await world.newReseller();
    const input = { login: user.account.login, password: 'correct horse' };
    const otherPhone = await world.signIn(input.login);
    expect(await visitor().outcome('auth', input)).toBe('wrongPassword');

    expect(await user.call('setPassword', input)).toMatchObject({ hasPassword: true });
    expect(await visitor().outcome('auth', { ...input, password: 'wrong horse' })).toBe(
      'wrongPassword',
    );
    expect((await visitor().call('auth', input)).account.id).toBe(user.account.id);
    expect(await otherPhone.outcome('getAccount', {})).toBe('signedOut');
    expect(await user.outcome('getAccount', {})).toBe('ok');
  });

  test('is replaced only by one who knows it or gets a code, and a retry is no refusal', async () => {
    const user = await world.newReseller();
    const { login } = user.account;
    const change = (password, proof?) => user.outcome('setPassword', { password, proof });
    await change('first horse');

    expect(await change('second horse')).toBe('wrongPassword');
    expect(await change('second horse', { password: 'a guess' })).toBe('wrongPassword');
    expect(await change('second horse', { password: 'first horse' })).toBe('ok');

    const code = await codeFor(login);
    expect(await change('third horse', { code: otherThan(code) })).toBe('wrongCode');
    expect(await change('third horse', { code })).toBe('ok');
    expect(await change('third horse', { code })).toBe('ok');
    expect(await visitor().outcome('auth', { login, password: 'third horse' })).toBe('ok');
  });

  test('can be tried ten times in a quarter of an hour', async () => {
    const input = { login: 'nobody@example.com', password: 'a guess' };
    const outcomes = await Promise.all(
      Array.from({ length: 11 }, () => visitor().outcome('auth', input)),
    );
    expect(outcomes.sort()).toEqual(['rateLimited', ...Array(10).fill('wrongPassword')]);
  });
});

describe('a session', () => {
  test('ends at sign-out, with its socket, and leaves her other phone signed in', async () => {
    const user = await world.newReseller();
    const otherPhone = await world.signIn(user.account.login);
    const socket = await listenAs(user);

    await user.call('signOut', {});
    expect(await user.outcome('getAccount', {})).toBe('signedOut');
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
    expect(await otherPhone.outcome('getAccount', {})).toBe('ok');
  });

  test('cannot be entered with a token that was signed for another purpose', async () => {
    const user = await world.newReseller();
    const { sessionId } = JSON.parse(
      Buffer.from(user.token.split('.')[1]!, 'base64url').toString(),
    );
    const upload = { purpose: 'upload', claims: z.object({ sessionId: z.string() }) };
    const token = await world.services.tokens.sign(upload, { sessionId }, new Date('2100-01-01'));
    expect(await createVisitor(world.url, token).outcome('getAccount', {})).toBe('signedOut');
  });

  test('ends after 180 days', async () => {
    const user = await world.newReseller();
    world.clock.advance(180 * DAY);
    expect(await user.outcome('getAccount', {})).toBe('signedOut');
  });
});
