import { describe, expect, test } from 'vitest';
import { cleanPhone } from './phone';
import { MAX_PASTE_LENGTH } from './read-paste';
import { recognise } from './recognise';

const PHONE = '13800001234';
const ADDRESS = '浙江省杭州市西湖区文三路100号';
const ZHANG = {
  name: '张三',
  phone: PHONE,
  province: '浙江省',
  city: '杭州市',
  district: '西湖区',
  detail: '文三路100号',
  missing: [],
};

function only(paste) {
  const { recipients } = recognise(paste);
  expect(recipients).toHaveLength(1);
  return recipients[0];
}

test('acceptance 3: a romanised paste fills all six fields', () => {
  expect(only('Li Ming 13800001234 Zhejiang Hangzhou Xihu District 1 Example Road')).toMatchObject({
    ...ZHANG,
    name: 'Li Ming',
    detail: '1 Example Road',
  });
});

test('acceptance 4: without its phone, only the phone is missing', () => {
  expect(only('Li Ming Zhejiang Hangzhou Xihu District 1 Example Road')).toMatchObject({
    ...ZHANG,
    name: 'Li Ming',
    phone: '',
    detail: '1 Example Road',
    missing: ['phone'],
  });
});

test.each([
  `你好，我叫张三，电话是${PHONE}，地址是${ADDRESS}，麻烦尽快发货`,
  `寄到${ADDRESS}，张三收，电话${PHONE}`,
  `${ADDRESS}（张三 收）${PHONE}`,
  `【收件人】张三【电话】${PHONE}【地址】${ADDRESS}`,
  `👤张三📞${PHONE}📍${ADDRESS}`,
  `姓 名：张三\r\n电 话：${PHONE}\r\n地 址：${ADDRESS}`,
  `姓名\n张三\n电话\n${PHONE}\n地址\n${ADDRESS}`,
  `省：浙江省\n市：杭州市\n区：西湖区\n详细地址：文三路100号\n姓名：张三\n手机：${PHONE}`,
  `收货人张三手机${PHONE}所在地区浙江杭州市详细地址西湖区文三路100号`,
  `订单编号：2024051813900001234567\n买家昵称：小王\n收货地址：张三，${PHONE}，${ADDRESS}`,
  `寄件人：李四 13900005678 南京市玄武区珠江路8号\n收件人：张三 ${PHONE} ${ADDRESS}`,
  `糖糖:\n张三\n\n糖糖:\n${PHONE}\n\n糖糖:\n${ADDRESS}`,
  `张三 ${PHONE} 文三路100号 西湖区 杭州市 浙江省`,
  `浙江省杭州市 张三 ${PHONE} 西湖区文三路100号`,
  `姓名(Name)：张三 电话/Tel：${PHONE} 地址（必填）：${ADDRESS}`,
  `Recipient 收件人: 张三\nPhone 电话: ${PHONE}\nAddress 地址: ${ADDRESS}`,
  `姓：张 名：三 手机：${PHONE} 地址：${ADDRESS}`,
  `收件人写我老公 张三 ${PHONE} ${ADDRESS}[偷笑] @小美`,
  `地址改一下 ${ADDRESS} 张三 ${PHONE}`,
])('reads the layout of %j', (paste) => {
  expect(only(paste)).toMatchObject(ZHANG);
});

