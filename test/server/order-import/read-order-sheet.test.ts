import { formatAddress } from '@huoyuan/domain/postal-address';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { listProduct } from '../../actors/listing';
import { listDress, listTeapot } from '../../actors/order-import';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();
let reseller, dress, teapot;

beforeAll(async () => {
  const merchant = await world.newMerchant();
  reseller = await world.newReseller();
  [dress, teapot] = [await listDress(merchant), await listTeapot(merchant)];
  const lines = [dress, teapot].map(({ skus }) => ({ skuId: skus[0].id, qty: 1 }));
  await reseller.call('addCartLines', { lines });
});

const HEADER = '收件人,电话,收货地址,商品,规格,数量,备注';
const LI = '李明,13800001234,浙江省杭州市西湖区文三路1号';
const LI_READ = '李明 13800001234 浙江省 杭州市 西湖区 文三路1号';

const csv = (...lines) => ({ base64: Buffer.from(lines.join('\n')).toString('base64') });
const xlsx = async (rows) => ({
  base64: (await writeXlsxFile(rows).toBuffer()).toString('base64'),
});

function goodsOf({ items }) {
  return items.map(({ productId, skuId, qty }) => {
    const product = [dress, teapot].find(({ id }) => id === productId);
    const sku = product?.skus.find(({ id }) => id === skuId);
    return [product?.itemCode ?? '?', sku?.variant ?? '?', qty ?? '?'].join('|');
  });
}

function inWords(order) {
  const { fields } = order.recipient;
  const who = `${fields.name} ${fields.phone} ${formatAddress(fields)}`;
  return [who, ...goodsOf(order), order.note];
}

const read = (source, productId?) => reseller.call('readOrderSheet', { source, productId });

test.each([
  ['the usual headers', [HEADER, `${LI},A101,红色 M,2,周末送`]],
  [
    'regions apart, under a title',
    [
      '1月8日团购订单',
      '',
      '收货人姓名;收件人手机号码;省;市;区;详细地址;商品名称;规格名称;数量;团员备注',
      ' 李明;+86 138-0000-1234;浙江;杭州;西湖;文三路1号;法式碎花连衣裙;红/M;2件;周末送',
    ],
  ],
  [
    'a whole address under 详细地址, and colour and size apart',
    ['收货人,联系方式,详细地址,货号,颜色,尺码,数量,备注', `${LI},a101,红色,m,2.0,周末送`],
  ],
  [
    "the sender's columns too, and a code of her own beside the title",
    [
      '姓名,电话,收件人姓名,收货人电话,完整地址,商品编码,物品名,规格,数量,备注',
      `小美,13900000000,${LI},X-9,碎花连衣裙,颜色:红色 尺码:M,2,周末送`,
    ],
  ],
  [
    'a rule under the header, and a whole phone written as a power',
    [HEADER, '-,-,-,-,-,-,-', '李明,1.3800001234E10,杭州西湖区文三路1号,A101,红色M,2,周末送'],
  ],
  [
    'the whole message in one cell',
    ['收件信息,货号,规格,数量,备注', '杭州西湖区文三路1号 李明 13800001234,A101,红色M,两件,周末送'],
  ],
])('reads the same order from a sheet with %s', async (_, lines) => {
  const { orders } = await read(csv(...lines));
  expect(orders.map(inWords)).toEqual([[LI_READ, 'A101|红色 / M|2', '周末送']]);
});

test.each(['zh', 'en'])(
  'reads back the %s template, with a phone as a number',
  async (language) => {
    const template = await reseller.call('getOrderTemplate', { language });
    const [header] = await readSheet(Buffer.from(template.base64, 'base64'));
    const row = ['李明', 13800001234, '浙江省杭州市西湖区文三路1号', '陶瓷茶壶', null, 3, '=1+1'];
    const { orders } = await read(await xlsx([header, row]));
    expect(orders.map(inWords)).toEqual([[LI_READ, 'D7||3', '=1+1']]);
  },
);

test('passes on a variant that is asked of a product of one kind', async () => {
  const { orders } = await read(csv(HEADER, `${LI},D7,青花,"1,200",轻放`));
  expect(orders.map(inWords)).toEqual([[LI_READ, 'D7||1200', '青花 轻放']]);
});

