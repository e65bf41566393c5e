import type { Address } from '@huoyuan/contract/address';
import { formatAddress } from '@huoyuan/domain/postal-address';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { contactOf } from './contact-of';
import { addressStrings } from './strings';

/** A saved recipient in two lines. It takes the free width of its row. */
export function AddressSummary({ address }: { address: Address }): ReactNode {
  const t = useStrings(addressStrings);
  return (
    <Column gap="xs" grow>
      <Row gap="xs" wrap>
        <Text bold>{contactOf(address)}</Text>
        {address.isOwn && <Badge label={t.ownBadge} tone="green" small />}
        {address.isRemote && <Badge label={t.remoteBadge} tone="amber" small />}
      </Row>
      <Text variant="caption" color="muted">
        {formatAddress(address)}
      </Text>
    </Column>
  );
}
