import type { AddressDraft, DraftField } from '@huoyuan/contract/address-draft';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Chip, Chips } from '../../ui/chip';
import { addressStrings } from './strings';
import { suggestionsFor, withFields } from './suggestions';

/** Keeps a card short where the rest is one tap away. */
const MOST_BESIDE_OTHER = 11;

interface SuggestionChipsProps {
  draft: AddressDraft;
  field: DraftField;
  onChange: (draft: AddressDraft) => void;
  /** Offers a way to give what is not among them. */
  onOther?: () => void;
}

/** What an empty field could be, each as one tap. */
export function SuggestionChips({
  draft,
  field,
  onChange,
  onOther,
}: SuggestionChipsProps): ReactNode {
  const t = useStrings(addressStrings);
  const suggestions = suggestionsFor(draft, field).slice(0, onOther && MOST_BESIDE_OTHER);
  if (suggestions.length === 0 && !onOther) return null;
  return (
    <Chips>
      {suggestions.map(({ label, fields }, index) => (
        <Chip key={index} label={label} onPress={() => onChange(withFields(draft, fields))} />
      ))}
      {onOther && <Chip label={suggestions.length > 0 ? t.other : t.fillIn} onPress={onOther} />}
    </Chips>
  );
}
