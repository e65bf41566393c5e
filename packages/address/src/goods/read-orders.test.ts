import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indexProducts } from './product-index';
import { readGoodsCells } from './read-goods-cells';
import { readOrders } from './read-orders';

function product(id, title, itemCode, attrs) {
  const [[firstKey, firsts], [secondKey, seconds]] = Object.entries(attrs);
  const skus = firsts.flatMap((first) =>
    seconds.map((second) => ({
      id: first + second,
      attrs: { [firstKey]: first, [secondKey]: second },
    })),
  );
  return { id, title, itemCode, skus };
}

const dress = product('dress', '法式碎花连衣裙 夏季新款', 'A102', {
  颜色: ['红色', '雾霾蓝'],
  尺码: ['S', 'M', 'L', 'XXL'],
});
const shoes = product('shoes', '真皮小白鞋', '8821', {
  颜色: ['黑色', '米白'],
  尺码: ['37', '38'],
});
const nuts = product('nuts', '每日坚果礼盒', null, {
  口味: ['原味', '焦糖味'],
  规格: ['500g', '1kg'],
});
const chosen = indexProducts([dress]);
const several = indexProducts([dress, shoes, nuts]);

const REST = '13800001234 杭州市西湖区文三路100号3栋201室';
const ZHANG = { name: '张三', detail: '文三路100号3栋201室', missing: [] };

const summary = (items) =>
  items.map(({ skuId, quantity }) => `${skuId ?? '?'}×${quantity ?? '?'}`).join(' ');

function only(paste, index = chosen) {
  const { orders } = readOrders(paste, index);
  expect(orders).toHaveLength(1);
  return orders[0];
}

test.each([
  ['2条连衣裙红色M 小白鞋黑色37', '红色M×2 黑色37×1'],
  ['2条连衣裙红色M 雾霾蓝L', '红色M×? 雾霾蓝L×?'],
  ['两件 连衣裙红色M 小白鞋黑色37', '红色M×? 黑色37×?'],
])('the count that opens %s is not taken for a total', (goods, items) => {
  expect(summary(only(`张三 ${REST} ${goods}`, several).items)).toBe(items);
});

test.each([
  ['连衣裙红色M\n再帮我加两双小白鞋黑色37', '红色M×1 黑色37×2'],
  ['连衣裙红色M 两双小白鞋黑色37 一盒坚果礼盒原味1kg', '红色M×1 黑色37×2 原味1kg×1'],
  ['连衣裙红色M两双小白鞋黑色37', '红色M×? 黑色37×?'],
  ['连衣裙红色M 两件小白鞋黑色37 一双', '红色M×2 黑色37×1'],
  ['连衣裙红色M\n两件\n还要小白鞋黑色37', '红色M×2 黑色37×1'],
  ['鞋子要两双，米白37，黑色38', '米白37×1 黑色38×1'],
  ['鞋子要三双，米白37，黑色38', '米白37×? 黑色38×?'],
  ['鞋子两双米白37 一双黑色38', '米白37×2 黑色38×1'],
])('a count may be for what follows it: %j orders %s', (goods, items) => {
  expect(summary(only(`张三 ${REST} ${goods}`, several).items)).toBe(items);
});

test('a count may run on from the digits of a size, but not from those of a street', () => {
  const { items } = only(`小白鞋黑色37两双 连衣裙红色M一件\n张三 ${REST}`, several);
  expect(summary(items)).toBe('黑色37×2 红色M×1');
  const { recipient } = only('张三 13800001234 北京市东城区安定路12二条 红色M');
  expect(recipient.detail).toBe('安定路12二条');
});

test('doubt about a variant loses no other product', () => {
  const { items } = only(`张三 ${REST} 小白鞋黑色37 1双\n连衣裙1件 红色好看吗`, several);
  expect(items.map(({ productId }) => productId)).toEqual(['shoes', 'dress']);
});

test.each(['37太小了 换38的', '换38', '37太小了'])('a later %s asks for the variant', (change) => {
  const { items } = only(`张三 ${REST} 小白鞋黑色37 1双\n${change}`, several);
  expect(items).toMatchObject([{ productId: 'shoes', skuId: null }]);
});

