import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { ownProductIds } from './own-product-ids';
import { lockOwnSession } from './sessions';
import { sessionChanged } from './topics';

export const updateLiveSession: Handler<'updateLiveSession'> = async (work, input) => {
  const { db, caller } = work;
  const session = await lockOwnSession(db, caller.merchantId, input.sessionId);
  if (!session) return refuse('notFound');
  if (session.state === 'ended') return refuse('ended');

  const wanted = input.pinnedProductIds ?? session.pinnedProductIds;
  const pinnedProductIds = await ownProductIds(db, caller.merchantId, wanted);
  if (!pinnedProductIds) return refuse('notFound');

  await db
    .updateTable('liveSessions')
    .set({ title: input.title ?? session.title, pinnedProductIds })
    .where('id', '=', input.sessionId)
    .execute();
  work.publish(sessionChanged(input.sessionId), null);
  return {};
};
