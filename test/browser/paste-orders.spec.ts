import { expect, type Page } from '@playwright/test';
import { buy } from '../../dev/server/shopping';
import { addRecipient } from '../actors/addresses';
import { cartInWords, listDress, listTeapot } from '../actors/order-import';
import { test } from './support/fixtures';
import { expectAccessible, shot } from './support/inspect';
import { field, openTab, tap } from './support/steps';

const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function pasteForTheDress(page: Page) {
  await page.getByText('法式碎花连衣裙').first().click();
  await tap(page, /^Paste orders/);
}

async function importSheet(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^Import a spreadsheet/);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('one paste of 50 clean orders is Paid in five taps', async ({ open, world }) => {
  const [merchant, reseller] = await Promise.all([world.newMerchant(), world.newReseller()]);
  await listDress(merchant);
  const places = ['杭州西湖区文三路', '广东深圳南山区科苑路', '成都市武侯区科华路'];
  const goods = ['红色M 2件', '蓝 S x1', '红L', '蓝色 M 两件', '红色S 1件 周末送'];
  const chat = Array.from({ length: 50 }, (_, n) => {
    const name = '李王张刘陈杨赵黄周吴'[n % 10] + '明芳伟静磊'[Math.floor(n / 10)];
    return `${n + 1}. ${name} ${13_900_001_000 + n} ${places[n % 3]}${n + 1}号 ${goods[n % 5]}`;
  }).join('\n');

  const page = await open(reseller);
  await page.getByText('法式碎花连衣裙').first().click();
  await page.evaluate((text) => navigator.clipboard.writeText(text), chat);
  for (const label of [/^Paste orders/, 'Recognise', 'Add 50 to cart', 'Checkout', 'Confirm']) {
    await tap(page, label);
  }

  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await expect(page.getByText(/¥4,?130/).first()).toBeVisible();
  expect((await merchant.call('getShippingSummary', {})).toShip).toBe(50);
});

const CHAT = `#接龙 今晚截单
1. 李明 13800001234 杭州西湖区文三路1号 红色M 2件
2. 王芳 13700008810 东莞塘厦镇花园街6号 蓝 S x1 周末送
3. 陈静 13900005521 朝阳区建设街18号2-401 红色L
4. 赵磊 18600004172 成都武侯区科华路88号 蓝色 165 两件 放门卫
5. 孙悦 上海浦东新区张杨路500弄12号 半身裙 红色S`;

test('she settles the doubtful orders of a chat, and the unfinished one stays', async ({
  open,
  world,
}) => {
  const reseller = await world.newReseller();
  const merchant = await world.newMerchant();
  const [dress] = await Promise.all([listDress(merchant), listTeapot(merchant)]);
  const regular = await addRecipient(reseller, { phone: '13800001234' });
  await buy(reseller, [{ skuId: dress.skus[1].id, qty: 2, addressId: regular.id }]);
  const page = await open(reseller);
  await pasteForTheDress(page);
  await field(page, 'Customers’ messages').waitFor();
  await shot(page, 'paste-empty');
  await field(page, 'Customers’ messages').fill(CHAT);
  await tap(page, 'Recognise');

  await expect(page.getByText('5 orders found · 4 need a look')).toBeVisible();
  await expect(page.getByText('Not used: #接龙 今晚截单')).toBeVisible();
  await expect(card(page, '李明')).toContainText('Already ordered for this phone on');
  await shot(page, 'paste-review');
  await expectAccessible(page);
  await tap(card(page, '李明'), 'Order again');
  await tap(card(page, '陈静'), '北京市');
  await tap(card(page, '赵磊'), '蓝色 / M');

  await tap(card(page, '陈静'), '× 1');
  await tap(page, 'Add another variant');
  for (const name of ['蓝色', 'S']) {
    await page.getByRole('radio', { name, exact: true }).last().click();
  }
  await shot(page, 'paste-goods');
  await tap(page, 'Done');

  // Editing one message keeps her answers about the others.
  await tap(page, 'Edit text');
  const box = field(page, 'Customers’ messages');
  await box.fill((await box.inputValue()).replace('x1', 'x3'));
  await tap(page, 'Recognise');
  await page.getByRole('checkbox', { name: 'Save to Address Book' }).click();
  await shot(page, 'paste-settled');
  await tap(page, 'Add 4 to cart');
  await expect(page.getByText('Added 4 orders to the cart')).toBeVisible();
  expect(await cartInWords(reseller)).toEqual([
    '李明 红色 / M ×2',
    '陈静 红色 / L ×1',
    '陈静 蓝色 / S ×1',
    '赵磊 蓝色 / M ×2 放门卫',
    '王芳 蓝色 / S ×3 周末送',
  ]);
  expect((await reseller.call('listAddresses', {})).items).toHaveLength(4);

  await page.reload();
  await test.step('another product opens on the paste box, and is no heading for what waits', async () => {
    await page.getByText('景德镇陶瓷茶壶').first().click();
    await tap(page, /^Paste orders/);
    await box.fill('周婷 13600006053');
    await shot(page, 'paste-waiting');
    await tap(page, 'Review');
    await expect(card(page, '孙悦')).toBeVisible();
    await expect(page.getByText('Any of your goods')).toBeVisible();
    await tap(page, 'Edit text');
    await expect(box).toHaveValue(/孙悦[^周]*$/);
    await tap(page, 'Cancel');
    await tap(page, 'Paste more');
    await expect(box).toHaveValue('周婷 13600006053');
  });

  await page.reload();
  await openTab(page, 'Cart');
  await expect(page.getByText('1 pasted order waiting')).toBeVisible();
  await shot(page, 'cart-waiting');
  await tap(page, 'Review');
  await expect(page.getByText('1 order found · 1 needs a look')).toBeVisible();
  await tap(card(page, '孙悦'), 'Fill in…');
  await shot(page, 'paste-recipient');
  await expect(field(page, 'Phone')).toBeFocused();
  await page.keyboard.type('15000007731');
  await tap(page, 'Done');
  // She asked for a skirt, so the dress is only offered.
  await tap(card(page, '孙悦'), 'A101 法式碎花连衣裙');
  await tap(page, 'Add 1 to cart');
  await expect.poll(() => cartInWords(reseller)).toContain('孙悦 红色 / S ×1');
  await expect(page.getByRole('button', { name: 'Checkout', exact: true })).toBeVisible();
  await expect(page.getByText(/pasted orders? waiting/)).toHaveCount(0);

  await test.step('a product that she does not have is found once, for all who name it', async () => {
    await tap(page, 'Paste orders');
    await field(page, 'Customers’ messages').fill(
      '周婷 13600006053 上海浦东新区张杨路500号 茶壶 2个\n邓琳 13600028339 太原小店区长风街113号 茶壶 生日礼物别放价格单',
    );
    await tap(page, 'Recognise');
    await tap(card(page, '周婷'), 'Other…');
    await field(page, 'Search all goods').fill('茶壶');
    await tap(page.getByRole('dialog'), /景德镇陶瓷茶壶/);
    await tap(page, 'Add to note: 生日礼物别放价格单');
    await tap(page, 'Add 2 to cart');
    await expect
      .poll(async () => (await cartInWords(reseller)).slice(-2))
      .toEqual(['周婷 景德镇陶瓷茶壶 ×2', '邓琳 景德镇陶瓷茶壶 ×1 生日礼物别放价格单']);
  });

  await test.step('a message that is mended from another product is no order for that one', async () => {
    await page.reload();
    await pasteForTheDress(page);
    await box.fill('何静 1380000123 杭州西湖区文三路9号 红色M 2件');
    await tap(page, 'Recognise');
    await tap(page, 'Back');
    await tap(page, 'Back');
    await page.getByText('景德镇陶瓷茶壶').first().click();
    for (const label of [/^Paste orders/, 'Review', 'Edit text']) await tap(page, label);
    await box.fill('何静 13800001239 杭州西湖区文三路9号 红色M 2件');
    await tap(page, 'Recognise');
    await tap(card(page, '何静'), 'A101 法式碎花连衣裙');
    await tap(page, 'Add 1 to cart');
    await expect.poll(() => cartInWords(reseller)).toContain('何静 红色 / M ×2');
  });
});

