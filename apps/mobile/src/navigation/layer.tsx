import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusContext, useIsFocused } from './focus';

/** Fills its parent. While hidden it keeps its state and scroll position, out of everyone's reach. */
export function Layer({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const focused = useIsFocused() && shown;
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.clip, !shown && hidden]}
    >
      <FocusContext value={focused}>{children}</FocusContext>
    </View>
  );
}

/** `display: none` would lose the scroll position. `visibility` keeps a keyboard's focus out. */
const hidden: object = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' };

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
