import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Chip, Chips } from '../../ui/chip';
import { Text } from '../../ui/text';
import { AddressFields } from './address-fields';
import { contactOf } from './contact-of';
import { NotUsed } from './not-used';
import { PasteBox } from './paste-box';
import { addressStrings } from './strings';
import type { AddressFormState } from './use-address-form';

/** Past this many, she is quicker pasting the one that she means. */
const MOST_OFFERED = 20;

interface AddressFormProps {
  form: AddressFormState;
  /** Where the screen takes a paste of several as well, which it then shows itself. */
  multiple?: boolean;
}

/** One address: the paste box with Recognise, then the fields. It draws two cards. */
export function AddressForm({ form, multiple = false }: AddressFormProps): ReactNode {
  const t = useStrings(addressStrings);
  return (
    <>
      <PasteBox paste={form} multiple={multiple} />
      <Card>
        {form.drafts.length > 1 && (
          <>
            <Text role="alert" variant="caption" color="amber">
              {t.whoseAddress}
            </Text>
            <Chips label={t.recipient}>
              {form.drafts.slice(0, MOST_OFFERED).map((draft, index) => (
                <Chip
                  key={index}
                  label={contactOf(draft.fields) || t.noName}
                  selected={draft === form.shown}
                  onPress={() => form.show(draft)}
                />
              ))}
            </Chips>
          </>
        )}
        <AddressFields draft={form.shown} onChange={(next) => form.replace(form.shown, next)} />
        <NotUsed parts={[form.unread]} />
      </Card>
    </>
  );
}
