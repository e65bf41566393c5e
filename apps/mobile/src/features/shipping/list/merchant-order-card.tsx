import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import { formatRegions } from '@huoyuan/domain/postal-address';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { formatDateTime } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { formatTracking } from '../../logistics/format-tracking';
import { GoodsRow } from '../../orders/parts/goods-row';
import { OrderBadges } from '../order-badges';
import { shippingStrings } from '../strings';
import { useAcceptOrders } from '../use-order-actions';

interface MerchantOrderCardProps {
  order: MerchantOrder;
  selected: boolean;
  onSelect: () => void;
  onShip: () => void;
}

export function MerchantOrderCard({
  order,
  selected,
  onSelect,
  onShip,
}: MerchantOrderCardProps): ReactNode {
  const t = useStrings(shippingStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { navigate } = useNavigation();
  const accept = useAcceptOrders();
  const { recipient, actions } = order;
  const selectable = actions.print === 'allowed';

  return (
    <Card role="group" aria-label={order.number}>
      <Touchable
        onPress={() => navigate('MerchantOrder', { orderId: order.id })}
        style={styles.body}
      >
        <Row align="flex-start" style={selectable && styles.besideCheckbox}>
          <Column grow gap="none">
            <Text bold numberOfLines={1}>
              {recipient.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatRegions(recipient)}
            </Text>
          </Column>
          <OrderBadges order={order} />
        </Row>
        {order.lines.map((line) => (
          <GoodsRow key={line.id} brief goods={line}>
            <Text bold>× {line.qty}</Text>
          </GoodsRow>
        ))}
        {order.note !== '' && (
          <Text variant="caption" color="amber" numberOfLines={3}>
            {common.note(order.note)}
          </Text>
        )}
        {order.carrier && (
          <Text variant="caption" color="muted">
            {formatTracking(order, language)}
          </Text>
        )}
      </Touchable>
      {selectable && (
        <View style={styles.checkbox}>
          <Checkbox
            hideLabel
            label={t.select(recipient.name)}
            checked={selected}
            onChange={onSelect}
          />
        </View>
      )}
      {actions.ship === 'allowed' && (
        <Row style={styles.actions}>
          <Text grow variant="caption" color={order.late ? 'amber' : 'muted'}>
            {t.shipBy(formatDateTime(order.dispatchBy, language))}
          </Text>
          {actions.accept === 'allowed' && (
            <Button
              small
              variant="neutral"
              label={t.accept}
              busy={accept.busy}
              onPress={() => accept.run({ orderIds: [order.id] })}
            />
          )}
          <Button small variant="soft" label={t.ship} onPress={onShip} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  // Laid over the card's corner, because one tap area cannot stand inside another.
  checkbox: { position: 'absolute', top: space.sm, left: 0 },
  besideCheckbox: { paddingLeft: space.xxl },
  actions: { marginVertical: -space.xs },
});
