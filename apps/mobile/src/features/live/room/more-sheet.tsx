import type { LiveRoom } from '@huoyuan/contract/endpoints/live';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ReportReasons } from './report-reasons';
import { roomStrings } from './strings';

interface MoreSheetProps {
  sessionId: string;
  about: LiveRoom;
  canReport: boolean;
  onClose: () => void;
}

export function MoreSheet({ sessionId, about, canReport, onClose }: MoreSheetProps): ReactNode {
  const t = useStrings(roomStrings);
  const [reporting, setReporting] = useState(false);

  return (
    <Sheet title={reporting ? t.reportStream : about.shopName} onClose={onClose}>
      {reporting ? (
        <ReportReasons subject={{ sessionId }} onReported={onClose} />
      ) : (
        <>
          {canReport && (
            <>
              <ListRow icon={Flag} title={t.reportStream} onPress={() => setReporting(true)} />
              <Divider />
            </>
          )}
          <BlockedPeople people={about.blocked} />
        </>
      )}
    </Sheet>
  );
}

function BlockedPeople({ people }: { people: LiveRoom['blocked'] }): ReactNode {
  const t = useStrings(roomStrings);
  const unblock = useAction('unblockViewer', {});
  return (
    <Column gap="xs">
      <Text role="heading" bold>
        {t.blockedPeople}
      </Text>
      {people.length === 0 && <Text color="muted">{t.nobodyBlocked}</Text>}
      {people.map(({ userId, name }) => (
        <ListRow
          key={userId}
          title={name}
          control={
            <Button
              small
              variant="neutral"
              label={t.unblock}
              accessibilityLabel={`${t.unblock} ${name}`}
              onPress={() => unblock.run({ userId })}
            />
          }
        />
      ))}
    </Column>
  );
}
