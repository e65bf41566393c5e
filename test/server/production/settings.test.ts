import { tmpdir } from 'node:os';
import { systemClock } from '@huoyuan/server/adapters/system-clock';
import { readDeployment } from '@huoyuan/server/production/deployment';
import { openDeployment } from '@huoyuan/server/production/open-deployment';
import { expect, test } from 'vitest';
import { loopbackSettings } from '../../support/server-process';

const good = loopbackSettings('postgres://127.0.0.1/never_opened', tmpdir());

test("one start names every fault, the providers' too, and repeats no value", async () => {
  const env = {
    SECRET: 'hunter2',
    SMTP_URL: 'smtp://user:hunter2@127.0.0.1',
    PORT: 'hunter2',
    PAYMENTS_MODULE: 'integrations/src/alipay.ts',
    ALIPAY_PRIVATE_KEY: 'hunter2',
    SMS_MODULE: 'integrations/src/alipay.ts',
  };
  const { message } = await openDeployment(env, systemClock).catch((error) => error);

  expect(message.split('\n')).toEqual([
    'DATABASE_URL is not set',
    'SECRET must have at least 32 characters',
    'PUBLIC_URL is not set',
    'MEDIA_DIR is not set',
    'TRUSTED_PROXIES is not set',
    'PORT must be a port number',
    'MAIL_FROM is not set',
    'ALIPAY_APP_ID is not set',
    'ALIPAY_PRIVATE_KEY must be an RSA key, as PEM or base64',
    'ALIPAY_PUBLIC_KEY is not set',
    'ALIPAY_GATEWAY is not set',
    'SMS_MODULE must export createSms',
  ]);
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/shop'],
  ['PUBLIC_URL', 'shop.example'],
  ['PUBLIC_URL', 'https://shop.example/huoyuan'],
  ['MEDIA_DIR', 'package.json'],
  ['MEDIA_DIR', 'not-mounted'],
  ['TMPDIR', 'not-mounted'],
  ['TRUSTED_PROXIES', 'true'],
  ['PORT', '65536'],
  ['SENTRY_DSN', 'https://collector.example'],
])('%s=%s is refused', (name, value) => {
  expect(() => readDeployment({ ...good, [name]: value })).toThrow(new RegExp(`^${name} must .*$`));
});

test('settings are read as people write them, and nothing listens in public unasked', () => {
  const deployment = readDeployment({
    ...good,
    HOST: '0.0.0.0',
    PUBLIC_URL: 'https://Shop.example/',
    TRUSTED_PROXIES: '::1, 10.0.0.0/8',
    SMTP_URL: '',
  });
  expect(deployment).toMatchObject({
    settings: { publicUrl: 'https://shop.example', trustedProxies: ['::1', '10.0.0.0/8'] },
    status: { host: '127.0.0.1' },
    smtp: null,
  });
});
