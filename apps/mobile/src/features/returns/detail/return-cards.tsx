import type { ReturnDetail } from '@huoyuan/contract/endpoints/returns';
import type { OrderActor } from '@huoyuan/domain/order-states';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useAccount } from '../../account/use-account';
import { formatTracking } from '../../logistics/format-tracking';
import { ParcelTimeline } from '../../logistics/parcel-timeline';
import { shippingStrings } from '../../shipping/strings';
import { ReturnSummary } from '../return-summary';
import { ParcelSheet } from '../steps/step-sheets';
import { returnsStrings } from '../strings';
import { ReturnPhotos } from './return-photos';
import { returnDetailStrings } from './strings';

interface DetailProps {
  request: ReturnDetail;
}

export function RequestCard({ request }: DetailProps): ReactNode {
  const t = useStrings(returnDetailStrings);
  const { kind, exchangeVariant, reason, disputeReason, rejectionReason, photos } = request;
  return (
    <Card>
      <ReturnSummary request={request}>
        {reason !== '' && <Text selectable>{t.reason(reason)}</Text>}
        {photos.length > 0 && <ReturnPhotos paths={photos} />}
      </ReturnSummary>
      {kind === 'refund' && exchangeVariant !== null && <Banner message={t.noStock} />}
      {disputeReason !== null && <Banner message={t.disputedFor(disputeReason)} />}
      {rejectionReason !== null && <Banner tone="red" message={t.rejectedFor(rejectionReason)} />}
    </Card>
  );
}

/** The numbers of both parcels, and the way to the order. */
export function NumbersCard({ request }: DetailProps): ReactNode {
  const t = useStrings(returnDetailStrings);
  const common = useStrings(commonStrings);
  const { correctNumber } = useStrings(shippingStrings);
  const language = useLanguage();
  const { navigate } = useNavigation();
  const orderRoute = useAccount().role === 'merchant' ? 'MerchantOrder' : 'Order';
  const [correcting, setCorrecting] = useState(false);
  const { orderId, actions } = request;
  const parcels = [
    { title: t.exchangeParcel, parcel: request.exchangeParcel, correct: actions.sendExchange },
    { title: t.returnParcel, parcel: request.returnParcel, correct: actions.sendBack },
  ].flatMap(({ parcel, ...row }) => (parcel ? { ...row, ...parcel } : []));

  return (
    <>
      <Card rows>
        {parcels.map(({ title, correct, ...parcel }) => (
          <ListRow
            key={title}
            icon={Truck}
            title={title}
            subtitle={formatTracking(parcel, language)}
            control={
              correct === 'allowed' && (
                <IconButton
                  variant="soft"
                  icon={Pencil}
                  label={correctNumber}
                  onPress={() => setCorrecting(true)}
                />
              )
            }
          />
        ))}
        <ListRow
          icon={Package}
          title={common.viewOrder}
          subtitle={`${request.recipient.name} · ${request.number}`}
          onPress={() => navigate(orderRoute, { orderId })}
        />
      </Card>
      {correcting && <ParcelSheet request={request} onClose={() => setCorrecting(false)} />}
    </>
  );
}

export function ProgressCard({ request: { history, events } }: DetailProps): ReactNode {
  const t = useStrings(returnDetailStrings);
  const { states } = useStrings(returnsStrings);
  const byOthers: Partial<Record<OrderActor, (state: string) => string>> = {
    system: t.byClock,
    operator: t.byOperator,
  };
  const milestones = history.map(({ state, actor, time }) => ({
    time,
    title: byOthers[actor]?.(states[state]) ?? states[state],
  }));
  return (
    <Card title={t.progress}>
      <ParcelTimeline events={events} milestones={milestones} />
    </Card>
  );
}
