import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../i18n/strings';
import { type Glyph, Icon } from './icon';
import { parseCount } from './number-field';
import { kitStrings } from './strings';
import { colors, dimmed, radius, TOUCH, typography } from './theme';
import { Touchable } from './touchable';

interface StepperProps {
  /** What is counted, for screen readers: "Quantity for 李明". */
  label: string;
  value: number;
  /** Called only with whole numbers from `min` to `max`. */
  onChange: (value: number) => unknown;
  min?: number;
  max?: number;
}

export function Stepper({ label, value, onChange, min = 1, max = 9999 }: StepperProps): ReactNode {
  const t = useStrings(kitStrings);
  const [typed, setTyped] = useState<string | null>(null);

  // Each keystroke counts, since tapping a button on a phone does not blur the field first.
  function type(text: string): void {
    const count = parseCount(text);
    setTyped(count !== null && count > max ? String(max) : text);
    if (count !== null && count >= min) onChange(Math.min(count, max));
  }

  const step = (icon: Glyph, name: string, next: number, possible: boolean): ReactNode => (
    <Touchable
      aria-label={name}
      disabled={!possible}
      onPress={() => {
        setTyped(null);
        onChange(next);
      }}
      style={[styles.step, !possible && dimmed]}
    >
      <Icon icon={icon} size={15} />
    </Touchable>
  );

  return (
    <View style={styles.stepper}>
      <View style={styles.pill} />
      {step(Minus, t.fewer(label), Math.max(min, Math.min(value - 1, max)), value > min)}
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        allowFontScaling={false}
        value={typed ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyped(null)}
        style={styles.count}
      />
      {step(Plus, t.more(label), value + 1, value < max)}
    </View>
  );
}

const styles = StyleSheet.create({
  // The tap areas reach past the pill, whose edge is the one that lines up with its neighbours.
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
  pill: {
    position: 'absolute',
    inset: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  step: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'relative',
    zIndex: 1,
    width: 38,
    height: TOUCH,
    marginHorizontal: -6,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    textAlign: 'center',
  },
});
