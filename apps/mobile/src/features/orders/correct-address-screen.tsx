import type { Order } from '@huoyuan/contract/endpoints/orders';
import { formatYuan } from '@huoyuan/domain/money';
import type { ReactNode } from 'react';
import { FreshlyLoaded } from '../../data/freshly-loaded';
import { useAction } from '../../data/use-action';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard, useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AddressForm } from '../addresses/address-form';
import { useAddressForm } from '../addresses/use-address-form';
import type { OrdersRoutes } from './routes';
import { ordersStrings } from './strings';

export function CorrectAddressScreen({ orderId }: OrdersRoutes['CorrectAddress']): ReactNode {
  const t = useStrings(ordersStrings);
  return (
    <FreshlyLoaded title={t.correctAddress} resource={useResource('getOrder', { orderId })}>
      {(order) => <Correction order={order} />}
    </FreshlyLoaded>
  );
}

function Correction({ order: { id: orderId, recipient } }: { order: Order }): ReactNode {
  const t = useStrings(ordersStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const { finish } = useNavigation();
  const form = useAddressForm(recipient);
  useLeaveGuard(form.dirty);

  const correct = useAction('correctOrderAddress', {
    subject: orderId,
    inline: true,
    refusals: {
      notAllowed: ({ reason }) => t.obstacles[reason],
      feeWouldChange: ({ shippingFee }) => t.feeWouldChange(formatYuan(shippingFee)),
    },
    onDone() {
      finish();
      toast(t.addressCorrected);
    },
  });

  const footer = (
    <Button
      label={common.save}
      disabled={!form.address || !form.dirty}
      busy={correct.busy}
      onPress={() => correct.run({ orderId, address: form.shown.fields })}
    />
  );
  return (
    <Screen title={t.correctAddress} error={correct.error} footer={footer}>
      <AddressForm form={form} />
      <Text center variant="caption" color="muted">
        {t.correctHint}
      </Text>
    </Screen>
  );
}
