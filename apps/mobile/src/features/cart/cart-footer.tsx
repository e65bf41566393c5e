import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useRef } from 'react';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { CartView } from './cart-view';
import { cartStrings } from './strings';
import { TotalsBar } from './totals-bar';

interface CartFooterProps {
  view: CartView;
  onShowRow: (index: number) => void;
}

/** The totals and Checkout, under whatever stands in its way. */
export function CartFooter({ view, onShowRow }: CartFooterProps): ReactNode {
  const t = useStrings(cartStrings);
  const online = useOnline();
  const { navigate } = useNavigation();
  const lastShown = useRef(-1);
  const { toFix, checkoutCount } = view;

  function showNext(): void {
    lastShown.current = toFix.find((index) => index > lastShown.current) ?? toFix[0] ?? 0;
    onShowRow(lastShown.current);
  }

  const canCheckOut = online && toFix.length === 0;
  return (
    <>
      {!online && <Banner tone="neutral" icon={WifiOff} message={t.offline} />}
      {online && toFix.length > 0 && (
        <Banner
          message={t.toFix(toFix.length)}
          action={{ label: t.show(toFix.length), onPress: showNext }}
        />
      )}
      {canCheckOut && checkoutCount > 1 && (
        <Banner tone="neutral" message={t.inParts(checkoutCount)} />
      )}
      <TotalsBar totals={view} orderCount={view.orderCount}>
        <Button label={t.checkout} disabled={!canCheckOut} onPress={() => navigate('Checkout')} />
      </TotalsBar>
    </>
  );
}
