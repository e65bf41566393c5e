import type { ForwardRecord } from '@huoyuan/contract/endpoints/forwarding';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../data/paged-list';
import { usePorts } from '../../data/ports';
import { useStore } from '../../data/store';
import { usePagedList } from '../../data/use-paged-list';
import { formatDateTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ForwardStore } from './forward-store';
import { forwardingStrings } from './strings';
import { useForwardBlock } from './use-forward-block';

export function ForwardHistory(): ReactNode {
  const t = useStrings(forwardingStrings);
  return (
    <PagedList
      list={usePagedList('listForwards', {}, { offline: true })}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => <RecordCard record={item} />}
      empty={<EmptyState icon={Share2} title={t.noHistory} hint={t.noHistoryHint} />}
    />
  );
}

function RecordCard({ record }: { record: ForwardRecord }): ReactNode {
  const t = useStrings(forwardingStrings);
  const language = useLanguage();
  const { backend } = usePorts();
  const { navigate } = useNavigation();
  const store = useStore(ForwardStore);
  const { product, mode, caption } = record;
  const block = useForwardBlock(product, record.onSale);

  function forwardAgain(): void {
    store.setMode(mode);
    navigate('Forward', {
      productId: product.id,
      again: { text: caption, price: record.resalePrice },
    });
  }

  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <Picture uri={backend.url(product.thumbnailPath)} size={64} />
        <Text grow numberOfLines={3}>
          {caption || product.title}
        </Text>
      </Row>
      <Row>
        <Text grow variant="caption" color="muted" style={styles.facts}>
          {formatDateTime(record.createdAt, language)} · {t.modes[mode]}
          {block && `\n${block}`}
        </Text>
        <Button
          small
          variant="soft"
          label={t.again}
          accessibilityLabel={t.againOf(product.title)}
          disabled={block !== null}
          onPress={forwardAgain}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  facts: { paddingVertical: space.sm },
});
