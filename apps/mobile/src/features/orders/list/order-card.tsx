import type { Order } from '@huoyuan/contract/endpoints/orders';
import { formatRegions } from '@huoyuan/domain/postal-address';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../../data/store';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { Price } from '../../../ui/price';
import { Text } from '../../../ui/text';
import { space, TOUCH } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { SharedParcels } from '../../logistics/shared-parcels';
import { logisticsStrings } from '../../logistics/strings';
import { useCopyTracking } from '../../logistics/use-copy-tracking';
import { OrderNews } from '../order-news';
import { hasPayButton, PayButton } from '../pay-button';
import { GoodsRow } from '../parts/goods-row';
import { LateBadge, StateBadge } from '../parts/state-badges';
import { ordersStrings } from '../strings';

const LINES_SHOWN = 3;

export function OrderCard({ order }: { order: Order }): ReactNode {
  const t = useStrings(ordersStrings);
  const { navigate } = useNavigation();
  const { id: orderId, recipient, lines } = order;
  const canShare = order.actions.share === 'allowed';
  const hasButtons = canShare || hasPayButton(order);
  const total = <Price size="small" color="text" amount={order.total} />;

  return (
    <Card role="group" aria-label={order.number}>
      <Touchable style={styles.body} onPress={() => navigate('Order', { orderId })}>
        <Row gap="xs" align="flex-start">
          <Column grow gap="none">
            <Row gap="xs">
              <Text bold numberOfLines={1}>
                {recipient.name}
              </Text>
              <Text color="muted" style={styles.ending}>
                {recipient.phone.slice(-4)}
              </Text>
            </Row>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatRegions(recipient)}
            </Text>
          </Column>
          <Column gap="xs" align="flex-end">
            <StateBadge order={order} />
            <LateBadge order={order} />
          </Column>
        </Row>
        {lines.slice(0, LINES_SHOWN).map((line) => (
          <GoodsRow key={line.id} goods={line} brief>
            <Text color="muted">× {line.qty}</Text>
          </GoodsRow>
        ))}
        {lines.length > LINES_SHOWN && (
          <Text variant="caption" color="muted">
            {t.moreGoods(lines.length - LINES_SHOWN)}
          </Text>
        )}
        <Row align="flex-end">
          <Column grow gap="xs">
            <OrderNews order={order} />
          </Column>
          {!hasButtons && total}
        </Row>
      </Touchable>
      {hasButtons && (
        <Row wrap justify="space-between" style={styles.buttons}>
          {total}
          {canShare ? <ShareButtons order={order} /> : <PayButton small order={order} />}
        </Row>
      )}
    </Card>
  );
}

/** "Where is my parcel?" is answered from the list, without opening the order. */
const ShareButtons = observer(function ShareButtons({ order }: { order: Order }): ReactNode {
  const t = useStrings(logisticsStrings);
  const { navigate } = useNavigation();
  const copy = useCopyTracking();
  const { id: orderId, trackingNo } = order;
  const isShared = useStore(SharedParcels).has(trackingNo);
  return (
    <Row gap="none" style={styles.share}>
      <Button
        small
        variant={isShared ? 'neutral' : 'soft'}
        icon={isShared ? Check : Copy}
        label={isShared ? t.copyAgain : t.copyTracking}
        busy={copy.busy}
        onPress={() => copy.run({ orderId })}
      />
      <IconButton
        variant="primary"
        icon={Share2}
        label={t.shareLogistics}
        onPress={() => navigate('ShareLogistics', { orderId })}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  body: { gap: space.sm },
  ending: { flexShrink: 0 },
  buttons: { minHeight: TOUCH, rowGap: 0, marginVertical: -space.xs },
  share: { marginLeft: 'auto', marginRight: -space.xs },
});
