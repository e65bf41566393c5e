import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { shippingStrings } from './strings';
import { TrackingNumberSheet } from './tracking-number-sheet';
import { useOrderMoved } from './use-order-actions';

/** Ships an order or, where it already has a number, corrects that. */
export function ShipSheet({
  order,
  onClose,
}: {
  order: MerchantOrder;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(shippingStrings);
  const toast = useToast();
  const { carrier, trackingNo } = order;
  const current = carrier && trackingNo ? { carrier, trackingNo } : undefined;
  const save = useAction(current ? 'correctTracking' : 'addTracking', {
    inline: true,
    subject: order.id,
    refusals: { orderMoved: useOrderMoved(), sharedNumber: t.sharedNumber, eventInFuture: null },
    onDone() {
      onClose();
      toast(current ? t.corrected : t.shipped);
    },
  });

  return (
    <TrackingNumberSheet
      title={current ? t.correctNumber : t.shipTo(order.recipient.name)}
      submitLabel={current ? t.saveNumber : t.markShipped}
      current={current}
      error={save.error}
      onSubmit={(number) => save.run({ orderId: order.id, ...number })}
      onClose={onClose}
    />
  );
}
