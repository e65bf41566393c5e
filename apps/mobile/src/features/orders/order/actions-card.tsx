import type { OrderDetail } from '@huoyuan/contract/endpoints/orders';
import { formatYuan } from '@huoyuan/domain/money';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useAction } from '../../../data/use-action';
import { formatDateTime } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Card } from '../../../ui/card';
import type { Question } from '../../../ui/confirm-dialog';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { useConfirm } from '../../../ui/overlays';
import { useCopyCheckoutTracking } from '../../logistics/use-copy-tracking';
import { usePlainCopy } from '../../sharing/use-copy';
import { sharedOrderStrings } from '../parts/strings';
import { ordersStrings } from '../strings';
import { orderDetailStrings } from './strings';

/** Gives a function that asks, and then does what cannot be undone. */
function useFinalStep(
  name: 'cancelOrder' | 'confirmReceipt',
  orderId: string,
  question: Question,
): () => Promise<void> {
  const { obstacles } = useStrings(ordersStrings);
  const confirm = useConfirm();
  const step = useAction(name, { refusals: { notAllowed: ({ reason }) => obstacles[reason] } });
  return async () => {
    if (!step.busy && (await confirm(question))) await step.run({ orderId });
  };
}

/** What she can do with the order. What she cannot is dimmed, with the reason. */
export function ActionsCard({ order }: { order: OrderDetail }): ReactNode {
  const t = useStrings(orderDetailStrings);
  const copy = usePlainCopy();
  const copyCheckout = useCopyCheckoutTracking();
  const { number, checkoutId, checkoutOrderCount } = order;
  return (
    <Card rows>
      {order.paidAt !== null && checkoutOrderCount > 1 && (
        <ListRow
          icon={ClipboardList}
          title={t.copyCheckout}
          subtitle={t.copyCheckoutHint(checkoutOrderCount)}
          onPress={() => copyCheckout.run({ checkoutId })}
        />
      )}
      {order.state !== 'cancelled' && <Changes order={order} />}
      <ListRow
        icon={Hash}
        title={t.number}
        subtitle={number}
        control={
          <IconButton
            variant="muted"
            icon={Copy}
            label={t.copyNumber}
            onPress={() => copy(number)}
          />
        }
      />
    </Card>
  );
}

function Changes({ order }: { order: OrderDetail }): ReactNode {
  const t = useStrings(orderDetailStrings);
  const shared = useStrings(sharedOrderStrings);
  const { obstacles, correctAddress } = useStrings(ordersStrings);
  const language = useLanguage();
  const { navigate } = useNavigation();
  const { id: orderId, actions, autoDeliverAt } = order;

  const confirmReceipt = useFinalStep('confirmReceipt', orderId, {
    title: t.receiptTitle,
    message: shared.startsReturnWindow,
    confirmLabel: t.confirmReceipt,
    cancelLabel: t.notYet,
  });
  const cancel = useFinalStep('cancelOrder', orderId, {
    title: t.cancelTitle,
    message: t.cancelMessage(formatYuan(order.total)),
    confirmLabel: t.cancel,
    cancelLabel: shared.keep,
  });

  type Verdict = 'allowed' | keyof typeof obstacles;
  const offered = (
    verdict: Verdict,
    wording: Partial<Record<Verdict, string>> = {},
  ): { disabled: boolean; subtitle: string | undefined } => ({
    disabled: verdict !== 'allowed',
    subtitle: { ...obstacles, ...wording }[verdict],
  });
  const autoDelivery = autoDeliverAt ? t.autoDelivery(formatDateTime(autoDeliverAt, language)) : '';

  return (
    <>
      <ListRow
        icon={MapPin}
        title={correctAddress}
        onPress={() => navigate('CorrectAddress', { orderId })}
        {...offered(actions.correctAddress)}
      />
      <ListRow
        danger
        icon={CircleX}
        title={t.cancel}
        onPress={cancel}
        {...offered(actions.cancel, { accepted: t.cancelLater })}
      />
      <ListRow
        icon={PackageCheck}
        title={t.confirmReceipt}
        onPress={confirmReceipt}
        {...offered(actions.confirmReceipt, { allowed: autoDelivery })}
      />
    </>
  );
}
