import { REPORT_REASONS } from '@huoyuan/contract/endpoints/live';
import type { ReactNode } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useToast } from '../../../ui/overlays';
import { roomStrings } from './strings';

interface ReportReasonsProps {
  subject: { sessionId: string; messageNumber?: number };
  onReported: () => void;
}

/** Tapping a reason sends the report. */
export function ReportReasons({ subject, onReported }: ReportReasonsProps): ReactNode {
  const t = useStrings(roomStrings);
  const toast = useToast();
  const report = useAction('reportLive', {
    changes: [],
    onDone() {
      onReported();
      toast(t.reported);
    },
  });

  return (
    <Column gap="none">
      {REPORT_REASONS.map((reason) => (
        <ListRow
          key={reason}
          title={t.reasons[reason]}
          disabled={report.busy}
          onPress={() => report.run({ ...subject, reason })}
        />
      ))}
    </Column>
  );
}
