import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import { margin } from '@huoyuan/domain/markup';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { usePorts } from '../../../data/ports';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Earn, Price } from '../../../ui/price';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useAccount } from '../../account/use-account';
import { useMarkup } from '../../selection/use-markup';
import { roomStrings } from './strings';

interface PinnedProductProps {
  product: ProductCard;
  onOpen: (productId: string) => void;
}

export function PinnedProducts({
  products,
  onOpen,
}: { products: ProductCard[] } & Pick<PinnedProductProps, 'onOpen'>): ReactNode {
  const t = useStrings(roomStrings);
  if (products.length === 0) return <Text color="muted">{t.nothingPinned}</Text>;
  return products.map((product) => (
    <PinnedProduct key={product.id} product={product} onOpen={onOpen} />
  ));
}

/** Product is a reseller's screen, so for the host this only shows. */
export function PinnedProduct({ product, onOpen }: PinnedProductProps): ReactNode {
  const common = useStrings(commonStrings);
  const { backend } = usePorts();
  const isReseller = useAccount().role === 'reseller';

  return (
    <Touchable disabled={!isReseller} onPress={() => onOpen(product.id)}>
      <Row>
        <Picture uri={backend.url(product.thumbnailPath)} size={52} />
        <Column gap="none" grow>
          <Text numberOfLines={1}>{product.title}</Text>
          <Row wrap>
            <Price amount={product.price} from={product.pricesDiffer} />
            {product.soldOut && <Badge label={common.soldOut} />}
            {!product.soldOut && isReseller && <Margin product={product} />}
          </Row>
        </Column>
        {isReseller && <Icon icon={ChevronRight} size={18} color="muted" />}
      </Row>
    </Touchable>
  );
}

/** Apart from the row, because it loads the selection, which a merchant does not have. */
const Margin = observer(function Margin({ product }: { product: ProductCard }): ReactNode {
  return <Earn amount={margin(product.price, useMarkup(product.id))} />;
});
