import { MAX_COUNTED_ARRIVALS } from '@huoyuan/contract/endpoints/catalogue';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, radius, space, TOUCH } from '../../ui/theme';
import { type Press, Touchable } from '../../ui/touchable';
import { catalogueStrings } from './strings';

interface NewArrivalsPillProps {
  /** The first product of the feed as she has it. */
  newestId: string | undefined;
  onPress: Press;
}

/**
 * Floats over the feed, so that nothing moves. The server does the counting, which keeps it right
 * after a lost connection and when an old product is only published again.
 */
export function NewArrivalsPill({ newestId, onPress }: NewArrivalsPillProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const { data } = useResource(
    'countNewArrivals',
    { newestId },
    { refreshOn: ['productPublished'] },
  );
  if (!data?.count) return null;

  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Row style={styles.pill}>
        <Icon icon={ArrowUp} size={14} color="white" />
        <Text variant="caption" color="white">
          {t.newArrivals(data.count, data.count === MAX_COUNTED_ARRIVALS)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    // Over the first pictures, clear of the Group Buy row.
    top: 70,
    alignSelf: 'center',
    minHeight: TOUCH,
    justifyContent: 'center',
  },
  pill: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
