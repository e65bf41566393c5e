import { sumBy } from '@huoyuan/domain/collections';
import type { NoticeKind } from '@huoyuan/domain/notices';
import type { OrderActor } from '@huoyuan/domain/order-states';
import {
  isOpen,
  orderStateWith,
  RETURN_DEADLINES,
  type ReturnState,
} from '@huoyuan/domain/returns';
import { after, HOUR } from '@huoyuan/domain/time';
import { insertRows } from '../database/rows';
import { addNotices } from '../inbox/add-notices';
import type { Work } from '../kernel/work';
import type { LockedOrder } from '../order-state/lock-orders';
import { moveOrders } from '../order-state/move-orders';
import { announceChange, unitsOf } from '../order-state/order-effects';
import { type LockedReturn, returnsOfOrder } from './party-returns';
import type { ReturnRow } from './tables';

/** The columns that come with a state. An exchange has the order's dispatch hours to be sent. */
export function entering(
  state: ReturnState,
  order: LockedOrder,
  now: Date,
): Pick<ReturnRow, 'state' | 'dueAt' | 'closedAt'> {
  if (!isOpen(state)) return { state, dueAt: null, closedAt: now };
  const wait = RETURN_DEADLINES[state]?.wait ?? order.dispatchHours * HOUR;
  return { state, dueAt: after(now, wait), closedAt: null };
}

/** Tells whoever did not take the step: the other party, or both when the clock took it. */
export async function tellOthers(
  work: Work,
  { order, request }: LockedReturn,
  kind: NoticeKind,
  by: OrderActor,
): Promise<void> {
  const notices = Object.entries({ buyer: order.userId, merchant: order.merchantUserId })
    .filter(([party]) => party !== by)
    .map(([, userId]) => ({ userId, subjectId: request.id }));
  await addNotices(work, kind, notices);
  announceChange(work, [order]);
}

/** Writes the history of the states that a request has just entered, and has its order follow. */
export async function recordSteps(
  work: Work,
  { order, request }: LockedReturn,
  states: ReturnState[],
  by: OrderActor,
): Promise<void> {
  const { db, now } = work;
  await insertRows(
    db,
    'returnHistory',
    states.map((state) => ({ returnId: request.id, state, actor: by, createdAt: now })),
  );
  const unitsBought = sumBy(await unitsOf(db, [order]), ({ qty }) => qty);
  const to = orderStateWith(await returnsOfOrder(db, order.id), unitsBought);
  if (to !== order.state) await moveOrders(work, [order], { to, by });
}
