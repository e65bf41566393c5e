import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import type { OrderState } from '@huoyuan/domain/order-states';
import type { ReactNode } from 'react';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { shippingStrings } from './strings';

const TONES: Partial<Record<OrderState, Tone>> = {
  paid: 'red',
  delivered: 'green',
  return_requested: 'amber',
};

export function OrderBadges({ order }: { order: MerchantOrder }): ReactNode {
  const t = useStrings(shippingStrings);
  return (
    <Row gap="xs">
      {order.late && <Badge tone="amber" label={t.late} />}
      <Badge tone={TONES[order.state]} label={t.states[order.state]} />
    </Row>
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
