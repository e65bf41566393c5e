import { formatAddress, type PostalAddress } from '@huoyuan/domain/postal-address';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { usePorts } from '../../../data/ports';
import { formatPhone } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { useToast } from '../../../ui/overlays';
import { Text } from '../../../ui/text';
import { shippingStrings } from '../strings';
import { orderStrings } from './strings';

/** Where a parcel goes, with a button that copies it for a carrier's app. */
export function CopyableAddress({ address }: { address: PostalAddress }): ReactNode {
  const t = useStrings(orderStrings);
  const { copied } = useStrings(shippingStrings);
  const toast = useToast();
  const { clipboard } = usePorts();
  const phone = [address.phone, address.phoneExtension].filter(Boolean).join(` ${t.extension} `);

  async function copy(): Promise<void> {
    await clipboard.write(`${address.name} ${phone} ${formatAddress(address)}`);
    toast(copied);
  }

  return (
    <Row>
      <Column grow gap="xs">
        <Text bold>
          {address.name} {formatPhone(phone)}
        </Text>
        <Text color="muted">{formatAddress(address)}</Text>
      </Column>
      <IconButton variant="muted" icon={Copy} label={t.copyAddress} onPress={copy} />
    </Row>
  );
}

/** Both ends of an order's parcel. */
export function RecipientAndSender({
  order,
}: {
  order: { recipient: PostalAddress; senderName: string; senderPhone: string };
}): ReactNode {
  const t = useStrings(orderStrings);
  return (
    <Column gap="xs">
      <CopyableAddress address={order.recipient} />
      <Text variant="caption">
        {t.sender(`${order.senderName} ${formatPhone(order.senderPhone)}`)}
      </Text>
    </Column>
  );
}
