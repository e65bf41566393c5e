import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../i18n/strings';
import { Banner } from './banner';
import { ConfirmDialog } from './confirm-dialog';
import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { OverlayOutlet } from './overlays';
import { kitStrings } from './strings';
import { Text } from './text';
import { colors, radius, space } from './theme';
import type { Press } from './touchable';

interface SheetProps {
  title: string;
  onClose: Press;
  /** While it is true, a tap outside, Close and Android's back ask first. */
  unsaved?: boolean;
  /** Leave it out where the sheet is rendered only while open. */
  visible?: boolean;
  footer?: ReactNode;
  /** Why the footer's action failed, in a red banner above it. */
  error?: string;
  /** False where the content scrolls by itself. The sheet is then tall, and gives no padding. */
  scroll?: boolean;
  children: ReactNode;
}

/** A short task over the present screen. */
export function Sheet({
  title,
  onClose,
  unsaved = false,
  visible = true,
  footer,
  error,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const t = useStrings(kitStrings);
  const insets = useSafeAreaInsets();
  // The question is the sheet's own, so that it goes too when a slow save closes the sheet.
  const [isAsking, setIsAsking] = useState(false);
  if (isAsking && !visible) setIsAsking(false);
  if (!visible) return null;

  function close(): void {
    if (unsaved) setIsAsking(true);
    else onClose();
  }

  function takeAnswer(discard: boolean): void {
    setIsAsking(false);
    if (discard) onClose();
  }

  return (
    <ModalLayer label={title} onRequestClose={close}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.place, { paddingTop: insets.top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, !scroll && styles.tall, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="title" grow numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t.close} onPress={close} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.tall}>{children}</View>
          )}
          {footer || error ? (
            <View style={styles.footer}>
              {error ? <Banner tone="red" message={error} /> : null}
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <OverlayOutlet />
      {isAsking && <ConfirmDialog {...t.discard} onAnswer={takeAnswer} />}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: 6,
  },
  title: { paddingVertical: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 10 },
});
