import { zodResolver } from '@hookform/resolvers/zod';
import { buyerNote } from '@huoyuan/contract/endpoints/cart';
import { idsOf } from '@huoyuan/domain/collections';
import { formatAddress } from '@huoyuan/domain/postal-address';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from '../../data/store';
import { useTask } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { contactOf } from '../addresses/contact-of';
import { addressStrings } from '../addresses/strings';
import { type PickOptions, useRecipientPicker } from '../addresses/use-recipient-picker';
import { CartStore } from './cart-store';
import type { LineEntry } from './cart-view';
import { EditSheet } from './edit-sheet';
import { cartStrings } from './strings';
import { Variants } from './variants';

const noteForm = z.object({ note: buyerNote });

/** Changes one recipient's line: who gets it, its variant and its note. */
export function LineSheet({ line, onClose }: { line: LineEntry; onClose: () => void }): ReactNode {
  const t = useStrings(cartStrings);
  const { editAddress } = useStrings(addressStrings);
  const { navigate } = useNavigation();
  const pickRecipients = useRecipientPicker();
  const { address } = line;
  const [skuId, setSkuId] = useState<string | undefined>(line.skuId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: { note: line.note },
  });
  const change = useTask(useStore(CartStore).changeLine, {
    refusals: t.refusals,
    inline: true,
    onDone: onClose,
  });

  const save = handleSubmit(({ note }) => change.run({ lineId: line.id, skuId, note }));

  function readdress(choice: Omit<PickOptions, 'onPick'>): Promise<unknown> {
    return handleSubmit(({ note }) =>
      pickRecipients({
        ...choice,
        onPick: (picked) => change.run({ lineId: line.id, skuId, note, addressIds: idsOf(picked) }),
      }),
    )();
  }

  return (
    <EditSheet
      title={address?.name ?? line.sku.title}
      lines={[line]}
      change={change}
      onSave={skuId === undefined ? undefined : save}
      unsaved={formState.isDirty}
      onClose={onClose}
    >
      {address && (
        <Column gap="none">
          <Text>{contactOf({ ...address, name: '' })}</Text>
          <Text variant="caption" color="muted">
            {formatAddress(address)}
          </Text>
          <Row wrap>
            <Button
              small
              variant="soft"
              label={t.changeRecipient}
              onPress={() => readdress({ multiple: false })}
            />
            <Button
              small
              variant="soft"
              label={t.split}
              onPress={() => readdress({ multiple: true, initial: [address] })}
            />
            <Button
              small
              variant="soft"
              label={editAddress}
              onPress={() => navigate('EditAddress', { addressId: address.id })}
            />
          </Row>
        </Column>
      )}
      <Variants of={line.sku} skuId={skuId} onChange={setSkuId} />
      <FormField control={control} name="note" label={t.note} multiline />
    </EditSheet>
  );
}
