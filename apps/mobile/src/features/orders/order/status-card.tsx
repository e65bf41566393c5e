import type { OrderDetail } from '@huoyuan/contract/endpoints/orders';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { formatTracking } from '../../logistics/format-tracking';
import { useCopy } from '../../sharing/use-copy';
import { OrderNews } from '../order-news';
import { RecipientAndSender } from '../parts/copyable-address';
import { LateBadge } from '../parts/state-badges';
import { ordersStrings } from '../strings';
import { orderDetailStrings } from './strings';

export function StatusCard({ order }: { order: OrderDetail }): ReactNode {
  const t = useStrings(orderDetailStrings);
  const { states } = useStrings(ordersStrings);
  const language = useLanguage();
  const copy = useCopy();
  const { trackingNo } = order;

  return (
    <Card>
      <Row wrap>
        <Text role="heading" variant="title">
          {states[order.state]}
        </Text>
        <LateBadge order={order} />
      </Row>
      <OrderNews order={order} />
      {order.late && order.actions.cancel === 'allowed' && <Banner message={t.lateHint} />}
      {trackingNo ? (
        <Row>
          <Text grow bold selectable>
            {formatTracking(order, language)}
          </Text>
          <IconButton
            variant="muted"
            icon={Copy}
            label={t.copyTrackingNo}
            onPress={() => copy(trackingNo)}
          />
        </Row>
      ) : null}
      <Divider />
      <RecipientAndSender order={order} />
    </Card>
  );
}
