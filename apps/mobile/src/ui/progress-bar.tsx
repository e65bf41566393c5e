import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, colors, radius } from './theme';

interface ProgressBarProps {
  /** What is progressing, for screen readers. */
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: Color;
}

export function ProgressBar({ label, value, color = 'red' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fillStrong },
  done: { height: '100%', borderRadius: radius.pill },
});
