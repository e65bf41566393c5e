import { DAY } from '@huoyuan/domain/time';
import { expect, test } from 'vitest';
import { visit } from '../../actors/logistics';
import { shippedOrder } from '../../actors/orders';
import { newTrackingNo, SAMPLE_TRACKING_RECORD } from '../../actors/shipping';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

async function sharedOrder(overrides = {}) {
  const sale = await shippedOrder(world, overrides);
  const { link } = await sale.reseller.call('getParcel', { orderId: sale.orderId });
  return { ...sale, link };
}

const headline = async (link) => /<h1[^>]*>([^<]*)/.exec((await visit(link)).html)[1].trim();

test('one link follows the parcel through a corrected number to a backdated delivery', async () => {
  const { merchant, reseller, orderId, trackingNo, link } = await sharedOrder();
  expect(await headline(link)).toBe('Shipped');

  const corrected = newTrackingNo();
  await merchant.call('correctTracking', { orderId, carrier: 'yuantong', trackingNo: corrected });
  await merchant.call('addTracking', { orderId, kind: 'out_for_delivery', location: '杭州市' });
  expect(await headline(link)).toBe('Out for delivery · Hangzhou');
  const { html, headers } = await visit(link);
  expect(html).toContain(corrected);
  expect(html).not.toContain(trackingNo);
  expect(headers.get('cache-control')).toBe('no-store');

  const { time } = SAMPLE_TRACKING_RECORD;
  await merchant.call('addTracking', { orderId, kind: 'delivered', time });
  expect(await headline(link)).toBe('Delivered');
  expect((await reseller.call('getOrder', { orderId })).latestStep.kind).toBe('delivered');
});

test('a customer is told of a confirmed receipt, but not of a delivery that only the clock made', async () => {
  const [confirmed, silent] = await Promise.all([sharedOrder(), sharedOrder()]);
  await confirmed.reseller.call('confirmReceipt', { orderId: confirmed.orderId });
  world.clock.advance(11 * DAY);
  await world.runJobs('autoDeliverOrders');

  expect((await silent.reseller.call('getOrder', { orderId: silent.orderId })).state).toBe(
    'delivered',
  );
  expect(await headline(silent.link)).toBe('Shipped');
  expect(await headline(confirmed.link)).toBe('Delivered');
});

test("a link that is cut short, or has another parcel's key, finds nothing", async () => {
  const [{ link }, other] = await Promise.all([sharedOrder(), sharedOrder()]);
  const withoutKey = link.slice(0, link.lastIndexOf('/'));
  const otherKey = other.link.split('/').at(-1);

  for (const broken of [withoutKey, link.slice(0, -1), `${withoutKey}/${otherKey}`]) {
    expect(await visit(broken)).toMatchObject({ status: 404 });
    expect(await headline(broken)).toBe('Page not found');
  }
});

test("users' text stays text, and the page allows no script", async () => {
  const { link } = await sharedOrder({ title: '<b>连衣裙</b> & "腰带"' });
  const { html, headers } = await visit(link);
  expect(html).toContain('&lt;b&gt;连衣裙&lt;/b&gt; &amp; &quot;腰带&quot;');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test("the page is in the browser's language, or else in Chinese", async () => {
  const { link } = await sharedOrder();
  const languageFor = async (accepted) =>
    /lang="(.+?)"/.exec((await visit(link, accepted)).html)[1];
  expect(await languageFor('en-GB')).toBe('en');
  expect(await languageFor('ja,en;q=0.8,zh;q=0.5')).toBe('en');
  expect(await languageFor('zh-Hans-CN,en;q=0.9')).toBe('zh-CN');
  expect(await languageFor('fr')).toBe('zh-CN');
});
