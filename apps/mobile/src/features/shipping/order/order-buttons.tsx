import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import { formatYuan } from '@huoyuan/domain/money';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { useConfirm, useToast } from '../../../ui/overlays';
import { sharedOrderStrings } from '../../orders/parts/strings';
import { ShipSheet } from '../ship-sheet';
import { shippingStrings } from '../strings';
import { useAcceptOrders, useOrderMoved } from '../use-order-actions';
import { merchantOrderStrings } from './strings';

interface OrderProps {
  order: MerchantOrder;
}

export function ShipButtons({ order }: OrderProps): ReactNode {
  const t = useStrings(shippingStrings);
  const [open, setOpen] = useState(false);
  const accept = useAcceptOrders();
  return (
    <Row>
      {order.actions.accept === 'allowed' && (
        <Button
          grow
          variant="soft"
          label={t.accept}
          busy={accept.busy}
          onPress={() => accept.run({ orderIds: [order.id] })}
        />
      )}
      <Button grow label={t.ship} onPress={() => setOpen(true)} />
      {open && <ShipSheet order={order} onClose={() => setOpen(false)} />}
    </Row>
  );
}

export function CorrectButton({ order }: OrderProps): ReactNode {
  const t = useStrings(shippingStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="soft"
        icon={Pencil}
        label={t.correctNumber}
        onPress={() => setOpen(true)}
      />
      {open && <ShipSheet order={order} onClose={() => setOpen(false)} />}
    </>
  );
}

export function CancelButton({ order }: OrderProps): ReactNode {
  const t = useStrings(merchantOrderStrings);
  const shared = useStrings(sharedOrderStrings);
  const toast = useToast();
  const confirm = useConfirm();
  const cancel = useAction('cancelMerchantOrder', {
    refusals: { orderMoved: useOrderMoved() },
    onDone: () => toast(t.cancelled),
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t.cancelTitle,
      message: t.cancelMessage(formatYuan(order.total)),
      confirmLabel: t.cancel,
      cancelLabel: shared.keep,
    });
    if (agreed) await cancel.run({ orderId: order.id });
  }

  return <Button variant="text" label={t.cancel} busy={cancel.busy} onPress={ask} />;
}
