import { MAX_KEYWORD_LENGTH } from '@huoyuan/contract/endpoints/catalogue';
import type { Orderable } from '@huoyuan/contract/order-draft';
import { FlashList } from '@shopify/flash-list';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '../../data/loaded';
import { usePorts } from '../../data/ports';
import { useAction } from '../../data/use-action';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Picture } from '../../ui/picture';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import type { Press } from '../../ui/touchable';
import { useDebounced } from '../../ui/use-debounced';
import type { Shelf } from './shelf';
import { pasteStrings } from './strings';

interface ProductSheetProps {
  shelf: Shelf;
  /** Above the products: a further choice, or the words that she chooses by. */
  header?: ReactElement;
  onPick: (product: Orderable) => void;
  onClose: () => void;
}

/** Her own products and, once she searches, all other goods under them. */
export function ProductSheet({ shelf, header, onPick, onClose }: ProductSheetProps): ReactNode {
  const t = useStrings(pasteStrings);
  const [search, setSearch] = useState('');
  const keyword = useDebounced(search.trim());
  const found = shelf.products.filter(({ title, customTitle, itemCode }) =>
    [title, customTitle, itemCode].join('\n').toLowerCase().includes(keyword.toLowerCase()),
  );
  const none = found.length === 0 && (
    <EmptyState
      icon={PackageSearch}
      title={keyword ? t.noSuchProduct : t.searchAll}
      hint={t.searchHint}
    />
  );

  function pick(product: Orderable): void {
    onClose();
    if (!shelf.product(product.id)) shelf.add(product);
    onPick(product);
  }

  return (
    <Sheet title={t.chooseProduct} onClose={onClose} scroll={false}>
      <View style={styles.inset}>
        <SearchField
          label={t.searchAll}
          value={search}
          onChangeText={setSearch}
          maxLength={MAX_KEYWORD_LENGTH}
          autoFocus={shelf.products.length === 0}
        />
      </View>
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.inset}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        ListFooterComponent={
          <View>{keyword ? <OtherGoods {...{ keyword, shelf, none }} onPick={pick} /> : none}</View>
        }
        renderItem={({ item }) => (
          <ProductRow
            product={{ ...item, title: item.customTitle ?? item.title }}
            onPress={() => pick(item)}
          />
        )}
      />
    </Sheet>
  );
}

interface OtherGoodsProps extends Pick<ProductSheetProps, 'shelf' | 'onPick'> {
  keyword: string;
  none: ReactNode;
}

function OtherGoods({ keyword, shelf, none, onPick }: OtherGoodsProps): ReactNode {
  const t = useStrings(pasteStrings);
  const results = useResource('searchProducts', { keyword });
  const load = useAction('getPasteContext', {
    onDone({ products }, { productIds = [] }) {
      const product = products.find(({ id }) => productIds.includes(id));
      // If it is missing, it has just gone off sale.
      return product ? onPick(product) : results.refresh();
    },
  });

  return (
    <Loaded resource={results} skeleton={<Skeleton rows={2} />}>
      {({ items }) => {
        const others = items.filter(({ id }) => !shelf.product(id));
        if (others.length === 0) return none;
        return (
          <>
            <Text role="heading" variant="caption" color="muted" style={styles.header}>
              {t.otherGoods}
            </Text>
            {others.map((product) => (
              <ProductRow
                key={product.id}
                product={product}
                disabled={load.busy}
                onPress={() => load.run({ productIds: [product.id] })}
              />
            ))}
          </>
        );
      }}
    </Loaded>
  );
}

interface ProductRowProps {
  product: { title: string; thumbnailPath: string; itemCode?: string };
  disabled?: boolean;
  onPress: Press;
}

function ProductRow({ product, ...press }: ProductRowProps): ReactNode {
  const { backend } = usePorts();
  return (
    <ListRow
      {...press}
      title={product.title}
      titleLines={2}
      subtitle={product.itemCode}
      leading={<Picture uri={backend.url(product.thumbnailPath)} size={44} />}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  header: { paddingVertical: space.xs },
});
