import type { ChatMessage, ChatPost } from '@huoyuan/contract/chat-socket';
import type { LiveRoom } from '@huoyuan/contract/endpoints/live';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useUserScope } from '../../../data/user-scope';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { radius, TOUCH } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { RoomStore } from './room-store';
import { roomStrings } from './strings';

interface ChatFeedProps {
  room: RoomStore;
  about: LiveRoom;
  onChoose: (message: ChatMessage) => void;
}

export const ChatFeed = observer(function ChatFeed({ room, about, onChoose }: ChatFeedProps) {
  const t = useStrings(roomStrings);
  const { userId } = useUserScope();
  const { participation } = room;
  const muted = new Set(room.details?.mutedIds);
  const blocked = new Set(about.blocked.map((person) => person.userId));

  /** The host still sees whom she has muted, so that she can unmute them. */
  function isShown({ authorId }: ChatMessage): boolean {
    if (blocked.has(authorId)) return false;
    return !muted.has(authorId) || userId === authorId || userId === about.hostId;
  }

  function renderLine(line: ChatMessage | ChatPost): ReactElement {
    if (!('number' in line)) return <Bubble name={t.sending} text={line.text} />;
    const isHost = line.authorId === about.hostId;
    const bubble = (
      <Bubble name={isHost ? about.shopName : line.authorName} text={line.text}>
        {isHost && <Badge small tone="solid" label={t.host} />}
        {muted.has(line.authorId) && <Badge small tone="amber" label={t.muted} />}
      </Bubble>
    );
    if (line.authorId === userId) return bubble;
    return <Touchable onPress={() => onChoose(line)}>{bubble}</Touchable>;
  }

  return (
    <>
      <FlatList
        role="log"
        aria-label={t.chat}
        tabIndex={0}
        inverted
        data={[...room.messages.filter(isShown), ...room.unanswered].reverse()}
        keyExtractor={(line) => ('number' in line ? String(line.number) : line.id)}
        renderItem={({ item }) => renderLine(item)}
        // New messages do not move the list while she is reading older ones.
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: TOUCH }}
        showsVerticalScrollIndicator={false}
        windowSize={5}
        style={styles.feed}
      />
      {participation && !room.hasEnded && (
        <Badge small tone="dark" label={t[participation.type](participation.name)} />
      )}
    </>
  );
});

interface BubbleProps {
  name: string;
  text: string;
  /** Badges beside the name. */
  children?: ReactNode;
}

function Bubble({ name, text, children }: BubbleProps): ReactNode {
  return (
    <View style={styles.bubble}>
      <Row gap="xs">
        {children}
        <Text variant="micro" color="fillStrong" numberOfLines={1}>
          {name}
        </Text>
      </Row>
      <Text color="white">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flexGrow: 0, maxHeight: '35%' },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '84%',
    marginTop: 3,
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: radius.card,
    // Darker than the kit's scrim, so that the text keeps its contrast over a white picture.
    backgroundColor: 'rgba(48, 44, 41, 0.78)',
  },
});
