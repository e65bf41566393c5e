import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { type Color, colors, radius, space } from './theme';

interface CardProps extends ViewProps {
  title?: string;
  /** A border that calls for a look, such as `amber`. */
  outline?: Color;
  /** For a card of list rows, which bring their own height. */
  rows?: boolean;
}

export function Card({ title, outline, rows, style, children, ...rest }: CardProps): ReactNode {
  return (
    <View
      {...rest}
      style={[styles.card, rows && styles.rows, outline && { borderColor: colors[outline] }, style]}
    >
      {title !== undefined && (
        <Text role="heading" bold style={rows && styles.titleOverRows}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md - 1,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  rows: { gap: 0, paddingVertical: 0 },
  titleOverRows: { paddingTop: space.md, paddingBottom: space.xs },
});
