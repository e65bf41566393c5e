import { formatAddress, type PostalAddress } from '@huoyuan/domain/postal-address';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { formatPhone } from '../../../i18n/format';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { usePlainCopy } from '../../sharing/use-copy';
import { sharedOrderStrings } from './strings';

/** Where a parcel goes, with a button that copies it for a carrier's app. */
export function CopyableAddress({ address }: { address: PostalAddress }): ReactNode {
  const t = useStrings(sharedOrderStrings);
  const copy = usePlainCopy();
  const phone = [address.phone, address.phoneExtension].filter(Boolean).join(` ${t.extension} `);
  const copyAddress = (): Promise<void> =>
    copy(`${address.name} ${phone} ${formatAddress(address)}`);

  return (
    <Row>
      <Column grow gap="xs">
        <Text bold>
          {address.name} {formatPhone(phone)}
        </Text>
        <Text color="muted">{formatAddress(address)}</Text>
      </Column>
      <IconButton variant="muted" icon={Copy} label={t.copyAddress} onPress={copyAddress} />
    </Row>
  );
}

/** Both ends of an order's parcel. */
export function RecipientAndSender({
  order,
}: {
  order: { recipient: PostalAddress; senderName: string; senderPhone: string };
}): ReactNode {
  const t = useStrings(sharedOrderStrings);
  return (
    <Column gap="xs">
      <CopyableAddress address={order.recipient} />
      <Text variant="caption">
        {t.sender(`${order.senderName} ${formatPhone(order.senderPhone)}`)}
      </Text>
    </Column>
  );
}
