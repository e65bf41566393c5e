import { randomUUID } from 'node:crypto';
import { queueOf, resumed } from '@huoyuan/domain/forward-queue';
import { MINUTE } from '@huoyuan/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { storeOf } from '../../apps/mobile/src/data/store';
import { ForwardStore } from '../../apps/mobile/src/features/forwarding/forward-store';
import { SelectionStore } from '../../apps/mobile/src/features/selection/selection-store';
import { forwardOf } from '../actors/forwarding';
import { resellersPhone } from '../memory-backend/memory-phone';

const lastForward = { time: '2027-01-08T02:00:00.000Z', supplierPrice: 5900 };

const selectedDress = () => ({
  product: {
    id: randomUUID(),
    title: 'Dress',
    thumbnailPath: '',
    section: 'new',
    price: 5900,
    pricesDiffer: false,
    originalPrice: 12_900,
    soldOut: false,
    freeShipping: true,
    returnsAllowed: true,
    dispatchHours: 48,
    forwardAllowed: true,
  },
  onSale: true,
  markup: { markupType: 'pct', markupValue: 2000 },
  customTitle: null,
  lastForward: null,
});

test('a long selection shows a forward at once, and is fetched again only when it has aged', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const items = Array.from({ length: 1000 }, selectedDress);
  const phone = await resellersPhone({
    getSelection: () => ({ items }),
    recordForward: () => ({ lastForward }),
  });
  const selection = storeOf(phone.scope, SelectionStore);
  await selection.refresh();

  vi.advanceTimersByTime(MINUTE);
  await storeOf(phone.scope, ForwardStore).record(forwardOf(items[7].product), 'share');
  selection.freshen();
  expect(selection.itemOf(items[7].product.id).lastForward).toEqual(lastForward);
  expect(phone.scope.queries.isFetching()).toBe(0);

  vi.advanceTimersByTime(MINUTE);
  selection.freshen();
  expect(phone.scope.queries.isFetching()).toBe(1);
});

test.each(['down', 'losesReplies'])(
  'with a connection that is %s and a restart, a forward is recorded once and her place is kept',
  async (connection) => {
    const recorded = [];
    const phone = await resellersPhone({
      getSelection: () => ({ items: [] }),
      recordForward({ productId }) {
        recorded.push(productId);
        return { lastForward };
      },
    });
    const [first, second] = [randomUUID(), randomUUID()];
    const before = storeOf(phone.scope, ForwardStore);
    before.setQueue(queueOf([first, second]));
    before.setDraft(second, { text: '最后三件', price: 7080 });

    phone.backend.connection = connection;
    await before.record(forwardOf({ id: first }), 'save');
    await phone.restart();
    phone.backend.connection = 'up';

    const after = storeOf(phone.scope, ForwardStore);
    expect(resumed(after.queue).currentId).toBe(second);
    expect(after.draftOf(second)).toMatchObject({ text: '最后三件' });
    expect(after.way).toBe('save');
    await after.record(forwardOf({ id: second }), 'share');
    expect(recorded).toEqual([first, second]);
  },
);
