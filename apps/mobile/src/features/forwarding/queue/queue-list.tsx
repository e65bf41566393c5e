import type { ForwardItem } from '@huoyuan/contract/endpoints/forwarding';
import type { ForwardQueue } from '@huoyuan/domain/forward-queue';
import type { ReactNode } from 'react';
import { CardList } from '../../../data/card-list';
import { usePorts } from '../../../data/ports';
import { formatDateTime } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Picture } from '../../../ui/picture';
import { forwardingStrings } from '../strings';

const TONES = { sent: 'green', skipped: 'amber' } as const;

interface QueueListProps {
  queue: ForwardQueue;
  /** In the order of the queue. */
  items: ForwardItem[];
  onPick: (productId: string) => void;
}

/** Every product of a queue with its mark. A tap goes to that product. */
export function QueueList({ queue, items, onPick }: QueueListProps): ReactNode {
  const t = useStrings(forwardingStrings);
  const language = useLanguage();
  const { backend } = usePorts();

  return (
    <CardList
      data={items}
      keyExtractor={({ product }) => product.id}
      renderItem={({ item: { product, customTitle, lastForward }, index }) => {
        const mark = queue.entries[index]?.mark ?? 'waiting';
        const earlier = mark !== 'sent' && lastForward;
        return (
          <Card rows outline={product.id === queue.currentId ? 'red' : undefined}>
            <ListRow
              leading={<Picture uri={backend.url(product.thumbnailPath)} size={44} />}
              title={customTitle ?? product.title}
              titleLines={2}
              subtitle={earlier ? t.sentAt(formatDateTime(earlier.time, language)) : undefined}
              value={mark !== 'waiting' && <Badge tone={TONES[mark]} label={t.marks[mark]} />}
              onPress={() => onPick(product.id)}
            />
          </Card>
        );
      }}
    />
  );
}
