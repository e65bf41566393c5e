import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../data/paged-list';
import type { Span } from '../../data/pager';
import type { AnyProblem } from '../../data/problem-text';
import type { Paged } from '../../data/use-paged-list';
import { useProvided } from '../../data/use-provided';
import { useIsFocused } from '../../navigation/focus';
import { Card } from '../../ui/card';
import { Bone, Skeleton } from '../../ui/skeleton';
import { space } from '../../ui/theme';
import { PicksContext, SetListedContext } from './picks-context';
import { ProductTile, TILE_MARGIN } from './product-tile';
import { usePicturesAhead } from './use-pictures-ahead';

/** Rows are tall and drawn well ahead, so the list need not hear of every frame. */
const SCROLL_EVENT_MS = 40;

/** A row is one item of the list, which would otherwise lay it out twice to level its columns. */
export type Pair = [left: ProductCard, right: ProductCard | undefined];

interface ProductGridProps {
  list: Paged<ProductCard, AnyProblem>;
  empty: ReactElement;
  /** Scrolls away with the first row. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Pair>>;
}

/** Products in two columns: every feed, and search results. */
export function ProductGrid({ list, empty, header, ref }: ProductGridProps): ReactNode {
  const pairs = useMemo(() => list.items && pairsOf(list.items), [list.items]);
  const loadPicturesAfter = usePicturesAhead(list.items);

  function see(rows: Span): void {
    const products = { first: 2 * rows.first, last: 2 * rows.last + 1 };
    list.see(products);
    loadPicturesAfter(products);
  }

  const setListed = useProvided(SetListedContext);
  const { isOpen } = useProvided(PicksContext);
  const isPicking = useIsFocused() && isOpen;
  useEffect(() => {
    if (!isPicking) return;
    setListed(list.items?.slice(0, list.reach));
    return () => setListed(undefined);
  }, [isPicking, list.items, list.reach, setListed]);

  return (
    <PagedList
      ref={ref}
      list={{ ...list, items: pairs, see }}
      empty={empty}
      skeleton={<GridSkeleton />}
      keyExtractor={([left]) => left.id}
      renderItem={renderPair}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ItemSeparatorComponent={null}
      scrollEventThrottle={SCROLL_EVENT_MS}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
    />
  );
}

function pairsOf(products: ProductCard[]): Pair[] {
  return products
    .filter((_, place) => place % 2 === 0)
    .map((left, row) => [left, products[2 * row + 1]]);
}

function renderPair({ item: [left, right] }: { item: Pair }): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <ProductTile product={left} />
      </View>
      <View style={styles.half}>{right && <ProductTile product={right} />}</View>
    </View>
  );
}

function GridSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 6 }, (_, place) => (
        <View key={place} style={[styles.cell, styles.half]}>
          <Card>
            <Bone height={150} />
            <Bone />
            <Bone width="60%" />
            <Bone width="40%" height={22} />
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.md - TILE_MARGIN },
  cell: { flexGrow: 1, padding: TILE_MARGIN },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  pair: { flexDirection: 'row' },
  half: { width: '50%' },
});
