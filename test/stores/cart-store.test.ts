import { setImmediate as nextTurn } from 'node:timers/promises';
import { idsOf } from '@huoyuan/domain/collections';
import { autorun } from 'mobx';
import { describe, expect, test } from 'vitest';
import { storeOf } from '../../apps/mobile/src/data/store';
import { CartStore } from '../../apps/mobile/src/features/cart/cart-store';
import { MemoryCart } from '../memory-backend/memory-cart';
import { resellersPhone } from '../memory-backend/memory-phone';

/** A cart with one dress for 李明. */
async function openCart() {
  const server = new MemoryCart();
  const phone = await resellersPhone(server.handlers);
  const cart = storeOf(phone.scope, CartStore);
  const sku = server.newSku();
  const line = { skuId: sku.id, qty: 1, addressId: server.newRecipient().id };
  await cart.add([line]);
  phone.backend.handled.length = 0;
  return { server, phone, backend: phone.backend, cart, sku, line, lineId: cart.lines[0].id };
}

describe('changes', () => {
  test('a quantity shows at once, and a run of taps is one call', async () => {
    const { server, backend, cart, lineId } = await openCart();
    const taps = [];
    for (const qty of [2, 3, 4]) {
      await nextTurn();
      taps.push(cart.setQuantity({ lineId, qty }));
    }
    expect(cart).toMatchObject({ isSaving: true, view: { total: 4 * 5900 } });

    await Promise.all(taps);
    expect(cart).toMatchObject({ isSaving: false, lines: [{ qty: 4 }] });
    expect(server.lines).toEqual(cart.lines);
    expect(backend.handled).toEqual(['changeCartLine']);
  });

  test('a quantity leaves the outline alone, so that the list is not laid out again', async () => {
    const { cart, lineId } = await openCart();
    const lengths = [];
    const stop = autorun(() => lengths.push(cart.outline.length));
    await cart.setQuantity({ lineId, qty: 2 });
    await cart.remove([lineId]);
    stop();
    expect(lengths).toEqual([5, 0]);
  });

  test('each failed call gives its problem and leaves the cart as it was', async () => {
    const { backend, cart, line, lineId } = await openCart();
    const before = cart.view;
    backend.connection = 'down';

    for (const change of [
      () => cart.setQuantity({ lineId, qty: 5 }),
      () => [2, 3, 4].map((qty) => cart.setQuantity({ lineId, qty })).at(-1),
      () => cart.remove([lineId]),
      () => cart.add([line]),
      () => cart.changeLine({ lineId, note: '周末送' }),
    ]) {
      expect(await change()).toMatchObject({ problem: { code: 'unreachable' } });
      expect(cart.view).toEqual(before);
    }
  });

  test('an add whose reply was lost counts once when she tries again', async () => {
    const { backend, cart, line } = await openCart();
    backend.connection = 'losesReplies';
    await cart.add([line]);
    backend.connection = 'up';
    await cart.add([line]);
    expect(cart.lines).toMatchObject([{ qty: 2 }]);
  });

  test('after she has removed what a lost add brought, the same add is a new one', async () => {
    const { backend, cart, line, lineId } = await openCart();
    backend.connection = 'losesReplies';
    await cart.add([line]);
    backend.connection = 'up';
    await cart.remove([lineId]);
    await cart.add([line]);
    expect(cart.lines).toMatchObject([{ qty: 1 }]);
  });

  test('a load that read the cart before a change does not undo it', async () => {
    const { backend, cart, lineId } = await openCart();
    const { call } = backend;
    let deliver;
    const delivered = new Promise((resolve) => (deliver = resolve));
    backend.call = async (name, ...rest) => {
      const result = await call(name, ...rest);
      if (name === 'getCart') await delivered;
      return result;
    };

    void cart.refresh();
    await cart.setQuantity({ lineId, qty: 7 });
    deliver();
    await new Promise((resolve) => setImmediate(resolve));
    expect(cart.lines).toMatchObject([{ qty: 7 }]);
  });

  test('the cart is there after a start without a connection, and gone after sign-out', async () => {
    const { phone, backend, cart, lineId } = await openCart();
    await cart.setQuantity({ lineId, qty: 3 });
    phone.leaveApp();
    backend.connection = 'down';
    await phone.restart();
    expect(storeOf(phone.scope, CartStore).view).toMatchObject({ total: 3 * 5900 });

    await phone.session.signOut();
    expect([...phone.disk.values()].join()).not.toContain('李明');
  });
});

describe('what it shows', () => {
  test('a remote fee counts once an order, and her own address earns nothing', async () => {
    const { server, cart, sku } = await openCart();
    const sibling = server.newSku({ merchantId: sku.merchantId });
    const remote = server.newRecipient({ provinceCode: '650000' });
    await cart.add([
      { skuId: sku.id, qty: 1, addressId: remote.id },
      { skuId: sibling.id, qty: 1, addressId: remote.id },
      { skuId: sibling.id, qty: 1, addressId: server.newRecipient({ isOwn: true }).id },
    ]);

    expect(cart.view).toMatchObject({ orderCount: 3, total: 4 * 5900 + 1200, margin: 3 * 1180 });
    expect(cart.view.rows.flatMap((row) => row.remoteFee ?? [])).toEqual([0, 1200, 0, 0]);
  });

  test('split lines are short together, and each thing to fix is found', async () => {
    const { server, cart, line } = await openCart();
    const scarce = server.newSku({ stock: 3 });
    await cart.add([
      { ...line, skuId: scarce.id, qty: 2 },
      { skuId: scarce.id, qty: 2, addressId: server.newRecipient().id },
      { ...line, skuId: server.newSku({ isOnSale: false }).id },
      { ...line, skuId: server.newSku({ stock: 0 }).id },
      { skuId: server.newSku().id, qty: 1 },
    ]);

    const { rows, toFix } = cart.view;
    expect(toFix.map((index) => rows[index])).toMatchObject([
      { fault: 'short', wanted: 4 },
      { fault: 'withdrawn' },
      { fault: 'soldOut' },
      { kind: 'line', address: null },
    ]);
  });

  test('the first of several checkouts takes whole orders', async () => {
    const { server, cart, line } = await openCart();
    const others = Array.from({ length: 100 }, () => ({
      ...line,
      addressId: server.newRecipient().id,
    }));
    await cart.add([...others, { ...line, note: '周末送' }]);

    const ids = idsOf(cart.lines);
    expect(cart.view).toMatchObject({ orderCount: 101, checkoutCount: 3 });
    expect(new Set(cart.view.nextLineIds)).toEqual(new Set([...ids.slice(0, 50), ids.at(-1)]));
  });
});
