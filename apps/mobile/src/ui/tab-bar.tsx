import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, labelWithCount } from './badge';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { colors } from './theme';
import { Touchable } from './touchable';

interface TabBarProps<Key> {
  tabs: readonly { key: Key; label: string; icon: Glyph; badge?: number }[];
  value: Key;
  onChange: (key: NoInfer<Key>) => void;
}

export function TabBar<Key extends string>({ tabs, value, onChange }: TabBarProps<Key>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ key, label, icon, badge = 0 }) => {
        const ink = key === value ? 'red' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={labelWithCount(label, badge)}
            aria-selected={key === value}
            onPress={() => onChange(key)}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} color={ink} />
            <Text variant="micro" color={ink} bold={key === value} numberOfLines={1}>
              {label}
            </Text>
            <CountBadge count={badge} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 5 },
});