test('she imports 5,000 rows, and one answer settles all that ask the same', async ({
  open,
  world,
}) => {
  const reseller = await world.newReseller();
  await listDress(await world.newMerchant());
  const page = await open(reseller);
  await pasteForTheDress(page);

  await importSheet(page, 'old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByText(/old \.xls file.*Save it as \.xlsx/)).toBeVisible();

  const rows = Array.from({ length: 5000 }, (_, n) =>
    [
      `顾客${n}号`,
      13_900_000_000 + n,
      '杭州市西湖区文三路1号',
      n % 100 ? '红色 M' : '大红 中码',
    ].join(),
  );
  await importSheet(page, 'orders.csv', Buffer.from(['收件人,电话,地址,规格', ...rows].join('\n')));
  await expect(page.getByText('5000 orders found · 50 need a look')).toBeVisible();
  await shot(page, 'paste-sheet');
  await tap(card(page, '顾客0号'), '红色 / M');
  await expect(page.getByText('49 more rows with the same words')).toBeVisible();
  await tap(page, 'Apply to all');
  await tap(page, 'Add 5000 to cart');
  await expect(page.getByRole('tab', { name: /^Cart/, selected: true })).toBeVisible();
  expect((await reseller.call('getCart', {})).lines).toHaveLength(5000);
});

test('she says once which columns hold the goods and the quantity', async ({ open, world }) => {
  const [merchant, reseller] = await Promise.all([world.newMerchant(), world.newReseller()]);
  await listDress(merchant);
  const header = '收件人,手机,收货地址,买了啥,规格,要几件,订单状态,卖家备注';
  const paid = '李明,13800001234,杭州市西湖区文三路1号,碎花连衣裙,红色M,3,已支付,老客少收5元';
  const refunded = '王芳,13700008810,杭州市西湖区文三路2号,碎花连衣裙,红色S,2,已退款,';
  const unpaid = '陈静,13900005521,杭州市西湖区文三路3号,碎花连衣裙,红色L,1,未付款,';
  const page = await open(reseller);
  await pasteForTheDress(page);

  await importSheet(page, 'b.csv', Buffer.from([header, paid, refunded, unpaid].join('\n')));
  await tap(page, /^买了啥/);
  await expect(page.getByText('Which column is the quantity?')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^要几件/);
  await expect(card(page, '王芳')).toContainText('The spreadsheet says: 订单状态 已退款');
  await expect(page.getByText(/^2 orders look refunded/)).toBeVisible();
  await tap(card(page, '陈静'), 'Order anyway');
  await expect(page.getByText('Add to note: 老客少收5元')).toBeVisible();
  await tap(page, 'Add 2 to cart');
  await expect.poll(() => cartInWords(reseller)).toEqual(['陈静 红色 / L ×1', '李明 红色 / M ×3']);
});
