import { MAX_KEYWORD_LENGTH } from '@huoyuan/contract/endpoints/catalogue';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounced } from '../../../ui/use-debounced';
import { usePagedList } from '../../../data/use-paged-list';
import { useStrings } from '../../../i18n/strings';
import { useIsFocused } from '../../../navigation/focus';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { SearchField } from '../../../ui/search-field';
import { space } from '../../../ui/theme';
import { BrowsingScreen } from '../browsing-screen';
import { ProductGrid } from '../product-grid';
import { catalogueStrings } from '../strings';
import { CategoryChips } from './category-chips';
import { FilterBar } from './filter-bar';
import { type Filters, hasFilters } from './filters';
import { RecentSearches } from './recent-searches';
import { useRecentSearches } from './use-recent-searches';

export function SearchScreen(): ReactNode {
  const t = useStrings(catalogueStrings);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const keyword = useDebounced(typed.trim());
  const recent = useRecentSearches();

  // Results follow her typing, so opening one of them is what shows that a search was meant.
  const focused = useIsFocused();
  const rememberKeyword = useEffectEvent(() => recent.remember(keyword));
  useEffect(() => {
    if (!focused) rememberKeyword();
  }, [focused]);

  return (
    <BrowsingScreen
      header={
        <SearchField
          label={t.search}
          value={typed}
          onChangeText={setTyped}
          onSubmit={() => recent.remember(typed.trim())}
          maxLength={MAX_KEYWORD_LENGTH}
          autoFocus
        />
      }
    >
      <FilterBar filters={filters} onChange={setFilters} />
      {keyword !== '' || hasFilters(filters) ? (
        <Results
          // Another search starts at the top.
          key={JSON.stringify([keyword, filters])}
          keyword={keyword}
          filters={filters}
          onClearFilters={() => setFilters({})}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.start}>
          <RecentSearches recent={recent} onPick={setTyped} />
          <Card title={t.category}>
            <CategoryChips onPick={(category) => setFilters({ category })} />
          </Card>
        </ScrollView>
      )}
    </BrowsingScreen>
  );
}

interface ResultsProps {
  keyword: string;
  filters: Filters;
  onClearFilters: () => void;
}

function Results({ keyword, filters, onClearFilters }: ResultsProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const list = usePagedList('searchProducts', { keyword, ...filters });
  const filtered = hasFilters(filters);
  return (
    <ProductGrid
      list={list}
      empty={
        <EmptyState
          icon={SearchX}
          title={t.noResults}
          hint={filtered ? t.tryWithoutFilters : t.tryFewerWords}
          action={filtered ? { label: t.clearFilters, onPress: onClearFilters } : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ start: { gap: 10, padding: space.md } });
