import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressIdentity } from './address-identity';

const home = {
  name: 'Li Ming',
  phone: '13800001234',
  phoneExtension: '',
  province: '浙江省',
  city: '杭州市',
  district: '西湖区',
  detail: '文三路1号A座',
};

const identityAt = (detail: string) => addressIdentity({ ...home, detail });

test('spacing, letter case and character width make no other address', () => {
  expect(identityAt('文三路 １ 号  a座')).toBe(addressIdentity(home));
});

test('a space between two numbers does', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (block, flat) => {
      expect(identityAt(`小区${block} ${flat}`)).not.toBe(identityAt(`小区${block}${flat}`));
      expect(identityAt(`小区${block} ${flat}`)).toBe(identityAt(`小区 ${block}  ${flat}`));
    }),
  );
});

test.each(Object.keys(home))('another %s is another address', (field) => {
  expect(addressIdentity({ ...home, [field]: `${home[field]}1` })).not.toBe(addressIdentity(home));
});
