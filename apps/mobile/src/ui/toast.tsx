import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../i18n/strings';
import { kitStrings } from './strings';
import { Text } from './text';
import { colors, radius, space, TOUCH } from './theme';
import { type Press, Touchable } from './touchable';
import { useKeyboardHeight } from './use-keyboard-height';

export interface ToastOptions {
  /** Offers Undo. */
  undo?: Press;
  /** Offers a next step, such as "View cart". */
  action?: { label: string; onPress: Press };
}

interface ToastProps extends ToastOptions {
  message: string;
  onDismiss: () => void;
}

/** Clears a tab bar with a footer above it. */
const LIFT = 136;
/** Clears the footer that stands on the keyboard. */
const LIFT_OVER_KEYBOARD = 84;

export function Toast({ message, undo, action, onDismiss }: ToastProps): ReactNode {
  const t = useStrings(kitStrings);
  const insets = useSafeAreaInsets();
  const lift = Math.max(LIFT, useKeyboardHeight() + LIFT_OVER_KEYBOARD);
  const offer = undo ? { label: t.undo, onPress: undo } : action;
  return (
    <View style={[styles.place, { bottom: insets.bottom + lift }]}>
      <View style={styles.toast}>
        <View style={styles.message}>
          <Text role="status" color="white">
            {message}
          </Text>
        </View>
        {offer && (
          <Touchable
            onPress={() => {
              onDismiss();
              offer.onPress();
            }}
            style={styles.offer}
          >
            <Text color="redSoft" bold>
              {offer.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

// Taps pass through everything but the offer, so a toast never blocks the screen beneath.
const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: 11, pointerEvents: 'none' },
  offer: { minHeight: TOUCH, minWidth: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
