import type { Output } from '@huoyuan/contract/calls';
import { groupBy, type NonEmpty, sumBy } from '@huoyuan/domain/collections';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import { Fragment, type ReactNode } from 'react';
import { CardList, headerOfCards } from '../../data/card-list';
import { Loaded } from '../../data/loaded';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Divider, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GoodsRow } from '../orders/parts/goods-row';
import { usePlainCopy } from '../sharing/use-copy';
import type { ShippingRoutes } from './routes';
import { shippingStrings } from './strings';

type PickList = Output<'getPickList'>;
type Item = PickList['items'][number];
type Note = PickList['notes'][number];

function lineOf(entry: Item | Note): string {
  const words =
    'note' in entry
      ? [entry.number, entry.recipientName, entry.note]
      : [entry.itemCode, entry.title, entry.variant, `× ${entry.qty}`];
  return words.filter(Boolean).join(' ');
}

export function PickListScreen({ orderIds }: ShippingRoutes['PickList']): ReactNode {
  const t = useStrings(shippingStrings);
  const copy = usePlainCopy();
  const pickList = useResource('getPickList', { orderIds });
  const { items = [], notes = [], orderCount = 0 } = pickList.data ?? {};
  const products = groupBy(items, ({ productId }) => productId);
  const summary = t.pickSummary(
    sumBy(items, ({ qty }) => qty),
    orderCount,
  );
  const copyList = (): Promise<void> =>
    copy([summary, ...items.map(lineOf), ...notes.map(lineOf)].join('\n'));

  return (
    <Screen
      title={t.pickList}
      scroll={false}
      footer={orderCount > 0 && <Button icon={Copy} label={t.copyList} onPress={copyList} />}
    >
      <Loaded resource={pickList}>
        {() =>
          orderCount === 0 ? (
            <EmptyState icon={ClipboardList} {...t.empty.toShip} />
          ) : (
            <CardList
              data={[...products.values(), ...notes]}
              keyExtractor={(entry) => ('note' in entry ? entry.orderId : entry[0].skuId)}
              ListHeaderComponentStyle={headerOfCards}
              ListHeaderComponent={
                <Row wrap justify="space-between">
                  <Text bold>{summary}</Text>
                  {notes.length > 0 && <Text color="amber">{t.noteCount(notes.length)}</Text>}
                </Row>
              }
              renderItem={({ item }) =>
                'note' in item ? <NoteCard {...item} /> : <ProductCard variants={item} />
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function ProductCard({ variants }: { variants: NonEmpty<Item> }): ReactNode {
  const common = useStrings(commonStrings);
  return (
    <Card>
      <GoodsRow goods={{ ...variants[0], variant: '' }}>
        {variants.length > 1 && <Text color="muted">× {sumBy(variants, ({ qty }) => qty)}</Text>}
      </GoodsRow>
      {variants.map(({ skuId, variant, qty }) => (
        <Fragment key={skuId}>
          <Divider />
          <Row>
            <Text grow>{variant || common.onlyVariant}</Text>
            <Text variant="heading">× {qty}</Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

function NoteCard({ note, recipientName, number }: Note): ReactNode {
  const common = useStrings(commonStrings);
  return (
    <Card>
      <Column gap="xs">
        <Text color="amber">{common.note(note)}</Text>
        <Text variant="caption" color="muted">
          {recipientName} · {number}
        </Text>
      </Column>
    </Card>
  );
}
