import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { stylesBy } from './styles-by';
import { colors, space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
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
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        align && aligned[align],
        justify && justified[justify],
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

const gaps = stylesBy({ none: 0, ...space }, (gap) => ({ gap }));

const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
});
