import type { ReactNode } from 'react';
import { TrackingEventButton } from './tracking-event-button';
import { useTrackOrders } from './use-track-orders';

interface TrackOrdersButtonProps {
  orderIds: string[];
  onAdded?: () => void;
}

export function TrackOrdersButton({ orderIds, onAdded }: TrackOrdersButtonProps): ReactNode {
  const track = useTrackOrders(orderIds, { inline: true, onAdded });
  return (
    <TrackingEventButton grow action={track} onAdd={(event) => track.run({ orderIds, ...event })} />
  );
}
