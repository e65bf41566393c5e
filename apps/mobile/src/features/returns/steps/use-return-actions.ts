import { MAX_PRINTED_EXCHANGES } from '@huoyuan/contract/endpoints/returns';
import type { ActionObstacle } from '@huoyuan/domain/return-actions';
import { type ActionOf, useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { useToast } from '../../../ui/overlays';
import { useShareFile } from '../../sheets/use-share-file';
import { returnsStrings } from '../strings';

/** Words the refusal of a request that has moved on, as when its buyer has just withdrawn it. */
export function useReturnMoved(): (details: { reason: ActionObstacle }) => string {
  const t = useStrings(returnsStrings);
  return ({ reason }) => (reason === 'otherParty' ? t.notYours : t.moved(t.states[reason]));
}

type Printout = 'exportExchanges' | 'printExchangeLabels';

/** Has the server write the export or the labels, and opens the share sheet on the file. */
export function useExchangePrintout(name: Printout): ActionOf<Printout> {
  const t = useStrings(returnsStrings);
  const toast = useToast();
  const shareFile = useShareFile();
  return useAction(name, {
    refusals: { nothingToSend: t.nothingToSend },
    async onDone({ file, count }) {
      await shareFile(file);
      if (count === MAX_PRINTED_EXCHANGES) toast(t.onlyFirst(count));
    },
  });
}
