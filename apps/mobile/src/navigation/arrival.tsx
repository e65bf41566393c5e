import { type ReactNode, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useIsFocused } from './focus';

const SHIFT = 40;
const DURATION_MS = 180;

interface ArrivalProps {
  /** It is in view from the app's start, and so only ever comes back. */
  isRoot?: boolean;
  children: ReactNode;
}

/** Slides a screen in: from the right when it opens, and from the left when she comes back to it. */
export function Arrival({ isRoot = false, children }: ArrivalProps): ReactNode {
  const focused = useIsFocused();
  const [shift] = useState(() => new Animated.Value(isRoot ? 0 : SHIFT));

  useLayoutEffect(() => {
    if (!focused) return shift.setValue(-SHIFT);
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return shift.setValue(0);
      Animated.timing(shift, {
        toValue: 0,
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [focused, shift]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX: shift }] }]}>
      {children}
    </Animated.View>
  );
}
