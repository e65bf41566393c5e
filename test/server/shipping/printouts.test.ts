import { transact } from '@huoyuan/server/kernel/work';
import { sql } from 'kysely';
import { beforeAll, expect, test, vi } from 'vitest';
import { buy } from '../../../dev/server/shopping';
import { addRecipient } from '../../actors/addresses';
import { listProduct, RETURN_ADDRESS } from '../../actors/listing';
import { openExport, shopWithOrders } from '../../actors/shipping';
import { somebodyWaitsForALock } from '../../support/locks';
import { readPdf } from '../../support/read-pdf';
import { worldForFile } from '../../support/world-for-file';
import { ordersWithIds } from './records';

const SHOP = '小满女装';
const SECRETS = new RegExp(`${SHOP}|${RETURN_ADDRESS.phone}|XM-77|61\\.?07`);
const TRACKING_NO = 'YT7512345678901';

let unheardReplies = 0;
const world = worldForFile({
  extend(app) {
    app.addHook('onSend', async (_request, reply) => {
      if (reply.raw.destroyed) unheardReplies++;
    });
  },
});
let merchant, batch, number;

beforeAll(async () => {
  merchant = await world.newMerchant(SHOP);
  const reseller = await world.newReseller();
  await reseller.call('updateAccount', { senderName: '小美优选', senderPhone: '13500005521' });
  const product = await listProduct(merchant, { price: 6107, itemCode: 'XM-77' });
  const recipient = await addRecipient(reseller, {
    name: '=1+1',
    phone: '18412345678',
    phoneExtension: '0421',
    detail: '文三路1号 䶮玥苑',
  });
  const planted = `${SHOP} ${RETURN_ADDRESS.phone}`;
  const { orderIds } = await buy(reseller, [
    { skuId: product.skus[0].id, qty: 2, addressId: recipient.id, note: planted },
  ]);
  await merchant.call('addTracking', {
    orderId: orderIds[0],
    trackingNo: TRACKING_NO,
    location: planted,
    text: planted,
  });
  batch = { orderIds };
  [{ number }] = await ordersWithIds(merchant, orderIds);
});

test('the export has the whole phone, the reseller as sender, and nothing of the shop', async () => {
  const [header, row] = await openExport((await merchant.call('exportOrders', batch)).file);

  expect(Object.fromEntries(header.map((title, column) => [title, row[column]]))).toMatchObject({
    订单号: number,
    收件人: '=1+1',
    收件人手机: '18412345678-0421',
    完整地址: '浙江省 杭州市 西湖区 文三路1号 䶮玥苑',
    物品名: '法式碎花连衣裙 红色 / M ×2',
    数量: 2,
    寄件人: '小美优选',
    寄件人手机: '13500005521',
  });
  expect(row.join()).not.toMatch(SECRETS);
});

test("the label masks the phone, keeps a privacy number's extension, and has nothing of the shop", async () => {
  const { pages, size } = await readPdf((await merchant.call('printLabels', batch)).file);
  const printed = pages.join().replace(/\s/g, '');

  expect(size).toEqual([76, 130]);
  for (const words of [
    '圆通速递',
    TRACKING_NO,
    number,
    '184****5678转0421',
    '文三路1号䶮玥苑',
    '小美优选13500005521',
    '2×法式碎花连衣裙红色/M',
  ]) {
    expect(printed).toContain(words);
  }
  expect(printed).not.toContain('18412345678');
  expect(printed).not.toMatch(SECRETS);
});

test('printing accepts new orders, and leaves cancelled ones out', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 3);
  await merchant.call('cancelMerchantOrder', { orderId: orderIds[0] });

  const { pages } = await readPdf((await merchant.call('printLabels', { orderIds })).file);

  expect(pages.map((page) => page.match(/顾客\d/)[0])).toEqual(['顾客2', '顾客3']);
  expect((await ordersWithIds(merchant, orderIds)).map(({ state }) => state)).toEqual([
    'cancelled',
    'accepted',
    'accepted',
  ]);
  expect(await merchant.outcome('exportOrders', { orderIds: [orderIds[0]] })).toBe('nothingToShip');
});

test("a phone that hangs up before its file is ready is no error of the server's", async () => {
  const phone = new AbortController();
  await transact(world.services, async ({ db }) => {
    await sql`select from orders for update`.execute(db);
    const reply = fetch(`${world.url}/api/exportOrders`, {
      method: 'POST',
      headers: { authorization: `Bearer ${merchant.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(batch),
      signal: phone.signal,
    });
    await vi.waitUntil(() => somebodyWaitsForALock(world), { timeout: 30_000 });
    phone.abort();
    await expect(reply).rejects.toThrow('aborted');
  });

  await vi.waitUntil(() => unheardReplies > 0, { timeout: 30_000 });
  expect(await merchant.call('exportOrders', batch)).toMatchObject({ orderCount: 1 });
  expect(world.takeErrors()).toEqual([]);
});
