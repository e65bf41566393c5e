import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { CartStore } from './cart-store';
import { cartStrings } from './strings';
import { TotalsBar } from './totals-bar';

/** The totals and Checkout, under whatever stands in its way. */
export const CartFooter = observer(function CartFooter(): ReactNode {
  const t = useStrings(cartStrings);
  const online = useOnline();
  const { navigate } = useNavigation();
  const { view } = useStore(CartStore);
  if (!view) return null;

  const obstacle = online ? view.toFix.length > 0 && t.fixFirst : t.offline;
  const note = obstacle || (view.checkoutCount > 1 && t.inParts(view.checkoutCount));

  return (
    <>
      {note && (
        <Text role="status" variant="caption" color={obstacle ? 'amber' : 'muted'}>
          {note}
        </Text>
      )}
      <TotalsBar totals={view} orderCount={view.orderCount}>
        <Button
          label={t.checkout}
          disabled={obstacle !== false}
          onPress={() => navigate('Checkout')}
        />
      </TotalsBar>
    </>
  );
});
