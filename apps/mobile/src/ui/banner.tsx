import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { colors, radius, space, type Tone, tones } from './theme';
import type { Press } from './touchable';

const icons: Partial<Record<Tone, Glyph>> = {
  amber: CircleAlert,
  red: CircleAlert,
  green: CircleCheck,
};

interface BannerProps {
  message: string;
  /** Amber needs a look, red failed, green went well, neutral explains. */
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: Press };
  /** From edge to edge, as under a header. */
  flush?: boolean;
}

export function Banner({ message, tone = 'amber', icon, action, flush }: BannerProps): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.banner, flush && styles.flush, { backgroundColor: colors[ground] }]}>
      <Icon icon={icon ?? icons[tone] ?? Info} size={17} color={ink} />
      <Text
        role={tone === 'red' ? 'alert' : 'status'}
        variant="caption"
        color={ink}
        grow
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} variant="text" small />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  flush: { borderRadius: 0, paddingHorizontal: space.lg },
  message: { paddingVertical: 9 },
});
