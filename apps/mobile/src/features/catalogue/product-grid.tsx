import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../data/paged-list';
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

interface ProductGridProps {
  list: Paged<ProductCard, AnyProblem>;
  empty: ReactElement;
  /** Scrolls away with the first row. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<ProductCard>>;
}

/** Products in two columns: every feed, and search results. */
export function ProductGrid({ list, empty, header, ref }: ProductGridProps): ReactNode {
  const loadPicturesAfter = usePicturesAhead(list.items);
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
      list={list}
      empty={empty}
      skeleton={<GridSkeleton />}
      onSight={loadPicturesAfter}
      numColumns={2}
      keyExtractor={(product) => product.id}
      renderItem={renderProduct}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ItemSeparatorComponent={null}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
    />
  );
}

function renderProduct({ item }: { item: ProductCard }): ReactElement {
  return <ProductTile product={item} />;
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
  half: { width: '50%' },
});
