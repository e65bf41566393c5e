import type { ChatMessage } from '@huoyuan/contract/chat-socket';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useToast } from '../../../ui/overlays';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ReportReasons } from './report-reasons';
import { roomStrings } from './strings';

interface MessageSheetProps {
  sessionId: string;
  message: ChatMessage;
  isAuthorMuted: boolean;
  canMute: boolean;
  onClose: () => void;
}

/** What can be done about somebody else's message. */
export function MessageSheet({
  sessionId,
  message,
  isAuthorMuted,
  canMute,
  onClose,
}: MessageSheetProps): ReactNode {
  const t = useStrings(roomStrings);
  const toast = useToast();
  const [reporting, setReporting] = useState(false);
  const subject = { sessionId, messageNumber: message.number };

  const mute = useAction('muteViewer', { subject: message.authorId, onDone: onClose });
  const unblock = useAction('unblockViewer', {});
  const block = useAction('blockViewer', {
    refusals: { tooManyBlocked: t.tooManyBlocked },
    onDone() {
      onClose();
      toast(t.blocked(message.authorName), {
        undo: () => unblock.run({ userId: message.authorId }),
      });
    },
  });

  return (
    <Sheet title={reporting ? t.reportMessage : message.authorName} onClose={onClose}>
      <Text color="muted">{message.text}</Text>
      {reporting ? (
        <ReportReasons subject={subject} onReported={onClose} />
      ) : (
        <Column gap="none">
          {canMute && (
            <ListRow
              icon={MessageSquareOff}
              title={isAuthorMuted ? t.unmute : t.mute}
              subtitle={isAuthorMuted ? undefined : t.muteHint}
              onPress={() => mute.run({ ...subject, muted: !isAuthorMuted })}
            />
          )}
          <ListRow
            icon={Ban}
            title={t.block}
            subtitle={t.blockHint}
            onPress={() => block.run(subject)}
          />
          <ListRow icon={Flag} title={t.reportMessage} onPress={() => setReporting(true)} />
        </Column>
      )}
    </Sheet>
  );
}
