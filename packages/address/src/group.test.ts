import { expect, test } from 'vitest';
import { recognise } from './recognise';

const [P, Q] = ['13800001234', '13900005678'];
const [A, B] = ['浙江省杭州市西湖区文三路100号', '江苏省南京市玄武区珠江路8号'];

const read = (paste) =>
  recognise(paste).recipients.map(({ name, phone, province, city, district, detail }) => [
    name,
    phone,
    province + city + district + detail,
  ]);

test.each([
  `张三 ${P} ${A}；李四 ${Q} ${B}`,
  `张三${P}${A}李四${Q}${B}`,
  `张三 ${P}\n${A}\n${B}\n李四 ${Q}`,
  `张三\n\n${P}\n\n${A}\n\n李四\n\n${Q}\n\n${B}`,
  `①张三 ${P} ${A}\n②李四 ${Q} ${B}`,
  `1.张三 ${P} ${A} 2.李四 ${Q} ${B}`,
  `"姓名";"性别";"电话";"地址"\n"张三";"男";"${P}";"${A}"\n"李四";"女";"${Q}";"${B}"`,
  `1张三${P}${A}\n2李四${Q}${B}`,
  `#接龙\n例 王五 13700000000 某某路1号\n\n1. 糖糖 张三 ${P} ${A}\n2. 豆豆妈 李四 ${Q} ${B}`,
  `地址1：${A} 张三 ${P}\n地址2：${B} 李四 ${Q}`,
  `一个寄${A}张三${P}，另一个寄${B}李四${Q}`,
  `张三：${P} ${A}\n李四：${Q} ${B}`,
  `[10:58] 糖糖: 张三 ${P} ${A}\n[10:59] 我: 好的\n[11:00] 王芳: 李四 ${Q} ${B}`,
  `糖糖\n2024年05月18日 10:06\n张三 ${P} ${A}\n\n王芳\n2024年05月18日 10:08\n李四 ${Q} ${B}`,
  `序号\t姓名\t电话\t地址\t数量\n1\t张三\t${P}\t${A}\t2\n2\t李四\t${Q}\t${B}\t1`,
])('finds both people in %j', (paste) => {
  expect(read(paste)).toEqual([
    ['张三', P, A],
    ['李四', Q, B],
  ]);
});

test.each([
  [`张三\n${A}\n李四\n${Q}\n${B}`, ['张三', '', A]],
  [`张三 ${P}\n李四 ${Q} ${B}`, ['张三', P, '']],
  [`${P} ${A}\n李四 ${Q} ${B}`, ['', P, A]],
])('a missing field is not taken from the neighbour in %j', (paste, first) => {
  expect(read(paste)).toEqual([first, ['李四', Q, B]]);
});

test('地址同上 repeats the address before', () => {
  expect(read(`张三 ${P} ${A}\n李四 ${Q} 地址同上`)[1]).toEqual(['李四', Q, A]);
});

test("a chat's nickname is offered, but is not the name", () => {
  expect(recognise(`王芳 10:58\n${P} ${A}`).recipients).toMatchObject([
    { name: '', candidates: { name: ['王芳'] } },
  ]);
});

test("a title and other people's talk stand apart", () => {
  expect(recognise(`发货名单\n糖糖：张三 ${P} ${A}\n小美：我也要两件`)).toMatchObject({
    recipients: [{ leftover: '' }],
    unread: '发货名单\n小美：我也要两件',
  });
});

test.each([
  `糖糖 10:01\n张三 13700000000 ${A}\n豆豆 10:02\n李四 ${Q} ${B}\n糖糖 10:05\n电话改成${P}`,
  `张三 13700000000 ${A}\n李四 ${Q} ${B}\n张三的电话改成${P}`,
])('a late correction goes to the person whom it is about in %j', (paste) => {
  expect(read(paste)).toEqual([
    ['张三', P, A],
    ['李四', Q, B],
  ]);
});
