import type { MallOffer } from '@huoyuan/contract/endpoints/groups';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { OriginalPrice, Price } from '../../ui/price';
import { Text } from '../../ui/text';
import { colors, radius, space } from '../../ui/theme';
import { groupStrings } from './strings';

interface GroupGoodsProps {
  goods: MallOffer & { variant?: string };
  /** What a tap on the card does. */
  prompt?: string;
}

/** What an offer or a group is for, with its price beside the usual one. */
export function GroupGoods({ goods, prompt }: GroupGoodsProps): ReactNode {
  const t = useStrings(groupStrings);
  const { backend } = usePorts();
  return (
    <Row gap="md" align="flex-start">
      <Picture uri={backend.url(goods.thumbnailPath)} size={84} />
      <Column gap="xs" grow>
        <Text numberOfLines={2}>{goods.title}</Text>
        {goods.variant ? (
          <Text variant="caption" color="muted" numberOfLines={prompt ? 2 : undefined}>
            {goods.variant}
          </Text>
        ) : null}
        <Row>
          <Badge small tone="red" label={t.size(goods.targetSize)} />
        </Row>
        <Row wrap gap="xs">
          <Row align="baseline" wrap style={styles.prices}>
            <Price amount={goods.groupPrice} />
            {goods.price > goods.groupPrice && <OriginalPrice amount={goods.price} />}
          </Row>
          {prompt ? (
            <View style={styles.prompt}>
              <Text variant="caption" color="white" bold>
                {prompt}
              </Text>
            </View>
          ) : null}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  prices: { flexShrink: 1, rowGap: 0 },
  // It only looks like a button, since the whole card is one.
  prompt: {
    marginLeft: 'auto',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.red,
  },
});
