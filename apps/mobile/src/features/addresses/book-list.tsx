import type { Address } from '@huoyuan/contract/address';
import { MAX_SEARCH_LENGTH } from '@huoyuan/contract/endpoints/addresses';
import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { headerOfCards } from '../../data/card-list';
import { PagedList } from '../../data/paged-list';
import { usePagedList } from '../../data/use-paged-list';
import { useStrings } from '../../i18n/strings';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/search-field';
import { colors, space } from '../../ui/theme';
import { useDebounced } from '../../ui/use-debounced';
import { addressStrings } from './strings';

interface BookListProps {
  /** Above the entries, except while she searches. */
  header?: ReactElement;
  renderAddress: (address: Address) => ReactElement;
}

/** The Address Book's entries under their search field. */
export function BookList({ header, renderAddress }: BookListProps): ReactNode {
  const t = useStrings(addressStrings);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const book = usePagedList('listAddresses', { search });

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t.search}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <PagedList
        list={book}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderAddress(item)}
        ListHeaderComponent={search ? undefined : header}
        ListHeaderComponentStyle={headerOfCards}
        empty={
          search ? (
            <EmptyState icon={SearchX} title={t.noMatch} hint={t.noMatchHint} />
          ) : (
            <EmptyState icon={BookUser} title={t.emptyBook} hint={t.emptyBookHint} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.xs, backgroundColor: colors.card },
});
