import type { Output } from '@huoyuan/contract/calls';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space, TOUCH } from '../../../ui/theme';
import { shippingStrings } from '../strings';
import { useAcceptOrders } from '../use-order-actions';

export function SummaryBar({ toShip, late, unaccepted }: Output<'getShippingSummary'>): ReactNode {
  const t = useStrings(shippingStrings);
  const accept = useAcceptOrders();
  return (
    <Row style={styles.bar}>
      <Row grow wrap>
        <Text bold>{t.orderCount(toShip)}</Text>
        {late > 0 && (
          <Text bold color="amber">
            {t.lateCount(late)}
          </Text>
        )}
      </Row>
      {unaccepted > 0 && (
        <Button
          variant="text"
          label={t.acceptAll(unaccepted)}
          busy={accept.busy}
          onPress={() => accept.run({})}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH, marginTop: -space.md, paddingHorizontal: space.xs },
});
