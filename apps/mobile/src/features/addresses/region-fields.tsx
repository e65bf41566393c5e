import type { RegionNames } from '@huoyuan/address/regions';
import { type DraftField, REGION_LEVELS, type RegionLevel } from '@huoyuan/contract/address-draft';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, radius, space, TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { RegionPicker } from './region-picker';
import { addressStrings } from './strings';

interface RegionFieldsProps {
  value: RegionNames;
  highlighted: DraftField[];
  onChange: (names: RegionNames) => void;
}

/** Province, city and district side by side where they fit. Each opens the region picker at its level. */
export function RegionFields({ value, highlighted, onChange }: RegionFieldsProps): ReactNode {
  const t = useStrings(addressStrings);
  const [open, setOpen] = useState<RegionLevel>();
  return (
    <Row wrap>
      {REGION_LEVELS.map((level) => (
        <Column key={level} gap="xs" style={styles.field}>
          <Text aria-hidden variant="caption" color="muted">
            {t.fields[level]}
          </Text>
          <Touchable
            aria-label={`${t.fields[level]}: ${value[level] || t.choose}`}
            onPress={() => setOpen(level)}
            style={[styles.box, highlighted.includes(level) && styles.highlighted]}
          >
            <Text color={value[level] ? 'text' : 'muted'}>{value[level] || t.choose}</Text>
            <Icon icon={ChevronDown} size={14} color="muted" />
          </Touchable>
        </Column>
      ))}
      {open && (
        <RegionPicker
          value={value}
          startAt={open}
          onPick={onChange}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
  box: {
    minHeight: TOUCH + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  highlighted: { borderColor: colors.amber, backgroundColor: colors.amberSoft },
});
