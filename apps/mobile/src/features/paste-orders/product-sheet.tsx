import type { Orderable } from '@huoyuan/contract/order-draft';
import { FlashList } from '@shopify/flash-list';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Picture } from '../../ui/picture';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/theme';
import { pasteStrings } from './strings';

interface ProductSheetProps {
  products: Orderable[];
  /** A further choice, above the products. */
  header?: ReactElement;
  onPick: (product: Orderable) => void;
  onClose: () => void;
}

export function ProductSheet({ products, header, onPick, onClose }: ProductSheetProps): ReactNode {
  const t = useStrings(pasteStrings);
  const { backend } = usePorts();
  const [search, setSearch] = useState('');
  const found = products.filter(({ title, customTitle, itemCode }) =>
    [title, customTitle, itemCode].join('\n').toLowerCase().includes(search.trim().toLowerCase()),
  );

  return (
    <Sheet title={t.chooseProduct} onClose={onClose} scroll={false}>
      <View style={styles.inset}>
        <SearchField label={t.searchProducts} value={search} onChangeText={setSearch} />
      </View>
      <FlashList
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.inset}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={PackageSearch} title={t.noSuchProduct} hint={t.noProductsHint} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.customTitle ?? item.title}
            subtitle={item.itemCode}
            leading={<Picture uri={backend.url(item.thumbnailPath)} size={44} />}
            onPress={() => {
              onClose();
              onPick(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg } });
