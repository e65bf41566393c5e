import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  const spacing = gap === 'none' ? 0 : space[gap];
  return (
    <View
      {...rest}
      style={[
        { gap: spacing, alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', style, ...rest }: StackProps): ReactNode {
  return <Column {...rest} align={align} style={[styles.row, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
});
