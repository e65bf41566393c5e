import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect as dial } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { connect } from '@huoyuan/server/database/database';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createActor, createVisitor } from '../../../dev/server/actor';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../../dev/server/databases';
import { unpaidOrder } from '../../actors/checkout';
import { startAlipayGateway } from '../../integrations/alipay-gateway';
import { startAliyunService } from '../../integrations/aliyun-service';
import { serveOnLoopback } from '../../support/loopback-server';
import { listenAs } from '../../support/push-listener';
import { environmentOf, loopbackSettings, startServerProcess } from '../../support/server-process';
import { relayDatabase } from './database-relay';

// Two compiled processes on one database: `full` has every provider, a proxy before it and a relay
// behind it, and `bare` has only the settings that are required. The tests run in order.

const PATIENT = { timeout: 30_000 };

const databaseUrl = scratchDatabaseUrl();
const required = loopbackSettings(databaseUrl, await mkdtemp(join(tmpdir(), 'huoyuan-media-')));
const alipay = await startAlipayGateway();
const aliyun = await startAliyunService();
const reports: string[] = [];
const sentry = await serveOnLoopback(({ body }, reply) => {
  reports.push(body);
  reply.end();
});
let full, bare, relay, database;

beforeAll(async () => {
  await Promise.all([import('../../../scripts/build-server'), ensureDatabase(databaseUrl)]);
  [relay, database] = await Promise.all([relayDatabase(databaseUrl), connect(databaseUrl)]);
  const everything = {
    ...alipay.settings,
    ...aliyun.settings,
    PAYMENTS_MODULE: 'integrations/dist/alipay.js',
    SMS_MODULE: 'integrations/dist/aliyun-sms.js',
    SENTRY_DSN: `${sentry.url.replace('//', '//key@')}/1`,
    DATABASE_URL: relay.url,
    TRUSTED_PROXIES: '127.0.0.1',
  };
  const start = (more) =>
    startServerProcess(['apps/server/dist/main.js'], { ...required, ...more });
  // At the same moment, on an empty database.
  await Promise.all([
    start(everything).then((server) => (full = server)),
    start({}).then((server) => (bare = server)),
  ]);
});

afterAll(async () => {
  await Promise.all([full?.stop('SIGKILL'), bare?.stop('SIGKILL'), database?.end(), relay?.stop()]);
  for (const server of [alipay, aliyun, sentry]) server.close();
  await Promise.all([dropDatabase(databaseUrl), rm(required.MEDIA_DIR, { recursive: true })]);
});

async function signUp(role) {
  const login = String(19_900_000_000 + randomBytes(3).readUIntBE(0, 3));
  const visitor = createVisitor(full.url);
  await visitor.call('requestCode', { login });
  const sent = aliyun.messages.find((message) => message.PhoneNumbers === login);
  const session = await visitor.call('auth', { login, ...JSON.parse(sent.TemplateParam) });
  const actor = createActor(full.url, session);
  await actor.call('chooseRole', { role, displayName: '小美', shopName: '源头工厂' });
  return actor;
}

async function orderPaidAtAlipay() {
  const users = { newReseller: () => signUp('reseller'), newMerchant: () => signUp('merchant') };
  const sale = await unpaidOrder(users);
  await alipay.open(
    (await sale.reseller.call('startPayment', { checkoutId: sale.checkoutId })).payUrl,
  );
  const reference = alipay.requests.findLast((request) => request.product_code).out_trade_no;
  alipay.pay(reference);
  const notification = { method: 'POST', ...alipay.notificationOf(reference) };
  expect(await (await fetch(`${full.url}/hooks/payments`, notification)).text()).toBe('success');
  return { ...sale, reference };
}

const statusAt = async (url: string) => (await fetch(url)).status;
const metrics = async () => (await fetch(`${full.statusUrl}/metrics`)).text();

/** Locks a table, and returns once `begin` has led the server to wait for it. */
async function holdUp(table: string, begin: () => unknown) {
  await database.query(`begin; lock table ${table} in exclusive mode`);
  await begin();
  const waiting = `select from pg_locks where not granted and relation = '${table}'::regclass`;
  await expect
    .poll(async () => (await database.query(waiting)).rowCount, PATIENT)
    .toBeGreaterThan(0);
}

test('users sign in by SMS and pay at Alipay, and without a module neither is available', async () => {
  const { reseller, checkoutId } = await orderPaidAtAlipay();
  const elsewhere = createActor(bare.url, reseller);
  expect((await elsewhere.call('getCheckout', { checkoutId })).paymentState).toBe('paid');
  expect(await elsewhere.outcome('startPayment', { checkoutId })).toBe('paymentsUnavailable');
  expect(await elsewhere.outcome('requestCode', { login: '19900000001' })).toBe('smsUnavailable');
});

