import type { Input } from '@huoyuan/contract/calls';
import { ASKED_COLUMNS } from '@huoyuan/contract/endpoints/order-import';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { colors } from '../../ui/theme';
import { sheetRefusalStrings } from '../sheets/strings';
import { usePickSheet } from '../sheets/use-pick-sheet';
import { useShareFile } from '../sheets/use-share-file';
import { ColumnSheet } from './column-sheet';
import type { Reading } from './order-list-store';
import { pasteStrings } from './strings';

interface ImportCardProps {
  productId: string | undefined;
  onRead: (reading: Reading) => void;
}

export function ImportCard({ productId, onRead }: ImportCardProps): ReactNode {
  const t = useStrings(pasteStrings);
  const language = useLanguage();
  const pickSheet = usePickSheet();
  const [fileError, setFileError] = useState<string>();
  const [refused, setRefused] = useState<Input<'readOrderSheet'>>();
  const refusals = useStrings(sheetRefusalStrings);
  const read = useAction('readOrderSheet', {
    refusals,
    inline: true,
    onDone: onRead,
    onProblem: (_, input) => setRefused(input),
  });
  const template = useAction('getOrderTemplate', { onDone: useShareFile() });
  const [lacking] = read.problem?.code === 'sheetLacksColumns' ? read.problem.details.columns : [];
  const asked = ASKED_COLUMNS.find((name) => name === lacking?.name);
  const error = fileError ?? (asked ? undefined : read.error);
  const spinner = <ActivityIndicator aria-hidden color={colors.muted} />;

  async function importSheet(): Promise<void> {
    const picked = await pickSheet();
    setFileError(picked.error);
    if (picked.source) await read.run({ source: picked.source, productId });
  }

  return (
    <>
      {error ? <Banner tone="red" message={error} /> : null}
      <Card rows>
        <ListRow
          icon={FileSpreadsheet}
          title={t.importSheet}
          subtitle={read.busy ? t.readingSheet : t.importHint}
          value={read.busy && spinner}
          disabled={read.busy}
          onPress={importSheet}
        />
        <Divider />
        <ListRow
          icon={FileDown}
          title={t.template}
          value={template.busy && spinner}
          onPress={() => template.run({ language })}
        />
      </Card>
      {asked && refused && (
        <ColumnSheet
          name={asked}
          candidates={lacking?.candidates ?? []}
          onAnswer={(place) =>
            read.run({ ...refused, columns: { ...refused.columns, [asked]: place } })
          }
          onClose={read.reset}
        />
      )}
    </>
  );
}
