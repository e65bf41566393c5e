import { cleanPhone } from '@huoyuan/address/phone';
import {
  type AddressDraft,
  type DraftField,
  type DraftFields,
  faultsOf,
} from '@huoyuan/contract/address-draft';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Chip, Chips } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { NotUsed } from './not-used';
import { RegionFields } from './region-fields';
import { addressStrings } from './strings';
import { SuggestionChips } from './suggestion-chips';
import { isRegionLevel, withFields } from './suggestions';
import { useFaultText } from './use-fault-text';

interface AddressFieldsProps {
  draft: AddressDraft;
  onChange: (draft: AddressDraft) => void;
  /** The field that she came to fill. */
  startAt?: DraftField;
}

/** The six fields. What a paste left open is highlighted at once; what she types, on leaving it. */
export function AddressFields({ draft, onChange, startAt }: AddressFieldsProps): ReactNode {
  const t = useStrings(addressStrings);
  const textOf = useFaultText(draft);
  const [visited, setVisited] = useState<DraftField[]>([]);
  const { fields, leftover } = draft;
  // Once the last field has text, she expects Save to work, so all that blocks it is shown.
  const showsAll = draft.source !== '' || fields.detail !== '';
  const faults = faultsOf(fields).filter((field) => showsAll || visited.includes(field));
  const regionFault = faults.find(isRegionLevel);

  const change = (changes: Partial<DraftFields>): void => onChange(withFields(draft, changes));

  function leave(field: DraftField): void {
    setVisited([...visited, field]);
    const dialled = field === 'phone' ? cleanPhone(fields.phone) : null;
    if (dialled?.extension) change({ phone: dialled.phone, phoneExtension: dialled.extension });
  }

  const input = (field: DraftField): TextFieldProps => ({
    label: t.fields[field],
    value: fields[field],
    warning: faults.includes(field) ? textOf(field) : undefined,
    autoCorrect: false,
    autoFocus: field === startAt,
    onChangeText: (text) => change({ [field]: text }),
    onBlur: () => leave(field),
  });

  function addLeftoverToDetail(): void {
    const detail = `${fields.detail} ${leftover}`.trim();
    onChange({ ...withFields(draft, { detail }), leftover: '' });
  }

  return (
    <Column>
      <TextField {...input('name')} />
      {faults.includes('name') && (
        <SuggestionChips field="name" draft={draft} onChange={onChange} />
      )}

      <Row align="flex-start">
        <TextField {...input('phone')} inputMode="tel" style={styles.phone} />
        <TextField {...input('phoneExtension')} inputMode="numeric" style={styles.extension} />
      </Row>
      {faults.includes('phone') && (
        <SuggestionChips field="phone" draft={draft} onChange={onChange} />
      )}

      <RegionFields value={fields} highlighted={faults} onChange={change} />
      {regionFault && (
        <Column gap="none">
          <Text role="alert" variant="caption" color="amber">
            {textOf(regionFault)}
          </Text>
          <SuggestionChips field={regionFault} draft={draft} onChange={onChange} />
        </Column>
      )}

      <TextField
        {...input('detail')}
        placeholder={t.detailPlaceholder}
        multiline
        inputStyle={styles.detail}
      />

      {leftover !== '' && (
        <Column gap="none">
          <Text variant="caption" color="muted">
            {t.leftoverHint}
          </Text>
          <Chips>
            <Chip
              icon={Plus}
              label={leftover}
              accessibilityLabel={t.addToDetail(leftover)}
              onPress={addLeftoverToDetail}
            />
          </Chips>
        </Column>
      )}
      <NotUsed parts={draft.ignored} />
    </Column>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1 },
  extension: { width: 104 },
  detail: { minHeight: 84 },
});