describe('phones', () => {
  test.each([
    '+86 138 0000 1234',
    '(+86)138-0000-1234',
    '008613800001234',
    '１３８００００１２３４',
    '\u202d138 0000 1234\u202c',
    '1380 0001 234',
  ])('reads %j', (typed) => {
    expect(only(`张三 ${typed} ${ADDRESS}`)).toMatchObject(ZHANG);
    expect(cleanPhone(typed)).toEqual({ phone: PHONE, extension: '' });
  });

  test.each(['138****1234', '1380000123', '138000012345', '0571-88886666'])(
    'sets %s aside',
    (typed) => {
      expect(only(`张三 ${typed} ${ADDRESS}`)).toMatchObject({
        missing: ['phone'],
        ignored: [typed],
      });
      expect(cleanPhone(typed)).toBeNull();
    },
  );

  test.each([
    `张三 ${PHONE}-8527 ${ADDRESS}`,
    `张三 ${PHONE} 转 8527 ${ADDRESS}`,
    `张三[8527] ${PHONE} ${ADDRESS}[8527]`,
    `张三(8527) ${PHONE} ${ADDRESS}(8527)`,
    `张三 ${PHONE} ${ADDRESS}【配送请拨打${PHONE}转8527】`,
  ])('keeps the extension of %s', (paste) => {
    expect(only(paste)).toMatchObject({ ...ZHANG, extension: '8527' });
  });

  test.each([`1502${PHONE}`, '1502 138 0000 1234'])(
    'tells the room from the phone in %s',
    (digits) => {
      expect(only(`${ADDRESS}3栋${digits}张三`)).toMatchObject({
        ...ZHANG,
        detail: '文三路100号3栋1502',
      });
    },
  );

  test('offers a WeChat id that is a mobile number', () => {
    expect(only(`张三 ${ADDRESS} 微信号：${PHONE}`)).toMatchObject({
      phone: '',
      candidates: { phone: [PHONE] },
    });
  });
});

describe('names', () => {
  test.each([
    '高淳',
    '金华',
    '王海南',
    '欧阳晓雪',
    '王国栋',
    '阿依古丽·买买提',
    '迪丽热巴',
    '爱吃草莓的喵',
    'Amy Wang',
    'David 李',
    '才让卓玛',
    '王*明',
    '陳小明',
  ])('reads %s', (name) => {
    expect(only(`${name} ${PHONE} ${ADDRESS}`)).toMatchObject({ ...ZHANG, name });
    expect(only(`${name} ${ADDRESS} ${PHONE}`)).toMatchObject({ ...ZHANG, name });
  });

  test('a given name is not read into the place after it', () => {
    expect(only(`王海南海口市龙华区滨海大道1号${PHONE}`)).toMatchObject({
      name: '王海南',
      city: '海口市',
    });
  });

  test.each([' 李家村', '世纪华庭', ' 前台'])('does not make a name of %j', (ending) => {
    expect(only(`${ADDRESS}${ending}${PHONE}`)).toMatchObject({
      name: '',
      detail: `文三路100号${ending}`,
    });
  });

  test.each(['新号码', '生日礼物', '稍等', '不好意思', '补发'])('%s is nobody', (talk) => {
    expect(only(`${talk} ${PHONE} ${ADDRESS}`).missing).toEqual(['name']);
  });

  test('only offers a nickname that reads as talk', () => {
    expect(only(`不吃香菜 ${PHONE} ${ADDRESS}`)).toMatchObject({
      name: '',
      candidates: { name: ['不吃香菜'] },
    });
  });

  test.each([`张三 ${PHONE} 李四`, `李四 张三 ${PHONE}`])('offers both names of %s', (start) => {
    expect(only(`${start} ${ADDRESS}`)).toMatchObject({
      missing: ['name'],
      candidates: { name: ['张三', '李四'] },
    });
  });
});

