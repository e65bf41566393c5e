import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded';
import { StaleBanner } from '../../data/stale-banner';
import { useStore } from '../../data/store';
import { useStrings } from '../../i18n/strings';
import { useIsFocused } from '../../navigation/focus';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { space } from '../../ui/theme';
import { UnpaidBanner } from '../checkout/unpaid-checkouts';
import { pasteStrings } from '../paste-orders/strings';
import { WaitingBanner } from '../paste-orders/waiting-banner';
import { CartFooter } from './cart-footer';
import { CartList, type CartListRef } from './cart-list';
import { CartStore } from './cart-store';
import { cartStrings } from './strings';

export const CartScreen = observer(function CartScreen(): ReactNode {
  const t = useStrings(cartStrings);
  const pasteOrders = useStrings(pasteStrings).title;
  const { navigate } = useNavigation();
  const { isLoaded, count, toFix, problem, refresh } = useStore(CartStore);
  const focused = useIsFocused();
  const list = useRef<CartListRef>(null);
  const lastShown = useRef(-1);

  // Prices and stock move while she is elsewhere.
  useEffect(() => {
    if (focused) void refresh();
  }, [focused, refresh]);

  function showNextToFix(): void {
    lastShown.current = toFix.find((index) => index > lastShown.current) ?? toFix[0] ?? 0;
    void list.current?.scrollToIndex({ index: lastShown.current, viewPosition: 0.1 });
  }

  return (
    <Screen
      title={t.cart}
      scroll={false}
      action={
        <Button
          variant="text"
          icon={ClipboardPaste}
          label={pasteOrders}
          onPress={() => navigate('PasteOrders', {})}
        />
      }
      footer={count > 0 && <CartFooter />}
    >
      <UnpaidBanner />
      <WaitingBanner flush />
      {isLoaded && <StaleBanner problem={problem} onRetry={refresh} />}
      {toFix.length > 0 && (
        <Banner
          flush
          message={t.toFix(toFix.length)}
          action={{ label: t.show(toFix.length), onPress: showNextToFix }}
        />
      )}
      <Loaded
        resource={{ data: isLoaded || undefined, problem, refresh }}
        refusals={{}}
        skeleton={<Skeleton style={styles.skeleton} />}
      >
        {() => <CartList ref={list} />}
      </Loaded>
    </Screen>
  );
});

const styles = StyleSheet.create({ skeleton: { padding: space.md } });
