import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../ui/theme';

/** Cards that are all on the phone already, however many. Only those in view are drawn. */
export function CardList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { padding: space.md },
  header: { gap: 10, paddingBottom: 10 },
  gap: { height: 10 },
});
