import { MAX_SHEET_BYTES, type SheetSource } from '@huoyuan/contract/sheets';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { sheetRefusalStrings } from './strings';

/** Opens the system's picker. Gives the file's content, or why it cannot be sent, or neither on cancel. */
export function usePickSheet(): () => Promise<{ source?: SheetSource; error?: string }> {
  const t = useStrings(sheetRefusalStrings);
  const { pickers, files } = usePorts();
  return async () => {
    try {
      const file = await pickers.spreadsheet();
      if (!file) return {};
      const base64 = file.size > MAX_SHEET_BYTES ? null : await files.readBase64(file);
      await files.remove(file);
      return base64 === null ? { error: t.sheetTooLarge } : { source: { base64 } };
    } catch {
      return { error: t.sheetUnreadable };
    }
  };
}
