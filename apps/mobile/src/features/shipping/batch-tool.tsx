import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { colors, dimmed, TOUCH } from '../../ui/theme';
import { type Press, Touchable } from '../../ui/touchable';

export interface BatchToolProps {
  icon: Glyph;
  label: string;
  idle?: boolean;
  busy?: boolean;
  onPress: Press;
}

/** A lesser action in the footer of a list, beside the main button. */
export function BatchTool({
  icon,
  label,
  idle = false,
  busy = false,
  onPress,
}: BatchToolProps): ReactNode {
  return (
    <Touchable
      aria-busy={busy}
      disabled={idle || busy}
      onPress={onPress}
      style={[styles.tool, idle && dimmed]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon icon={icon} />}
      <Text variant="micro">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