test.each(['蜂蜜 2瓶', '茶叶 2罐'])('the count of %s is not given to the dress', (other) => {
  const order = only(`张三 ${REST} 连衣裙 红色M ${other}`);
  expect(summary(order.items)).toBe('红色M×?');
  expect(order.namesOtherGoods).toBe(true);
});

test('asking after a product and then ordering it names no other goods', () => {
  expect(only(`这个连衣裙还有吗\n那来条红色M的\n张三 ${REST}`).namesOtherGoods).toBe(false);
});

describe('for a chosen product', () => {
  test.each([
    [' 红色M 2件', '红色M×2', ''],
    [' 蓝 S x1 周末送', '雾霾蓝S×1', '周末送'],
    ['红M两件周末送', '红色M×2', '周末送'],
    [' 我要红色的M码 十二件', '红色M×12', ''],
    [' red 2xl 3pcs', '红色XXL×3', ''],
    ['\t红色\tM\t2', '红色M×2', ''],
    ['\n颜色：红色\n尺码：M\n数量：30', '红色M×30', ''],
    ['\n备注：红色L码2件，不要放价格单', '红色L×2', '不要放价格单'],
    [' 颜色要红的 码数M', '红色M×1', ''],
    [' 给我老婆带两件 红色M', '红色M×2', ''],
    [' 红色M 俩', '红色M×2', ''],
    [' 红色M 15号发', '红色M×1', '15号发'],
    [' 红色M 身高165 下午5点后送', '红色M×1', '身高165 下午5点后送'],
    [' 红色M 加绒', '红色M×1', '加绒'],
    [' 红色M 没有红色就发蓝色', '红色M×1', '没有红色就发蓝色'],
    [' 红色 M 2件 L 1件', '红色M×2 红色L×1', ''],
    [' 2件红色M 1件蓝色L', '红色M×2 雾霾蓝L×1', ''],
    [' 红色 蓝色 M 各两件', '红色M×2 雾霾蓝M×2', ''],
    ['\n那来条红色M的', '红色M×1', ''],
    [' 红色M\n两件先尝尝', '红色M×2', ''],
    [' 红色中码两条', '红色M×2', ''],
    [' 要两件 红M 蓝M', '红色M×1 雾霾蓝M×1', ''],
    [' 红色和蓝色各一件 都要M', '红色M×1 雾霾蓝M×1', ''],
    ['\n红色：M 2件\n蓝色：L 1件', '红色M×2 雾霾蓝L×1', ''],
    ['\n1.红色M 2件\n2.蓝色L 3件', '红色M×2 雾霾蓝L×3', ''],
    [' 红色M\n[语音] 5"', '红色M×1', ''],
    ['\n「小鱼：蓝色L还有吗」\n- - - - - - -\n我要红色M', '红色M×1', ''],
    [' 红M*2 蓝L*3 共5件', '红色M×2 雾霾蓝L×3', ''],
  ])('reads %j', (goods, items, note) => {
    const order = only(`张三 ${REST}${goods}`);
    expect(order).toMatchObject({ recipient: { ...ZHANG, leftover: '' }, note });
    expect(summary(order.items)).toBe(items);
  });

  test.each(['张三红色M2件 ', '红色M 2件 张三 ', '2件红色M张三'])(
    'takes the goods out of the name in %j',
    (start) => {
      const { recipient, items } = only(start + REST);
      expect(recipient).toMatchObject(ZHANG);
      expect(summary(items)).toBe('红色M×2');
    },
  );

  test.each([
    ['绿色M', ['红色M', '雾霾蓝M']],
    ['L码', ['红色L', '雾霾蓝L']],
    ['红色XL', ['红色S', '红色M', '红色L', '红色XXL']],
    ['红色M 算了要蓝色吧', ['红色M', '雾霾蓝S', '雾霾蓝M', '雾霾蓝L', '雾霾蓝XXL']],
    ['上次买的红色M小了，这次要L', ['红色M', '红色L']],
    ['红色M或者L', ['红色M', '红色L']],
    ['红色M 改成蓝色M', ['红色M', '雾霾蓝M']],
  ])('asks which variant %s is', (goods, skuCandidates) => {
    expect(only(`张三 ${REST} ${goods}`).items).toMatchObject([
      { productId: 'dress', skuId: null, skuCandidates },
    ]);
  });

  test.each([
    [' 红色M 蓝色L 2件', '红色M×? 雾霾蓝L×?'],
    [' 红M*2 蓝L*3 共6件', '红色M×? 雾霾蓝L×?'],
    [' 红色M 128', '红色M×?'],
    ['旁3栋2012件 红色M', '红色M×?'],
    [' 红色M 不要了', '红色M×?'],
    [' 红色M 两件都要M', '红色M×2 红色M×?'],
    [' 红色M 2-3件', '红色M×?'],
    [' 红色M 两三件', '红色M×?'],
    [' 红色M 2件\n算了先拿一件吧', '红色M×?'],
    [' 红色M 我和我妹一人一件', '红色M×?'],
    [' 红色M 1件\n+1', '红色M×?'],
    [' 红色M 买二送一', '红色M×?'],
    [' 红色M 帮我朋友也带一件', '红色M×?'],
    [' 红色M 1件 衣架4个', '红色M×? ?×?'],
  ])('asks how many %j is', (goods, items) => {
    expect(summary(only(`张三 ${REST}${goods}`).items)).toBe(items);
  });

  test.each(['东四十条', '红色大门旁', '花果园M区4栋', '万象城 L2'])(
    'leaves %s in the address',
    (detail) => {
      const { recipient, items } = only(`黄红 13800001234 北京市东城区${detail} 蓝色S`);
      expect(recipient).toMatchObject({ name: '黄红', detail });
      expect(summary(items)).toBe('雾霾蓝S×1');
    },
  );

  test.each([
    ['卫衣 红色M', true],
    ['红色M的牛仔裤一条', true],
    ['红色M 还有跑步鞋一双', true],
    ['B205 红色M', true],
    ['护手霜', true],
    ['长袖连衣裙 红色M', true],
    ['红色M 再来点草莓', true],
    ['货号C331 红色M', true],
    ['A102 红色M', false],
    ['那条裙子 红色M', false],
    ['碎花裙 红色M 周末送', false],
  ])('whether %s names other goods: %s', (goods, expected) => {
    expect(only(`张三 ${REST} ${goods}`).namesOtherGoods).toBe(expected);
  });

  test('a name made of colours is not ordered', () => {
    const { recipient, items } = only(`蓝色S，黄红，${REST}`);
    expect([recipient.name, summary(items)]).toEqual(['黄红', '雾霾蓝S×1']);
  });

  test('a house number is never a quantity', () => {
    const shapes = [
      '文三路N',
      '文三路 N',
      '文三路N号',
      '幸福小区3栋N',
      '幸福小区7-N',
      '幸福小区2单元 N',
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(...shapes),
        fc.integer({ min: 2, max: 2500 }),
        fc.constantFrom('', ' ', '，'),
        (shape, number, gap) => {
          const detail = shape.replace('N', String(number));
          const { recipient, items } = only(`张三 13800001234 杭州市西湖区${detail}${gap}红色M`);
          expect(recipient.detail).toBe(detail);
          expect(summary(items)).toBe('红色M×1');
        },
      ),
    );
  });

  test('goods on their own lines go to the right person, before or after', () => {
    for (const paste of [
      `红色M\n张三 ${REST}\n蓝色L\n李四 ${REST}`,
      `张三 ${REST}\n红色M\n李四 ${REST}\n蓝色L`,
    ]) {
      expect(readOrders(paste, chosen).orders.map(({ items }) => summary(items))).toEqual([
        '红色M×1',
        '雾霾蓝L×1',
      ]);
    }
  });

  test('a colour asked of a product without variants becomes the note', () => {
    const plain = indexProducts([{ id: 'cup', title: '保温杯', skus: [{ id: 'cup', attrs: {} }] }]);
    expect(only(`张三 ${REST} 红色 两个`, plain)).toMatchObject({
      items: [{ skuId: 'cup', quantity: 2 }],
      note: '红色 两个',
    });
  });
});

