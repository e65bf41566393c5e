import { type ReactNode, useState } from 'react';
import type { Outcome } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { eventStrings } from './strings';
import { type NewEvent, TrackingEventSheet } from './tracking-event-sheet';

interface TrackingEventButtonProps {
  /** The action that `onAdd` runs. */
  action: { busy: boolean; error: string | undefined; reset: () => void };
  onAdd: (event: NewEvent) => Promise<Outcome<unknown>>;
  deliverMessage?: string;
  grow?: boolean;
}

/** Opens the sheet without its last failure, and closes it once the event is added. */
export function TrackingEventButton({
  action,
  onAdd,
  deliverMessage,
  grow,
}: TrackingEventButtonProps): ReactNode {
  const t = useStrings(eventStrings);
  const [open, setOpen] = useState(false);

  function openSheet(): void {
    action.reset();
    setOpen(true);
  }

  async function add(event: NewEvent): Promise<void> {
    if ((await onAdd(event)).ok) setOpen(false);
  }

  return (
    <>
      <Button grow={grow} label={t.addEvent} onPress={openSheet} />
      {open && (
        <TrackingEventSheet
          busy={action.busy}
          error={action.error}
          deliverMessage={deliverMessage}
          onAdd={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
