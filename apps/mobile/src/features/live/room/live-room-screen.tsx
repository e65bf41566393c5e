import type { ChatMessage } from '@huoyuan/contract/chat-socket';
import type { LiveRoom } from '@huoyuan/contract/endpoints/live';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { PendingScreen } from '../../../data/pending-screen';
import { useOnline } from '../../../data/use-online';
import { useResource } from '../../../data/use-resource';
import { useUserScope } from '../../../data/user-scope';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { NeedsConnection } from '../needs-connection';
import type { LiveRoutes } from '../routes';
import { liveStrings } from '../strings';
import { ChatFeed } from './chat-feed';
import { Composer } from './composer';
import { EndButton, HostPins } from './host-controls';
import { MessageSheet } from './message-sheet';
import { MoreSheet } from './more-sheet';
import { PinnedProduct, PinnedProducts } from './pinned-product';
import { RoomStore } from './room-store';
import { Stage } from './stage';
import { roomStrings } from './strings';

export function LiveRoomScreen({ sessionId }: LiveRoutes['LiveRoom']): ReactNode {
  const t = useStrings(liveStrings);
  const scope = useUserScope();
  const online = useOnline();
  const about = useResource('getLiveRoom', { sessionId }, { enabled: online });
  const [room] = useState(() => new RoomStore(scope, sessionId));
  useEffect(() => (online ? room.enter() : undefined), [online, room]);

  if (!online) return <NeedsConnection />;
  if (about.data) return <Room room={room} about={about.data} />;
  return <PendingScreen title={t.live} resource={about} />;
}

const Room = observer(function Room({ room, about }: { room: RoomStore; about: LiveRoom }) {
  const t = useStrings(roomStrings);
  const { pinnedProducts } = useStrings(liveStrings);
  const { userId } = useUserScope();
  const { navigate } = useNavigation();
  const [sheet, setSheet] = useState<'products' | 'more' | ChatMessage>();
  const closeSheet = (): void => setSheet(undefined);
  const { sessionId, details } = room;
  const products = details?.pinnedProducts ?? [];
  const isHost = userId === about.hostId;
  const isHosting = isHost && !room.hasEnded;

  function openProduct(productId: string): void {
    closeSheet();
    navigate('Product', { productId });
  }

  return (
    <Screen
      scroll={false}
      header={<Heading shopName={about.shopName} title={details?.title} />}
      action={
        <>
          {isHosting && <EndButton sessionId={sessionId} />}
          <IconButton icon={Ellipsis} label={t.more} onPress={() => setSheet('more')} />
        </>
      }
      footer={<Composer room={room} onShowProducts={() => setSheet('products')} />}
    >
      {room.connection === 'lost' && !room.hasEnded && <Banner flush message={t.reconnecting} />}
      <Stage room={room} about={about}>
        <ChatFeed room={room} about={about} onChoose={setSheet} />
        {products[0] && (
          <Card>
            <PinnedProduct product={products[0]} onOpen={openProduct} />
          </Card>
        )}
      </Stage>

      <Sheet title={pinnedProducts} visible={sheet === 'products'} onClose={closeSheet}>
        {isHosting ? <HostPins /> : <PinnedProducts products={products} onOpen={openProduct} />}
      </Sheet>
      {sheet === 'more' && (
        <MoreSheet sessionId={sessionId} about={about} canReport={!isHost} onClose={closeSheet} />
      )}
      {typeof sheet === 'object' && (
        <MessageSheet
          sessionId={sessionId}
          message={sheet}
          isAuthorMuted={details?.mutedIds.includes(sheet.authorId) ?? false}
          canMute={isHost}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
});

function Heading({ shopName, title }: { shopName: string; title?: string }): ReactNode {
  return (
    <>
      <Text role="heading" variant="heading" numberOfLines={1}>
        {shopName}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {title}
      </Text>
    </>
  );
}
