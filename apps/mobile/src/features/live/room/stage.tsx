import type { LiveRoom } from '@huoyuan/contract/endpoints/live';
import Coffee from 'lucide-react-native/icons/coffee';
import VideoOff from 'lucide-react-native/icons/video-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../../data/user-scope';
import { useStrings } from '../../../i18n/strings';
import { useIsFocused } from '../../../navigation/focus';
import { type Glyph, Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { colors, space } from '../../../ui/theme';
import { OnAirBadges } from '../on-air-badges';
import { liveStrings } from '../strings';
import { LiveVideo } from './live-video';
import type { RoomStore } from './room-store';
import { roomStrings } from './strings';

interface StageProps {
  room: RoomStore;
  about: LiveRoom;
  /** Laid over the foot of the video. */
  children: ReactNode;
}

/** The video, or the reason why there is none. */
export const Stage = observer(function Stage({ room, about, children }: StageProps) {
  const t = useStrings(roomStrings);
  const { ended } = useStrings(liveStrings);
  const { ports, userId } = useUserScope();
  const focused = useIsFocused();
  const { status } = room;
  const isHost = userId === about.hostId;

  return (
    <View style={styles.stage}>
      {status?.hasVideo && focused && (
        // The host's own voice would come back through her microphone.
        <LiveVideo uri={ports.backend.url(about.playbackUrl)} muted={isHost} />
      )}
      {status?.hasEnded === false && <OnAirBadges counts={status} tone="dark" />}
      <View style={styles.middle}>
        {status?.hasEnded && <Notice icon={VideoOff} text={ended} />}
        {status?.hasEnded === false && !status.hasVideo && (
          <Notice icon={isHost ? VideoOff : Coffee} text={isHost ? t.noOwnVideo : t.noVideo} />
        )}
      </View>
      {children}
    </View>
  );
});

function Notice({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <Column align="center">
      <Icon icon={icon} size={36} color="white" />
      <Text role="status" variant="title" color="white" center>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: 6, padding: space.md, overflow: 'hidden', backgroundColor: colors.text },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
