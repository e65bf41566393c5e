import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { colors, radius, space, TOUCH } from './theme';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  /** Where the row beside it says what is ticked. Screen readers still say the label. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function Checkbox({
  label,
  hideLabel = false,
  checked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.target, hideLabel && styles.alone]}
    >
      <CheckMark checked={checked} />
      {!hideLabel && <Text>{label}</Text>}
    </Touchable>
  );
}

/** The mark alone, for a whole card or row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <View style={[styles.mark, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={15} color="white" />}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  alone: { justifyContent: 'center' },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.red, backgroundColor: colors.red },
});
