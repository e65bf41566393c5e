import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { type Color, colors, dimmed, radius, space, TOUCH } from './theme';
import { type Press, Touchable } from './touchable';

const variants = {
  /** The one main action of a screen. */
  primary: { ink: 'white', ground: colors.red },
  soft: { ink: 'redDeep', ground: colors.redSoft },
  neutral: { ink: 'text', ground: colors.fillStrong },
  text: { ink: 'redDeep', ground: 'transparent' },
  /** Over a picture or a video. */
  overlay: { ink: 'white', ground: colors.scrim },
} as const satisfies Record<string, { ink: Color; ground: string }>;

interface ButtonProps {
  label: string;
  onPress: Press;
  variant?: keyof typeof variants;
  /** Drawn 32 points high, for cards and rows. It is still 44 points to the thumb. */
  small?: boolean;
  icon?: Glyph;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons bear one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  small = false,
  icon,
  busy = false,
  disabled = false,
  grow = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { ink, ground } = variants[variant];
  const largeType = variant === 'text' ? 'body' : 'heading';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.target, grow && styles.grow, disabled && dimmed, style]}
    >
      <View
        style={[
          styles.pill,
          small && styles.small,
          grow && styles.shared,
          variant === 'text' && styles.bare,
          { backgroundColor: ground },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
        {!busy && icon && <Icon icon={icon} size={small ? 16 : 18} color={ink} />}
        <Text variant={small ? 'caption' : largeType} color={ink} bold center>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
  pill: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg + space.xs,
    borderRadius: radius.pill,
  },
  small: { minHeight: 32, paddingHorizontal: space.md },
  // It gets its width from the row, and on a narrow phone the label needs all of that.
  shared: { paddingHorizontal: space.sm },
  bare: { paddingHorizontal: 0 },
});
