import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { BuyerStage } from '@huoyuan/domain/buyer-orders';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { PagedList } from '../../../data/paged-list';
import { usePagedList } from '../../../data/use-paged-list';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { EmptyState } from '../../../ui/empty-state';
import { pasteStrings } from '../../paste-orders/strings';
import { NoOrdersFound } from '../parts/order-search';
import { ordersStrings } from '../strings';
import { CheckoutHeading } from './checkout-heading';
import { OrderCard } from './order-card';

export type OrdersTab = 'all' | BuyerStage;

export function TabOrders({ tab }: { tab: OrdersTab }): ReactNode {
  const t = useStrings(ordersStrings);
  const pasteOrders = useStrings(pasteStrings).title;
  const { navigate } = useNavigation();
  const stage = tab === 'all' ? undefined : tab;
  const list = usePagedList('listOrders', { stage }, { refreshOn: ['ordersChanged'] });
  const empty = stage ? (
    <EmptyState icon={Package} title={t.noneHere} hint={t.noneHereHints[stage]} />
  ) : (
    <EmptyState
      icon={Package}
      title={t.noOrders}
      hint={t.noOrdersHint}
      action={{ label: pasteOrders, onPress: () => navigate('PasteOrders', {}) }}
    />
  );
  const orders = list.items ?? [];
  return (
    <PagedList
      list={list}
      empty={empty}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          {tab === 'shipped' && leadsSeveral(orders, index) && <CheckoutHeading order={item} />}
          <OrderCard order={item} />
        </>
      )}
    />
  );
}

/** Whether an order is the first of several in a row from one checkout. */
function leadsSeveral(orders: Order[], index: number): boolean {
  const [before, own, after] = [-1, 0, 1].map((step) => orders[index + step]?.checkoutId);
  return own !== before && own === after;
}

export function FoundOrders({ keyword }: { keyword: string }): ReactNode {
  const list = usePagedList('searchOrders', { keyword }, { refreshOn: ['ordersChanged'] });
  return (
    <PagedList
      list={list}
      empty={<NoOrdersFound />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OrderCard order={item} />}
    />
  );
}
