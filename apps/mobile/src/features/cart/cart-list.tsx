import type { FlashListRef } from '@shopify/flash-list';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { observer } from 'mobx-react-lite';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '../../data/card-list';
import { useStore } from '../../data/store';
import { usePull } from '../../data/use-pull';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { EmptyState } from '../../ui/empty-state';
import { space } from '../../ui/theme';
import { CartRowView } from './cart-rows';
import { CartStore } from './cart-store';
import { GoodsSheet } from './goods-sheet';
import { LineSheet } from './line-sheet';
import { cartStrings } from './strings';

export type CartListRef = FlashListRef<CartStore['outline'][number]>;

export const CartList = observer(function CartList({ ref }: { ref: Ref<CartListRef> }): ReactNode {
  const t = useStrings(cartStrings);
  const { navigate } = useNavigation();
  const { outline, refresh } = useStore(CartStore);
  const pull = usePull(refresh);
  const [openId, setOpenId] = useState<string>();

  if (outline.length === 0) {
    const browse = { label: t.browse, onPress: () => navigate('Home') };
    return <EmptyState icon={ShoppingCart} title={t.empty} hint={t.emptyHint} action={browse} />;
  }

  return (
    <>
      <CardList
        ref={ref}
        data={outline}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <CurrentRow id={item.id} setOpenId={setOpenId} />}
        {...pull}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.content}
      />
      {openId !== undefined && <RowSheet id={openId} setOpenId={setOpenId} />}
    </>
  );
});

interface RowProps {
  id: string;
  setOpenId: (id: string | undefined) => void;
}

const CurrentRow = observer(function CurrentRow({ id, setOpenId }: RowProps): ReactNode {
  const row = useStore(CartStore).rowsById.get(id);
  return row && <CartRowView {...row} onOpen={setOpenId} />;
});

const RowSheet = observer(function RowSheet({ id, setOpenId }: RowProps): ReactNode {
  const row = useStore(CartStore).rowsById.get(id);
  const close = (): void => setOpenId(undefined);
  if (row?.kind === 'line') return <LineSheet line={row} onClose={close} />;
  return row?.kind === 'goods' && <GoodsSheet sku={row.sku} onClose={close} />;
});

const styles = StyleSheet.create({ content: { padding: space.md, paddingBottom: 2 } });
