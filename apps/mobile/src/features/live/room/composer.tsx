import { MAX_CHAT_LENGTH } from '@huoyuan/contract/chat-socket';
import Heart from 'lucide-react-native/icons/heart';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { liveStrings } from '../strings';
import type { RoomStore } from './room-store';
import { roomStrings } from './strings';

interface ComposerProps {
  room: RoomStore;
  onShowProducts: () => void;
}

export const Composer = observer(function Composer({ room, onShowProducts }: ComposerProps) {
  const t = useStrings(roomStrings);
  const { pinnedProducts } = useStrings(liveStrings);
  const whyClosed = (room.hasEnded && t.chatClosed) || (room.isMuted && t.youAreMuted);

  return (
    <Row gap="xs" align="flex-start">
      <IconButton
        icon={ShoppingBag}
        label={pinnedProducts}
        badge={room.details?.pinnedProducts.length}
        onPress={onShowProducts}
      />
      <TextField
        label={t.message}
        hideLabel
        placeholder={whyClosed || t.saySomething}
        readOnly={Boolean(whyClosed)}
        value={whyClosed ? '' : room.draft}
        error={room.refusal ? t.notSent[room.refusal] : undefined}
        maxLength={MAX_CHAT_LENGTH}
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={(text) => room.type(text)}
        onSubmitEditing={() => room.post()}
        style={styles.field}
      />
      {room.draft.trim() && !whyClosed ? (
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t.send}
          onPress={() => room.post()}
        />
      ) : null}
      <IconButton
        icon={Heart}
        variant="soft"
        label={t.like}
        disabled={room.hasEnded || room.connection !== 'open'}
        onPress={() => room.like()}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ field: { flex: 1 } });
