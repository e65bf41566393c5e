import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { PutBackButton } from '../checkout/put-back-button';
import { ordersStrings } from './strings';

export function hasPayButton({ actions }: Order): boolean {
  return actions.pay === 'allowed' || actions.putBack === 'allowed';
}

/** Pays an order, or puts it back in the cart. Either way, it acts on the order's whole checkout. */
export function PayButton({ order, small }: { order: Order; small?: boolean }): ReactNode {
  const t = useStrings(ordersStrings);
  const { navigate } = useNavigation();
  const { checkoutId, actions } = order;
  if (actions.putBack === 'allowed') return <PutBackButton checkoutId={checkoutId} small={small} />;
  return (
    <Button
      small={small}
      variant={small ? 'soft' : 'primary'}
      label={t.pay}
      onPress={() => navigate('Pay', { checkoutId })}
    />
  );
}
