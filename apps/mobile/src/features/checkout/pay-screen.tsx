import type { Checkout } from '@huoyuan/contract/endpoints/checkout';
import { formatYuan } from '@huoyuan/domain/money';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Loaded } from '../../data/loaded';
import { useStore } from '../../data/store';
import { useAction } from '../../data/use-action';
import { useOnline } from '../../data/use-online';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { Bone, Skeleton } from '../../ui/skeleton';
import { CartStore } from '../cart/cart-store';
import { PaymentStatus } from './payment-status';
import { PutBackButton } from './put-back-button';
import type { CheckoutRoutes } from './routes';
import { payStrings } from './strings';
import { type Payment, standingOf, usePayment } from './use-payment';

export function PayScreen({
  checkoutId,
  atOnce = false,
  hasNext = false,
}: CheckoutRoutes['Pay']): ReactNode {
  const t = useStrings(payStrings);
  const payment = usePayment(checkoutId, atOnce);
  const checkout = payment.resource.data;
  const isUnpaid = checkout?.actions.cancel === 'allowed';

  const footer =
    checkout &&
    (isUnpaid ? (
      <UnpaidButtons checkout={checkout} payment={payment} />
    ) : (
      <NextSteps checkout={checkout} hasNext={hasNext} />
    ));
  const skeleton = (
    <Skeleton>
      <Bone height={300} />
    </Skeleton>
  );

  return (
    <Screen title={t.title} error={isUnpaid ? payment.error : undefined} footer={footer}>
      <Loaded resource={payment.resource} skeleton={skeleton}>
        {(loaded) => (
          <PaymentStatus checkout={loaded} standing={standingOf(loaded, payment.wasSent)} />
        )}
      </Loaded>
    </Screen>
  );
}

function UnpaidButtons({ checkout, payment }: { checkout: Checkout; payment: Payment }): ReactNode {
  const t = useStrings(payStrings);
  const online = useOnline();
  const confirm = useConfirm();
  const cancel = useAction('cancelCheckout', { refusals: { alreadyPaid: t.alreadyPaid } });
  const isFirstTry = standingOf(checkout, payment.wasSent) === 'unpaid';

  async function askToCancel(): Promise<void> {
    if (await confirm(t.cancelQuestion)) await cancel.run({ checkoutId: checkout.id });
  }

  return (
    <Row wrap>
      <Button
        grow
        variant="neutral"
        label={t.cancel}
        busy={cancel.busy}
        disabled={!online}
        onPress={askToCancel}
      />
      <Button
        grow
        label={isFirstTry ? t.pay(formatYuan(checkout.total)) : t.retry}
        busy={payment.starting}
        disabled={!online || checkout.actions.pay !== 'allowed'}
        onPress={payment.start}
      />
    </Row>
  );
}

interface NextStepsProps {
  checkout: Checkout;
  hasNext: boolean;
}

/** Where she goes from a checkout that is paid or cancelled. A group place has no orders yet. */
const NextSteps = observer(function NextSteps({ checkout, hasNext }: NextStepsProps): ReactNode {
  const t = useStrings(payStrings);
  const common = useStrings(commonStrings);
  const { navigate, replace, finish } = useNavigation();
  const cart = useStore(CartStore);

  const { id: checkoutId, stage, actions, orderIds } = checkout;
  const ordersLeft = hasNext ? (cart.view?.orderCount ?? 0) : 0;

  if (orderIds.length === 0 || actions.putBack === 'alreadyPutBack') {
    return <Button label={common.done} onPress={finish} />;
  }
  if (stage === 'cancelled') return <PutBackButton checkoutId={checkoutId} />;
  if (ordersLeft > 0) {
    return <Button label={t.next(ordersLeft)} onPress={() => replace('Checkout')} />;
  }
  return (
    <Row>
      <Button grow variant="soft" label={common.done} onPress={finish} />
      <Button grow label={t.viewOrders} onPress={() => navigate('Orders')} />
    </Row>
  );
});
