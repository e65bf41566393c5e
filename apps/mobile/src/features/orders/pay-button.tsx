import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { ordersStrings } from './strings';

/** For an order that was never paid. Pay takes the money, or puts a cancelled checkout back in the cart. */
export function PayButton({ order, small }: { order: Order; small?: boolean }): ReactNode {
  const t = useStrings(ordersStrings);
  const { navigate } = useNavigation();
  return (
    <Button
      small={small}
      variant={small ? 'soft' : 'primary'}
      label={order.actions.pay === 'allowed' ? t.pay : t.orderAgain}
      onPress={() => navigate('Pay', { checkoutId: order.checkoutId })}
    />
  );
}
