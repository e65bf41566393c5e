import { useAction } from '../../../data/use-action';
import type { Question } from '../../../ui/confirm-dialog';
import { useConfirm } from '../../../ui/overlays';
import type { Press } from '../../../ui/touchable';

/** Asks the question, then ends the stream. It gives a Button's props. */
export function useEndStream(
  sessionId: string,
  question: Question,
  onEnded?: () => void,
): { busy: boolean; onPress: Press } {
  const confirm = useConfirm();
  const end = useAction('endLiveSession', { onDone: onEnded });
  return {
    busy: end.busy,
    async onPress() {
      if (await confirm(question)) await end.run({ sessionId });
    },
  };
}
