import { expect, test } from 'vitest';
import {
  deliver,
  fillExport,
  importTracking,
  newTrackingNo,
  shopWithOrders,
} from '../../actors/shipping';
import { levelsOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';
import { noticesOf, ordersWithIds } from './records';

const world = worldForFile();

const outcomesOf = (rows) => rows.map(({ outcome }) => outcome);
const numbersOf = async ({ merchant, orderIds }) =>
  (await ordersWithIds(merchant, orderIds)).map(({ number }) => number);

test('a filled export ships every order, and importing it again changes nothing', async () => {
  const { merchant, reseller, skuId, orderIds } = await shopWithOrders(world, 4);
  const { file } = await merchant.call('exportOrders', {});
  // The last three are numeric cells: 14 and 15 digits are intact, 19 are not.
  const numbers = ['YT7512345678901', 78123456789012, 433123456789012, 7.51234567890123e18];
  const source = { base64: (await fillExport(file, (row) => numbers[row])).toString('base64') };

  expect(outcomesOf(await importTracking(merchant, { source }))).toEqual([
    'ships',
    'ships',
    'ships',
    'destroyedNumber',
  ]);
  const orders = await ordersWithIds(merchant, orderIds);
  expect(orders).toMatchObject([
    { state: 'shipped', carrier: 'yuantong', trackingNo: 'YT7512345678901' },
    { state: 'shipped', carrier: 'zhongtong', trackingNo: '78123456789012' },
    { state: 'shipped', carrier: 'yunda', trackingNo: '433123456789012' },
    { state: 'accepted', trackingNo: null },
  ]);

  expect(outcomesOf(await importTracking(merchant, { source }))).toEqual([
    'unchanged',
    'unchanged',
    'unchanged',
    'destroyedNumber',
  ]);
  expect(await ordersWithIds(merchant, orderIds)).toEqual(orders);
  expect(await levelsOf(world, skuId)).toEqual({ stock: 100, reserved: 1 });
  expect(await noticesOf(world, reseller, 'order_shipped')).toEqual([3]);
});

test('in a GBK file, good rows ship and each bad one is named with its cause', async () => {
  const [shop, otherShop] = await Promise.all([
    shopWithOrders(world, 10),
    shopWithOrders(world, 1),
  ]);
  const { merchant, orderIds } = shop;
  const [order, [foreign]] = await Promise.all([numbersOf(shop), numbersOf(otherShop)]);
  await merchant.call('cancelMerchantOrder', { orderId: orderIds[8] });
  await deliver(merchant, orderIds[9]);

  const expected = [
    [`${order[0].toLowerCase()},EMS,E201812548541251`, { outcome: 'ships', carrier: 'ems' }],
    [`${order[1]},Best,557012345678`, { outcome: 'ships', carrier: 'other' }],
    [`${order[2]},,4.33123E+14`, { outcome: 'destroyedNumber' }],
    [`${order[3]},,`, { outcome: 'noNumber' }],
    [`${order[4]},,pending`, { outcome: 'invalidNumber' }],
    [`${order[5]},,YT000001`, { outcome: 'sharedNumber' }],
    [`${order[6]},,YT000001`, { outcome: 'sharedNumber' }],
    [`${order[7]},,YT000002`, { outcome: 'conflictingNumbers' }],
    [`${order[7]},,YT000003`, { outcome: 'conflictingNumbers' }],
    [`${order[8]},,YT000004`, { outcome: 'cancelled' }],
    [`${order[9]},,YT000005`, { outcome: 'delivered' }],
    [
      `${foreign},,YT000006`,
      { outcome: 'unknownOrder', orderId: null, recipientName: '', line: 13 },
    ],
  ];
  // 订单号,物流公司,物流单号
  const header = Buffer.from('b6a9b5a5bac52cceefc1f7b9abcbbe2cceefc1f7b5a5bac5', 'hex');
  const body = Buffer.from(expected.map(([row]) => `\r\n${row}`).join('') + '\r\nTotal: 12,,');
  const source = { base64: Buffer.concat([header, body]).toString('base64') };

  expect(await importTracking(merchant, { source })).toMatchObject(expected.map(([, row]) => row));
  expect((await merchant.call('listMerchantOrders', { stage: 'shipped' })).items).toHaveLength(2);
});

test('a sheet without a tracking column is refused by name', async () => {
  const merchant = await world.newMerchant();
  const { problem } = await merchant.attempt('previewShipments', {
    source: { pasted: '订单号\n A2024000123' },
  });
  expect(problem).toMatchObject({
    code: 'sheetLacksColumns',
    details: { columns: [{ header: '快递单号' }] },
  });
});

async function readPaste(...lines: string[]) {
  const merchant = await world.newMerchant();
  const pasted = lines
    .map((line, row) => line.replace('ORDER', `H270109ABCDEFGH${row}`))
    .join('\n');
  const { rows } = await merchant.call('previewShipments', { source: { pasted } });
  expect(rows.map(({ orderNumber }) => orderNumber.at(-1))).toEqual(Object.keys(lines));
  return rows.map(({ carrier, trackingNo }) => trackingNo && `${carrier} ${trackingNo}`);
}

test('typed rows need not all name a carrier, nor in the same place', async () => {
  const read = ['yuantong YT7512345678901', 'ems 78123456789013', 'ems 78123456789014'];
  expect(
    await readPaste(
      'ORDER YT7512345678901 ',
      'ORDER EMS 78123456789013',
      'EMS 78123456789014 ORDER',
    ),
  ).toEqual(read);
  expect(
    await readPaste(
      'ORDER，张三，YT7512345678901',
      'ORDER，李四，EMS，78123456789013',
      'ORDER，王五，78123456789014，EMS',
    ),
  ).toEqual(read);
  expect(
    await readPaste('ORDER YT7512345678901 2027-01-09', 'ORDER EMS 78123456789013 2027-01-09'),
  ).toEqual(read.slice(0, 2));
});

test("a remark that names a carrier is not taken for the row's own", async () => {
  const read = await readPaste(
    'ORDER 急件 中通 78123456789013',
    'ORDER 不要发顺丰 安能物流 30012345678901',
  );
  expect(read[1]).toBe('other 30012345678901');
});

test("a row without its number does not borrow another column's", async () => {
  expect(
    await readPaste(
      'ORDER\t急件\tYT7512345678901',
      'ORDER\tSKU202701090001\t',
      'ORDER\tSKU202701090002',
      'ORDER\t0571-88886666\t缺货',
      'ORDER\t急件\t2027-01-09',
    ),
  ).toEqual(['yuantong YT7512345678901', '', '', 'other 缺货', '']);
});

test('a mistyped first row is listed, and not passed over as a title', async () => {
  expect(await readPaste('H2700 YT751', 'ORDER YT7512345678901')).toHaveLength(2);
});

test('columns pasted the wrong way round are corrected only when asked', async () => {
  const shop = await shopWithOrders(world, 2);
  const { merchant, orderIds } = shop;
  const order = await numbersOf(shop);
  const right = [newTrackingNo(), newTrackingNo()];
  const paste = (numbers) => ({
    pasted: order.map((number, row) => `${numbers[row]}\t圆通\t${number}`).join('\n'),
  });
  const stored = async () =>
    (await ordersWithIds(merchant, orderIds)).map(({ trackingNo }) => trackingNo);

  await importTracking(merchant, { source: paste(right.toReversed()) });
  await importTracking(merchant, { source: paste(right) });
  expect(await stored()).toEqual(right.toReversed());

  expect(await merchant.call('previewShipments', { source: paste(right) })).toMatchObject({
    replaceable: 2,
  });
  await importTracking(merchant, { source: paste(right), replacing: true });
  expect(await stored()).toEqual(right);
});

test('an order cancelled after the preview is skipped, and the rest ship', async () => {
  const { merchant, orderIds } = await shopWithOrders(world, 2);
  const shipments = orderIds.map((orderId) => ({
    orderId,
    carrier: 'yuantong',
    trackingNo: newTrackingNo(),
  }));
  await merchant.call('cancelMerchantOrder', { orderId: orderIds[0] });

  expect(await merchant.call('shipOrders', { shipments })).toEqual({
    shipped: 1,
    replaced: 0,
    skipped: [{ orderId: orderIds[0], outcome: 'cancelled' }],
  });
});
