import { type ActionOf, useAction } from '../../../data/use-action';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { liveStrings } from '../strings';

/** Changes the open stream. A run ends only when the change can be read back. */
export function useUpdateStream(sessionId: string): ActionOf<'updateLiveSession'> {
  const { ended } = useStrings(liveStrings);
  const own = useResource('getOwnLiveSession', {});
  return useAction('updateLiveSession', {
    subject: sessionId,
    refusals: { ended },
    onDone: () => own.refresh(),
  });
}
