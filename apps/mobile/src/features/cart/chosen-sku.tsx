import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import type { ReactNode } from 'react';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { cartStrings } from './strings';

interface ChosenSkuProps {
  product: Product;
  skuId: string | undefined;
}

/** The price and stock of the variant that she has chosen so far. */
export function ChosenSku({ product, skuId }: ChosenSkuProps): ReactNode {
  const t = useStrings(cartStrings);
  const { backend } = usePorts();
  const sku = product.skus.find(({ id }) => id === skuId);
  return (
    <Row gap="md">
      <Picture uri={backend.url(product.thumbnailPath)} size={72} />
      <Column gap="none" grow>
        <Text numberOfLines={1}>{product.title}</Text>
        <Price amount={(sku ?? product).price} from={!sku && product.pricesDiffer} />
        <Text variant="caption" color="muted">
          {sku ? t.inStock(sku.stock) : t.chooseVariant}
        </Text>
      </Column>
    </Row>
  );
}
