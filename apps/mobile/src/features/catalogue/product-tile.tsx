import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import { margin, percentMarkup } from '@huoyuan/domain/markup';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Earn, OriginalPrice, Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { colors, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAccount } from '../account/use-account';
import { DiscountBadge } from './discount-badge';
import { catalogueStrings } from './strings';
import { useForwardBlock } from './use-forward-block';

/** The narrowest screen on which the buttons fit beside what she earns. */
const ROOMY_WIDTH = { en: 385, zh: 360 };

/** A product in a feed. Its buttons lie over it, since one control may not hold another. */
export function ProductTile({ product }: { product: ProductCard }): ReactNode {
  const t = useStrings(catalogueStrings);
  const { navigate } = useNavigation();
  const forwardBlock = useForwardBlock(product);
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= ROOMY_WIDTH[useLanguage()] * fontScale;

  return (
    <View style={styles.tile}>
      <Touchable onPress={() => navigate('Product', { productId: product.id })} style={styles.fill}>
        <TileFace product={product} roomy={roomy} />
      </Touchable>
      <View style={[styles.buttons, roomy ? styles.besideEarn : styles.onPicture]}>
        <IconButton
          icon={Share2}
          variant="primary"
          label={t.forwardOf(product.title)}
          disabled={forwardBlock !== null}
          onPress={() => navigate('Forward', { productIds: [product.id] })}
        />
      </View>
    </View>
  );
}

function TileFace({ product, roomy }: { product: ProductCard; roomy: boolean }): ReactNode {
  const t = useStrings(catalogueStrings);
  const { backend } = usePorts();
  const markup = percentMarkup(useAccount().defaultMarkupBp);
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
          <Badge tone="dark" label={t.soldOut} />
        ) : (
          <DiscountBadge product={product} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1 },
  corner: { position: 'absolute', top: space.sm, left: space.sm },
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
  besideEarn: { bottom: 0 },
  onPicture: { top: 0, aspectRatio: 1 },
});
