import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
// @sentry/react-native loads only on a phone. This is the SDK that it is built on.
import * as Sentry from '@sentry/browser';
import { AxiosError } from 'axios';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createMonitoring } from './monitoring';

const recipient = { name: 'Li Ming', phone: '13800001234', detail: '文三路 1 号' };
const address = Object.values(recipient).join(' ');

async function startCollector() {
  const envelopes: string[] = [];
  const server = createServer(async (request, reply) => {
    envelopes.push(await text(request));
    reply.end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { envelopes, dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1` };
}

test('Sentry is left untouched before consent, and without a DSN', () => {
  const sentry = { init: vi.fn(), captureException: vi.fn() };
  const unconsented = createMonitoring(sentry, { dsn: 'http://key@127.0.0.1/1' });
  unconsented.setUser('user-7');
  unconsented.report(new Error('Early'));
  createMonitoring(sentry, { dsn: '' }).start();

  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('a collector gets the user id and the place in the code, and no address', async () => {
  const { dsn, envelopes } = await startCollector();
  const monitoring = createMonitoring(Sentry as never, { dsn });
  monitoring.report(new Error('Before consent'));
  monitoring.setUser('user-7');
  monitoring.start();

  const thrown = new TypeError(`Cannot read\n    at ${recipient.name} (/${recipient.phone}:1:1)`);
  thrown.stack = `TypeError: ${thrown.message}\n    at confirm (app:///main.jsbundle:1:5021)`;
  const request = { data: JSON.stringify(recipient), url: `/api/search?q=${address}` };
  const failedCall = new AxiosError(address, 'ERR_NETWORK', request as never);
  const errors = [thrown, failedCall, failedCall.toJSON(), recipient, address];
  Sentry.withScope((scope) => {
    scope.addBreadcrumb({ message: address }).setExtras(recipient).setUser(recipient);
    errors.forEach(monitoring.report);
  });
  await Sentry.close();

  const events = envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]!));
  expect(events.map(({ user }) => user)).toEqual(errors.map(() => ({ id: 'user-7' })));
  expect(events.map(({ sdk }) => sdk.settings.infer_ip)).toEqual(errors.map(() => 'never'));
  expect(
    events.flatMap(({ exception }) => exception.values).find(({ type }) => type === 'TypeError'),
  ).toMatchObject({ stacktrace: { frames: [{ function: 'confirm', lineno: 1, colno: 5021 }] } });
  for (const part of Object.values(recipient)) expect(envelopes.join()).not.toContain(part);
});
