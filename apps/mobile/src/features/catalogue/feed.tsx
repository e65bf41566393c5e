import type { Section } from '@huoyuan/domain/sections';
import type { FlashListRef } from '@shopify/flash-list';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useOnline } from '../../data/use-online';
import { usePagedList } from '../../data/use-paged-list';
import { useStrings } from '../../i18n/strings';
import { useIsFocused } from '../../navigation/focus';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { DealClock } from './deal-clock';
import { NewArrivalsPill } from './new-arrivals-pill';
import { type Pair, ProductGrid } from './product-grid';
import { catalogueStrings } from './strings';

/** The narrowest screen on which Group Buy's hint fits beside its name. */
const ONE_LINE_WIDTH = 360;
/** Made once, so that it is not drawn again for each page that loads below it. */
const GROUP_MALL_ENTRY = <GroupMallEntry />;

/** One tab of Home. While she is looking at it, it changes only when she asks. */
export function Feed({ section }: { section: Section }): ReactNode {
  const t = useStrings(catalogueStrings);
  const grid = useRef<FlashListRef<Pair>>(null);
  const list = usePagedList('listFeed', { section }, { offline: true, steady: true });
  const focused = useIsFocused();
  const online = useOnline();

  // Coming back to the top of a feed, she has no place in it to lose.
  const freshenAtTop = useEffectEvent(() => {
    const atTop = (grid.current?.getAbsoluteLastScrollOffset() ?? 0) <= 0;
    if (atTop && online && !list.fetching) void list.refresh();
  });
  useEffect(() => {
    if (focused) freshenAtTop();
  }, [focused]);

  // A fetch that failed offline is repeated on reconnecting. New Arrivals has its pill instead.
  const holdArrivals = useEffectEvent(() => {
    if (section === 'new') list.hold();
  });
  const wasOnline = useRef(online);
  useEffect(() => {
    if (online && !wasOnline.current) holdArrivals();
    wasOnline.current = online;
  }, [online]);

  function showNewest(): Promise<unknown> {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
    return list.refresh();
  }

  const { firstPage, items } = list;
  const headers: Partial<Record<Section, ReactNode>> = {
    new: GROUP_MALL_ENTRY,
    deal: firstPage && firstPage.items.length > 0 && (
      <DealClock endsAt={firstPage.dayEndsAt} now={firstPage.now} onEnd={showNewest} />
    ),
  };

  return (
    <>
      <ProductGrid
        ref={grid}
        list={list}
        header={headers[section]}
        empty={
          <EmptyState
            icon={PackageOpen}
            title={t.noProducts}
            hint={t.noProductsHint}
            action={{ label: t.refresh, onPress: list.refresh }}
          />
        }
      />
      {section === 'new' && items && online && (
        <NewArrivalsPill newestId={items[0]?.id} onPress={showNewest} />
      )}
    </>
  );
}

function GroupMallEntry(): ReactNode {
  const t = useStrings(catalogueStrings);
  const { navigate } = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= ONE_LINE_WIDTH * fontScale;
  return (
    <Card rows>
      <ListRow
        icon={Users}
        title={t.groupMall}
        subtitle={roomy ? undefined : t.groupMallHint}
        value={
          roomy && (
            <Text variant="caption" color="muted">
              {t.groupMallHint}
            </Text>
          )
        }
        onPress={() => navigate('GroupMall')}
      />
    </Card>
  );
}
