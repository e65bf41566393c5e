import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultsOf } from './address-draft';
import { addressInput } from './endpoints/addresses';

const mostly = (good: string, ...others: string[]) =>
  fc.oneof({ arbitrary: fc.constant(good), weight: 6 }, fc.constantFrom('', ...others));

test('a form finds no fault in exactly the addresses that the server takes', () => {
  const drafts = fc.record({
    name: mostly('李明', '李', '李'.repeat(21)),
    phone: mostly('13800001234', '+86 138 0000 1234', '1380000'),
    phoneExtension: mostly('8527', '转'),
    province: mostly('北京市', '浙江省'),
    city: mostly('北京市', '杭州市'),
    district: mostly('朝阳区', '西湖区'),
    detail: mostly('建设街18号', ' ', '号'.repeat(121)),
  });
  fc.assert(
    fc.property(drafts, (fields) => {
      expect(faultsOf(fields).length === 0).toBe(addressInput.safeParse(fields).success);
    }),
  );
});
