import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { CountBadge } from '../ui/badge';
import { Tab, type TabListProps } from '../ui/tab';
import { Text } from '../ui/text';
import { colors, space, TOUCH } from '../ui/theme';
import { FocusContext, useIsFocused } from './focus';

interface TopTabsProps<Key> extends TabListProps<Key> {
  /** A tab's page is rendered when it is first shown, and then kept. Only the one in view fetches. */
  renderTab: (key: Key) => ReactNode;
}

/** Pages side by side, changed by a tap on the strip or by a swipe. */
export function TopTabs<Key extends string>({ renderTab, ...strip }: TopTabsProps<Key>): ReactNode {
  const { tabs, value, onChange } = strip;
  const { width } = useWindowDimensions();
  const focused = useIsFocused();
  return (
    <TabView
      lazy
      initialLayout={{ width }}
      navigationState={{ index: tabs.findIndex((tab) => tab.key === value), routes: [...tabs] }}
      onIndexChange={(index) => onChange(tabs[index]?.key ?? value)}
      renderTabBar={() => <TabStrip {...strip} />}
      renderScene={({ route }) => (
        <View
          role="tabpanel"
          aria-label={route.label}
          // Keeps a browser's keyboard focus out of a page that is off screen.
          {...{ inert: route.key !== value }}
          style={styles.page}
        >
          <FocusContext value={focused && route.key === value}>{renderTab(route.key)}</FocusContext>
        </View>
      )}
    />
  );
}

function TabStrip<Key extends string>({ tabs, value, onChange }: TabListProps<Key>): ReactNode {
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const middles = useRef(new Map<Key, number>());
  const { width } = useWindowDimensions();

  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, (middles.current.get(value) ?? 0) - width / 2) });
  }, [value, width]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.stretch}
      >
        <View role="tablist" style={[styles.stretch, styles.tabs]}>
          {tabs.map(({ key, label, badge = 0 }) => (
            <Tab
              key={key}
              label={label}
              badge={badge}
              selected={key === value}
              onPress={() => onChange(key)}
              onLayout={({ nativeEvent: { layout } }) => {
                middles.current.set(key, layout.x + layout.width / 2);
              }}
              style={styles.tab}
            >
              <View style={[styles.face, key === value && styles.underlined]}>
                <Text bold={key === value} color={key === value ? 'text' : 'muted'}>
                  {label}
                </Text>
                <CountBadge count={badge} />
              </View>
            </Tab>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  strip: { backgroundColor: colors.card },
  stretch: { flexGrow: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { flexGrow: 1, minWidth: TOUCH, alignItems: 'center', paddingHorizontal: 7 },
  face: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  underlined: { borderBottomColor: colors.red },
});
