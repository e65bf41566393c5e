import { type ActionOf, useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { useToast } from '../../../ui/overlays';
import { eventStrings } from './strings';

interface TrackOptions {
  /** The caller shows a failure itself. */
  inline?: boolean;
  onAdded?: () => void;
}

export function useTrackOrders(
  orderIds: string[],
  { inline, onAdded }: TrackOptions = {},
): ActionOf<'addTrackingEvents'> {
  const t = useStrings(eventStrings);
  const toast = useToast();
  return useAction('addTrackingEvents', {
    inline,
    subject: orderIds[0],
    // The app sends no time, so the server takes its own.
    refusals: { eventInFuture: null },
    onDone({ added }) {
      onAdded?.();
      toast(t.eventAdded(added));
    },
  });
}
