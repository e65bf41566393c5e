import { recognise } from '@huoyuan/address/recognise';
import {
  type AddressDraft,
  type DraftFields,
  faultsOf,
  recognisedDraft,
  typedDraft,
} from '@huoyuan/contract/address-draft';
import { addressInput } from '@huoyuan/contract/endpoints/addresses';
import type { PostalAddress } from '@huoyuan/domain/postal-address';
import { useMemo, useState } from 'react';
import type { Paste } from './use-recognise';

export interface AddressFormState extends Paste {
  /** Everybody whom the paste names. There is always at least one, if only a blank. */
  drafts: AddressDraft[];
  /** Those of them that cannot be saved yet. */
  unfinished: AddressDraft[];
  /** The one whom the six fields show. */
  shown: AddressDraft;
  /** The shown draft, once it is complete. */
  address: PostalAddress | null;
  /** The parts of the paste that are about no one. */
  unread: string;
  dirty: boolean;
  show: (draft: AddressDraft) => void;
  /** Null removes the draft. */
  replace: (draft: AddressDraft, next: AddressDraft | null) => void;
}

/** The state behind `<AddressForm>`. */
export function useAddressForm(initial?: Partial<DraftFields> | null): AddressFormState {
  const [start] = useState(() => typedDraft(initial));
  const [text, setText] = useState('');
  const [entered, setEntered] = useState({ drafts: [start], shownAt: 0, unread: '' });
  const { drafts, shownAt, unread } = entered;
  const shown = drafts[shownAt] ?? start;

  return {
    text,
    setText,
    drafts,
    unfinished: useMemo(() => drafts.filter(isUnfinished), [drafts]),
    shown,
    address: addressInput.safeParse(shown.fields).data ?? null,
    unread,
    dirty: text !== '' || shown !== start,
    read(pasted) {
      const found = recognise(pasted);
      if (found.recipients.length === 0) return false;
      const all = found.recipients.map(recognisedDraft);
      const sorted = [...all.filter(isUnfinished), ...all.filter((draft) => !isUnfinished(draft))];
      setEntered({ drafts: sorted, shownAt: 0, unread: found.unread });
      return true;
    },
    show: (draft) => setEntered({ ...entered, shownAt: drafts.indexOf(draft) }),
    replace(draft, next) {
      const changed = drafts.flatMap((other) => (other === draft ? (next ?? []) : other));
      setEntered({ ...entered, drafts: changed });
    },
  };
}

function isUnfinished({ fields }: AddressDraft): boolean {
  return faultsOf(fields).length > 0;
}
