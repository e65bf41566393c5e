import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { MAX_FONT_SCALE, Text } from './text';
import { colors, radius, space, TOUCH, typography } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a cell of a grid, whose column already shows the label. Screen readers still say it. */
  hideLabel?: boolean;
  /** What is wrong with the value, in red. */
  error?: string;
  /** What needs a look, in amber: a field that could not be recognised. */
  warning?: string;
  hint?: string;
  prefix?: string;
  /** A unit, or a small control such as "Send code". */
  suffix?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  warning,
  hint,
  prefix,
  suffix,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const problem = error || warning;

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="caption" color="muted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(warning) && styles.warned,
          Boolean(error) && styles.wrong,
        ]}
      >
        {prefix !== undefined && <Text color="muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
        />
        {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
      </View>
      {problem ? (
        <Text role="alert" variant="caption" color={error ? 'redDeep' : 'amber'}>
          {problem}
        </Text>
      ) : null}
      {hint && !problem ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** An input with no look of its own, inside a box that shows focus for it. */
export const bareInput = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH,
  paddingHorizontal: 0,
  paddingVertical: 0,
  fontSize: typography.body.fontSize,
  color: colors.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.text, backgroundColor: colors.card },
  warned: { borderColor: colors.amber, backgroundColor: colors.amberSoft },
  wrong: { borderColor: colors.red, backgroundColor: colors.card },
  input: bareInput,
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' },
});
