import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../ui/theme';

export interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen's cards, however many. Only those in view are drawn. */
export function CardList<Item>(props: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      // A phone's default. A browser's would keep twice as many rows out of sight.
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first row is put above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}

/** A `ListHeaderComponentStyle` that spaces a header of cards like the rows. */
export const headerOfCards = { gap: 10, paddingBottom: 10 };

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.md },
  gap: { height: 10 },
});
