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
import { sharedOrderStrings } from '../../orders/shared/strings';
import { shippingStrings } from '../strings';

/** Where a parcel goes, with a button that copies it for a carrier's app. */
export function CopyableAddress({ address }: { address: PostalAddress }): ReactNode {
  const shared = useStrings(sharedOrderStrings);
  const { copied } = useStrings(shippingStrings);
  const toast = useToast();
  const { clipboard } = usePorts();
  const phone = [address.phone, address.phoneExtension]
    .filter(Boolean)
    .join(` ${shared.extension} `);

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
      <IconButton variant="muted" icon={Copy} label={shared.copyAddress} onPress={copy} />
    </Row>
  );
}

/** Both ends of an order's parcel. */
export function RecipientAndSender({
  order,
}: {
  order: { recipient: PostalAddress; senderName: string; senderPhone: string };
}): ReactNode {
  const shared = useStrings(sharedOrderStrings);
  return (
    <Column gap="xs">
      <CopyableAddress address={order.recipient} />
      <Text variant="caption">
        {shared.sender(`${order.senderName} ${formatPhone(order.senderPhone)}`)}
      </Text>
    </Column>
  );
}
