import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeProps, StyleSheet } from 'react-native';
import { stylesBy } from './styles-by';
import { type Color, colors, typography } from './theme';

interface TextProps extends NativeProps {
  variant?: keyof typeof typography;
  color?: Color;
  bold?: boolean;
  center?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}

/** Large system text is followed up to here; past it, two columns of cards cannot hold a price. */
export const MAX_FONT_SCALE = 1.6;

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        inks[color],
        bold && styles.bold,
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const inks = stylesBy(colors, (color) => ({ color }));

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