test('a sign-in limit holds across processes, by the address that the proxy saw', async () => {
  async function trySignIn(server, forwardedFor) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
    const body = JSON.stringify({ login: '19900000001', code: '000000' });
    const reply = await fetch(`${server.url}/api/auth`, { method: 'POST', headers, body });
    return (await reply.json()).code;
  }
  await trySignIn(full, '192.0.2.1');
  await trySignIn(full, '2001:db8::1');
  await trySignIn(bare, '192.0.2.2');
  await database.query(`update rate_limits set used = 1000 where key like 'signInsPerIp:%'`);

  expect(await trySignIn(full, '192.0.2.3, 192.0.2.1')).toBe('rateLimited');
  expect(await trySignIn(full, '::ffff:192.0.2.1')).toBe('rateLimited');
  expect(await trySignIn(full, '2001:db8::2')).toBe('rateLimited');
  expect(await trySignIn(full, '2001:db8:0:1::1')).toBe('wrongCode');
  // `bare` trusts no proxy, so it counted the loopback address and not the header's.
  expect(await trySignIn(full, '192.0.2.2')).toBe('wrongCode');
  expect(await trySignIn(full, '127.0.0.1')).toBe('rateLimited');
  expect(await trySignIn(bare, '192.0.2.4')).toBe('rateLimited');

  await database.query('delete from rate_limits');
});

test('an idle process stops on Ctrl-C', async () => {
  expect(await bare.stop('SIGINT')).toBe(0);
});

test("a server sends the refunds that the operator's command leaves owed", async () => {
  const { merchant, reference, total } = await orderPaidAtAlipay();
  const command = ['apps/server/dist/operator/main.js', 'suspend-shop', merchant.account.login];

  const env = environmentOf(required);
  const { stdout } = await promisify(execFile)(process.execPath, command, { env });
  expect(stdout).toContain('orders refunded: 1');
  await expect.poll(() => alipay.refundedOf(reference), PATIENT).toBe(total);
});

test('logs, metrics and Sentry get the user id, and no address or token', async () => {
  const reseller = await signUp('reseller');
  await database.query(
    `alter table users add constraint planted check (sender_name <> '文三路1号')`,
  );
  await reseller.attempt('updateAccount', { senderName: '文三路1号' });
  for (const path of ['/media/private/', '/nowhere/', '/p/?token=']) {
    await fetch(full.url + path + reseller.token);
  }

  await expect.poll(() => reports.join(), PATIENT).toContain('planted');
  await expect.poll(() => full.output.join(), PATIENT).toContain('"route":"/p/*"');
  const event = JSON.parse(reports.at(-1).split('\n')[2]);
  expect(event.user).toEqual({ id: reseller.account.id });
  expect(Object.keys(event).sort().join(' ')).toBe(
    'contexts environment event_id exception level platform sdk tags timestamp user',
  );
  expect(Object.keys(event.contexts).sort()).toEqual(['runtime', 'trace']);
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);

  const measured = await metrics();
  expect(measured).toContain('huoyuan_errors_total{source="/api/updateAccount"}');
  expect(measured).toMatch(/huoyuan_oldest_refund_seconds \d/);
  const allThatLeft = [...reports, ...full.output, measured].join();
  for (const secret of ['文三路', '192.0.2.', reseller.token, reseller.account.login]) {
    expect(allThatLeft).not.toContain(secret);
  }
  expect(await statusAt(`${full.url}/metrics`)).toBe(404);
});

test('it outlives the database going away in the middle of a job', async () => {
  const { reseller, orderId, reference, total } = await orderPaidAtAlipay();
  const phone = await listenAs(reseller);
  const wantJob = `select graphile_worker.add_job('clearRateLimits')`;
  const asker = await connect(databaseUrl);
  await holdUp('rate_limits', () => asker.query(wantJob).then(() => asker.end()));
  relay.stop();
  await database.query('commit');

  expect(await statusAt(`${full.statusUrl}/ready`)).toBe(503);
  expect(await reseller.outcome('getCart', {})).toBe('serverError');
  expect(await statusAt(`${full.statusUrl}/health`)).toBe(200);
  expect(await metrics()).toMatch(/huoyuan_refunds_owed nan/i);

  await relay.start();
  expect(await statusAt(`${full.statusUrl}/ready`)).toBe(200);
  await expect.poll(() => phone.events, PATIENT).toContainEqual({ type: 'ready' });
  await reseller.call('cancelOrder', { orderId });
  await expect.poll(() => alipay.refundedOf(reference), PATIENT).toBe(total);
});

test('it stops by finishing the request in flight, without waiting for idle connections', async () => {
  const reseller = await signUp('reseller');
  const phone = await listenAs(reseller);
  const silent = [new URL(full.url).port, full.rtmpPort].map((port) => dial(port, '127.0.0.1'));
  await Promise.all(silent.map((socket) => once(socket, 'connect')));
  let inFlight;
  await holdUp(
    'users',
    () => void (inFlight = reseller.outcome('updateAccount', { senderName: '芳芳' })),
  );

  const exitCode = full.stop();
  await phone.closed;
  await expect.poll(() => statusAt(`${full.statusUrl}/ready`), PATIENT).toBe(503);
  await expect.poll(() => silent.every((socket) => socket.closed), PATIENT).toBe(true);
  await database.query('commit');

  expect(await inFlight).toBe('ok');
  expect(await exitCode).toBe(0);
  expect(full.output.map((line) => JSON.parse(line).msg).at(-1)).toBe('stopped');
});
