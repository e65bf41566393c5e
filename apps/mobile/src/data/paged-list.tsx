import type { ViewToken } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '../i18n/strings';
import { ErrorState } from '../ui/empty-state';
import { Skeleton } from '../ui/skeleton';
import { colors, space } from '../ui/theme';
import { CardList, type CardListProps } from './card-list';
import { type AnyProblem, useProblemText } from './problem-text';
import { StaleBanner } from './stale-banner';
import { dataStrings } from './strings';
import type { Paged } from './use-paged-list';
import { usePull } from './use-pull';

/** The next page is asked for this far from the end, which is about a second of brisk scrolling. */
const SCREENS_AHEAD = 2;
const AT_FIRST_SIGHT = { minimumViewTime: 0 };
/** FlashList looks up the rows that have left sight, also while a new search has none yet. */
const NO_ITEMS: never[] = [];

interface PagedListProps<Item> extends Omit<CardListProps<Item>, 'data'> {
  list: Paged<Item, AnyProblem>;
  /** An EmptyState that says what to do next. */
  empty: ReactElement;
  skeleton?: ReactElement;
}

/** A list of cards with its skeleton, empty and error states, pull to refresh and paging. */
export function PagedList<Item>({
  list,
  empty,
  skeleton = <Skeleton />,
  ...flashList
}: PagedListProps<Item>): ReactNode {
  const t = useStrings(dataStrings);
  const textOf = useProblemText();
  const pull = usePull(list.refresh);
  const error = list.problem && textOf(list.problem);

  function tellSight({ viewableItems }: { viewableItems: ViewToken<Item>[] }): void {
    const places = viewableItems.map(({ index }) => index ?? 0);
    if (places.length > 0) list.see({ first: Math.min(...places), last: Math.max(...places) });
  }

  function placeholder(): ReactElement {
    if (list.items) return empty;
    return error ? <ErrorState message={error} onRetry={list.retry} /> : skeleton;
  }

  return (
    <View style={styles.fill}>
      {list.items && <StaleBanner problem={list.problem} onRetry={list.retry} />}
      <CardList
        data={list.items ?? NO_ITEMS}
        {...pull}
        onEndReached={list.loadMore}
        onEndReachedThreshold={SCREENS_AHEAD}
        viewabilityConfig={AT_FIRST_SIGHT}
        onViewableItemsChanged={tellSight}
        ListEmptyComponent={placeholder()}
        ListFooterComponent={
          list.hasMore && !error ? (
            <ActivityIndicator
              aria-label={t.loadingMore}
              // It is always there below the rows, where turning would cost a frame at every tick.
              animating={list.fetching}
              color={colors.muted}
              style={styles.more}
            />
          ) : null
        }
        {...flashList}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  more: { padding: space.lg },
});
