import { type Cents, formatYuan } from '@huoyuan/domain/money';
import type { ReactNode } from 'react';
import { usePorts } from '../../../data/ports';
import { Column, Row } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Text } from '../../../ui/text';

interface GoodsRowProps {
  goods: { title: string; variant: string; itemCode?: string; image: string };
  /** Has a line of its own, since a large one would squeeze the words. */
  price?: Cents;
  /** Cuts a long variant short, on a card that opens to the whole. */
  brief?: boolean;
  /** Something narrow at the end, such as the quantity. */
  children: ReactNode;
}

export function GoodsRow({ goods, price, brief, children }: GoodsRowProps): ReactNode {
  const { backend } = usePorts();
  return (
    <Row>
      <Picture uri={backend.url(goods.image)} size={44} />
      <Column grow gap="none">
        <Text numberOfLines={1}>{goods.title}</Text>
        <Text variant="caption" color="muted" numberOfLines={brief ? 2 : undefined}>
          {[goods.variant, goods.itemCode].filter(Boolean).join(' · ')}
        </Text>
        {price !== undefined && <Text variant="caption">{formatYuan(price)}</Text>}
      </Column>
      {children}
    </Row>
  );
}