describe('corrections', () => {
  const OTHER = '15900002211';

  test.each([
    `张三 ${PHONE} ${ADDRESS}\n\n电话写错了 是159 0000 2211`,
    `张三 旧号${PHONE}不用了 新号${OTHER} ${ADDRESS}`,
    `我的电话${PHONE} 收件人张三 ${OTHER} ${ADDRESS}`,
    `张三 ${ADDRESS} 备用${PHONE} 常用${OTHER}`,
    `下单人 李四 ${PHONE}\n收货人 张三 ${OTHER}\n${ADDRESS}`,
    `张三 ${OTHER}/${PHONE} ${ADDRESS}`,
  ])('takes the phone that %j prefers, and shows the other', (paste) => {
    const recipient = only(paste);
    expect(recipient).toMatchObject({ ...ZHANG, phone: OTHER });
    expect(recipient.ignored.join()).toContain(PHONE);
  });

  test('asks which of two phones is meant when nothing says so', () => {
    expect(only(`张三 ${PHONE} ${ADDRESS} 留我老公的电话吧 ${OTHER}`)).toMatchObject({
      missing: ['phone'],
      candidates: { phone: [OTHER, PHONE] },
    });
  });

  test.each([
    ['尾号是5566 刚才打错了', ['phone']],
    ['名字打错了 是张珊', ['name']],
    ['不好意思 是502', ['detail']],
    ['哦 3单元', ['detail']],
    ['sorry 电话是15900002211', ['phone']],
    ['收件人就写张先生吧', ['name']],
  ])('after %s, asks for %j', (correction, missing) => {
    expect(only(`张三 ${PHONE} ${ADDRESS}\n${correction}`).missing).toEqual(missing);
  });

  test('offers both of two addresses for one person', () => {
    expect(only(`张三 ${PHONE} 工作日寄 ${ADDRESS} 周末寄 杭州市滨江区江南大道5号`)).toMatchObject({
      detail: '',
      candidates: { region: [{ district: '西湖区' }, { district: '滨江区' }] },
    });
  });

  test('a new address replaces the old one, which is shown', () => {
    const recipient = only(`张三 ${PHONE} 宁波市海曙区中山西路5号\n\n改寄${ADDRESS}`);
    expect(recipient).toMatchObject(ZHANG);
    expect(recipient.leftover).toContain('宁波市海曙区中山西路5号');
  });

  test('a new room number leaves the detail to be filled in', () => {
    const recipient = only(`糖糖 10:21\n张三 ${PHONE} ${ADDRESS}201\n糖糖 10:25\n门牌写错了 是302`);
    expect(recipient.missing).toEqual(['detail']);
    expect(recipient.leftover).toBe('文三路100号201 门牌写错了 是302');
  });

  test("leaves alone a change of goods, and the next person's address", () => {
    expect(only(`张三 ${PHONE} ${ADDRESS} 红色改成蓝色`)).toMatchObject(ZHANG);
    const paste = `张三 ${PHONE} ${ADDRESS}\n换个地址 李四 ${OTHER} 宁波市海曙区中山西路5号`;
    expect(recognise(paste).recipients).toMatchObject([ZHANG, { name: '李四', missing: [] }]);
  });
});

