import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { ReactNode } from 'react';
import { Loaded } from '../../../data/loaded';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { logisticsStrings } from '../../logistics/strings';
import { useCopyTracking } from '../../logistics/use-copy-tracking';
import { OrderReturns } from '../../returns/order-returns';
import { sharingStrings } from '../../sharing/strings';
import { sharedOrderStrings } from '../parts/strings';
import { hasPayButton, PayButton } from '../pay-button';
import type { OrdersRoutes } from '../routes';
import { ordersStrings } from '../strings';
import { ActionsCard } from './actions-card';
import { GoodsCard } from './goods-card';
import { ProgressCard } from './progress-card';
import { StatusCard } from './status-card';

export function OrderScreen({ orderId }: OrdersRoutes['Order']): ReactNode {
  const shared = useStrings(sharedOrderStrings);
  const resource = useResource('getOrder', { orderId }, { refreshOn: ['ordersChanged'] });
  return (
    <Screen title={shared.title} footer={resource.data && mainAction(resource.data)}>
      <Loaded resource={resource}>
        {(order) => (
          <>
            <StatusCard order={order} />
            <GoodsCard order={order} />
            {order.state !== 'cancelled' && <OrderReturns orderId={orderId} />}
            {/* Until it ships she comes to change the order, and after that to follow it. */}
            {order.latestStep && <ProgressCard order={order} />}
            <ActionsCard order={order} />
            {!order.latestStep && <ProgressCard order={order} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function mainAction(order: Order): ReactNode {
  if (hasPayButton(order)) return <PayButton order={order} />;
  return order.state !== 'cancelled' && <ShareFooter order={order} />;
}

function ShareFooter({ order: { id: orderId, actions } }: { order: Order }): ReactNode {
  const t = useStrings(logisticsStrings);
  const sharing = useStrings(sharingStrings);
  const { obstacles } = useStrings(ordersStrings);
  const { navigate } = useNavigation();
  const copy = useCopyTracking();
  const share = { label: t.shareLogistics, onPress: () => navigate('ShareLogistics', { orderId }) };

  if (actions.share !== 'allowed') {
    return (
      <Column gap="xs">
        <Text center variant="caption" color="muted">
          {obstacles[actions.share]}
        </Text>
        <Button disabled {...share} />
      </Column>
    );
  }
  return (
    <Row>
      <Button
        variant="soft"
        label={sharing.copy}
        accessibilityLabel={t.copyTracking}
        busy={copy.busy}
        onPress={() => copy.run({ orderId })}
      />
      <Button grow {...share} />
    </Row>
  );
}
