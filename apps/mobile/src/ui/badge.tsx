import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './icon';
import { stylesBy } from './styles-by';
import { Text } from './text';
import { colors, radius, space, type Tone, tones } from './theme';

interface TagProps {
  label: string;
  tone?: Tone;
  /** The small, quiet tags under a card's title. */
  small?: boolean;
}

/** A badge as one view, for the tiles of a feed. Its parent must not stretch it. */
export function Tag({
  label,
  tone = 'neutral',
  small = false,
  style,
}: TagProps & { style?: StyleProp<TextStyle> }): ReactNode {
  return (
    <Text
      variant="micro"
      color={tones[tone].ink}
      style={[grounds[tone], small ? styles.small : styles.regular, !small && styles.label, style]}
    >
      {label}
    </Text>
  );
}

/** A state or a fact, not to be tapped. */
export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  small = false,
}: TagProps & { icon?: Glyph }): ReactNode {
  const { ink } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, grounds[tone], small ? styles.small : styles.regular]}>
        {icon && <Icon icon={icon} size={small ? 11 : 13} color={ink} />}
        <Text
          variant="micro"
          color={ink}
          numberOfLines={small ? 1 : 2}
          style={!small && styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
});

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** What screen readers call a control that bears a `CountBadge`. */
export function labelWithCount(label: string, count: number): string {
  return count > 0 ? `${label}, ${count}` : label;
}

/** Its owner says the count to screen readers, as part of its own name. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.count, style]}>
      <Text variant="micro" color="white" bold allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const grounds = stylesBy(tones, ({ ground }) => ({ backgroundColor: colors[ground] }));

const styles = StyleSheet.create({
  // Keeps the badge as wide as its text in a column, and leaves its place in a row to the row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 3 },
  regular: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.sm },
  small: { paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: space.xs },
  label: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  count: {
    minWidth: 17,
    height: 17,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.red,
  },
});