describe('regions', () => {
  test.each([
    ['广东深圳南山科苑路1号', '广东省/深圳市/南山区/科苑路1号'],
    ['义乌赵宅5区9号', '浙江省/金华市/义乌市/赵宅5区9号'],
    ['北京市市辖区朝阳区建国路88号', '北京市/北京市/朝阳区/建国路88号'],
    ['北京东城东四街道1号', '北京市/北京市/东城区/东四街道1号'],
    ['湖北省省直辖县级行政区划仙桃市沔阳大道1号', '湖北省/仙桃市/仙桃市/沔阳大道1号'],
    ['广东中山小榄镇民安路1号', '广东省/中山市/小榄镇/民安路1号'],
    ['新疆巴州库尔勒市人民东路1号', '新疆维吾尔自治区/巴音郭楞蒙古自治州/库尔勒市/人民东路1号'],
    ['浙江省杭州市西湖区浙江省杭州市西湖区文三路1号', '浙江省/杭州市/西湖区/文三路1号'],
    ['南京市秦淮区南京市第一医院', '江苏省/南京市/秦淮区/南京市第一医院'],
    ['长沙市长沙理工大学', '湖南省/长沙市//长沙理工大学'],
    ['深圳南山大道1号', '广东省/深圳市//南山大道1号'],
    ['湖北省襄樊市樊城区长征路1号', '湖北省/襄阳市/樊城区/长征路1号'],
    ['上海闸北区天目西路1号', '上海市/上海市/静安区/天目西路1号'],
    ['杭州市江干区学源街1号', '浙江省/杭州市/江干区/学源街1号'],
    ['安庆市枞阳县汤沟镇1号', '安徽省/铜陵市/枞阳县/汤沟镇1号'],
    ['苏州工业园区星湖街1号', '江苏省/苏州市/苏州工业园区/星湖街1号'],
    ['吉林 长春 绿园 皓月大路1号', '吉林省/长春市/绿园区/皓月大路1号'],
    ['Henan Shangqiu Liangyuan District 8 Minzhu Road', '河南省/商丘市/梁园区/8 Minzhu Road'],
    ['廣東省廣州市天河區體育西路1號', '广东省/广州市/天河区/體育西路1號'],
    ['中山路1号', '///中山路1号'],
    [
      "Room 5, 88 Nanjing West Road, Jing'an District, Shanghai 200040, China",
      '上海市/上海市/静安区/Room 5, 88 Nanjing West Road',
    ],
    ['Shanxi Xian Yanta 8 Keji Road', '陕西省/西安市/雁塔区/8 Keji Road'],
    ['Taizhou Hailing District 2 Renmin Road', '江苏省/泰州市/海陵区/2 Renmin Road'],
    ['Taizhou Luqiao District 2 Renmin Road', '浙江省/台州市/路桥区/2 Renmin Road'],
    ['zhejiangsheng hangzhoushi xihuqu wensanlu 100hao', '浙江省/杭州市/西湖区/wensanlu 100hao'],
    [
      'Inner Mongolia Hohhot Saihan District 3 Daxue Road',
      '内蒙古自治区/呼和浩特市/赛罕区/3 Daxue Road',
    ],
  ])('%s is %s', (address, expected) => {
    const { province, city, district, detail } = only(`张三 ${PHONE} ${address}`);
    expect([province, city, district, detail].join('/')).toBe(expected);
  });

  test('a city without districts is complete', () => {
    expect(only(`张三 ${PHONE} 东莞市鸿福路1号`)).toMatchObject({ district: '', missing: [] });
  });

  test.each([
    ['西湖区建设路1号', ['province', 'city'], ['杭州市', '南昌市']],
    ['杭州市鄞州区四明路1号', ['city', 'district'], ['杭州市', '宁波市']],
    ['Taizhou 12 Wusi Road', ['province', 'city', 'district'], ['泰州市', '台州市']],
  ])('does not guess the city of %s', (address, missing, cities) => {
    const recipient = only(`张三 ${PHONE} ${address}`);
    expect(recipient.missing).toEqual(missing);
    expect(recipient.candidates.region.map(({ city }) => city)).toEqual(cities);
  });

  test('offers the district that a misspelling resembles first', () => {
    const { missing, candidates } = only(`张三 ${PHONE} 杭州市肖山区市心路1号`);
    expect(missing).toEqual(['district']);
    expect(candidates.region[0].district).toBe('萧山区');
  });
});

test('what goes into no field is handed back', () => {
  const paste = `张三 ${PHONE} ${ADDRESS}放门口 310000 身份证330106199001011234 备用电话13900005678 红色M 2件`;
  expect(only(paste)).toMatchObject({
    ...ZHANG,
    source: paste,
    leftover: '放门口 红色M 2件',
    ignored: ['310000', '身份证330106199001011234', '13900005678'],
  });
});

test.each([
  '杭州市包邮吗',
  '快递单号 773123456789012 已经发了',
  '好的谢谢',
  '留下姓名电话地址',
  '',
])('%j is about no one', (paste) => {
  expect(recognise(paste)).toEqual({ recipients: [], unread: paste, tooLong: false });
});

test('a paste is read up to the limit and refused past it', () => {
  const paste = `张三 ${PHONE} ${ADDRESS}`.padEnd(MAX_PASTE_LENGTH);
  expect(only(paste)).toMatchObject(ZHANG);
  expect(recognise(`${paste} `)).toMatchObject({ recipients: [], tooLong: true });
});
