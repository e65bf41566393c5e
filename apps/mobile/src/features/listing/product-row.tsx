import type { MerchantProductRow } from '@huoyuan/contract/endpoints/listing';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePorts } from '../../data/ports';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DeleteDraftButton } from './delete-draft-button';
import { ListSimilarButton } from './list-similar-button';
import { StandingBadges } from './standing-badges';
import { listingStrings } from './strings';
import { usePublishing } from './use-publishing';

export function ProductRow({ product }: { product: MerchantProductRow }): ReactNode {
  const t = useStrings(listingStrings);
  const common = useStrings(commonStrings);
  const { backend } = usePorts();
  const { navigate } = useNavigation();
  const publishing = usePublishing();
  const { id: productId, title, itemCode, thumbnail, lowestPrice, stock, soldOutSkus } = product;
  const move = product.status === 'published' ? 'unpublish' : 'publish';

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Touchable onPress={() => navigate('ProductEditor', { productId })}>
        <Row gap="md">
          <Picture uri={thumbnail && backend.url(thumbnail)} size={72} />
          <Column grow gap="none">
            <Text numberOfLines={2}>{title}</Text>
            <Text variant="caption" color="muted">
              {[itemCode, t.stock(stock)].filter(Boolean).join(' · ')}
            </Text>
            <Price amount={lowestPrice} from={product.highestPrice > lowestPrice} />
          </Column>
          <Icon icon={ChevronRight} size={18} color="muted" />
        </Row>
      </Touchable>
      <Row wrap justify="flex-end" style={styles.foot}>
        <Row wrap gap="xs" style={styles.badges}>
          <StandingBadges product={product} />
          {soldOutSkus > 0 && (
            <Badge tone="amber" label={stock === 0 ? common.soldOut : t.soldOut(soldOutSkus)} />
          )}
        </Row>
        <Row>
          {product.status === 'draft' ? (
            <DeleteDraftButton product={product} />
          ) : (
            <ListSimilarButton productId={productId} />
          )}
          <Button
            small
            variant={move === 'publish' ? 'soft' : 'neutral'}
            label={t[move]}
            busy={publishing[move].busy}
            disabled={product.isTakenDown}
            onPress={() => publishing[move].run({ productId })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  foot: { marginTop: 2, rowGap: 0 },
  badges: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
});
