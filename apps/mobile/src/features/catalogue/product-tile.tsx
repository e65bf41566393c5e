import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import { margin } from '@huoyuan/domain/markup';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { useProvided } from '../../data/use-provided';
import { commonStrings } from '../../i18n/common-strings';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Tag } from '../../ui/badge';
import { CheckMark } from '../../ui/checkbox';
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

/** Half the gap between two tiles. */
export const TILE_MARGIN = 5;

/**
 * A product in a feed. Its buttons lie over it, since one control may not hold another. A row of
 * tiles is drawn between two frames of scrolling, so margins space it, and no view is only a wrapper.
 */
export const ProductTile = observer(function ProductTile({
  product,
}: {
  product: ProductCard;
}): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const { backend } = usePorts();
  const markup = useMarkup(product.id);
  const { navigate } = useNavigation();
  const picks = useProvided(PicksContext);
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= ROOMY_WIDTH[useLanguage()] * fontScale;

  return (
    <>
      <Pickable
        product={product}
        picks={picks}
        onPress={() => navigate('Product', { productId: product.id })}
        style={styles.tile}
      >
        <Picture uri={backend.url(product.thumbnailPath)} radius={0} style={styles.picture} />
        <Text numberOfLines={1} style={styles.title}>
          {product.title}
        </Text>
        <Terms
          shipping={t.freeShipping(product.freeShipping, roomy)}
          returns={product.returnsAllowed ? t.sevenDay : undefined}
          dispatch={t.hours(product.dispatchHours)}
        />
        <View style={styles.prices}>
          <Price amount={product.price} from={product.pricesDiffer} />
          {product.originalPrice > product.price && (
            <OriginalPrice amount={product.originalPrice} />
          )}
        </View>
        <Earn
          amount={margin(product.price, markup)}
          style={[styles.earn, roomy && styles.clearOfButtons]}
        />
        {product.soldOut ? (
          <Tag tone="dark" label={common.soldOut} style={styles.corner} />
        ) : (
          <DiscountBadge product={product} style={styles.corner} />
        )}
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
    </>
  );
});

interface TermsProps {
  shipping: string;
  returns: string | undefined;
  dispatch: string;
}

/** Most products have the same terms, so a reused tile seldom draws them again. */
const Terms = memo(function Terms({ shipping, returns, dispatch }: TermsProps): ReactNode {
  return (
    <View style={styles.terms}>
      <Tag small label={shipping} />
      {returns !== undefined && <Tag small label={returns} />}
      <Tag small label={dispatch} />
    </View>
  );
});

/** A transform gives a view its own origin. A browser then moves it without painting it all again. */
const ownOrigin = { transform: [{ translateX: 0 }] };

const styles = StyleSheet.create({
  tile: {
    ...ownOrigin,
    flexGrow: 1,
    margin: TILE_MARGIN,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  picture: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  corner: { position: 'absolute', top: space.sm, left: space.sm },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
  title: { margin: space.sm, marginBottom: space.xs, fontSize: 14 },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
    marginLeft: space.sm,
    marginRight: 2,
    marginBottom: space.xs,
  },
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    margin: space.sm,
    marginTop: 'auto',
  },
  earn: { alignSelf: 'flex-start', marginHorizontal: space.sm, marginBottom: 13 },
  clearOfButtons: { marginRight: 72 },
  buttons: {
    ...ownOrigin,
    position: 'absolute',
    left: TILE_MARGIN,
    right: TILE_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    pointerEvents: 'box-none',
  },
  add: { alignItems: 'flex-end' },
  besideEarn: { bottom: TILE_MARGIN },
  onPicture: { top: TILE_MARGIN, aspectRatio: 1 },
});