test.each([
  [['5斤装', '10斤装'], '十斤', '10斤装'],
  [['350ml', '500ml'], '500毫升', '500ml'],
  [['1.5米', '1.8米'], '一米八', '1.8米'],
  [['1.5米', '2米'], '1.2米', null],
  [['5斤装', '10斤装'], '十五斤', null],
  [['40-41', '42-43'], '42/43', '42-43'],
  [['01豆沙', '02番茄'], '豆沙色', '01豆沙'],
  [['原味', '香辣味'], '香辣', '香辣味'],
  [['薄绒', '厚绒'], '厚的', '厚绒'],
  [['厚棉', '厚绒'], '厚的', null],
])('of %j, %s is %s', (values, written, value) => {
  const index = indexProducts([product('p', '礼盒', null, { 颜色: ['黑色'], 规格: values })]);
  expect(only(`张三 ${REST} 黑色 ${written}`, index).items).toMatchObject([
    { skuId: value && `黑色${value}` },
  ]);
});

describe('for a product without variants', () => {
  const tissues = indexProducts([
    { id: 'p', title: '抽纸 整箱24包', skus: [{ id: '抽纸', attrs: {} }] },
  ]);
  const [A, B] = [`张三 ${REST}`, '李四 13900005678 南京市玄武区珠江路8号'];

  test.each([
    [`${A} 2箱\n${B}`, [2, 1]],
    [`${A} 48包`, [null]],
    [`${A} 2箱\n${B} 跟她一样`, [2, null]],
    [`${A}\n${B}\n各3箱`, [null, 3]],
    [`${A} 2箱\n${B} 3箱\n张三的不要了`, [null, 3]],
    [`${A} 2箱\n${B} 3箱\n第一个不要了`, [null, null]],
    [`糖糖：我要2箱\n豆豆：我要3箱\n糖糖：${A}\n豆豆：${B}`, [2, 3]],
  ])('the counts of %j are %j', (paste, counts) => {
    expect(readOrders(paste, tissues).orders.map(({ items }) => items[0].quantity)).toEqual(counts);
  });
});

