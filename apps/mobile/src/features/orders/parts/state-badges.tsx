import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { OrderState } from '@huoyuan/domain/order-states';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import type { Tone } from '../../../ui/theme';
import { ordersStrings } from '../strings';

export const STATE_TONES: Partial<Record<OrderState, Tone>> = {
  pending_payment: 'red',
  shipped: 'green',
  return_requested: 'amber',
};

export function StateBadge({ order: { state } }: { order: Order }): ReactNode {
  const t = useStrings(ordersStrings);
  return <Badge tone={STATE_TONES[state]} label={t.states[state]} />;
}

export function LateBadge({ order }: { order: Pick<Order, 'late' | 'trackingNo'> }): ReactNode {
  const t = useStrings(ordersStrings);
  return order.late && <Badge tone="amber" label={order.trackingNo ? t.shippedLate : t.late} />;
}
