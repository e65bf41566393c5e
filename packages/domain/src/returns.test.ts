import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from './collections';
import { canMove } from './order-states';
import { returnActions } from './return-actions';
import {
  canMoveReturn,
  isOpen,
  lineVerdict,
  orderStateWith,
  orderVerdict,
  RETURN_DEADLINES,
  RETURN_OBSTACLES,
  RETURN_STAGE_STATES,
  RETURN_STATES,
  samePriced,
  unitsLeft,
} from './returns';
import { after, DAY, HOUR } from './time';

const moment = fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true });

test('the window is 168 hours from delivery, its last moment included', () => {
  const since = fc.oneof(fc.nat(30 * DAY), fc.constantFrom(168 * HOUR, 168 * HOUR + 1));
  fc.assert(
    fc.property(moment, since, fc.boolean(), (deliveredAt, passed, returnsAllowed) => {
      const line = { returnsAllowed, qtyLeft: 1 };
      const inTime = passed <= 168 * HOUR ? 'allowed' : 'expired';
      expect(lineVerdict(line, deliveredAt, after(deliveredAt, passed))).toBe(
        returnsAllowed ? inTime : 'notReturnable',
      );
    }),
  );
});

test("an order can be returned if any line can, and otherwise gives one of its lines' reasons", () => {
  const verdicts = fc.array(fc.constantFrom('allowed', ...RETURN_OBSTACLES), { minLength: 1 });
  fc.assert(
    fc.property(verdicts, (lines) => {
      expect(lines).toContain(orderVerdict(lines));
      expect(orderVerdict(lines) === 'allowed').toBe(lines.includes('allowed'));
    }),
  );
});

test('through any requests and moves, no more comes back than was bought', () => {
  const step = fc.record({ ask: fc.nat(3), request: fc.nat(), move: fc.nat() });
  const steps = fc.array(step, { minLength: 30, maxLength: 60 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4 }), steps, (qty, steps) => {
      const requests = [];
      let orderState = 'delivered';
      for (const { ask, request, move } of steps) {
        const open = requests.filter(({ state }) => isOpen(state));
        const chosen = open[request % open.length];
        if (ask > 0 && ask <= unitsLeft({ qty }, requests)) {
          requests.push({ qty: ask, state: 'requested' });
        } else if (chosen) {
          const moves = RETURN_STATES.filter((to) => canMoveReturn(chosen.state, to));
          chosen.state = moves[move % moves.length];
        }

        const units = (wanted) => sumBy(requests, (each) => (each.state === wanted ? each.qty : 0));
        const next = orderStateWith(requests, qty);
        expect(units('refunded') + units('exchanged')).toBeLessThanOrEqual(qty);
        expect(next === orderState || canMove(orderState, next)).toBe(true);
        expect(next === 'returned').toBe(units('refunded') === qty);
        orderState = next;
      }
    }),
  );
});

test.each(RETURN_STATES.filter(isOpen))('a silent merchant cannot keep a request %s', (state) => {
  const overdue = { state, dueAt: new Date(0), exchangeDeliveredAt: null };
  const deadline = RETURN_DEADLINES[state];
  expect(
    deadline
      ? canMoveReturn(state, deadline.to)
      : returnActions(overdue, 'buyer', new Date(1)).refund === 'allowed',
  ).toBe(true);
});

test('every state is under exactly one tab', () => {
  expect(Object.values(RETURN_STAGE_STATES).flat().sort()).toEqual([...RETURN_STATES].sort());
});

test('raising every price takes no variant out of an exchange', () => {
  const prices = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1 });
  fc.assert(
    fc.property(prices, fc.nat(10), (paid, rise) => {
      const line = { skuId: '0', unitPrice: paid[0] };
      const offered = (added) =>
        samePriced(
          line,
          paid.map((price, index) => ({ id: String(index), price: price + added })),
        ).map(({ id }) => Number(id));
      expect(offered(0).map((index) => paid[index])).toEqual(paid.filter((p) => p === paid[0]));
      expect(offered(rise)).toEqual(expect.arrayContaining(offered(0)));
    }),
  );
});
