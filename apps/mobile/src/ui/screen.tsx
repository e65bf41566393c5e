import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ComponentRef, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../i18n/strings';
import { Banner } from './banner';
import { IconButton } from './icon-button';
import { ScreenContext } from './screen-context';
import { kitStrings } from './strings';
import { Text } from './text';
import { colors, space } from './theme';

interface ScreenProps {
  title?: string;
  /** In place of the title: a search field, say. */
  header?: ReactNode;
  /** At the end of the header: a text Button, or IconButtons. */
  action?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Why the footer's action failed, in a red banner above it. */
  error?: string;
  /** False where the content scrolls by itself, as a list does. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children?: ReactNode;
}

/** The frame of every screen. It alone deals with safe areas, the keyboard and scrolling. */
export function Screen({
  title,
  header,
  action,
  footer,
  error,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const t = useStrings(kitStrings);
  const { goBack, banner, aboveTabBar } = use(ScreenContext);
  const insets = useSafeAreaInsets();
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  const hasFooter = Boolean(footer || error);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          {goBack && (
            <IconButton icon={ChevronLeft} label={t.back} onPress={goBack} style={styles.back} />
          )}
          <View style={styles.fill}>
            {header ??
              (title ? (
                <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
                  {title}
                </Text>
              ) : null)}
          </View>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      </View>
      {banner}
      <View style={[styles.fill, !hasFooter && { paddingBottom: homeBar }]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {hasFooter ? (
        <View style={[styles.footer, { paddingBottom: Math.max(homeBar, 10) }]}>
          {error ? <Banner tone="red" message={error} /> : null}
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  top: { backgroundColor: colors.card },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
  back: { marginLeft: -10, marginRight: -space.xs },
  title: { paddingLeft: space.xs },
  action: { flexDirection: 'row', alignItems: 'center', marginLeft: space.xs },
  content: { flexGrow: 1, gap: 10, padding: space.md },
  footer: {
    gap: space.sm,
    paddingTop: 10,
    paddingHorizontal: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
});
