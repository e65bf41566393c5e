import { type ActionOf, useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { useToast } from '../../../ui/overlays';
import { eventStrings } from './strings';

export function useTrackOrders(onAdded?: () => void): ActionOf<'addTrackingEvents'> {
  const t = useStrings(eventStrings);
  const toast = useToast();
  return useAction('addTrackingEvents', {
    // The app sends no time, so the server takes its own.
    refusals: { eventInFuture: null },
    onDone({ added }) {
      onAdded?.();
      toast(t.eventAdded(added));
    },
  });
}
