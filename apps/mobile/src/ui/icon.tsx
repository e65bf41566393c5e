import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type Color, colors } from './theme';

/** Import each by its own path, `lucide-react-native/icons/bell`: Metro does not tree-shake. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: Color;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Drawing,
  size = 20,
  color = 'text',
  label,
}: IconProps): ReactNode {
  const drawing = <Drawing size={size} color={colors[color]} />;
  if (label === undefined) return <View aria-hidden>{drawing}</View>;
  return (
    <View accessible role="img" aria-label={label}>
      {drawing}
    </View>
  );
});
