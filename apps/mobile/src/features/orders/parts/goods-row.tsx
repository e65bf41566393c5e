import type { ReactNode } from 'react';
import { usePorts } from '../../../data/ports';
import { Column, Row } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Text } from '../../../ui/text';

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
