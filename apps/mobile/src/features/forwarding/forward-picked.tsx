import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import { countMarked, MAX_QUEUE_LENGTH, queueOf } from '@huoyuan/domain/forward-queue';
import { canForward } from '@huoyuan/domain/selection';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays';
import { Text } from '../../ui/text';
import { ForwardStore } from './forward-store';
import { forwardingStrings } from './strings';

interface ForwardPickedProps {
  items: Pick<SelectionItem, 'product' | 'onSale'>[];
  onStarted: () => void;
  /** The lesser buttons of its row. */
  children: ReactNode;
}

/** The row of a footer that starts a queue of picked products, and says why if it cannot. */
export function ForwardPicked({ items, onStarted, children }: ForwardPickedProps): ReactNode {
  const t = useStrings(forwardingStrings);
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const online = useOnline();
  const store = useStore(ForwardStore);
  const productIds = items.filter(canForward).map(({ product }) => product.id);
  const leftOut = items.length - productIds.length;
  const block = online ? productIds.length > MAX_QUEUE_LENGTH && t.tooMany : t.offline;
  const note = block || (leftOut > 0 && t.leftOut(leftOut));

  async function start(): Promise<void> {
    const left = store.queue ? countMarked(store.queue, 'waiting') : 0;
    const question = {
      title: t.replaceTitle,
      message: t.replaceMessage(left),
      confirmLabel: t.replace,
    };
    if (left > 0 && !(await confirm(question))) return;
    store.setQueue(queueOf(productIds));
    onStarted();
    navigate('ForwardQueue');
  }

  return (
    <>
      {note && (
        <Text variant="caption" color="muted" center>
          {note}
        </Text>
      )}
      <Row>
        {children}
        <Button
          grow
          label={t.forwardCount(productIds.length)}
          disabled={productIds.length === 0 || Boolean(block)}
          onPress={start}
        />
      </Row>
    </>
  );
}
