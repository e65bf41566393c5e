import { describe, expect, test } from 'vitest';
import { recognise } from './recognise';

const PHONE = '13800001234';
const ADDRESS = '南京市玄武区珠江路8号';

function only(paste) {
  const { recipients } = recognise(paste);
  expect(recipients).toHaveLength(1);
  return recipients[0];
}

describe('an estate or a shop named like a region', () => {
  test.each([
    ['西安市', '长安国际中心B座', '长安区'],
    ['杭州市', '西湖文化广场9号', '西湖区'],
    ['石家庄市', '新华联大厦6楼', '新华区'],
    ['北京市', '朝阳门南大街2号', '朝阳区'],
    ['无锡市', '宜兴紫砂专卖店', '宜兴市'],
    ['重庆市', '万州烤鱼 八一路2号', '万州区'],
    ['天津市', '和平里4号楼', '和平区'],
  ])('in %s, %s stays whole and only offers %s', (city, detail, district) => {
    const recipient = only(`张三 ${PHONE} ${city}${detail}`);
    expect(recipient).toMatchObject({ city, detail, missing: ['district'] });
    expect(recipient.candidates.region[0].district).toBe(district);
  });

  test.each([
    '凤凰城2期7栋',
    '平安金融中心12楼',
    '永安里3号楼',
    '东方名都花园5栋',
    '江南春晓别墅9幢',
  ])('alone, %s fills no region', (detail) => {
    expect(only(`张三 ${PHONE} ${detail}`)).toMatchObject({
      detail,
      missing: ['province', 'city', 'district'],
    });
  });

  test('offers the region that it may lie in', () => {
    expect(only(`张三 ${PHONE} 滨江春晓花园5栋`).candidates.region).toMatchObject([
      { district: '滨江区' },
    ]);
  });

  test.each([
    ['滨江长河街道春晓花园5栋', '滨江区'],
    ['杭州滨江春晓花园5栋', '滨江区'],
    ['慈溪新城大道阳光小区5栋', '慈溪市'],
  ])('%s is in %s', (address, district) => {
    expect(only(`张三 ${PHONE} ${address}`)).toMatchObject({ district, missing: [] });
  });
});

describe('a word beside the phone', () => {
  test.each(['老地方', '娘家', '儿子', '闺女的', '之前的', '常温', '黄桃罐头', '回头客', '晚安'])(
    '%s is only offered',
    (word) => {
      expect(only(`${word} ${PHONE} ${ADDRESS}`)).toMatchObject({
        missing: ['name'],
        candidates: { name: [word] },
      });
    },
  );

  test('a label makes a name of it', () => {
    expect(only(`收件人：老公 ${PHONE} ${ADDRESS}`).name).toBe('老公');
  });

  test('a misspelt province is shown, and is nobody', () => {
    expect(only(`${PHONE} 江办省${ADDRESS}`)).toMatchObject({
      province: '江苏省',
      missing: ['name'],
      leftover: '江办省',
    });
    expect(only(`江办省${ADDRESS} 束婷 ${PHONE}`).name).toBe('束婷');
  });

  test.each([
    ['那文华', '那文华'],
    ['才让', '才让'],
    ['任重', '任重'],
    ['岩温香', '岩温香'],
    ['密长青', '密长青'],
    ['玉罕叫', '玉罕叫'],
    ['泽仁拉姆', '泽仁拉姆'],
    ['Coco酱', 'Coco酱'],
    ['税敏', '税敏'],
    ['二胖', '二胖'],
    ['吉克阿依莫', '吉克阿依莫'],
    ['David Brown', 'David Brown'],
    ['小辣椒', '小辣椒'],
    ['王（女士）', '王女士'],
  ])('%s is the name %s', (written, name) => {
    expect(only(`${ADDRESS} ${written} ${PHONE}`)).toMatchObject({ name, detail: '珠江路8号' });
  });

  test('a surname alone stays out of the detail', () => {
    expect(only(`${ADDRESS}，刘，${PHONE}`)).toMatchObject({
      detail: '珠江路8号',
      missing: ['name'],
      leftover: '刘',
    });
  });

  test('an unknown surname before 收 is offered', () => {
    expect(only(`${ADDRESS}快递柜先小梅收${PHONE}`)).toMatchObject({
      missing: ['name'],
      candidates: { name: ['先小梅'] },
    });
  });
});

test.each([
  [`肖雨 ${PHONE} 番禺市桥街德兴路93号`, '肖雨', '市桥街德兴路93号'],
  [`shenzhen shi futian qu fuhua lu 88 hao chen mei ${PHONE}`, 'chen mei', 'fuhua lu 88 hao'],
])('the street of %s keeps both its ends', (paste, name, detail) => {
  expect(only(paste)).toMatchObject({ name, detail, missing: [] });
});

test.each(['Flat 3C, Tower 1, 8 Zhujiang Road', '1502, 3 East Wing, Zhujiang Road'])(
  'keeps the numbers before the street in %s',
  (detail) => {
    expect(only(`Li Ming, ${PHONE}, ${detail}, Xuanwu, Nanjing, CN`)).toMatchObject({
      detail,
      missing: [],
    });
  },
);

test('slashes part English fields', () => {
  expect(only(`Nanjing / Xuanwu / 8 Zhujiang Road / Li Ming / ${PHONE}`)).toMatchObject({
    name: 'Li Ming',
    detail: '8 Zhujiang Road',
  });
});

test("a list's No.1 is no house number", () => {
  const { recipients } = recognise(
    `No.1 张三 ${PHONE} ${ADDRESS}\nNo.2 李四 13900005678 ${ADDRESS}`,
  );
  expect(recipients.map(({ detail }) => detail)).toEqual(['珠江路8号', '珠江路8号']);
});

test('reads regions with a space between all their characters', () => {
  expect(only(`张 三 ${PHONE} 江 苏 省 南 京 市 玄 武 区 珠江路8号`)).toMatchObject({
    name: '张三',
    district: '玄武区',
    detail: '珠江路8号',
    missing: [],
  });
});

test.each([
  [' 就要昨天发的那个', '', '就要昨天发的那个'],
  ['羊毛围巾', '', '羊毛围巾'],
  [' 空气炸锅 1台', '', '空气炸锅 1台'],
  ['3栋501 洗衣凝珠', '3栋501', '洗衣凝珠'],
  [' 保利天悦', ' 保利天悦', ''],
  ['3栋501 东户', '3栋501 东户', ''],
])('of %j after the house, %j is address and %j is left over', (ending, kept, leftover) => {
  expect(only(`张三 ${PHONE} ${ADDRESS}${ending}`)).toMatchObject({
    detail: `珠江路8号${kept}`,
    leftover,
  });
});
