import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, space } from '../../ui/theme';

export function Question({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="none" style={styles.question}>
      <Text variant="caption" color="amber">
        {text}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: {
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
