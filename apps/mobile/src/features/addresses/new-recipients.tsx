import type { AddressDraft } from '@huoyuan/contract/address-draft';
import { type ReactNode, useState } from 'react';
import { CardList, headerOfCards } from '../../data/card-list';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { AddressForm } from './address-form';
import { DraftCard } from './draft-card';
import { DraftSheet } from './draft-sheet';
import { FoundCount } from './found-count';
import { NotUsed } from './not-used';
import { PasteBox } from './paste-box';
import { addressStrings } from './strings';
import type { AddressFormState } from './use-address-form';

interface NewRecipientsProps {
  form: AddressFormState;
  /** Under the fields of a single recipient. */
  children?: ReactNode;
}

/** The fields of one new recipient, or a card for each of several. It scrolls by itself. */
export function NewRecipients({ form, children }: NewRecipientsProps): ReactNode {
  const t = useStrings(addressStrings);
  const [opened, setOpened] = useState<AddressDraft>();
  const several = form.drafts.length > 1;

  function close(next: AddressDraft | null): void {
    if (opened) form.replace(opened, next);
    setOpened(undefined);
  }

  const header = several ? (
    <>
      <PasteBox paste={form} multiple />
      <Card>
        <FoundCount found={t.found(form.drafts.length)} doubtful={form.unfinished.length} />
        <NotUsed parts={[form.unread]} />
      </Card>
    </>
  ) : (
    <>
      <AddressForm form={form} multiple />
      {children}
    </>
  );

  return (
    <>
      <CardList
        data={several ? form.drafts : []}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={headerOfCards}
        renderItem={({ item }) => (
          <DraftCard
            draft={item}
            onChange={(next) => form.replace(item, next)}
            onOpen={() => setOpened(item)}
          />
        )}
      />
      {opened && <DraftSheet draft={opened} onClose={close} onRemove={() => close(null)} />}
    </>
  );
}
