import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from './client';

type Answer = (response: ServerResponse) => void;

const json =
  (status: number, body: object): Answer =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const html =
  (status: number): Answer =>
  (response) =>
    response.writeHead(status).end('<html></html>');

const succeeds = json(200, { undeclared: true });
const crashes = json(500, { code: 'serverError', message: 'Something went wrong' });
const hangsUp: Answer = (response) => response.destroy();
const staysSilent: Answer = () => {};

/** Makes one call to a server that gives these answers in turn, and then repeats the last. */
async function callServerThat(answers: Answer[], timeoutMs?: number) {
  const requests: IncomingHttpHeaders[] = [];
  const server = createServer(({ headers }, response) => {
    (answers[requests.length] ?? answers.at(-1)!)(response);
    requests.push(headers);
  });
  onTestFinished(() => server.close().closeAllConnections());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const call = createClient({ serverUrl, timeoutMs, backoffMs: 1 });
  return { result: await call('signOut', {}, { token: 'token', key: 'key' }), requests };
}

test('retries twice, under the same key, and strips undeclared fields from the reply', async () => {
  const { result, requests } = await callServerThat([crashes, hangsUp, succeeds]);
  const headers = { authorization: 'Bearer token', 'idempotency-key': 'key' };

  expect(result).toEqual({ ok: true, value: {} });
  expect(requests).toMatchObject([headers, headers, headers]);
});

test('retries after a time-out', async () => {
  const { result } = await callServerThat([staysSilent, succeeds], 500);
  expect(result.ok).toBe(true);
});

test.each([
  ['a crashing server', crashes, 'serverError'],
  ['a dropped connection', hangsUp, 'unreachable'],
  ['a proxy with no server behind it', html(502), 'unreachable'],
])('gives up on %s after three tries', async (_, answer, code) => {
  const { result, requests } = await callServerThat([answer]);
  expect(result).toMatchObject({ ok: false, problem: { code } });
  expect(requests).toHaveLength(3);
});

test('does not retry a refusal', async () => {
  const problem = { code: 'rateLimited', message: 'Wait', details: { retryAfterSeconds: 9 } };
  const { result, requests } = await callServerThat([json(429, problem)]);
  expect(result).toEqual({ ok: false, problem });
  expect(requests).toHaveLength(1);
});

test.each([200, 401])('takes a Wi-Fi portal’s %i for no answer', async (status) => {
  const { result } = await callServerThat([html(status)]);
  expect(result).toMatchObject({ problem: { code: 'unreachable' } });
});
