import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import type { ReactNode } from 'react';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { LateBadge, STATE_TONES } from '../orders/order-status';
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

interface GoodsRowProps {
  goods: { title: string; variant: string; itemCode: string; image: string };
  /** The quantity, and perhaps the price. */
  children: ReactNode;
}

export function GoodsRow({ goods, children }: GoodsRowProps): ReactNode {
  const { backend } = usePorts();
  return (
    <Row>
      <Picture uri={backend.url(goods.image)} size={44} />
      <Column grow gap="none">
        <Text numberOfLines={1}>{goods.title}</Text>
        <Text variant="caption" color="muted">
          {[goods.variant, goods.itemCode].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
