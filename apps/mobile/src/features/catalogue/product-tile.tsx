import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import { margin } from '@huoyuan/domain/markup';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { useProvided } from '../../data/use-provided';
import { commonStrings } from '../../i18n/common-strings';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Badge } from '../../ui/badge';
import { CheckMark } from '../../ui/checkbox';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Earn, OriginalPrice, Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { colors, radius, space } from '../../ui/theme';
import { ForwardButton } from '../forwarding/forward-button';
import { AddButton } from '../selection/add-button';
import { Pickable } from '../selection/pickable';
import { useMarkup } from '../selection/use-markup';
import { DiscountBadge } from './discount-badge';
import { PicksContext } from './picks-context';
import { catalogueStrings } from './strings';

/** The narrowest screen on which the buttons fit beside what she earns. */
const ROOMY_WIDTH = { en: 385, zh: 360 };

/** A product in a feed. Its buttons lie over it, since one control may not hold another. */
export function ProductTile({ product }: { product: ProductCard }): ReactNode {
  const { navigate } = useNavigation();
  const picks = useProvided(PicksContext);
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= ROOMY_WIDTH[useLanguage()] * fontScale;

  return (
    <View style={styles.tile}>
      <Pickable
        product={product}
        picks={picks}
        onPress={() => navigate('Product', { productId: product.id })}
        style={styles.fill}
      >
        <TileFace product={product} roomy={roomy} />
        {picks.isOpen && (
          <View style={styles.tick}>
            <CheckMark checked={picks.has(product)} />
          </View>
        )}
      </Pickable>
      {!picks.isOpen && (
        <View style={[styles.buttons, roomy ? styles.besideEarn : styles.onPicture]}>
          <AddButton product={product} style={styles.add} />
          <ForwardButton product={product} />
        </View>
      )}
    </View>
  );
}

const TileFace = observer(function TileFace({
  product,
  roomy,
}: {
  product: ProductCard;
  roomy: boolean;
}): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const { backend } = usePorts();
  const markup = useMarkup(product.id);
  return (
    <>
      <Picture uri={backend.url(product.thumbnailPath)} radius={0} />
      <Column gap="xs" style={styles.words}>
        <Text numberOfLines={1} style={styles.title}>
          {product.title}
        </Text>
        <Row wrap style={styles.terms}>
          <Badge small label={t.freeShipping(product.freeShipping, roomy)} />
          {product.returnsAllowed && <Badge small label={t.sevenDay} />}
          <Badge small label={t.hours(product.dispatchHours)} />
        </Row>
        <Row wrap align="baseline" style={styles.prices}>
          <Price amount={product.price} from={product.pricesDiffer} />
          {product.originalPrice > product.price && (
            <OriginalPrice amount={product.originalPrice} />
          )}
        </Row>
        <Earn amount={margin(product.price, markup)} />
      </Column>
      <View style={styles.corner}>
        {product.soldOut ? (
          <Badge tone="dark" label={common.soldOut} />
        ) : (
          <DiscountBadge product={product} />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1 },
  corner: { position: 'absolute', top: space.sm, left: space.sm },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
  words: { flexGrow: 1, padding: space.sm, paddingBottom: 13 },
  title: { fontSize: 14 },
  terms: { gap: 3, marginRight: -6 },
  prices: { marginTop: 'auto', marginBottom: space.xs, rowGap: 0, columnGap: 6 },
  buttons: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    pointerEvents: 'box-none',
  },
  add: { alignItems: 'flex-end' },
  besideEarn: { bottom: 0 },
  onPicture: { top: 0, aspectRatio: 1 },
});
