import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/overlays';
import { eventStrings } from './strings';
import { useTrackOrders } from './use-track-orders';

/** For the moment when the carrier takes the day's parcels away. */
export function CollectButton({ orderIds }: { orderIds: string[] }): ReactNode {
  const t = useStrings(eventStrings);
  const confirm = useConfirm();
  const track = useTrackOrders(orderIds);
  const count = orderIds.length;

  async function ask(): Promise<void> {
    if (await confirm(t.collectQuestion(count))) await track.run({ orderIds, kind: 'collected' });
  }

  return <Button label={t.collectAll(count)} busy={track.busy} onPress={ask} />;
}
