import type { ReturnDetail } from '@huoyuan/contract/endpoints/returns';
import type { ReactNode } from 'react';
import { Loaded } from '../../../data/loaded';
import { useAction } from '../../../data/use-action';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { logisticsStrings } from '../../logistics/strings';
import { CopyableAddress } from '../../orders/parts/copyable-address';
import { TrackingEventButton } from '../../shipping/events/tracking-event-button';
import type { ReturnsRoutes } from '../routes';
import { PrintButtons } from '../steps/print-buttons';
import { StepButtons } from '../steps/step-buttons';
import { nextSteps } from '../steps/steps';
import { useReturnMoved } from '../steps/use-return-actions';
import { NumbersCard, ProgressCard, RequestCard } from './return-cards';
import { returnDetailStrings } from './strings';

/** One request, for either party. */
export function ReturnScreen({ returnId }: ReturnsRoutes['Return']): ReactNode {
  const t = useStrings(returnDetailStrings);
  const resource = useResource('getReturn', { returnId }, { refreshOn: ['ordersChanged'] });
  return (
    <Screen title={t.title} footer={resource.data && mainAction(resource.data)}>
      <Loaded resource={resource}>
        {(request) => (
          <>
            <RequestCard request={request} />
            {request.returnAddress && request.actions.sendBack === 'allowed' && (
              <Card title={t.returnAddress}>
                <CopyableAddress address={request.returnAddress} />
                <Banner message={t.keepSecret} />
              </Card>
            )}
            {request.actions.print === 'allowed' && (
              <Card title={t.exchangeAddress}>
                <CopyableAddress address={request.recipient} />
                <PrintButtons returnId={returnId} />
              </Card>
            )}
            <NumbersCard request={request} />
            <ProgressCard request={request} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function mainAction(request: ReturnDetail): ReactNode {
  const { id, orderId, actions } = request;
  if (actions.share === 'allowed') return <ShareButton orderId={orderId} parcelId={id} />;
  if (actions.trackExchange === 'allowed') return <TrackButton returnId={id} />;
  return nextSteps(request).length > 0 && <StepButtons request={request} />;
}

function ShareButton(parcel: { orderId: string; parcelId: string }): ReactNode {
  const t = useStrings(logisticsStrings);
  const { navigate } = useNavigation();
  return <Button label={t.shareLogistics} onPress={() => navigate('ShareLogistics', parcel)} />;
}

function TrackButton({ returnId }: { returnId: string }): ReactNode {
  const { deliverMessage } = useStrings(returnDetailStrings);
  const add = useAction('addExchangeTracking', {
    inline: true,
    subject: returnId,
    refusals: { returnMoved: useReturnMoved(), eventInFuture: null },
  });
  return (
    <TrackingEventButton
      action={add}
      deliverMessage={deliverMessage}
      onAdd={(event) => add.run({ returnId, ...event })}
    />
  );
}