describe('never guesses', () => {
  test.each([
    ['A101,红色,1', 'A101|?|1'],
    ['A101,绿色 M,1', 'A101|?|1'],
    ['牛仔裤,红色 M,1', '?|?|1'],
    ['A101,红色 M,1.5', 'A101|红色 / M|?'],
    ['A101,红色 M,#N/A', 'A101|红色 / M|?'],
    ['A101,红色 M,0', 'A101|红色 / M|?'],
    ['A101,红色 M,-2', 'A101|红色 / M|?'],
  ])('the goods of %s', async (cells, goods) => {
    const { orders } = await read(csv(HEADER, `${LI},${cells},`));
    expect(orders.map(goodsOf)).toEqual([[goods]]);
  });

  test('that a row which names another product is for the chosen one', async () => {
    const { orders } = await read(csv(HEADER, `${LI},,,1,`, `${LI},A101,,1,`), teapot.id);
    expect(orders.flatMap(goodsOf)).toEqual(['D7||1', '?|?|1']);
  });

  test('a phone that the spreadsheet has rounded', async () => {
    const { orders } = await read(csv(HEADER, '李明,1.38E+10,杭州市西湖区文三路1号,D7,,1,'));
    expect(orders[0].recipient).toMatchObject({
      fields: { name: '李明', phone: '1.38E+10', detail: '文三路1号' },
    });
  });

  test('whose a row without a recipient is, and shows a total as unread', async () => {
    const { orders, unread } = await read(
      csv(HEADER, `${LI},D7,,1,`, ',,,A101,蓝色 S,1,', '合计,13800001234,,,,2,'),
    );
    expect(orders).toMatchObject([
      { sheet: { line: 2, above: null } },
      { sheet: { line: 3, above: { name: '李明' } }, recipient: { fields: { name: '' } } },
    ]);
    expect(unread).toBe('合计 13800001234 2');
  });
});

test('reads 5,000 rows, and refuses one more', async () => {
  const rows = Array(5000).fill(`${LI},A101,红色 M,2,`);
  const { orders } = await read(csv(HEADER, ...rows));
  expect(orders).toHaveLength(5000);
  expect(inWords(orders.at(-1))).toEqual([LI_READ, 'A101|红色 / M|2', '']);
  const source = csv(HEADER, ...rows, rows[0]);
  expect(await reseller.outcome('readOrderSheet', { source })).toBe('sheetTooLong');
});

test.each([
  ['收货地址', ['收件人,电话', '李明,13800001234']],
  ['收件人手机', ['收件人,号,地址', LI]],
])('names the missing column %s', async (header, lines) => {
  expect(await reseller.attempt('readOrderSheet', { source: csv(...lines) })).toMatchObject({
    problem: { code: 'sheetLacksColumns', details: { columns: [{ header }] } },
  });
});

const WHO = '收件人,手机,收货地址';

test('asks when the title is of other goods than the code, also from a product', async () => {
  const source = csv(`${WHO},货号,商品名称,规格`, `${LI},D7,法式碎花连衣裙,红色 M`);
  for (const productId of [undefined, teapot.id]) {
    expect((await read(source, productId)).orders).toMatchObject([
      { items: [{ productId: null, candidates: [teapot.id, dress.id] }], note: '' },
    ]);
  }
});

