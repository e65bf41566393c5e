import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { LateBadge, STATE_TONES } from '../orders/parts/state-badges';
import { shippingStrings } from './strings';

/** Red marks what waits for the shop. */
const TONES: typeof STATE_TONES = { ...STATE_TONES, paid: 'red' };

export function OrderBadges({ order }: { order: MerchantOrder }): ReactNode {
  const t = useStrings(shippingStrings);
  return (
    <Column gap="xs" align="flex-end">
      <Badge tone={TONES[order.state]} label={t.states[order.state]} />
      <LateBadge order={order} />
    </Column>
  );
}
