import { type AddressDraft, faultsOf } from '@huoyuan/contract/address-draft';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { AddressFields } from './address-fields';
import { SourceText } from './source-text';
import { addressStrings } from './strings';

interface DraftSheetProps {
  draft: AddressDraft;
  /** Where its text came from, unless from a paste. */
  origin?: string;
  /** Every way of closing keeps her corrections. */
  onClose: (draft: AddressDraft) => void;
  onRemove: () => void;
}

/** All fields of one recognised person, under the text that they were read from. */
export function DraftSheet({ draft, origin, onClose, onRemove }: DraftSheetProps): ReactNode {
  const t = useStrings(addressStrings);
  const common = useStrings(commonStrings);
  const [edited, setEdited] = useState(draft);
  return (
    <Sheet
      title={t.recipient}
      onClose={() => onClose(edited)}
      footer={
        <Row>
          <Button label={common.remove} variant="neutral" onPress={onRemove} />
          <Button label={common.done} grow onPress={() => onClose(edited)} />
        </Row>
      }
    >
      <SourceText origin={origin} text={draft.source} />
      <AddressFields draft={edited} onChange={setEdited} startAt={faultsOf(draft.fields)[0]} />
    </Sheet>
  );
}
