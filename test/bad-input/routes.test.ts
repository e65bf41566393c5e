// Everything that is served outside the contract: pages, media, live video and the provider's hook.

import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { NOTIFICATION_PATH } from '@huoyuan/server/payments/receive-notifications';
import { imagePath, itemPath, storefrontPath } from '@huoyuan/server/storefront/links';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openGroup } from '../actors/groups';
import { newStream } from '../actors/live';
import { plainImage } from '../actors/media';
import { askReturn, deliveredOrder, uploadReturnPhoto } from '../actors/returns';
import { selectedProduct } from '../actors/selection';
import { startWorld, type World } from '../support/world';
import { brief, type RawRequest, send } from './send';

const ODD_SEGMENTS = [
  '',
  '..',
  '%2e%2e%2f',
  '%00',
  '%',
  '%ed%a0%80',
  '%27%22%3C%5C',
  '-1.jpg',
  '99999999999.jpg',
  '9999999999.ts',
  '00000000-0000-0000-0000-000000000000',
  'a'.repeat(300),
  'a'.repeat(2000),
];

const ODD_QUERIES = ['?%', '?__proto__=1', '?cursor=%00', '?cursor=1&cursor=2', '?page=1e99'];

const ODD_HEADERS = [
  { range: 'bytes=999999999-' },
  { range: 'bytes=5-1,x' },
  { 'if-match': '"another"' },
  { 'if-modified-since': 'never', 'if-range': '\xff', range: 'bytes=0-0' },
  { 'accept-language': ';q=,*;q=x,\xff' },
  { 'content-type': ';' },
];

const ODD_BODIES = ['', '{', 'a\0b', Uint8Array.of(0xff, 0xd8, 0xff)];

let world: World;
const unvisited = new Set<string>();

/** Makes a new route fail the test until it has a valid request below. */
function watchRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ url, websocket }) => {
    if (!url.startsWith('/api/') && !websocket) unvisited.add(url);
  });
  fastify.addHook('onRequest', async (request) => void unvisited.delete(request.routeOptions.url));
}

beforeAll(async () => {
  subscribe('fastify.initialization', watchRoutes);
  world = await startWorld().finally(() => unsubscribe('fastify.initialization', watchRoutes));
});
afterAll(() => world.close());

const pathOf = (link: string) => new URL(link, world.url).pathname;

async function validPaths() {
  const shop = await selectedProduct(world);
  const key = (await shop.reseller.call('openStorefront', {})).link.split('/').at(-1);
  const [item] = await world.services.db.selectFrom('selectionItems').select('id').execute();

  const { reseller, orderId } = await deliveredOrder(world);
  const photoKeys = [await uploadReturnPhoto(reseller, orderId)];
  const returnId = await askReturn(reseller, orderId, { photoKeys });
  const { groupId } = await openGroup(world);
  const { sessionId } = await newStream(world);

  return [
    '/p/nothing',
    storefrontPath(key),
    itemPath(key, item.id),
    imagePath(key, item.id, 0),
    shop.product.thumbnails[0],
    (await reseller.call('getReturn', { returnId })).photos[0],
    (await reseller.call('getParcel', { orderId })).link,
    (await reseller.call('getGroup', { groupId })).inviteUrl,
    (await reseller.call('getLiveRoom', { sessionId })).playbackUrl,
  ].map(pathOf);
}

async function uploadOf(type: string, body: Uint8Array): Promise<RawRequest> {
  const merchant = await world.newMerchant();
  const { productId } = await merchant.call('createProduct', {});
  const file = { type, size: body.length };
  const { path } = await merchant.call('requestProductUpload', { productId, file });
  return { method: 'PUT', path, headers: { 'content-type': type }, body };
}

function mutationsOf(valid: RawRequest): RawRequest[] {
  const segments = valid.path.split('/').slice(1);
  const paths = segments.flatMap((segment, index) =>
    [...ODD_SEGMENTS, segment.slice(0, -1), `${segment}%00`, `${segment}/x`].map(
      (odd) => `/${segments.with(index, odd).join('/')}`,
    ),
  );
  return [
    ...paths.map((path) => ({ ...valid, path })),
    ...ODD_QUERIES.map((query) => ({ ...valid, path: valid.path + query })),
    ...ODD_HEADERS.map((headers) => ({ ...valid, headers: { ...valid.headers, ...headers } })),
    ...['HEAD', 'DELETE', 'POST'].map((method) => ({ path: valid.path, method })),
    ...(valid.body ? ODD_BODIES.map((body) => ({ ...valid, body })) : []),
  ];
}

test('no bad path, query, header, method or body makes a route fail', async () => {
  const valid = [
    ...(await validPaths()).map((path) => ({ path })),
    await uploadOf('image/jpeg', await plainImage()),
    { method: 'POST', path: NOTIFICATION_PATH, body: 'a'.repeat(32) },
  ];
  for (const request of valid) await send(world, request);
  expect([...unvisited], 'routes without a valid request').toEqual([]);

  const faults = [];
  for (const request of valid.flatMap(mutationsOf)) {
    const { status } = await send(world, request);
    if (status >= 500) faults.push(`${status} for ${brief(request)}`);
  }
  expect([...faults, ...world.takeErrors().map(String)]).toEqual([]);
});

test.each(['image/jpeg', 'image/png', 'image/webp', 'video/mp4', 'video/quicktime'])(
  'a damaged file that claims to be %s is refused',
  async (type) => {
    const damaged = [
      Uint8Array.of(0),
      (await plainImage()).subarray(0, 100),
      Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom\xff\xff\xff\xffmoov', 'latin1'),
    ];
    for (const bytes of damaged) {
      expect((await send(world, await uploadOf(type, bytes))).status).toBe(415);
    }
  },
);

test.each(['', 'a\0b', 'z'.repeat(32), '0'.repeat(32), '0'.repeat(33)])(
  'a genuine notification about the unknown payment %j is refused',
  async (reference) => {
    const notifyUrl = world.url + NOTIFICATION_PATH;
    expect((await world.cashier.notify({ reference, notifyUrl })).status).toBeOneOf([400, 404]);
  },
);
