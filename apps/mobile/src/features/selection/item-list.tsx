import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList, headerOfCards } from '../../data/card-list';
import { useStore } from '../../data/store';
import type { Picks } from '../../data/use-picks';
import { usePull } from '../../data/use-pull';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { Chip, Chips } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/search-field';
import { space } from '../../ui/theme';
import { EVERYTHING, filterNames, narrow, type Narrowing } from './filters';
import { ItemRow } from './item-row';
import { SelectionStore } from './selection-store';
import { selectionStrings } from './strings';
import { TermsSheet } from './terms-sheet';

interface NarrowingProps {
  items: SelectionItem[];
  narrowing: Narrowing;
  onNarrow: (narrowing: Narrowing) => void;
}

interface ItemListProps extends NarrowingProps {
  listed: SelectionItem[];
  picks: Picks<ProductCard>;
}

export function ItemList({ listed, picks, ...controls }: ItemListProps): ReactNode {
  const t = useStrings(selectionStrings);
  const { navigate } = useNavigation();
  const pull = usePull(useStore(SelectionStore).refresh);
  const [edited, setEdited] = useState<SelectionItem>();

  if (controls.items.length === 0) {
    const browse = { label: t.browse, onPress: () => navigate('Home') };
    return <EmptyState icon={Store} title={t.empty} hint={t.emptyHint} action={browse} />;
  }
  return (
    <>
      <CardList
        data={listed}
        {...pull}
        keyExtractor={({ product }) => product.id}
        renderItem={({ item }) => (
          <ItemRow item={item} picks={picks} onEdit={() => setEdited(item)} />
        )}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<NarrowingCard {...controls} />}
        ListHeaderComponentStyle={headerOfCards}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t.noMatch}
            action={{ label: t.showAll, onPress: () => controls.onNarrow(EVERYTHING) }}
          />
        }
      />
      {edited && <TermsSheet item={edited} isSelected onClose={() => setEdited(undefined)} />}
    </>
  );
}

function NarrowingCard({ items, narrowing, onNarrow }: NarrowingProps): ReactNode {
  const t = useStrings(selectionStrings);
  return (
    <Card style={styles.narrowing}>
      <SearchField
        label={t.search}
        value={narrowing.keyword}
        onChangeText={(keyword) => onNarrow({ ...narrowing, keyword })}
      />
      <Chips label={t.show}>
        {filterNames.map((filter) => (
          <Chip
            key={filter}
            label={`${t.filters[filter]} ${narrow(items, { ...narrowing, filter }).length}`}
            selected={filter === narrowing.filter}
            onPress={() => onNarrow({ ...narrowing, filter })}
          />
        ))}
      </Chips>
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowing: { gap: 0, paddingTop: space.sm, paddingBottom: space.xs },
});
