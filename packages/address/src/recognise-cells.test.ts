import { expect, test } from 'vitest';
import { recogniseCells } from './recognise-cells';

const PHONE = '13800001234';
const ADDRESS = '浙江省杭州市西湖区文三路100号';

test.each([
  { name: ' 张三 ', phone: '+86 138 0000 1234', address: ADDRESS },
  {
    name: '张三',
    phone: PHONE,
    province: '浙江',
    city: '杭州',
    district: '西湖',
    detail: '文三路100号',
  },
  {
    name: '张三',
    phone: PHONE,
    province: '浙江省',
    city: '杭州市',
    district: '西湖区',
    detail: ADDRESS,
  },
  { address: `张三，${PHONE}，${ADDRESS}` },
  { address: `${ADDRESS} 张三 ${PHONE}` },
  { name: `张三 ${PHONE}`, address: ADDRESS },
])('reads %j', (cells) => {
  expect(recogniseCells(cells)).toMatchObject({
    name: '张三',
    phone: PHONE,
    province: '浙江省',
    city: '杭州市',
    district: '西湖区',
    detail: '文三路100号',
    missing: [],
    leftover: '',
  });
});

test('takes the name column at its word', () => {
  expect(recogniseCells({ name: '蓝色', phone: PHONE, address: ADDRESS }).name).toBe('蓝色');
});

test('an empty row lacks every field', () => {
  expect(recogniseCells({}).missing).toHaveLength(6);
});
