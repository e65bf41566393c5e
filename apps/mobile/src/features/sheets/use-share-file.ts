import type { EncodedFile } from '@huoyuan/contract/fields';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { fileStrings } from './strings';

/** Opens the share sheet on a spreadsheet or PDF that the server made. */
export function useShareFile(): (file: EncodedFile) => Promise<void> {
  const t = useStrings(fileStrings);
  const toast = useToast();
  const { files, share } = usePorts();
  return async ({ base64, name, mediaType }) => {
    try {
      await share.file(await files.writeBase64(base64, { name, type: mediaType }));
    } catch {
      toast(t.notShared);
    }
  };
}