describe('among several products', () => {
  test.each([
    [' a102红M 2件 8821 黑38', '红色M×2 黑色38×1'],
    ['连衣裙红色M', '红色M×1'],
    [' 货号A102 红色 尺码M 数量2', '红色M×2'],
    [' 红色M 连衣裙 黑38 小白鞋', '红色M×1 黑色38×1'],
    [' 连衣裙红M 坚果原味1kg 2盒', '红色M×1 原味1kg×2'],
    [' 小白鞋 黑色37.5', '?×1'],
    [' 坚果 原味500g 两盒', '原味500g×2'],
  ])('reads %j', (goods, items) => {
    const order = only(`张三 ${REST}${goods}`, several);
    expect(order.recipient).toMatchObject(ZHANG);
    expect(summary(order.items)).toBe(items);
  });

  test.each(['3栋A102', '3栋 A102', '3栋38', '文三路 38', '3栋2012XL'])(
    '%s is where someone lives, whatever is on sale',
    (detail) => {
      expect(only(`张三 13800001234 杭州市西湖区${detail} 黑色`, several).recipient.detail).toBe(
        detail,
      );
    },
  );

  test('a variant alone only suggests its product', () => {
    expect(only(`张三 ${REST} 红色M`, several).items).toEqual([
      {
        productId: null,
        skuId: null,
        quantity: 1,
        productCandidates: ['dress'],
        skuCandidates: ['红色M'],
      },
    ]);
  });

  test("a list's title names the product", () => {
    expect(summary(only(`碎花连衣裙接龙\n1. 张三 ${REST} 红M`, several).items)).toBe('红色M×1');
  });
});

test.each([
  [{ goods: 'A102', variant: '红色;M', quantity: '2' }, '红色M×2'],
  [{ goods: '法式碎花连衣裙', variant: '颜色:蓝色 尺码:L', quantity: '两件' }, '雾霾蓝L×2'],
  [{ goods: '8821', variant: '黑/38' }, '黑色38×1'],
  [{ goods: 'a102 红色M', quantity: '3.0' }, '红色M×3'],
  [{ goods: 'A102', variant: '红色M', quantity: '1.5' }, '红色M×?'],
  [{ goods: 'A102', variant: '红色M 2件', quantity: '3' }, '红色M×?'],
  [{ goods: '碎花半身裙', variant: '红色M' }, '?×1'],
  [{ goods: 'A1023', variant: '红色M' }, '?×1'],
])('the cells %j order %s', (cells, items) => {
  expect(summary(readGoodsCells(cells, several))).toBe(items);
});
