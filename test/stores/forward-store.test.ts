import { randomUUID } from 'node:crypto';
import { queueOf, resumed } from '@huoyuan/domain/forward-queue';
import { expect, test } from 'vitest';
import { storeOf } from '../../apps/mobile/src/data/store';
import { ForwardStore } from '../../apps/mobile/src/features/forwarding/forward-store';
import { forwardOf } from '../actors/forwarding';
import { resellersPhone } from '../memory-backend/memory-phone';

test.each(['down', 'losesReplies'])(
  'with a connection that is %s and a restart, a forward is recorded once and her place is kept',
  async (connection) => {
    const recorded = [];
    const phone = await resellersPhone({
      recordForward({ productId }) {
        recorded.push(productId);
        return {};
      },
    });
    const [first, second] = [randomUUID(), randomUUID()];
    const before = storeOf(phone.scope, ForwardStore);
    before.setQueue(queueOf([first, second]));
    before.setDraft(second, { text: '最后三件', price: 7080 });

    phone.backend.connection = connection;
    await before.record(forwardOf({ id: first }));
    expect(before.unrecordedCount).toBe(1);
    await phone.restart();
    phone.backend.connection = 'up';

    const after = storeOf(phone.scope, ForwardStore);
    expect(resumed(after.queue).currentId).toBe(second);
    expect(after.draftOf(second)).toMatchObject({ text: '最后三件' });
    await after.record(forwardOf({ id: second }));
    expect(recorded).toEqual([first, second]);
    expect(after.unrecordedCount).toBe(0);
  },
);
