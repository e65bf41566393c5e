import { type ReactNode, useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import type { Navigator } from './navigator';

const EDGE = 20;
const LEAST_MOVE = 10;
const LEAST_SWIPE = 70;

interface SwipeBackProps {
  navigator: Navigator;
  children: ReactNode;
}

/** Goes back on a swipe from the left edge, which is how an iPhone's user expects to. */
export function SwipeBack({ navigator, children }: SwipeBackProps): ReactNode {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { moveX, dx, dy }) =>
          moveX - dx < EDGE && dx > Math.max(LEAST_MOVE, Math.abs(dy)),
        onPanResponderRelease: (_, { dx }) => dx > LEAST_SWIPE && navigator.goBack(),
      }),
    [navigator],
  );

  return (
    <View {...panHandlers} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
