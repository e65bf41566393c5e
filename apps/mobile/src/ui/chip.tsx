import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { colors, dimmed, radius, space, TOUCH } from './theme';
import { type Press, Touchable } from './touchable';

interface ChipProps {
  label: string;
  /** Without it the chip only shows a value. */
  onPress?: Press;
  /** Give it, true or false, where the chip is a choice. */
  selected?: boolean;
  /** A choice that leaves its neighbours as they are. */
  toggle?: boolean;
  /** Opens further choices. `selected` then only shows that one is made. */
  menu?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  toggle = false,
  menu = false,
  icon,
  disabled = false,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const ink = selected ? 'redDeep' : 'text';
  const face = (
    <View style={[styles.face, selected && styles.selected]}>
      {icon && <Icon icon={icon} size={15} color={ink} />}
      <Text color={ink} style={styles.label}>
        {label}
      </Text>
      {menu && <Icon icon={ChevronDown} size={14} color={ink} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{face}</View>;

  const checked = menu ? undefined : selected;
  const choice = toggle ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={checked === undefined ? 'button' : choice}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && dimmed]}
    >
      {face}
    </Touchable>
  );
}

/** Chips that wrap. Their tap areas already space the lines. */
export function Chips({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  face: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.red, backgroundColor: colors.redSoft },
  label: { fontSize: 14 },
});
