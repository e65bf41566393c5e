import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import { type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProblemText } from '../../data/problem-text';
import { useStore } from '../../data/store';
import { dataStrings } from '../../data/strings';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { useIsFocused } from '../../navigation/focus';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState, ErrorState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { space } from '../../ui/theme';
import { UnpaidBanner } from '../checkout/unpaid-checkouts';
import { CartFooter } from './cart-footer';
import { CartRowView } from './cart-rows';
import { CartStore } from './cart-store';
import type { CartRow } from './cart-view';
import { GoodsSheet, LineSheet } from './edit-sheets';
import { cartStrings } from './strings';

export const CartScreen = observer(function CartScreen(): ReactNode {
  const t = useStrings(cartStrings);
  const { retry } = useStrings(dataStrings);
  const { navigate } = useNavigation();
  const { view, problem, refresh } = useStore(CartStore);
  const focused = useIsFocused();
  const online = useOnline();
  const textOf = useProblemText();
  const list = useRef<FlashListRef<CartRow>>(null);
  const lastShown = useRef(-1);
  const toFix = view?.toFix ?? [];
  const error = problem && textOf(problem);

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
          label={t.pasteOrders}
          onPress={() => navigate('PasteOrders', {})}
        />
      }
      footer={view && view.rows.length > 0 && <CartFooter view={view} />}
    >
      <UnpaidBanner />
      {view && error && online ? (
        <Banner flush message={error} action={{ label: retry, onPress: refresh }} />
      ) : null}
      {toFix.length > 0 && (
        <Banner
          flush
          message={t.toFix(toFix.length)}
          action={{ label: t.show(toFix.length), onPress: showNextToFix }}
        />
      )}
      {view && <CartList ref={list} rows={view.rows} onRefresh={refresh} />}
      {!view &&
        (error ? (
          <ErrorState message={error} onRetry={refresh} />
        ) : (
          <Skeleton style={styles.content} />
        ))}
    </Screen>
  );
});

interface CartListProps {
  rows: CartRow[];
  onRefresh: () => Promise<unknown>;
  ref: Ref<FlashListRef<CartRow>>;
}

function CartList({ rows, onRefresh, ref }: CartListProps): ReactNode {
  const t = useStrings(cartStrings);
  const { navigate } = useNavigation();
  const [pulled, setPulled] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = rows.find((row) => row.id === openId);
  const close = (): void => setOpenId(undefined);

  function pull(): void {
    setPulled(true);
    void onRefresh().finally(() => setPulled(false));
  }

  if (rows.length === 0) {
    const browse = { label: t.browse, onPress: () => navigate('Home') };
    return <EmptyState icon={ShoppingCart} title={t.empty} hint={t.emptyHint} action={browse} />;
  }

  return (
    <>
      <FlashList
        ref={ref}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <CartRowView {...item} onOpen={setOpenId} />}
        refreshing={pulled}
        onRefresh={pull}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {opened?.kind === 'line' && <LineSheet line={opened} onClose={close} />}
      {opened?.kind === 'goods' && <GoodsSheet sku={opened.sku} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, paddingBottom: 2 } });
