import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { CountBadge, labelWithCount } from './badge';
import { type Glyph, Icon } from './icon';
import { type Color, colors, dimmed, radius, TOUCH } from './theme';
import { type Press, Touchable } from './touchable';

const variants = {
  plain: { ink: 'text', ground: 'transparent', size: 23 },
  muted: { ink: 'muted', ground: 'transparent', size: 18 },
  soft: { ink: 'red', ground: colors.redSoft, size: 17 },
  primary: { ink: 'white', ground: colors.red, size: 16 },
  done: { ink: 'green', ground: colors.greenSoft, size: 17 },
  /** Over a picture or a video. */
  overlay: { ink: 'white', ground: colors.scrim, size: 18 },
} as const satisfies Record<string, { ink: Color; ground: string; size: number }>;

interface IconButtonProps {
  icon: Glyph;
  /** What screen readers say. */
  label: string;
  onPress: Press;
  variant?: keyof typeof variants;
  /** A count in the corner. Zero shows none. */
  badge?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badge = 0,
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={labelWithCount(label, badge)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && dimmed, style]}
    >
      <Disc icon={icon} variant={variant} />
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

type DiscProps = Required<Pick<IconButtonProps, 'icon' | 'variant'>>;

/** Apart, so that a recycled card does not draw it again. */
const Disc = memo(function Disc({ icon, variant }: DiscProps): ReactNode {
  const { ink, ground, size } = variants[variant];
  return (
    <View style={[styles.disc, { backgroundColor: ground }]}>
      <Icon icon={icon} size={size} color={ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 3, left: 23 },
});
