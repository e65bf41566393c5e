import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { Loaded } from '../../../data/loaded';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { sharedOrderStrings } from '../../orders/parts/strings';
import { OrderReturns } from '../../returns/order-returns';
import { TrackOrdersButton } from '../events/track-orders-button';
import type { ShippingRoutes } from '../routes';
import { usePrintout } from '../use-order-actions';
import { CancelButton, ShipButtons } from './order-buttons';
import { GoodsCard, ProgressCard, RecipientCard, StatusCard } from './order-cards';
import { merchantOrderStrings } from './strings';

export function MerchantOrderScreen({ orderId }: ShippingRoutes['MerchantOrder']): ReactNode {
  const t = useStrings(merchantOrderStrings);
  const shared = useStrings(sharedOrderStrings);
  const resource = useResource('getMerchantOrder', { orderId }, { refreshOn: ['ordersChanged'] });
  const label = usePrintout('printLabels');
  const { data } = resource;

  return (
    <Screen
      title={shared.title}
      action={
        data?.actions.print === 'allowed' && (
          <Button
            variant="text"
            icon={Printer}
            label={t.label}
            busy={label.busy}
            onPress={() => label.run({ orderIds: [orderId] })}
          />
        )
      }
      footer={
        data?.actions.ship === 'allowed' ? (
          <ShipButtons order={data} />
        ) : (
          data?.actions.track === 'allowed' && (
            <Row>
              <TrackOrdersButton orderIds={[orderId]} />
            </Row>
          )
        )
      }
    >
      <Loaded resource={resource}>
        {(order) => (
          <>
            <StatusCard order={order} />
            {order.trackingNo !== null && <OrderReturns orderId={orderId} />}
            <RecipientCard order={order} />
            <GoodsCard order={order} />
            <ProgressCard order={order} />
            {order.actions.cancel === 'allowed' && <CancelButton order={order} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
