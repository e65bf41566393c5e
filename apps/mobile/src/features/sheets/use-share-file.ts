import type { EncodedFile } from '@huoyuan/contract/fields';
import { usePorts } from '../../data/ports';
import { defineStrings, useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';

const strings = defineStrings({
  en: { failed: 'The file could not be shared. Free some space and try again.' },
  zh: { failed: '文件未能分享，请清理存储空间后重试。' },
});

/** Opens the share sheet on a spreadsheet or PDF that the server made. */
export function useShareFile(): (file: EncodedFile) => Promise<void> {
  const t = useStrings(strings);
  const toast = useToast();
  const { files, share } = usePorts();
  return async ({ base64, name, mediaType }) => {
    try {
      await share.file(await files.writeBase64(base64, { name, type: mediaType }));
    } catch {
      toast(t.failed);
    }
  };
}
