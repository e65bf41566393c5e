import type { ReactNode } from 'react';
import { Switch as NativeSwitch, Pressable, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, space } from './theme';

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A labelled row with the platform's switch. Tapping the words flips it too. */
export function Switch({ label, hint, value, onChange }: SwitchProps): ReactNode {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => void onChange(!value)}
        style={styles.words}
      >
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={(next) => void onChange(next)}
        trackColor={{ false: colors.outline, true: colors.green }}
        thumbColor={colors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minHeight: 48, justifyContent: 'center', paddingVertical: space.xs },
});
