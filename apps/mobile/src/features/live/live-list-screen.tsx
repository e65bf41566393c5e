import { type LiveCard, PRODUCTS_PER_LIVE_CARD } from '@huoyuan/contract/endpoints/live';
import { formatYuan } from '@huoyuan/domain/money';
import { SECOND } from '@huoyuan/domain/time';
import Radio from 'lucide-react-native/icons/radio';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { PagedList } from '../../data/paged-list';
import { usePorts } from '../../data/ports';
import { useOnline } from '../../data/use-online';
import { usePagedList } from '../../data/use-paged-list';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Price } from '../../ui/price';
import { Screen } from '../../ui/screen';
import { kitStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { HeaderButtons } from '../inbox/header-buttons';
import { NeedsConnection } from './needs-connection';
import { OnAirBadges } from './on-air-badges';
import { liveStrings } from './strings';

export function LiveListScreen(): ReactNode {
  const t = useStrings(liveStrings);
  const online = useOnline();
  const list = usePagedList('listLiveSessions', {}, { enabled: online, pollMs: 10 * SECOND });
  if (!online) return <NeedsConnection />;

  return (
    <Screen title={t.live} action={<HeaderButtons />} scroll={false}>
      <PagedList
        list={list}
        empty={<EmptyState icon={Radio} title={t.nobodyLive} hint={t.nobodyLiveHint} />}
        keyExtractor={(stream) => stream.id}
        renderItem={({ item }) => <StreamCard stream={item} />}
      />
    </Screen>
  );
}

function StreamCard({ stream }: { stream: LiveCard }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Touchable onPress={() => navigate('LiveRoom', { sessionId: stream.id })}>
      <Card>
        <Text variant="heading" numberOfLines={2}>
          {stream.title}
        </Text>
        <Row gap="xs">
          <Icon icon={Store} size={15} color="muted" />
          <Text variant="caption" color="muted" numberOfLines={1}>
            {stream.shopName}
          </Text>
        </Row>
        <OnAirBadges counts={stream} />
        {stream.pinnedProducts.length > 0 && <Shelf products={stream.pinnedProducts} />}
      </Card>
    </Touchable>
  );
}

/** A third of a narrow phone holds no more characters at a price's usual size. */
const LONGEST_PRICE = '¥9999.99'.length;

function Shelf({ products }: { products: LiveCard['pinnedProducts'] }): ReactNode {
  const { backend } = usePorts();
  const places = Array.from({ length: PRODUCTS_PER_LIVE_CARD }, (_, index) => products[index]);
  const isTight = products.some(({ price }) => formatYuan(price).length > LONGEST_PRICE);
  return (
    <Row align="flex-start">
      {places.map((product, index) => (
        <Column key={index} gap="xs" grow>
          {product && <Picture uri={backend.url(product.thumbnailPath)} label={product.title} />}
          {product && <ShelfPrice {...product} isTight={isTight} />}
        </Column>
      ))}
    </Row>
  );
}

function ShelfPrice({
  price,
  pricesDiffer,
  isTight,
}: LiveCard['pinnedProducts'][number] & { isTight: boolean }): ReactNode {
  const { before, after } = useStrings(kitStrings).priceFrom;
  if (!isTight) return <Price size="small" amount={price} from={pricesDiffer} />;
  const figure = formatYuan(price);
  return (
    <Text variant="micro" color="red" bold>
      {pricesDiffer ? before + figure + after : figure}
    </Text>
  );
}
