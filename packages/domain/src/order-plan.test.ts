import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from './collections';
import { planOrders, splitIntoCheckouts, totalsOf } from './order-plan';

const PROVINCES = ['330000', '540000', '650000'];

const line = fc
  .record({
    shop: fc.nat(3),
    recipient: fc.nat(40),
    qty: fc.integer({ min: 1, max: 20 }),
    price: fc.integer({ min: 1, max: 100_000 }),
    freeShipExcludedRegions: fc.subarray(PROVINCES),
    dispatchHours: fc.constantFrom(24, 48, 72),
  })
  .map(({ shop, recipient, qty, ...terms }) => ({
    qty,
    address: { id: `r${recipient}`, provinceCode: PROVINCES[recipient % 3], isOwn: recipient < 5 },
    sku: { ...terms, merchantId: `m${shop}`, remoteFee: 1000 + shop, resalePrice: terms.price + 7 },
  }));
const cart = fc.array(line, { maxLength: 150, size: 'max' });

const pairOf = ({ sku, address }) => `${sku.merchantId} ${address.id}`;

test('every line is in exactly one order, that of its merchant and recipient', () => {
  fc.assert(
    fc.property(cart, (lines) => {
      const orders = planOrders(lines);
      expect(orders.map((order) => pairOf(order.lines[0]))).toEqual([
        ...new Set(lines.map(pairOf)),
      ]);
      expect(orders.every((order) => new Set(order.lines.map(pairOf)).size === 1)).toBe(true);
      expect(sumBy(orders, (order) => order.lines.length)).toBe(lines.length);
    }),
  );
});

test('an order pays the remote fee once, and only if a line excludes its province', () => {
  fc.assert(
    fc.property(cart, (lines) =>
      planOrders(lines).every(({ address, lines, shippingFee }) => {
        const excluded = lines.flatMap(({ sku }) => sku.freeShipExcludedRegions);
        return (
          shippingFee === (excluded.includes(address.provinceCode) ? lines[0].sku.remoteFee : 0)
        );
      }),
    ),
  );
});

test('the total is goods plus fees, and only what she resells earns a margin', () => {
  fc.assert(
    fc.property(cart, (lines) => {
      const { total, shippingFee, margin } = totalsOf(planOrders(lines));
      expect(total - shippingFee).toBe(sumBy(lines, ({ qty, sku }) => qty * sku.price));
      expect(margin).toBe(sumBy(lines, ({ qty, address }) => (address.isOwn ? 0 : qty * 7)));
    }),
  );
});

test('consecutive checkouts hold every order once, in as few as can be', () => {
  fc.assert(
    fc.property(fc.nat(260), (count) => {
      const orders = Array.from({ length: count }, (_, index) => index);
      const checkouts = splitIntoCheckouts(orders);
      expect(checkouts.flat()).toEqual(orders);
      expect(checkouts).toHaveLength(Math.ceil(count / 50));
      expect(checkouts.every((checkout) => checkout.length <= 50)).toBe(true);
    }),
  );
});
