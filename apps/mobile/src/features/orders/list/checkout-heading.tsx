import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { logisticsStrings } from '../../logistics/strings';
import { useCopyCheckoutTracking } from '../../logistics/use-copy-tracking';
import { ordersStrings } from '../strings';

/** Stands over orders that were placed together, and copies their tracking for a group chat. */
export function CheckoutHeading({ order: { checkoutId, createdAt } }: { order: Order }): ReactNode {
  const t = useStrings(ordersStrings);
  const { copyAll } = useStrings(logisticsStrings);
  const language = useLanguage();
  const copy = useCopyCheckoutTracking();
  return (
    <Row style={styles.heading}>
      <Text grow variant="caption" color="muted">
        {t.orderedAt(formatDateTime(createdAt, language))}
      </Text>
      <Button
        small
        variant="text"
        label={copyAll}
        busy={copy.busy}
        onPress={() => copy.run({ checkoutId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -space.sm, paddingHorizontal: space.xs },
});
