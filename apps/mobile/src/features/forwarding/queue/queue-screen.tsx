import {
  countMarked,
  type ForwardQueue,
  moveOn,
  nextIn,
  placeIn,
} from '@huoyuan/domain/forward-queue';
import { replaceEqualDeep } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from '../../../data/store';
import { useResource } from '../../../data/use-resource';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { Composer } from '../composer/composer';
import { Unloaded } from '../composer/unloaded';
import { ForwardStore } from '../forward-store';
import { forwardingStrings } from '../strings';
import { QueueList } from './queue-list';

export const QueueScreen = observer(function QueueScreen(): ReactNode {
  const { queue } = useStore(ForwardStore);
  return queue && <Queue queue={queue} />;
});

/** Forward, for one product after another, and at the end what became of each. */
function Queue({ queue }: { queue: ForwardQueue }): ReactNode {
  const t = useStrings(forwardingStrings);
  const common = useStrings(commonStrings);
  const { finish } = useNavigation();
  const store = useStore(ForwardStore);
  const [listing, setListing] = useState(false);
  const [opensWeChat, setOpensWeChat] = useState(false);
  const productIds = queue.entries.map(({ productId }) => productId);
  const goods = useResource('prepareForward', { productIds });
  // A long queue takes a while, so each product's price is checked again when its turn comes.
  const current = useResource(
    'prepareForward',
    { productIds: productIds.filter((id) => id === queue.currentId) },
    { enabled: queue.currentId !== null },
  );
  const place = placeIn(queue);
  const [listed, checked] = [goods.data?.items[place], current.data?.items[0]];
  // Images that have not changed stay the same objects, so that the preview does not blink.
  const item = useMemo(() => replaceEqualDeep(listed, checked ?? listed), [listed, checked]);
  if (!goods.data) return <Unloaded goods={goods} />;

  function goTo(currentId: string): void {
    store.setQueue({ ...queue, currentId });
    setListing(false);
  }

  function end(): void {
    finish();
    store.setQueue(null);
  }

  const { items } = goods.data;
  const list = <QueueList queue={queue} items={items} onPick={goTo} />;
  if (!item) {
    const outcome = t.outcome(countMarked(queue, 'sent'), countMarked(queue, 'skipped'));
    return (
      <Screen title={t.queue} scroll={false} footer={<Button label={common.done} onPress={end} />}>
        <Banner flush tone="green" message={outcome} />
        {list}
      </Screen>
    );
  }

  const nextId = nextIn(queue);
  // She may skip while its images are being saved. Their end must not pass over the next one too.
  const goOn = (): void =>
    store.updateQueue((now) => (now.currentId === item.product.id ? moveOn(now) : now));
  return (
    <>
      <Composer
        key={item.product.id}
        item={item}
        goods={current}
        onward={{
          label: t.next,
          go: goOn,
          opensWeChat,
          onOpenedWeChat: () => setOpensWeChat(true),
        }}
        next={items.find(({ product }) => product.id === nextId)}
        isSent={queue.entries[place]?.mark === 'sent'}
        action={
          <Row>
            <Button variant="text" label={t.skip} onPress={goOn} />
            <Chip menu label={t.place(place + 1, items.length)} onPress={() => setListing(true)} />
          </Row>
        }
      />
      <Sheet
        visible={listing}
        title={t.queue}
        scroll={false}
        onClose={() => setListing(false)}
        footer={<Button variant="soft" label={t.endQueue} onPress={end} />}
      >
        {list}
      </Sheet>
    </>
  );
}
