import type { ExportPlace } from '@huoyuan/contract/endpoints/privacy';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useShareFile } from '../sheets/use-share-file';
import { privacyStrings } from './strings';

/** The part of Settings that is about her data. */
export function PrivacyRows(): ReactNode {
  const t = useStrings(privacyStrings);
  const { navigate } = useNavigation();
  return (
    <Card rows>
      <ListRow icon={ShieldCheck} title={t.notice} onPress={() => navigate('PrivacyNotice')} />
      <ExportRow />
      <ListRow icon={UserX} title={t.deleteAccount} onPress={() => navigate('DeleteAccount')} />
    </Card>
  );
}

export function ExportRow(): ReactNode {
  const t = useStrings(privacyStrings);
  const shareFile = useShareFile();
  const [from, setFrom] = useState<ExportPlace>();
  const { run, busy } = useAction('exportAccount', {
    async onDone({ file, next }) {
      await shareFile(file);
      setFrom(next ?? undefined);
    },
  });

  return (
    <ListRow
      icon={Download}
      title={from ? t.exportPart(from.part) : t.exportData}
      subtitle={from && t.moreToExport}
      value={busy ? t.exporting : undefined}
      onPress={() => run({ from })}
    />
  );
}
