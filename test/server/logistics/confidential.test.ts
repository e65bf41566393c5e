import { parcelText, trackingListText } from '@huoyuan/domain/customer-parcel';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { plantSecrets, secretsOf, visit } from '../../actors/logistics';
import { shippedOrder } from '../../actors/orders';
import { SAMPLE_TRACKING_RECORD, ship, shopWithOrders } from '../../actors/shipping';
import { imageCardOf } from '../../support/image-card';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

/** The text card, the image card's text and the tracking page. */
async function allThatIsShared(reseller, orderId, language) {
  const parcel = await reseller.call('getParcel', { orderId });
  return [
    parcelText(parcel, language),
    (await imageCardOf(parcel, language)).text,
    (await visit(parcel.link, language)).html,
  ];
}

test.each([
  ['collected', 'en', 'Collected', ['Guangzhou']],
  ['collected', 'zh', '已揽收', ['广州']],
  ['arrived', 'en', 'Arrived at sorting center · Guangzhou', []],
  ['arrived', 'zh', '已到达分拨中心 · 广州', []],
])('a shop planted in an event reaches no customer: %s, %s', async (kind, language, step, more) => {
  const { merchant, reseller, recipient, orderId, trackingNo } = await shippedOrder(world, {
    itemCode: 'XM-0417',
  });
  await plantSecrets(merchant, orderId, kind);
  const secrets = [...secretsOf(merchant), 'XM-0417', recipient.phone, recipient.detail];

  const herOwnView = JSON.stringify(await reseller.call('getOrder', { orderId }));
  for (const secret of secrets) expect(herOwnView).toContain(secret);

  for (const shared of await allThatIsShared(reseller, orderId, language)) {
    for (const wanted of [step, trackingNo, '小美优选']) expect(shared).toContain(wanted);
    for (const secret of [...secrets, ...more, '¥']) expect(shared).not.toContain(secret);
  }
});

test("the specification's sample record shows on the timeline, the cards and the page", async () => {
  const { merchant, reseller, orderId } = await shippedOrder(world);
  await merchant.call('addTracking', { ...SAMPLE_TRACKING_RECORD, orderId });

  expect((await reseller.call('getOrder', { orderId })).events).toMatchObject([
    { location: 'Hangzhou hub', text: 'Departed sorting center' },
  ]);
  for (const shared of await allThatIsShared(reseller, orderId, 'en')) {
    expect(shared).toContain('Departed sorting center · Hangzhou');
    expect(shared).toContain('2024-05-02 09:10');
    expect(shared).not.toContain('hub');
  }
});

test("the image card's code leads to the page, also after a chat has shrunk it", async () => {
  const { reseller, orderId } = await shippedOrder(world);
  const parcel = await reseller.call('getParcel', { orderId });
  const shrunk = await sharp((await imageCardOf(parcel, 'zh')).png)
    .resize(720)
    .jpeg({ quality: 60 })
    .toBuffer();
  const { data, info } = await sharp(shrunk)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(parcel.link);
});

test("a checkout's tracking names what has not shipped, and leaves out what is cancelled", async () => {
  const { merchant, reseller, recipients, orderIds } = await shopWithOrders(world, 3);
  const trackingNo = await ship(merchant, orderIds[0]);
  await reseller.call('cancelOrder', { orderId: orderIds[2] });
  const { checkoutId } = await reseller.call('getOrder', { orderId: orderIds[0] });

  const { orders } = await reseller.call('getCheckoutTracking', { checkoutId });
  expect(trackingListText(orders, 'zh').split('\n\n')).toEqual([
    `顾客1（尾号 ${recipients[0].phone.slice(-4)}）\n法式碎花连衣裙 红色 / M ×1\n圆通速递 ${trackingNo}`,
    `顾客2（尾号 ${recipients[1].phone.slice(-4)}）\n法式碎花连衣裙 红色 / M ×1\n待发货`,
  ]);
  expect(await reseller.outcome('getParcel', { orderId: orderIds[1] })).toBe('notFound');
});
