import { once } from 'node:events';
import { createSmtpMail } from '@huoyuan/server/adapters/smtp-mail';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { createVisitor } from '../../../dev/server/actor';
import { worldForFile } from '../../support/world-for-file';

const letters = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('gone@') ? new Error('No such mailbox') : undefined),
  async onData(stream, _session, done) {
    letters.push(await simpleParser(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((closed) => smtp.close(closed)));

const url = `smtp://huoyuan:secret@127.0.0.1:${smtp.server.address().port}`;
const mail = createSmtpMail({ url, from: '货源 <codes@example.com>' });
const world = worldForFile({ ports: { mail, sms: null } });

test.each([
  ['zh', '验证码'],
  ['en', 'Your Huoyuan code'],
])('a code that comes by SMTP in %s signs her in', async (language, subject) => {
  const visitor = createVisitor(world.url);
  const login = `${language}@example.com`;
  await visitor.call('requestCode', { login, language });

  const letter = letters.at(-1);
  expect(letter.to.text).toBe(login);
  expect(letter.subject).toContain(subject);
  expect(await visitor.outcome('auth', { login, code: letter.text.match(/\d{6}/)[0] })).toBe('ok');
});

test('a letter that the mail server refuses is reported as not sent', async () => {
  const outcome = await createVisitor(world.url).outcome('requestCode', {
    login: 'gone@example.com',
  });
  expect(outcome).toBe('codeNotSent');
  expect(world.takeErrors()).toHaveLength(1);
});

test('without an SMS provider, sign-in by SMS says that it is unavailable', async () => {
  const outcome = await createVisitor(world.url).outcome('requestCode', { login: '13800000020' });
  expect(outcome).toBe('smsUnavailable');
});
