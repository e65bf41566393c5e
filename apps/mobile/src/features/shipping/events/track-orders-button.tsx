import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { eventStrings } from './strings';
import { TrackingEventSheet } from './tracking-event-sheet';
import { useTrackOrders } from './use-track-orders';

interface TrackOrdersButtonProps {
  orderIds: string[];
  onAdded?: () => void;
}

export function TrackOrdersButton({ orderIds, onAdded }: TrackOrdersButtonProps): ReactNode {
  const t = useStrings(eventStrings);
  const [open, setOpen] = useState(false);
  const track = useTrackOrders({
    inline: true,
    onAdded() {
      setOpen(false);
      onAdded?.();
    },
  });

  function openSheet(): void {
    track.reset();
    setOpen(true);
  }

  return (
    <>
      <Button grow label={t.addEvent} onPress={openSheet} />
      {open && (
        <TrackingEventSheet
          busy={track.busy}
          error={track.error}
          onAdd={(event) => track.run({ orderIds, ...event })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
