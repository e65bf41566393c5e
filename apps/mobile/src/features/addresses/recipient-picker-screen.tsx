import type { Address } from '@huoyuan/contract/address';
import { type ReactElement, type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useStore } from '../../data/store';
import { useAction } from '../../data/use-action';
import { usePersisted } from '../../data/use-persisted';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard, useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Checkbox, CheckMark } from '../../ui/checkbox';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { AddressForm } from './address-form';
import { AddressSummary } from './address-summary';
import { BookList } from './book-list';
import { NewRecipients } from './new-recipients';
import { OwnCard } from './own-card';
import { PasteBox } from './paste-box';
import type { AddressesRoutes } from './routes';
import { addressStrings } from './strings';
import { useAddressForm } from './use-address-form';
import { PickRequest } from './use-recipient-picker';

const flag = z.boolean();

/** Saved recipients to tap, under a paste box for new ones. */
export function RecipientPickerScreen({ multiple }: AddressesRoutes['RecipientPicker']): ReactNode {
  const t = useStrings(addressStrings);
  const { finish } = useNavigation();
  const request = useStore(PickRequest);
  const form = useAddressForm();
  const [entering, setEntering] = useState(false);
  const [initial] = useState(request.initial);
  const [ticked, setTicked] = useState(initial);
  const [inBook = true, setInBook] = usePersisted('addresses/in-book', flag);
  const [isOwn, setOwn] = useState(false);
  useLeaveGuard(form.dirty);

  const isTicked = ({ id }: Address): boolean => ticked.some((other) => other.id === id);
  const title = multiple ? t.chooseRecipients : t.chooseRecipient;

  function pick(addresses: Address[]): void {
    // A paste may name somebody twice, or somebody who is ticked already.
    const [first, ...rest] = new Map(addresses.map((address) => [address.id, address])).values();
    finish();
    if (first) request.onPick?.([first, ...rest]);
    else request.onNone?.();
  }

  function tap(address: Address): void {
    if (!multiple) pick([address]);
    else if (isTicked(address)) setTicked(ticked.filter(({ id }) => id !== address.id));
    else setTicked([...ticked, address]);
  }

  function showBook(): void {
    setEntering(false);
    setOwn(false);
  }

  function read(text: string): boolean {
    const found = form.read(text);
    setEntering(found);
    return found;
  }

  function renderAddress(address: Address): ReactElement {
    return (
      <Touchable
        key={address.id}
        role={multiple ? 'checkbox' : 'button'}
        aria-checked={multiple ? isTicked(address) : undefined}
        onPress={() => tap(address)}
      >
        <Card>
          <Row gap="md">
            {multiple && <CheckMark checked={isTicked(address)} />}
            <AddressSummary address={address} />
          </Row>
        </Card>
      </Touchable>
    );
  }

  const save = useAction('saveAddresses', {
    inline: true,
    onDone: ({ addresses }) => pick([...ticked, ...addresses]),
  });

  if (entering) {
    const addresses = (multiple ? form.drafts : [form.shown]).map(({ fields }) => fields);
    const count = ticked.length + addresses.length;
    const ownCard = <OwnCard isOwn={isOwn} onChange={setOwn} />;
    return (
      <Screen
        title={title}
        scroll={!multiple}
        action={<Button label={t.addressBook} variant="text" onPress={showBook} />}
        error={save.error}
        footer={
          <>
            {ticked.length > 0 && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {t.alsoTicked(ticked.map(({ name }) => name))}
              </Text>
            )}
            <Checkbox label={t.saveToBook} checked={inBook} onChange={setInBook} />
            <Button
              label={inBook ? t.saveAndUse(count) : t.use(count)}
              disabled={multiple ? form.unfinished.length > 0 : !form.address}
              busy={save.busy}
              onPress={() =>
                save.run({ addresses, inBook, isOwn: isOwn && addresses.length === 1 })
              }
            />
          </>
        }
      >
        {multiple ? (
          <NewRecipients form={form}>{ownCard}</NewRecipients>
        ) : (
          <>
            <AddressForm form={form} />
            {ownCard}
          </>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      scroll={false}
      action={<Button label={t.typeInstead} variant="text" onPress={() => setEntering(true)} />}
      footer={
        ticked.length > 0 ? (
          <Button label={t.use(ticked.length)} onPress={() => pick(ticked)} />
        ) : (
          request.onNone && (
            <Button variant="soft" label={t.noRecipientYet} onPress={() => pick([])} />
          )
        )
      }
    >
      <BookList
        header={
          <>
            <PasteBox paste={{ ...form, read }} multiple={multiple} />
            {initial.length > 0 && (
              <>
                <Text role="heading" variant="caption" color="muted">
                  {t.chosenSoFar}
                </Text>
                {initial.map(renderAddress)}
                <Text role="heading" variant="caption" color="muted">
                  {t.addressBook}
                </Text>
              </>
            )}
          </>
        }
        renderAddress={renderAddress}
      />
    </Screen>
  );
}
