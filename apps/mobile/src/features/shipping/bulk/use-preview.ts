import type { Output, Problem } from '@huoyuan/contract/calls';
import type { SheetSource } from '@huoyuan/contract/sheets';
import { type Action, useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { sheetRefusalStrings } from '../../sheets/strings';

interface Request {
  source: SheetSource;
  replacing?: boolean;
}

export type Preview = Request & Output<'previewShipments'>;

export function usePreview(
  onPreview: (preview: Preview) => void,
): Action<Request, Output<'previewShipments'>, Problem<'previewShipments'>> {
  const wording = useStrings(sheetRefusalStrings);
  return useAction('previewShipments', {
    inline: true,
    refusals: wording,
    onDone: (reply, request) => onPreview({ ...request, ...reply }),
  });
}
