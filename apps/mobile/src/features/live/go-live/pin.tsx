import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { ReactNode } from 'react';
import { usePorts } from '../../../data/ports';
import { Column, Row } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Price } from '../../../ui/price';
import { Text } from '../../../ui/text';

/** What the host needs to see of a product that she pins. */
export type Pin = Pick<ProductCard, 'id' | 'title' | 'thumbnailPath' | 'price' | 'pricesDiffer'>;

export function PinSummary({ pin }: { pin: Pin }): ReactNode {
  const { backend } = usePorts();
  return (
    <Row grow>
      <Picture uri={backend.url(pin.thumbnailPath)} size={48} />
      <Column gap="none" grow>
        <Text numberOfLines={1}>{pin.title}</Text>
        <Price amount={pin.price} from={pin.pricesDiffer} />
      </Column>
    </Row>
  );
}
