import type { Output } from '@huoyuan/contract/calls';
import { sumBy } from '@huoyuan/domain/collections';
import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { GoodsRow } from '../orders/parts/goods-row';
import { usePlainCopy } from '../sharing/use-copy';
import type { ShippingRoutes } from './routes';
import { shippingStrings } from './strings';

type PickList = Output<'getPickList'>;
type Entry = PickList['items'][number] | PickList['notes'][number];

function entryAsText(entry: Entry): string {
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
  const entries = [...items, ...notes];
  const summary = t.pickSummary(
    sumBy(items, ({ qty }) => qty),
    orderCount,
  );
  const copyList = (): Promise<void> => copy([summary, ...entries.map(entryAsText)].join('\n'));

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
            <FlashList
              data={entries}
              keyExtractor={(entry) => ('note' in entry ? entry.orderId : entry.skuId)}
              contentContainerStyle={styles.list}
              ListHeaderComponent={<Text bold>{summary}</Text>}
              renderItem={({ item }) => <EntryCard entry={item} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function EntryCard({ entry }: { entry: Entry }): ReactNode {
  const common = useStrings(commonStrings);
  return (
    <Card style={styles.entry}>
      {'note' in entry ? (
        <>
          <Text color="amber">{common.note(entry.note)}</Text>
          <Text variant="caption" color="muted">
            {entry.recipientName} · {entry.number}
          </Text>
        </>
      ) : (
        <GoodsRow goods={entry}>
          <Text variant="title">× {entry.qty}</Text>
        </GoodsRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md },
  entry: { marginTop: space.sm, gap: space.xs },
});