describe('other headers', () => {
  test.each(['下单数量', '购买件数', '份数'])('%s is the quantity', async (header) => {
    const { orders } = await read(csv(`${WHO},货号,${header}`, `${LI},D7,3`));
    expect(orders.flatMap(goodsOf)).toEqual(['D7||3']);
  });

  test('商品标题 is not taken for the chosen product', async () => {
    const { orders } = await read(csv(`${WHO},商品标题`, `${LI},保温杯`), teapot.id);
    expect(orders.flatMap(goodsOf)).toEqual(['?|?|1']);
  });

  test.each([
    ['quantity', 'Amount', '3', 'D7||3'],
    ['quantity', '要几个', '两个', 'D7||2'],
    ['quantity', '宝贝总数量', '3', 'D7||3'],
    ['product', '特价商品', '碎花连衣裙', '?|?|1'],
    ['quantity', '产品数量', '3件', 'D7||3'],
    ['quantity', '', '3', 'D7||3'],
    ['product', '团购商品', '蜂蜜', '?|?|1'],
    ['product', '买了啥', '碎花连衣裙', '?|?|1'],
  ])('asks whether the %s is under %j', async (name, header, cell, goods) => {
    const input = { source: csv(`${WHO},${header}`, `${LI},${cell}`), productId: teapot.id };
    const columns = [{ name, candidates: [{ place: 3, header, samples: [cell] }] }];
    expect(await reseller.attempt('readOrderSheet', input)).toMatchObject({
      problem: { code: 'sheetLacksColumns', details: { columns } },
    });
    const answer = async (place) => {
      const reply = await reseller.call('readOrderSheet', { ...input, columns: { [name]: place } });
      return reply.orders.flatMap(goodsOf);
    };
    expect([await answer(3), await answer(null)]).toEqual([[goods], ['D7||1']]);
  });

  test('asks nothing about columns that are plainly something else', async () => {
    const header = `序号,${WHO},跟团号,商品单价,实付,邮编,微信昵称,下单时间`;
    const { orders } = await read(csv(header, `1,${LI},12,59,59,310000,小鱼,1月8日`), teapot.id);
    expect(orders.map(inWords)).toEqual([[LI_READ, 'D7||1', '']]);
  });

  test("reads a column that is headed by a product's option", async () => {
    const skus = ['白色', '黑色'].map((colour) => ({ attrs: { 颜色: colour, 容量: '350ml' } }));
    const cup = await listProduct(await world.newMerchant(), { title: '保温杯', skus });
    const source = csv(`${WHO},颜色,容量`, `${LI},白色,350ml`, `${LI},白色,500ml`);
    const { orders } = await read(source, cup.id);
    expect(orders.map(({ items }) => items[0].skuId)).toEqual([cup.skus[0].id, null]);
  });

  test("leaves alone a weight, which may be the parcel's", async () => {
    const skus = ['5kg', '10kg'].map((weight) => ({ attrs: { 重量: weight } }));
    const rice = await listProduct(await world.newMerchant(), { title: '五常大米', skus });
    const { orders } = await read(csv(`${WHO},规格,数量,重量`, `${LI},5kg,2,10kg`), rice.id);
    expect(orders).toMatchObject([{ items: [{ skuId: rice.skus[0].id, qty: 2 }] }]);
  });

  test("offers a seller's remarks to her, and keeps them out of the note", async () => {
    const { orders } = await read(csv(`${WHO},货号,卖家备注,团长备注`, `${LI},D7,赚20,周末送`));
    expect(orders).toMatchObject([{ note: '', recipient: { leftover: '赚20 周末送' } }]);
  });
});

describe("an order's status", () => {
  const statusesOf = async (...lines) =>
    (await read(csv(...lines))).orders.map(({ sheet }) => sheet.status);
  const readStatus = (header, cell) => statusesOf(`${WHO},货号,${header}`, `${LI},D7,${cell}`);

  test.each([
    ['订单状态', '已退款'],
    ['订单状态', '已取消'],
    ['订单状态', '交易关闭'],
    ['订单状态', '等待买家付款'],
    ['支付状态', '未支付'],
    ['售后状态', '退款中'],
    ['是否付款', '否'],
    ['退款数量', '2'],
    ['Status', 'Unpaid'],
    ['订单状态', '未发货，退款中'],
    ['订单状态', '交易关闭（全额退款）'],
    ['订单状态', '已发货'],
    ['退款状态', '已完成'],
    ['退款金额', '59.00'],
    ['收款情况', '未收款'],
    ['结果', '已退款'],
  ])('%s %s is put to her', async (header, cell) => {
    expect(await readStatus(header, cell)).toEqual([`${header} ${cell}`]);
  });

  test.each([
    ['订单状态', '买家已付款，等待卖家发货'],
    ['发货状态', '未发货'],
    ['退款状态', '没有申请退款'],
    ['退款状态', '退款关闭'],
    ['售后状态', '无售后或售后取消'],
    ['是否取消', '未取消'],
    ['退款数量', '0'],
    ['退款金额', ''],
    ['订单状态', '已支付（未退款）'],
    ['售后', '七天无理由退货'],
    ['是否货到付款', '否'],
    ['可退款数量', '2'],
  ])('%s %s lets it through', async (header, cell) => {
    expect(await readStatus(header, cell)).toEqual([undefined]);
  });

  test('holds for the rows under its merged cell', async () => {
    expect(
      await statusesOf(`${WHO},货号,状态`, `${LI},A101,已退款`, ',,,A101,', `${LI},D7,`),
    ).toEqual(['状态 已退款', '状态 已退款', undefined]);
  });
});
