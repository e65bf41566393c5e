import type { OrderDetail } from '@huoyuan/contract/endpoints/orders';
import { formatYuan } from '@huoyuan/domain/money';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { ParcelTimeline } from '../../logistics/parcel-timeline';
import { sharedOrderStrings } from '../parts/strings';
import { ordersStrings } from '../strings';
import { orderDetailStrings } from './strings';

type Move = OrderDetail['history'][number];

export function ProgressCard({ order }: { order: OrderDetail }): ReactNode {
  const t = useStrings(orderDetailStrings);
  const shared = useStrings(sharedOrderStrings);
  const { states, refunding, refunded } = useStrings(ordersStrings);

  function titleOf({ state, actor }: Move, before: Move | undefined): string {
    if (state === 'pending_payment') return t.ordered;
    if (state !== 'delivered') return states[state];
    if (before?.state === 'return_requested') return t.returnClosed;
    if (actor === 'system') return t.autoDelivered;
    return actor === 'buyer' ? t.receiptConfirmed : states.delivered;
  }

  const moves = order.history.map((move, index) => ({
    ...move,
    title: titleOf(move, order.history[index + 1]),
    isDelivery: move.state === 'delivered' && order.history[index + 1]?.state === 'shipped',
  }));
  const refunds = order.refunds.flatMap(({ amount, createdAt, confirmedAt }) => [
    ...(confirmedAt ? [{ title: refunded(formatYuan(amount)), time: confirmedAt }] : []),
    { title: refunding(formatYuan(amount)), time: createdAt },
  ]);

  return (
    <Card title={shared.progress}>
      <ParcelTimeline events={order.events} milestones={[...refunds, ...moves]} />
    </Card>
  );
}
