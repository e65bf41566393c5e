import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../../data/loaded';
import { useResource } from '../../../data/use-resource';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Bone, Skeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { AddToCartSheet } from '../../cart/add-to-cart-sheet';
import { cartStrings } from '../../cart/strings';
import { forwardingStrings } from '../../forwarding/strings';
import { useForwardBlock } from '../../forwarding/use-forward-block';
import { AddButton } from '../../selection/add-button';
import { DealClock } from '../deal-clock';
import type { CatalogueRoutes } from '../routes';
import { catalogueStrings } from '../strings';
import { Gallery } from './gallery';
import { Summary } from './summary';
import { Terms } from './terms';
import { Variants } from './variants';
import { WaysToOrder } from './ways-to-order';

export function ProductScreen({ productId }: CatalogueRoutes['Product']): ReactNode {
  const t = useStrings(catalogueStrings);
  const resource = useResource('getProduct', { productId }, { offline: true });

  return (
    <Screen title={t.product} footer={resource.data && <Actions product={resource.data} />}>
      <Loaded resource={resource} refusals={{ notFound: t.withdrawn }} skeleton={<Outline />}>
        {(product) => (
          <>
            <Gallery product={product} />
            {product.dealEndsAt && (
              <DealClock endsAt={product.dealEndsAt} now={product.now} onEnd={resource.refresh} />
            )}
            <Summary product={product} />
            <Variants skus={product.skus} />
            <Terms product={product} />
            <WaysToOrder product={product} />
            <Card rows>
              <ListRow
                icon={Store}
                title={product.shopName}
                value={product.shopRating !== null && t.rating(product.shopRating.toFixed(1))}
              />
            </Card>
            {product.description !== '' && (
              <Card title={t.description}>
                <Text selectable>{product.description}</Text>
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Actions({ product }: { product: Product }): ReactNode {
  const common = useStrings(commonStrings);
  const { navigate } = useNavigation();
  const { addToCart } = useStrings(cartStrings);
  const { forward } = useStrings(forwardingStrings);
  const [adding, setAdding] = useState(false);
  const forwardBlock = useForwardBlock(product);
  return (
    <>
      {forwardBlock && (
        <Text variant="caption" color="muted" center>
          {forwardBlock}
        </Text>
      )}
      <Row>
        <AddButton labelled product={product} />
        <Button
          grow
          variant="soft"
          label={product.soldOut ? common.soldOut : addToCart}
          disabled={product.soldOut}
          onPress={() => setAdding(true)}
        />
        <Button
          grow
          label={forward}
          disabled={forwardBlock !== null}
          onPress={() => navigate('Forward', { productId: product.id })}
        />
      </Row>
      {adding && <AddToCartSheet product={product} onClose={() => setAdding(false)} />}
    </>
  );
}

function Outline(): ReactNode {
  return (
    <Skeleton>
      <Bone height={340} />
      <Card>
        <Bone width="35%" height={28} />
        <Bone />
        <Bone width="60%" />
      </Card>
    </Skeleton>
  );
}
