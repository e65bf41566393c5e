import { MINUTE, SECOND } from '@huoyuan/domain/time';
import { PAGE_VIEWS } from '@huoyuan/server/http/limit-page-views';
import { expect, test } from 'vitest';
import { shippedOrder } from '../../actors/orders';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile({ settings: { trustedProxies: ['127.0.0.1'] } });

const CARRIER = '203.0.113.7';

const visitFrom = (ip, link, language = 'zh') =>
  fetch(link, { headers: { 'x-forwarded-for': ip, 'accept-language': language } });

test('a flood shuts one address out of one kind of page, for a minute', async () => {
  const { db } = world.services;
  const { reseller, orderId } = await shippedOrder(world);
  const { link: storefront } = await reseller.call('openStorefront', {});
  const { link: tracking } = await reseller.call('getParcel', { orderId });
  const isCarriers = (row) => row('key', 'like', `%${CARRIER}`);
  await visitFrom(CARRIER, storefront);
  await db
    .updateTable('rateLimits')
    .set({ used: PAGE_VIEWS.max - 1 })
    .where(isCarriers)
    .execute();

  expect((await visitFrom(CARRIER, storefront)).status).toBe(200);
  for (const [language, advice] of Object.entries({
    zh: '一分钟后再打开',
    en: 'again in a minute',
  })) {
    const refusal = await visitFrom(CARRIER, storefront, language);
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get('retry-after'))).toSatisfy((wait) => wait > 0 && wait <= 60);
    expect(await refusal.text()).toContain(advice);
  }
  // The second refusal cost the database nothing.
  expect(await db.selectFrom('rateLimits').select('used').where(isCarriers).execute()).toEqual([
    { used: PAGE_VIEWS.max + 1 },
  ]);

  expect((await visitFrom(CARRIER, tracking)).status).toBe(200);
  expect((await visitFrom('203.0.113.8', storefront)).status).toBe(200);
  world.clock.advance(MINUTE + SECOND);
  expect((await visitFrom(CARRIER, storefront)).status).toBe(200);
});
