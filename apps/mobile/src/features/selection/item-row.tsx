import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import { formatMarkup, margin, resalePrice } from '@huoyuan/domain/markup';
import { formatYuan } from '@huoyuan/domain/money';
import { changeOf } from '@huoyuan/domain/selection';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePorts } from '../../data/ports';
import type { Picks } from '../../data/use-picks';
import { commonStrings } from '../../i18n/common-strings';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Badge } from '../../ui/badge';
import { CheckMark } from '../../ui/checkbox';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Earn, Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { colors, dimmed, radius, space } from '../../ui/theme';
import { ForwardButton } from '../forwarding/forward-button';
import { Pickable } from './pickable';
import { selectionStrings } from './strings';

interface ItemRowProps {
  item: SelectionItem;
  picks: Picks<ProductCard>;
  onEdit: () => void;
}

export function ItemRow({ item, picks, onEdit }: ItemRowProps): ReactNode {
  const t = useStrings(selectionStrings);
  const { backend } = usePorts();
  const { navigate } = useNavigation();
  const { product, markup, onSale } = item;
  const title = item.customTitle ?? product.title;

  return (
    <Row gap="none" style={styles.card}>
      <Pickable
        product={product}
        picks={picks}
        onPress={onSale ? () => navigate('Product', { productId: product.id }) : onEdit}
        style={styles.body}
      >
        <Row style={styles.goods}>
          {picks.isOpen && <CheckMark checked={picks.has(product)} />}
          <Picture uri={backend.url(product.thumbnailPath)} size={72} style={!onSale && dimmed} />
          <Column grow gap="none">
            <Text numberOfLines={1}>{title}</Text>
            <Row wrap style={styles.terms}>
              <Text variant="caption" color="muted">
                {t.cost(formatYuan(product.price))}
              </Text>
              <Text variant="caption" color="muted">
                {t.markupOf(formatMarkup(markup))}
              </Text>
            </Row>
            <Row wrap style={styles.prices}>
              <Price
                amount={resalePrice(product.price, markup)}
                from={product.pricesDiffer}
                color={onSale ? 'red' : 'muted'}
              />
              {onSale && <Earn amount={margin(product.price, markup)} />}
            </Row>
          </Column>
        </Row>
        <Standing item={item} />
      </Pickable>
      {!picks.isOpen && (
        <Column gap="none">
          <IconButton icon={Pencil} variant="muted" label={t.editOf(title)} onPress={onEdit} />
          <ForwardButton product={{ ...product, title }} onSale={onSale} />
        </Column>
      )}
    </Row>
  );
}

/** What has changed, and when she last forwarded it. */
function Standing({ item }: { item: SelectionItem }): ReactNode {
  const t = useStrings(selectionStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { product, lastForward } = item;
  const change = changeOf(item);
  if (!change && !lastForward && product.forwardAllowed) return null;

  return (
    <Row wrap gap="xs">
      {lastForward && <Badge label={t.forwardedOn(formatDate(lastForward.time, language))} />}
      {change?.kind === 'price' ? (
        <Badge
          tone="amber"
          label={(change.by > 0 ? t.costUp : t.costDown)(formatYuan(Math.abs(change.by)))}
        />
      ) : (
        change && (
          <Badge tone="amber" label={change.kind === 'soldOut' ? common.soldOut : t.withdrawn} />
        )
      )}
      {!product.forwardAllowed && <Badge label={t.noForwarding} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: space.xs, borderRadius: radius.card, backgroundColor: colors.card },
  body: { flex: 1, gap: space.sm, padding: space.md, paddingRight: space.xs },
  goods: { gap: 10 },
  terms: { rowGap: 0 },
  prices: { marginTop: 6, rowGap: 0 },
});
