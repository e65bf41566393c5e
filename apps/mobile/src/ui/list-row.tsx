import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { space } from './theme';
import { type Press, Touchable } from './touchable';

interface ListRowProps {
  title: string;
  /** Cuts a longer title short. */
  titleLines?: number;
  subtitle?: string;
  icon?: Glyph;
  /** In place of an icon: a picture, say. */
  leading?: ReactNode;
  /** Shown at the end. Text or a badge, never a control. */
  value?: ReactNode;
  /** A control of its own. It stands beside the row's tap area, in place of the chevron. */
  control?: ReactNode;
  onPress?: Press;
  disabled?: boolean;
  danger?: boolean;
}

export function ListRow({
  title,
  titleLines,
  subtitle,
  icon,
  leading,
  value,
  control,
  onPress,
  disabled = false,
  danger = false,
}: ListRowProps): ReactNode {
  const enabledInk = danger ? 'redDeep' : 'text';
  const ink = disabled ? 'muted' : enabledInk;
  const content = (
    <>
      {icon && <Icon icon={icon} color={ink} />}
      {leading}
      <View style={styles.facts}>
        <View style={styles.words}>
          <Text color={ink} numberOfLines={titleLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {typeof value === 'string' || typeof value === 'number' ? (
          <Text color="muted" style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable disabled={disabled} onPress={onPress} style={styles.body}>
          {content}
          {!control && !disabled && !danger && <Icon icon={ChevronRight} size={18} color="muted" />}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  body: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
  },
  // A wide value moves under the words rather than squeeze them.
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  words: { flexGrow: 1, flexBasis: '42%' },
  value: { maxWidth: '50%', textAlign: 'right' },
});
