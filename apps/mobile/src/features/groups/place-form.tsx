import type { Output } from '@huoyuan/contract/calls';
import { formatYuan } from '@huoyuan/domain/money';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded';
import { useAction } from '../../data/use-action';
import { useOnline } from '../../data/use-online';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRecipientPicker } from '../addresses/use-recipient-picker';
import { SenderPhoneSheet } from '../checkout/sender-phone-sheet';
import { checkoutStrings } from '../checkout/strings';
import { UnpaidSheet } from '../checkout/unpaid-checkouts';
import { PlaceQuoteCards } from './place-quote';
import { groupStrings } from './strings';

interface PlaceFormProps {
  title: string;
  /** The group to join, or the SKU to start one on. */
  target: { groupId: string } | { skuId: string };
  initialAddressId?: string;
  onHeld: (place: Output<'joinGroupBuy'>) => void;
  /** What the place is for. */
  children: ReactNode;
}

/** The screen on which she takes a place: a recipient, the quote for it, and Confirm. */
export function PlaceForm({
  title,
  target,
  initialAddressId = '',
  onHeld,
  children,
}: PlaceFormProps): ReactNode {
  const t = useStrings(groupStrings);
  const { totalTooHigh } = useStrings(checkoutStrings);
  const online = useOnline();
  const pickRecipient = useRecipientPicker();
  const [addressId, setAddressId] = useState(initialAddressId);
  const chooseRecipient = (): void => pickRecipient({ onPick: ([{ id }]) => setAddressId(id) });

  const place = { ...target, addressId };
  const resource = useResource('quoteGroupPlace', place, { enabled: addressId !== '' });
  const quote = resource.data;
  const hold = useAction('groupId' in target ? 'joinGroupBuy' : 'startGroupBuy', {
    inline: true,
    refusals: {
      ...t.refusals,
      totalTooHigh,
      quoteChanged: t.quoteChanged,
      senderPhoneMissing: null,
      tooManyUnpaid: null,
    },
    onDone: onHeld,
  });
  const confirm = (): unknown => quote && hold.run({ ...place, fingerprint: quote.fingerprint });

  const needsRecipient = addressId === '' || resource.problem?.code === 'notFound';
  const footer = needsRecipient ? (
    <Button label={t.chooseRecipient} onPress={chooseRecipient} />
  ) : (
    <>
      {quote && quote.shippingFee > 0 && (
        <Banner message={t.remoteWarning(formatYuan(quote.shippingFee))} />
      )}
      {quote && hold.error && (
        <Banner
          tone={hold.problem?.code === 'quoteChanged' ? 'amber' : 'red'}
          message={hold.error}
        />
      )}
      <Button
        label={quote ? `${t.confirm} · ${formatYuan(quote.total)}` : t.confirm}
        busy={hold.busy}
        disabled={!online || !quote}
        onPress={confirm}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {children}
      {addressId !== '' && (
        <Loaded resource={resource} refusals={t.refusals}>
          {(loaded) => <PlaceQuoteCards quote={loaded} onChangeRecipient={chooseRecipient} />}
        </Loaded>
      )}
      <Text variant="caption" color="muted" center>
        {t.notes.open}
      </Text>
      {hold.problem?.code === 'senderPhoneMissing' && (
        <SenderPhoneSheet onSaved={confirm} onClose={hold.reset} />
      )}
      {hold.problem?.code === 'tooManyUnpaid' && <UnpaidSheet onClose={hold.reset} />}
    </Screen>
  );
}
