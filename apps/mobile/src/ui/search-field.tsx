import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../i18n/strings';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { kitStrings } from './strings';
import { MAX_FONT_SCALE, Text } from './text';
import { bareInput } from './text-field';
import { colors, radius, space, TOUCH } from './theme';
import { type Press, Touchable } from './touchable';

interface SearchFieldProps {
  /** What screen readers say, and the placeholder unless one is given. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({
  label,
  placeholder = label,
  onSubmit,
  ...input
}: SearchFieldProps): ReactNode {
  const t = useStrings(kitStrings);
  return (
    <View style={styles.field}>
      <Pill />
      <TextInput
        {...input}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => onSubmit?.()}
        style={[bareInput, styles.overPill]}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          variant="muted"
          label={t.clear}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like the field, and opens the screen that has the real one. */
export function SearchButton({ label, onPress }: { label: string; onPress: Press }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.field}>
      <Pill />
      <Text color="muted" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Drawn a little lower than the tap area that it sits in. */
function Pill(): ReactNode {
  return (
    <>
      <View style={styles.pill} />
      <Icon icon={Search} size={17} color="muted" />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  pill: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  overPill: { position: 'relative' },
});
