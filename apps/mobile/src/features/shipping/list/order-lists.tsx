import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import type { ShippingStage } from '@huoyuan/domain/shipping-stages';
import Package from 'lucide-react-native/icons/package';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { PagedList } from '../../../data/paged-list';
import type { AnyProblem } from '../../../data/problem-text';
import { type Paged, usePagedList } from '../../../data/use-paged-list';
import type { Picks } from '../../../data/use-picks';
import { useIsFocused } from '../../../navigation/focus';
import { EmptyState } from '../../../ui/empty-state';
import { NoOrdersFound } from '../../orders/parts/order-search';
import { ShipSheet } from '../ship-sheet';
import { MerchantOrderCard } from './merchant-order-card';

interface ListProps {
  picks: Picks<MerchantOrder>;
  header?: ReactElement | null;
}

interface StageOrdersProps extends ListProps {
  stage: ShippingStage;
  empty: { title: string; hint: string };
}

export function StageOrders({ stage, empty, ...props }: StageOrdersProps): ReactNode {
  const list = usePagedList(
    'listMerchantOrders',
    { stage },
    { refreshOn: ['ordersChanged'], isActedOn: props.picks.has },
  );
  return <OrderList {...props} list={list} empty={<EmptyState icon={Package} {...empty} />} />;
}

export function FoundOrders({ keyword, ...props }: ListProps & { keyword: string }): ReactNode {
  const list = usePagedList(
    'searchMerchantOrders',
    { keyword },
    { refreshOn: ['ordersChanged'], isActedOn: props.picks.has },
  );
  return <OrderList {...props} list={list} empty={<NoOrdersFound />} />;
}

interface OrderListProps extends ListProps {
  list: Paged<MerchantOrder, AnyProblem>;
  empty: ReactElement;
}

function OrderList({ list, empty, header, picks }: OrderListProps): ReactNode {
  // Held here and not in the card, which the list may hand to another order while the sheet is open.
  const [shipping, setShipping] = useState<MerchantOrder>();
  const focused = useIsFocused();
  const { follow } = picks;
  useEffect(() => {
    if (focused && list.items) follow(list.items);
  }, [focused, list.items, follow]);

  return (
    <>
      <PagedList
        list={list}
        empty={empty}
        ListHeaderComponent={header}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => (
          <MerchantOrderCard
            order={item}
            selected={picks.has(item)}
            onSelect={() => picks.toggle(item)}
            onShip={() => setShipping(item)}
          />
        )}
      />
      {shipping && <ShipSheet order={shipping} onClose={() => setShipping(undefined)} />}
    </>
  );
}
