import type { Output } from '@huoyuan/contract/calls';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { formatDateTime } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Divider, Row } from '../../../ui/layout';
import { Price } from '../../../ui/price';
import { Text } from '../../../ui/text';
import { formatTracking } from '../../logistics/format-tracking';
import { ParcelTimeline } from '../../logistics/parcel-timeline';
import { RecipientAndSender } from '../../orders/parts/copyable-address';
import { GoodsRow } from '../../orders/parts/goods-row';
import { sharedOrderStrings } from '../../orders/parts/strings';
import { OrderBadges } from '../order-badges';
import { shippingStrings } from '../strings';
import { CorrectButton } from './order-buttons';
import { merchantOrderStrings } from './strings';

interface OrderProps {
  order: Output<'getMerchantOrder'>;
}

export function StatusCard({ order }: OrderProps): ReactNode {
  const t = useStrings(merchantOrderStrings);
  const { shipBy } = useStrings(shippingStrings);
  const language = useLanguage();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text bold selectable>
          {order.number}
        </Text>
        <OrderBadges order={order} />
      </Row>
      {order.actions.ship === 'allowed' && (
        <Text color={order.late ? 'amber' : 'muted'}>
          {shipBy(formatDateTime(order.dispatchBy, language))}
        </Text>
      )}
      {order.cancelReason && <Text color="muted">{t.cancelReasons[order.cancelReason]}</Text>}
      {order.carrier && (
        <Row>
          <Text grow selectable>
            {formatTracking(order, language)}
          </Text>
          {order.actions.correct === 'allowed' && <CorrectButton order={order} />}
        </Row>
      )}
    </Card>
  );
}

export function RecipientCard({ order }: OrderProps): ReactNode {
  const t = useStrings(merchantOrderStrings);
  return (
    <Card>
      <RecipientAndSender order={order} />
      <Text variant="caption" color="muted">
        {t.confidential}
      </Text>
    </Card>
  );
}

export function GoodsCard({ order }: OrderProps): ReactNode {
  const t = useStrings(merchantOrderStrings);
  const shared = useStrings(sharedOrderStrings);
  const common = useStrings(commonStrings);
  const sums = [
    { label: shared.shippingFee, amount: order.shippingFee },
    { label: shared.total, amount: order.total },
    { label: t.refunded, amount: -order.refundTotal },
  ].filter(({ amount }) => amount !== 0);

  return (
    <Card>
      {order.lines.map((line) => (
        <GoodsRow key={line.id} goods={line} price={line.unitPrice}>
          <Text bold>× {line.qty}</Text>
        </GoodsRow>
      ))}
      {order.note !== '' && <Banner message={common.note(order.note)} />}
      <Divider />
      {sums.map(({ label, amount }) => (
        <Row key={label} justify="space-between">
          <Text color="muted">{label}</Text>
          <Price size="small" amount={amount} color={label === shared.total ? 'red' : 'text'} />
        </Row>
      ))}
    </Card>
  );
}

export function ProgressCard({ order: { events, history } }: OrderProps): ReactNode {
  const t = useStrings(merchantOrderStrings);
  const shared = useStrings(sharedOrderStrings);
  const { states } = useStrings(shippingStrings);
  const milestones = history.map(({ state, time }) => ({
    time,
    title: state === 'paid' ? t.paid : states[state],
    isDelivery: state === 'delivered',
  }));
  return (
    <Card title={shared.progress}>
      <ParcelTimeline events={events} milestones={milestones} />
    </Card>
  );
}
