import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { BuyerStage } from '@huoyuan/domain/buyer-orders';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement, ReactNode } from 'react';
import { PagedList } from '../../../data/paged-list';
import { usePagedList } from '../../../data/use-paged-list';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { EmptyState } from '../../../ui/empty-state';
import { NoOrdersFound } from '../parts/order-search';
import { ordersStrings } from '../strings';
import { OrderCard } from './order-card';

export type OrdersTab = 'all' | BuyerStage;

const cards = {
  keyExtractor: (order: Order): string => order.id,
  renderItem: ({ item }: { item: Order }): ReactElement => <OrderCard order={item} />,
};

export function TabOrders({ tab, shown }: { tab: OrdersTab; shown: boolean }): ReactNode {
  const t = useStrings(ordersStrings);
  const { navigate } = useNavigation();
  const stage = tab === 'all' ? undefined : tab;
  const list = usePagedList(
    'listOrders',
    { stage },
    { enabled: shown, refreshOn: ['ordersChanged'] },
  );
  const empty = stage ? (
    <EmptyState icon={Package} title={t.noneHere} hint={t.noneHereHints[stage]} />
  ) : (
    <EmptyState
      icon={Package}
      title={t.noOrders}
      hint={t.noOrdersHint}
      action={{ label: t.pasteOrders, onPress: () => navigate('PasteOrders', {}) }}
    />
  );
  return <PagedList list={list} empty={empty} {...cards} />;
}

export function FoundOrders({ keyword }: { keyword: string }): ReactNode {
  const list = usePagedList('searchOrders', { keyword }, { refreshOn: ['ordersChanged'] });
  return <PagedList list={list} empty={<NoOrdersFound />} {...cards} />;
}
