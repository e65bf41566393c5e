import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, radius, space } from './theme';

interface TimelineProps {
  /** Newest first. The first is drawn as the present. */
  entries: readonly { title: string; detail?: string; time: string }[];
}

export function Timeline({ entries }: TimelineProps): ReactNode {
  return (
    <View role="list">
      {entries.map(({ title, detail, time }, index) => {
        const latest = index === 0;
        const earliest = index === entries.length - 1;
        return (
          <View key={index} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              {!earliest && <View style={styles.thread} />}
              <View style={[styles.dot, latest && styles.latestDot]} />
            </View>
            <View style={[styles.words, !earliest && styles.spaced]}>
              <Text bold={latest}>{title}</Text>
              {detail ? (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              ) : null}
              <Text variant="caption" color="muted">
                {time}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { width: 10, alignItems: 'center' },
  thread: { position: 'absolute', top: 10, bottom: -10, width: 2, backgroundColor: colors.line },
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  latestDot: { backgroundColor: colors.green },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
