import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from './badge';
import { type Glyph, Icon } from './icon';
import { Tab, type TabListProps } from './tab';
import { Text } from './text';
import { colors } from './theme';

type TabBarProps<Key> = TabListProps<Key, { icon: Glyph }>;

export function TabBar<Key extends string>({ tabs, value, onChange }: TabBarProps<Key>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ key, label, icon, badge = 0 }) => {
        const ink = key === value ? 'red' : 'muted';
        return (
          <Tab
            key={key}
            label={label}
            badge={badge}
            selected={key === value}
            onPress={() => onChange(key)}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} color={ink} />
            <Text variant="micro" color={ink} bold={key === value} numberOfLines={1}>
              {label}
            </Text>
            <CountBadge count={badge} style={styles.badge} />
          </Tab>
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
