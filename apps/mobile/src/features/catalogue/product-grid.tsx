import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../data/paged-list';
import type { AnyProblem } from '../../data/problem-text';
import type { Paged } from '../../data/use-paged-list';
import { Card } from '../../ui/card';
import { Bone, Skeleton } from '../../ui/skeleton';
import { space } from '../../ui/theme';
import { ProductTile } from './product-tile';

interface ProductGridProps {
  list: Paged<ProductCard, AnyProblem>;
  empty: ReactElement;
  /** Scrolls away with the first row. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<ProductCard>>;
}

/** Products in two columns: every feed, and search results. */
export function ProductGrid({ list, empty, header, ref }: ProductGridProps): ReactNode {
  return (
    <PagedList
      ref={ref}
      list={list}
      empty={empty}
      skeleton={<GridSkeleton />}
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
  return (
    <View style={styles.cell}>
      <ProductTile product={item} />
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

const HALF_GAP = 5;

const styles = StyleSheet.create({
  grid: { padding: space.md - HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  half: { width: '50%' },
});
